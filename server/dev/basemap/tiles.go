// Package basemap serves the vector and terrain tiles that the browser preview draws in place of Mapbox.
package basemap

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"net/http"
	"sync"

	"github.com/paulmach/orb/maptile"

	"camber/server/internal/elevation"
	"camber/server/internal/geo"
	"camber/server/internal/osm"
	"camber/server/internal/roadgraph"
)

const (
	maxZoom          = 16
	terrainTileSize  = 256
	terrariumOffsetM = 32768
)

// RegisterTileRoutes adds /basemap/vector/{z}/{x}/{y} and /basemap/terrain/{z}/{x}/{y} to mux.
func RegisterTileRoutes(mux *http.ServeMux, extract *osm.Extract, places []roadgraph.Place, terrain elevation.Model) {
	getFeatures := sync.OnceValue(func() featureList { return listFeatures(extract, places) })
	mux.Handle("GET /basemap/vector/{tile...}", newTileHandler(func(tile maptile.Tile) ([]byte, error) {
		return getFeatures().encodeTile(tile)
	}))
	mux.Handle("GET /basemap/terrain/{tile...}", newTileHandler(func(tile maptile.Tile) ([]byte, error) {
		return encodeTerrainTile(terrain, tile)
	}))
}

func newTileHandler(encodeTile func(maptile.Tile) ([]byte, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var tile maptile.Tile
		if _, err := fmt.Sscanf(r.PathValue("tile"), "%d/%d/%d", &tile.Z, &tile.X, &tile.Y); err != nil || tile.Z > maxZoom || !tile.Valid() {
			http.NotFound(w, r)
			return
		}
		content, err := encodeTile(tile)
		if err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		w.Header().Set("Cache-Control", "max-age=86400")
		_, _ = w.Write(content)
	}
}

// encodeTerrainTile returns a PNG in the Terrarium encoding: 24 bits of elevation in 1/256 m.
func encodeTerrainTile(terrain elevation.Model, tile maptile.Tile) ([]byte, error) {
	bound, pixels := tile.Bound(), image.NewRGBA(image.Rect(0, 0, terrainTileSize, terrainTileSize))
	for y := range terrainTileSize {
		lat := bound.Top() - (bound.Top()-bound.Bottom())*(float64(y)+0.5)/terrainTileSize
		for x := range terrainTileSize {
			lon := bound.Left() + (bound.Right()-bound.Left())*(float64(x)+0.5)/terrainTileSize
			elevationM, _ := terrain.GetElevationM(geo.Point{lat, lon})
			value := uint32((elevationM + terrariumOffsetM) * 256)
			pixels.SetRGBA(x, y, color.RGBA{R: uint8(value >> 16), G: uint8(value >> 8), B: uint8(value), A: 255})
		}
	}
	var content bytes.Buffer
	err := (&png.Encoder{CompressionLevel: png.NoCompression}).Encode(&content, pixels)
	return content.Bytes(), err
}
