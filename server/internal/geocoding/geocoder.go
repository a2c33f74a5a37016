// Package geocoding finds places by name and names positions.
package geocoding

import (
	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
)

// Geocoder searches the places of one graph. It is safe for concurrent use.
type Geocoder struct{}

// NewGeocoder indexes the places of graph. With a nil graph nothing is found.
func NewGeocoder(*roadgraph.Graph) *Geocoder { return &Geocoder{} }

// SearchPlaces returns at most limit places that match query, nearer to origin first. origin can be nil.
func (g *Geocoder) SearchPlaces(query string, origin *geo.Point, limit int) []roadgraph.Place {
	return nil
}

// ReverseGeocode returns the place that best names point, if one is near.
func (g *Geocoder) ReverseGeocode(geo.Point) (roadgraph.Place, bool) { return roadgraph.Place{}, false }
