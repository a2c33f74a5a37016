package route

import (
	"camber/server/internal/apimodel"
	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
)

const maxSearchResultCount = 20

// SearchLocations returns the named locations that match params.Query.
func (s *Service) SearchLocations(params apimodel.SearchLocationsParams) (apimodel.GeocodingResults, error) {
	if err := s.requireRoadData(); err != nil {
		return apimodel.GeocodingResults{}, err
	}
	var origin *geo.Point
	if params.Lat != nil && params.Lon != nil {
		origin = &geo.Point{*params.Lat, *params.Lon}
	}
	results := []apimodel.GeocodingResult{}
	for _, place := range s.geocoder.SearchPlaces(params.Query, origin, maxSearchResultCount) {
		results = append(results, apimodel.GeocodingResult{
			Name: place.Name, Kind: apimodel.LocationKind(place.Kind), Locality: omitZero(place.Locality),
			Lat: place.Point.Lat(), Lon: place.Point.Lon(),
		})
	}
	return apimodel.GeocodingResults{Items: results}, nil
}

// GetLocationName names position. The result is empty if nothing named is near, or without road data.
func (s *Service) GetLocationName(position geo.Point) apimodel.LocationName {
	place, _ := s.geocoder.ReverseGeocode(position)
	settlementName := place.Locality
	if place.Kind == roadgraph.PlaceTown || place.Kind == roadgraph.PlaceVillage {
		settlementName = place.Name
	}
	return apimodel.LocationName{Name: omitZero(place.Name), SettlementName: omitZero(settlementName)}
}

// GetRoadCoverage returns the bounds of the road graph.
func (s *Service) GetRoadCoverage() apimodel.RoadCoverage {
	if s.graph == nil {
		return apimodel.RoadCoverage{}
	}
	southWest, northEast := s.graph.SouthWest, s.graph.NorthEast
	return apimodel.RoadCoverage{Bounds: []float64{southWest.Lon(), southWest.Lat(), northEast.Lon(), northEast.Lat()}}
}
