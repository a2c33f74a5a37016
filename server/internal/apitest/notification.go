package apitest

import (
	"testing"

	"camber/server/internal/apimodel"
)

// ListNotifications returns the first page of the client's inbox, newest first.
func (c *Client) ListNotifications(t testing.TB) []apimodel.Notification {
	t.Helper()
	return Decode[apimodel.NotificationPage](t, c.Get(t, "/notifications")).Items
}

// ListNotificationKinds returns the kind of each notification of ListNotifications.
func (c *Client) ListNotificationKinds(t testing.TB) []apimodel.NotificationKind {
	t.Helper()
	var kinds []apimodel.NotificationKind
	for _, notification := range c.ListNotifications(t) {
		kinds = append(kinds, notification.Kind)
	}
	return kinds
}
