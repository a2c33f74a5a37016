package routing

import (
	"math"
	"slices"

	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
)

const (
	elevationStepM = 50
	// SRTM cells are wider than a road on a slope, so raw samples would add climb that is not there.
	smoothingRadiusSampleCount = 6
	maxProfileSampleCount      = 200
)

func (i *itinerary) buildElevationProfile() *ElevationProfile {
	if slices.ContainsFunc(i.shape, lacksElevation) {
		return nil
	}
	var elevationsM []float64
	for progressM := range i.line.Sample(elevationStepM) {
		elevationsM = append(elevationsM, interpolateElevationM(i.shape, i.line, progressM))
	}
	smoothedM := calculateMovingAverages(elevationsM)
	profile := &ElevationProfile{Samples: make([]ElevationSample, min(len(smoothedM), maxProfileSampleCount))}
	for index := 1; index < len(smoothedM); index++ {
		profile.GainM += max(0, smoothedM[index]-smoothedM[index-1])
	}
	profile.GainM = math.Round(profile.GainM)
	for index := range profile.Samples {
		fraction := float64(index) / float64(len(profile.Samples)-1)
		profile.Samples[index] = ElevationSample{
			RouteProgressM: math.Round(fraction * i.line.LengthM()),
			ElevationM:     math.Round(smoothedM[int(math.Round(fraction*float64(len(smoothedM)-1)))]),
		}
	}
	return profile
}

func lacksElevation(point roadgraph.ShapePoint) bool {
	return point.ElevationM == roadgraph.NoElevation
}

// interpolateElevationM returns the elevation at progressM along shape, whose geometry is line, or NoElevation.
func interpolateElevationM(shape []roadgraph.ShapePoint, line geo.MeasuredLine, progressM float64) float64 {
	index := max(line.FindIndex(progressM), 1)
	before, after := shape[index-1], shape[index]
	if lacksElevation(before) || lacksElevation(after) {
		return roadgraph.NoElevation
	}
	fraction := (progressM - line.DistancesM[index-1]) / max(line.DistancesM[index]-line.DistancesM[index-1], 1)
	return float64(before.ElevationM)*(1-fraction) + float64(after.ElevationM)*fraction
}

// calculateMovingAverages narrows its window towards the ends, which therefore keep their values.
func calculateMovingAverages(values []float64) []float64 {
	averages := make([]float64, len(values))
	for index := range values {
		radius := min(smoothingRadiusSampleCount, index, len(values)-1-index)
		for _, value := range values[index-radius : index+radius+1] {
			averages[index] += value / float64(2*radius+1)
		}
	}
	return averages
}
