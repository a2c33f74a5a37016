package route

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/routeline"
	"camber/server/internal/routing"
)

const candidateRetention = 24 * time.Hour

// SaveCandidate saves a candidate of userID as a route with the same id, which makes the call idempotent.
func (s *Service) SaveCandidate(ctx context.Context, userID, candidateID uuid.UUID) (apimodel.Route, error) {
	encodedLine, err := s.db.GetRouteCandidateLine(ctx, database.GetRouteCandidateLineParams{ID: candidateID, UserID: userID})
	if database.IsNoRows(err) {
		return apimodel.Route{}, apperror.New(apperror.NotFound, "candidate_expired", "route candidate %s not found", candidateID)
	}
	if err != nil {
		return apimodel.Route{}, fmt.Errorf("get route candidate %s: %w", candidateID, err)
	}
	line, err := routeline.Decode(encodedLine)
	if err != nil {
		return apimodel.Route{}, err
	}
	return s.saveRoute(ctx, userID, newRoute{id: candidateID, line: line, sharedName: line.Name})
}

// storeCandidates stores candidates and counts the generation in one transaction. If a concurrent attempt of the same
// request was first, it returns that attempt's candidates and counts nothing.
func (s *Service) storeCandidates(ctx context.Context, userID, requestID uuid.UUID, candidates []apimodel.RouteCandidate) ([]apimodel.RouteCandidate, error) {
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		user, err := queries.LockUser(ctx, userID)
		if err != nil {
			return fmt.Errorf("lock user %s: %w", userID, err)
		}
		if stored, err := listCandidates(ctx, queries, userID, requestID); err != nil || len(stored) > 0 {
			candidates = stored
			return err
		}
		if err := consumeQuota(ctx, queries, user, s.clock.Now()); err != nil {
			return err
		}
		for rank, candidate := range candidates {
			encodedLine, err := json.Marshal(candidate.Line)
			if err != nil {
				return fmt.Errorf("encode route candidate: %w", err)
			}
			if err := queries.CreateRouteCandidate(ctx, database.CreateRouteCandidateParams{
				ID: candidate.ID, UserID: userID, RequestID: requestID, Rank: rank, Line: encodedLine,
				MotorwayKm: candidate.MotorwayKm, CreatedAt: s.clock.Now(),
			}); err != nil {
				return fmt.Errorf("create route candidate: %w", err)
			}
		}
		return nil
	})
	return candidates, err
}

func listCandidates(ctx context.Context, queries *database.Queries, userID, requestID uuid.UUID) ([]apimodel.RouteCandidate, error) {
	rows, err := queries.ListRouteCandidates(ctx, database.ListRouteCandidatesParams{UserID: userID, RequestID: requestID})
	if err != nil {
		return nil, fmt.Errorf("list candidates of request %s: %w", requestID, err)
	}
	candidates := make([]apimodel.RouteCandidate, len(rows))
	for index, row := range rows {
		line, err := routeline.Decode(row.Line)
		if err != nil {
			return nil, err
		}
		candidates[index] = apimodel.RouteCandidate{ID: row.ID, Line: line, MotorwayKm: row.MotorwayKm}
	}
	return candidates, nil
}

func (s *Service) deleteOldCandidates(ctx context.Context) error {
	return s.db.DeleteRouteCandidatesBefore(ctx, s.clock.Now().Add(-candidateRetention))
}

func convertCandidates(routes []routing.Route) []apimodel.RouteCandidate {
	candidates := make([]apimodel.RouteCandidate, len(routes))
	for index, route := range routes {
		candidates[index] = apimodel.RouteCandidate{ID: uuid.New(), Line: convertGeneratedRoute(route), MotorwayKm: route.MotorwayKm}
	}
	return candidates
}

func convertGeneratedRoute(route routing.Route) apimodel.RouteLine {
	line := apimodel.RouteLine{
		Geometry: route.Geometry, DistanceKm: route.DistanceKm, DurationMin: route.DurationMin, CurvinessScore: route.CurvinessScore,
	}
	line.Name = cmp.Or(truncateName(route.Name), getDefaultName(line))
	for _, maneuver := range route.Maneuvers {
		line.Maneuvers = append(line.Maneuvers, apimodel.Maneuver{
			Type: apimodel.ManeuverType(maneuver.Type), RouteProgressM: maneuver.RouteProgressM,
			RoadName: omitZero(maneuver.RoadName), ExitNumber: omitZero(maneuver.ExitNumber),
		})
	}
	for _, closure := range route.SeasonalClosures {
		line.SeasonalClosures = append(line.SeasonalClosures, apimodel.SeasonalClosure{RoadName: omitZero(closure.RoadName), Period: omitZero(closure.Period)})
	}
	if route.Elevation != nil {
		line.ElevationGainM = new(math.Round(route.Elevation.GainM))
		for _, sample := range route.Elevation.Samples {
			line.ElevationProfileM = append(line.ElevationProfileM, math.Round(sample.ElevationM))
		}
	}
	return line
}

// omitZero returns nil for the zero value, which leaves an optional field out of a response.
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
