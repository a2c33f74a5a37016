package group

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/groupaccess"
	"camber/server/internal/notification"
	"camber/server/internal/pagination"
	"camber/server/internal/usertext"
)

var (
	errNoActiveMember            = apperror.New(apperror.NotFound, "member_not_found", "userId is not an active member of the group")
	errOwnershipTransferRequired = apperror.New(apperror.Conflict, "ownership_transfer_required", "the owner must first assign the owner role to another member")
)

type memberSortKey struct {
	RoleSortIndex   int8
	StatusChangedAt time.Time
	UserID          uuid.UUID
}

// ListMembers returns a page of a group's active members, or of its requests if viewerID is an organizer.
func (s *Service) ListMembers(ctx context.Context, viewerID, groupID uuid.UUID, params apimodel.ListGroupMembersParams) (apimodel.GroupMemberPage, error) {
	viewer, err := groupaccess.Load(ctx, s.db.Queries, groupID, viewerID)
	if err != nil {
		return apimodel.GroupMemberPage{}, err
	}
	status, accessErr := groupaccess.StatusActive, viewer.CheckViewer()
	if params.Status != nil && *params.Status == apimodel.ListGroupMembersParamsStatusPending {
		status, accessErr = groupaccess.StatusPending, viewer.CheckOrganizer()
	}
	if accessErr != nil {
		return apimodel.GroupMemberPage{}, accessErr
	}
	after, err := pagination.DecodeCursor(params.Cursor, memberSortKey{})
	if err != nil {
		return apimodel.GroupMemberPage{}, err
	}
	rows, err := s.db.ListGroupMembers(ctx, database.ListGroupMembersParams{
		GroupID: groupID, Status: status, Search: usertext.FoldCase(usertext.CollapseSpaces(params.Search)), RowLimit: pagination.QueryLimit,
		AfterRoleSortIndex: int(after.RoleSortIndex), AfterTime: after.StatusChangedAt, AfterUserID: after.UserID,
	})
	if err != nil {
		return apimodel.GroupMemberPage{}, fmt.Errorf("list %s members of group %s: %w", status, groupID, err)
	}
	rows, nextCursor, err := pagination.SplitPage(rows, func(row database.ListGroupMembersRow) memberSortKey {
		return memberSortKey{int8(row.Membership.RoleSortIndex), row.Membership.StatusChangedAt, row.Membership.UserID}
	})
	items := make([]apimodel.GroupMember, len(rows))
	for index, row := range rows {
		items[index] = convertMember(row)
	}
	return apimodel.GroupMemberPage{Items: items, NextCursor: nextCursor}, err
}

// RemoveMember ends the membership or request of targetID, who is the caller or a user below the caller's role.
func (s *Service) RemoveMember(ctx context.Context, callerID, groupID, targetID uuid.UUID) error {
	return s.changeMembership(ctx, callerID, groupID, targetID, func(queries *database.Queries, caller, target groupaccess.Access) error {
		switch {
		case targetID == callerID:
			return s.leaveGroup(ctx, queries, caller)
		case target.IsPending():
			return s.declineRequest(ctx, queries, caller, target)
		default:
			return s.removeActiveMember(ctx, queries, caller, target)
		}
	})
}

func (s *Service) leaveGroup(ctx context.Context, queries *database.Queries, caller groupaccess.Access) error {
	switch {
	case caller.IsPending():
		return s.deleteRequest(ctx, queries, caller.Membership)
	case !caller.IsMember():
		return errNoActiveMember
	case caller.IsOwner():
		return errOwnershipTransferRequired
	}
	groupID, userID := caller.Group.ID, caller.Membership.UserID
	if err := queries.DeleteMembership(ctx, database.DeleteMembershipParams{GroupID: groupID, UserID: userID}); err != nil {
		return fmt.Errorf("delete membership of user %s in group %s: %w", userID, groupID, err)
	}
	return s.rsvps.CancelFutureInGroup(ctx, queries, groupID, userID)
}

func (s *Service) removeActiveMember(ctx context.Context, queries *database.Queries, caller, target groupaccess.Access) error {
	if err := caller.CheckOrganizer(); err != nil {
		return err
	}
	if !target.IsMember() {
		return errNoActiveMember
	}
	if target.IsOrganizer() {
		if err := caller.CheckOwner(); err != nil {
			return err
		}
	}
	if _, err := s.saveStatus(ctx, queries, target.Membership, groupaccess.StatusRemoved); err != nil {
		return fmt.Errorf("remove user %s from group %s: %w", target.Membership.UserID, target.Group.ID, err)
	}
	if err := s.rsvps.CancelFutureInGroup(ctx, queries, target.Group.ID, target.Membership.UserID); err != nil {
		return err
	}
	return s.notifyMember(ctx, queries, target, apimodel.NotificationKindMemberRemoved, &notification.Mail{
		Subject: "You were removed from " + target.Group.Name,
		Text:    fmt.Sprintf("An organizer removed you from %s. Any RSVPs you had for its upcoming events are cancelled.", target.Group.Name),
	})
}
