package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/eventdetail"
	"camber/server/internal/geo"
	"camber/server/internal/usertext"
)

const (
	// A stop survives a change of route if the new route passes this close to it.
	maxStopOffsetM = 100
	// The app measures a line with a planar approximation, which can exceed the server's length.
	maxRouteProgressRatio = 1.01
)

// ReplaceStops replaces the stops along an event's route.
func (s *Service) ReplaceStops(ctx context.Context, userID, eventID uuid.UUID, update apimodel.StopsUpdate) (apimodel.Event, error) {
	return s.createVersion(ctx, userID, eventID, update.Version, func(queries *database.Queries, event *database.Event) error {
		itinerary, err := eventdetail.LoadItinerary(ctx, queries, *event)
		if err != nil {
			return err
		}
		if itinerary.Route == nil {
			return apperror.New(apperror.Conflict, "event_has_no_route", "event %s has no route", eventID)
		}
		return saveStops(ctx, queries, eventID, geo.Line(itinerary.Route.Geometry).Measure(), update.Stops)
	})
}

func saveStops(ctx context.Context, queries *database.Queries, eventID uuid.UUID, line geo.MeasuredLine, stops []apimodel.StopInput) error {
	rows := make([]database.CreateEventStopsParams, len(stops))
	for index, stop := range stops {
		name, err := usertext.TrimRequired(stop.Name, fmt.Sprintf("stops.%d.name", index))
		if err != nil {
			return err
		}
		if stop.RouteProgressM > line.LengthM()*maxRouteProgressRatio {
			return apperror.New(apperror.Invalid, "out_of_range", "routeProgressM is %.0f, but the route is %.0f m long",
				stop.RouteProgressM, line.LengthM()).WithField(fmt.Sprintf("stops.%d.routeProgressM", index))
		}
		position := line.PointAt(stop.RouteProgressM)
		rows[index] = database.CreateEventStopsParams{
			EventID: eventID, Kind: string(stop.Kind), Name: name, DurationMin: stop.DurationMin,
			RouteProgressM: min(stop.RouteProgressM, line.LengthM()), Lat: position.Lat(), Lon: position.Lon(),
		}
	}
	if err := queries.DeleteEventStops(ctx, eventID); err != nil {
		return fmt.Errorf("delete stops of event %s: %w", eventID, err)
	}
	_, err := queries.CreateEventStops(ctx, rows)
	return err
}

// projectStops returns those of stops that lie on line, with their progress along it.
func projectStops(stops []apimodel.EventStop, line geo.MeasuredLine) []apimodel.StopInput {
	var projectedStops []apimodel.StopInput
	for _, stop := range stops {
		if progressM, offsetM := line.Project(geo.Point{stop.Lat, stop.Lon}); offsetM <= maxStopOffsetM {
			projectedStops = append(projectedStops, apimodel.StopInput{
				Kind: stop.Kind, Name: stop.Name, DurationMin: stop.DurationMin, RouteProgressM: progressM,
			})
		}
	}
	return projectedStops
}
