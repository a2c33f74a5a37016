package roadgraph

import (
	"camber/server/internal/geo"
)

const (
	edgeCellSizeDeg = 0.005
	// An edge is indexed at points this far apart, so a query widens its radius by half of it.
	edgeSampleStepM      = 100
	initialSearchRadiusM = 100
)

// Graph is the road network of one region with its spatial indexes. It is immutable.
type Graph struct {
	Data
	PlaceIndex
	// SouthWest and NorthEast are the corners of the bounding box of all edges.
	SouthWest, NorthEast geo.Point
	edgeGrid             geo.Grid[DirectedEdge]
}

// New indexes data, which must have at least one edge.
func New(data Data) *Graph {
	graph := &Graph{Data: data, PlaceIndex: NewPlaceIndex(data.Places), edgeGrid: geo.NewGrid[DirectedEdge](edgeCellSizeDeg)}
	graph.SouthWest, graph.NorthEast = data.GetLine(0).Bounds()
	for edgeIndex := range data.Edges {
		forward := DirectedEdge(2 * edgeIndex)
		line := data.GetLine(forward)
		for _, point := range line.Measure().Sample(edgeSampleStepM) {
			graph.edgeGrid.Add(point, forward)
		}
		graph.SouthWest, graph.NorthEast = append(line, graph.SouthWest, graph.NorthEast).Bounds()
	}
	return graph
}

// EdgePosition is a position on an edge.
type EdgePosition struct {
	// Edge is not reversed.
	Edge    DirectedEdge
	OffsetM float64
	// DistanceM is the distance to the point that was searched for.
	DistanceM float64
}

// FindNearestEdge returns the position nearest to point, within maxDistanceM, on an edge that isAccepted accepts.
func (g *Graph) FindNearestEdge(point geo.Point, maxDistanceM float64, isAccepted func(DirectedEdge) bool) (EdgePosition, bool) {
	nearest := EdgePosition{DistanceM: maxDistanceM}
	isVisited := map[DirectedEdge]bool{}
	for radiusM := float64(initialSearchRadiusM); ; radiusM *= 3 {
		for edge := range g.edgeGrid.ListNear(point, min(radiusM, nearest.DistanceM)+edgeSampleStepM/2) {
			if isVisited[edge] || !isAccepted(edge) {
				continue
			}
			isVisited[edge] = true
			if offsetM, distanceM := g.GetLine(edge).Measure().Project(point); distanceM < nearest.DistanceM {
				nearest = EdgePosition{Edge: edge, OffsetM: offsetM, DistanceM: distanceM}
			}
		}
		if nearest.DistanceM <= radiusM {
			return nearest, nearest.DistanceM < maxDistanceM
		}
	}
}
