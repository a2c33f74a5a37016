package group

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
	"camber/server/internal/groupaccess"
)

var notificationKindsByRole = map[apimodel.MemberRole]apimodel.NotificationKind{
	apimodel.MemberRoleOwner:     apimodel.NotificationKindOwnershipTransferred,
	apimodel.MemberRoleOrganizer: apimodel.NotificationKindOrganizerAppointed,
}

// SetMemberRole assigns role to targetID. callerID must be the owner, and becomes an organizer if role is owner.
func (s *Service) SetMemberRole(ctx context.Context, callerID, groupID, targetID uuid.UUID, role apimodel.MemberRole) (apimodel.Membership, error) {
	var membership database.Membership
	err := s.changeMembership(ctx, callerID, groupID, targetID, func(queries *database.Queries, caller, target groupaccess.Access) error {
		if err := caller.CheckOwner(); err != nil {
			return err
		}
		membership = target.Membership
		membership.Role = string(role)
		switch {
		case !target.IsMember():
			return errNoActiveMember
		case target.Membership.Role == string(role):
			return nil
		case target.IsOwner():
			return errOwnershipTransferRequired
		}
		return s.assignRole(ctx, queries, caller, target, role)
	})
	return convertMembership(membership), err
}

func (s *Service) assignRole(ctx context.Context, queries *database.Queries, owner, target groupaccess.Access, role apimodel.MemberRole) error {
	// A unique index allows one owner per group, so the current owner's role changes first.
	if role == apimodel.MemberRoleOwner {
		if err := saveRole(ctx, queries, owner.Membership, groupaccess.RoleOrganizer); err != nil {
			return err
		}
	}
	if err := saveRole(ctx, queries, target.Membership, string(role)); err != nil {
		return err
	}
	if kind, isPromotion := notificationKindsByRole[role]; isPromotion {
		return s.notifyMember(ctx, queries, target, kind, nil)
	}
	return nil
}

func saveRole(ctx context.Context, queries *database.Queries, membership database.Membership, role string) error {
	err := queries.SetMembershipRole(ctx, database.SetMembershipRoleParams{GroupID: membership.GroupID, UserID: membership.UserID, Role: role})
	if err != nil {
		return fmt.Errorf("set role of user %s in group %s to %s: %w", membership.UserID, membership.GroupID, role, err)
	}
	return nil
}
