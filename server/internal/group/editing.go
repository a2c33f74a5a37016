package group

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"camber/server/internal/apimodel"
	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/groupaccess"
	"camber/server/internal/media"
	"camber/server/internal/notification"
	"camber/server/internal/requestid"
	"camber/server/internal/usertext"
)

// CreateGroup creates a group that ownerID owns. A repeated input.RequestID updates that group.
func (s *Service) CreateGroup(ctx context.Context, ownerID uuid.UUID, input apimodel.GroupInput) (apimodel.Group, error) {
	patch := apimodel.GroupPatch{Name: &input.Name, Description: input.Description, Privacy: &input.Privacy}
	patch.CoverURL.SetNull()
	if input.CoverURL != nil {
		patch.CoverURL.Set(*input.CoverURL)
	}
	group := database.Group{ID: requestid.DeriveRowID(ownerID, input.RequestID)}
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		err := applyPatch(ctx, queries, ownerID, &group, patch)
		if err != nil {
			return err
		}
		err = queries.CreateGroup(ctx, database.CreateGroupParams{
			ID: group.ID, Name: group.Name, Description: group.Description, SearchText: group.SearchText, Privacy: group.Privacy,
			CoverURL: group.CoverURL, CreatedAt: s.clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("create group: %w", err)
		}
		_, err = queries.SaveMembership(ctx, database.SaveMembershipParams{
			GroupID: group.ID, UserID: ownerID, Role: groupaccess.RoleOwner, Status: groupaccess.StatusActive, StatusChangedAt: s.clock.Now(),
		})
		return err
	})
	if database.ViolatesConstraint(err, "groups_pkey") {
		return s.UpdateGroup(ctx, ownerID, group.ID, patch)
	}
	if err != nil {
		return apimodel.Group{}, err
	}
	return s.GetGroup(ctx, ownerID, group.ID)
}

// UpdateGroup changes the fields that patch sets. callerID must own the group.
func (s *Service) UpdateGroup(ctx context.Context, callerID, groupID uuid.UUID, patch apimodel.GroupPatch) (apimodel.Group, error) {
	err := s.changeGroup(ctx, callerID, broadcast.Change{GroupID: groupID}, func(queries *database.Queries, caller groupaccess.Access) error {
		if err := caller.CheckOwner(); err != nil {
			return err
		}
		group := caller.Group
		if err := applyPatch(ctx, queries, callerID, &group, patch); err != nil {
			return err
		}
		if group.Privacy != caller.Group.Privacy {
			if err := restrictExistingEvents(ctx, queries, group); err != nil {
				return fmt.Errorf("restrict events of group %s: %w", groupID, err)
			}
		}
		return queries.UpdateGroup(ctx, database.UpdateGroupParams{
			ID: groupID, Name: group.Name, Description: group.Description, SearchText: group.SearchText, Privacy: group.Privacy,
			CoverURL: group.CoverURL,
		})
	})
	if err != nil {
		return apimodel.Group{}, err
	}
	return s.GetGroup(ctx, callerID, groupID)
}

// DeleteGroup deletes a group that callerID owns, and tells its members.
func (s *Service) DeleteGroup(ctx context.Context, callerID, groupID uuid.UUID) error {
	return s.changeGroup(ctx, callerID, broadcast.Change{GroupID: groupID}, func(queries *database.Queries, caller groupaccess.Access) error {
		if err := caller.CheckOwner(); err != nil {
			return err
		}
		memberIDs, err := queries.ListActiveMemberIDs(ctx, groupID)
		if err != nil {
			return fmt.Errorf("list members of group %s: %w", groupID, err)
		}
		err = s.notifier.Send(ctx, queries, notification.Notification{
			Kind: apimodel.NotificationKindGroupDeleted, RecipientIDs: memberIDs, ActorID: &callerID, Subject: caller.Group.Name,
		})
		if err != nil {
			return err
		}
		if err := queries.DetachGroupEvents(ctx, groupID); err != nil {
			return fmt.Errorf("detach events of group %s: %w", groupID, err)
		}
		return queries.DeleteGroup(ctx, groupID)
	})
}

// restrictExistingEvents keeps the change to group.Privacy from widening who sees the group's events.
func restrictExistingEvents(ctx context.Context, queries *database.Queries, group database.Group) error {
	if group.Privacy == string(apimodel.GroupPrivacyPublic) {
		// Anyone can join from now on, so membership alone must not reveal the members-only events.
		return queries.MarkPrivateMembers(ctx, group.ID)
	}
	return queries.RestrictGroupEventsToMembers(ctx, group.ID)
}

func applyPatch(ctx context.Context, queries *database.Queries, callerID uuid.UUID, group *database.Group, patch apimodel.GroupPatch) error {
	if patch.Name != nil {
		name, err := usertext.TrimRequired(*patch.Name, "name")
		if err != nil {
			return err
		}
		group.Name = usertext.CollapseSpaces(name)
	}
	if patch.Description != nil {
		group.Description = strings.TrimSpace(*patch.Description)
	}
	if patch.Privacy != nil {
		group.Privacy = string(*patch.Privacy)
	}
	group.SearchText = usertext.FoldForSearch(group.Name + " " + group.Description)
	return applyCover(ctx, queries, callerID, group, patch.CoverURL)
}

func applyCover(ctx context.Context, queries *database.Queries, callerID uuid.UUID, group *database.Group, input nullable.Nullable[string]) error {
	if input.IsNull() {
		group.CoverURL = nil
		return nil
	}
	// An unchanged cover can be a former owner's upload.
	if !input.IsSpecified() || (group.CoverURL != nil && *group.CoverURL == input.MustGet()) {
		return nil
	}
	group.CoverURL = new(input.MustGet())
	return media.CheckOwnership(ctx, queries, callerID, *group.CoverURL, "coverUrl")
}
