package livedrive_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func assertRefusal(t *testing.T, expectedCode string, actual serverFrame) {
	t.Helper()
	assert.Equal(t, expectedCode, actual.Code)
	assert.True(t, actual.IsTerminal)
}

func signInAgain(t *testing.T, user *apitest.Client) *apitest.Client {
	t.Helper()
	otherDevice := *user
	credentials := apimodel.SignInInput{Email: user.Email, Password: apitest.Password}
	otherDevice.Token = apitest.Decode[apimodel.Authentication](t, user.Send(t, http.MethodPost, "/auth/login", credentials)).Token
	return &otherDevice
}

func TestHandshakeNeedsToken(t *testing.T) {
	t.Parallel()
	_, response, err := dialSocket(apitest.NewServer(t).NewSignedOutClient())

	require.Error(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusUnauthorized, response.StatusCode)
}

func TestOnlyActiveMembersStartSeeOrJoinGroupDrive(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPrivate)
	input := apimodel.LiveDriveInput{GroupID: &group.GroupID}
	fixture := driveFixture{drive: startDrive(t, group.Member, input)}
	for name, user := range map[string]*apitest.Client{"pending": group.Pending, "removed": group.Removed, "non-member": group.NonMember} {
		t.Run(name, func(t *testing.T) {
			_, joinAnswer := fixture.joinDrive(t, user)
			_, rejoinAnswer := fixture.rejoinDrive(t, user)

			assertRefusal(t, "not_found", joinAnswer)
			assertRefusal(t, "not_found", rejoinAnswer)
			user.Send(t, http.MethodPost, "/live-drives", input).DecodeError(t, http.StatusNotFound)
			user.Get(t, fixture.getDrivePath()).DecodeError(t, http.StatusNotFound)
			assert.Empty(t, apitest.Decode[apimodel.LiveDrivePage](t, user.Get(t, "/live-drives")).Items)
		})
	}
}

func TestLosingAccessCutsFeedAtOnce(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		revokeAccess func(t *testing.T, fixture *driveFixture)
		expectedCode string
	}{
		"removal from the group": {func(t *testing.T, f *driveFixture) { f.starter.RemoveMember(t, f.groupID, f.member) }, "live_drive_removed"},
		"cancelled RSVP":         {func(t *testing.T, f *driveFixture) { f.member.CancelRSVP(t, f.eventID) }, "live_drive_removed"},
		"removal from the event": {func(t *testing.T, f *driveFixture) {
			f.starter.Send(t, http.MethodDelete, "/events/"+f.eventID.String()+"/attendees/"+f.member.UserID.String(), nil).RequireSuccess(t)
		}, "live_drive_removed"},
		"removal from the drive": {func(t *testing.T, f *driveFixture) {
			f.starter.Send(t, http.MethodDelete, f.getParticipantPath(f.member), nil).RequireSuccess(t)
		}, "live_drive_removed"},
		"revoked token": {func(t *testing.T, f *driveFixture) {
			f.member.Send(t, http.MethodPost, "/auth/logout", nil).RequireSuccess(t)
		}, "unauthenticated"},
		"deleted account": {func(t *testing.T, f *driveFixture) {
			f.member.Send(t, http.MethodDelete, "/me", nil).RequireSuccess(t)
		}, "not_found"},
		"join on another device": {func(t *testing.T, f *driveFixture) { f.joinDrive(t, signInAgain(t, f.member)) }, "live_drive_device_replaced"},
		"join of another drive": {func(t *testing.T, f *driveFixture) {
			otherFixture := driveFixture{drive: startDrive(t, f.member, apimodel.LiveDriveInput{GroupID: &f.groupID})}
			otherFixture.joinDrive(t, f.member)
		}, "live_drive_not_joined"},
		"cancelled event": {func(t *testing.T, f *driveFixture) {
			f.starter.Send(t, http.MethodPost, "/events/"+f.eventID.String()+"/cancel", nil).RequireSuccess(t)
		}, "live_drive_ended"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newEventDrive(t)

			testCase.revokeAccess(t, fixture)

			assertRefusal(t, testCase.expectedCode, fixture.memberSocket.receiveLastFrame(t))
			assert.Empty(t, fixture.relayFrames(t, fixture.memberSocket, fixture.starterSocket, buildPositionFrame(42)))
			assert.Empty(t, fixture.relayFrames(t, fixture.starterSocket, fixture.memberSocket, buildPositionFrame(42)))
		})
	}
}

func TestRemovalFromGroupCutsFeedOfGroupDrive(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)

	fixture.starter.RemoveMember(t, fixture.groupID, fixture.member)

	assertRefusal(t, "live_drive_removed", fixture.memberSocket.receiveLastFrame(t))
	assert.Empty(t, fixture.relayFrames(t, fixture.starterSocket, fixture.memberSocket, buildPositionFrame(42)))
}

