package routing

import (
	"cmp"
	"slices"

	"camber/server/internal/roadgraph"
)

const (
	maxCandidateCount = 3
	maxRepeatedShare  = 0.10
	// With sole access roads counted too, a loop must still be a good part of a route.
	maxRepeatedShareWithAccess = 0.35
	maxOverlapShare            = 0.70
	// A candidate below minRelativeRating of the best one would be padding.
	minRelativeRating = 0.7
	// ratingLossPerRepeatedShare makes 10% of repeated road cost a fifth of the rating.
	ratingLossPerRepeatedShare = 2
)

// candidate is a path from the start of a search to its end.
type candidate struct {
	arcs               []int32
	lengthM, motorwayM float32
	// rating is the mean score of the roads, reduced for faults.
	rating float32
}

// getDrivenRangeM returns the part of arcs[index] that a complete route drives, as distances from the start of the arc.
func (s *search) getDrivenRangeM(arcs []int32, index int) (fromM, toM float32) {
	toM = s.arcs[arcs[index]].lengthM
	if index == 0 {
		fromM = s.getOffsetM(arcs[index], s.start)
	}
	if index == len(arcs)-1 {
		toM = s.getOffsetM(arcs[index], s.end)
	}
	return fromM, toM
}

// evaluatePath measures a complete route and reports whether it satisfies limits.
func (s *search) evaluatePath(arcs []int32, limits constraints) (candidate, bool) {
	found := candidate{arcs: arcs}
	var weightedScore, repeatedM, repeatedWithAccessM float32
	s.drivenEdges.clear()
	for index, arc := range arcs {
		weights := &s.arcs[arc]
		fromM, toM := s.getDrivenRangeM(arcs, index)
		lengthM, edgeIndex := toM-fromM, weights.edge.EdgeIndex()
		found.lengthM += lengthM
		weightedScore += weights.score * lengthM
		if s.GetRoad(weights.edge).Class == roadgraph.ClassMotorway {
			found.motorwayM += lengthM
		}
		isClosingArc := index == len(arcs)-1 && weights.edge == s.arcs[arcs[0]].edge
		if s.drivenEdges.contains(edgeIndex) && !isClosingArc {
			repeatedWithAccessM += lengthM
			if s.isOnCycle[edgeIndex] {
				repeatedM += lengthM
			}
		}
		s.drivenEdges.add(edgeIndex)
	}
	found.rating = weightedScore / found.lengthM * (1 - ratingLossPerRepeatedShare*max(repeatedWithAccessM, s.measureRetracedM(arcs))/found.lengthM)
	isValid := found.lengthM >= limits.minLengthM && found.lengthM <= limits.maxLengthM && found.motorwayM <= limits.maxMotorwayM &&
		repeatedM <= maxRepeatedShare*found.lengthM && repeatedWithAccessM <= maxRepeatedShareWithAccess*found.lengthM
	return found, isValid && !s.hasTurnaround(found, limits)
}

// selectCandidates returns the best of candidates, which must not be empty, that differ enough from each other.
func (s *search) selectCandidates(candidates []candidate) []candidate {
	slices.SortStableFunc(candidates, func(a, b candidate) int {
		return cmp.Or(cmp.Compare(a.motorwayM, b.motorwayM), cmp.Compare(b.rating, a.rating))
	})
	best := candidates[0]
	candidates = slices.DeleteFunc(candidates[1:], func(other candidate) bool {
		return other.motorwayM > best.motorwayM || other.rating < minRelativeRating*best.rating
	})
	selected := []candidate{best}
	for len(selected) < maxCandidateCount {
		if candidates = s.removeOverlapping(candidates, selected[len(selected)-1]); len(candidates) == 0 {
			break
		}
		selected, candidates = append(selected, candidates[0]), candidates[1:]
	}
	return selected
}

func (s *search) removeOverlapping(candidates []candidate, selected candidate) []candidate {
	s.drivenEdges.clear()
	for _, arc := range selected.arcs {
		s.drivenEdges.add(s.arcs[arc].edge.EdgeIndex())
	}
	return slices.DeleteFunc(candidates, func(other candidate) bool {
		var sharedM float32
		for index, arc := range other.arcs {
			if s.drivenEdges.contains(s.arcs[arc].edge.EdgeIndex()) {
				fromM, toM := s.getDrivenRangeM(other.arcs, index)
				sharedM += toM - fromM
			}
		}
		return sharedM > maxOverlapShare*min(selected.lengthM, other.lengthM)
	})
}
