package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"camber/server/internal/apitest"
)

func patchUser(t *testing.T, user *apitest.Client, patch map[string]any) apitest.Response {
	return user.Send(t, http.MethodPatch, "/me", patch)
}

func TestDisplayNameIsUniqueIgnoringCaseAndSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignUp(t, "Élodie Roux")

	actual := patchUser(t, server.SignUp(t, "Tom"), map[string]any{"displayName": " éLODIE  roux "}).DecodeError(t, http.StatusConflict)

	assert.Equal(t, map[string]string{"displayName": "display_name_taken"}, actual.FieldErrors)
}

func TestUpdateUserNamesInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignUp(t, "Alex")
	testCases := map[string]struct{ fieldName, value string }{
		"short display name":   {"displayName", " ab "},
		"long display name":    {"displayName", strings.Repeat("a", 31)},
		"unknown unit":         {"unit", "furlong"},
		"unknown time zone":    {"timeZone", "Mars/Olympus"},
		"another user's photo": {"avatarUrl", server.SignUp(t, "Tom").UploadPhoto(t)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := patchUser(t, user, map[string]any{testCase.fieldName: testCase.value}).DecodeError(t, http.StatusBadRequest)

			assert.Contains(t, actual.FieldErrors, testCase.fieldName)
		})
	}
}

func TestNullAvatarURLRemovesAvatar(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")
	patchUser(t, user, map[string]any{"avatarUrl": user.UploadPhoto(t)}).RequireSuccess(t)

	patchUser(t, user, map[string]any{"avatarUrl": nil}).RequireSuccess(t)

	assert.Nil(t, user.GetUser(t).AvatarURL)
}

func TestUpdateUserIgnoresServerOwnedFields(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")
	expected := user.GetUser(t)

	patchUser(t, user, map[string]any{"isPro": true, "xp": 5000, "level": 20})

	assert.Equal(t, expected, user.GetUser(t))
}

func TestGhostModeNeedsPro(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")

	assert.Equal(t, http.StatusPaymentRequired, patchUser(t, user, map[string]any{"ghostMode": true}).Status)
}

func TestGhostModeStaysOnWhenProLapses(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")
	user.SetPro(t, true)
	patchUser(t, user, map[string]any{"ghostMode": true}).RequireSuccess(t)

	user.SetPro(t, false)

	assert.True(t, user.GetUser(t).GhostMode)
}
