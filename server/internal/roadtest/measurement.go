package roadtest

import (
	"math"
	"math/rand/v2"
	"slices"

	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
)

// ChooseRoadPoints returns the midpoints of pointCount random edges of any class. The choice is the same on every run.
func ChooseRoadPoints(graph *roadgraph.Graph, pointCount int) []geo.Point {
	random := rand.New(rand.NewPCG(1, 2))
	points := make([]geo.Point, pointCount)
	for index := range points {
		line := graph.GetLine(roadgraph.DirectedEdge(random.IntN(2 * len(graph.Edges)))).Measure()
		points[index] = line.PointAt(line.LengthM() / 2)
	}
	return points
}

// MeasureRepeatedShare returns the share of line, access roads included, that runs along an earlier segment of it.
func MeasureRepeatedShare(line geo.Line) float64 {
	distinctM := 0.0
	for _, lengthM := range measureSegments(line) {
		distinctM += lengthM
	}
	return max(0, 1-distinctM/line.LengthM())
}

// MeasureOverlapShare returns the length that two lines share, relative to the shorter one.
func MeasureOverlapShare(a, b geo.Line) float64 {
	sharedM, lengthsM := 0.0, measureSegments(a)
	for segment := range measureSegments(b) {
		sharedM += lengthsM[segment]
	}
	return sharedM / min(a.LengthM(), b.LengthM())
}

// measureSegments returns the length of each distinct segment of line, regardless of direction.
func measureSegments(line geo.Line) map[[2]geo.Point]float64 {
	lengthsM := map[[2]geo.Point]float64{}
	for index := 1; index < len(line); index++ {
		from, to := line[index-1], line[index]
		if slices.Compare(from[:], to[:]) > 0 {
			from, to = to, from
		}
		lengthsM[[2]geo.Point{from, to}] = from.DistanceM(to)
	}
	return lengthsM
}

// GetPercentile returns the nearest-rank percentile of values, or NaN if there are none.
func GetPercentile(values []float64, percent float64) float64 {
	if len(values) == 0 {
		return math.NaN()
	}
	return slices.Sorted(slices.Values(values))[int(math.Ceil(percent/100*float64(len(values))))-1]
}
