package event

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/eventdetail"
	"camber/server/internal/geo"
	"camber/server/internal/routeline"
)

// attachRoute stores a trimmed copy of routeID for event, and keeps the stops that lie on it.
func attachRoute(ctx context.Context, queries *database.Queries, userID uuid.UUID, event *database.Event, routeID uuid.UUID) error {
	line, err := routeline.LoadForEvent(ctx, queries, userID, routeID, geo.Point{event.Lat, event.Lon})
	if err != nil {
		return err
	}
	previous, err := eventdetail.LoadItinerary(ctx, queries, *event)
	if err != nil {
		return err
	}
	encodedLine, err := json.Marshal(line)
	if err != nil {
		return fmt.Errorf("encode route %s: %w", routeID, err)
	}
	err = queries.SaveEventRoute(ctx, database.SaveEventRouteParams{
		EventID: event.ID, SourceRouteID: &routeID, Line: encodedLine, DistanceKm: line.DistanceKm,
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

// refreshRoute copies the source route again, because its trimming depends on the meeting point. The copy stays as it
// is if the source is deleted or private to another user.
func refreshRoute(ctx context.Context, queries *database.Queries, userID uuid.UUID, event *database.Event) error {
	itinerary, err := eventdetail.LoadItinerary(ctx, queries, *event)
	if err != nil || itinerary.SourceRouteID == nil {
		return err
	}
	err = attachRoute(ctx, queries, userID, event, *itinerary.SourceRouteID)
	if apperror.HasKind(err, apperror.NotFound) {
		return nil
	}
	return err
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
