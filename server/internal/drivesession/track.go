package drivesession

import (
	"math"
	"time"

	"camber/server/internal/apimodel"
	"camber/server/internal/geo"
)

const (
	maxImpliedSpeedKmh = 300
	previewPointCount  = 48
	// Five decimals resolve about one metre.
	previewCoordinateScale = 1e5
)

// track is the samples of a session in recording order. It is never empty.
type track []apimodel.Sample

func getPosition(sample apimodel.Sample) geo.Point {
	return geo.Point{sample.Lat, sample.Lon}
}

// calculateStepDuration returns the recorded time from the sample before index to the sample at index.
func (t track) calculateStepDuration(index int) time.Duration {
	if index == 0 || t[index].IsSegmentStart {
		return 0
	}
	return max(0, t[index].T.Sub(t[index-1].T))
}

// calculateStepDistanceKm returns the distance that counts from the sample before index to the sample at index.
// testdata/distance_vectors.json keeps this rule equal to the app's.
func (t track) calculateStepDistanceKm(index int) float64 {
	duration := t.calculateStepDuration(index)
	if duration == 0 {
		return 0
	}
	distanceKm := getPosition(t[index-1]).DistanceM(getPosition(t[index])) / 1000
	if distanceKm > maxImpliedSpeedKmh*duration.Hours() {
		return 0
	}
	return distanceKm
}

func (t track) calculateDistanceKm() float64 {
	var distanceKm float64
	for index := range t {
		distanceKm += t.calculateStepDistanceKm(index)
	}
	return distanceKm
}

func (t track) calculateDurationMin() float64 {
	var durationMin float64
	for index := range t {
		durationMin += t.calculateStepDuration(index).Minutes()
	}
	return durationMin
}

// findTimeRange returns the time of the first sample and the latest time. The last sample is not the latest one if
// the phone's clock was set back.
func (t track) findTimeRange() (start, end time.Time) {
	start, end = t[0].T, t[0].T
	for _, sample := range t {
		if sample.T.After(end) {
			end = sample.T
		}
	}
	return start, end
}

// splitSegments returns the unpaused parts.
func (t track) splitSegments() []track {
	var segments []track
	startIndex := 0
	for index := 1; index < len(t); index++ {
		if t[index].IsSegmentStart {
			segments = append(segments, t[startIndex:index])
			startIndex = index
		}
	}
	return append(segments, t[startIndex:])
}

// buildPreviewSegments divides previewPointCount among the segments by distance, and omits those that get no point.
func (t track) buildPreviewSegments() []geo.Line {
	lines := []geo.Line{}
	totalDistanceKm := t.calculateDistanceKm()
	if totalDistanceKm == 0 {
		return lines
	}
	for _, segment := range t.splitSegments() {
		pointCount := int(math.Round(previewPointCount * segment.calculateDistanceKm() / totalDistanceKm))
		if pointCount == 0 {
			continue
		}
		line := make(geo.Line, len(segment))
		for index, sample := range segment {
			line[index] = geo.Point{roundCoordinate(sample.Lat), roundCoordinate(sample.Lon)}
		}
		lines = append(lines, line.SimplifyToCount(max(2, pointCount)))
	}
	return lines
}

func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*previewCoordinateScale) / previewCoordinateScale
}
