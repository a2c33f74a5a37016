package inbox_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/feature"
	"camber/server/internal/notification"
	"camber/server/internal/pagination"
)

// newNotifiedUser returns a user with notifications whose subjects count from 0.
func newNotifiedUser(t *testing.T, notificationCount int) *apitest.Client {
	server := apitest.NewServer(t)
	user := server.SignUp(t, "Alex")
	notifier := notification.NewNotifier(feature.Dependencies{Clock: server.Clock})
	for index := range notificationCount {
		require.NoError(t, notifier.Send(t.Context(), server.DB.Queries, notification.Notification{
			Kind: apimodel.NotificationKindEventCreated, RecipientIDs: []uuid.UUID{user.UserID}, Subject: strconv.Itoa(index),
		}))
	}
	return user
}

func countUnread(t *testing.T, user *apitest.Client) int {
	return apitest.Decode[apimodel.UnreadNotificationCount](t, user.Get(t, "/notifications/unread-count")).UnreadCount
}

func markRead(t *testing.T, user *apitest.Client, notificationID uuid.UUID) apitest.Response {
	return user.Send(t, http.MethodPost, "/notifications/"+notificationID.String()+"/read", nil)
}

func TestOldestNotificationIsOnLastPage(t *testing.T) {
	t.Parallel()
	user := newNotifiedUser(t, pagination.PageSize+1)
	firstPage := apitest.Decode[apimodel.NotificationPage](t, user.Get(t, "/notifications"))
	require.NotNil(t, firstPage.NextCursor)

	actual := apitest.Decode[apimodel.NotificationPage](t, user.Get(t, "/notifications?cursor="+*firstPage.NextCursor))

	require.Len(t, actual.Items, 1)
	assert.Equal(t, "0", actual.Items[0].Subject)
}

func TestMarkReadChangesOneNotification(t *testing.T) {
	t.Parallel()
	user := newNotifiedUser(t, 3)

	markRead(t, user, user.ListNotifications(t)[1].ID).RequireSuccess(t)

	assert.True(t, user.ListNotifications(t)[1].IsRead)
	assert.Equal(t, 2, countUnread(t, user))
}

func TestMarkAllReadClearsUnreadCount(t *testing.T) {
	t.Parallel()
	user := newNotifiedUser(t, 3)

	user.Send(t, http.MethodPost, "/notifications/read", nil).RequireSuccess(t)

	assert.Zero(t, countUnread(t, user))
}

func TestAnotherUserCannotReadOrChangeInbox(t *testing.T) {
	t.Parallel()
	user := newNotifiedUser(t, 1)
	otherUser := user.Server.SignUp(t, "Tom")

	otherUser.Send(t, http.MethodPost, "/notifications/read", nil).RequireSuccess(t)

	assert.Empty(t, otherUser.ListNotifications(t))
	assert.Equal(t, http.StatusNotFound, markRead(t, otherUser, user.ListNotifications(t)[0].ID).Status)
	assert.Equal(t, 1, countUnread(t, user))
}

func TestNotificationExpiresAfter90Days(t *testing.T) {
	t.Parallel()
	user := newNotifiedUser(t, 1)
	user.Server.Clock.Advance(90 * 24 * time.Hour)
	user.Server.RunJobs(t)
	require.Len(t, user.ListNotifications(t), 1)

	user.Server.Clock.Advance(time.Second)
	user.Server.RunJobs(t)

	assert.Empty(t, user.ListNotifications(t))
}
