package routeline

import (
	"math"
	"sort"
)

const (
	maxGraphIntervalCount = 200
	gainSpacingM          = 100
	// A rise or fall counts once it exceeds gainThresholdM, which excludes GPS noise.
	gainThresholdM = 8
	minElevationM  = -500
	maxElevationM  = 9000
)

// elevationProfile holds known elevations at ascending distances along a line.
type elevationProfile struct {
	distancesM  []float64
	elevationsM []float64
}

func newEvenProfile(elevationsM []float64, lengthM float64) elevationProfile {
	distancesM := make([]float64, len(elevationsM))
	for index := range distancesM {
		distancesM[index] = lengthM * float64(index) / float64(len(elevationsM)-1)
	}
	return elevationProfile{distancesM: distancesM, elevationsM: elevationsM}
}

// newMeasuredProfile keeps the plausible values of elevationsM. It reports false if they cover less than half of the
// points or are all 0, which is how some planners write an unknown elevation.
func newMeasuredProfile(distancesM, elevationsM []float64) (elevationProfile, bool) {
	var profile elevationProfile
	hasNonZeroValue := false
	for index, elevationM := range elevationsM {
		if elevationM >= minElevationM && elevationM <= maxElevationM {
			profile.distancesM = append(profile.distancesM, distancesM[index])
			profile.elevationsM = append(profile.elevationsM, elevationM)
			hasNonZeroValue = hasNonZeroValue || elevationM != 0
		}
	}
	return profile, hasNonZeroValue && 2*len(profile.elevationsM) > len(distancesM)
}

func (p elevationProfile) interpolateElevationM(distanceM float64) float64 {
	index := min(sort.SearchFloat64s(p.distancesM, distanceM), len(p.distancesM)-1)
	if index == 0 || distanceM >= p.distancesM[index] {
		return p.elevationsM[index]
	}
	fraction := (distanceM - p.distancesM[index-1]) / (p.distancesM[index] - p.distancesM[index-1])
	return p.elevationsM[index-1] + fraction*(p.elevationsM[index]-p.elevationsM[index-1])
}

// resample returns elevations from fromM to toM at equal distances of about spacingM.
func (p elevationProfile) resample(fromM, toM, spacingM float64) []float64 {
	intervalCount := max(1, int(math.Round((toM-fromM)/spacingM)))
	elevationsM := make([]float64, intervalCount+1)
	for index := range elevationsM {
		elevationsM[index] = math.Round(p.interpolateElevationM(fromM + (toM-fromM)*float64(index)/float64(intervalCount)))
	}
	return elevationsM
}

func (p elevationProfile) resampleForGraph(fromM, toM float64) []float64 {
	return p.resample(fromM, toM, max(gainSpacingM, (toM-fromM)/maxGraphIntervalCount))
}

func sumGainM(elevationsM []float64) float64 {
	gainM, referenceM := 0.0, elevationsM[0]
	for _, elevationM := range elevationsM {
		if math.Abs(elevationM-referenceM) > gainThresholdM {
			gainM += max(0, elevationM-referenceM)
			referenceM = elevationM
		}
	}
	return gainM
}
