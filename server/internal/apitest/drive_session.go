package apitest

import (
	"encoding/json"
	"math"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/geo"
)

const driveSpeedMps = 20

var driveCount atomic.Int64

// Drive describes a drive due north at 72 km/h.
type Drive struct {
	DistanceKm float64
	// StartedAt defaults to the time at which the drive ends now.
	StartedAt time.Time
	// Start defaults to a position that is unique to the drive, so that it duplicates no other.
	Start geo.Point
	CarID *uuid.UUID
}

// BuildSamples returns the samples of drive, one a second.
func (s *Server) BuildSamples(drive Drive) []apimodel.Sample {
	stepCount := int(math.Round(drive.DistanceKm * 1000 / driveSpeedMps))
	if drive.StartedAt.IsZero() {
		drive.StartedAt = s.Clock.Now().Add(-time.Duration(stepCount) * time.Second)
	}
	if drive.Start == (geo.Point{}) {
		drive.Start = geo.Point{20, float64(driveCount.Add(1)) / 100}
	}
	samples := make([]apimodel.Sample, stepCount+1)
	for index := range samples {
		position := drive.Start.Translate(0, float64(index*driveSpeedMps))
		samples[index] = apimodel.Sample{
			T: drive.StartedAt.Add(time.Duration(index) * time.Second), Lat: position.Lat(), Lon: position.Lon(),
			AltM: new(1234.5), SpeedKmh: driveSpeedMps * 3.6, GLat: new(-0.25), GLon: new(-0.12), AccuracyM: new(12.5),
		}
	}
	return samples
}

// BuildSessionUpload returns the request body of a session with samples.
func BuildSessionUpload(t testing.TB, samples []apimodel.Sample) apimodel.DriveSessionUpload {
	t.Helper()
	encodedSamples, err := json.Marshal(samples)
	require.NoError(t, err)
	return apimodel.DriveSessionUpload{Title: "Morning drive", Samples: encodedSamples}
}

// RecordDrive uploads drive as a new session of the client.
func (c *Client) RecordDrive(t testing.TB, drive Drive) apimodel.DriveSession {
	t.Helper()
	upload := BuildSessionUpload(t, c.Server.BuildSamples(drive))
	upload.CarID = drive.CarID
	return Decode[apimodel.DriveSession](t, c.Send(t, http.MethodPut, "/sessions/"+uuid.NewString(), upload))
}
