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
	maxAttemptCount = 24
	// The first via arc lies between these shares of the length, and is the best of outboundSampleCount samples.
	minOutboundShare    = 0.2
	maxOutboundShare    = 0.45
	outboundSampleCount = 16
)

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
		if prefix, isFound := s.findPathThrough(s.viaPositions, limits.maxLengthM); isFound {
			limits.viaLengthM = prefix.lengthM
			if loops = s.closeLoops(prefix, targetM-prefix.lengthM, limits, random); len(loops) > 0 {
				break
			}
		}
	}
	for index, loop := range loops {
		loops[index].rating *= 1 - ratingLossPerLengthError*float32(math.Abs(float64(loop.lengthM/targetM-1)))
	}
	return loops
}

func (s *search) closeLoops(prefix path, remainingM float32, limits constraints, random *rand.Rand) []candidate {
	var loops []candidate
	if len(prefix.arcs) > 0 {
		loops = s.findCompletions(prefix, limits)
	}
	s.penalizePath(prefix)
	s.growTree(s.outboundTree, treeOptions{
		roots: s.listDepartureRoots(prefix), transitions: &s.successors, maxLengthM: remainingM * maxOutboundShare,
	})
	viaArcs := slices.DeleteFunc(slices.Clone(s.outboundTree.reachedArcs), func(arc int32) bool { return !s.isViaArc(arc) })
	for attempt := 1; attempt <= maxAttemptCount && len(viaArcs) > 0 && remainingM > 0 && !s.isCancelled(); attempt++ {
		index := s.chooseOutboundIndex(viaArcs, remainingM, random)
		viaArc := viaArcs[index]
		viaArcs = slices.Delete(viaArcs, index, index+1)
		outbound := path{
			arcs:       s.outboundTree.extendPath(nil, prefix, viaArc),
			endOffsetM: s.arcs[viaArc].lengthM,
			lengthM:    prefix.lengthM + s.outboundTree.labels[viaArc].lengthM,
		}
		loops = append(loops, s.findCompletions(outbound, limits)...)
		if attempt%minAttemptCount == 0 && len(loops) > 0 && len(s.selectCandidates(slices.Clone(loops))) == maxCandidateCount {
			break
		}
	}
	return loops
}

// chooseOutboundIndex prefers an arc that is near a random share of remainingM away and is reached on good roads.
func (s *search) chooseOutboundIndex(viaArcs []int32, remainingM float32, random *rand.Rand) int {
	desiredM := remainingM * (minOutboundShare + (maxOutboundShare-minOutboundShare)*random.Float32())
	bestIndex, minPenalty := 0, math.Inf(1)
	for range outboundSampleCount {
		index := random.IntN(len(viaArcs))
		outbound := s.outboundTree.labels[viaArcs[index]]
		penalty := math.Abs(float64(outbound.lengthM/desiredM-1)) + float64(outbound.cost/outbound.lengthM/curvyCostPerM)
		if penalty < minPenalty {
			bestIndex, minPenalty = index, penalty
		}
	}
	return bestIndex
}
