package routing

import (
	"slices"

	"camber/server/internal/roadgraph"
)

const (
	// A component with less road than minComponentLengthM is a clipped fragment, a turning loop or a village's lanes.
	minComponentLengthM = 10000
	// minThroughArcLengthM counts each direction of a road, and admits a lone ring as short as the shortest loop.
	minThroughArcLengthM = 17000
)

// findThroughArcs returns the arcs that a car can drive and return to without a U-turn or a residential street.
func (n *network) findThroughArcs() []int32 {
	components := labelComponents(len(n.Arcs), func(add func(int32, link)) {
		for _, turn := range n.Turns {
			if !n.GetRoad(n.Arcs[turn.ToArc]).Class.IsLocal() {
				add(turn.FromArc, link{vertex: turn.ToArc, edgeIndex: noIndex})
			}
		}
	})
	isInCycle := make([]bool, len(n.Arcs))
	for _, turn := range n.Turns {
		isInCycle[turn.FromArc] = isInCycle[turn.FromArc] || components[turn.FromArc] == components[turn.ToArc]
	}
	lengthsM := make([]float32, len(n.Arcs))
	for arc, directed := range n.Arcs {
		if isInCycle[arc] {
			lengthsM[components[arc]] += n.Edges[directed.EdgeIndex()].LengthM
		}
	}
	var throughArcs []int32
	for arc, component := range components {
		if lengthsM[component] >= minThroughArcLengthM {
			throughArcs = append(throughArcs, int32(arc))
		}
	}
	return throughArcs
}

func (n *network) markEdges(arcs []int32) []bool {
	isMarked := make([]bool, len(n.Edges))
	for _, arc := range arcs {
		isMarked[n.Arcs[arc].EdgeIndex()] = true
	}
	return isMarked
}

// labelZones groups the residential streets and dead ends that touch each other.
func (n *network) labelZones(isThrough []bool) []int32 {
	return n.labelNodes(func(directed roadgraph.DirectedEdge) (int32, bool) { return noIndex, !isThrough[directed.EdgeIndex()] })
}

// findConnectedEdges also leaves out the edges that turn restrictions cut off from their component's through roads.
func (n *network) findConnectedEdges(throughArcs []int32) []bool {
	components := n.labelNodes(func(directed roadgraph.DirectedEdge) (int32, bool) { return noIndex, n.IsDrivable(directed) })
	hasThroughRoads := make([]bool, n.NodeCount)
	for _, arc := range throughArcs {
		hasThroughRoads[components[n.GetStartNode(n.Arcs[arc])]] = true
	}
	canReach, canLeave := n.findReachableEdges(throughArcs, &n.successors), n.findReachableEdges(throughArcs, &n.predecessors)
	isConnected := n.findEdgesInLargeComponents(components)
	for edgeIndex, edge := range n.Edges {
		if hasThroughRoads[components[edge.Nodes[0]]] {
			isConnected[edgeIndex] = canReach[edgeIndex] && canLeave[edgeIndex]
		}
	}
	return isConnected
}

func (n *network) findReachableEdges(sourceArcs []int32, transitions *roadgraph.Adjacency[transition]) []bool {
	reached := newIndexSet(len(n.Arcs))
	for _, arc := range sourceArcs {
		reached.add(arc)
	}
	for index := 0; index < len(reached.members); index++ {
		for _, next := range transitions.Get(reached.members[index]) {
			reached.add(next.arc)
		}
	}
	return n.markEdges(reached.members)
}

func (n *network) findCycleEdges(isThrough []bool) []bool {
	isOnCycle := n.findEdgesInLargeComponents(n.labelNodes(func(directed roadgraph.DirectedEdge) (int32, bool) {
		return directed.EdgeIndex(), isThrough[directed.EdgeIndex()]
	}))
	for edgeIndex := range isOnCycle {
		isOnCycle[edgeIndex] = isOnCycle[edgeIndex] && isThrough[edgeIndex]
	}
	return isOnCycle
}

// labelNodes labels the components of the directed edges for which getLink returns a link's edgeIndex and true.
func (n *network) labelNodes(getLink func(roadgraph.DirectedEdge) (int32, bool)) []int32 {
	return labelComponents(int(n.NodeCount), func(add func(int32, link)) {
		for directed := range roadgraph.DirectedEdge(2 * len(n.Edges)) {
			if edgeIndex, isLinked := getLink(directed); isLinked {
				add(n.GetStartNode(directed), link{vertex: n.GetEndNode(directed), edgeIndex: edgeIndex})
			}
		}
	})
}

// findEdgesInLargeComponents counts the largest component as large, whatever its length.
func (n *network) findEdgesInLargeComponents(componentsByNode []int32) []bool {
	lengthsM := make([]float32, n.NodeCount)
	isInside := func(edge roadgraph.Edge) bool {
		return componentsByNode[edge.Nodes[0]] == componentsByNode[edge.Nodes[1]]
	}
	for _, edge := range n.Edges {
		if isInside(edge) {
			lengthsM[componentsByNode[edge.Nodes[0]]] += edge.LengthM
		}
	}
	minLengthM := min(minComponentLengthM, slices.Max(lengthsM))
	isInLargeComponent := make([]bool, len(n.Edges))
	for edgeIndex, edge := range n.Edges {
		isInLargeComponent[edgeIndex] = isInside(edge) && lengthsM[componentsByNode[edge.Nodes[0]]] >= minLengthM
	}
	return isInLargeComponent
}
