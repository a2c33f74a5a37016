package routing

import (
	"camber/server/internal/roadgraph"
)

// search is the state of one request.
type search struct {
	*network
	*workspace
	cancellation <-chan struct{}
	start, end   roadgraph.EdgePosition
	viaPositions []roadgraph.EdgePosition

	startZone, endZone int32
	areAllZonesOpen    bool
	preference         curvyPreference
}

// path is a sequence of arcs from the start of a search. The zero value is the start itself.
type path struct {
	arcs []int32
	// endOffsetM is how much of the last arc lies before the end of the path.
	endOffsetM float32
	lengthM    float32
}

// newSearch snaps the ends to the nearest connected road, and the via points to roads that need no U-turn.
func (n *network) newSearch(cancellation <-chan struct{}, points waypoints) (*search, error) {
	isConnected := func(edge roadgraph.DirectedEdge) bool {
		return n.isConnected[edge.EdgeIndex()] && !n.GetRoad(edge).IsTunnel && n.GetRoad(edge).Class != roadgraph.ClassMotorway
	}
	start, hasStart := n.FindNearestEdge(points.start, maxSnapDistanceM, isConnected)
	end, hasEnd := n.FindNearestEdge(points.end, maxSnapDistanceM, isConnected)
	if !hasStart || !hasEnd {
		return nil, ErrOutsideCoverage
	}
	s := &search{
		network: n, cancellation: cancellation, start: start, end: end,
		startZone: n.arcs[start.Edge].zone, endZone: n.arcs[end.Edge].zone,
	}
	for _, point := range points.via {
		position, isFound := n.FindNearestEdge(point, maxSnapDistanceM, func(edge roadgraph.DirectedEdge) bool {
			return isConnected(edge) && s.isZonePermitted(n.arcs[edge].zone) && !n.GetRoad(edge).Class.IsLocal()
		})
		if !isFound {
			return nil, ErrOutsideCoverage
		}
		s.viaPositions = append(s.viaPositions, position)
	}
	return s, nil
}

func (s *search) isCancelled() bool {
	select {
	case <-s.cancellation:
		return true
	default:
		return false
	}
}

func (s *search) isZonePermitted(zone int32) bool {
	return zone == throughZone || zone == s.startZone || zone == s.endZone || s.areAllZonesOpen
}

// getOffsetM returns the distance from the start of arc to position, which is on its edge.
func (n *network) getOffsetM(arc int32, position roadgraph.EdgePosition) float32 {
	offsetM := min(float32(position.OffsetM), n.arcs[arc].lengthM)
	if n.arcs[arc].edge.IsReversed() {
		return n.arcs[arc].lengthM - offsetM
	}
	return offsetM
}

// listDepartureRoots returns the roots of a tree that continues prefix.
func (s *search) listDepartureRoots(prefix path) []root {
	if len(prefix.arcs) > 0 {
		lastArc := prefix.arcs[len(prefix.arcs)-1]
		return []root{{arc: lastArc, lengthM: s.arcs[lastArc].lengthM - prefix.endOffsetM}}
	}
	var roots []root
	for _, directed := range []roadgraph.DirectedEdge{s.start.Edge, s.start.Edge.Reverse()} {
		if arc := int32(directed); s.IsDrivable(directed) {
			roots = append(roots, root{arc: arc, lengthM: s.arcs[arc].lengthM - s.getOffsetM(arc, s.start)})
		}
	}
	return roots
}

// listArrivalRoots returns the roots of a tree that grows backward from position.
func (n *network) listArrivalRoots(position roadgraph.EdgePosition) []root {
	var roots []root
	for _, arc := range n.arcsByEdge.Get(position.Edge.EdgeIndex()) {
		roots = append(roots, root{arc: arc, lengthM: n.getOffsetM(arc, position)})
	}
	return roots
}

// penalizePath makes the roads of driven, and no others, expensive. Sole access roads stay cheap, and so does the
// first arc, along which a loop returns to its start.
func (s *search) penalizePath(driven path) {
	s.penalizedEdges.clear()
	for index, arc := range driven.arcs {
		if edge := s.arcs[arc].edge; s.isOnCycle[edge.EdgeIndex()] {
			s.penalizedEdges.add(int32(edge.Reverse()))
			if index > 0 {
				s.penalizedEdges.add(int32(edge))
			}
		}
	}
}

// findPathThrough returns the cheapest path from the start through positions, in order.
func (s *search) findPathThrough(positions []roadgraph.EdgePosition, maxLengthM float32) (path, bool) {
	var found path
	for _, position := range positions {
		s.penalizePath(found)
		s.growTree(s.forwardTree, treeOptions{
			roots: s.listDepartureRoots(found), transitions: &s.successors, maxLengthM: maxLengthM - found.lengthM, goal: &position,
		})
		var isReached bool
		if found, isReached = s.extendPathTo(found, position); !isReached || found.lengthM > maxLengthM {
			return path{}, false
		}
	}
	return found, true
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
