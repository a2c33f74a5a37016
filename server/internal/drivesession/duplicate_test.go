package drivesession_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"camber/server/internal/apitest"
	"camber/server/internal/geo"
)

// firstPhoneDrive earns 124 XP.
var firstPhoneDrive = apitest.Drive{DistanceKm: 20, StartedAt: apitest.StartTime.AddDate(0, 0, -2), Start: geo.Point{42.5, 1.5}}

func TestXPOfSecondSession(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		distanceKm, eastOffsetM float64
		startDelay              time.Duration
		expectedXP              int
	}{
		"same drive on another phone":              {distanceKm: 20.2, eastOffsetM: 12, startDelay: 400 * time.Millisecond},
		"same drive with a clock 5 minutes ahead":  {distanceKm: 20, eastOffsetM: 12, startDelay: 5*time.Minute + time.Second},
		"same drive with a clock 5 minutes behind": {distanceKm: 20, eastOffsetM: 12, startDelay: -5 * time.Minute},
		"same drive continued for 5 km":            {distanceKm: 25, expectedXP: 31},
		"another road dated to the same time":      {distanceKm: 20, eastOffsetM: 3000, expectedXP: 124},
		"same road on the next day":                {distanceKm: 20, startDelay: 24 * time.Hour, expectedXP: 124},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			driver := newDriver(t)
			driver.RecordDrive(t, firstPhoneDrive)

			actual := driver.RecordDrive(t, apitest.Drive{
				DistanceKm: testCase.distanceKm,
				StartedAt:  firstPhoneDrive.StartedAt.Add(testCase.startDelay),
				Start:      firstPhoneDrive.Start.Translate(testCase.eastOffsetM, 0),
			})

			assert.Equal(t, testCase.expectedXP, actual.XpEarned)
			assert.Equal(t, testCase.expectedXP < 124, actual.HasDuplicateDistance)
		})
	}
}

func TestReturnLegOnTheSameRoadEarnsXP(t *testing.T) {
	driver := newDriver(t)
	driver.RecordDrive(t, firstPhoneDrive)
	samples := driver.Server.BuildSamples(firstPhoneDrive)
	for _, sample := range slices.Backward(slices.Clone(samples)) {
		sample.T = samples[len(samples)-1].T.Add(time.Second)
		samples = append(samples, sample)
	}

	assert.Equal(t, 124, uploadSamples(t, driver, samples).XpEarned)
}

func TestTwoPhonesUploadingAtOnceEarnOnce(t *testing.T) {
	driver := newDriver(t)

	var requests sync.WaitGroup
	for range 2 {
		requests.Go(func() { driver.RecordDrive(t, firstPhoneDrive) })
	}
	requests.Wait()

	assert.Equal(t, 124, driver.GetUser(t).Xp)
}

func TestAnotherUserInTheSameConvoyEarnsXP(t *testing.T) {
	driver := newDriver(t)
	driver.RecordDrive(t, firstPhoneDrive)

	actual := driver.Server.SignUp(t, "Other").RecordDrive(t, firstPhoneDrive)

	assert.Equal(t, 124, actual.XpEarned)
}
