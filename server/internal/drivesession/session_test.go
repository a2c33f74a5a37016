package drivesession_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func TestDeletionSubtractsXPAndMileageOnce(t *testing.T) {
	driver := newDriver(t)
	car := driver.CreateCar(t)
	driver.RecordDrive(t, apitest.Drive{DistanceKm: 5, CarID: &car.ID})
	session := driver.RecordDrive(t, apitest.Drive{DistanceKm: 8, CarID: &car.ID})

	driver.Send(t, http.MethodDelete, buildSessionPath(session.ID), nil).RequireSuccess(t)
	driver.Send(t, http.MethodDelete, buildSessionPath(session.ID), nil).DecodeError(t, http.StatusNotFound)

	assert.Equal(t, 31, driver.GetUser(t).Xp)
	assert.InDelta(t, 5, getTrackedKm(t, driver, car.ID), 1e-6)
}

func TestUploadAfterDeletionIsGone(t *testing.T) {
	driver := newDriver(t)
	for _, sessionID := range []uuid.UUID{driver.RecordDrive(t, apitest.Drive{DistanceKm: 5}).ID, uuid.New()} {
		driver.Send(t, http.MethodDelete, buildSessionPath(sessionID), nil)

		response := driver.Send(t, http.MethodPut, buildSessionPath(sessionID), buildUpload(t, driver, 5))

		assert.Equal(t, "session_deleted", response.DecodeError(t, http.StatusGone).Code)
	}
}

func TestRetaggingMovesMileageAndKeepsXP(t *testing.T) {
	driver := newDriver(t)
	firstCar, secondCar := driver.CreateCar(t), driver.CreateCar(t)
	session := driver.RecordDrive(t, apitest.Drive{DistanceKm: 5, CarID: &firstCar.ID})

	patch := apimodel.DriveSessionPatch{CarID: nullable.NewNullableWithValue(secondCar.ID)}
	driver.Send(t, http.MethodPatch, buildSessionPath(session.ID), patch).RequireSuccess(t)

	assert.Zero(t, getTrackedKm(t, driver, firstCar.ID))
	assert.Equal(t, session.DistanceKm, getTrackedKm(t, driver, secondCar.ID))
	assert.Equal(t, 31, driver.GetUser(t).Xp)
}

func TestPatchRenamesAndUntags(t *testing.T) {
	driver := newDriver(t)
	session := driver.RecordDrive(t, apitest.Drive{DistanceKm: 5, CarID: new(driver.CreateCar(t).ID)})

	response := driver.Send(t, http.MethodPatch, buildSessionPath(session.ID), map[string]any{"title": " Pass  run ", "carId": nil})

	actual := apitest.Decode[apimodel.DriveSession](t, response)
	assert.Equal(t, "Pass run", actual.Title)
	assert.Nil(t, actual.CarID)
}

func TestPatchRefusesAnotherUsersCar(t *testing.T) {
	driver := newDriver(t)
	session := driver.RecordDrive(t, apitest.Drive{DistanceKm: 5})
	foreignCar := driver.Server.SignUp(t, "Other").CreateCar(t)

	response := driver.Send(t, http.MethodPatch, buildSessionPath(session.ID), map[string]any{"carId": foreignCar.ID})

	assert.Equal(t, "unknown_session_car", response.DecodeError(t, http.StatusUnprocessableEntity).Code)
}

func TestDeletingCarUntagsItsSessions(t *testing.T) {
	driver := newDriver(t)
	car := driver.CreateCar(t)
	session := driver.RecordDrive(t, apitest.Drive{DistanceKm: 5, CarID: &car.ID})

	driver.Send(t, http.MethodDelete, "/cars/"+car.ID.String(), nil).RequireSuccess(t)

	assert.Nil(t, apitest.Decode[apimodel.DriveSession](t, driver.Get(t, buildSessionPath(session.ID))).CarID)
}

func TestSessionIsNotFoundForAnotherUser(t *testing.T) {
	driver := newDriver(t)
	expected := driver.RecordDrive(t, apitest.Drive{DistanceKm: 5})
	path := buildSessionPath(expected.ID)
	other := driver.Server.SignUp(t, "Other")
	other.SetPro(t, true)

	for _, response := range []apitest.Response{
		other.Get(t, path),
		other.Get(t, path+"/samples"),
		other.Get(t, path+"/gpx"),
		other.Send(t, http.MethodPut, path, buildUpload(t, other, 5)),
		other.Send(t, http.MethodPatch, path, map[string]any{"title": "Mine"}),
		other.Send(t, http.MethodDelete, path, nil),
	} {
		response.DecodeError(t, http.StatusNotFound)
	}

	assert.Empty(t, listSessionIDs(t, other, ""))
	assert.Zero(t, other.GetUser(t).Xp)
	assert.Equal(t, expected, apitest.Decode[apimodel.DriveSession](t, driver.Get(t, path)))
}

func TestSamplesHaveGForcesOnlyWithPro(t *testing.T) {
	driver := newDriver(t)
	expected := driver.Server.BuildSamples(apitest.Drive{DistanceKm: 1})
	path := buildSessionPath(uploadSamples(t, driver, expected).ID) + "/samples"

	freeResponse := driver.Get(t, path)
	driver.SetPro(t, true)
	proResponse := driver.Get(t, path)

	assert.Len(t, apitest.Decode[apimodel.SampleList](t, freeResponse).Items, len(expected))
	assert.NotRegexp(t, "gLat|gLon", string(freeResponse.Body))
	assert.Equal(t, expected, apitest.Decode[apimodel.SampleList](t, proResponse).Items)
}
