package geo

import (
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
