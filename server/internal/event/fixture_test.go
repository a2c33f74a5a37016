package event_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/geo"
)

type inputOverride = func(input *apimodel.EventInput)

var meetingPoint = geo.Point{apitest.BuildEventInput().Lat, apitest.BuildEventInput().Lon}

// eventFixture is an event without a group, with the RSVPs of its creator and one attendee.
type eventFixture struct {
	server   *apitest.Server
	creator  *apitest.Client
	attendee *apitest.Client
	eventID  uuid.UUID
	path     string
}

func newEventFixture(t *testing.T, overrides ...inputOverride) eventFixture {
	t.Helper()
	server := apitest.NewServer(t)
	fixture := eventFixture{server: server, creator: server.SignUp(t, "Creator"), attendee: server.SignUp(t, "Attendee")}
	fixture.attendee.ConfirmEmail(t)
	fixture.eventID = fixture.creator.CreateEvent(t, overrides...).ID
	fixture.path = getEventPath(fixture.eventID)
	fixture.attendee.RSVP(t, fixture.eventID)
	return fixture
}

// sendUpdate sends the default input with overrides, based on the current version.
func (f eventFixture) sendUpdate(t *testing.T, overrides ...inputOverride) apitest.Response {
	t.Helper()
	input := apitest.BuildEventInput(overrides...)
	input.Version = new(f.creator.GetEvent(t, f.eventID).Version)
	return f.creator.Send(t, http.MethodPut, f.path, input)
}

func (f eventFixture) updateEvent(t *testing.T, overrides ...inputOverride) apimodel.Event {
	t.Helper()
	return apitest.Decode[apimodel.Event](t, f.sendUpdate(t, overrides...))
}

func (f eventFixture) cancelEvent(t *testing.T) {
	t.Helper()
	f.creator.Send(t, http.MethodPost, f.path+"/cancel", nil).RequireSuccess(t)
}

// attachRoute attaches a route of the creator that runs 40 km north from start.
func (f eventFixture) attachRoute(t *testing.T, start geo.Point) apimodel.Event {
	t.Helper()
	route := f.creator.CreateRoute(t, apitest.BuildStraightLine(start, 40_000))
	return f.updateEvent(t, func(input *apimodel.EventInput) { input.RouteID = &route.ID })
}

func (f eventFixture) sendStops(t *testing.T, stops ...apimodel.StopInput) apitest.Response {
	t.Helper()
	update := apimodel.StopsUpdate{Version: f.creator.GetEvent(t, f.eventID).Version, Stops: stops}
	return f.creator.Send(t, http.MethodPut, f.path+"/stops", update)
}

func (f eventFixture) sendRunGroups(t *testing.T, runGroups ...apimodel.RunGroupInput) apitest.Response {
	t.Helper()
	update := apimodel.RunGroupsUpdate{Version: f.creator.GetEvent(t, f.eventID).Version, RunGroups: runGroups}
	return f.creator.Send(t, http.MethodPut, f.path+"/run-groups", update)
}

// getAttendeeRSVP returns the attendee's RSVP as the creator sees it.
func (f eventFixture) getAttendeeRSVP(t *testing.T) apimodel.Rsvp {
	t.Helper()
	return findRSVP(t, f.creator.GetEvent(t, f.eventID), f.attendee)
}

func getEventPath(eventID uuid.UUID) string {
	return "/events/" + eventID.String()
}

func setGroup(groupID uuid.UUID) inputOverride {
	return func(input *apimodel.EventInput) { input.GroupID = &groupID }
}

func setCarLimit(carLimit int) inputOverride {
	return func(input *apimodel.EventInput) { input.CarLimit = &carLimit }
}

func setTitle(title string) inputOverride {
	return func(input *apimodel.EventInput) { input.Title = title }
}

func setListed(input *apimodel.EventInput) {
	input.IsListed = true
}

func postponeByOneDay(input *apimodel.EventInput) {
	input.StartsAt = input.StartsAt.AddDate(0, 0, 1)
}

func buildStop(routeProgressM float64, durationMin int) apimodel.StopInput {
	return apimodel.StopInput{Kind: apimodel.StopKindFood, Name: "Refuge café", RouteProgressM: routeProgressM, DurationMin: durationMin}
}

func findRSVP(t *testing.T, event apimodel.Event, user *apitest.Client) apimodel.Rsvp {
	t.Helper()
	for _, attendee := range event.Attendees {
		if attendee.User.ID == user.UserID {
			return attendee
		}
	}
	require.FailNow(t, "user has no RSVP")
	return apimodel.Rsvp{}
}

func createComment(t *testing.T, author *apitest.Client, eventID uuid.UUID, body string) (commentPath string) {
	t.Helper()
	commentsPath := getEventPath(eventID) + "/comments"
	comment := apitest.Decode[apimodel.EventComment](t, author.Send(t, http.MethodPost, commentsPath, apimodel.EventCommentInput{Body: body}))
	return commentsPath + "/" + comment.ID.String()
}

func listNotifications(t *testing.T, user *apitest.Client, kind apimodel.NotificationKind) []apimodel.Notification {
	t.Helper()
	var notifications []apimodel.Notification
	for _, notification := range apitest.Decode[apimodel.NotificationPage](t, user.Get(t, "/notifications")).Items {
		if notification.Kind == kind {
			notifications = append(notifications, notification)
		}
	}
	return notifications
}

func listTitles(t *testing.T, user *apitest.Client, path string) []string {
	t.Helper()
	var titles []string
	for _, event := range apitest.Decode[apimodel.EventPage](t, user.Get(t, path)).Items {
		titles = append(titles, event.Title)
	}
	return titles
}

func getPage(t *testing.T, server *apitest.Server, path string) string {
	t.Helper()
	response := server.NewSignedOutClient().Get(t, path)
	response.RequireSuccess(t)
	return string(response.Body)
}
