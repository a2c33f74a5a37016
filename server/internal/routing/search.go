package routing

import (
	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
)

const (
	maxSnapDistanceM = 5000
	maxViaShiftM     = 1000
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

// newSearch snaps points to the roads.
func (n *network) newSearch(cancellation <-chan struct{}, points waypoints) (*search, error) {
	start, hasStart := n.FindNearestEdge(points.start, maxSnapDistanceM, n.canStopOn)
	end, hasEnd := n.FindNearestEdge(points.end, maxSnapDistanceM, n.canStopOn)
	if !hasStart || !hasEnd {
		return nil, ErrOutsideCoverage
	}
	s := &search{
		network: n, cancellation: cancellation, start: start, end: end,
		startZone: n.arcs[start.Edge].zone, endZone: n.arcs[end.Edge].zone,
	}
	for _, point := range points.via {
		position, err := s.snapViaPoint(point)
		if err != nil {
			return nil, err
		}
		s.viaPositions = append(s.viaPositions, position)
	}
	return s, nil
}

func (n *network) canStopOn(edge roadgraph.DirectedEdge) bool {
	road := n.GetRoad(edge)
	return n.isConnected[edge.EdgeIndex()] && !road.IsTunnel && road.Class != roadgraph.ClassMotorway
}

// snapViaPoint moves a point on a side street to the through road nearby, and refuses one far up a dead end.
func (s *search) snapViaPoint(point geo.Point) (roadgraph.EdgePosition, error) {
	nearest, isFound := s.FindNearestEdge(point, maxSnapDistanceM, s.canStopOn)
	if !isFound {
		return roadgraph.EdgePosition{}, ErrOutsideCoverage
	}
	position, isFound := s.FindNearestEdge(point, nearest.DistanceM+maxViaShiftM, func(edge roadgraph.DirectedEdge) bool {
		return s.canStopOn(edge) && s.isZonePermitted(s.arcs[edge].zone) && !s.GetRoad(edge).Class.IsLocal()
	})
	if !isFound {
		return roadgraph.EdgePosition{}, ErrNoRoute
	}
	return position, nil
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
