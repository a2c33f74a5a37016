package route

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/timezone"
)

const (
	weeklyGenerationLimit = 3
	daysPerWeek           = 7
)

// GetQuota returns the free generations that userID has left this week.
func (s *Service) GetQuota(ctx context.Context, userID uuid.UUID) (apimodel.RouteGenerationQuota, error) {
	user, err := s.db.GetUser(ctx, userID)
	if err != nil {
		return apimodel.RouteGenerationQuota{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	quota, err := getCurrentQuota(ctx, s.db.Queries, user, s.clock.Now())
	return apimodel.RouteGenerationQuota{RemainingCount: weeklyGenerationLimit - quota.UsedCount, ResetsAt: quota.ResetsAt.UTC()}, err
}

// checkQuota returns the current week of user, or a ProRequired error if user may not generate in it.
func checkQuota(ctx context.Context, queries *database.Queries, user database.User, now time.Time) (database.RouteGenerationQuota, error) {
	quota, err := getCurrentQuota(ctx, queries, user, now)
	if err == nil && !user.IsPro && quota.UsedCount >= weeklyGenerationLimit {
		return quota, apperror.New(apperror.ProRequired, "route_quota_exceeded", "a free account gets %d generations a week", weeklyGenerationLimit)
	}
	return quota, err
}

// consumeQuota counts one generation. The transaction of queries must hold the lock on user.
func consumeQuota(ctx context.Context, queries *database.Queries, user database.User, now time.Time) error {
	quota, err := checkQuota(ctx, queries, user, now)
	if err != nil || user.IsPro {
		return err
	}
	quota.UsedCount++
	return queries.SaveRouteGenerationQuota(ctx, database.SaveRouteGenerationQuotaParams(quota))
}

// getCurrentQuota returns the stored week until it has ended both in the zone where it was used and in the account's
// current zone, so that changing zones gives no extra week. After that it returns an unused week.
func getCurrentQuota(ctx context.Context, queries *database.Queries, user database.User, now time.Time) (database.RouteGenerationQuota, error) {
	location, err := timezone.Load(user.TimeZone)
	if err != nil {
		return database.RouteGenerationQuota{}, err
	}
	stored, err := queries.GetRouteGenerationQuota(ctx, user.ID)
	if err != nil && !database.IsNoRows(err) {
		return stored, fmt.Errorf("get route generation quota of user %s: %w", user.ID, err)
	}
	if weekEnd := getWeekEnd(stored.WeekStart.Time, location); weekEnd.After(stored.ResetsAt) {
		stored.ResetsAt = weekEnd
	}
	if now.Before(stored.ResetsAt) {
		return stored, nil
	}
	weekStart := getWeekStartDate(now.In(location))
	return database.RouteGenerationQuota{
		UserID: user.ID, WeekStart: pgtype.Date{Time: weekStart, Valid: true}, ResetsAt: getWeekEnd(weekStart, location),
	}, nil
}

// getWeekStartDate returns the date of the Monday at or before localTime.
func getWeekStartDate(localTime time.Time) time.Time {
	daysSinceMonday := int(localTime.Weekday()-time.Monday+daysPerWeek) % daysPerWeek
	return time.Date(localTime.Year(), localTime.Month(), localTime.Day()-daysSinceMonday, 0, 0, 0, 0, time.UTC)
}

func getWeekEnd(weekStartDate time.Time, location *time.Location) time.Time {
	return time.Date(weekStartDate.Year(), weekStartDate.Month(), weekStartDate.Day()+daysPerWeek, 0, 0, 0, 0, location)
}
