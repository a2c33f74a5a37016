package drivesession

import (
	"slices"
	"time"

	"camber/server/internal/apimodel"
)

const (
	maxClockOffset  = 15 * time.Minute
	clockOffsetStep = 2 * time.Second
	probeCount      = 100
	matchRadiusM    = 150
	// Different drives can share a few hundred metres, such as the street at their start.
	minDuplicateDistanceKm = 0.5
)

// calculateDuplicateDistanceKm returns the distance of t that one of others recorded at the same position and time.
// An overlap in time alone is no duplicate, because a wrong clock can date two different drives alike.
func (t track) calculateDuplicateDistanceKm(others []track) float64 {
	isDuplicate := make([]bool, len(t))
	for _, other := range others {
		clockOffset := other.estimateClockOffset(t.selectProbes())
		for index, sample := range t {
			isDuplicate[index] = isDuplicate[index] || other.calculateProximityM(sample, clockOffset) > 0
		}
	}
	var distanceKm float64
	for index := range t {
		if isDuplicate[index] {
			distanceKm += t.calculateStepDistanceKm(index)
		}
	}
	if distanceKm < minDuplicateDistanceKm {
		return 0
	}
	return distanceKm
}

// selectProbes returns about probeCount samples at equal distances, so that time spent parked has no weight.
func (t track) selectProbes() []apimodel.Sample {
	var probes []apimodel.Sample
	spacingKm := t.calculateDistanceKm() / probeCount
	var distanceSinceProbeKm float64
	for index, sample := range t {
		distanceSinceProbeKm += t.calculateStepDistanceKm(index)
		if distanceSinceProbeKm > spacingKm {
			probes = append(probes, sample)
			distanceSinceProbeKm = 0
		}
	}
	return probes
}

// estimateClockOffset returns the offset that, added to the times of probes, aligns them best with t.
func (t track) estimateClockOffset(probes []apimodel.Sample) time.Duration {
	var bestOffset time.Duration
	var bestScore float64
	for offset := -maxClockOffset; offset <= maxClockOffset; offset += clockOffsetStep {
		var score float64
		for _, probe := range probes {
			score += t.calculateProximityM(probe, offset)
		}
		if score > bestScore {
			bestOffset, bestScore = offset, score
		}
	}
	return bestOffset
}

// calculateProximityM returns how far within matchRadiusM of sample t was at the time of sample plus clockOffset, or
// 0 if it was further away or not recording.
func (t track) calculateProximityM(sample apimodel.Sample, clockOffset time.Duration) float64 {
	sampleTime := sample.T.Add(clockOffset)
	index, isExact := slices.BinarySearchFunc(t, sampleTime, func(candidate apimodel.Sample, target time.Time) int {
		return candidate.T.Compare(target)
	})
	if index == len(t) {
		return 0
	}
	position := getPosition(t[index])
	if !isExact {
		stepDuration := t.calculateStepDuration(index)
		if stepDuration == 0 {
			return 0
		}
		position = getPosition(t[index-1]).Interpolate(position, sampleTime.Sub(t[index-1].T).Seconds()/stepDuration.Seconds())
	}
	return max(0, matchRadiusM-position.DistanceM(getPosition(sample)))
}
