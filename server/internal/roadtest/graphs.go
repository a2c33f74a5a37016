package roadtest

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"camber/server/internal/elevation"
	"camber/server/internal/geo"
	"camber/server/internal/osm"
	"camber/server/internal/roadgraph"
	"camber/server/internal/roadimport"
)

const (
	gridSideCount   = 7
	villageSpacingM = 4000
)

// GetVillagePoint returns the junction of NewGridGraph at column and row, each from 0 to 6.
func GetVillagePoint(column, row int) geo.Point {
	return GetPoint(float64(column*villageSpacingM), float64(row*villageSpacingM))
}

// NewGridGraph returns 7×7 villages, from "Village A1" to "Village G7", joined by winding roads on a slope.
func NewGridGraph(t testing.TB) *roadgraph.Graph {
	t.Helper()
	roads := Map{Terrain: TerrainFunc(func(_, northM float64) float64 { return 500 + northM/40 })}
	for column := range gridSideCount {
		for row := range gridSideCount {
			village, amplitudeM := GetVillagePoint(column, row), float64(25+5*((column+2*row)%5))
			roads.AddNode(osm.Tags{"place": "village", "name": fmt.Sprintf("Village %c%d", 'A'+column, row+1)}, village)
			if column > 0 {
				roads.AddRoad(fmt.Sprintf("name=Road %d", row+1), NewWindingLine(GetVillagePoint(column-1, row), village, amplitudeM)...)
			}
			if row > 0 {
				roads.AddRoad(fmt.Sprintf("name=Road %c", 'A'+column), NewWindingLine(GetVillagePoint(column, row-1), village, amplitudeM)...)
			}
		}
	}
	return roads.BuildGraph(t)
}

// GetExtractPath returns the .osm.pbf file of a region in TEST_DATA_DIRECTORY, and skips the test without it.
func GetExtractPath(t testing.TB, regionName string) string {
	t.Helper()
	dataDirectory := os.Getenv("TEST_DATA_DIRECTORY")
	if dataDirectory == "" {
		t.Skipf("TEST_DATA_DIRECTORY is not set, so the %s extract is unavailable", regionName)
	}
	return filepath.Join(dataDirectory, "regions", regionName, regionName+".osm.pbf")
}

// ImportRegion imports a region of TEST_DATA_DIRECTORY with the SRTM tiles beside it.
func ImportRegion(t testing.TB, regionName string) *roadgraph.Graph {
	t.Helper()
	extractPath := GetExtractPath(t, regionName)
	extract, err := osm.ReadFile(t.Context(), extractPath, func(int) {})
	require.NoError(t, err)
	terrain, err := elevation.ReadDirectory(filepath.Dir(extractPath))
	require.NoError(t, err)
	graph, err := roadimport.BuildGraph(extract, terrain)
	require.NoError(t, err)
	return graph
}
