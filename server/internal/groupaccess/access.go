// Package groupaccess decides what a user may see and do in a group.
package groupaccess

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
)

// The values of memberships.role and memberships.status.
const (
	RoleOwner     = string(apimodel.MemberRoleOwner)
	RoleOrganizer = string(apimodel.MemberRoleOrganizer)
	RoleMember    = string(apimodel.MemberRoleMember)
	StatusPending = string(apimodel.MembershipStatusPending)
	StatusActive  = string(apimodel.MembershipStatusActive)
	StatusRemoved = string(apimodel.MembershipStatusRemoved)
)

// Access is a group and one user's membership of it.
type Access struct {
	Group database.Group
	// Membership has an empty Status if the user has none.
	Membership database.Membership
}

// Load returns the Access of userID to groupID, or a NotFound error if the group does not exist.
func Load(ctx context.Context, queries *database.Queries, groupID, userID uuid.UUID) (Access, error) {
	group, err := queries.GetGroup(ctx, groupID)
	if database.IsNoRows(err) {
		return Access{}, apperror.NewNotFound("group", groupID)
	}
	if err != nil {
		return Access{}, fmt.Errorf("get group %s: %w", groupID, err)
	}
	membership, err := queries.GetMembership(ctx, database.GetMembershipParams{GroupID: groupID, UserID: userID})
	if database.IsNoRows(err) {
		return Access{Group: group, Membership: database.Membership{GroupID: groupID, UserID: userID}}, nil
	}
	if err != nil {
		return Access{}, fmt.Errorf("get membership of user %s in group %s: %w", userID, groupID, err)
	}
	return Access{Group: group, Membership: membership}, nil
}

// Lock is Load for a transaction, until whose end the group and its memberships stay unchanged. To avoid a deadlock,
// call it before locking any event.
func Lock(ctx context.Context, queries *database.Queries, groupID, userID uuid.UUID) (Access, error) {
	if err := queries.LockGroup(ctx, groupID); err != nil {
		return Access{}, fmt.Errorf("lock group %s: %w", groupID, err)
	}
	return Load(ctx, queries, groupID, userID)
}

// IsPublic reports whether the group is public.
func (a Access) IsPublic() bool {
	return a.Group.Privacy == string(apimodel.GroupPrivacyPublic)
}

// IsMember reports whether the user is an active member.
func (a Access) IsMember() bool {
	return a.Membership.Status == StatusActive
}

// IsPending reports whether the user has asked to join.
func (a Access) IsPending() bool {
	return a.Membership.Status == StatusPending
}

// IsOrganizer reports whether the user is an organizer or the owner.
func (a Access) IsOrganizer() bool {
	return a.IsMember() && a.Membership.Role != RoleMember
}

// IsOwner reports whether the user owns the group.
func (a Access) IsOwner() bool {
	return a.Membership.Role == RoleOwner
}

// IsApprovalRequired reports whether the user needs an organizer's approval to join.
func (a Access) IsApprovalRequired() bool {
	return !a.IsPublic() || a.Membership.WasRemoved
}

// CanViewDetails reports whether the user may see more than the group's name.
func (a Access) CanViewDetails() bool {
	return a.IsPublic() || a.IsMember()
}

// CheckViewer returns a NotFound error unless CanViewDetails.
func (a Access) CheckViewer() error {
	if !a.CanViewDetails() {
		return apperror.NewNotFound("group", a.Group.ID)
	}
	return nil
}

// CheckOrganizer returns an error unless IsOrganizer.
func (a Access) CheckOrganizer() error {
	if a.CanViewDetails() && !a.IsOrganizer() {
		return apperror.New(apperror.Forbidden, "group_organizer_required", "caller does not organize group %s", a.Group.ID)
	}
	return a.CheckViewer()
}

// CheckOwner returns an error unless IsOwner.
func (a Access) CheckOwner() error {
	if a.CanViewDetails() && !a.IsOwner() {
		return apperror.New(apperror.Forbidden, "group_owner_required", "caller does not own group %s", a.Group.ID)
	}
	return a.CheckViewer()
}
