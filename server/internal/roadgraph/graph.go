// Package roadgraph holds the drivable road network and its file format.
package roadgraph

import (
	"math"
	"slices"

	"camber/server/internal/geo"
)

// RoadClass orders roads from the most to the least important.
type RoadClass uint8

// The values of RoadClass.
const (
	ClassMotorway RoadClass = iota
	ClassTrunk
	ClassPrimary
	ClassSecondary
	ClassTertiary
	ClassUnclassified
	ClassResidential
	ClassDestinationOnly
	ClassCount
)

// IsLocal reports whether a route may use the class only to leave its start and to reach its end.
func (c RoadClass) IsLocal() bool { return c >= ClassResidential }

// Road holds the attributes that edges share.
type Road struct {
	Name     string
	Class    RoadClass
	SpeedKmh float64
	// IsOneWay means that an edge is drivable only from its first point to its last.
	IsOneWay     bool
	IsRoundabout bool
	IsLink       bool
	IsTunnel     bool
	IsBridge     bool
	IsSeasonal   bool
	// ClosedPeriod can be empty even if IsSeasonal is set.
	ClosedPeriod string
}

// Edge is the part of a road between two nodes, which are junctions or way ends.
type Edge struct {
	Nodes            [2]int32
	RoadIndex        int32
	FirstPointIndex  int32
	PointCount       int32
	LengthM          float32
	HeadingChangeDeg float32
	DurationSeconds  float32
	ScenicScore      float32
}

// NoElevation is the ElevationM of a ShapePoint outside the elevation data.
const NoElevation = math.MinInt16

const coordinateScale = 1e6

// ShapePoint is a point of an edge, in millionths of a degree.
type ShapePoint struct {
	LatE6, LonE6 int32
	ElevationM   int16
}

// NewShapePoint returns point without elevation.
func NewShapePoint(point geo.Point) ShapePoint {
	return ShapePoint{
		LatE6:      int32(math.Round(point.Lat() * coordinateScale)),
		LonE6:      int32(math.Round(point.Lon() * coordinateScale)),
		ElevationM: NoElevation,
	}
}

// ToPoint returns p in degrees.
func (p ShapePoint) ToPoint() geo.Point {
	return geo.Point{float64(p.LatE6) / coordinateScale, float64(p.LonE6) / coordinateScale}
}

// ToLine returns shape in degrees.
func ToLine(shape []ShapePoint) geo.Line {
	line := make(geo.Line, len(shape))
	for index, point := range shape {
		line[index] = point.ToPoint()
	}
	return line
}

// DirectedEdge is twice an edge's index, plus 1 for travel from its last point to its first.
type DirectedEdge int32

// EdgeIndex returns the index in Data.Edges.
func (d DirectedEdge) EdgeIndex() int32 { return int32(d >> 1) }

// IsReversed reports whether d runs against the order of the edge's points.
func (d DirectedEdge) IsReversed() bool { return d&1 == 1 }

// Reverse returns the opposite direction of the same edge.
func (d DirectedEdge) Reverse() DirectedEdge { return d ^ 1 }

// Turn is a permitted move from the end of one arc onto another.
type Turn struct {
	FromArc, ToArc int32
	DelaySeconds   uint8
}

// Data is the content of a graph file.
type Data struct {
	NodeCount int32
	Roads     []Road
	Edges     []Edge
	Points    []ShapePoint
	// Arcs are the states of a search. Arc n is DirectedEdge n for n < 2*len(Edges). Each later arc is a copy that
	// stands for a directed edge reached along the via ways of a turn restriction.
	Arcs   []DirectedEdge
	Turns  []Turn
	Places []Place
}

// GetRoad returns the attributes of the edge of directed.
func (d *Data) GetRoad(directed DirectedEdge) *Road {
	return &d.Roads[d.Edges[directed.EdgeIndex()].RoadIndex]
}

// IsDrivable reports whether directed respects a one-way road.
func (d *Data) IsDrivable(directed DirectedEdge) bool {
	return !directed.IsReversed() || !d.GetRoad(directed).IsOneWay
}

// GetStartNode returns the node at which directed starts.
func (d *Data) GetStartNode(directed DirectedEdge) int32 {
	return d.Edges[directed.EdgeIndex()].Nodes[directed&1]
}

// GetEndNode returns the node at which directed ends.
func (d *Data) GetEndNode(directed DirectedEdge) int32 { return d.GetStartNode(directed.Reverse()) }

// GetShape returns the points of an edge in stored order, without copying them.
func (d *Data) GetShape(edgeIndex int32) []ShapePoint {
	edge := &d.Edges[edgeIndex]
	return d.Points[edge.FirstPointIndex:][:edge.PointCount]
}

// GetLine returns the geometry of directed in the order of travel.
func (d *Data) GetLine(directed DirectedEdge) geo.Line {
	line := ToLine(d.GetShape(directed.EdgeIndex()))
	if directed.IsReversed() {
		slices.Reverse(line)
	}
	return line
}

// getStartBearingDeg returns the direction in which directed leaves its start node.
func (d *Data) getStartBearingDeg(directed DirectedEdge) float64 {
	// Mappers flare the last metres of a road, so the first segment alone misstates the angle of a junction.
	const minBaselineM = 15
	shape := d.GetShape(directed.EdgeIndex())
	startIndex, step := 0, 1
	if directed.IsReversed() {
		startIndex, step = len(shape)-1, -1
	}
	var eastM, northM float64
	for offset := 1; offset < len(shape) && math.Hypot(eastM, northM) < minBaselineM; offset++ {
		eastM, northM = shape[startIndex].ToPoint().OffsetM(shape[startIndex+offset*step].ToPoint())
	}
	return math.Atan2(eastM, northM) * 180 / math.Pi
}

// GetTurnDeg returns the heading change from the end of from onto to, positive to the right.
func (d *Data) GetTurnDeg(from, to DirectedEdge) float64 {
	return geo.CalculateTurnDeg(d.getStartBearingDeg(from.Reverse())+180, d.getStartBearingDeg(to))
}

// GroupByStartNode returns the directed edges that start at each node, drivable or not.
func (d *Data) GroupByStartNode() Adjacency[DirectedEdge] {
	return NewAdjacency(int(d.NodeCount), func(add func(int32, DirectedEdge)) {
		for directed := range DirectedEdge(2 * len(d.Edges)) {
			add(d.GetStartNode(directed), directed)
		}
	})
}
