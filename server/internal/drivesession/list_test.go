package drivesession_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/pagination"
)

func TestListPagesNewestFirst(t *testing.T) {
	driver := newDriver(t)
	var expected []uuid.UUID
	for dayCount := 1; dayCount <= pagination.PageSize+2; dayCount++ {
		drive := apitest.Drive{DistanceKm: 0.1, StartedAt: apitest.StartTime.AddDate(0, 0, -dayCount)}
		expected = append(expected, driver.RecordDrive(t, drive).ID)
	}

	cursor := apitest.Decode[apimodel.DriveSessionPage](t, driver.Get(t, "/sessions")).NextCursor

	require.NotNil(t, cursor)
	assert.Equal(t, expected, append(listSessionIDs(t, driver, ""), listSessionIDs(t, driver, "cursor="+*cursor)...))
}

func TestListFiltersByCar(t *testing.T) {
	driver := newDriver(t)
	car := driver.CreateCar(t)
	driver.RecordDrive(t, apitest.Drive{DistanceKm: 2})
	tagged := driver.RecordDrive(t, apitest.Drive{DistanceKm: 3, CarID: &car.ID})
	query := "carId=" + car.ID.String()

	totals := apitest.Decode[apimodel.MonthTotalList](t, driver.Get(t, "/session-months?"+query)).Items

	assert.Equal(t, []uuid.UUID{tagged.ID}, listSessionIDs(t, driver, query))
	assert.Equal(t, []apimodel.MonthTotal{{Month: "2027-03", SessionCount: 1, DistanceKm: tagged.DistanceKm}}, totals)
}

func TestMonthsFollowAccountTimeZone(t *testing.T) {
	driver := newDriver(t)
	driver.Send(t, http.MethodPatch, "/me", apimodel.UserPatch{TimeZone: new("Pacific/Auckland")}).RequireSuccess(t)
	localMonthStart := time.Date(2027, time.January, 31, 11, 0, 0, 0, time.UTC)
	january := driver.RecordDrive(t, apitest.Drive{DistanceKm: 2, StartedAt: localMonthStart.Add(-time.Second)})
	earlyFebruary := driver.RecordDrive(t, apitest.Drive{DistanceKm: 3, StartedAt: localMonthStart})
	lateFebruary := driver.RecordDrive(t, apitest.Drive{DistanceKm: 4, StartedAt: localMonthStart.AddDate(0, 0, 20)})

	actual := apitest.Decode[apimodel.MonthTotalList](t, driver.Get(t, "/session-months")).Items

	expected := []apimodel.MonthTotal{
		{Month: "2027-02", SessionCount: 2, DistanceKm: lateFebruary.DistanceKm + earlyFebruary.DistanceKm},
		{Month: "2027-01", SessionCount: 1, DistanceKm: january.DistanceKm},
	}
	assert.Equal(t, expected, actual)
	assert.Equal(t, []uuid.UUID{january.ID}, listSessionIDs(t, driver, "month=2027-01"))
	assert.Equal(t, []uuid.UUID{lateFebruary.ID, earlyFebruary.ID}, listSessionIDs(t, driver, "month=2027-02"))
}
