package geo_test

import (
	"math"
	"math/rand/v2"
	"testing"

	orbgeo "github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"

	"camber/server/internal/geo"
	"camber/server/internal/roadtest"
)

var getPoint = roadtest.GetPoint

func TestShortDistanceAgreesWithHaversine(t *testing.T) {
	from, to := getPoint(0, 0), getPoint(180, 250)

	assert.InDelta(t, orbgeo.DistanceHaversine(from.ToOrb(), to.ToOrb()), from.DistanceM(to), 1e-5)
}

func TestInterpolateCrossesAntimeridian(t *testing.T) {
	assert.InDelta(t, -179.5, geo.Point{0, 179}.Interpolate(geo.Point{0, -179}, 0.75).Lon(), 1e-9)
}

func TestSliceInterpolatesEndsAndKeepsCorner(t *testing.T) {
	line := geo.Line{getPoint(0, 0), getPoint(1000, 0), getPoint(1000, 1000)}

	actual := line.Measure().Slice(400, 1250)

	assert.InDelta(t, 850, actual.LengthM(), 0.01)
	assert.Equal(t, line[1:2], actual[1:len(actual)-1])
}

func TestSliceClampsToLine(t *testing.T) {
	line := geo.Line{getPoint(0, 0), getPoint(1000, 0)}

	assert.Equal(t, line, line.Measure().Slice(-5, 5000))
}

func TestProjectReturnsNearestApproach(t *testing.T) {
	line := geo.Line{getPoint(0, 0), getPoint(1000, 0), getPoint(1000, 0), getPoint(1000, 1000)}

	progressM, distanceM := line.Measure().Project(getPoint(1040, 300))

	assert.InDelta(t, 1300, progressM, 1)
	assert.InDelta(t, 40, distanceM, 1)
}

func TestSimplifyToCountKeepsBothEnds(t *testing.T) {
	line := roadtest.NewWindingLine(getPoint(0, 0), getPoint(20000, 0), 50)

	actual := line.SimplifyToCount(40)

	assert.Len(t, actual, 40)
	assert.Equal(t, geo.Line{line[0], line[len(line)-1]}, geo.Line{actual[0], actual[39]})
}

func TestSimplifyStaysWithinToleranceAcrossWindows(t *testing.T) {
	line := roadtest.NewWindingLine(getPoint(0, 0), getPoint(40000, 0), 50)

	actual := line.Simplify(10).Measure()

	assert.Less(t, len(actual.Points), len(line)*2/3)
	for _, point := range line {
		_, distanceM := actual.Project(point)
		assert.Less(t, distanceM, 10.1)
	}
}

func TestCurvinessIgnoresStreetCorners(t *testing.T) {
	var staircase geo.Line
	for block := range 20 {
		staircase = append(staircase, getPoint(float64(block*80), float64(block*80)), getPoint(float64(block*80+80), float64(block*80)))
	}

	assert.Zero(t, staircase.CalculateDrivingStats().CurvinessScore)
}

func TestCurvinessIgnoresMappingNoise(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	var line geo.Line
	for index := range 300 {
		line = append(line, getPoint(float64(index*10), 3*random.Float64()))
	}

	assert.Zero(t, line.CalculateDrivingStats().CurvinessScore)
}

func TestCurvinessCountsHairpin(t *testing.T) {
	line := geo.Line{getPoint(-300, -10)}
	for step := range 9 {
		sine, cosine := math.Sincos(math.Pi * float64(step) / 8)
		line = append(line, getPoint(10*sine, -10*cosine))
	}

	assert.InDelta(t, 180, append(line, getPoint(-300, 10)).SumHeadingChangeDeg(), 5)
}

func TestTighterCurvesScoreHigherAndDriveSlower(t *testing.T) {
	gentle := roadtest.NewWindingLine(getPoint(0, 0), getPoint(8000, 0), 40).CalculateDrivingStats()
	tight := roadtest.NewWindingLine(getPoint(0, 0), getPoint(8000, 0), 80).CalculateDrivingStats()

	assert.IsIncreasing(t, []int{0, gentle.CurvinessScore, tight.CurvinessScore, 100})
	assert.Less(t, tight.DistanceKm/tight.DurationMin, gentle.DistanceKm/gentle.DurationMin)
}

func TestLineWithoutLengthHasZeroStats(t *testing.T) {
	for _, line := range []geo.Line{nil, {getPoint(0, 0)}, {getPoint(0, 0), getPoint(0, 0), getPoint(0, 0)}} {
		assert.Zero(t, line.CalculateDrivingStats())
	}
}
