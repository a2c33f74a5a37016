package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/geo"
	"camber/server/internal/osm"
	"camber/server/internal/roadtest"
	"camber/server/internal/routing"
)

var getPoint = roadtest.GetPoint

func generateRoutes(t *testing.T, roads *roadtest.Map, request routing.PointToPointRequest) []routing.Route {
	t.Helper()
	routes, err := routing.NewRouter(roads.BuildGraph(t)).GeneratePointToPoint(t.Context(), request)
	require.NoError(t, err)
	return routes
}

func findFastestRoute(t *testing.T, roads *roadtest.Map, start, destination geo.Point) routing.Route {
	t.Helper()
	return generateRoutes(t, roads, routing.PointToPointRequest{Start: start, Destination: destination})[0]
}

func passesPoint(route routing.Route, point geo.Point) bool {
	_, distanceM := route.Geometry.Measure().Project(point)
	return distanceM < 1
}

// The points of newBypassMap:
//
//	              ~ summit ~
//	start -- west -- middle -- east -- destination
var (
	start, west, middle       = getPoint(-1000, 0), getPoint(0, 0), getPoint(5000, 0)
	summit, east, destination = getPoint(5000, 3000), getPoint(10000, 0), getPoint(11000, 0)
)

// The way ids of newBypassMap.
const (
	approachWayID int64 = iota + 1
	directWayID
	exitWayID
	climbWayID
)

// newBypassMap has a straight road with directTags, and a winding one that makes the route 28% longer.
func newBypassMap(directTags string) *roadtest.Map {
	var roads roadtest.Map
	roads.AddRoad("", start, west)
	roads.AddRoad(directTags, west, middle, east)
	roads.AddRoad("", east, destination)
	roads.AddRoad("", roadtest.NewWindingLine(west, summit, 50)...)
	roads.AddRoad("", roadtest.NewWindingLine(summit, east, 50)...)
	return &roads
}

func TestDetourLimitDecidesWhetherWindingRoadIsTaken(t *testing.T) {
	for detourPercent, expected := range map[float64]bool{0: false, 20: false, 35: true} {
		routes := generateRoutes(t, newBypassMap(""), routing.PointToPointRequest{Start: start, Destination: destination, MaxDetourPercent: detourPercent})

		assert.Equal(t, expected, passesPoint(routes[0], summit), detourPercent)
	}
}

func TestRouteAvoidsRoadThatIsNotForThroughDriving(t *testing.T) {
	for _, tags := range []string{"highway=motorway", "highway=residential", "access=destination", "oneway=-1"} {
		assert.True(t, passesPoint(findFastestRoute(t, newBypassMap(tags), start, destination), summit), tags)
	}
}

func TestRouteUsesMotorwayWithoutAlternative(t *testing.T) {
	roads := newBypassMap("highway=motorway,oneway=no")
	roads.AddNode(roadtest.ParseTags("barrier=block"), summit)

	assert.InDelta(t, 10, findFastestRoute(t, roads, start, destination).MotorwayKm, 0.01)
}

func TestBarrierBlocksUnlessCarsMayPass(t *testing.T) {
	for tags, expected := range map[string]bool{
		"barrier=bollard": false, "barrier=gate,access=private": false, "barrier=cattle_grid": true, "barrier=bollard,motorcar=yes": true,
	} {
		roads := newBypassMap("")
		roads.AddNode(roadtest.ParseTags(tags), middle)

		assert.Equal(t, expected, passesPoint(findFastestRoute(t, roads, start, destination), middle), tags)
	}
}

func TestRouteObeysTurnRestrictionAtNode(t *testing.T) {
	for _, test := range []struct {
		tags       string
		toWayID    int64
		isDiverted bool
	}{
		{"restriction=no_straight_on", directWayID, true},
		{"restriction=only_left_turn", climbWayID, true},
		{"restriction=no_left_turn", climbWayID, false},
		{"restriction=no_straight_on,except=motorcar", directWayID, false},
		{"restriction:hgv=no_straight_on", directWayID, false},
	} {
		roads := newBypassMap("")
		roads.Restrictions = []osm.Restriction{{
			FromWayIDs: []int64{approachWayID}, ViaNodeID: roads.GetNodeID(west), ToWayIDs: []int64{test.toWayID}, Tags: roadtest.ParseTags(test.tags),
		}}

		assert.Equal(t, test.isDiverted, passesPoint(findFastestRoute(t, roads, start, destination), summit), test.tags)
	}
}

