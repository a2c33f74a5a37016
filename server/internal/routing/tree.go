package routing

import (
	"math"
	"slices"

	"camber/server/internal/roadgraph"
)

const (
	unlimited                 = math.MaxFloat32
	cancellationCheckInterval = 1024
)

// label describes the cheapest known path between the root of a tree and the far end of an arc.
type label struct {
	cost, lengthM float32
	parentArc     int32
}

// tree is a shortest-path tree over arcs, grown forward from a position or backward to one.
type tree struct {
	labels      []label
	reachedArcs []int32
	queue       arcQueue
}

func newTree(arcCount int) *tree {
	return &tree{labels: slices.Repeat([]label{{cost: unlimited}}, arcCount)}
}

func (t *tree) hasArc(arc int32) bool { return t.labels[arc].cost < unlimited }

func (t *tree) reset() {
	for _, arc := range t.reachedArcs {
		t.labels[arc].cost = unlimited
	}
	t.reachedArcs, t.queue = t.reachedArcs[:0], t.queue[:0]
}

func (t *tree) setLabel(arc int32, newLabel label) {
	if !t.hasArc(arc) {
		t.reachedArcs = append(t.reachedArcs, arc)
	}
	t.labels[arc] = newLabel
}

// appendAncestors appends arc and the arcs from there to the root.
func (t *tree) appendAncestors(arcs []int32, arc int32) []int32 {
	for ; arc != noIndex; arc = t.labels[arc].parentArc {
		arcs = append(arcs, arc)
	}
	return arcs
}

// extendPath appends to buffer the path that follows prefix, from whose end the tree grew forward, and ends on arc.
func (t *tree) extendPath(buffer []int32, prefix path, arc int32) []int32 {
	// The last arc of prefix is also the root of the tree.
	prefixCount := max(len(prefix.arcs)-1, 0)
	buffer = t.appendAncestors(append(buffer, prefix.arcs[:prefixCount]...), arc)
	slices.Reverse(buffer[prefixCount:])
	return buffer
}

// root is an arc of which only lengthM, at the side into which the tree grows, is driven.
type root struct {
	arc     int32
	lengthM float32
}

type treeOptions struct {
	roots       []root
	transitions *roadgraph.Adjacency[transition]
	maxLengthM  float32
	// goal, if set, stops the growth once no cheaper path to its edge is possible.
	goal *roadgraph.EdgePosition
}

// growTree is Dijkstra's algorithm. Where an arc has one permitted successor, as most have, it goes on without the queue.
func (s *search) growTree(t *tree, options treeOptions) {
	t.reset()
	for _, root := range options.roots {
		cost := s.getArcCost(&s.arcs[root.arc]) * root.lengthM / max(s.arcs[root.arc].lengthM, 1)
		t.setLabel(root.arc, label{cost: cost, lengthM: root.lengthM, parentArc: noIndex})
		t.queue.push(queuedArc{priority: cost, arc: root.arc})
	}
	maxCost, goalEdgeIndex := float32(unlimited), int32(noIndex)
	if options.goal != nil {
		goalEdgeIndex = options.goal.Edge.EdgeIndex()
	}
	for popCount := 0; len(t.queue) > 0 && t.queue[0].priority <= maxCost; popCount++ {
		if popCount%cancellationCheckInterval == 0 && s.isCancelled() {
			return
		}
		entry := t.queue.pop()
		if entry.priority > t.labels[entry.arc].cost {
			continue
		}
		for arc := entry.arc; arc != noIndex; {
			parentArc, parent := arc, t.labels[arc]
			transitions := s.filterPermitted(options.transitions.Get(arc))
			arc = noIndex
			for _, next := range transitions {
				weights := &s.arcs[next.arc]
				cost := parent.cost + next.cost + s.getArcCost(weights)
				if weights.edge.EdgeIndex() == goalEdgeIndex {
					maxCost = min(maxCost, cost)
				}
				if cost >= t.labels[next.arc].cost || parent.lengthM > options.maxLengthM {
					continue
				}
				t.setLabel(next.arc, label{cost: cost, lengthM: parent.lengthM + weights.lengthM, parentArc: parentArc})
				if len(transitions) == 1 {
					arc = next.arc
				} else {
					t.queue.push(queuedArc{priority: cost, arc: next.arc})
				}
			}
		}
	}
}

// filterPermitted returns the transitions into the zones of the search. The next call overwrites the result.
func (s *search) filterPermitted(transitions []transition) []transition {
	s.transitionBuffer = s.transitionBuffer[:0]
	for _, next := range transitions {
		if s.isZonePermitted(next.zone) {
			s.transitionBuffer = append(s.transitionBuffer, next)
		}
	}
	return s.transitionBuffer
}

func (s *search) getArcCost(weights *arcWeights) float32 {
	if s.penalizedEdges.contains(int32(weights.edge)) {
		return weights.getCost(s.preference) * drivenCostFactor
	}
	return weights.getCost(s.preference)
}
