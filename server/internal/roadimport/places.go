package roadimport

import (
	"slices"

	"camber/server/internal/geo"
	"camber/server/internal/osm"
	"camber/server/internal/roadgraph"
)

const (
	// Features of one name and kind within duplicateRadiusM are one place, such as the ways of a street.
	duplicateRadiusM = 3000
	// A business can have several branches in one town.
	businessDuplicateRadiusM = 100
	maxParentTownDistanceM   = 20000
)

// placeRules are tried in order.
var placeRules = []struct {
	kind   roadgraph.PlaceKind
	key    string
	values []string
}{
	{roadgraph.PlaceTown, "place", []string{"city", "town"}},
	{roadgraph.PlaceVillage, "place", []string{"village", "hamlet"}},
	{roadgraph.PlaceNeighbourhood, "place", []string{"suburb", "quarter", "neighbourhood"}},
	{roadgraph.PlacePass, "mountain_pass", []string{"yes"}},
	{roadgraph.PlaceViewpoint, "tourism", []string{"viewpoint"}},
	{roadgraph.PlaceFuel, "amenity", []string{"fuel", "charging_station"}},
	{roadgraph.PlaceFood, "amenity", []string{"cafe", "restaurant", "fast_food", "pub"}},
	{roadgraph.PlaceParking, "amenity", []string{"parking"}},
	{roadgraph.PlaceLandmark, "tourism", []string{"attraction", "museum", "hotel", "camp_site", "picnic_site"}},
	{roadgraph.PlaceLandmark, "leisure", []string{"sports_centre", "stadium", "marina", "park"}},
	{roadgraph.PlaceLandmark, "historic", []string{"castle", "monument"}},
	{roadgraph.PlaceLandmark, "natural", []string{"beach"}},
	{roadgraph.PlaceLandmark, "water", []string{"lake", "reservoir"}},
	{roadgraph.PlaceLandmark, "shop", []string{"mall", "supermarket"}},
}

// placeSet collects places without duplicates.
type placeSet struct {
	places        []roadgraph.Place
	indexesByName map[string][]int
}

func (s *placeSet) addPlace(name string, kind roadgraph.PlaceKind, point geo.Point) {
	radiusM := float64(duplicateRadiusM)
	if slices.Contains(roadgraph.BusinessKinds, kind) {
		radiusM = businessDuplicateRadiusM
	}
	isDuplicate := func(index int) bool {
		return s.places[index].Kind == kind && s.places[index].Point.DistanceM(point) < radiusM
	}
	if name != "" && !slices.ContainsFunc(s.indexesByName[name], isDuplicate) {
		s.indexesByName[name] = append(s.indexesByName[name], len(s.places))
		s.places = append(s.places, roadgraph.Place{Name: name, Kind: kind, Point: point})
	}
}

func collectPlaces(nodes []osm.Node, ways []drivableWay) []roadgraph.Place {
	set := placeSet{indexesByName: map[string][]int{}}
	for _, node := range nodes {
		for _, rule := range placeRules {
			if slices.Contains(rule.values, node.Tags[rule.key]) {
				set.addPlace(node.Tags["name"], rule.kind, node.Point)
				break
			}
		}
	}
	for _, way := range ways {
		set.addPlace(way.road.Name, roadgraph.PlaceRoad, way.Line[len(way.Line)/2])
	}
	placeIndex := roadgraph.NewPlaceIndex(set.places)
	for index, place := range set.places {
		if locality := findLocality(placeIndex, place); locality != nil {
			set.places[index].Locality = locality.Name
		}
	}
	return set.places
}

func findLocality(placeIndex roadgraph.PlaceIndex, place roadgraph.Place) *roadgraph.Place {
	switch place.Kind {
	case roadgraph.PlaceTown:
		return nil
	case roadgraph.PlaceVillage:
		return placeIndex.FindNearestPlace(place.Point, maxParentTownDistanceM, roadgraph.PlaceTown)
	default:
		return placeIndex.FindLocality(place.Point)
	}
}
