package roadimport_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"camber/server/internal/elevation"
	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
	"camber/server/internal/roadimport"
	"camber/server/internal/roadtest"
)

var getPoint = roadtest.GetPoint

func newSingleRoadMap(tags string) *roadtest.Map {
	var roads roadtest.Map
	roads.AddRoad(tags, getPoint(0, 0), getPoint(200, 0))
	return &roads
}

func TestBuildGraphLeavesOutUndrivableWays(t *testing.T) {
	for _, tags := range []string{
		"highway=track", "highway=footway", "highway=construction", "surface=gravel", "tracktype=grade3", "smoothness=horrible",
		"access=private", "motor_vehicle=forestry", "access=yes,motorcar=no", "area=yes", "oneway=reversible",
	} {
		_, err := roadimport.BuildGraph(&newSingleRoadMap(tags).Extract, elevation.TileSet{})

		assert.ErrorIs(t, err, roadimport.ErrNoRoads, tags)
	}
}

func TestBuildGraphParsesRoadTags(t *testing.T) {
	const secondary = roadgraph.ClassSecondary
	for tags, expected := range map[string]roadgraph.Road{
		"access=no,motorcar=yes,ref=CG-3": {Class: secondary, SpeedKmh: 72, Name: "CG-3"},
		"motor_vehicle=destination":       {Class: roadgraph.ClassDestinationOnly, SpeedKmh: 72},
		"maxspeed=25 mph":                 {Class: secondary, SpeedKmh: 25 * 1.609344},
		"maxspeed=FR:urban":               {Class: secondary, SpeedKmh: 50},
		"maxspeed=none,seasonal=summer":   {Class: secondary, SpeedKmh: 72, IsSeasonal: true},
		"junction=roundabout":             {Class: secondary, SpeedKmh: 72, IsOneWay: true, IsRoundabout: true},
		"highway=motorway":                {Class: roadgraph.ClassMotorway, SpeedKmh: 110, IsOneWay: true},
		"highway=primary_link":            {Class: roadgraph.ClassPrimary, SpeedKmh: 80, IsLink: true},

		"vehicle:conditional=no @ (Nov 1-May 15)": {Class: secondary, SpeedKmh: 72, IsSeasonal: true, ClosedPeriod: "Nov 1-May 15"},
		"access:conditional=no @ (weight>7.5)":    {Class: secondary, SpeedKmh: 72},
	} {
		assert.Equal(t, []roadgraph.Road{expected}, newSingleRoadMap(tags).BuildGraph(t).Roads, tags)
	}
}

func newSquare(center geo.Point, radiusM float64) orb.Polygon {
	return orb.Bound{Min: center.Translate(-radiusM, -radiusM).ToOrb(), Max: center.Translate(radiusM, radiusM).ToOrb()}.ToPolygon()
}

func TestScenicScoreCountsOnlyNearbyFeatures(t *testing.T) {
	for name, addFeature := range map[string]func(*roadtest.Map, geo.Point){
		"forest": func(roads *roadtest.Map, point geo.Point) { roads.Forests = []orb.Polygon{newSquare(point, 3000)} },
		"lake":   func(roads *roadtest.Map, point geo.Point) { roads.WaterBodies = []orb.Polygon{newSquare(point, 80)} },
		"river": func(roads *roadtest.Map, point geo.Point) {
			roads.Rivers = []geo.Line{{point, point.Translate(900, 0)}}
		},
		"coast": func(roads *roadtest.Map, point geo.Point) {
			roads.Coastlines = []geo.Line{{point, point.Translate(900, 0)}}
		},
		"viewpoint": func(roads *roadtest.Map, point geo.Point) {
			roads.AddNode(roadtest.ParseTags("tourism=viewpoint"), point)
		},
		"pass": func(roads *roadtest.Map, point geo.Point) {
			roads.AddNode(roadtest.ParseTags("mountain_pass=yes"), point)
		},
	} {
		near, far := newSingleRoadMap(""), newSingleRoadMap("")
		addFeature(near, getPoint(0, 150))
		addFeature(far, getPoint(0, 5000))

		assert.Positive(t, near.BuildGraph(t).Edges[0].ScenicScore, name)
		assert.Zero(t, far.BuildGraph(t).Edges[0].ScenicScore, name)
	}
}

func TestTunnelUnderForestIsNotScenic(t *testing.T) {
	roads := newSingleRoadMap("tunnel=yes")
	roads.Forests = []orb.Polygon{newSquare(getPoint(0, 0), 3000)}

	assert.Zero(t, roads.BuildGraph(t).Edges[0].ScenicScore)
}
