// Package roadimport builds a road graph from OpenStreetMap and elevation data.
package roadimport

import (
	"cmp"
	"errors"
	"slices"

	"github.com/paulmach/orb/maptile"

	"camber/server/internal/elevation"
	"camber/server/internal/geo"
	"camber/server/internal/osm"
	"camber/server/internal/roadgraph"
)

// ErrNoRoads means that an extract has no paved road that is open to cars.
var ErrNoRoads = errors.New("the extract contains no drivable road")

const sortZoom = 16

type builder struct {
	roadgraph.Data
	scenery         sceneryRaster
	isBarrierByID   map[int64]bool
	nodeIndexesByID map[int64]int32
	roadIndexes     map[roadgraph.Road]int32
	// edgeWayIDs holds the OpenStreetMap way of each edge.
	edgeWayIDs []int64
}

type drivableWay struct {
	osm.Way
	road    roadgraph.Road
	quadkey uint64
}

// BuildGraph returns the road graph of extract.
func BuildGraph(extract *osm.Extract, terrain elevation.Model) (*roadgraph.Graph, error) {
	ways := selectDrivableWays(extract.Highways)
	if len(ways) == 0 {
		return nil, ErrNoRoads
	}
	b := &builder{
		scenery:         rasterizeScenery(extract),
		isBarrierByID:   map[int64]bool{},
		nodeIndexesByID: map[int64]int32{},
		roadIndexes:     map[roadgraph.Road]int32{},
	}
	for _, node := range extract.Nodes {
		if isBlockingBarrier(node.Tags) {
			b.isBarrierByID[node.ID] = true
		}
	}
	useCountsByNodeID := map[int64]int32{}
	for _, way := range ways {
		for _, nodeID := range way.NodeIDs {
			useCountsByNodeID[nodeID]++
		}
	}
	for _, way := range ways {
		b.splitWay(way, useCountsByNodeID)
	}
	b.addTurns(extract.Restrictions)
	b.addElevations(terrain)
	b.Places = collectPlaces(extract.Nodes, ways)
	return roadgraph.New(b.Data), nil
}

// selectDrivableWays also reverses each way that is one-way against its node order.
func selectDrivableWays(highways []osm.Way) []drivableWay {
	var ways []drivableWay
	for _, way := range highways {
		road, isDrivable := parseRoad(way.Tags)
		if !isDrivable {
			continue
		}
		if way.Tags["oneway"] == "-1" {
			way.NodeIDs, way.Line = slices.Clone(way.NodeIDs), slices.Clone(way.Line)
			slices.Reverse(way.NodeIDs)
			slices.Reverse(way.Line)
		}
		ways = append(ways, drivableWay{Way: way, road: road, quadkey: maptile.At(way.Line[0].ToOrb(), sortZoom).Quadkey()})
	}
	// Edges that a search visits together are then adjacent in memory.
	slices.SortFunc(ways, func(a, b drivableWay) int {
		getTier := func(way drivableWay) roadgraph.RoadClass { return max(way.road.Class, roadgraph.ClassTertiary) }
		return cmp.Or(cmp.Compare(getTier(a), getTier(b)), cmp.Compare(a.quadkey, b.quadkey))
	})
	return ways
}

// splitWay adds an edge between each two consecutive junctions or barriers of way. Bends are measured on the whole
// way, so that a side road in a curve does not remove curvature.
func (b *builder) splitWay(way drivableWay, useCountsByNodeID map[int64]int32) {
	bends := way.Line.FindBends()
	firstIndex, headingChangeDeg := 0, 0.0
	for index := 1; index < len(way.NodeIDs); index++ {
		if len(bends) > 0 && bends[0].PointIndex == index {
			headingChangeDeg, bends = headingChangeDeg+bends[0].AngleDeg, bends[1:]
		}
		nodeID := way.NodeIDs[index]
		if index == len(way.NodeIDs)-1 || useCountsByNodeID[nodeID] > 1 || b.isBarrierByID[nodeID] {
			b.addEdge(way, firstIndex, index, headingChangeDeg)
			firstIndex, headingChangeDeg = index, 0
		}
	}
}

func (b *builder) addEdge(way drivableWay, firstIndex, lastIndex int, headingChangeDeg float64) {
	line := way.Line[firstIndex : lastIndex+1].Measure()
	edge := roadgraph.Edge{
		Nodes:           [2]int32{b.getNodeIndex(way.NodeIDs[firstIndex]), b.getNodeIndex(way.NodeIDs[lastIndex])},
		RoadIndex:       b.getRoadIndex(way.road),
		FirstPointIndex: int32(len(b.Points)),
		PointCount:      int32(len(line.Points)),
		LengthM:         float32(line.LengthM()),
		DurationSeconds: float32(geo.EstimateDurationSeconds(headingChangeDeg, line.LengthM(), way.road.SpeedKmh)),
	}
	if !way.road.IsRoundabout && !way.road.IsLink {
		edge.HeadingChangeDeg = float32(headingChangeDeg)
	}
	if !way.road.IsTunnel {
		edge.ScenicScore = b.scenery.scoreLine(line)
	}
	for _, point := range line.Points {
		b.Points = append(b.Points, roadgraph.NewShapePoint(point))
	}
	b.Edges, b.edgeWayIDs = append(b.Edges, edge), append(b.edgeWayIDs, way.ID)
}

// getNodeIndex gives every edge at a barrier its own node, which disconnects them.
func (b *builder) getNodeIndex(nodeID int64) int32 {
	if _, isFound := b.nodeIndexesByID[nodeID]; !isFound || b.isBarrierByID[nodeID] {
		b.nodeIndexesByID[nodeID] = b.NodeCount
		b.NodeCount++
	}
	return b.nodeIndexesByID[nodeID]
}

func (b *builder) getRoadIndex(road roadgraph.Road) int32 {
	if _, isFound := b.roadIndexes[road]; !isFound {
		b.roadIndexes[road] = int32(len(b.Roads))
		b.Roads = append(b.Roads, road)
	}
	return b.roadIndexes[road]
}
