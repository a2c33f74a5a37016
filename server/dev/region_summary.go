package main

import (
	"cmp"
	"context"
	"math"
	"slices"

	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
	"camber/server/internal/routing"
)

const (
	sampleLoopKm      = 42
	comparedTownCount = 8
	maxTownCount      = 24
	minTownSpacingM   = 1800
	maxRoadDistanceM  = 300
)

// regionSummary is the Region of dev/region.ts.
type regionSummary struct {
	Bounds      [4]float64 `json:"bounds"`
	Attribution string     `json:"attribution"`
	HasTerrain  bool       `json:"hasTerrain"`
	Towns       []town     `json:"towns"`
	SampleLoop  geo.Line   `json:"sampleLoop"`
}

type town struct {
	Name string  `json:"name"`
	Lat  float64 `json:"lat"`
	Lon  float64 `json:"lon"`
}

func summarizeRegion(ctx context.Context, graph *roadgraph.Graph, data regionData) regionSummary {
	center := graph.SouthWest.Interpolate(graph.NorthEast, 0.5)
	summary := regionSummary{
		Bounds:      [4]float64{graph.SouthWest.Lon(), graph.SouthWest.Lat(), graph.NorthEast.Lon(), graph.NorthEast.Lat()},
		Attribution: data.attribution,
		Towns:       []town{},
	}
	_, summary.HasTerrain = data.terrain.GetElevationM(center)
	starts := slices.Concat(listRoadsidePlaces(graph, center, roadgraph.PlaceTown), listRoadsidePlaces(graph, center, roadgraph.PlaceVillage))
	var home geo.Point
	home, summary.SampleLoop = chooseSampleLoop(ctx, routing.NewRouter(graph), starts[:min(len(starts), comparedTownCount)])
	for _, place := range listRoadsidePlaces(graph, home, roadgraph.SettlementKinds...) {
		isTooNear := func(other town) bool { return place.Point.DistanceM(geo.Point{other.Lat, other.Lon}) < minTownSpacingM }
		if len(summary.Towns) < maxTownCount && !slices.ContainsFunc(summary.Towns, isTooNear) {
			summary.Towns = append(summary.Towns, town{Name: place.Name, Lat: place.Point.Lat(), Lon: place.Point.Lon()})
		}
	}
	return summary
}

// listRoadsidePlaces returns the places of kinds that lie on a main road, nearest to origin first.
func listRoadsidePlaces(graph *roadgraph.Graph, origin geo.Point, kinds ...roadgraph.PlaceKind) []roadgraph.Place {
	isMainRoad := func(edge roadgraph.DirectedEdge) bool { return graph.GetRoad(edge).Class <= roadgraph.ClassTertiary }
	var places []roadgraph.Place
	for _, place := range graph.Places {
		if !slices.Contains(kinds, place.Kind) {
			continue
		}
		if _, isOnRoad := graph.FindNearestEdge(place.Point, maxRoadDistanceM, isMainRoad); isOnRoad {
			places = append(places, place)
		}
	}
	slices.SortFunc(places, func(a, b roadgraph.Place) int {
		return cmp.Compare(origin.DistanceM(a.Point), origin.DistanceM(b.Point))
	})
	return places
}

// chooseSampleLoop returns the one of starts whose best round trip has the most curves and the fewest junctions.
func chooseSampleLoop(ctx context.Context, router *routing.Router, starts []roadgraph.Place) (start geo.Point, loop geo.Line) {
	loop, maxScore := geo.Line{}, math.MinInt
	for _, place := range starts {
		routes, err := router.GenerateRoundTrips(ctx, routing.RoundTripRequest{Start: place.Point, TargetDistanceKm: sampleLoopKm})
		if err != nil {
			continue
		}
		if score := routes[0].CurvinessScore - len(routes[0].Maneuvers); score > maxScore {
			start, loop, maxScore = place.Point, routes[0].Geometry, score
		}
	}
	return start, loop
}
