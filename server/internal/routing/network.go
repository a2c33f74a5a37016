package routing

import "camber/server/internal/roadgraph"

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
	throughArcs := n.findThroughArcs()
	isThrough := n.markEdges(throughArcs)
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
	n.isConnected, n.isOnCycle = n.findConnectedEdges(throughArcs), n.findCycleEdges(isThrough)
	return n
}
