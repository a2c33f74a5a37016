package moderation_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

const commentBody = "Bring a full tank"

type eventFixture struct {
	apitest.GroupFixture
	eventID      uuid.UUID
	commentsPath string
}

// newEventFixture creates a private group's event that Owner and Member attend.
func newEventFixture(t *testing.T) eventFixture {
	group := apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPrivate)
	event := group.Owner.CreateEvent(t, func(input *apimodel.EventInput) { input.GroupID = &group.GroupID })
	group.Member.RSVP(t, event.ID)
	return eventFixture{GroupFixture: group, eventID: event.ID, commentsPath: fmt.Sprintf("/events/%s/comments", event.ID)}
}

func (f eventFixture) postComment(t *testing.T, author *apitest.Client) uuid.UUID {
	return apitest.Decode[apimodel.EventComment](t, author.Send(t, http.MethodPost, f.commentsPath, map[string]string{"body": commentBody})).ID
}

func (f eventFixture) postAnnouncement(t *testing.T) {
	f.Owner.Send(t, http.MethodPut, fmt.Sprintf("%s/%s/pin", f.commentsPath, f.postComment(t, f.Owner)), nil).RequireSuccess(t)
}

func (f eventFixture) countComments(t *testing.T, viewer *apitest.Client) int {
	return len(apitest.Decode[apimodel.EventCommentPage](t, viewer.Get(t, f.commentsPath)).Items)
}

func blockUser(t *testing.T, blocker *apitest.Client, blockedID uuid.UUID) apitest.Response {
	return blocker.Send(t, http.MethodPut, "/me/blocks/"+blockedID.String(), nil)
}

func unblockUser(t *testing.T, blocker, blocked *apitest.Client) {
	blocker.Send(t, http.MethodDelete, "/me/blocks/"+blocked.UserID.String(), nil).RequireSuccess(t)
}

func listBlockedUsers(t *testing.T, user *apitest.Client) []apimodel.UserSummary {
	return apitest.Decode[apimodel.BlockedUserPage](t, user.Get(t, "/me/blocks")).Items
}

func TestBlockHidesCommentsInBothDirections(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.postComment(t, fixture.Owner)
	fixture.postComment(t, fixture.Member)

	blockUser(t, fixture.Member, fixture.Owner.UserID).RequireSuccess(t)

	assert.Equal(t, 1, fixture.countComments(t, fixture.Member))
	assert.Equal(t, 1, fixture.countComments(t, fixture.Owner))
	assert.Equal(t, 2, fixture.countComments(t, fixture.Organizer))
}

func TestOnlyBlockerCanRemoveBlock(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.postComment(t, fixture.Member)
	blockUser(t, fixture.Member, fixture.Owner.UserID).RequireSuccess(t)

	unblockUser(t, fixture.Owner, fixture.Member)
	assert.Zero(t, fixture.countComments(t, fixture.Owner))

	unblockUser(t, fixture.Member, fixture.Owner)
	assert.Equal(t, 1, fixture.countComments(t, fixture.Owner))
}

func TestBlockKeepsEarlierAndLaterAnnouncementsOutOfInbox(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.postAnnouncement(t)
	require.Contains(t, fixture.Member.ListNotificationKinds(t), apimodel.NotificationKindAnnouncement)

	blockUser(t, fixture.Member, fixture.Owner.UserID).RequireSuccess(t)
	fixture.postAnnouncement(t)

	assert.NotContains(t, fixture.Member.ListNotificationKinds(t), apimodel.NotificationKindAnnouncement)
}

func TestRepeatedBlockIsListedOnceForBlockerOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	blocker, blocked := server.SignUp(t, "Alex"), server.SignUp(t, "Tom")

	blockUser(t, blocker, blocked.UserID).RequireSuccess(t)
	blockUser(t, blocker, blocked.UserID).RequireSuccess(t)

	assert.Equal(t, []apimodel.UserSummary{{ID: blocked.UserID, DisplayName: "Tom"}}, listBlockedUsers(t, blocker))
	assert.Empty(t, listBlockedUsers(t, blocked))
}

func TestBlockRefusesOwnAndUnknownID(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")

	assert.Equal(t, http.StatusBadRequest, blockUser(t, user, user.UserID).Status)
	assert.Equal(t, http.StatusNotFound, blockUser(t, user, uuid.New()).Status)
}
