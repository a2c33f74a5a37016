package routing

import (
	"context"
	"math"
	"math/rand/v2"
	"slices"
)

const (
	// lengthTolerance stays inside ±15% after a route's geometry is rounded.
	lengthTolerance          = 0.145
	ratingLossPerLengthError = 0.7
	maxLoopMotorwayShare     = 0.1
	minCycleShare            = 0.2
	loopTreeLengthShare      = 0.6

	minAttemptCount = 8
	maxAttemptCount = 48

	// An outbound leg ends at the best of outboundSampleCount random arcs.
	outboundSampleCount = 16
	maxOutboundShare    = 0.45
	legLengthSpread     = 0.35
)

var retryLegCounts = [minAttemptCount]int{1, 1, 1, 2, 2, 3, 4, 5}

// GenerateRoundTrips returns one to three loops, best first.
func (r *Router) GenerateRoundTrips(ctx context.Context, request RoundTripRequest) ([]Route, error) {
	return r.generateRoutes(ctx, waypoints{start: request.Start, end: request.Start, via: request.ViaPoints}, func(s *search) []candidate {
		return s.findLoops(float32(request.TargetDistanceKm*1000), rand.New(rand.NewPCG(request.Seed, 0)))
	})
}

// findLoops drives through the via points, then to a random arc about a third of the remaining length away by road,
// and completes each such path.
func (s *search) findLoops(targetM float32, random *rand.Rand) []candidate {
	limits := constraints{
		minLengthM:      targetM * (1 - lengthTolerance),
		maxLengthM:      targetM * (1 + lengthTolerance),
		maxMotorwayM:    targetM * maxLoopMotorwayShare,
		minCycleLengthM: targetM * minCycleShare,
		treeLengthShare: loopTreeLengthShare,
	}
	var loops []candidate
	for _, s.preference = range []curvyPreference{preferCurviest, preferFastest} {
		if prefix, isFound := s.findViaPath(limits.maxLengthM); isFound {
			limits.viaLengthM = prefix.lengthM
			if loops = s.closeLoops(prefix, targetM, limits, random); len(loops) > 0 {
				break
			}
		}
	}
	for index, loop := range loops {
		loops[index].rating *= 1 - ratingLossPerLengthError*float32(math.Abs(float64(loop.lengthM/targetM-1)))
	}
	return loops
}

func (s *search) closeLoops(prefix path, targetM float32, limits constraints, random *rand.Rand) []candidate {
	var loops []candidate
	if len(prefix.arcs) > 0 {
		loops = s.findCompletions(prefix, limits)
	}
	firstLeg := s.growOutboundTree(s.outboundTree, prefix, targetM)
	for attempt := 1; attempt <= maxAttemptCount && len(firstLeg.viaArcs) > 0 && !s.isCancelled(); attempt++ {
		// A region that is small for the length needs a loop with more corners.
		legCount := 1
		if attempt > minAttemptCount {
			legCount = retryLegCounts[attempt%len(retryLegCounts)]
		}
		outbound := s.takeOutboundPath(firstLeg, legCount, random)
		for legCount--; legCount > 0; legCount-- {
			outbound = s.takeOutboundPath(s.growOutboundTree(s.forwardTree, outbound, targetM), legCount, random)
		}
		loops = append(loops, s.findCompletions(outbound, limits)...)
		if attempt%minAttemptCount == 0 && len(loops) > 0 && len(s.selectCandidates(slices.Clone(loops))) == maxCandidateCount {
			break
		}
	}
	return loops
}

// outboundLeg holds the untried ways to lead prefix farther out.
type outboundLeg struct {
	prefix     path
	remainingM float32
	tree       *tree
	viaArcs    []int32
}

func (s *search) growOutboundTree(t *tree, prefix path, targetM float32) *outboundLeg {
	remainingM := targetM - prefix.lengthM
	s.penalizePath(prefix)
	s.growTree(t, treeOptions{roots: s.listDepartureRoots(prefix), transitions: &s.successors, maxLengthM: remainingM * maxOutboundShare})
	viaArcs := slices.DeleteFunc(slices.Clone(t.reachedArcs), func(arc int32) bool { return !s.isViaArc(arc) })
	return &outboundLeg{prefix: prefix, remainingM: remainingM, tree: t, viaArcs: viaArcs}
}

// takeOutboundPath removes a via arc from leg and returns the path to it. It prefers an arc that is reached on good
// roads and leaves room for legCount-1 further legs and the completion.
func (s *search) takeOutboundPath(leg *outboundLeg, legCount int, random *rand.Rand) path {
	if len(leg.viaArcs) == 0 {
		return leg.prefix
	}
	desiredM := leg.remainingM / float32(legCount+2) * (1 + legLengthSpread*(2*random.Float32()-1))
	bestIndex, minPenalty := 0, math.Inf(1)
	for range outboundSampleCount {
		index := random.IntN(len(leg.viaArcs))
		sample := leg.tree.labels[leg.viaArcs[index]]
		penalty := math.Abs(float64(sample.lengthM/desiredM-1)) + float64(sample.cost/sample.lengthM/curvyCostPerM)
		if penalty < minPenalty {
			bestIndex, minPenalty = index, penalty
		}
	}
	viaArc := leg.viaArcs[bestIndex]
	leg.viaArcs = slices.Delete(leg.viaArcs, bestIndex, bestIndex+1)
	return path{
		arcs:       leg.tree.extendPath(nil, leg.prefix, viaArc),
		endOffsetM: s.arcs[viaArc].lengthM,
		lengthM:    leg.prefix.lengthM + leg.tree.labels[viaArc].lengthM,
	}
}
