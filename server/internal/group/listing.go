package group

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
	"camber/server/internal/groupaccess"
	"camber/server/internal/pagination"
	"camber/server/internal/usertext"
)

type ownGroupSortKey struct {
	StatusChangedAt time.Time
	ID              uuid.UUID
}

type discoverableGroupSortKey struct {
	MemberCount int32
	ID          uuid.UUID
}

// GetGroup returns what viewerID may see of a group.
func (s *Service) GetGroup(ctx context.Context, viewerID, groupID uuid.UUID) (apimodel.Group, error) {
	viewer, err := groupaccess.Load(ctx, s.db.Queries, groupID, viewerID)
	if err != nil {
		return apimodel.Group{}, err
	}
	groups, err := s.convertGroups(ctx, viewerID, []database.Group{viewer.Group})
	if err != nil {
		return apimodel.Group{}, err
	}
	return groups[0], nil
}

// ListOwnGroups returns a page of the groups that userID has joined or asked to join, in that order.
func (s *Service) ListOwnGroups(ctx context.Context, userID uuid.UUID, params apimodel.ListOwnGroupsParams) (apimodel.GroupPage, error) {
	after, err := pagination.DecodeCursor(params.Cursor, ownGroupSortKey{})
	if err != nil {
		return apimodel.GroupPage{}, err
	}
	rows, err := s.db.ListOwnGroups(ctx, database.ListOwnGroupsParams{
		UserID: userID, Search: usertext.FoldForSearch(params.Search), AfterTime: after.StatusChangedAt, AfterID: after.ID,
		RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return apimodel.GroupPage{}, fmt.Errorf("list groups of user %s: %w", userID, err)
	}
	rows, nextCursor, err := pagination.SplitPage(rows, func(row database.ListOwnGroupsRow) ownGroupSortKey {
		return ownGroupSortKey{StatusChangedAt: row.StatusChangedAt, ID: row.Group.ID}
	})
	if err != nil {
		return apimodel.GroupPage{}, err
	}
	groups := make([]database.Group, len(rows))
	for index, row := range rows {
		groups[index] = row.Group
	}
	items, err := s.convertGroups(ctx, userID, groups)
	return apimodel.GroupPage{Items: items, NextCursor: nextCursor}, err
}

// ListDiscoverableGroups returns a page of the public groups that ListOwnGroups omits, largest first.
func (s *Service) ListDiscoverableGroups(ctx context.Context, userID uuid.UUID, params apimodel.ListDiscoverableGroupsParams) (apimodel.GroupPage, error) {
	before, err := pagination.DecodeCursor(params.Cursor, discoverableGroupSortKey{MemberCount: math.MaxInt32})
	if err != nil {
		return apimodel.GroupPage{}, err
	}
	groups, err := s.db.ListDiscoverableGroups(ctx, database.ListDiscoverableGroupsParams{
		UserID: userID, Search: usertext.FoldForSearch(params.Search), BeforeMemberCount: int(before.MemberCount), BeforeID: before.ID,
		RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return apimodel.GroupPage{}, fmt.Errorf("list public groups: %w", err)
	}
	groups, nextCursor, err := pagination.SplitPage(groups, func(group database.Group) discoverableGroupSortKey {
		return discoverableGroupSortKey{MemberCount: int32(group.MemberCount), ID: group.ID}
	})
	if err != nil {
		return apimodel.GroupPage{}, err
	}
	items, err := s.convertGroups(ctx, userID, groups)
	return apimodel.GroupPage{Items: items, NextCursor: nextCursor}, err
}
