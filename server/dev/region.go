package main

import (
	"context"
	"encoding/json"
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"sync"

	"camber/server/dev/basemap"
	"camber/server/dev/sampleregion"
	"camber/server/internal/elevation"
	"camber/server/internal/osm"
	"camber/server/internal/roadgraph"
	"camber/server/internal/roadimport"
)

type regionData struct {
	extract     *osm.Extract
	terrain     elevation.Model
	attribution string
}

// loadRegion returns the road graph and the /basemap/ handler of the region in dataDirectory, or of the sample region
// if dataDirectory is empty.
func loadRegion(ctx context.Context, dataDirectory string) (*roadgraph.Graph, http.Handler, error) {
	data, err := readRegionData(ctx, dataDirectory)
	if err != nil {
		return nil, nil, fmt.Errorf("ROAD_DATA_DIRECTORY: %w", err)
	}
	graph, err := roadimport.BuildGraph(data.extract, data.terrain)
	if err != nil {
		return nil, nil, fmt.Errorf("ROAD_DATA_DIRECTORY: %w", err)
	}
	mux := http.NewServeMux()
	basemap.RegisterTileRoutes(mux, data.extract, graph.Places, data.terrain)
	getSummary := sync.OnceValue(func() regionSummary { return summarizeRegion(ctx, graph, data) })
	mux.HandleFunc("GET /basemap/region", func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(getSummary())
	})
	return graph, mux, nil
}

func readRegionData(ctx context.Context, dataDirectory string) (regionData, error) {
	if dataDirectory == "" {
		extract, terrain := sampleregion.Generate()
		return regionData{extract: extract, terrain: terrain, attribution: "Sample region"}, nil
	}
	terrain, err := elevation.ReadDirectory(dataDirectory)
	if err != nil {
		return regionData{}, err
	}
	fileNames, err := fs.Glob(os.DirFS(dataDirectory), "*.osm.pbf")
	if err != nil || len(fileNames) != 1 {
		return regionData{}, fmt.Errorf("%q contains %d .osm.pbf files, expected 1", dataDirectory, len(fileNames))
	}
	extract, err := osm.ReadFile(ctx, filepath.Join(dataDirectory, fileNames[0]), func(int) {})
	return regionData{extract: extract, terrain: terrain, attribution: "© OpenStreetMap contributors"}, err
}
