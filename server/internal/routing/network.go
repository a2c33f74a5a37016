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

// throughZone is the zone of through roads, which every search may use.
const throughZone = noIndex

// network is a graph with what searches derive from it.
type network struct {
	*roadgraph.Graph
	arcs                     []arcWeights
	successors, predecessors roadgraph.Adjacency[transition]
	edgesByStartNode         roadgraph.Adjacency[roadgraph.DirectedEdge]
	// arcsByEdge holds the drivable arcs of each edge.
	arcsByEdge roadgraph.Adjacency[int32]
	// isConnected holds, per edge, whether a car can both reach and leave it.
	isConnected []bool
	// isOnCycle holds, per edge, whether it lies on a cycle of through roads. Other edges are sole access roads.
	isOnCycle []bool
	// cellsByNode identifies the raster cell of each node by one of the nodes in it.
	cellsByNode []int32
}

type transition struct {
	arc int32
	// zone repeats the zone of arc, which saves a cache miss for each side street that a search passes.
	zone int32
	cost float32
}

func newNetwork(graph *roadgraph.Graph) *network {
	n := &network{Graph: graph, arcs: make([]arcWeights, len(graph.Arcs)), edgesByStartNode: graph.GroupByStartNode()}
	isThrough := n.findThroughEdges()
	n.isConnected, n.isOnCycle = n.findConnectedEdges(), n.findCycleEdges(isThrough)
	n.cellsByNode = labelCells(graph)
	zonesByNode := n.labelZones(isThrough)
	for arc, directed := range graph.Arcs {
		n.arcs[arc] = weighArc(graph, directed)
		if !isThrough[directed.EdgeIndex()] {
			n.arcs[arc].zone = zonesByNode[graph.GetStartNode(directed)]
		}
	}
	n.successors = roadgraph.NewAdjacency(len(graph.Arcs), func(add func(int32, transition)) {
		for _, turn := range graph.Turns {
			add(turn.FromArc, transition{arc: turn.ToArc, zone: n.arcs[turn.ToArc].zone, cost: float32(turn.DelaySeconds)})
		}
	})
	n.predecessors = roadgraph.NewAdjacency(len(graph.Arcs), func(add func(int32, transition)) {
		for _, turn := range graph.Turns {
			add(turn.ToArc, transition{arc: turn.FromArc, zone: n.arcs[turn.FromArc].zone, cost: float32(turn.DelaySeconds)})
		}
	})
	n.arcsByEdge = roadgraph.NewAdjacency(len(graph.Edges), func(add func(int32, int32)) {
		for arc, directed := range graph.Arcs {
			if graph.IsDrivable(directed) {
				add(directed.EdgeIndex(), int32(arc))
			}
		}
	})
	return n
}

// findThroughEdges returns the edges that a car can drive and return to without a U-turn or a residential street.
func (n *network) findThroughEdges() []bool {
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
	isThrough := make([]bool, len(n.Edges))
	for arc, directed := range n.Arcs {
		if lengthsM[components[arc]] >= minThroughArcLengthM {
			isThrough[directed.EdgeIndex()] = true
		}
	}
	return isThrough
}

// labelZones groups the residential streets and dead ends that touch each other.
func (n *network) labelZones(isThrough []bool) []int32 {
	return n.labelNodes(func(directed roadgraph.DirectedEdge) (int32, bool) { return noIndex, !isThrough[directed.EdgeIndex()] })
}

func (n *network) findConnectedEdges() []bool {
	return n.findEdgesInLargeComponents(n.labelNodes(func(directed roadgraph.DirectedEdge) (int32, bool) {
		return noIndex, n.IsDrivable(directed)
	}))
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
