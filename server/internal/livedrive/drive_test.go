package livedrive_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func (f *driveFixture) isRunningAfter(t *testing.T, duration time.Duration) bool {
	t.Helper()
	f.server.Clock.Advance(duration)
	f.server.RunJobs(t)
	return apitest.Decode[apimodel.LiveDrive](t, f.starter.Get(t, f.getDrivePath())).EndedAt == nil
}

func (f *driveFixture) getOutcomesByName(t *testing.T, viewer *apitest.Client) map[string]apimodel.LiveDriveOutcome {
	t.Helper()
	outcomes := map[string]apimodel.LiveDriveOutcome{}
	for _, entry := range apitest.Decode[apimodel.LiveDriveSummary](t, viewer.Get(t, "/events/"+f.eventID.String()+"/live-drive-summary")).Entries {
		outcomes[entry.User.DisplayName] = entry.Outcome
	}
	return outcomes
}

func TestStartReturnsRunningDrive(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)

	actual := startDrive(t, fixture.member, apimodel.LiveDriveInput{GroupID: &fixture.groupID})

	assert.Equal(t, fixture.drive.ID, actual.ID)
	assert.Equal(t, 2, actual.ParticipantCount)
	assert.False(t, actual.CanManage)
}

func TestListFiltersByEvent(t *testing.T) {
	t.Parallel()
	fixture := newEventDrive(t)
	startDrive(t, fixture.member, apimodel.LiveDriveInput{GroupID: &fixture.groupID})

	groupDrives := apitest.Decode[apimodel.LiveDrivePage](t, fixture.member.Get(t, "/live-drives?groupId="+fixture.groupID.String())).Items
	eventDrives := apitest.Decode[apimodel.LiveDrivePage](t, fixture.member.Get(t, "/live-drives?eventId="+fixture.eventID.String())).Items

	assert.Len(t, groupDrives, 2)
	require.Len(t, eventDrives, 1)
	assert.Equal(t, "Breakfast Run", eventDrives[0].Title)
}

func TestDriveEndsTwoHoursAfterLastPosition(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	fixture.server.Clock.Advance(time.Hour)
	fixture.memberSocket.exchangeFrames(t, buildPositionFrame(42))

	assert.True(t, fixture.isRunningAfter(t, 119*time.Minute))
	assert.False(t, fixture.isRunningAfter(t, time.Minute))
	assertRefusal(t, "live_drive_ended", fixture.memberSocket.receiveLastFrame(t))
}

func TestDriveEndsAfterTwelveHours(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	fixture.server.Clock.Advance(11 * time.Hour)
	fixture.memberSocket.exchangeFrames(t, buildPositionFrame(42))

	assert.True(t, fixture.isRunningAfter(t, 58*time.Minute))
	assert.False(t, fixture.isRunningAfter(t, time.Minute))
}

func TestSummaryAccountsForEveryCar(t *testing.T) {
	t.Parallel()
	fixture := newEventDrive(t)
	leavingSocket := fixture.addParticipant(t, "Tom")
	silentSocket := fixture.addParticipant(t, "Mia")
	fixture.joinDrive(t, fixture.addLateUser(t, "Never admitted"))
	silentSocket.exchangeFrames(t, buildPositionFrame(42))
	fixture.server.Clock.Advance(10 * time.Minute)
	leavingSocket.exchangeFrames(t, apimodel.ClientFrame{Type: apimodel.ClientFrameTypeLeave})
	fixture.memberSocket.exchangeFrames(t, apimodel.ClientFrame{Type: apimodel.ClientFrameTypeFinish}, apimodel.ClientFrame{Type: apimodel.ClientFrameTypeLeave})
	fixture.starterSocket.exchangeFrames(t, buildPositionFrame(42))

	fixture.endDrive(t)

	expected := map[string]apimodel.LiveDriveOutcome{"Alex": "stillDriving", "Priya": "finished", "Tom": "leftEarly", "Mia": "stale"}
	assert.Equal(t, expected, fixture.getOutcomesByName(t, fixture.starter))
	assert.Empty(t, fixture.getOutcomesByName(t, fixture.server.SignUp(t, "Non-member")))
}

func TestCancellingEventDoesNotMarkReachableCarsAsStale(t *testing.T) {
	t.Parallel()
	fixture := newEventDrive(t)
	fixture.memberSocket.exchangeFrames(t, buildPositionFrame(42))

	fixture.starter.Send(t, http.MethodPost, "/events/"+fixture.eventID.String()+"/cancel", nil).RequireSuccess(t)

	expected := map[string]apimodel.LiveDriveOutcome{"Alex": "stillDriving", "Priya": "stillDriving"}
	assert.Equal(t, expected, fixture.getOutcomesByName(t, fixture.starter))
}

func TestJoiningAgainKeepsFinish(t *testing.T) {
	t.Parallel()
	fixture := newEventDrive(t)
	fixture.memberSocket.exchangeFrames(t, apimodel.ClientFrame{Type: apimodel.ClientFrameTypeFinish})

	_, actual := fixture.joinDrive(t, fixture.member)

	assert.Equal(t, apimodel.ParticipantStatusFinished, findParticipant(t, actual, fixture.member).Status)
}

func TestFinishDeliveredAfterEndCorrectsSummary(t *testing.T) {
	t.Parallel()
	fixture := newEventDrive(t)
	fixture.memberSocket.exchangeFrames(t, buildPositionFrame(42))
	fixture.server.Clock.Advance(10 * time.Minute)
	fixture.endDrive(t)

	fixture.member.Send(t, http.MethodPost, fixture.getDrivePath()+"/leave", apimodel.LiveDriveLeaveInput{HasFinished: true}).RequireSuccess(t)

	assert.Equal(t, apimodel.LiveDriveOutcomeFinished, fixture.getOutcomesByName(t, fixture.starter)["Priya"])
}
