package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

const newPassword = "a new password"

type resetFixture struct {
	server *apitest.Server
	user   *apitest.Client
	code   string
}

func newResetFixture(t *testing.T) resetFixture {
	server := apitest.NewServer(t)
	user := server.SignUp(t, "Alex")
	requestReset(t, server, user.Email).RequireSuccess(t)
	return resetFixture{server: server, user: user, code: server.FindInLatestMail(t, user.Email, `\d{6}`)}
}

func requestReset(t *testing.T, server *apitest.Server, email string) apitest.Response {
	return server.NewSignedOutClient().Send(t, http.MethodPost, "/auth/reset-request", apimodel.PasswordResetRequest{Email: email})
}

func (f resetFixture) confirmReset(t *testing.T, code string) apitest.Response {
	input := apimodel.PasswordResetConfirmation{Email: f.user.Email, Code: code, Password: newPassword}
	return f.server.NewSignedOutClient().Send(t, http.MethodPost, "/auth/reset-confirm", input)
}

func TestResetSetsNewPassword(t *testing.T) {
	t.Parallel()
	fixture := newResetFixture(t)

	fixture.confirmReset(t, fixture.code).RequireSuccess(t)

	assert.Equal(t, http.StatusOK, signIn(t, fixture.server, fixture.user.Email, newPassword).Status)
}

func TestResetRevokesOtherTokens(t *testing.T) {
	t.Parallel()
	fixture := newResetFixture(t)

	fixture.confirmReset(t, fixture.code).RequireSuccess(t)

	assert.Equal(t, http.StatusUnauthorized, fixture.user.Get(t, "/me").Status)
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	fixture := newResetFixture(t)
	fixture.confirmReset(t, fixture.code).RequireSuccess(t)

	assert.Equal(t, http.StatusBadRequest, fixture.confirmReset(t, fixture.code).Status)
}

func TestResetCodeExpires(t *testing.T) {
	t.Parallel()
	fixture := newResetFixture(t)

	fixture.server.Clock.Advance(15 * time.Minute)

	assert.Equal(t, http.StatusBadRequest, fixture.confirmReset(t, fixture.code).Status)
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	for failedAttemptCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		fixture := newResetFixture(t)
		for range failedAttemptCount {
			fixture.confirmReset(t, "incorrect")
		}

		assert.Equal(t, expectedStatus, fixture.confirmReset(t, fixture.code).Status)
	}
}

func TestResetRequestSucceedsForUnknownEmail(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusNoContent, requestReset(t, apitest.NewServer(t), "unknown@example.com").Status)
}
