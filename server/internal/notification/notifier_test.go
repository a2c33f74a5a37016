package notification_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/mail"
)

// approveRequest causes a mailed notification for group.Pending and returns the mail that they receive.
func approveRequest(t *testing.T, group apitest.GroupFixture) []mail.Message {
	group.Owner.AddMember(t, group.GroupID, group.Pending)
	return group.Owner.Server.ReceiveMail(t, group.Pending.Email)
}

func newGroupWithConfirmedRequester(t *testing.T) apitest.GroupFixture {
	group := apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPrivate)
	group.Pending.ConfirmEmail(t)
	return group
}

func getOptOutPath(t *testing.T, group apitest.GroupFixture) string {
	messages := approveRequest(t, group)
	require.Len(t, messages, 1)
	return strings.TrimPrefix(messages[0].UnsubscribeURL, apitest.PublicBaseURL)
}

func TestMailLinksToItsGroupAndToOptOut(t *testing.T) {
	t.Parallel()
	group := newGroupWithConfirmedRequester(t)

	actual := approveRequest(t, group)

	require.Len(t, actual, 1)
	assert.Contains(t, actual[0].Text, apitest.PublicBaseURL+"/g/"+group.GroupID.String())
	assert.Contains(t, actual[0].Text, apitest.PublicBaseURL+"/email-opt-out/")
}

func TestUnconfirmedAddressGetsInboxEntryOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	group := server.NewGroupFixture(t, apimodel.GroupPrivacyPrivate)
	server.ReceiveMail(t, group.Pending.Email)

	assert.Empty(t, approveRequest(t, group))
	assert.Len(t, group.Pending.ListNotifications(t), 1)
}

func TestOneClickPostStopsMail(t *testing.T) {
	t.Parallel()
	group := newGroupWithConfirmedRequester(t)

	group.SignedOut.SendBytes(t, http.MethodPost, getOptOutPath(t, group),
		"application/x-www-form-urlencoded", []byte("List-Unsubscribe=One-Click")).RequireSuccess(t)

	assert.Empty(t, approveRequest(t, group.WithNewGroup(t, apimodel.GroupPrivacyPrivate)))
	assert.Len(t, group.Pending.ListNotifications(t), 2)
}

func TestOpeningOptOutLinkChangesNothing(t *testing.T) {
	t.Parallel()
	group := newGroupWithConfirmedRequester(t)

	group.SignedOut.Get(t, getOptOutPath(t, group)).RequireSuccess(t)

	assert.True(t, group.Pending.GetUser(t).EmailNoticesEnabled)
}

func TestMailIsDeliveredAfterSMTPRecovers(t *testing.T) {
	t.Parallel()
	group := newGroupWithConfirmedRequester(t)
	server := group.Owner.Server
	server.Mail.IsUnavailable = true
	require.Empty(t, approveRequest(t, group))

	server.Mail.IsUnavailable = false
	server.Clock.Advance(time.Minute)

	assert.Len(t, server.ReceiveMail(t, group.Pending.Email), 1)
}

func TestActorIsNotNotified(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignUp(t, "Alex")

	owner.Send(t, http.MethodDelete, "/groups/"+owner.CreateGroup(t, apimodel.GroupPrivacyPublic).String(), nil).RequireSuccess(t)

	assert.Empty(t, owner.ListNotifications(t))
}