func TestViaWayRestrictionBindsOnlyItsWholeSequence(t *testing.T) {
	roads := newBypassMap("")
	sideRoadEnd := getPoint(0, -1000)
	roads.AddRoad("", sideRoadEnd, west)
	roads.Restrictions = []osm.Restriction{{
		FromWayIDs: []int64{approachWayID}, ViaWayIDs: []int64{directWayID}, ToWayIDs: []int64{exitWayID},
		Tags: roadtest.ParseTags("restriction=no_straight_on"),
	}}

	assert.True(t, passesPoint(findFastestRoute(t, roads, start, destination), summit))
	assert.InDelta(t, 12, findFastestRoute(t, roads, sideRoadEnd, destination).DistanceKm, 0.01)
	assert.InDelta(t, 6, findFastestRoute(t, roads, start, middle).DistanceKm, 0.01)
}

func TestDestinationOnSameOneWayEdgeIsReachedInItsDirection(t *testing.T) {
	roads := newBypassMap("oneway=yes")

	assert.InDelta(t, 2, findFastestRoute(t, roads, getPoint(3000, 0), middle).DistanceKm, 0.01)
	assert.True(t, passesPoint(findFastestRoute(t, roads, middle, getPoint(3000, 0)), summit))
}

func TestViaPointChoosesRoad(t *testing.T) {
	routes := generateRoutes(t, newBypassMap(""), routing.PointToPointRequest{Start: start, ViaPoints: []geo.Point{summit}, Destination: destination})

	assert.True(t, passesPoint(routes[0], summit))
}

func TestViaPointsAtJunctionsOnFastestRouteAddNoDetour(t *testing.T) {
	router := routing.NewRouter(roadtest.NewGridGraph(t))
	request := routing.PointToPointRequest{Start: roadtest.GetVillagePoint(0, 3), Destination: roadtest.GetVillagePoint(6, 3)}
	expected, err := router.GeneratePointToPoint(t.Context(), request)
	require.NoError(t, err)
	for column := 1; column < 6; column++ {
		request.ViaPoints = append(request.ViaPoints, roadtest.GetVillagePoint(column, 3))
	}

	actual, err := router.GeneratePointToPoint(t.Context(), request)

	require.NoError(t, err)
	assert.InDelta(t, expected[0].DistanceKm, actual[0].DistanceKm, 0.01)
}

func TestStartSnapsPastDisconnectedFragment(t *testing.T) {
	roads := newBypassMap("")
	roads.AddRoad("", getPoint(-1000, 200), getPoint(-900, 200))

	assert.InDelta(t, 12, findFastestRoute(t, roads, getPoint(-1000, 200), destination).DistanceKm, 0.01)
}

func TestStartSnapsPastRoadThatTurnRestrictionsCutOff(t *testing.T) {
	roads := newBypassMap("")
	roads.Restrictions = []osm.Restriction{{
		FromWayIDs: []int64{approachWayID}, ViaNodeID: roads.GetNodeID(west), ToWayIDs: []int64{directWayID, climbWayID},
		Tags: roadtest.ParseTags("restriction=no_exit"),
	}}

	assert.InDelta(t, 11, findFastestRoute(t, roads, start, destination).DistanceKm, 0.01)
}

func TestPointToPointReportsCauseOfFailure(t *testing.T) {
	roads := newBypassMap("")
	deadEnd, farPoint := getPoint(5000, -4000), getPoint(0, 50000)
	roads.AddRoad("", middle, deadEnd)
	for name, test := range map[string]struct {
		request  routing.PointToPointRequest
		expected error
	}{
		"far destination":       {routing.PointToPointRequest{Start: start, Destination: farPoint}, routing.ErrOutsideCoverage},
		"far via point":         {routing.PointToPointRequest{Start: start, Destination: east, ViaPoints: []geo.Point{farPoint}}, routing.ErrOutsideCoverage},
		"destination at start":  {routing.PointToPointRequest{Start: middle, Destination: middle}, routing.ErrNoRoute},
		"via point in dead end": {routing.PointToPointRequest{Start: start, Destination: east, ViaPoints: []geo.Point{deadEnd}}, routing.ErrNoRoute},
	} {
		_, err := routing.NewRouter(roads.BuildGraph(t)).GeneratePointToPoint(t.Context(), test.request)

		assert.ErrorIs(t, err, test.expected, name)
	}
}
