package event_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func TestRouteCopyIsTrimmedExceptAtMeetingPoint(t *testing.T) {
	t.Parallel()

	route := newEventFixture(t).attachRoute(t, meetingPoint).Route

	assert.Less(t, route.Geometry[0].DistanceM(meetingPoint), 1.0)
	assert.InDelta(t, 39.25, route.DistanceKm, 0.26)
}

func TestRouteCopyIsSharedAndOutlivesItsSource(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	expected := fixture.attachRoute(t, meetingPoint)

	fixture.creator.Send(t, http.MethodDelete, "/routes/"+expected.RouteID.String(), nil).RequireSuccess(t)
	fixture.updateEvent(t, setTitle("Renamed"))

	actual := fixture.attendee.GetEvent(t, fixture.eventID)
	assert.Equal(t, expected.Route, actual.Route)
	assert.Equal(t, expected.RouteVersion, actual.RouteVersion)
}

func TestMovingMeetingPointTrimsRouteStartAndKeepsStopPositions(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.attachRoute(t, meetingPoint)
	expectedStop := apitest.Decode[apimodel.Event](t, fixture.sendStops(t, buildStop(10_000, 20))).Stops[0]

	event := fixture.updateEvent(t, func(input *apimodel.EventInput) { input.Lon += 0.05 })

	assert.Greater(t, event.Route.Geometry[0].DistanceM(meetingPoint), 499.0)
	assert.Equal(t, event.Version, event.RouteVersion)
	require.Len(t, event.Stops, 1)
	assert.InDelta(t, expectedStop.Lat, event.Stops[0].Lat, 1e-5)
}

func TestMovingMeetingPointTrimsCopyOfDeletedRoute(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	original := fixture.attachRoute(t, meetingPoint)
	fixture.creator.Send(t, http.MethodDelete, "/routes/"+original.RouteID.String(), nil).RequireSuccess(t)

	actual := fixture.updateEvent(t, func(input *apimodel.EventInput) { input.Lon += 0.05 }).Route.Geometry

	assert.Greater(t, actual[0].DistanceM(meetingPoint), 499.0)
	expectedEnd := original.Route.Geometry[len(original.Route.Geometry)-1]
	assert.Less(t, actual[len(actual)-1].DistanceM(expectedEnd), 1.0)
}

func TestNewRouteDropsStopsThatAreNotOnIt(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.attachRoute(t, meetingPoint)
	fixture.sendStops(t, buildStop(10_000, 20)).RequireSuccess(t)

	assert.Empty(t, fixture.attachRoute(t, meetingPoint.Translate(5000, 0)).Stops)
}

func TestRemovingRouteIsRouteChange(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.attachRoute(t, meetingPoint)

	event := fixture.updateEvent(t, func(input *apimodel.EventInput) { input.IsRouteRemoved = true })

	assert.Nil(t, event.Route)
	assert.Equal(t, event.Version, event.RouteVersion)
}

func TestAnotherUsersPrivateRouteCannotBeAttached(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	route := fixture.attendee.CreateRoute(t, apitest.BuildStraightLine(meetingPoint, 5000))

	response := fixture.sendUpdate(t, func(input *apimodel.EventInput) { input.RouteID = &route.ID })

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestItineraryAddsDrivingTimeAndEarlierStops(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	route := fixture.attachRoute(t, meetingPoint).Route
	lengthM := route.DistanceKm * 1000

	event := apitest.Decode[apimodel.Event](t, fixture.sendStops(t, buildStop(lengthM/2, 240), buildStop(lengthM/4, 20)))

	assert.InDelta(t, route.DurationMin/4, event.Stops[0].ArrivesAt.Sub(event.DepartsAt).Minutes(), 0.5)
	assert.InDelta(t, route.DurationMin/2+20, event.Stops[1].ArrivesAt.Sub(event.DepartsAt).Minutes(), 0.5)
	assert.InDelta(t, route.DurationMin+260, event.FinishesAt.Sub(event.DepartsAt).Minutes(), 0.5)
	assert.True(t, event.EndsAt.After(*event.FinishesAt))
}

func TestStopBeyondRouteEndIsRejected(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.attachRoute(t, meetingPoint)

	assert.Equal(t, "out_of_range", fixture.sendStops(t, buildStop(50_000, 5)).DecodeError(t, http.StatusBadRequest).Code)
}

func TestDuplicateCopiesRouteAndStopsButNoAttendee(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	source := fixture.attachRoute(t, meetingPoint)
	fixture.sendStops(t, buildStop(10_000, 20)).RequireSuccess(t)

	duplicate := fixture.creator.CreateEvent(t, func(input *apimodel.EventInput) { input.SourceEventID = &fixture.eventID })

	assert.Equal(t, source.Route, duplicate.Route)
	assert.Len(t, duplicate.Stops, 1)
	assert.Len(t, duplicate.Attendees, 1)
}

func TestOnlyOrganizerCanDuplicateEvent(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	input := apitest.BuildEventInput(func(input *apimodel.EventInput) { input.SourceEventID = &fixture.eventID })

	assert.Equal(t, http.StatusForbidden, fixture.attendee.Send(t, http.MethodPost, "/events", input).Status)
}