func TestSocketOpenedBeforeSignOutCannotJoin(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	fixture.member.Send(t, http.MethodPost, "/auth/logout", nil).RequireSuccess(t)

	actual := fixture.memberSocket.receiveLastFrame(t, apimodel.ClientFrame{Type: apimodel.ClientFrameTypeJoin, GroupID: &fixture.groupID})

	assertRefusal(t, "unauthenticated", actual)
}

func TestLateUserReceivesNothingUntilAdmitted(t *testing.T) {
	t.Parallel()
	for name, fixture := range map[string]*driveFixture{
		"public group":          newGroupDrive(t),
		"event without a group": newEventDrive(t, func(input *apimodel.EventInput) { input.GroupID = nil }),
	} {
		t.Run(name, func(t *testing.T) {
			lateUser := fixture.addLateUser(t, "Tom")
			socket, answer := fixture.joinDrive(t, lateUser)
			assert.EqualValues(t, "waiting", answer.Type)
			assert.Equal(t, apimodel.ParticipantStatusWaiting, findParticipant(t, fixture.starterSocket.receiveLastFrame(t), lateUser).Status)
			fixture.relayToStarter(t, buildPositionFrame(42))
			assert.Empty(t, socket.exchangeFrames(t))

			fixture.starter.Send(t, http.MethodPost, fixture.getParticipantPath(lateUser)+"/admit", nil).RequireSuccess(t)

			actual := socket.exchangeFrames(t)
			require.NotEmpty(t, actual)
			assert.Len(t, actual[0].Positions, 1)
		})
	}
}

func TestRemovedParticipantNeedsAdmissionToReturn(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	fixture.starter.Send(t, http.MethodDelete, fixture.getParticipantPath(fixture.member), nil).RequireSuccess(t)

	_, actual := fixture.joinDrive(t, fixture.member)

	assert.EqualValues(t, "waiting", actual.Type)
}

func TestOnlyStarterOrOrganizerManagesDrive(t *testing.T) {
	t.Parallel()
	fixture := newEventDrive(t)

	fixture.member.Send(t, http.MethodPost, "/live-drives", apimodel.LiveDriveInput{EventID: &fixture.eventID}).DecodeError(t, http.StatusForbidden)
	fixture.member.Send(t, http.MethodPost, fixture.getDrivePath()+"/end", nil).DecodeError(t, http.StatusForbidden)
	fixture.member.Send(t, http.MethodPost, fixture.getParticipantPath(fixture.member)+"/admit", nil).DecodeError(t, http.StatusForbidden)
	fixture.member.Send(t, http.MethodDelete, fixture.getParticipantPath(fixture.starter), nil).DecodeError(t, http.StatusForbidden)
}

func TestReplacedDeviceCanNeitherRejoinNorLeave(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	fixture.memberSocket, _ = fixture.joinDrive(t, signInAgain(t, fixture.member))

	_, answer := fixture.rejoinDrive(t, fixture.member)
	fixture.member.Send(t, http.MethodPost, fixture.getDrivePath()+"/leave", apimodel.LiveDriveLeaveInput{}).RequireSuccess(t)

	assertRefusal(t, "live_drive_device_replaced", answer)
	assert.Len(t, fixture.relayToStarter(t, buildPositionFrame(42)).Positions, 1)
}

func TestRejoinNeverEntersNextDriveOfGroup(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	fixture.endDrive(t)
	startDrive(t, fixture.starter, apimodel.LiveDriveInput{GroupID: &fixture.groupID})

	_, actual := fixture.rejoinDrive(t, fixture.member)

	assertRefusal(t, "live_drive_ended", actual)
}

func TestDriveRefusesParticipant501(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	_, err := fixture.server.DB.Pool.Exec(t.Context(), `
		WITH drivers AS (
			INSERT INTO users (email, password_hash, created_at) SELECT generate_series(1, 498), '', now() RETURNING id
		), members AS (
			INSERT INTO memberships (group_id, user_id, role, status, status_changed_at) SELECT $2, id, 'member', 'active', now() FROM drivers
		)
		INSERT INTO live_drive_participants (live_drive_id, user_id, status, is_joined, is_admitted, joined_at)
		SELECT $1, id, 'sharing', true, true, now() FROM drivers`, fixture.drive.ID, fixture.groupID)
	require.NoError(t, err)

	_, actual := fixture.joinDrive(t, fixture.addLateUser(t, "Tom"))

	assertRefusal(t, "live_drive_full", actual)
}
