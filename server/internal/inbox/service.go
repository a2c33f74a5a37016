// Package inbox implements reading the notifications that other features send.
package inbox

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/feature"
	"camber/server/internal/pagination"
)

const (
	// The privacy page states this period.
	notificationRetention = 90 * 24 * time.Hour
	cleanupInterval       = time.Hour
)

// Service holds the rules for a user's inbox.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
}

// NewService returns a Service and registers the job that deletes expired notifications.
func NewService(dependencies feature.Dependencies) *Service {
	service := &Service{db: dependencies.DB, clock: dependencies.Clock}
	dependencies.Jobs.Register("delete expired notifications", cleanupInterval, service.deleteExpiredNotifications)
	return service
}

// ListNotifications returns a page of the notifications of userID, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID, cursor *string) (apimodel.NotificationPage, error) {
	beforeSequenceNumber, err := pagination.DecodeCursor[int64](cursor, math.MaxInt64)
	if err != nil {
		return apimodel.NotificationPage{}, err
	}
	rows, err := s.db.ListNotifications(ctx, database.ListNotificationsParams{
		UserID: userID, BeforeSequenceNumber: beforeSequenceNumber, RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return apimodel.NotificationPage{}, fmt.Errorf("list notifications of user %s: %w", userID, err)
	}
	rows, nextCursor, err := pagination.SplitPage(rows, func(row database.ListNotificationsRow) int64 {
		return row.Notification.SequenceNumber
	})
	items := make([]apimodel.Notification, len(rows))
	for index, row := range rows {
		items[index] = convertNotification(row)
	}
	return apimodel.NotificationPage{Items: items, NextCursor: nextCursor}, err
}

// CountUnread returns the number of unread notifications of userID.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	return s.db.CountUnreadNotifications(ctx, userID)
}

// MarkRead marks one notification of userID as read.
func (s *Service) MarkRead(ctx context.Context, userID, notificationID uuid.UUID) error {
	rowCount, err := s.db.MarkNotificationRead(ctx, database.MarkNotificationReadParams{ID: notificationID, UserID: userID})
	if err != nil {
		return fmt.Errorf("mark notification %s as read: %w", notificationID, err)
	}
	if rowCount == 0 {
		return apperror.NewNotFound("notification", notificationID)
	}
	return nil
}

// MarkAllRead marks every notification of userID as read.
func (s *Service) MarkAllRead(ctx context.Context, userID uuid.UUID) error {
	return s.db.MarkAllNotificationsRead(ctx, userID)
}

func (s *Service) deleteExpiredNotifications(ctx context.Context) error {
	return s.db.DeleteExpiredNotifications(ctx, s.clock.Now().Add(-notificationRetention))
}

func convertNotification(row database.ListNotificationsRow) apimodel.Notification {
	stored := row.Notification
	converted := apimodel.Notification{
		ID:        stored.ID,
		Kind:      apimodel.NotificationKind(stored.Kind),
		GroupID:   stored.GroupID,
		EventID:   stored.EventID,
		Subject:   stored.Subject,
		Detail:    stored.Detail,
		IsRead:    stored.IsRead,
		CreatedAt: stored.CreatedAt,
	}
	if stored.ActorID != nil {
		converted.Actor = &apimodel.UserSummary{ID: *stored.ActorID, DisplayName: *row.ActorDisplayName, AvatarURL: row.ActorAvatarURL}
	}
	return converted
}
