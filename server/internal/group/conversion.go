package group

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
	"camber/server/internal/groupaccess"
)

const memberPreviewSize = 5

// groupView holds the rows from which one viewer's apimodel.Group is built.
type groupView struct {
	viewer        groupaccess.Access
	memberPreview []apimodel.GroupMember
	activity      database.ListGroupActivitiesRow
}

// convertGroups returns what viewerID may see of groups, with three queries for any number of groups.
func (s *Service) convertGroups(ctx context.Context, viewerID uuid.UUID, groups []database.Group) ([]apimodel.Group, error) {
	groupIDs := make([]uuid.UUID, len(groups))
	views := make(map[uuid.UUID]*groupView, len(groups))
	for index, group := range groups {
		groupIDs[index] = group.ID
		views[group.ID] = &groupView{viewer: groupaccess.Access{Group: group}}
	}

	memberships, err := s.db.ListUserMembershipsInGroups(ctx, database.ListUserMembershipsInGroupsParams{UserID: viewerID, GroupIds: groupIDs})
	if err != nil {
		return nil, fmt.Errorf("list memberships of user %s: %w", viewerID, err)
	}
	for _, membership := range memberships {
		views[membership.GroupID].viewer.Membership = membership
	}

	previews, err := s.db.ListMemberPreviews(ctx, database.ListMemberPreviewsParams{GroupIds: groupIDs, PreviewSize: memberPreviewSize})
	if err != nil {
		return nil, fmt.Errorf("list member previews: %w", err)
	}
	for _, row := range previews {
		view := views[row.Membership.GroupID]
		view.memberPreview = append(view.memberPreview, convertMember(database.ListGroupMembersRow(row)))
	}

	activities, err := s.db.ListGroupActivities(ctx, database.ListGroupActivitiesParams{GroupIds: groupIDs, ViewerID: viewerID, Now: s.clock.Now()})
	if err != nil {
		return nil, fmt.Errorf("list group activities: %w", err)
	}
	for _, activity := range activities {
		views[activity.GroupID].activity = activity
	}

	converted := make([]apimodel.Group, len(groups))
	for index, groupID := range groupIDs {
		converted[index] = convertGroup(*views[groupID])
	}
	return converted, nil
}

// convertGroup is the only function that decides which fields of a group the API reveals.
func convertGroup(view groupView) apimodel.Group {
	viewer, group := view.viewer, view.viewer.Group
	converted := apimodel.Group{
		ID: group.ID, Name: group.Name, Privacy: apimodel.GroupPrivacy(group.Privacy), IsApprovalRequired: viewer.IsApprovalRequired(),
	}
	if viewer.Membership.Status != "" {
		converted.Membership = new(convertMembership(viewer.Membership))
	}
	if !viewer.CanViewDetails() {
		return converted
	}
	converted.Description = &group.Description
	converted.CoverURL = group.CoverURL
	converted.MemberCount = &group.MemberCount
	converted.MemberPreview = view.memberPreview
	// The owner sorts first. The preview is empty only if the group was deleted between the queries.
	if len(view.memberPreview) > 0 {
		converted.OwnerID = &view.memberPreview[0].User.ID
	}
	if viewer.IsMember() {
		converted.Activity = &apimodel.GroupActivity{
			HasLiveDrive:      view.activity.HasLiveDrive,
			NextEventStartsAt: view.activity.NextEventStartsAt,
			NextEventTimeZone: view.activity.NextEventTimeZone,
		}
	}
	if viewer.IsOrganizer() {
		converted.Activity.PendingRequestCount = view.activity.PendingRequestCount
	}
	return converted
}

func convertMembership(membership database.Membership) apimodel.Membership {
	return apimodel.Membership{
		GroupID: membership.GroupID,
		UserID:  membership.UserID,
		Role:    apimodel.MemberRole(membership.Role),
		Status:  apimodel.MembershipStatus(membership.Status),
	}
}

func convertMember(row database.ListGroupMembersRow) apimodel.GroupMember {
	return apimodel.GroupMember{
		User:            apimodel.UserSummary{ID: row.Membership.UserID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL},
		Role:            apimodel.MemberRole(row.Membership.Role),
		Status:          apimodel.MembershipStatus(row.Membership.Status),
		StatusChangedAt: row.Membership.StatusChangedAt,
	}
}
