package event

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/eventdetail"
	"camber/server/internal/geo"
	"camber/server/internal/routeline"
)

// attachRoute stores a trimmed copy of routeID for event.
func attachRoute(ctx context.Context, queries *database.Queries, userID uuid.UUID, event *database.Event, routeID uuid.UUID) error {
	line, err := routeline.LoadForEvent(ctx, queries, userID, routeID, geo.Point{event.Lat, event.Lon})
	if err != nil {
		return err
	}
	return saveRouteCopy(ctx, queries, event, &routeID, line)
}

// saveRouteCopy stores line for event, and keeps the stops that lie on it.
func saveRouteCopy(ctx context.Context, queries *database.Queries, event *database.Event, sourceRouteID *uuid.UUID, line apimodel.RouteLine) error {
	previous, err := eventdetail.LoadItinerary(ctx, queries, *event)
	if err != nil {
		return err
	}
	encodedLine, err := json.Marshal(line)
	if err != nil {
		return fmt.Errorf("encode route of event %s: %w", event.ID, err)
	}
	err = queries.SaveEventRoute(ctx, database.SaveEventRouteParams{
		EventID: event.ID, SourceRouteID: sourceRouteID, Line: encodedLine, DistanceKm: line.DistanceKm,
	})
	if err != nil {
		return fmt.Errorf("save route of event %s: %w", event.ID, err)
	}
	if previous.Route != nil && slices.Equal(previous.Route.Geometry, line.Geometry) {
		return nil
	}
	event.RouteVersion = event.Version
	measuredLine := geo.Line(line.Geometry).Measure()
	return saveStops(ctx, queries, event.ID, measuredLine, projectStops(previous.Stops, measuredLine))
}

// refreshRoute trims the route for a meeting point that has moved from formerPoint. It uses the existing copy if the
// source route is deleted or private to another user.
func refreshRoute(ctx context.Context, queries *database.Queries, userID uuid.UUID, event *database.Event, formerPoint geo.Point) error {
	itinerary, err := eventdetail.LoadItinerary(ctx, queries, *event)
	if err != nil || itinerary.Route == nil {
		return err
	}
	if itinerary.SourceRouteID != nil {
		if err := attachRoute(ctx, queries, userID, event, *itinerary.SourceRouteID); !apperror.HasKind(err, apperror.NotFound) {
			return err
		}
	}
	line, err := routeline.TrimFormerMeetingPoint(*itinerary.Route, formerPoint, geo.Point{event.Lat, event.Lon})
	if err != nil {
		return err
	}
	return saveRouteCopy(ctx, queries, event, itinerary.SourceRouteID, line)
}

func removeRoute(ctx context.Context, queries *database.Queries, event *database.Event) error {
	rowCount, err := queries.DeleteEventRoute(ctx, event.ID)
	if err != nil {
		return fmt.Errorf("delete route of event %s: %w", event.ID, err)
	}
	if rowCount > 0 {
		event.RouteVersion = event.Version
	}
	return nil
}
