package routing

import (
	"slices"

	"camber/server/internal/roadgraph"
)

const maxEvaluationCount = 40

// constraints are what a candidate must satisfy.
type constraints struct {
	minLengthM, maxLengthM float32
	maxMotorwayM           float32
	// A route that returns to a junction within minCycleLengthM is only turning around.
	minCycleLengthM float32
	// viaLengthM is the part of the route up to the last via point, where turning around can be unavoidable.
	viaLengthM float32
	// treeLengthShare limits each of the two trees to a share of the length that remains after the prefix.
	treeLengthShare float32
}

// findCompletions returns candidates that continue prefix to the end of the search. It grows one tree forward from
// the prefix and one backward from the end. Each arc in both joins two tree paths into a route whose length is known
// before it is built, so only routes of a permitted length are evaluated, the cheapest per metre first.
func (s *search) findCompletions(prefix path, limits constraints) []candidate {
	s.penalizePath(prefix)
	treeLengthM := (limits.maxLengthM - prefix.lengthM) * limits.treeLengthShare
	s.growTree(s.forwardTree, treeOptions{roots: s.listDepartureRoots(prefix), transitions: &s.successors, maxLengthM: treeLengthM})
	s.growTree(s.backwardTree, treeOptions{roots: s.listArrivalRoots(s.end), transitions: &s.predecessors, maxLengthM: treeLengthM})
	s.queueViaArcs(limits.minLengthM-prefix.lengthM, limits.maxLengthM-prefix.lengthM)

	var candidates []candidate
	s.evaluatedArcs.clear()
	for evaluationCount := 0; evaluationCount < maxEvaluationCount && len(s.viaQueue) > 0; {
		viaArc := s.viaQueue.pop().arc
		if s.evaluatedArcs.contains(viaArc) {
			continue
		}
		evaluationCount++
		arcs := s.forwardTree.extendPath(s.pathBuffer[:0], prefix, viaArc)
		s.pathBuffer = s.backwardTree.appendAncestors(arcs, s.backwardTree.labels[viaArc].parentArc)
		for _, arc := range s.pathBuffer {
			s.evaluatedArcs.add(arc)
		}
		if found, isValid := s.evaluatePath(s.pathBuffer, limits); isValid {
			found.arcs = slices.Clone(found.arcs)
			candidates = append(candidates, found)
		}
	}
	return candidates
}

func (s *search) queueViaArcs(minLengthM, maxLengthM float32) {
	s.viaQueue = s.viaQueue[:0]
	for _, arc := range s.forwardTree.reachedArcs {
		if !s.backwardTree.hasArc(arc) {
			continue
		}
		weights, forward, backward := &s.arcs[arc], s.forwardTree.labels[arc], s.backwardTree.labels[arc]
		lengthM := forward.lengthM + backward.lengthM - weights.lengthM
		if lengthM > max(minLengthM, 0) && lengthM <= maxLengthM && s.isViaArc(arc) {
			s.viaQueue.push(queuedArc{priority: (forward.cost + backward.cost - s.getArcCost(weights)) / lengthM, arc: arc})
		}
	}
}

// isViaArc reports whether a route may be steered through arc. One-way arcs would lead it out and back along the two
// carriageways of a divided road.
func (n *network) isViaArc(arc int32) bool {
	edge := n.arcs[arc].edge
	return n.isOnCycle[edge.EdgeIndex()] && !n.GetRoad(edge).IsOneWay && n.GetRoad(edge).Class != roadgraph.ClassMotorway
}
