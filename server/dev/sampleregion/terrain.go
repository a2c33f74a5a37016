package sampleregion

import (
	"math"
	"math/rand/v2"

	"github.com/paulmach/orb"

	"camber/server/internal/geo"
)

const (
	noiseSideLength = 64
	valleyFloorM    = 520
	maxReliefM      = 1000
)

// noiseField is tileable gradient noise from about -0.7 to 0.7.
type noiseField [noiseSideLength][noiseSideLength]orb.Point

func newNoiseField(random *rand.Rand) *noiseField {
	var gradients noiseField
	for index := range noiseSideLength * noiseSideLength {
		sine, cosine := math.Sincos(2 * math.Pi * random.Float64())
		gradients[index/noiseSideLength][index%noiseSideLength] = orb.Point{sine, cosine}
	}
	return &gradients
}

func (f *noiseField) getValue(point geo.Point, wavelengthM float64) float64 {
	eastM, northM := center.OffsetM(point)
	x, y := eastM/wavelengthM, northM/wavelengthM
	getWeight := func(offset float64) float64 { return 1 - offset*offset*(3-2*math.Abs(offset)) }
	value := 0.0
	for corner := range 4 {
		column, row := math.Floor(x)+float64(corner%2), math.Floor(y)+float64(corner/2)
		gradient := f[int(row)&(noiseSideLength-1)][int(column)&(noiseSideLength-1)]
		value += (gradient.X()*(x-column) + gradient.Y()*(y-row)) * getWeight(x-column) * getWeight(y-row)
	}
	return value
}

// terrain is ridged noise that sinks to a plain around each lake.
type terrain struct {
	noise       *noiseField
	lakeCenters []geo.Point
}

// getRuggedness returns 0 on a plain and 1 in the highest mountains.
func (t *terrain) getRuggedness(point geo.Point) float64 {
	const shoreWidthM = 3500
	ruggedness := min(1, 0.7+0.7*t.noise.getValue(point, 30000))
	for _, lakeCenter := range t.lakeCenters {
		if math.Abs(lakeCenter.Lat()-point.Lat()) < 0.04 {
			ruggedness *= math.Sin(math.Pi / 2 * min(1, max(0, math.Hypot(lakeCenter.OffsetM(point))-lakeRadiusM)/shoreWidthM))
		}
	}
	return ruggedness
}

func (t *terrain) GetElevationM(point geo.Point) (float64, bool) {
	relief := 0.25 + 0.3*t.noise.getValue(point, 17000)
	for wavelengthM, weight := 7000.0, 1.5; wavelengthM > 500; wavelengthM, weight = wavelengthM/2.3, weight/2.2 {
		relief += weight * math.Abs(t.noise.getValue(point, wavelengthM))
	}
	return valleyFloorM + maxReliefM*relief*t.getRuggedness(point), true
}

// newBlob returns an irregular outline with a mean radius of radiusM.
func (t *terrain) newBlob(blobCenter geo.Point, radiusM float64) orb.Polygon {
	const pointCount = 120
	var ring orb.Ring
	for index := range pointCount {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / pointCount)
		rim := blobCenter.Translate(radiusM*cosine, radiusM*sine)
		scale := 1 + t.noise.getValue(rim, 1.3*radiusM) + 0.3*t.noise.getValue(rim, 0.4*radiusM)
		ring = append(ring, blobCenter.Interpolate(rim, scale).ToOrb())
	}
	return orb.Polygon{append(ring, ring[0])}
}
