package geo

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

const (
	// Lateral deviations below noiseToleranceM are mapping or GPS noise.
	noiseToleranceM = 4

	// A near-right angle between two straight legs is a junction turn. A hairpin has short legs or a larger angle.
	minCornerDeg  = 70
	maxCornerDeg  = 115
	minCornerLegM = 40

	maxScoreDegPerKm     = 750
	defaultSpeedKmh      = 72
	delaySecondsPerDeg   = 0.07
	kmhPerMeterPerSecond = 3.6
)

// Bend is a heading change at one point of a line.
type Bend struct {
	PointIndex int
	AngleDeg   float64
}

// FindBends returns the absolute heading changes of l, without noise and junction turns.
func (l Line) FindBends() []Bend {
	projected := l.projectToMeters()
	indexes := findSignificantIndexes(projected, noiseToleranceM)
	bends := make([]Bend, 0, len(indexes))
	for index := 1; index < len(indexes)-1; index++ {
		previous, vertex, next := projected[indexes[index-1]], projected[indexes[index]], projected[indexes[index+1]]
		angleDeg := calculateDeflectionDeg(previous, vertex, next)
		isCorner := angleDeg >= minCornerDeg && angleDeg <= maxCornerDeg &&
			min(planar.Distance(previous, vertex), planar.Distance(vertex, next)) >= minCornerLegM
		if !isCorner {
			bends = append(bends, Bend{PointIndex: indexes[index], AngleDeg: angleDeg})
		}
	}
	return bends
}

func calculateDeflectionDeg(previous, vertex, next orb.Point) float64 {
	inX, inY, outX, outY := vertex.X()-previous.X(), vertex.Y()-previous.Y(), next.X()-vertex.X(), next.Y()-vertex.Y()
	return math.Abs(math.Atan2(inX*outY-inY*outX, inX*outX+inY*outY)) * 180 / math.Pi
}

// SumHeadingChangeDeg returns the total angle of the bends of l.
func (l Line) SumHeadingChangeDeg() float64 {
	totalDeg := 0.0
	for _, bend := range l.FindBends() {
		totalDeg += bend.AngleDeg
	}
	return totalDeg
}

// ScoreCurviness maps heading change per km to 0–100. The square root spreads ordinary roads over the lower half
// and leaves the upper half to mountain roads.
func ScoreCurviness(headingChangeDeg, lengthM float64) float64 {
	if lengthM <= 0 {
		return 0
	}
	return 100 * math.Sqrt(min(1, headingChangeDeg/(lengthM/1000)/maxScoreDegPerKm))
}

// EstimateDurationSeconds returns the time to drive lengthM at speedKmh on the straights, slowing for the bends.
func EstimateDurationSeconds(headingChangeDeg, lengthM, speedKmh float64) float64 {
	return lengthM/(speedKmh/kmhPerMeterPerSecond) + headingChangeDeg*delaySecondsPerDeg
}

// DrivingStats are the figures that a geometry gives without road data.
type DrivingStats struct {
	DistanceKm     float64
	DurationMin    float64
	CurvinessScore int
}

// CalculateDrivingStats returns the figures of l, driven as a country road.
func (l Line) CalculateDrivingStats() DrivingStats {
	lengthM, headingChangeDeg := l.LengthM(), l.SumHeadingChangeDeg()
	return DrivingStats{
		DistanceKm:     lengthM / 1000,
		DurationMin:    EstimateDurationSeconds(headingChangeDeg, lengthM, defaultSpeedKmh) / 60,
		CurvinessScore: int(math.Round(ScoreCurviness(headingChangeDeg, lengthM))),
	}
}
