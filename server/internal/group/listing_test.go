package group_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/pagination"
)

func TestNonMemberGetsOnlyNameOfPrivateGroup(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)
	group.Owner.UpdateGroup(t, group.GroupID, apimodel.GroupPatch{CoverURL: nullable.NewNullableWithValue(group.Owner.UploadPhoto(t))})
	expected := apimodel.Group{ID: group.GroupID, Name: apitest.GroupName, Privacy: apimodel.GroupPrivacyPrivate, IsApprovalRequired: true}

	assert.Equal(t, expected, group.NonMember.GetGroup(t, group.GroupID))
}

func TestOnlyOrganizersGetPendingRequestCount(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)

	assert.Equal(t, 1, group.Organizer.GetGroup(t, group.GroupID).Activity.PendingRequestCount)
	assert.Zero(t, group.Member.GetGroup(t, group.GroupID).Activity.PendingRequestCount)
}

func TestOnlyMembersLearnOfLiveDrive(t *testing.T) {
	t.Parallel()
	group := newPublicGroup(t)

	group.Owner.Send(t, http.MethodPost, "/live-drives", map[string]any{"groupId": group.GroupID}).RequireSuccess(t)

	assert.True(t, group.Member.GetGroup(t, group.GroupID).Activity.HasLiveDrive)
	assert.Nil(t, group.NonMember.GetGroup(t, group.GroupID).Activity)
}

func TestOwnGroupsIncludeRequestsButNotRemovals(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)

	assert.Equal(t, []string{apitest.GroupName}, listGroupNames(t, group.Pending, "/me/groups"))
	assert.Empty(t, listGroupNames(t, group.Removed, "/me/groups"))
}

func TestDiscoveryListsUnjoinedPublicGroupsLargestFirst(t *testing.T) {
	t.Parallel()
	group := newPublicGroup(t)
	group.Owner.CreateGroup(t, apimodel.GroupPrivacyPrivate)
	group.Owner.UpdateGroup(t, group.Owner.CreateGroup(t, apimodel.GroupPrivacyPublic), apimodel.GroupPatch{Name: new("Night Owls")})

	assert.Equal(t, []string{apitest.GroupName, "Night Owls"}, listGroupNames(t, group.NonMember, "/groups"))
	assert.Equal(t, []string{"Night Owls"}, listGroupNames(t, group.Member, "/groups"))
}

func TestSearchMatchesLiteralTextIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	group := newPublicGroup(t)
	group.Owner.UpdateGroup(t, group.GroupID, apimodel.GroupPatch{Name: new("Pyrénées Roadsters")})
	expectedCountsBySearch := map[string]int{" PYRENEES  road": 1, "high passes": 1, "owls": 0, "%": 0, "_": 0}

	for search, expected := range expectedCountsBySearch {
		query := "?search=" + url.QueryEscape(search)
		assert.Len(t, listGroupNames(t, group.NonMember, "/groups"+query), expected, search)
		assert.Len(t, listGroupNames(t, group.Member, "/me/groups"+query), expected, search)
	}
}

func TestGroupPagesHoldEachGroupOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp(t, "Alex")
	var expected []uuid.UUID
	for range pagination.PageSize + 2 {
		expected = append(expected, owner.CreateGroup(t, apimodel.GroupPrivacyPublic))
	}

	for path, user := range map[string]*apitest.Client{"/me/groups": owner, "/groups": server.SignUp(t, "Tom")} {
		firstPage := apitest.Decode[apimodel.GroupPage](t, user.Get(t, path))
		require.NotNil(t, firstPage.NextCursor)
		secondPage := apitest.Decode[apimodel.GroupPage](t, user.Get(t, path+"?cursor="+*firstPage.NextCursor))

		var actual []uuid.UUID
		for _, group := range append(firstPage.Items, secondPage.Items...) {
			actual = append(actual, group.ID)
		}
		assert.ElementsMatch(t, expected, actual, path)
	}
}
