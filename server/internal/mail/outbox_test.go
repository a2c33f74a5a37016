package mail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"camber/server/internal/apitest"
)

func TestQueuedMailIsDeliveredOnceAfterOutage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Mail.IsUnavailable = true
	user := server.SignUp(t, "Alex")
	server.RunJobs(t)

	server.Mail.IsUnavailable = false
	server.Clock.Advance(time.Minute)
	server.RunJobs(t)

	assert.Len(t, server.ReceiveMail(t, user.Email), 1)
}
