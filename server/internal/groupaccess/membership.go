package groupaccess

import (
	"context"
	"time"

	"camber/server/internal/database"
)

// ActivateMembership makes a user a member of a group that the caller has locked.
func ActivateMembership(ctx context.Context, queries *database.Queries, membership database.Membership, now time.Time) (database.Membership, error) {
	if err := DeleteRequestNotifications(ctx, queries, membership); err != nil {
		return database.Membership{}, err
	}
	return queries.SaveMembership(ctx, database.SaveMembershipParams{
		GroupID: membership.GroupID, UserID: membership.UserID, Role: RoleMember, Status: StatusActive, StatusChangedAt: now,
	})
}

// DeleteRequestNotifications removes a request that needs no further answer from the organizers' inboxes.
func DeleteRequestNotifications(ctx context.Context, queries *database.Queries, request database.Membership) error {
	return queries.DeleteJoinRequestNotifications(ctx, database.DeleteJoinRequestNotificationsParams{
		GroupID: request.GroupID, ActorID: request.UserID,
	})
}
