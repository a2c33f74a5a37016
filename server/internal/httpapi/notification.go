package httpapi

import "context"

func (h *handlers) ListNotifications(ctx context.Context, request ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	page, err := h.Inbox.ListNotifications(ctx, getUserID(ctx), request.Params.Cursor)
	return ListNotifications200JSONResponse(page), err
}

func (h *handlers) CountUnreadNotifications(ctx context.Context, _ CountUnreadNotificationsRequestObject) (CountUnreadNotificationsResponseObject, error) {
	unreadCount, err := h.Inbox.CountUnread(ctx, getUserID(ctx))
	return CountUnreadNotifications200JSONResponse{UnreadCount: unreadCount}, err
}

func (h *handlers) MarkAllNotificationsRead(ctx context.Context, _ MarkAllNotificationsReadRequestObject) (MarkAllNotificationsReadResponseObject, error) {
	return MarkAllNotificationsRead204Response{}, h.Inbox.MarkAllRead(ctx, getUserID(ctx))
}

func (h *handlers) MarkNotificationRead(ctx context.Context, request MarkNotificationReadRequestObject) (MarkNotificationReadResponseObject, error) {
	return MarkNotificationRead204Response{}, h.Inbox.MarkRead(ctx, getUserID(ctx), request.ID)
}
