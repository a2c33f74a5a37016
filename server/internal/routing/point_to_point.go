package routing

import "context"

const (
	minRouteLengthM = 50
	maxRouteLengthM = 2_000_000
	// Two trees of just over half the length meet along every route that is short enough.
	detourTreeLengthShare = 0.55
)

// GeneratePointToPoint returns one to three routes, best first.
func (r *Router) GeneratePointToPoint(ctx context.Context, request PointToPointRequest) ([]Route, error) {
	return r.generateRoutes(ctx, waypoints{start: request.Start, end: request.Destination, via: request.ViaPoints}, func(s *search) []candidate {
		return s.findDetours(float32(request.MaxDetourPercent / 100))
	})
}

// findDetours returns the fastest route, and better-scoring ones that are at most maxDetourShare longer.
func (s *search) findDetours(maxDetourShare float32) []candidate {
	fastest, isFound := s.findFastestRoute()
	if !isFound {
		// Some through roads are joined only by residential streets.
		s.areAllZonesOpen = true
		if fastest, isFound = s.findFastestRoute(); !isFound {
			return nil
		}
	}
	candidates := []candidate{fastest}
	limits := constraints{
		maxLengthM:      fastest.lengthM * (1 + maxDetourShare),
		maxMotorwayM:    fastest.motorwayM,
		minCycleLengthM: unlimited,
		treeLengthShare: detourTreeLengthShare,
	}
	for _, s.preference = range []curvyPreference{preferCurviest, preferBalanced} {
		if maxDetourShare == 0 || len(candidates) > 1 {
			break
		}
		if prefix, isFound := s.findViaPath(limits.maxLengthM); isFound {
			limits.viaLengthM = prefix.lengthM
			candidates = append(candidates, s.findCompletions(prefix, limits)...)
		}
	}
	return candidates
}

func (s *search) findFastestRoute() (candidate, bool) {
	s.preference = preferFastest
	prefix, isFound := s.findViaPath(maxRouteLengthM)
	if !isFound {
		return candidate{}, false
	}
	found, isFound := s.findLeg(prefix, s.end, maxRouteLengthM)
	if !isFound || found.lengthM < minRouteLengthM {
		return candidate{}, false
	}
	// The fastest route is offered whatever its faults, because the requested points force them.
	fastest, _ := s.evaluatePath(found.arcs, constraints{})
	return fastest, true
}
