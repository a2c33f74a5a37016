// Package roadtest builds small road graphs and loads real ones, for tests and benchmarks.
package roadtest

import (
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"camber/server/internal/elevation"
	"camber/server/internal/geo"
	"camber/server/internal/osm"
	"camber/server/internal/roadgraph"
	"camber/server/internal/roadimport"
)

var origin = geo.Point{46.2, 8.2}

// GetPoint returns the point at a distance from the origin of every test map.
func GetPoint(eastM, northM float64) geo.Point { return origin.Translate(eastM, northM) }

// TerrainFunc is an elevation.Model over the coordinates of GetPoint.
type TerrainFunc func(eastM, northM float64) float64

// GetElevationM implements elevation.Model.
func (f TerrainFunc) GetElevationM(point geo.Point) (float64, bool) {
	return f(origin.OffsetM(point)), true
}

// Map is an extract under construction.
type Map struct {
	osm.Builder
	// Terrain is nil for a map without elevation data.
	Terrain elevation.Model
}

// ParseTags parses "key=value,key=value".
func ParseTags(text string) osm.Tags {
	tags := osm.Tags{}
	for pair := range strings.SplitSeq(text, ",") {
		key, value, _ := strings.Cut(pair, "=")
		tags[key] = value
	}
	return tags
}

// AddRoad adds a way, which is a secondary road unless tags say otherwise, and returns its id.
func (m *Map) AddRoad(tags string, points ...geo.Point) int64 {
	return m.AddWay(ParseTags("highway=secondary,"+tags), points)
}

// BuildGraph imports the map.
func (m *Map) BuildGraph(t testing.TB) *roadgraph.Graph {
	t.Helper()
	if m.Terrain == nil {
		m.Terrain = elevation.TileSet{}
	}
	graph, err := roadimport.BuildGraph(&m.Extract, m.Terrain)
	require.NoError(t, err)
	return graph
}

// NewWindingLine returns a sine wave with a wavelength of about 400 m.
func NewWindingLine(from, to geo.Point, amplitudeM float64) geo.Line {
	const wavelengthM, pointsPerWave = 400, 12
	eastM, northM := from.OffsetM(to)
	lengthM := math.Hypot(eastM, northM)
	line, pointCount := geo.Line{from}, pointsPerWave*max(1, math.Round(lengthM/wavelengthM))
	for index := 1.0; index < pointCount; index++ {
		sideways := amplitudeM * math.Sin(2*math.Pi*index/pointsPerWave) / lengthM
		line = append(line, from.Interpolate(to, index/pointCount).Translate(-northM*sideways, eastM*sideways))
	}
	return append(line, to)
}
