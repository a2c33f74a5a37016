package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/roadgraph"
	"camber/server/internal/roadtest"
)

func writeTemporaryFile(t *testing.T, name, content string) string {
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestImportRoadsWritesLoadableGraph(t *testing.T) {
	extractPath := roadtest.GetExtractPath(t, "andorra")
	outputPath := filepath.Join(t.TempDir(), "roads.graph")

	err := runImportRoads(t.Context(), []string{"-osm", extractPath, "-srtm", filepath.Dir(extractPath), "-output", outputPath})

	require.NoError(t, err)
	actual, err := roadgraph.Load(outputPath)
	require.NoError(t, err)
	assert.NotEmpty(t, actual.Edges)
	assert.NotEmpty(t, actual.Places)
}

func TestImportRoadsNamesInvalidInput(t *testing.T) {
	xmlPath := writeTemporaryFile(t, "region.osm", "<osm/>")
	argumentsByMessage := map[string][]string{
		"expected -osm <path>":         {},
		"no such file":                 {"-osm", xmlPath + ".pbf"},
		"is not a valid .osm.pbf file": {"-osm", xmlPath},
		"contains no .hgt.zip file":    {"-osm", xmlPath, "-srtm", t.TempDir()},
	}
	for expected, arguments := range argumentsByMessage {
		assert.ErrorContains(t, runImportRoads(t.Context(), arguments), expected)
	}
}

func TestFailedImportKeepsExistingGraphFile(t *testing.T) {
	const expected = "previous graph"
	outputPath := writeTemporaryFile(t, "roads.graph", expected)

	require.Error(t, runImportRoads(t.Context(), []string{"-osm", writeTemporaryFile(t, "region.osm", "<osm/>"), "-output", outputPath}))

	actual, err := os.ReadFile(outputPath)
	require.NoError(t, err)
	assert.Equal(t, expected, string(actual))
}
