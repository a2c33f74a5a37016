package group_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/pagination"
)

func TestMemberPagesAreSortedByRoleThenTimeOfJoining(t *testing.T) {
	t.Parallel()
	group := newPublicGroup(t)
	server := group.Owner.Server
	expected := []string{"Owner", "Organizer", "Non-member", "Member"}
	for index := range pagination.PageSize {
		server.Clock.Advance(time.Second)
		expected = append(expected, fmt.Sprintf("Driver %d", index))
		server.SignUp(t, expected[len(expected)-1]).JoinGroup(t, group.GroupID)
	}
	group.Owner.AddOrganizer(t, group.GroupID, group.NonMember)

	firstPage := listMembers(t, group.Member, group.GroupID, "")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := listMembers(t, group.Member, group.GroupID, "cursor="+*firstPage.NextCursor)

	assert.Equal(t, expected, getMemberNames(append(firstPage.Items, secondPage.Items...)))
}

func TestMemberSearchIgnoresCase(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)

	assert.Equal(t, []string{"Organizer"}, getMemberNames(listMembers(t, group.Member, group.GroupID, "search=GANI").Items))
}

func TestMemberCountDropsWhenAccountIsDeleted(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)

	_, err := group.Owner.Server.DB.Pool.Exec(t.Context(), "DELETE FROM users WHERE id IN ($1, $2)", group.Member.UserID, group.Pending.UserID)

	require.NoError(t, err)
	assert.Equal(t, new(2), group.Owner.GetGroup(t, group.GroupID).MemberCount)
}

func TestRemovedOrganizerReturnsAsMember(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)
	group.Owner.RemoveMember(t, group.GroupID, group.Organizer)

	group.Owner.AddMember(t, group.GroupID, group.Organizer)

	assert.Equal(t, apimodel.MemberRoleMember, group.Organizer.GetGroup(t, group.GroupID).Membership.Role)
}

func TestDemotedOrganizerCannotApprove(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)

	setRole(t, group, group.Organizer, apimodel.MemberRoleMember).RequireSuccess(t)

	assert.Equal(t, http.StatusForbidden, answerRequest(t, group, "approve").Status)
}

func TestOwnershipTransferMakesFormerOwnerAnOrganizer(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)

	setRole(t, group, group.Member, apimodel.MemberRoleOwner).RequireSuccess(t)

	actual := group.Owner.GetGroup(t, group.GroupID)
	assert.Equal(t, &group.Member.UserID, actual.OwnerID)
	assert.Equal(t, apimodel.MemberRoleOrganizer, actual.Membership.Role)
	assert.Contains(t, group.Member.ListNotificationKinds(t), apimodel.NotificationKindOwnershipTransferred)
}

func TestOnlyOneOfConcurrentOwnershipTransfersSucceeds(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)
	actual := make([]int, 2)

	var waitGroup sync.WaitGroup
	for index, user := range []*apitest.Client{group.Organizer, group.Member} {
		waitGroup.Go(func() { actual[index] = setRole(t, group, user, apimodel.MemberRoleOwner).Status })
	}
	waitGroup.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusForbidden}, actual)
}
