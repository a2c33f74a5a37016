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

// Place is a named geographic feature.
type Place struct {
	Name string
	// Locality is the nearest town or village, and for a village the nearest town. It can be empty.
	Locality string
	Kind     PlaceKind
	Point    geo.Point
}
