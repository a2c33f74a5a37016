package routing

import (
	"math"
	"slices"

	"camber/server/internal/roadgraph"
)

const (
	elevationStepM = 50
	// SRTM cells are wider than a road on a slope, so raw samples would add climb that is not there.
	smoothingRadiusSampleCount = 6
	maxProfileSampleCount      = 200
)

func (i *itinerary) buildElevationProfile() *ElevationProfile {
	if slices.Contains(i.elevationsM, roadgraph.NoElevation) {
		return nil
	}
	smoothedM := calculateMovingAverages(i.sampleElevationsM())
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

func (i *itinerary) sampleElevationsM() []float64 {
	var elevationsM []float64
	for progressM := range i.line.Sample(elevationStepM) {
		index := max(i.line.FindIndex(progressM), 1)
		beforeM, afterM := i.line.DistancesM[index-1], i.line.DistancesM[index]
		fraction := (progressM - beforeM) / max(afterM-beforeM, 1)
		elevationsM = append(elevationsM, float64(i.elevationsM[index-1])*(1-fraction)+float64(i.elevationsM[index])*fraction)
	}
	return elevationsM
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
