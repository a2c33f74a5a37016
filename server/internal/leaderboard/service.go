// Package leaderboard ranks users by XP.
package leaderboard

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
	"camber/server/internal/feature"
	"camber/server/internal/groupaccess"
	"camber/server/internal/xp"
)

const maxEntryCount = 100

// leaderRow has the columns that every leaderboard query returns.
type leaderRow = database.ListAllTimeLeadersRow

// scope identifies one leaderboard.
type scope struct {
	// groupID is nil for the global leaderboard.
	groupID  *uuid.UUID
	isWeekly bool
	// isPublic is false for a private group's leaderboard, to which Ghost Mode does not apply.
	isPublic bool
	now      time.Time
}

// Service holds the leaderboard rules.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB, clock: dependencies.Clock}
}

// GetLeaderboard returns the first maxEntryCount entries and the entry of viewerID.
func (s *Service) GetLeaderboard(ctx context.Context, viewerID uuid.UUID, params apimodel.GetLeaderboardParams) (apimodel.Leaderboard, error) {
	scope, err := s.resolveScope(ctx, viewerID, params)
	if err != nil {
		return apimodel.Leaderboard{}, err
	}
	viewer, err := s.db.GetUser(ctx, viewerID)
	if err != nil {
		return apimodel.Leaderboard{}, fmt.Errorf("get user %s: %w", viewerID, err)
	}
	ownRow := leaderRow{ID: viewerID, DisplayName: viewer.DisplayName, AvatarURL: viewer.AvatarURL, TotalXp: viewer.Xp, PeriodXp: viewer.Xp}
	if scope.isWeekly {
		if ownRow.PeriodXp, err = s.db.GetWeeklyXP(ctx, database.GetWeeklyXPParams{UserID: viewerID, Now: scope.now}); err != nil {
			return apimodel.Leaderboard{}, fmt.Errorf("get weekly XP of user %s: %w", viewerID, err)
		}
	}
	rows, err := s.listLeaders(ctx, scope, ownRow.PeriodXp)
	if err != nil {
		return apimodel.Leaderboard{}, fmt.Errorf("list leaders for period %s: %w", params.Period, err)
	}
	return apimodel.Leaderboard{
		Items:            rankRows(rows),
		OwnEntry:         rankOwnRow(ownRow, rows),
		IsOwnEntryHidden: viewer.GhostMode && scope.isPublic,
	}, nil
}

func (s *Service) resolveScope(ctx context.Context, viewerID uuid.UUID, params apimodel.GetLeaderboardParams) (scope, error) {
	resolved := scope{groupID: params.GroupID, isWeekly: params.Period == apimodel.LeaderboardPeriodWeek, isPublic: true, now: s.clock.Now()}
	if params.GroupID == nil {
		return resolved, nil
	}
	viewer, err := groupaccess.Load(ctx, s.db.Queries, *params.GroupID, viewerID)
	if err != nil {
		return scope{}, err
	}
	resolved.isPublic = viewer.IsPublic()
	return resolved, viewer.CheckViewer()
}

func (s *Service) listLeaders(ctx context.Context, scope scope, ownXP int) ([]leaderRow, error) {
	if scope.groupID != nil {
		return convertRows(s.db.ListGroupLeaders(ctx, database.ListGroupLeadersParams{
			GroupID: *scope.groupID, IsWeekly: scope.isWeekly, IsPublic: scope.isPublic, Now: scope.now, OwnXp: ownXP, RowLimit: maxEntryCount,
		}))
	}
	if scope.isWeekly {
		return convertRows(s.db.ListWeeklyLeaders(ctx, database.ListWeeklyLeadersParams{Now: scope.now, OwnXp: ownXP, RowLimit: maxEntryCount}))
	}
	return s.db.ListAllTimeLeaders(ctx, database.ListAllTimeLeadersParams{OwnXp: ownXP, RowLimit: maxEntryCount})
}

func convertRows[Row database.ListGroupLeadersRow | database.ListWeeklyLeadersRow](rows []Row, err error) ([]leaderRow, error) {
	converted := make([]leaderRow, len(rows))
	for index, row := range rows {
		converted[index] = leaderRow(row)
	}
	return converted, err
}

// rankRows assigns competition ranks (1, 2, 2, 4) to rows, which are sorted by descending PeriodXp.
func rankRows(rows []leaderRow) []apimodel.LeaderboardEntry {
	entries := make([]apimodel.LeaderboardEntry, len(rows))
	rank := 1
	for index, row := range rows {
		if index > 0 && row.PeriodXp < rows[index-1].PeriodXp {
			rank = index + 1
		}
		entries[index] = buildEntry(row, new(rank))
	}
	return entries
}

func rankOwnRow(ownRow leaderRow, rows []leaderRow) apimodel.LeaderboardEntry {
	switch {
	case ownRow.PeriodXp == 0:
		return buildEntry(ownRow, nil)
	case len(rows) == 0:
		return buildEntry(ownRow, new(1))
	default:
		return buildEntry(ownRow, new(rows[0].HigherCount+1))
	}
}

func buildEntry(row leaderRow, rank *int) apimodel.LeaderboardEntry {
	return apimodel.LeaderboardEntry{
		Rank:  rank,
		User:  apimodel.UserSummary{ID: row.ID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL},
		Xp:    row.PeriodXp,
		Level: xp.CalculateLevel(row.TotalXp),
	}
}
