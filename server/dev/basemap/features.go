package basemap

import (
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/simplify"

	"camber/server/internal/osm"
	"camber/server/internal/roadgraph"
)

// Lengths in tile units, of which a tile has 4096 per side.
const (
	tileBuffer        = 64
	simplifyTolerance = 2
)

// displayRule gives the kind that the style reads, and the lowest zoom at which tiles include a feature.
type displayRule struct {
	kind    string
	minZoom maptile.Zoom
}

var rulesByHighway = map[string]displayRule{
	"motorway": {"major", 0}, "trunk": {"major", 0}, "primary": {"major", 0},
	"secondary": {"minor", 8}, "tertiary": {"minor", 8},
	"unclassified": {"street", 10}, "residential": {"street", 11}, "living_street": {"street", 12}, "service": {"street", 14},
}

var minZoomsByPlaceKind = map[roadgraph.PlaceKind]maptile.Zoom{
	roadgraph.PlaceTown: 0, roadgraph.PlaceVillage: 10, roadgraph.PlacePass: 11, roadgraph.PlaceNeighbourhood: 13,
}

type feature struct {
	displayRule
	layerName, name string
	geometry        orb.Geometry
	bound           orb.Bound
}

type featureList []feature

func listFeatures(extract *osm.Extract, places []roadgraph.Place) featureList {
	var features featureList
	addFeature := func(layerName string, geometry orb.Geometry, name string, rule displayRule) {
		features = append(features, feature{displayRule: rule, layerName: layerName, name: name, geometry: geometry, bound: geometry.Bound()})
	}
	for _, forest := range extract.Forests {
		addFeature("forest", orientRings(forest), "", displayRule{})
	}
	for _, waterBody := range extract.WaterBodies {
		addFeature("water", orientRings(waterBody), "", displayRule{})
	}
	for _, river := range extract.Rivers {
		addFeature("waterline", river.ToOrb(), "", displayRule{minZoom: 9})
	}
	for _, coastline := range extract.Coastlines {
		addFeature("waterline", coastline.ToOrb(), "", displayRule{})
	}
	for _, way := range extract.Highways {
		if rule, isDrawn := rulesByHighway[strings.TrimSuffix(way.Tags["highway"], "_link")]; isDrawn {
			addFeature("road", way.Line.ToOrb(), way.Tags["name"], rule)
		}
	}
	for _, place := range places {
		if minZoom, isDrawn := minZoomsByPlaceKind[place.Kind]; isDrawn {
			addFeature("place", place.Point.ToOrb(), place.Name, displayRule{kind: string(place.Kind), minZoom: minZoom})
		}
	}
	return features
}

// orientRings winds the outer ring clockwise and holes counter-clockwise, which is how a vector tile tells them apart.
func orientRings(polygon orb.Polygon) orb.Polygon {
	oriented := polygon.Clone()
	for index, ring := range oriented {
		if (ring.Orientation() == orb.CW) != (index == 0) {
			ring.Reverse()
		}
	}
	return oriented
}

func (l featureList) encodeTile(tile maptile.Tile) ([]byte, error) {
	collections := map[string]*geojson.FeatureCollection{}
	tileBound := tile.Bound(float64(tileBuffer) / mvt.DefaultExtent)
	for _, feature := range l {
		if tile.Z < feature.minZoom || !feature.bound.Intersects(tileBound) {
			continue
		}
		if collections[feature.layerName] == nil {
			collections[feature.layerName] = geojson.NewFeatureCollection()
		}
		properties := geojson.Properties{"kind": feature.kind, "name": feature.name}
		collections[feature.layerName].Append(&geojson.Feature{Geometry: orb.Clone(feature.geometry), Properties: properties})
	}
	layers := mvt.NewLayers(collections)
	layers.ProjectToTile(tile)
	layers.Clip(orb.Bound{Max: orb.Point{mvt.DefaultExtent, mvt.DefaultExtent}}.Pad(tileBuffer))
	layers.Simplify(simplify.DouglasPeucker(simplifyTolerance))
	layers.RemoveEmpty(1, 100)
	for _, layer := range layers {
		layer.Version = 2
	}
	return mvt.Marshal(layers)
}
