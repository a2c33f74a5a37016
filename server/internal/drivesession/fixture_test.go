package drivesession_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func newDriver(t *testing.T) *apitest.Client {
	t.Helper()
	t.Parallel()
	return apitest.NewServer(t).SignUp(t, "Driver")
}

func buildSessionPath(sessionID uuid.UUID) string {
	return "/sessions/" + sessionID.String()
}

func buildUpload(t *testing.T, driver *apitest.Client, distanceKm float64) apimodel.DriveSessionUpload {
	t.Helper()
	return apitest.BuildSessionUpload(t, driver.Server.BuildSamples(apitest.Drive{DistanceKm: distanceKm}))
}

func sendNewUpload(t *testing.T, driver *apitest.Client, upload any) apitest.Response {
	t.Helper()
	return driver.Send(t, http.MethodPut, buildSessionPath(uuid.New()), upload)
}

func uploadSamples(t *testing.T, driver *apitest.Client, samples []apimodel.Sample) apimodel.DriveSession {
	t.Helper()
	return apitest.Decode[apimodel.DriveSession](t, sendNewUpload(t, driver, apitest.BuildSessionUpload(t, samples)))
}

func listSessionIDs(t *testing.T, driver *apitest.Client, query string) []uuid.UUID {
	t.Helper()
	var sessionIDs []uuid.UUID
	for _, session := range apitest.Decode[apimodel.DriveSessionPage](t, driver.Get(t, "/sessions?"+query)).Items {
		sessionIDs = append(sessionIDs, session.ID)
	}
	return sessionIDs
}

func getTrackedKm(t *testing.T, driver *apitest.Client, carID uuid.UUID) float64 {
	t.Helper()
	return apitest.Decode[apimodel.Car](t, driver.Get(t, "/cars/"+carID.String())).TrackedKm
}
