package geo

import (
	"iter"
	"math"
	"sort"

	"github.com/paulmach/orb"
)

// Line is a polyline. A []Point is assignable to it and from it.
type Line []Point

// LengthM returns the sum of the segment lengths.
func (l Line) LengthM() float64 {
	lengthM := 0.0
	for index := 1; index < len(l); index++ {
		lengthM += l[index-1].DistanceM(l[index])
	}
	return lengthM
}

// ToOrb returns l in orb's [lon, lat] order.
func (l Line) ToOrb() orb.LineString {
	lineString := make(orb.LineString, len(l))
	for index, point := range l {
		lineString[index] = point.ToOrb()
	}
	return lineString
}

// Bounds returns the corners of the bounding box of l, which must not be empty.
func (l Line) Bounds() (southWest, northEast Point) {
	bound := l.ToOrb().Bound()
	return Point{bound.Bottom(), bound.Left()}, Point{bound.Top(), bound.Right()}
}

// MeasuredLine is a non-empty line that can be addressed by distance from its start.
type MeasuredLine struct {
	Points Line
	// DistancesM holds the cumulative distance at each of Points.
	DistancesM []float64
}

// Measure returns l with its cumulative distances.
func (l Line) Measure() MeasuredLine {
	distancesM := make([]float64, len(l))
	for index := 1; index < len(l); index++ {
		distancesM[index] = distancesM[index-1] + l[index-1].DistanceM(l[index])
	}
	return MeasuredLine{Points: l, DistancesM: distancesM}
}

// LengthM returns the distance at the last point.
func (m MeasuredLine) LengthM() float64 { return m.DistancesM[len(m.DistancesM)-1] }

// FindIndex returns the index of the first point at or after distanceM, or of the last point.
func (m MeasuredLine) FindIndex(distanceM float64) int {
	return min(sort.SearchFloat64s(m.DistancesM, distanceM), len(m.Points)-1)
}

// PointAt returns the point at distanceM, which is clamped to the line.
func (m MeasuredLine) PointAt(distanceM float64) Point {
	index := m.FindIndex(distanceM)
	if index == 0 || distanceM >= m.DistancesM[index] {
		return m.Points[index]
	}
	fraction := (distanceM - m.DistancesM[index-1]) / (m.DistancesM[index] - m.DistancesM[index-1])
	return m.Points[index-1].Interpolate(m.Points[index], fraction)
}

// Slice returns the part from fromM to toM, with interpolated ends. fromM must not exceed toM.
func (m MeasuredLine) Slice(fromM, toM float64) Line {
	part := Line{m.PointAt(fromM)}
	for index, endIndex := m.FindIndex(fromM), m.FindIndex(toM); index < endIndex; index++ {
		if m.DistancesM[index] > max(fromM, 0) {
			part = append(part, m.Points[index])
		}
	}
	return append(part, m.PointAt(toM))
}

// Project returns the distance along the line of its nearest approach to point, and the distance from there to point.
func (m MeasuredLine) Project(point Point) (progressM, distanceM float64) {
	distanceM = math.Hypot(point.OffsetM(m.Points[0]))
	for index := 1; index < len(m.Points); index++ {
		fromX, fromY := point.OffsetM(m.Points[index-1])
		toX, toY := point.OffsetM(m.Points[index])
		deltaX, deltaY := toX-fromX, toY-fromY
		if deltaX == 0 && deltaY == 0 {
			continue
		}
		fraction := min(1, max(0, -(fromX*deltaX+fromY*deltaY)/(deltaX*deltaX+deltaY*deltaY)))
		if segmentDistanceM := math.Hypot(fromX+deltaX*fraction, fromY+deltaY*fraction); segmentDistanceM < distanceM {
			progressM = m.DistancesM[index-1] + fraction*(m.DistancesM[index]-m.DistancesM[index-1])
			distanceM = segmentDistanceM
		}
	}
	return progressM, distanceM
}

// Sample yields evenly spaced distances, at most maxStepM apart and including both ends, with their points.
func (m MeasuredLine) Sample(maxStepM float64) iter.Seq2[float64, Point] {
	return func(yield func(float64, Point) bool) {
		stepCount := max(1, math.Ceil(m.LengthM()/maxStepM))
		for step := 0.0; step <= stepCount; step++ {
			distanceM := m.LengthM() * step / stepCount
			if !yield(distanceM, m.PointAt(distanceM)) {
				return
			}
		}
	}
}
