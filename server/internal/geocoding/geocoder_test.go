package geocoding_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"camber/server/internal/geo"
	"camber/server/internal/geocoding"
	"camber/server/internal/roadtest"
)

var getPoint = roadtest.GetPoint

func newGeocoder(t *testing.T) *geocoding.Geocoder {
	var roads roadtest.Map
	roads.AddRoad("name=Hauptstraße", getPoint(0, 0), getPoint(1000, 0))
	roads.AddRoad("name=Hauptstraße", getPoint(1000, 0), getPoint(2000, 0))
	for tags, point := range map[string]geo.Point{
		"place=town,name=Ordino":               getPoint(0, 300),
		"place=town,name=Sant Julià de Lòria":  getPoint(9000, 0),
		"place=village,name=Santa Coloma":      getPoint(6000, 0),
		"mountain_pass=yes,name=Coll d'Ordino": getPoint(2000, 2000),
		"amenity=cafe,name=St. Ann's Café":     getPoint(500, 20),
	} {
		roads.AddNode(roadtest.ParseTags(tags), point)
	}
	return geocoding.NewGeocoder(roads.BuildGraph(t))
}

func searchNames(t *testing.T, query string, origin *geo.Point) []string {
	var names []string
	for _, place := range newGeocoder(t).SearchPlaces(query, origin, 10) {
		names = append(names, place.Name)
	}
	return names
}

func TestSearchMatchesWordPrefixIgnoringCaseAccentsAndPunctuation(t *testing.T) {
	for query, expected := range map[string][]string{
		"  SANT  julia ": {"Sant Julià de Lòria"},
		"lo\u0300r":      {"Sant Julià de Lòria"},
		"coll d’ord":     {"Coll d'Ordino"},
		"st anns":        {"St. Ann's Café"},
		"hauptstrasse":   {"Hauptstraße"},
		"rdino":          nil,
		" %' ":           nil,
	} {
		assert.Equal(t, expected, searchNames(t, query, nil), query)
	}
}

func TestSearchListsNearerPlacesFirst(t *testing.T) {
	assert.Equal(t, []string{"Santa Coloma", "Sant Julià de Lòria"}, searchNames(t, "sant", new(getPoint(0, 0))))
	assert.Equal(t, []string{"Sant Julià de Lòria", "Santa Coloma"}, searchNames(t, "sant", new(getPoint(9000, 0))))
}

func TestSearchListsSettlementBeforePlacesNamedAfterIt(t *testing.T) {
	assert.Equal(t, []string{"Ordino", "Coll d'Ordino"}, searchNames(t, "ordino", new(getPoint(2000, 2000))))
}

func TestSearchRespectsLimit(t *testing.T) {
	assert.Len(t, newGeocoder(t).SearchPlaces("s", nil, 2), 2)
}

func TestReverseGeocodePrefersMostSpecificPlace(t *testing.T) {
	for expected, point := range map[string]geo.Point{
		"St. Ann's Café": getPoint(510, 0),
		"Coll d'Ordino":  getPoint(2100, 2000),
		"Hauptstraße":    getPoint(1500, 30),
		"Ordino":         getPoint(0, 2000),
	} {
		actual, _ := newGeocoder(t).ReverseGeocode(point)

		assert.Equal(t, expected, actual.Name)
	}
}

func TestReverseGeocodeFindsNothingFarFromData(t *testing.T) {
	for _, point := range []geo.Point{getPoint(0, 50000), {90, 180}} {
		_, isFound := newGeocoder(t).ReverseGeocode(point)

		assert.False(t, isFound)
	}
}
