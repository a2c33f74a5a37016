package routing_test

import (
	"context"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/geo"
	"camber/server/internal/roadtest"
	"camber/server/internal/routing"
)

var gridRequest = routing.RoundTripRequest{Start: roadtest.GetVillagePoint(3, 3), TargetDistanceKm: 60}

func TestRoundTripsSatisfyRulesAtEachLength(t *testing.T) {
	router := routing.NewRouter(roadtest.NewGridGraph(t))
	for _, targetKm := range []float64{25, 50, 100, 150} {
		routes, err := router.GenerateRoundTrips(t.Context(), routing.RoundTripRequest{Start: gridRequest.Start, TargetDistanceKm: targetKm})

		require.NoError(t, err, targetKm)
		assert.Equal(t, 3, len(routes), targetKm)
		assertLoopRules(t, routes, targetKm, 0.10)
	}
}

func TestRoundTripsSatisfyRulesOnRealRoads(t *testing.T) {
	for regionName, targetKm := range map[string]float64{"andorra": 50, "heidelberg": 25} {
		t.Run(regionName, func(t *testing.T) {
			t.Parallel()
			graph := roadtest.ImportRegion(t, regionName)
			router, routeCount := routing.NewRouter(graph), 0
			for _, point := range roadtest.ChooseRoadPoints(graph, 6) {
				routes, _ := router.GenerateRoundTrips(t.Context(), routing.RoundTripRequest{Start: point, TargetDistanceKm: targetKm})

				assertLoopRules(t, routes, targetKm, 0.35)
				routeCount += len(routes)
			}
			assert.GreaterOrEqual(t, routeCount, 12)
		})
	}
}

func assertLoopRules(t *testing.T, routes []routing.Route, targetKm, maxRepeatedShare float64) {
	t.Helper()
	for index, route := range routes {
		line := route.Geometry
		assert.InEpsilon(t, targetKm, line.LengthM()/1000, 0.15)
		assert.Less(t, line[0].DistanceM(line[len(line)-1]), 1.0)
		assert.LessOrEqual(t, roadtest.MeasureRepeatedShare(line), maxRepeatedShare)
		assert.Zero(t, route.MotorwayKm)
		for pointIndex := 2; pointIndex < len(line); pointIndex++ {
			require.False(t, line[pointIndex-2] == line[pointIndex], "U-turn at point %d", pointIndex)
		}
		for _, better := range routes[:index] {
			assert.LessOrEqual(t, roadtest.MeasureOverlapShare(line, better.Geometry), 0.70)
			assert.LessOrEqual(t, 7*route.CurvinessScore+3*route.ScenicScore, 7*better.CurvinessScore+3*better.ScenicScore)
		}
	}
}

func TestRoundTripRepeatsSoleAccessRoadAndIsNotPadded(t *testing.T) {
	roads := newBypassMap("")
	valleyEnd := getPoint(-7000, 0)
	roads.AddRoad("", valleyEnd, start)

	routes, err := routing.NewRouter(roads.BuildGraph(t)).GenerateRoundTrips(t.Context(), routing.RoundTripRequest{Start: valleyEnd, TargetDistanceKm: 37})

	require.NoError(t, err)
	require.Len(t, routes, 1)
	assert.InDelta(t, 7/routes[0].DistanceKm, roadtest.MeasureRepeatedShare(routes[0].Geometry), 0.001)
}

func TestRoundTripDoesNotReachLengthByTurningAroundInSpur(t *testing.T) {
	roads := newBypassMap("")
	spurEnd := getPoint(5000, -2500)
	roads.AddRoad("", middle, spurEnd)
	roads.AddRoad("", spurEnd, getPoint(4900, -2700), getPoint(5100, -2700), spurEnd)

	_, err := routing.NewRouter(roads.BuildGraph(t)).GenerateRoundTrips(t.Context(), routing.RoundTripRequest{Start: summit, TargetDistanceKm: 30})

	assert.ErrorIs(t, err, routing.ErrNoRoute)
}

func TestRoundTripVisitsViaPointsInOrder(t *testing.T) {
	request := gridRequest
	request.ViaPoints = []geo.Point{roadtest.GetVillagePoint(5, 3), roadtest.GetVillagePoint(5, 5), roadtest.GetVillagePoint(3, 6)}

	routes, err := routing.NewRouter(roadtest.NewGridGraph(t)).GenerateRoundTrips(t.Context(), request)

	require.NoError(t, err)
	assertLoopRules(t, routes, request.TargetDistanceKm, 0.10)
	for _, route := range routes {
		var progressesM []float64
		for _, point := range request.ViaPoints {
			progressM, distanceM := route.Geometry.Measure().Project(point)
			progressesM = append(progressesM, progressM)
			assert.Less(t, distanceM, 1.0)
		}
		assert.IsIncreasing(t, progressesM)
	}
}

func TestRoundTripFailsWhenViaPointsExceedLength(t *testing.T) {
	request := gridRequest
	request.ViaPoints = []geo.Point{roadtest.GetVillagePoint(0, 0), roadtest.GetVillagePoint(6, 6)}

	_, err := routing.NewRouter(roadtest.NewGridGraph(t)).GenerateRoundTrips(t.Context(), request)

	assert.ErrorIs(t, err, routing.ErrNoRoute)
}

func TestConcurrentEqualRequestsGiveEqualRoutes(t *testing.T) {
	router := routing.NewRouter(roadtest.NewGridGraph(t))
	expected, err := router.GenerateRoundTrips(t.Context(), gridRequest)
	require.NoError(t, err)

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() {
			actual, _ := router.GenerateRoundTrips(t.Context(), gridRequest)
			assert.Equal(t, expected, actual)
		})
	}
	requests.Wait()
}

func TestCancelledRequestsReleaseTheirWorkspaces(t *testing.T) {
	router := routing.NewRouter(roadtest.NewGridGraph(t))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	for range 100 {
		_, err := router.GenerateRoundTrips(ctx, gridRequest)
		require.ErrorIs(t, err, context.Canceled)
	}

	_, err := router.GenerateRoundTrips(t.Context(), gridRequest)
	assert.NoError(t, err)
}

func TestRouterWithoutGraphCoversNothing(t *testing.T) {
	_, err := routing.NewRouter(nil).GenerateRoundTrips(t.Context(), gridRequest)

	assert.ErrorIs(t, err, routing.ErrOutsideCoverage)
}
