package geocoding

import (
	"cmp"

	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
)

const (
	maxBusinessDistanceM = 60
	maxSummitDistanceM   = 250
	maxRoadDistanceM     = 120
)

// ReverseGeocode names point after a business, pass or viewpoint at it, or else the road, or else the nearest
// settlement. It returns false if none of them is near.
func (g *Geocoder) ReverseGeocode(point geo.Point) (roadgraph.Place, bool) {
	if g.graph == nil {
		return roadgraph.Place{}, false
	}
	locality := g.graph.FindLocality(point)
	place := cmp.Or(
		g.graph.FindNearestPlace(point, maxBusinessDistanceM, roadgraph.BusinessKinds...),
		g.graph.FindNearestPlace(point, maxSummitDistanceM, roadgraph.PlacePass, roadgraph.PlaceViewpoint),
		g.findNamedRoad(point, locality),
		locality,
	)
	if place == nil {
		return roadgraph.Place{}, false
	}
	return *place, true
}

func (g *Geocoder) findNamedRoad(point geo.Point, locality *roadgraph.Place) *roadgraph.Place {
	hasName := func(edge roadgraph.DirectedEdge) bool { return g.graph.GetRoad(edge).Name != "" }
	position, isFound := g.graph.FindNearestEdge(point, maxRoadDistanceM, hasName)
	if !isFound {
		return nil
	}
	road := &roadgraph.Place{Name: g.graph.GetRoad(position.Edge).Name, Kind: roadgraph.PlaceRoad, Point: point}
	if locality != nil {
		road.Locality = locality.Name
	}
	return road
}
