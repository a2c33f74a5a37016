package profile

import (
	"context"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
)

func measureAchievements(row database.GetProfileRow) []apimodel.Achievement {
	return []apimodel.Achievement{
		{Code: apimodel.AchievementCodeFirstDrive, Progress: row.DriveCount, Target: 1},
		{Code: apimodel.AchievementCodeThousandKm, Progress: int(row.DistanceKm), Target: 1000},
		{Code: apimodel.AchievementCodeTenRoutes, Progress: row.RouteCount, Target: 10},
		{Code: apimodel.AchievementCodeJoinedGroup, Progress: row.GroupCount, Target: 1},
		{Code: apimodel.AchievementCodeOrganizedEvent, Progress: row.EventCount, Target: 1},
	}
}

// applyUnlocks sets UnlockedAt in achievements. An unlock is stored when a profile first shows it, so that it
// outlasts its cause and no other feature has to know about achievements.
func (s *Service) applyUnlocks(ctx context.Context, userID uuid.UUID, achievements []apimodel.Achievement) error {
	rows, err := s.db.ListAchievements(ctx, userID)
	if err != nil {
		return err
	}
	unlockTimes := map[string]time.Time{}
	for _, row := range rows {
		unlockTimes[row.Code] = row.UnlockedAt
	}
	for index, achievement := range achievements {
		code := string(achievement.Code)
		unlockedAt, isStored := unlockTimes[code]
		if !isStored && achievement.Progress < achievement.Target {
			continue
		}
		if !isStored {
			unlockedAt = s.clock.Now()
			if err := s.db.UnlockAchievement(ctx, database.UnlockAchievementParams{UserID: userID, Code: code, UnlockedAt: unlockedAt}); err != nil {
				return err
			}
		}
		achievements[index].UnlockedAt = &unlockedAt
		achievements[index].Progress = achievement.Target
	}
	return nil
}
