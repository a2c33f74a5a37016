package livedrive_test

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
)

func withPhoneTime(phoneTime time.Time) func(*apimodel.LivePositionInput) {
	return func(position *apimodel.LivePositionInput) { position.TS = &phoneTime }
}

func withAge(age time.Duration) func(*apimodel.LivePositionInput) {
	return func(position *apimodel.LivePositionInput) { position.AgeMs = new(int(age.Milliseconds())) }
}

func withProgress(routeProgressM float64) func(*apimodel.LivePositionInput) {
	return func(position *apimodel.LivePositionInput) {
		position.Route = &apimodel.RoutePosition{RouteVersion: 1, RouteProgressM: routeProgressM}
	}
}

func TestFlushSendsNewPositionsAsOneFrame(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	fixture.starterSocket.exchangeFrames(t, buildPositionFrame(42.1))

	actual := fixture.relayToStarter(t, buildPositionFrame(42.2), buildPositionFrame(42.3)).Positions

	require.Len(t, actual, 2)
	assert.ElementsMatch(t, []float64{42.1, 42.3}, []float64{actual[0].Lat, actual[1].Lat})
	assert.Empty(t, fixture.relayFrames(t, fixture.memberSocket, fixture.starterSocket))
}

func TestPositionGetsUserFromTokenAndCarFromGarage(t *testing.T) {
	t.Parallel()
	fixture := newGroupFixture(t)
	fixture.member.CreateCar(t)
	fixture.startAndJoin(t, apimodel.LiveDriveInput{GroupID: &fixture.groupID})
	forgedFrame := `{"type":"position","position":{"userId":"` + fixture.starter.UserID.String() + `","carLabel":"F40","lat":42,"lon":1,"speedKmh":50}}`
	require.NoError(t, fixture.memberSocket.WriteMessage(websocket.TextMessage, []byte(forgedFrame)))

	actual := fixture.relayToStarter(t).Positions[0]

	assert.Equal(t, fixture.member.UserID, actual.UserID)
	assert.Equal(t, new("MX-5"), actual.CarLabel)
}

func TestWrongPhoneClockDoesNotChangePositionTime(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	now := fixture.server.Clock.Now()

	actual := fixture.relayToStarter(t, buildPositionFrame(42, withPhoneTime(now.Add(-5*time.Minute)), withAge(2*time.Second)))

	assert.Equal(t, 2*time.Second, actual.ServerTime.Sub(actual.Positions[0].TS))
}

func TestOlderPositionNeverReplacesNewer(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	now := fixture.server.Clock.Now()

	actual := fixture.relayToStarter(t,
		buildPositionFrame(42.3, withPhoneTime(now)),
		buildPositionFrame(42.2, withPhoneTime(now.Add(-time.Second))),
		buildPositionFrame(42.1, withAge(time.Second)),
	)

	assert.Equal(t, 42.3, actual.Positions[0].Lat)
}

func TestSnapshotKeepsLastPositionOfDisconnectedCar(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	fixture.relayToStarter(t, buildPositionFrame(42.2))
	fixture.memberSocket.Close()

	_, actual := fixture.rejoinDrive(t, fixture.starter)

	require.Len(t, actual.Positions, 1)
	assert.Equal(t, 42.2, actual.Positions[0].Lat)
}

func TestStoppingSharingRemovesPosition(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	expectedStatuses := map[apimodel.ClientFrameType]apimodel.ParticipantStatus{"pause": "paused", "finish": "finished", "leave": "left"}
	for frameType, expected := range expectedStatuses {
		socket, _ := fixture.joinDrive(t, fixture.member)
		socket.exchangeFrames(t, buildPositionFrame(42), apimodel.ClientFrame{Type: frameType})

		_, actual := fixture.rejoinDrive(t, fixture.starter)

		assert.Empty(t, actual.Positions, frameType)
		assert.Equal(t, expected, findParticipant(t, actual, fixture.member).Status)
	}
}

func TestHeartbeatRenewsOnlyParkedPosition(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	fixture.starterSocket.exchangeFrames(t, buildPositionFrame(42.1))
	fixture.relayToStarter(t, buildPositionFrame(42.2, func(position *apimodel.LivePositionInput) { position.SpeedKmh = 0 }))
	fixture.server.Clock.Advance(5 * time.Minute)

	actual := fixture.relayToStarter(t)

	require.Len(t, actual.Positions, 1)
	assert.Equal(t, fixture.member.UserID, actual.Positions[0].UserID)
	assert.Equal(t, actual.ServerTime, actual.Positions[0].TS)
}

func TestSilenceWhileMovingIsReportedAsCoverageGap(t *testing.T) {
	t.Parallel()
	fixture := newEventDrive(t)
	fixture.relayToStarter(t, buildPositionFrame(42, withProgress(1000)))
	fixture.server.Clock.Advance(2 * time.Minute)

	actual := fixture.relayToStarter(t, buildPositionFrame(42, withProgress(2500)))

	expected := []apimodel.CoverageGap{{UserID: fixture.member.UserID, RouteVersion: 1, StartProgressM: 1000, EndProgressM: 2500, DurationMs: 120_000}}
	assert.Equal(t, expected, actual.CoverageGaps)
	_, snapshot := fixture.rejoinDrive(t, fixture.starter)
	assert.Equal(t, expected, snapshot.CoverageGaps)
}

func TestSilenceWhileParkedIsNoCoverageGap(t *testing.T) {
	t.Parallel()
	fixture := newEventDrive(t)
	fixture.relayToStarter(t, buildPositionFrame(42, withProgress(1000)))
	fixture.server.Clock.Advance(2 * time.Minute)

	assert.Empty(t, fixture.relayToStarter(t, buildPositionFrame(42, withProgress(1010))).CoverageGaps)
}

func TestMemberWhoHasNotJoinedNeitherSendsNorReceives(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	socket := openSocket(t, fixture.addLateUser(t, "Tom"))

	assert.Empty(t, fixture.relayFrames(t, socket, fixture.starterSocket, buildPositionFrame(42)))
	assert.Empty(t, fixture.relayFrames(t, fixture.starterSocket, socket, buildPositionFrame(42)))
}

func TestEventParticipantIsOnTheWayUntilCheckInAndPosition(t *testing.T) {
	t.Parallel()
	fixture := newEventDrive(t)
	socket, before := fixture.rejoinDrive(t, fixture.member)

	after := socket.receiveLastFrame(t, buildPositionFrame(42), apimodel.ClientFrame{Type: apimodel.ClientFrameTypeCheckIn})

	assert.Equal(t, apimodel.ParticipantStatusOnTheWay, findParticipant(t, before, fixture.member).Status)
	assert.Equal(t, apimodel.ParticipantStatusSharing, findParticipant(t, after, fixture.member).Status)
	assert.True(t, fixture.starter.GetEvent(t, fixture.eventID).Attendees[1].IsCheckedIn)
}

func TestRejoinContinuesAfterServerRestart(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)

	fixture.server.Restart(t)
	fixture.starterSocket, _ = fixture.rejoinDrive(t, fixture.starter)
	fixture.memberSocket, _ = fixture.rejoinDrive(t, fixture.member)

	assert.Len(t, fixture.relayToStarter(t, buildPositionFrame(42)).Positions, 1)
}
