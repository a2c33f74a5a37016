package drivesession

import (
	"bytes"
	"encoding/json"
	"math"
	"unicode/utf8"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/usertext"
)

const (
	maxTitleLength = 80
	// The app records at most one sample in 900 ms, which is 96,000 in 24 hours.
	maxSampleCount = 100_000
	maxAccuracyM   = 30
	maxAltitudeM   = 100_000
	// The range is wide, because a wrong phone clock must not cost a drive.
	minSampleYear, maxSampleYear = 1960, 2200
)

func parseTitle(input string) (string, error) {
	title := usertext.CollapseSpaces(input)
	if length := utf8.RuneCountInString(title); length > maxTitleLength {
		return "", apperror.New(apperror.Invalid, "too_long", "title has %d characters, expected at most %d", length, maxTitleLength).WithField("title")
	}
	return usertext.TrimRequired(title, "title")
}

// parseSamples decodes and validates one element at a time, so that an oversized array is refused before it is in
// memory. It drops the samples whose accuracy is worse than maxAccuracyM.
func parseSamples(content json.RawMessage) (track, error) {
	decoder := json.NewDecoder(bytes.NewReader(content))
	if token, err := decoder.Token(); err != nil || token != json.Delim('[') {
		return nil, newSamplesError("samples is not an array")
	}
	var samples track
	for index := 0; decoder.More(); index++ {
		if index == maxSampleCount {
			return nil, apperror.New(apperror.TooLarge, "too_many_samples", "samples has more than %d elements", maxSampleCount)
		}
		var sample apimodel.Sample
		if err := decoder.Decode(&sample); err != nil || !isInRange(sample) {
			return nil, newSamplesError("samples[%d] is malformed, or its t, lat, lon or altM is out of range", index)
		}
		samples = append(samples, sample)
	}
	samples = dropInaccurateSamples(samples)
	if len(samples) == 0 {
		return nil, newSamplesError("samples has no element with an accuracyM of at most %d", maxAccuracyM)
	}
	return samples, nil
}

func isInRange(sample apimodel.Sample) bool {
	hasValidTime := sample.T.Year() >= minSampleYear && sample.T.Year() <= maxSampleYear
	hasValidAltitude := sample.AltM == nil || math.Abs(*sample.AltM) <= maxAltitudeM
	return hasValidTime && hasValidAltitude && math.Abs(sample.Lat) <= 90 && math.Abs(sample.Lon) <= 180
}

// dropInaccurateSamples moves the segment start of a dropped sample to the next retained one.
func dropInaccurateSamples(samples track) track {
	retained := samples[:0]
	isSegmentStart := false
	for _, sample := range samples {
		isSegmentStart = isSegmentStart || sample.IsSegmentStart
		if sample.AccuracyM != nil && *sample.AccuracyM > maxAccuracyM {
			continue
		}
		sample.IsSegmentStart, sample.T = isSegmentStart, sample.T.UTC()
		retained = append(retained, sample)
		isSegmentStart = false
	}
	return retained
}

func newSamplesError(format string, arguments ...any) error {
	return apperror.New(apperror.Invalid, "invalid_samples", format, arguments...)
}
