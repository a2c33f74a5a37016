package roadimport

import (
	"math"
	"slices"

	"camber/server/internal/elevation"
	"camber/server/internal/roadgraph"
)

// addElevations samples terrain at every point, then replaces the terrain above tunnels and below bridges by a
// constant grade between their ends.
func (b *builder) addElevations(terrain elevation.Model) {
	for index, point := range b.Points {
		if elevationM, isFound := terrain.GetElevationM(point.ToPoint()); isFound {
			b.Points[index].ElevationM = int16(math.Round(elevationM))
		}
	}
	edgesByStartNode := b.GroupByStartNode()
	for edgeIndex := range int32(len(b.Edges)) {
		forward := roadgraph.DirectedEdge(2 * edgeIndex)
		if b.isOnGround(forward) {
			continue
		}
		startM, hasStart := b.estimateStartElevationM(forward, &edgesByStartNode, terrain)
		endM, hasEnd := b.estimateStartElevationM(forward.Reverse(), &edgesByStartNode, terrain)
		if !hasStart || !hasEnd {
			continue
		}
		line, shape := b.GetLine(forward).Measure(), b.GetShape(edgeIndex)
		for index, distanceM := range line.DistancesM {
			shape[index].ElevationM = int16(math.Round(startM + (endM-startM)*distanceM/max(line.LengthM(), 1)))
		}
	}
}

func (b *builder) isOnGround(directed roadgraph.DirectedEdge) bool {
	road := b.GetRoad(directed)
	return !road.IsTunnel && !road.IsBridge
}

// estimateStartElevationM returns the elevation of the start node of a tunnel or bridge edge. A structure can consist
// of many edges, so it weights the nodes where the structure meets the ground by inverse distance, which is linear
// interpolation if there are two.
func (b *builder) estimateStartElevationM(
	directed roadgraph.DirectedEdge, edgesByStartNode *roadgraph.Adjacency[roadgraph.DirectedEdge], terrain elevation.Model,
) (float64, bool) {
	const minDistanceM = 0.001
	var weightedSumM, totalWeight float64
	distancesByNode := map[int32]float64{b.GetStartNode(directed): minDistanceM}
	for queue := []int32{b.GetStartNode(directed)}; len(queue) > 0; queue = queue[1:] {
		exits, distanceM := edgesByStartNode.Get(queue[0]), distancesByNode[queue[0]]
		if len(exits) == 1 || slices.ContainsFunc(exits, b.isOnGround) {
			if elevationM, isFound := terrain.GetElevationM(b.GetLine(exits[0])[0]); isFound {
				weightedSumM, totalWeight = weightedSumM+elevationM/distanceM, totalWeight+1/distanceM
			}
			continue
		}
		for _, exit := range exits {
			if node := b.GetEndNode(exit); distancesByNode[node] == 0 {
				distancesByNode[node] = distanceM + float64(b.Edges[exit.EdgeIndex()].LengthM)
				queue = append(queue, node)
			}
		}
	}
	return weightedSumM / totalWeight, totalWeight > 0
}
