// Package routeline builds route lines and loads them with the ends that their reader may see.
package routeline

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/geo"
)

// meetingPointToleranceM allows for a pin in a car park beside the road.
const meetingPointToleranceM = 150

// GetVisibleRoute returns the row of a route that userID owns, or that is shared and not hidden by a block.
func GetVisibleRoute(ctx context.Context, queries *database.Queries, userID, routeID uuid.UUID) (database.GetVisibleRouteRow, error) {
	row, err := queries.GetVisibleRoute(ctx, database.GetVisibleRouteParams{ID: routeID, ViewerID: userID})
	if database.IsNoRows(err) {
		return row, apperror.NewNotFound("route", routeID)
	}
	if err != nil {
		return row, fmt.Errorf("get route %s: %w", routeID, err)
	}
	return row, nil
}

// Load returns the whole line if userID owns the route, and the trimmed line otherwise.
func Load(ctx context.Context, queries *database.Queries, userID, routeID uuid.UUID) (apimodel.RouteLine, error) {
	row, err := GetVisibleRoute(ctx, queries, userID, routeID)
	if err != nil {
		return apimodel.RouteLine{}, err
	}
	return DecodeForViewer(row.Route, userID)
}

// LoadForEvent returns the trimmed line for an event's copy. An end at meetingPoint stays whole, but only for the
// route's owner: anyone else could find a hidden end by trying meeting points.
func LoadForEvent(ctx context.Context, queries *database.Queries, userID, routeID uuid.UUID, meetingPoint geo.Point) (apimodel.RouteLine, error) {
	row, err := GetVisibleRoute(ctx, queries, userID, routeID)
	if err != nil {
		return apimodel.RouteLine{}, err
	}
	route := row.Route
	line, err := Decode(route.Line)
	if err != nil {
		return apimodel.RouteLine{}, err
	}
	if route.OwnerID == userID {
		start, end := line.Geometry[0], line.Geometry[len(line.Geometry)-1]
		route.IsStartPublic = route.IsStartPublic || start.DistanceM(meetingPoint) <= meetingPointToleranceM
		route.IsEndPublic = route.IsEndPublic || end.DistanceM(meetingPoint) <= meetingPointToleranceM
	}
	return trimPrivateEnds(line, route)
}

// DecodeForViewer returns the whole line of route if viewerID owns it, and the trimmed line otherwise.
func DecodeForViewer(route database.Route, viewerID uuid.UUID) (apimodel.RouteLine, error) {
	if route.OwnerID != viewerID {
		return DecodeShared(route)
	}
	line, err := Decode(route.Line)
	line.Name = route.Name
	return line, err
}

// DecodeShared returns the line of route as other people get it.
func DecodeShared(route database.Route) (apimodel.RouteLine, error) {
	line, err := Decode(route.Line)
	if err != nil {
		return apimodel.RouteLine{}, err
	}
	return trimPrivateEnds(line, route)
}

// Decode returns the line in a JSON column.
func Decode(encodedLine []byte) (apimodel.RouteLine, error) {
	var line apimodel.RouteLine
	if err := json.Unmarshal(encodedLine, &line); err != nil {
		return line, fmt.Errorf("decode route line: %w", err)
	}
	return line, nil
}
