package route_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

// nextMondayUTC follows apitest.StartTime.
var nextMondayUTC = time.Date(2027, time.March, 15, 0, 0, 0, 0, time.UTC)

func getQuota(t *testing.T, user *apitest.Client) apimodel.RouteGenerationQuota {
	return apitest.Decode[apimodel.RouteGenerationQuota](t, user.Get(t, "/routes/quota"))
}

func useGenerations(t *testing.T, user *apitest.Client, count int) {
	for range count {
		requestGeneration(t, user, buildLoopInput()).RequireSuccess(t)
	}
}

func setTimeZone(t *testing.T, user *apitest.Client, timeZone string) {
	user.Send(t, http.MethodPatch, "/me", apimodel.UserPatch{TimeZone: &timeZone}).RequireSuccess(t)
}

func advanceClockTo(user *apitest.Client, target time.Time) {
	user.Server.Clock.Advance(user.Server.Clock.Until(target))
}

// requestConcurrently returns the sorted statuses of six simultaneous requests.
func requestConcurrently(t *testing.T, user *apitest.Client, input apimodel.RouteGenerationInput) []int {
	statuses := make([]int, 6)
	var waitGroup sync.WaitGroup
	for index := range statuses {
		waitGroup.Go(func() { statuses[index] = requestGeneration(t, user, input).Status })
	}
	waitGroup.Wait()
	slices.Sort(statuses)
	return statuses
}

func TestFourthGenerationNeedsPro(t *testing.T) {
	user := newUserWithRoadData(t)
	useGenerations(t, user, 3)

	actual := requestGeneration(t, user, buildLoopInput()).DecodeError(t, http.StatusPaymentRequired)

	assert.Equal(t, "route_quota_exceeded", actual.Code)
}

func TestProGenerationsAreUnlimitedAndUncounted(t *testing.T) {
	user := newUserWithRoadData(t)
	user.SetPro(t, true)

	useGenerations(t, user, 4)

	assert.Equal(t, 3, getQuota(t, user).RemainingCount)
}

func TestRetryOfLastGenerationReturnsSameCandidates(t *testing.T) {
	user := newUserWithRoadData(t)
	useGenerations(t, user, 2)
	input := buildLoopInput()
	input.RequestID = new(uuid.New())
	expected := generateRoutes(t, user, input)

	input.TargetDistanceKm = new(80.0)

	assert.Equal(t, expected, generateRoutes(t, user, input))
}

func TestConcurrentRequestsCannotExceedQuota(t *testing.T) {
	user := newUserWithRoadData(t)

	assert.Equal(t, []int{200, 200, 200, 402, 402, 402}, requestConcurrently(t, user, buildLoopInput()))
}

func TestConcurrentRetriesCountOnce(t *testing.T) {
	user := newUserWithRoadData(t)
	input := buildLoopInput()
	input.RequestID = new(uuid.New())

	assert.Equal(t, slices.Repeat([]int{200}, 6), requestConcurrently(t, user, input))
	assert.Equal(t, 2, getQuota(t, user).RemainingCount)
}

func TestQuotaResetsOnMondayInAccountTimeZone(t *testing.T) {
	user := newUserWithRoadData(t)
	// New York changes to daylight saving time, UTC-4, on the Sunday of this week.
	setTimeZone(t, user, "America/New_York")
	localMidnight := nextMondayUTC.Add(4 * time.Hour)
	useGenerations(t, user, 1)

	advanceClockTo(user, localMidnight.Add(-time.Second))
	assert.Equal(t, apimodel.RouteGenerationQuota{RemainingCount: 2, ResetsAt: localMidnight}, getQuota(t, user))

	advanceClockTo(user, localMidnight)
	assert.Equal(t, 3, getQuota(t, user).RemainingCount)
}

func TestMovingEastDoesNotEndWeekEarly(t *testing.T) {
	user := newUserWithRoadData(t)
	useGenerations(t, user, 1)
	advanceClockTo(user, nextMondayUTC.Add(-time.Hour))

	setTimeZone(t, user, "Pacific/Auckland")

	assert.Equal(t, 2, getQuota(t, user).RemainingCount)
}

func TestMovingWestDoesNotRepeatWeek(t *testing.T) {
	user := newUserWithRoadData(t)
	useGenerations(t, user, 1)
	advanceClockTo(user, nextMondayUTC.Add(time.Hour))

	setTimeZone(t, user, "Pacific/Honolulu")

	assert.Equal(t, 2, getQuota(t, user).RemainingCount)
}
