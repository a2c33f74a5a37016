package roadgraph_test

import (
	"math"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/geocoding"
	"camber/server/internal/roadgraph"
	"camber/server/internal/roadtest"
	"camber/server/internal/routing"
)

const headerSize = 16

var west, east, north = roadtest.GetPoint(0, 0), roadtest.GetPoint(8000, 0), roadtest.GetPoint(4000, 7000)

func newTriangleGraph(t testing.TB) *roadgraph.Graph {
	var roads roadtest.Map
	roads.AddRoad("name=Low Road", west, east)
	roads.AddRoad("name=High Road", east, north, west)
	roads.AddNode(roadtest.ParseTags("place=town,name=Northam"), north)
	return roads.BuildGraph(t)
}

func encodeGraph(t testing.TB, graph *roadgraph.Graph) []byte {
	content, err := roadgraph.EncodeFile(&graph.Data)
	require.NoError(t, err)
	return content
}

func TestLoadReturnsSavedGraph(t *testing.T) {
	expected, path := newTriangleGraph(t), filepath.Join(t.TempDir(), "roads.graph")
	require.NoError(t, expected.Save(path))

	actual, err := roadgraph.Load(path)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestDecodeFileNamesDamage(t *testing.T) {
	content := encodeGraph(t, newTriangleGraph(t))
	for expected, damaged := range map[string][]byte{
		"not a road graph file":   []byte("<?xml version='1.0'?><osm/>"),
		"file version is 99":      slices.Concat(content[:11], []byte{99}, content[12:]),
		"is truncated or corrupt": content[:len(content)-1],
	} {
		_, err := roadgraph.DecodeFile(damaged)

		assert.ErrorContains(t, err, expected)
	}
}

func TestDecodeFileRefusesInconsistentContent(t *testing.T) {
	for name, damageGraph := range map[string]func(*roadgraph.Graph){
		"no edges":        func(graph *roadgraph.Graph) { graph.Edges = nil },
		"node count":      func(graph *roadgraph.Graph) { graph.NodeCount = math.MaxInt32 },
		"node index":      func(graph *roadgraph.Graph) { graph.Edges[0].Nodes[1] = -1 },
		"point range":     func(graph *roadgraph.Graph) { graph.Edges[1].PointCount = math.MaxInt32 },
		"NaN length":      func(graph *roadgraph.Graph) { graph.Edges[0].LengthM = float32(math.NaN()) },
		"displaced point": func(graph *roadgraph.Graph) { graph.Points[1].LatE6 = -80e6 },
		"road class":      func(graph *roadgraph.Graph) { graph.Roads[0].Class = roadgraph.ClassCount },
		"arc":             func(graph *roadgraph.Graph) { graph.Arcs = append(graph.Arcs, 100) },
		"turn arc index":  func(graph *roadgraph.Graph) { graph.Turns[0].ToArc = 100 },
	} {
		graph := newTriangleGraph(t)
		damageGraph(graph)

		_, err := roadgraph.DecodeFile(encodeGraph(t, graph))

		assert.ErrorContains(t, err, "invalid content", name)
	}
}

// FuzzDecodeFile gives each payload a valid checksum. A graph that loads must also give usable routes.
func FuzzDecodeFile(f *testing.F) {
	f.Add(encodeGraph(f, newTriangleGraph(f))[headerSize:])
	f.Fuzz(func(t *testing.T, payload []byte) {
		content, err := roadgraph.PrependHeader(payload)
		require.NoError(t, err)
		graph, err := roadgraph.DecodeFile(content)
		if err != nil {
			return
		}
		geocoding.NewGeocoder(graph).ReverseGeocode(north)
		router := routing.NewRouter(graph)
		loops, _ := router.GenerateRoundTrips(t.Context(), routing.RoundTripRequest{Start: west, TargetDistanceKm: 24})
		routes, _ := router.GeneratePointToPoint(t.Context(), routing.PointToPointRequest{Start: west, Destination: north, MaxDetourPercent: 100})
		for _, route := range append(loops, routes...) {
			require.Positive(t, route.DistanceKm)
			require.LessOrEqual(t, route.DurationMin, math.MaxFloat64)
		}
		for _, loop := range loops {
			require.InEpsilon(t, 24, loop.DistanceKm, 0.15)
		}
	})
}
