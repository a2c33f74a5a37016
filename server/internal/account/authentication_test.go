package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func signUp(t *testing.T, server *apitest.Server, email, password string) apitest.Response {
	return server.NewSignedOutClient().Send(t, http.MethodPost, "/auth/signup", apimodel.SignUpInput{Email: email, Password: password})
}

func signIn(t *testing.T, server *apitest.Server, email, password string) apitest.Response {
	return server.NewSignedOutClient().Send(t, http.MethodPost, "/auth/login", apimodel.SignInInput{Email: email, Password: password})
}

func TestSignInIgnoresCaseAndOuterSpacesOfEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUp(t, server, "Alex@Example.com ", apitest.Password).RequireSuccess(t)

	actual := apitest.Decode[apimodel.Authentication](t, signIn(t, server, "  ALEX@example.COM", apitest.Password))

	assert.Equal(t, "alex@example.com", actual.User.Email)
}

func TestSignUpRejectsRegisteredEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignUp(t, "Alex")

	actual := signUp(t, server, strings.ToUpper(user.Email), apitest.Password).DecodeError(t, http.StatusConflict)

	assert.Equal(t, map[string]string{"email": "email_taken"}, actual.FieldErrors)
}

func TestSignUpNamesInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	testCases := map[string]struct {
		email, password string
		expected        map[string]string
	}{
		"email without domain":    {"alex@", apitest.Password, map[string]string{"email": "invalid_email"}},
		"email with display name": {"Alex <alex@example.com>", apitest.Password, map[string]string{"email": "invalid_email"}},
		"short password":          {"alex@example.com", "short", map[string]string{"password": "too_short"}},
		"password above 72 bytes": {"alex@example.com", strings.Repeat("é", 40), map[string]string{"password": "too_long"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := signUp(t, server, testCase.email, testCase.password).DecodeError(t, http.StatusBadRequest)

			assert.Equal(t, testCase.expected, actual.FieldErrors)
		})
	}
}

func TestSignInAnswersUnknownEmailLikeIncorrectPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignUp(t, "Alex")

	expected := signIn(t, server, user.Email, "incorrect password").DecodeError(t, http.StatusUnauthorized)
	actual := signIn(t, server, "unknown@example.com", apitest.Password).DecodeError(t, http.StatusUnauthorized)

	assert.Equal(t, expected, actual)
}

func TestSignInRejectsSuffixAfter72BytePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	password := strings.Repeat("a", 72)
	signUp(t, server, "alex@example.com", password).RequireSuccess(t)

	assert.Equal(t, http.StatusUnauthorized, signIn(t, server, "alex@example.com", password+"b").Status)
}

func TestSignInIsRateLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignUp(t, "Alex")
	for range 10 {
		signIn(t, server, user.Email, "incorrect password")
	}

	assert.Equal(t, http.StatusTooManyRequests, signIn(t, server, user.Email, "incorrect password").Status)
}

func TestSignOutRevokesToken(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")

	user.Send(t, http.MethodPost, "/auth/logout", nil).RequireSuccess(t)

	assert.Equal(t, http.StatusUnauthorized, user.Get(t, "/me").Status)
}

func TestTokenIsNotStoredInPlainText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignUp(t, "Alex")

	var storedToken []byte
	require.NoError(t, server.DB.Pool.QueryRow(t.Context(), "SELECT token_hash FROM auth_tokens").Scan(&storedToken))

	assert.NotContains(t, string(storedToken), user.Token)
}
