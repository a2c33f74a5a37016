package routing_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/geo"
	"camber/server/internal/roadtest"
	"camber/server/internal/routing"
)

var south, junction = getPoint(0, -1000), getPoint(0, 0)

// listTurns returns the maneuvers between departure and arrival, at whole metres.
func listTurns(route routing.Route) []routing.Maneuver {
	var turns []routing.Maneuver
	for _, maneuver := range route.Maneuvers[1 : len(route.Maneuvers)-1] {
		maneuver.RouteProgressM = math.Round(maneuver.RouteProgressM)
		turns = append(turns, maneuver)
	}
	return turns
}

func TestTurnAtJunctionNamesDirectionAndRoad(t *testing.T) {
	for expectedType, end := range map[routing.ManeuverType]geo.Point{
		routing.ManeuverRight:     getPoint(1000, 0),
		routing.ManeuverLeft:      getPoint(-1000, 0),
		routing.ManeuverSharpLeft: getPoint(-500, -900),
		routing.ManeuverKeepRight: getPoint(200, 1000),
		routing.ManeuverKeepLeft:  getPoint(-200, 1000),
	} {
		var roads roadtest.Map
		roads.AddRoad("name=Main Road", south, junction, getPoint(0, 1000))
		roads.AddRoad("name=Mill Lane", junction, end)

		actual := findFastestRoute(t, &roads, south, end)

		assert.Equal(t, []routing.Maneuver{{Type: expectedType, RouteProgressM: 1000, RoadName: "Mill Lane"}}, listTurns(actual))
		assert.Zero(t, actual.CurvinessScore, expectedType)
	}
}

func TestPassingSideRoadsGivesNoInstruction(t *testing.T) {
	var roads roadtest.Map
	roads.AddRoad("name=Main Road", south, junction, getPoint(0, 1000))
	roads.AddRoad("name=Mill Lane", junction, getPoint(1000, 0))
	roads.AddRoad("highway=residential", junction, getPoint(-200, 1000))

	assert.Empty(t, listTurns(findFastestRoute(t, &roads, south, getPoint(0, 1000))))
}

func TestTenHairpinsGiveNoInstruction(t *testing.T) {
	var roads roadtest.Map
	getApex := func(index int) geo.Point { return getPoint(float64(index%2*300), float64(index*40)) }
	for index := range 11 {
		roads.AddRoad("", getApex(index), getApex(index+1))
	}

	actual := findFastestRoute(t, &roads, getApex(0), getApex(11))

	assert.Empty(t, listTurns(actual))
	assert.Greater(t, actual.CurvinessScore, 75)
}

func TestRoundaboutCountsExitsButNotEntriesOrCurvature(t *testing.T) {
	var roads roadtest.Map
	ring := geo.Line{getPoint(0, -30), getPoint(30, 0), getPoint(0, 30), getPoint(-30, 0), getPoint(0, -30)}
	roads.AddRoad("junction=roundabout", ring...)
	roads.AddRoad("", south, ring[0])
	roads.AddRoad("oneway=yes", getPoint(1000, 0), ring[1])
	roads.AddRoad("", ring[2], getPoint(0, 1000))
	roads.AddRoad("name=West Road", ring[3], getPoint(-1000, 0))

	actual := findFastestRoute(t, &roads, south, getPoint(-1000, 0))

	assert.Equal(t, []routing.Maneuver{{Type: routing.ManeuverRoundabout, RouteProgressM: 970, RoadName: "West Road", ExitNumber: 2}}, listTurns(actual))
	assert.Zero(t, actual.CurvinessScore)
}

// newRidgeMap crosses a 500 m ridge, from 1,000 m up to 1,100 m, on two ways with tags.
func newRidgeMap(tags string) *roadtest.Map {
	roads := roadtest.Map{Terrain: roadtest.TerrainFunc(func(eastM, _ float64) float64 {
		return 1000 + eastM/100 + min(500, (5000-math.Abs(eastM-5000))/4)
	})}
	roads.AddRoad("", start, west)
	roads.AddRoad("", east, destination)
	roads.AddRoad(tags, west, getPoint(2000, 0), getPoint(3000, 0))
	roads.AddRoad(tags, getPoint(3000, 0), getPoint(8000, 0), east)
	return &roads
}

func TestElevationProfileFollowsTerrain(t *testing.T) {
	actual := findFastestRoute(t, newRidgeMap(""), west, east).Elevation

	require.Len(t, actual.Samples, 200)
	assert.InDelta(t, 580, actual.GainM, 5)
	assert.Equal(t, routing.ElevationSample{RouteProgressM: 10000, ElevationM: 1100}, actual.Samples[199])
}

func TestElevationIsInterpolatedThroughTunnelsAndBridges(t *testing.T) {
	for _, tags := range []string{"tunnel=yes", "bridge=viaduct"} {
		actual := findFastestRoute(t, newRidgeMap(tags), west, east).Elevation

		assert.InDelta(t, 100, actual.GainM, 1, tags)
		assert.InDelta(t, 1050, actual.Samples[100].ElevationM, 1, tags)
	}
}

func TestElevationStartsAtSnappedPosition(t *testing.T) {
	actual := findFastestRoute(t, newRidgeMap(""), getPoint(1000, 0), east).Elevation

	assert.InDelta(t, 1260, actual.Samples[0].ElevationM, 1)
}

func TestElevationIsAbsentWithoutTile(t *testing.T) {
	assert.Nil(t, findFastestRoute(t, newBypassMap(""), start, destination).Elevation)
}

func TestSeasonalRoadGivesOneNotice(t *testing.T) {
	actual := findFastestRoute(t, newRidgeMap("name=Pass Road,motor_vehicle:conditional=no @ (Nov-May)"), west, east)

	assert.Equal(t, []routing.SeasonalClosure{{RoadName: "Pass Road", Period: "Nov-May"}}, actual.SeasonalClosures)
}

func TestNameUsesPassAndTownAwayFromEnds(t *testing.T) {
	roads := newBypassMap("")
	roads.AddNode(roadtest.ParseTags("place=town,name=Hometown"), getPoint(-400, 0))
	roads.AddNode(roadtest.ParseTags("place=town,name=Millford"), getPoint(2000, 200))
	roads.AddNode(roadtest.ParseTags("place=village,name=Ashwick"), middle)
	roads.AddNode(roadtest.ParseTags("mountain_pass=yes,name=Crow Pass"), getPoint(8000, 0))

	assert.Equal(t, "Millford and Crow Pass", findFastestRoute(t, roads, start, destination).Name)
}
