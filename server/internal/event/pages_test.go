package event_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func TestEventPageHasPreviewAndAppLinkButNamesNoAttendee(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	event := fixture.attachRoute(t, meetingPoint)

	page := getPage(t, fixture.server, "/e/"+event.ID.String())

	assert.Contains(t, page, `<meta property="og:title" content="Breakfast Run">`)
	assert.Contains(t, page, `href="camber://e/`+event.ID.String()+`">Open in Camber`)
	assert.NotContains(t, page, "Attendee")
	assert.NotContains(t, page, *event.RouteSheetPath)
}

func TestPrivateGroupEventPageShowsOnlyGroupNameAndRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp(t, "Owner")
	event := owner.CreateEvent(t, setGroup(owner.CreateGroup(t, apimodel.GroupPrivacyPrivate)))

	page := getPage(t, server, "/e/"+event.ID.String())

	assert.Contains(t, page, apitest.GroupName)
	assert.Contains(t, page, "Request to join")
	for _, privateText := range []string{event.Title, event.MeetingPointName, "March", apitest.GroupDescription} {
		assert.NotContains(t, page, privateText)
	}
}

func TestRouteSheetListsStopsRunGroupsAndTurnsWithoutPhoneNumbers(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	event := fixture.attachRoute(t, meetingPoint)
	car := fixture.attendee.CreateCar(t)
	fixture.attendee.SaveRSVP(t, event.ID, apimodel.RsvpInput{CarID: &car.ID, PhoneNumber: phoneNumber})
	fixture.sendStops(t, buildStop(10_000, 20)).RequireSuccess(t)
	fixture.sendRunGroups(t, apimodel.RunGroupInput{
		Name: "Group B", DepartureOffsetMin: 10, UserIds: []uuid.UUID{fixture.attendee.UserID}, LeadUserID: &fixture.attendee.UserID,
	}).RequireSuccess(t)
	// Only generated routes have maneuvers, and this server has no road data.
	maneuvers := []apimodel.Maneuver{{Type: apimodel.ManeuverTypeRoundabout, RouteProgressM: 2400, ExitNumber: new(2), RoadName: new("CG-2")}}
	_, err := fixture.server.DB.Pool.Exec(t.Context(), "UPDATE event_routes SET line = jsonb_set(line, '{maneuvers}', $1)", maneuvers)
	require.NoError(t, err)

	page := getPage(t, fixture.server, *event.RouteSheetPath)

	for _, expected := range []string{"Refuge café", "10.0 km", "Group B · leaves 13:10", "Attendee", car.Model, "At the roundabout, exit 2", "CG-2"} {
		assert.Contains(t, page, expected)
	}
	assert.NotContains(t, page, "312 345")
}

func TestResettingRouteSheetLinkRevokesOldOne(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	oldPath := *fixture.creator.GetEvent(t, fixture.eventID).RouteSheetPath

	event := apitest.Decode[apimodel.Event](t, fixture.creator.Send(t, http.MethodPost, fixture.path+"/route-sheet-link", nil))

	assert.Equal(t, http.StatusNotFound, fixture.server.NewSignedOutClient().Get(t, oldPath).Status)
	assert.Contains(t, getPage(t, fixture.server, *event.RouteSheetPath), "Itinerary")
}
