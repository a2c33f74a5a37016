package group

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/groupaccess"
	"camber/server/internal/notification"
)

var errNoJoinRequest = apperror.New(apperror.NotFound, "join_request_not_found", "userId has no pending request in the group")

// JoinGroup makes userID a member, or creates a request if they need approval. Repeating it changes nothing.
func (s *Service) JoinGroup(ctx context.Context, userID, groupID uuid.UUID) (apimodel.Membership, error) {
	var membership database.Membership
	change := broadcast.Change{GroupID: groupID, UserID: userID}
	err := s.changeGroup(ctx, userID, change, func(queries *database.Queries, caller groupaccess.Access) (err error) {
		switch {
		case caller.IsMember(), caller.IsPending() && caller.IsApprovalRequired():
			membership = caller.Membership
		case caller.IsApprovalRequired():
			membership, err = s.createRequest(ctx, queries, caller)
		default:
			membership, err = groupaccess.ActivateMembership(ctx, queries, caller.Membership, s.clock.Now())
		}
		return err
	})
	return convertMembership(membership), err
}

// ApproveRequest makes targetID a member. It also succeeds if another organizer has approved first.
func (s *Service) ApproveRequest(ctx context.Context, callerID, groupID, targetID uuid.UUID) (apimodel.Membership, error) {
	var membership database.Membership
	err := s.changeMembership(ctx, callerID, groupID, targetID, func(queries *database.Queries, caller, target groupaccess.Access) (err error) {
		if err := caller.CheckOrganizer(); err != nil {
			return err
		}
		if target.IsMember() {
			membership = target.Membership
			return nil
		}
		if !target.IsPending() {
			return errNoJoinRequest
		}
		if membership, err = groupaccess.ActivateMembership(ctx, queries, target.Membership, s.clock.Now()); err != nil {
			return err
		}
		return s.notifyMember(ctx, queries, target, apimodel.NotificationKindJoinApproved, &notification.Mail{
			Subject: "Welcome to " + target.Group.Name,
			Text:    fmt.Sprintf("Your request to join %s was approved. You can now see its members and events.", target.Group.Name),
		})
	})
	return convertMembership(membership), err
}

// DeclineRequest rejects the pending request of targetID, who may ask again.
func (s *Service) DeclineRequest(ctx context.Context, callerID, groupID, targetID uuid.UUID) error {
	return s.changeMembership(ctx, callerID, groupID, targetID, func(queries *database.Queries, caller, target groupaccess.Access) error {
		return s.declineRequest(ctx, queries, caller, target)
	})
}

func (s *Service) createRequest(ctx context.Context, queries *database.Queries, caller groupaccess.Access) (database.Membership, error) {
	organizerIDs, err := queries.ListGroupOrganizerIDs(ctx, caller.Group.ID)
	if err != nil {
		return database.Membership{}, fmt.Errorf("list organizers of group %s: %w", caller.Group.ID, err)
	}
	err = s.notifier.Send(ctx, queries, notification.Notification{
		Kind: apimodel.NotificationKindJoinRequested, RecipientIDs: organizerIDs, ActorID: &caller.Membership.UserID,
		GroupID: &caller.Group.ID, Subject: caller.Group.Name,
	})
	if err != nil {
		return database.Membership{}, err
	}
	return s.saveStatus(ctx, queries, caller.Membership, groupaccess.StatusPending)
}

func (s *Service) declineRequest(ctx context.Context, queries *database.Queries, caller, target groupaccess.Access) error {
	if err := caller.CheckOrganizer(); err != nil {
		return err
	}
	if !target.IsPending() {
		return errNoJoinRequest
	}
	if err := s.deleteRequest(ctx, queries, target.Membership); err != nil {
		return err
	}
	return s.notifyMember(ctx, queries, target, apimodel.NotificationKindJoinDeclined, nil)
}

// deleteRequest restores the state before the request, so a removed member still needs approval.
func (s *Service) deleteRequest(ctx context.Context, queries *database.Queries, request database.Membership) error {
	if err := groupaccess.DeleteRequestNotifications(ctx, queries, request); err != nil {
		return err
	}
	if request.WasRemoved {
		_, err := s.saveStatus(ctx, queries, request, groupaccess.StatusRemoved)
		return err
	}
	return queries.DeleteMembership(ctx, database.DeleteMembershipParams{GroupID: request.GroupID, UserID: request.UserID})
}
