package group_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func newPrivateGroup(t *testing.T) apitest.GroupFixture {
	return apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPrivate)
}

func newPublicGroup(t *testing.T) apitest.GroupFixture {
	return apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPublic)
}

func setRole(t *testing.T, group apitest.GroupFixture, user *apitest.Client, role apimodel.MemberRole) apitest.Response {
	return group.Owner.Send(t, http.MethodPut, apitest.GetMemberPath(group.GroupID, user)+"/role", apimodel.MemberRoleInput{Role: role})
}

// answerRequest sends action, "approve" or "decline", for the request of group.Pending.
func answerRequest(t *testing.T, group apitest.GroupFixture, action string) apitest.Response {
	return group.Organizer.Send(t, http.MethodPost, apitest.GetMemberPath(group.GroupID, group.Pending)+"/"+action, nil)
}

func listGroupNames(t *testing.T, user *apitest.Client, path string) []string {
	var names []string
	for _, group := range apitest.Decode[apimodel.GroupPage](t, user.Get(t, path)).Items {
		names = append(names, group.Name)
	}
	return names
}

func listMembers(t *testing.T, user *apitest.Client, groupID uuid.UUID, query string) apimodel.GroupMemberPage {
	return apitest.Decode[apimodel.GroupMemberPage](t, user.Get(t, fmt.Sprintf("/groups/%s/members?%s", groupID, query)))
}

func getMemberNames(members []apimodel.GroupMember) []string {
	var names []string
	for _, member := range members {
		names = append(names, member.User.DisplayName)
	}
	return names
}
