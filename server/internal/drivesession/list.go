package drivesession

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
	"camber/server/internal/pagination"
	"camber/server/internal/timezone"
)

const monthLayout = "2006-01"

type sortKey struct {
	StartedAt time.Time
	ID        uuid.UUID
}

// ListSessions returns a page of the user's sessions, newest first.
func (s *Service) ListSessions(ctx context.Context, userID uuid.UUID, params apimodel.ListDriveSessionsParams) (apimodel.DriveSessionPage, error) {
	var page apimodel.DriveSessionPage
	rangeStart, rangeEnd, err := s.resolveMonth(ctx, userID, params.Month)
	if err != nil {
		return page, err
	}
	cursor, err := pagination.DecodeCursor(params.Cursor, sortKey{StartedAt: rangeEnd})
	if err != nil {
		return page, err
	}
	rows, err := s.db.ListDriveSessions(ctx, database.ListDriveSessionsParams{
		UserID: userID, CarID: params.CarID, MinStartedAt: rangeStart,
		CursorStartedAt: cursor.StartedAt, CursorID: cursor.ID, RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return page, fmt.Errorf("list sessions of user %s: %w", userID, err)
	}
	rows, page.NextCursor, err = pagination.SplitPage(rows, func(row database.DriveSession) sortKey {
		return sortKey{StartedAt: row.StartedAt, ID: row.ID}
	})
	if err != nil {
		return page, err
	}
	page.Items = make([]apimodel.DriveSession, len(rows))
	for index, row := range rows {
		if page.Items[index], err = convertSession(row); err != nil {
			return page, err
		}
	}
	return page, nil
}

// ListMonthTotals returns the user's totals for each month that has a session, newest first.
func (s *Service) ListMonthTotals(ctx context.Context, userID uuid.UUID, carID *uuid.UUID) ([]apimodel.MonthTotal, error) {
	location, err := s.loadTimeZone(ctx, userID)
	if err != nil {
		return nil, err
	}
	// The rows are grouped here, because PostgreSQL's zone database can lack a zone that the account accepted.
	rows, err := s.db.ListDriveSessionDistances(ctx, database.ListDriveSessionDistancesParams{UserID: userID, CarID: carID})
	if err != nil {
		return nil, fmt.Errorf("list session distances of user %s: %w", userID, err)
	}
	totals := []apimodel.MonthTotal{}
	for _, row := range rows {
		month := row.StartedAt.In(location).Format(monthLayout)
		if len(totals) == 0 || totals[len(totals)-1].Month != month {
			totals = append(totals, apimodel.MonthTotal{Month: month})
		}
		total := &totals[len(totals)-1]
		total.SessionCount++
		total.DistanceKm += row.DistanceKm
	}
	return totals, nil
}

// resolveMonth returns the half-open range of month in the user's time zone, or of all time if month is nil.
func (s *Service) resolveMonth(ctx context.Context, userID uuid.UUID, month *string) (start, end time.Time, err error) {
	if month == nil {
		return time.Time{}, time.Date(maxSampleYear+1, time.January, 1, 0, 0, 0, 0, time.UTC), nil
	}
	location, err := s.loadTimeZone(ctx, userID)
	if err != nil {
		return start, end, err
	}
	start, err = time.ParseInLocation(monthLayout, *month, location)
	if err != nil {
		return start, end, fmt.Errorf("parse month %q: %w", *month, err)
	}
	return start, start.AddDate(0, 1, 0), nil
}

func (s *Service) loadTimeZone(ctx context.Context, userID uuid.UUID) (*time.Location, error) {
	user, err := s.db.GetUser(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("get user %s: %w", userID, err)
	}
	return timezone.Load(user.TimeZone)
}
