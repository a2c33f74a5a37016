package group

import (
	"context"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/groupaccess"
	"camber/server/internal/notification"
)

// changeGroup runs operation in a transaction that holds the lock of change.GroupID, then publishes change.
// The lock serializes all changes to a group, so the caller's role stays valid until the commit.
func (s *Service) changeGroup(
	ctx context.Context, callerID uuid.UUID, change broadcast.Change,
	operation func(queries *database.Queries, caller groupaccess.Access) error,
) error {
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		caller, err := groupaccess.Lock(ctx, queries, change.GroupID, callerID)
		if err != nil {
			return err
		}
		return operation(queries, caller)
	})
	if err != nil {
		return err
	}
	s.changes.Publish(ctx, change)
	return nil
}

// changeMembership is changeGroup for an operation on the membership of targetID.
func (s *Service) changeMembership(
	ctx context.Context, callerID, groupID, targetID uuid.UUID,
	operation func(queries *database.Queries, caller, target groupaccess.Access) error,
) error {
	change := broadcast.Change{GroupID: groupID, UserID: targetID}
	return s.changeGroup(ctx, callerID, change, func(queries *database.Queries, caller groupaccess.Access) error {
		target, err := groupaccess.Load(ctx, queries, groupID, targetID)
		if err != nil {
			return err
		}
		return operation(queries, caller, target)
	})
}

// saveStatus moves membership to status, with the member role.
func (s *Service) saveStatus(ctx context.Context, queries *database.Queries, membership database.Membership, status string) (database.Membership, error) {
	return queries.SaveMembership(ctx, database.SaveMembershipParams{
		GroupID:         membership.GroupID,
		UserID:          membership.UserID,
		Role:            groupaccess.RoleMember,
		Status:          status,
		StatusChangedAt: s.clock.Now(),
		WasRemoved:      status == groupaccess.StatusRemoved || (status == groupaccess.StatusPending && membership.WasRemoved),
	})
}

// notifyMember tells target about a change to their membership. It names no actor, so a decision is the group's.
func (s *Service) notifyMember(
	ctx context.Context, queries *database.Queries, target groupaccess.Access, kind apimodel.NotificationKind, mail *notification.Mail,
) error {
	return s.notifier.Send(ctx, queries, notification.Notification{
		Kind: kind, RecipientIDs: []uuid.UUID{target.Membership.UserID}, GroupID: &target.Group.ID, Subject: target.Group.Name, Mail: mail,
	})
}
