package event

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
	"camber/server/internal/groupaccess"
	"camber/server/internal/pagination"
)

type eventSortKey struct {
	StartsAt time.Time
	ID       uuid.UUID
}

// The key that follows every event, where a descending list starts.
var maxSortKey = eventSortKey{StartsAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// summaryRow is the underlying type of the rows of every list query.
type summaryRow = struct {
	EventSummary database.EventSummary
	RSVPStatus   *string
}

// ListEvents returns a page of the events in the scope of params.
func (s *Service) ListEvents(ctx context.Context, userID uuid.UUID, params apimodel.ListEventsParams) (apimodel.EventPage, error) {
	scope := *cmp.Or(params.Scope, new(apimodel.EventScopeUpcoming))
	var firstPageKey eventSortKey
	if scope == apimodel.EventScopePast {
		firstPageKey = maxSortKey
	}
	key, err := pagination.DecodeCursor(params.Cursor, firstPageKey)
	if err != nil {
		return apimodel.EventPage{}, err
	}
	now := s.clock.Now()
	switch scope {
	case apimodel.EventScopePast:
		return buildPage(s.db.ListPastEvents(ctx, database.ListPastEventsParams{
			UserID: userID, Now: now, CursorStartsAt: key.StartsAt, CursorID: key.ID, RowLimit: pagination.QueryLimit,
		}))
	case apimodel.EventScopeDiscover:
		return buildPage(s.db.ListDiscoverableEvents(ctx, database.ListDiscoverableEventsParams{
			UserID: userID, Now: now, CursorStartsAt: key.StartsAt, CursorID: key.ID, RowLimit: pagination.QueryLimit,
		}))
	default:
		return buildPage(s.db.ListUpcomingEvents(ctx, database.ListUpcomingEventsParams{
			UserID: userID, Now: now, CursorStartsAt: key.StartsAt, CursorID: key.ID, RowLimit: pagination.QueryLimit,
			IsRSVPRequired: scope == apimodel.EventScopeAttending,
		}))
	}
}

// ListGroupEvents returns a page of the upcoming events of groupID.
func (s *Service) ListGroupEvents(ctx context.Context, userID, groupID uuid.UUID, cursor *string) (apimodel.EventPage, error) {
	viewer, err := groupaccess.Load(ctx, s.db.Queries, groupID, userID)
	if err != nil {
		return apimodel.EventPage{}, err
	}
	if err := viewer.CheckViewer(); err != nil {
		return apimodel.EventPage{}, err
	}
	key, err := pagination.DecodeCursor(cursor, eventSortKey{})
	if err != nil {
		return apimodel.EventPage{}, err
	}
	return buildPage(s.db.ListGroupEvents(ctx, database.ListGroupEventsParams{
		GroupID: groupID, UserID: userID, Now: s.clock.Now(), CursorStartsAt: key.StartsAt, CursorID: key.ID, RowLimit: pagination.QueryLimit,
	}))
}

// ListMapEvents returns the next events in a bounding box, as one page.
func (s *Service) ListMapEvents(ctx context.Context, userID uuid.UUID, box apimodel.ListMapEventsParams) (apimodel.EventPage, error) {
	return buildPage(s.db.ListMapEvents(ctx, database.ListMapEventsParams{
		MinLat: box.MinLat, MaxLat: box.MaxLat, MinLon: box.MinLon, MaxLon: box.MaxLon,
		UserID: userID, Now: s.clock.Now(), RowLimit: pagination.PageSize,
	}))
}

// buildPage takes both results of a list query.
func buildPage[Row ~summaryRow](rows []Row, queryErr error) (apimodel.EventPage, error) {
	if queryErr != nil {
		return apimodel.EventPage{}, fmt.Errorf("list events: %w", queryErr)
	}
	summaries := make([]apimodel.EventSummary, len(rows))
	for index, row := range rows {
		summaries[index] = convertSummary(summaryRow(row))
	}
	items, nextCursor, err := pagination.SplitPage(summaries, func(summary apimodel.EventSummary) eventSortKey {
		return eventSortKey{StartsAt: summary.StartsAt, ID: summary.ID}
	})
	return apimodel.EventPage{Items: items, NextCursor: nextCursor}, err
}

func convertSummary(row summaryRow) apimodel.EventSummary {
	summary := row.EventSummary
	return apimodel.EventSummary{
		ID:               summary.ID,
		Version:          summary.Version,
		GroupID:          summary.GroupID,
		GroupName:        summary.GroupName,
		Title:            summary.Title,
		CoverURL:         summary.CoverURL,
		Lat:              summary.Lat,
		Lon:              summary.Lon,
		MeetingPointName: summary.MeetingPointName,
		StartsAt:         summary.StartsAt.UTC(),
		EndsAt:           summary.EndsAt.UTC(),
		TimeZone:         summary.TimeZone,
		IsCancelled:      summary.CancelledAt != nil,
		CarLimit:         summary.CarLimit,
		GoingCount:       summary.GoingCount,
		RouteDistanceKm:  summary.RouteDistanceKm,
		RsvpStatus:       (*apimodel.RsvpStatus)(row.RSVPStatus),
	}
}
