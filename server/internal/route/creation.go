package route

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
	"camber/server/internal/gpx"
	"camber/server/internal/routeline"
)

// A line is a loop if its ends are at most maxLoopGapM, and at most maxLoopGapFraction of its length, apart.
const (
	maxLoopGapM        = 500
	maxLoopGapFraction = 0.1
)

// newRoute is a route to insert. Its owner sees line.Name.
type newRoute struct {
	id         uuid.UUID
	line       apimodel.RouteLine
	sharedName string
	// source is set for a copy, whose line is already trimmed.
	source *apimodel.Route
}

// CreateRoute saves a bare geometry as a route of userID.
func (s *Service) CreateRoute(ctx context.Context, userID uuid.UUID, input apimodel.RouteInput) (apimodel.Route, error) {
	name, err := validateName(input.Name, "name")
	if err != nil {
		return apimodel.Route{}, err
	}
	line, err := routeline.Build(input.Geometry, input.ElevationsM)
	if err != nil {
		return apimodel.Route{}, err
	}
	line.Name = name
	return s.saveRoute(ctx, userID, newRoute{id: uuid.New(), line: line, sharedName: s.deriveSharedName(line)})
}

// ImportRoute saves the line of a GPX file as a route of userID. fileName can be nil.
func (s *Service) ImportRoute(ctx context.Context, userID uuid.UUID, file io.Reader, fileName *string) (apimodel.Route, error) {
	path, err := gpx.Parse(file, routeline.MaxInputPointCount)
	if err != nil {
		return apimodel.Route{}, err
	}
	line, err := routeline.Build(path.Geometry, path.ElevationsM)
	if err != nil {
		return apimodel.Route{}, err
	}
	sharedName := s.deriveSharedName(line)
	line.Name = cmp.Or(getImportedName(path, fileName), sharedName)
	return s.saveRoute(ctx, userID, newRoute{id: uuid.New(), line: line, sharedName: sharedName})
}

// CopyRoute saves what userID sees of a shared route as their own. It returns an existing copy, or the route itself
// for its owner.
func (s *Service) CopyRoute(ctx context.Context, userID, routeID uuid.UUID) (apimodel.Route, error) {
	source, err := s.GetRoute(ctx, userID, routeID)
	if err != nil || source.Owner.ID == userID {
		return source, err
	}
	route := newRoute{id: uuid.New(), line: source.Line, sharedName: source.Line.Name, source: &source}
	if err := s.insertRoute(ctx, userID, route); err != nil {
		return apimodel.Route{}, err
	}
	copyID, err := s.db.GetRouteCopyID(ctx, database.GetRouteCopyIDParams{SourceRouteID: &routeID, OwnerID: userID})
	if err != nil {
		return apimodel.Route{}, fmt.Errorf("get copy of route %s: %w", routeID, err)
	}
	return s.GetRoute(ctx, userID, copyID)
}

func (s *Service) saveRoute(ctx context.Context, ownerID uuid.UUID, route newRoute) (apimodel.Route, error) {
	if err := s.insertRoute(ctx, ownerID, route); err != nil {
		return apimodel.Route{}, err
	}
	return s.GetRoute(ctx, ownerID, route.id)
}

// insertRoute does nothing if the id, or the owner's copy of the source, exists.
func (s *Service) insertRoute(ctx context.Context, ownerID uuid.UUID, route newRoute) error {
	encodedLine, err := json.Marshal(route.line)
	if err != nil {
		return fmt.Errorf("encode route line: %w", err)
	}
	preview, err := encodePreview(route.line)
	if err != nil {
		return err
	}
	row := database.CreateRouteParams{
		ID: route.id, OwnerID: ownerID, Name: route.line.Name, SharedName: route.sharedName,
		Mode: string(detectMode(route.line)), Line: encodedLine, Preview: preview,
		StartTrimM: routeline.ChooseTrimM(), EndTrimM: routeline.ChooseTrimM(), CreatedAt: s.clock.Now(),
	}
	if route.source != nil {
		row.SourceRouteID, row.Mode = &route.source.ID, string(route.source.Mode)
		row.IsStartPublic, row.IsEndPublic = true, true
	}
	if err := s.db.CreateRoute(ctx, row); err != nil {
		return fmt.Errorf("create route %s: %w", route.id, err)
	}
	return nil
}

func detectMode(line apimodel.RouteLine) apimodel.RouteMode {
	gapM := line.Geometry[0].DistanceM(line.Geometry[len(line.Geometry)-1])
	if gapM <= min(maxLoopGapM, line.DistanceKm*1000*maxLoopGapFraction) {
		return apimodel.RouteModeLoop
	}
	return apimodel.RouteModePointToPoint
}
