package group_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func TestJoiningPublicGroupNeedsNoApproval(t *testing.T) {
	t.Parallel()
	group := newPublicGroup(t)

	assert.Equal(t, apimodel.MembershipStatusActive, group.NonMember.JoinGroup(t, group.GroupID).Status)
}

func TestJoiningAgainKeepsRole(t *testing.T) {
	t.Parallel()
	group := newPublicGroup(t)

	assert.Equal(t, apimodel.MemberRoleOwner, group.Owner.JoinGroup(t, group.GroupID).Role)
}

func TestRepeatedRequestNotifiesEachOrganizerOnce(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)

	group.Pending.JoinGroup(t, group.GroupID)

	assert.Equal(t, []apimodel.NotificationKind{apimodel.NotificationKindJoinRequested}, group.Owner.ListNotificationKinds(t))
	assert.Contains(t, group.Organizer.ListNotificationKinds(t), apimodel.NotificationKindJoinRequested)
	assert.NotContains(t, group.Member.ListNotificationKinds(t), apimodel.NotificationKindJoinRequested)
}

func TestRepeatedApprovalAdmitsAndNotifiesOnce(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)

	answerRequest(t, group, "approve").RequireSuccess(t)
	answerRequest(t, group, "approve").RequireSuccess(t)

	assert.Equal(t, new(4), group.Pending.GetGroup(t, group.GroupID).MemberCount)
	assert.Equal(t, []apimodel.NotificationKind{apimodel.NotificationKindJoinApproved}, group.Pending.ListNotificationKinds(t))
}

func TestAnsweredRequestLeavesOtherOrganizersInbox(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)

	answerRequest(t, group, "approve").RequireSuccess(t)

	assert.Empty(t, group.Owner.ListNotifications(t))
}

func TestDeclinedUserIsNotifiedAndLosesRequest(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)

	answerRequest(t, group, "decline").RequireSuccess(t)

	assert.Nil(t, group.Pending.GetGroup(t, group.GroupID).Membership)
	assert.Equal(t, []apimodel.NotificationKind{apimodel.NotificationKindJoinDeclined}, group.Pending.ListNotificationKinds(t))
}

func TestDeclineAfterApprovalKeepsMember(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)
	answerRequest(t, group, "approve").RequireSuccess(t)

	actual := answerRequest(t, group, "decline").DecodeError(t, http.StatusNotFound)

	assert.Equal(t, "join_request_not_found", actual.Code)
	assert.Equal(t, apimodel.MembershipStatusActive, group.Pending.GetGroup(t, group.GroupID).Membership.Status)
}

func TestWithdrawnRequestCannotBeApproved(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)

	group.Pending.RemoveMember(t, group.GroupID, group.Pending)

	assert.Equal(t, http.StatusNotFound, answerRequest(t, group, "approve").Status)
	assert.Empty(t, group.Owner.ListNotifications(t))
}

func TestRemovedMemberNeedsApprovalToReturnToPublicGroup(t *testing.T) {
	t.Parallel()
	group := newPublicGroup(t)

	assert.Equal(t, apimodel.MembershipStatusPending, group.Removed.JoinGroup(t, group.GroupID).Status)
}

func TestWithdrawingRequestDoesNotEraseRemoval(t *testing.T) {
	t.Parallel()
	group := newPublicGroup(t)
	group.Removed.JoinGroup(t, group.GroupID)

	group.Removed.RemoveMember(t, group.GroupID, group.Removed)
	group.Removed.Send(t, http.MethodDelete, apitest.GetMemberPath(group.GroupID, group.Removed), nil)

	assert.Equal(t, apimodel.MembershipStatusPending, group.Removed.JoinGroup(t, group.GroupID).Status)
}

func TestApprovalErasesRemoval(t *testing.T) {
	t.Parallel()
	group := newPublicGroup(t)
	group.Owner.AddMember(t, group.GroupID, group.Removed)

	group.Removed.RemoveMember(t, group.GroupID, group.Removed)

	assert.Equal(t, apimodel.MembershipStatusActive, group.Removed.JoinGroup(t, group.GroupID).Status)
}
