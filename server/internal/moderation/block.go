package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/pagination"
)

type blockedUserSortKey struct {
	DisplayName string
	ID          uuid.UUID
}

// BlockUser hides the comments, routes and live positions of blockerID and blockedID from each other.
func (s *Service) BlockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return apperror.New(apperror.Invalid, "invalid_value", "userId is the caller's own id")
	}
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		if err := queries.DeleteCommentNotificationsBetween(ctx, []uuid.UUID{blockerID, blockedID}); err != nil {
			return err
		}
		return queries.CreateUserBlock(ctx, database.CreateUserBlockParams{BlockerID: blockerID, BlockedID: blockedID, CreatedAt: s.clock.Now()})
	})
	if database.ViolatesConstraint(err, "user_blocks_blocked_id_fkey") {
		return apperror.NewNotFound("user", blockedID)
	}
	if err != nil {
		return fmt.Errorf("block user %s: %w", blockedID, err)
	}
	s.publishBlockChange(ctx, blockerID, blockedID)
	return nil
}

// UnblockUser removes the block that blockerID placed. A block in the other direction stays.
func (s *Service) UnblockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if err := s.db.DeleteUserBlock(ctx, database.DeleteUserBlockParams{BlockerID: blockerID, BlockedID: blockedID}); err != nil {
		return fmt.Errorf("unblock user %s: %w", blockedID, err)
	}
	s.publishBlockChange(ctx, blockerID, blockedID)
	return nil
}

// ListBlockedUsers returns a page of the users whom blockerID has blocked.
func (s *Service) ListBlockedUsers(ctx context.Context, blockerID uuid.UUID, cursor *string) (apimodel.BlockedUserPage, error) {
	after, err := pagination.DecodeCursor(cursor, blockedUserSortKey{})
	if err != nil {
		return apimodel.BlockedUserPage{}, err
	}
	rows, err := s.db.ListBlockedUsers(ctx, database.ListBlockedUsersParams{
		BlockerID: blockerID, AfterDisplayName: after.DisplayName, AfterID: after.ID, RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return apimodel.BlockedUserPage{}, fmt.Errorf("list blocks of user %s: %w", blockerID, err)
	}
	rows, nextCursor, err := pagination.SplitPage(rows, func(row database.ListBlockedUsersRow) blockedUserSortKey {
		return blockedUserSortKey{DisplayName: row.DisplayName, ID: row.ID}
	})
	items := make([]apimodel.UserSummary, len(rows))
	for index, row := range rows {
		items[index] = apimodel.UserSummary{ID: row.ID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL}
	}
	return apimodel.BlockedUserPage{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) publishBlockChange(ctx context.Context, blockerID, blockedID uuid.UUID) {
	s.changes.Publish(ctx, broadcast.Change{UserID: blockerID})
	s.changes.Publish(ctx, broadcast.Change{UserID: blockedID})
}
