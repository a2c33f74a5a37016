package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"camber/server/internal/apitest"
)

func TestMalformedRequestGetsCodedError(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")
	testCases := map[string]struct {
		body           string
		expectedStatus int
		expectedCode   string
	}{
		"truncated JSON": {`{"displayName":`, http.StatusBadRequest, "invalid_request"},
		"incorrect type": {`{"displayName":7}`, http.StatusBadRequest, "invalid_value"},
		"NUL character":  {`{"displayName":"Al\u0000ex"}`, http.StatusBadRequest, "invalid_value"},
		"oversized body": {`{"displayName":"` + strings.Repeat("a", 1<<20) + `"}`, http.StatusRequestEntityTooLarge, "body_too_large"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := user.SendBytes(t, http.MethodPatch, "/me", "application/json", []byte(testCase.body))

			assert.Equal(t, testCase.expectedCode, response.DecodeError(t, testCase.expectedStatus).Code)
		})
	}
}

func TestRequestWithoutTokenIsUnauthorized(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusUnauthorized, apitest.NewServer(t).NewSignedOutClient().Get(t, "/me").Status)
}
