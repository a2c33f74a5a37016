package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/broadcast"
	"camber/server/internal/database"
)

// DeleteUser hands over what other people depend on, then deletes the account. Foreign keys delete its other rows.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	var photoURLs []string
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) (err error) {
		// Groups are locked before events, as in every other transaction.
		if err := queries.LockGroupsOfUser(ctx, userID); err != nil {
			return fmt.Errorf("lock groups: %w", err)
		}
		if err := s.rsvps.CancelAllFuture(ctx, queries, userID); err != nil {
			return err
		}
		if err := transferUngroupedEvents(ctx, queries, userID); err != nil {
			return fmt.Errorf("transfer events: %w", err)
		}
		if err := transferOwnedGroups(ctx, queries, userID); err != nil {
			return fmt.Errorf("transfer groups: %w", err)
		}
		if photoURLs, err = queries.DeleteMediaFilesOfUser(ctx, userID); err != nil {
			return fmt.Errorf("delete media rows: %w", err)
		}
		if err := queries.RemovePhoneViewer(ctx, userID); err != nil {
			return fmt.Errorf("remove phone viewer: %w", err)
		}
		return queries.DeleteUser(ctx, userID)
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	s.changes.Publish(ctx, broadcast.Change{UserID: userID})
	return s.media.DeleteFiles(photoURLs)
}

// transferUngroupedEvents passes each event without a group to its first other attendee, or deletes it.
func transferUngroupedEvents(ctx context.Context, queries *database.Queries, creatorID uuid.UUID) error {
	if err := queries.TransferUngroupedEvents(ctx, creatorID); err != nil {
		return err
	}
	return queries.DeleteUngroupedEvents(ctx, creatorID)
}

// transferOwnedGroups passes each group to its longest-serving organizer, else member, or deletes it.
func transferOwnedGroups(ctx context.Context, queries *database.Queries, ownerID uuid.UUID) error {
	groupIDs, err := queries.DeleteOwnerMemberships(ctx, ownerID)
	if err != nil {
		return err
	}
	for _, groupID := range groupIDs {
		promotedCount, err := queries.PromoteSuccessorToOwner(ctx, groupID)
		if err != nil {
			return err
		}
		if promotedCount > 0 {
			continue
		}
		if err := queries.DetachGroupEvents(ctx, groupID); err != nil {
			return err
		}
		if err := queries.DeleteGroup(ctx, groupID); err != nil {
			return err
		}
	}
	return nil
}
