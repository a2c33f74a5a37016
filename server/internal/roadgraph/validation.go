package roadgraph

import (
	"errors"
	"fmt"
	"math"
	"slices"

	"camber/server/internal/geo"
)

// maxRoundingErrorM is how much storing one point can change the length of an edge.
const maxRoundingErrorM = 1

// validate checks every index and range that the users of a Graph rely on.
func (d *Data) validate() error {
	if len(d.Edges) == 0 || len(d.Arcs) < 2*len(d.Edges) || int(d.NodeCount) > 2*len(d.Edges) {
		return fmt.Errorf("inconsistent counts: %d nodes, %d edges, %d arcs", d.NodeCount, len(d.Edges), len(d.Arcs))
	}
	for index, directed := range d.Arcs {
		if !isIndex(directed.EdgeIndex(), len(d.Edges)) || (index < 2*len(d.Edges) && int(directed) != index) {
			return fmt.Errorf("arc %d is out of range", index)
		}
	}
	return errors.Join(
		validateEach("road", d.Roads, func(road Road) bool { return road.Class < ClassCount }),
		validateEach("point", d.Points, func(point ShapePoint) bool { return isValidPoint(point.ToPoint()) }),
		validateEach("place", d.Places, func(place Place) bool { return isValidPoint(place.Point) }),
		validateEach("edge", d.Edges, func(edge Edge) bool { return d.isValidEdge(edge) && d.hasValidLength(edge) }),
		validateEach("turn", d.Turns, func(turn Turn) bool {
			return isIndex(turn.FromArc, len(d.Arcs)) && isIndex(turn.ToArc, len(d.Arcs))
		}),
	)
}

func validateEach[T any](itemName string, items []T, isValid func(T) bool) error {
	if index := slices.IndexFunc(items, func(item T) bool { return !isValid(item) }); index >= 0 {
		return fmt.Errorf("%s %d is out of range", itemName, index)
	}
	return nil
}

func (d *Data) isValidEdge(edge Edge) bool {
	return isIndex(edge.Nodes[0], int(d.NodeCount)) && isIndex(edge.Nodes[1], int(d.NodeCount)) &&
		isIndex(edge.RoadIndex, len(d.Roads)) &&
		edge.FirstPointIndex >= 0 && edge.PointCount >= 2 && int(edge.FirstPointIndex)+int(edge.PointCount) <= len(d.Points) &&
		isMagnitude(edge.HeadingChangeDeg) && isMagnitude(edge.DurationSeconds) &&
		edge.ScenicScore >= 0 && edge.ScenicScore <= 100
}

// hasValidLength also bounds the work of indexing an edge, which is in proportion to the length of its geometry.
func (d *Data) hasValidLength(edge Edge) bool {
	shapeLengthM := ToLine(d.Points[edge.FirstPointIndex:][:edge.PointCount]).LengthM()
	return math.Abs(shapeLengthM-float64(edge.LengthM)) <= maxRoundingErrorM*float64(edge.PointCount)
}

func isIndex(index int32, length int) bool { return index >= 0 && int(index) < length }

func isMagnitude(value float32) bool { return value >= 0 && value <= math.MaxFloat32 }

func isValidPoint(point geo.Point) bool {
	return math.Abs(point.Lat()) <= 90 && math.Abs(point.Lon()) <= 180
}
