// Package profile implements public profiles and achievements.
package profile

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/feature"
	"camber/server/internal/xp"
)

// Service holds the profile rules.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB, clock: dependencies.Clock}
}

// GetProfile returns the profile of userID as viewerID may see it.
func (s *Service) GetProfile(ctx context.Context, viewerID, userID uuid.UUID) (apimodel.Profile, error) {
	row, err := s.db.GetProfile(ctx, database.GetProfileParams{ViewerID: viewerID, UserID: userID})
	if database.IsNoRows(err) {
		return apimodel.Profile{}, apperror.NewNotFound("user", userID)
	}
	if err != nil {
		return apimodel.Profile{}, fmt.Errorf("get profile of user %s: %w", userID, err)
	}
	achievements := measureAchievements(row)
	if err := s.applyUnlocks(ctx, userID, achievements); err != nil {
		return apimodel.Profile{}, fmt.Errorf("unlock achievements of user %s: %w", userID, err)
	}
	level := xp.CalculateLevel(row.Xp)
	return apimodel.Profile{
		User:         apimodel.UserSummary{ID: userID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL},
		Xp:           row.Xp,
		Level:        level,
		LevelStartXp: xp.CalculateLevelThreshold(level),
		NextLevelXp:  xp.CalculateLevelThreshold(level + 1),
		IsRallyPro:   level >= xp.RallyProLevel,
		IsBlocked:    row.IsBlocked,
		Achievements: achievements,
		Counters: apimodel.ProfileCounters{
			DriveCount: row.DriveCount, DistanceKm: row.DistanceKm, RouteCount: row.RouteCount,
			CarCount: row.CarCount, GroupCount: row.GroupCount,
		},
	}, nil
}
