package drivesession_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func TestDistanceAndXPMatchSharedVectors(t *testing.T) {
	server := newDriver(t).Server
	content, err := os.ReadFile("testdata/distance_vectors.json")
	require.NoError(t, err)
	var vectors []struct {
		Name               string
		Samples            []apimodel.Sample
		ExpectedDistanceKm float64
		ExpectedXP         int
	}
	require.NoError(t, json.Unmarshal(content, &vectors))

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			actual := uploadSamples(t, server.SignUp(t, uuid.NewString()[:8]), vector.Samples)

			assert.InDelta(t, vector.ExpectedDistanceKm, actual.DistanceKm, 1e-6)
			assert.Equal(t, vector.ExpectedXP, actual.XpEarned)
		})
	}
}

func TestUploadIgnoresClaimedDistanceAndXP(t *testing.T) {
	driver := newDriver(t)
	upload := map[string]any{"title": "Drive", "distanceKm": 900, "xpEarned": 9000, "samples": buildUpload(t, driver, 5).Samples}

	sendNewUpload(t, driver, upload).RequireSuccess(t)

	assert.Equal(t, 31, driver.GetUser(t).Xp)
}

func TestUploadDropsInaccurateSamplesAndKeepsTheirPause(t *testing.T) {
	driver := newDriver(t)
	samples := driver.Server.BuildSamples(apitest.Drive{DistanceKm: 2})
	samples[50].AccuracyM, samples[50].IsSegmentStart = new(31.0), true

	actual := uploadSamples(t, driver, samples)

	assert.InDelta(t, 1.96, actual.DistanceKm, 1e-6)
	assert.Len(t, actual.PreviewSegments, 2)
}

func TestRepeatedUploadReturnsStoredSessionUnchanged(t *testing.T) {
	driver := newDriver(t)
	expected := driver.RecordDrive(t, apitest.Drive{DistanceKm: 5})
	driver.Server.Restart(t)

	response := driver.Send(t, http.MethodPut, buildSessionPath(expected.ID), buildUpload(t, driver, 9))

	assert.Equal(t, expected, apitest.Decode[apimodel.DriveSession](t, response))
	assert.Equal(t, 31, driver.GetUser(t).Xp)
}

func TestConcurrentUploadsOfOneSessionAwardXPOnce(t *testing.T) {
	driver := newDriver(t)
	sessionID, upload := uuid.New(), buildUpload(t, driver, 5)

	var requests sync.WaitGroup
	for range 6 {
		requests.Go(func() {
			assert.Equal(t, http.StatusOK, driver.Send(t, http.MethodPut, buildSessionPath(sessionID), upload).Status)
		})
	}
	requests.Wait()

	assert.Equal(t, []uuid.UUID{sessionID}, listSessionIDs(t, driver, ""))
	assert.Equal(t, 31, driver.GetUser(t).Xp)
}

// To PostgreSQL, a killed server is a connection that ends inside the transaction.
func TestUploadInterruptedAfterEachWriteIsStoredOnceOnRetry(t *testing.T) {
	t.Parallel()
	for _, write := range []string{"INSERT ON drive_sessions", "INSERT ON drive_session_samples", "UPDATE ON users"} {
		t.Run(write, func(t *testing.T) {
			driver := newDriver(t)
			sessionID, upload := uuid.New(), buildUpload(t, driver, 5)
			_, err := driver.Server.DB.Pool.Exec(t.Context(), `
				CREATE FUNCTION close_connection() RETURNS trigger LANGUAGE plpgsql
				AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(5); RETURN NULL; END';
				CREATE TRIGGER close_connection AFTER `+write+` EXECUTE FUNCTION close_connection()`)
			require.NoError(t, err)
			driver.Send(t, http.MethodPut, buildSessionPath(sessionID), upload).DecodeError(t, http.StatusServiceUnavailable)
			_, err = driver.Server.DB.Pool.Exec(t.Context(), "DROP FUNCTION close_connection CASCADE")
			require.NoError(t, err)

			driver.Send(t, http.MethodPut, buildSessionPath(sessionID), upload).RequireSuccess(t)

			assert.Equal(t, []uuid.UUID{sessionID}, listSessionIDs(t, driver, ""))
			assert.Equal(t, 31, driver.GetUser(t).Xp)
		})
	}
}

func TestUploadStoresDeletedOrForeignTagsAsAbsent(t *testing.T) {
	driver := newDriver(t)
	for _, carID := range []uuid.UUID{uuid.New(), driver.Server.SignUp(t, "Other").CreateCar(t).ID} {
		upload := buildUpload(t, driver, 5)
		upload.CarID, upload.RouteID = &carID, new(uuid.New())

		actual := apitest.Decode[apimodel.DriveSession](t, sendNewUpload(t, driver, upload))

		assert.Nil(t, actual.CarID)
		assert.Nil(t, actual.RouteID)
	}
}

func TestUploadFromClockThatIsAheadEndsNowAndKeepsXP(t *testing.T) {
	driver := newDriver(t)

	actual := driver.RecordDrive(t, apitest.Drive{DistanceKm: 5, StartedAt: apitest.StartTime.AddDate(3, 0, 0)})

	assert.Equal(t, apitest.StartTime, actual.EndedAt)
	assert.Equal(t, 31, actual.XpEarned)
}

func TestUploadFromClockThatWasResetKeepsXP(t *testing.T) {
	driver := newDriver(t)

	actual := driver.RecordDrive(t, apitest.Drive{DistanceKm: 5, StartedAt: time.Unix(0, 0)})

	assert.Equal(t, 31, actual.XpEarned)
}

func TestUploadOf24HoursIsAccepted(t *testing.T) {
	driver := newDriver(t)

	actual := driver.RecordDrive(t, apitest.Drive{DistanceKm: 24 * 72})

	assert.InDelta(t, 24*60, actual.DurationMin, 1e-6)
}

func TestOversizedUploadIsRefusedBeforeItIsRead(t *testing.T) {
	driver := newDriver(t)
	const bodyBytes = 32<<20 + 1
	body := strings.NewReader(strings.Repeat(" ", bodyBytes))
	request := httptest.NewRequest(http.MethodPut, buildSessionPath(uuid.New()), body)
	request.Header.Set("Authorization", "Bearer "+driver.Token)
	response := httptest.NewRecorder()

	driver.Server.App.Handler.ServeHTTP(response, request)

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code)
	assert.Equal(t, bodyBytes, body.Len())
}

func TestInvalidUploadIsRefusedWithItsCause(t *testing.T) {
	driver := newDriver(t)
	const sample = `{"t":"2027-03-01T09:00:00Z"}`
	testCases := map[string]struct{ title, samples, expectedCode string }{
		"blank title":           {" ", "[" + sample + "]", "required"},
		"long title":            {strings.Repeat("é", 81), "[" + sample + "]", "too_long"},
		"null samples":          {"Drive", "null", "invalid_samples"},
		"no samples":            {"Drive", "[]", "invalid_samples"},
		"sample without time":   {"Drive", "[{}]", "invalid_samples"},
		"latitude out of range": {"Drive", `[{"t":"2027-03-01T09:00:00Z","lat":91}]`, "invalid_samples"},
		"too many samples":      {"Drive", "[" + strings.Repeat(sample+",", 100_000) + sample + "]", "too_many_samples"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := sendNewUpload(t, driver, apimodel.DriveSessionUpload{Title: testCase.title, Samples: json.RawMessage(testCase.samples)})

			var actual apimodel.Error
			require.NoError(t, json.Unmarshal(response.Body, &actual))
			assert.Equal(t, testCase.expectedCode, actual.Code)
		})
	}
}
