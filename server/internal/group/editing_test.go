package group_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func TestCreatorOwnsNewGroup(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")

	actual := user.GetGroup(t, user.CreateGroup(t, apimodel.GroupPrivacyPrivate))

	assert.Equal(t, &user.UserID, actual.OwnerID)
	assert.Equal(t, apimodel.MemberRoleOwner, actual.Membership.Role)
	assert.Equal(t, new(1), actual.MemberCount)
}

func TestRepeatedCreationUpdatesFirstGroup(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignUp(t, "Owner")
	input := apimodel.GroupInput{RequestID: new(uuid.New()), Name: "Night Owls", Privacy: apimodel.GroupPrivacyPublic}
	expectedID := apitest.Decode[apimodel.Group](t, owner.Send(t, http.MethodPost, "/groups", input)).ID
	input.Privacy = apimodel.GroupPrivacyPrivate

	actual := apitest.Decode[apimodel.Group](t, owner.Send(t, http.MethodPost, "/groups", input))

	assert.Equal(t, expectedID, actual.ID)
	assert.Equal(t, apimodel.GroupPrivacyPrivate, actual.Privacy)
}

func TestCreateGroupNamesInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignUp(t, "Alex")
	testCases := map[string]struct{ fieldName, value string }{
		"blank name":           {"name", " \n "},
		"long name":            {"name", strings.Repeat("é", 61)},
		"long description":     {"description", strings.Repeat("a", 1001)},
		"unknown privacy":      {"privacy", "secret"},
		"another user's photo": {"coverUrl", server.SignUp(t, "Tom").UploadPhoto(t)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			input := map[string]string{"name": "Night Owls", "privacy": "public", testCase.fieldName: testCase.value}

			actual := user.Send(t, http.MethodPost, "/groups", input).DecodeError(t, http.StatusBadRequest)

			assert.Contains(t, actual.FieldErrors, testCase.fieldName)
		})
	}
}

func TestUpdateGroupNormalizesNameAndKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)
	expected := group.Owner.GetGroup(t, group.GroupID)
	expected.Name = "Night Owls"

	actual := group.Owner.UpdateGroup(t, group.GroupID, apimodel.GroupPatch{Name: new("  Night\n Owls ")})

	assert.Equal(t, expected, actual)
}

func TestNullCoverURLRemovesCover(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)
	group.Owner.UpdateGroup(t, group.GroupID, apimodel.GroupPatch{CoverURL: nullable.NewNullableWithValue(group.Owner.UploadPhoto(t))})

	actual := group.Owner.UpdateGroup(t, group.GroupID, apimodel.GroupPatch{CoverURL: nullable.NewNullNullable[string]()})

	assert.Nil(t, actual.CoverURL)
}

func TestNewOwnerCanKeepFormerOwnersCover(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)
	expected := group.Owner.UploadPhoto(t)
	patch := apimodel.GroupPatch{CoverURL: nullable.NewNullableWithValue(expected)}
	group.Owner.UpdateGroup(t, group.GroupID, patch)
	setRole(t, group, group.Member, apimodel.MemberRoleOwner).RequireSuccess(t)

	assert.Equal(t, &expected, group.Member.UpdateGroup(t, group.GroupID, patch).CoverURL)
}

func TestDeleteGroupNotifiesMembers(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)

	group.Owner.Send(t, http.MethodDelete, "/groups/"+group.GroupID.String(), nil).RequireSuccess(t)

	assert.Empty(t, listGroupNames(t, group.Member, "/me/groups"))
	assert.Contains(t, group.Member.ListNotificationKinds(t), apimodel.NotificationKindGroupDeleted)
}
