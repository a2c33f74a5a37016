package roadgraph

import "camber/server/internal/geo"

// PlaceKind is the category of a Place.
type PlaceKind string

// The values of PlaceKind.
const (
	PlaceTown          PlaceKind = "town"
	PlaceVillage       PlaceKind = "village"
	PlaceNeighbourhood PlaceKind = "neighbourhood"
	PlacePass          PlaceKind = "pass"
	PlaceViewpoint     PlaceKind = "viewpoint"
	PlaceFuel          PlaceKind = "fuel"
	PlaceFood          PlaceKind = "food"
	PlaceParking       PlaceKind = "parking"
	PlaceLandmark      PlaceKind = "landmark"
	PlaceRoad          PlaceKind = "road"
)

// Groups of PlaceKind.
var (
	SettlementKinds = []PlaceKind{PlaceTown, PlaceVillage}
	BusinessKinds   = []PlaceKind{PlaceFuel, PlaceFood, PlaceParking, PlaceLandmark}
)

// Place is a named geographic feature.
type Place struct {
	Name string
	// Locality is the nearest town or village, and for a village the nearest town. It can be empty.
	Locality string
	Kind     PlaceKind
	Point    geo.Point
}

const (
	placeCellSizeDeg     = 0.02
	maxLocalityDistanceM = 8000
)

// PlaceIndex finds places by position.
type PlaceIndex struct {
	gridsByKind map[PlaceKind]geo.Grid[*Place]
}

// NewPlaceIndex indexes places without copying them.
func NewPlaceIndex(places []Place) PlaceIndex {
	gridsByKind := map[PlaceKind]geo.Grid[*Place]{}
	for index, place := range places {
		if _, isFound := gridsByKind[place.Kind]; !isFound {
			gridsByKind[place.Kind] = geo.NewGrid[*Place](placeCellSizeDeg)
		}
		gridsByKind[place.Kind].Add(place.Point, &places[index])
	}
	return PlaceIndex{gridsByKind: gridsByKind}
}

// FindNearestPlace returns the nearest place of one of kinds within maxDistanceM of point, or nil.
func (i PlaceIndex) FindNearestPlace(point geo.Point, maxDistanceM float64, kinds ...PlaceKind) *Place {
	var nearest *Place
	for _, kind := range kinds {
		grid, isFound := i.gridsByKind[kind]
		if !isFound {
			continue
		}
		for place := range grid.ListNear(point, maxDistanceM) {
			if distanceM := point.DistanceM(place.Point); distanceM < maxDistanceM {
				nearest, maxDistanceM = place, distanceM
			}
		}
	}
	return nearest
}

// FindLocality returns the settlement that point belongs to, or nil.
func (i PlaceIndex) FindLocality(point geo.Point) *Place {
	return i.FindNearestPlace(point, maxLocalityDistanceM, SettlementKinds...)
}
