package eventdetail

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
)

const (
	// An event stays upcoming for this long after its departure, even if its route is shorter.
	minEventDuration = 3 * time.Hour
	// An event stays upcoming for this long after its last run group's estimated finish.
	finishMargin = time.Hour
)

// Itinerary is an event's route, stops and run groups with the times that follow from them.
type Itinerary struct {
	// Route and FinishesAt are nil for an event without a route.
	Route         *apimodel.RouteLine
	FinishesAt    *time.Time
	SourceRouteID *uuid.UUID
	Stops         []apimodel.EventStop
	RunGroups     []apimodel.RunGroup
	EndsAt        time.Time
}

// GetDepartureTime returns when a run group without a departure offset leaves.
func GetDepartureTime(event database.Event) time.Time {
	return cmp.Or(event.DepartsAt, &event.StartsAt).UTC()
}

// LoadItinerary returns the itinerary for the times in event, which need not be stored yet.
func LoadItinerary(ctx context.Context, queries *database.Queries, event database.Event) (Itinerary, error) {
	itinerary := Itinerary{Stops: []apimodel.EventStop{}, RunGroups: []apimodel.RunGroup{}}
	if err := itinerary.loadRoute(ctx, queries, event.ID); err != nil {
		return Itinerary{}, fmt.Errorf("load route of event %s: %w", event.ID, err)
	}
	runGroups, err := queries.ListRunGroups(ctx, event.ID)
	if err != nil {
		return Itinerary{}, fmt.Errorf("list run groups of event %s: %w", event.ID, err)
	}
	for _, runGroup := range runGroups {
		itinerary.RunGroups = append(itinerary.RunGroups, apimodel.RunGroup{
			ID: runGroup.ID, Name: runGroup.Name, DepartureOffsetMin: runGroup.DepartureOffsetMin,
		})
	}
	itinerary.calculateTimes(GetDepartureTime(event))
	return itinerary, nil
}

func (i *Itinerary) loadRoute(ctx context.Context, queries *database.Queries, eventID uuid.UUID) error {
	route, err := queries.GetEventRoute(ctx, eventID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	stops, err := queries.ListEventStops(ctx, eventID)
	if err != nil {
		return err
	}
	for _, stop := range stops {
		i.Stops = append(i.Stops, apimodel.EventStop{
			ID: stop.ID, Kind: apimodel.StopKind(stop.Kind), Name: stop.Name, RouteProgressM: stop.RouteProgressM,
			Lat: stop.Lat, Lon: stop.Lon, DurationMin: stop.DurationMin,
		})
	}
	i.SourceRouteID = route.SourceRouteID
	return json.Unmarshal(route.Line, &i.Route)
}

// calculateTimes assumes the route's average speed on every leg.
func (i *Itinerary) calculateTimes(departsAt time.Time) {
	i.EndsAt = departsAt.Add(minEventDuration)
	if i.Route == nil {
		return
	}
	stoppedMin := 0.0
	for index, stop := range i.Stops {
		drivingMin := i.Route.DurationMin * stop.RouteProgressM / (i.Route.DistanceKm * 1000)
		i.Stops[index].ArrivesAt = departsAt.Add(roundToMinutes(drivingMin + stoppedMin))
		stoppedMin += float64(stop.DurationMin)
	}
	routeDuration := roundToMinutes(i.Route.DurationMin + stoppedMin)
	i.FinishesAt = new(departsAt.Add(routeDuration))

	var maxOffset time.Duration
	for _, runGroup := range i.RunGroups {
		maxOffset = max(maxOffset, time.Duration(runGroup.DepartureOffsetMin)*time.Minute)
	}
	i.EndsAt = departsAt.Add(max(minEventDuration, maxOffset+routeDuration+finishMargin))
}

func roundToMinutes(minutes float64) time.Duration {
	return time.Duration(minutes * float64(time.Minute)).Round(time.Minute)
}
