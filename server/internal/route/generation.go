package route

import (
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/geo"
	"camber/server/internal/routing"
)

const (
	defaultMaxDetourPercent = 30
	// searchTimeout includes the wait in the router's queue, and ends before the app's 15 s request timeout.
	searchTimeout = 12 * time.Second
)

// GenerateRoutes returns candidates for input. A request id that has already succeeded gets its stored candidates.
func (s *Service) GenerateRoutes(ctx context.Context, userID uuid.UUID, input apimodel.RouteGenerationInput) (apimodel.RouteGeneration, error) {
	if err := errors.Join(validateGenerationInput(input), s.requireRoadData()); err != nil {
		return apimodel.RouteGeneration{}, err
	}
	if input.RequestID == nil {
		input.RequestID = new(uuid.New())
	}
	candidates, err := s.findOrGenerateCandidates(ctx, userID, input)
	if err != nil {
		return apimodel.RouteGeneration{}, err
	}
	quota, err := s.GetQuota(ctx, userID)
	return apimodel.RouteGeneration{Candidates: candidates, Quota: quota}, err
}

func validateGenerationInput(input apimodel.RouteGenerationInput) error {
	if input.Mode == apimodel.RouteModeLoop && input.TargetDistanceKm == nil {
		return apperror.New(apperror.Invalid, "required", "mode loop needs targetDistanceKm").WithField("targetDistanceKm")
	}
	if input.Mode == apimodel.RouteModePointToPoint && input.Destination == nil {
		return apperror.New(apperror.Invalid, "required", "mode p2p needs destination").WithField("destination")
	}
	return nil
}

func (s *Service) findOrGenerateCandidates(ctx context.Context, userID uuid.UUID, input apimodel.RouteGenerationInput) ([]apimodel.RouteCandidate, error) {
	user, err := s.db.GetUser(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("get user %s: %w", userID, err)
	}
	// The quota is read first: if an earlier attempt used the last generation, its candidates are then visible.
	_, quotaErr := checkQuota(ctx, s.db.Queries, user, s.clock.Now())
	if stored, err := listCandidates(ctx, s.db.Queries, userID, *input.RequestID); err != nil || len(stored) > 0 {
		return stored, err
	}
	if quotaErr != nil {
		return nil, quotaErr
	}
	routes, err := s.searchRoutes(ctx, input)
	if err != nil {
		return nil, convertSearchError(err, input.Mode)
	}
	return s.storeCandidates(ctx, userID, *input.RequestID, convertCandidates(routes))
}

func (s *Service) searchRoutes(ctx context.Context, input apimodel.RouteGenerationInput) ([]routing.Route, error) {
	ctx, cancel := context.WithTimeout(ctx, searchTimeout)
	defer cancel()

	viaPoints := make([]geo.Point, len(input.ViaPoints))
	for index, coordinate := range input.ViaPoints {
		viaPoints[index] = convertCoordinate(coordinate)
	}
	if input.Mode == apimodel.RouteModeLoop {
		return s.router.GenerateRoundTrips(ctx, routing.RoundTripRequest{
			Start: convertCoordinate(input.Start), ViaPoints: viaPoints, TargetDistanceKm: *input.TargetDistanceKm,
			Seed: binary.BigEndian.Uint64(input.RequestID[:]),
		})
	}
	request := routing.PointToPointRequest{
		Start: convertCoordinate(input.Start), ViaPoints: viaPoints, Destination: convertCoordinate(*input.Destination),
		MaxDetourPercent: defaultMaxDetourPercent,
	}
	if input.MaxDetourPercent != nil {
		request.MaxDetourPercent = *input.MaxDetourPercent
	}
	return s.router.GeneratePointToPoint(ctx, request)
}

func convertSearchError(err error, mode apimodel.RouteMode) error {
	switch {
	case errors.Is(err, routing.ErrOutsideCoverage):
		return apperror.New(apperror.Unprocessable, "outside_coverage", "%v", err)
	case errors.Is(err, routing.ErrNoRoute) && mode == apimodel.RouteModeLoop:
		return apperror.New(apperror.Unprocessable, "no_loop_found", "no loop through the given points is within 15%% of targetDistanceKm")
	case errors.Is(err, routing.ErrNoRoute):
		return apperror.New(apperror.Unprocessable, "no_route_found", "no road connects the given points")
	case errors.Is(err, context.DeadlineExceeded):
		return apperror.New(apperror.Unavailable, "generator_busy", "the search did not finish within %s", searchTimeout)
	default:
		return fmt.Errorf("generate routes: %w", err)
	}
}

func convertCoordinate(coordinate apimodel.Coordinate) geo.Point {
	return geo.Point{coordinate.Lat, coordinate.Lon}
}
