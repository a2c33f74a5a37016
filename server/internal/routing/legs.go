package routing

import "camber/server/internal/roadgraph"

// A via point within viaToleranceM after a junction stands for the junction, not for the road it was snapped to.
const viaToleranceM = 150

// findViaPath returns the cheapest path from the start through the via points, in order.
func (s *search) findViaPath(maxLengthM float32) (path, bool) {
	var found path
	for _, position := range s.viaPositions {
		extended, isReached := s.findLeg(found, position, maxLengthM)
		if !isReached {
			return path{}, false
		}
		found = s.rewindPath(extended, max(found.lengthM, extended.lengthM-viaToleranceM))
	}
	return found, true
}

// rewindPath cuts driven at its first node that is at least minLengthM along it.
func (s *search) rewindPath(driven path, minLengthM float32) path {
	for len(driven.arcs) > 1 && driven.lengthM-driven.endOffsetM >= minLengthM {
		arcs := driven.arcs[:len(driven.arcs)-1]
		driven = path{arcs: arcs, endOffsetM: s.arcs[arcs[len(arcs)-1]].lengthM, lengthM: driven.lengthM - driven.endOffsetM}
	}
	return driven
}

// findLeg continues prefix to position by the cheapest roads.
func (s *search) findLeg(prefix path, position roadgraph.EdgePosition, maxLengthM float32) (path, bool) {
	s.penalizePath(prefix)
	s.growTree(s.forwardTree, treeOptions{
		roots: s.listDepartureRoots(prefix), transitions: &s.successors, maxLengthM: maxLengthM - prefix.lengthM, goal: &position,
	})
	extended, isReached := s.extendPathTo(prefix, position)
	return extended, isReached && extended.lengthM <= maxLengthM
}

// extendPathTo continues prefix to position along forwardTree.
func (s *search) extendPathTo(prefix path, position roadgraph.EdgePosition) (path, bool) {
	var extended path
	minCost := float32(unlimited)
	for _, arrival := range s.listArrivalRoots(position) {
		weights, arcLabel := &s.arcs[arrival.arc], s.forwardTree.labels[arrival.arc]
		aheadM := arcLabel.lengthM - (weights.lengthM - arrival.lengthM)
		if s.forwardTree.hasArc(arrival.arc) && arcLabel.parentArc == noIndex && aheadM >= 0 {
			arcs := s.forwardTree.extendPath(nil, prefix, arrival.arc)
			return path{arcs: arcs, endOffsetM: arrival.lengthM, lengthM: prefix.lengthM + aheadM}, true
		}
		for _, previous := range s.predecessors.Get(arrival.arc) {
			previousLabel := s.forwardTree.labels[previous.arc]
			cost := previousLabel.cost + s.getArcCost(weights)*arrival.lengthM/max(weights.lengthM, 1)
			if s.forwardTree.hasArc(previous.arc) && cost < minCost {
				arcs := append(s.forwardTree.extendPath(nil, prefix, previous.arc), arrival.arc)
				extended = path{arcs: arcs, endOffsetM: arrival.lengthM, lengthM: prefix.lengthM + previousLabel.lengthM + arrival.lengthM}
				minCost = cost
			}
		}
	}
	return extended, minCost < unlimited
}
