package livedrive_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func enableGhostMode(t *testing.T, user *apitest.Client) {
	t.Helper()
	user.SetPro(t, true)
	user.Send(t, http.MethodPatch, "/me", apimodel.UserPatch{GhostMode: new(true)}).RequireSuccess(t)
}

func listNotifications(t *testing.T, user *apitest.Client) []apimodel.Notification {
	t.Helper()
	return apitest.Decode[apimodel.NotificationPage](t, user.Get(t, "/notifications")).Items
}

func TestBlockHidesPositionsBothWays(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	thirdSocket := fixture.addParticipant(t, "Tom")

	fixture.member.Send(t, http.MethodPut, "/me/blocks/"+fixture.starter.UserID.String(), nil).RequireSuccess(t)

	assert.Empty(t, fixture.relayFrames(t, fixture.memberSocket, fixture.starterSocket, buildPositionFrame(42)))
	fixture.memberSocket.exchangeFrames(t)
	assert.Empty(t, fixture.relayFrames(t, fixture.starterSocket, fixture.memberSocket, buildPositionFrame(42)))
	assert.Len(t, fixture.relayFrames(t, thirdSocket, fixture.memberSocket, buildPositionFrame(42)), 1)
}

func TestSnapshotHidesPositionAndHazardOfBlockingUser(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	fixture.relayToStarter(t, buildPositionFrame(42), buildAlertFrame(apimodel.DriverAlertTypeHazard))

	fixture.member.Send(t, http.MethodPut, "/me/blocks/"+fixture.starter.UserID.String(), nil).RequireSuccess(t)

	actual := fixture.starterSocket.receiveLastFrame(t)
	assert.Equal(t, apimodel.SnapshotFrameTypeSnapshot, actual.Type)
	assert.Empty(t, actual.Positions)
	assert.Empty(t, actual.Alerts)
	assert.Equal(t, apimodel.ParticipantStatusPaused, findParticipant(t, actual, fixture.member).Status)
}

func TestStartNotifiesOtherMembersOnce(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)

	startDrive(t, fixture.starter, apimodel.LiveDriveInput{GroupID: &fixture.groupID})

	actual := listNotifications(t, fixture.member)
	require.Len(t, actual, 1)
	assert.Equal(t, apimodel.NotificationKindLiveDriveStarted, actual[0].Kind)
	assert.Equal(t, "Alex", actual[0].Actor.DisplayName)
	assert.Empty(t, listNotifications(t, fixture.starter))
}

func TestGhostModeHidesUserOnlyOutsideDrive(t *testing.T) {
	t.Parallel()
	fixture := newGroupFixture(t)
	nonParticipant := fixture.addLateUser(t, "Tom")
	enableGhostMode(t, fixture.starter)

	fixture.startAndJoin(t, apimodel.LiveDriveInput{GroupID: &fixture.groupID})

	assert.NotContains(t, string(nonParticipant.Get(t, "/live-drives").Body), fixture.starter.UserID.String())
	assert.Nil(t, listNotifications(t, nonParticipant)[0].Actor)
	assert.Len(t, fixture.relayFrames(t, fixture.starterSocket, fixture.memberSocket, buildPositionFrame(42)), 1)
}

func TestSummaryShowsGhostOnlyToParticipants(t *testing.T) {
	t.Parallel()
	fixture := newEventDrive(t)
	enableGhostMode(t, fixture.member)

	fixture.endDrive(t)

	assert.Len(t, fixture.getOutcomesByName(t, fixture.starter), 2)
	assert.Len(t, fixture.getOutcomesByName(t, fixture.addLateUser(t, "Tom")), 1)
}
