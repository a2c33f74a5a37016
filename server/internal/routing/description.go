package routing

import (
	"cmp"
	"math"
	"slices"

	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
)

const (
	maneuverDelaySeconds = 8
	// A shorter first or last step is an artefact of snapping a point at a junction to one of its roads.
	minEndStepLengthM = 5
)

// step is the driven part of one edge.
type step struct {
	edge roadgraph.DirectedEdge
	// firstPointIndex and lastPointIndex are indexes in the geometry of the route.
	firstPointIndex, lastPointIndex int
}

// itinerary is a route as geometry and steps.
type itinerary struct {
	*network
	line geo.MeasuredLine
	// shape holds the points of line with their elevations.
	shape []roadgraph.ShapePoint
	steps []step
}

// describeRoutes returns the routes of candidates, ranked by curviness and scenery, with distinct names if possible.
func (s *search) describeRoutes(candidates []candidate) []Route {
	routes := make([]Route, len(candidates))
	var names []string
	for index, candidate := range candidates {
		itinerary := s.buildItinerary(candidate.arcs)
		routes[index] = itinerary.describeRoute()
		routes[index].Name = chooseName(s.PlaceIndex, itinerary.line, names)
		names = append(names, routes[index].Name)
	}
	getScore := func(route Route) float64 {
		return combineScores(float64(route.CurvinessScore), float64(route.ScenicScore))
	}
	slices.SortStableFunc(routes, func(a, b Route) int { return cmp.Compare(getScore(b), getScore(a)) })
	return routes
}

func (s *search) buildItinerary(arcs []int32) itinerary {
	pointCount := 0
	for _, arc := range arcs {
		pointCount += len(s.GetShape(s.arcs[arc].edge.EdgeIndex()))
	}
	shape, steps := make([]roadgraph.ShapePoint, 0, pointCount), make([]step, 0, len(arcs))
	for index, arc := range arcs {
		// The first point of each edge replaces the last point of the previous one.
		edge, firstIndex := s.arcs[arc].edge, max(len(shape)-1, 0)
		shape = append(shape[:firstIndex], s.GetShape(edge.EdgeIndex())...)
		if edge.IsReversed() {
			slices.Reverse(shape[firstIndex:])
		}
		fromM, toM := s.getDrivenRangeM(arcs, index)
		isEnd := index == 0 || index == len(arcs)-1
		if isEnd {
			shape = append(shape[:firstIndex], trimShape(shape[firstIndex:], s.GetLine(edge).Measure(), fromM, toM)...)
		}
		if !isEnd || toM-fromM >= minEndStepLengthM {
			steps = append(steps, step{edge: edge, firstPointIndex: firstIndex, lastPointIndex: len(shape) - 1})
		}
	}
	return itinerary{network: s.network, line: roadgraph.ToLine(shape).Measure(), shape: shape, steps: steps}
}

// trimShape returns the part of shape, whose geometry is line, from fromM to toM.
func trimShape(shape []roadgraph.ShapePoint, line geo.MeasuredLine, fromM, toM float32) []roadgraph.ShapePoint {
	part := line.Slice(float64(fromM), float64(toM)).Measure()
	trimmed := make([]roadgraph.ShapePoint, len(part.Points))
	for index, point := range part.Points {
		trimmed[index] = roadgraph.NewShapePoint(point)
		trimmed[index].ElevationM = int16(math.Round(interpolateElevationM(shape, line, float64(fromM)+part.DistancesM[index])))
	}
	return slices.Compact(trimmed)
}

func (i *itinerary) getStartM(step step) float64 { return i.line.DistancesM[step.firstPointIndex] }

func (i *itinerary) describeRoute() Route {
	route := Route{Geometry: i.line.Points, Maneuvers: i.listManeuvers(), Elevation: i.buildElevationProfile()}
	var durationSeconds, weightedScenicScore float64
	for _, step := range i.steps {
		edge, road := &i.Edges[step.edge.EdgeIndex()], i.GetRoad(step.edge)
		lengthM := i.line.DistancesM[step.lastPointIndex] - i.getStartM(step)
		durationSeconds += float64(edge.DurationSeconds/max(edge.LengthM, 1)) * lengthM
		weightedScenicScore += float64(edge.ScenicScore) * lengthM
		if road.Class == roadgraph.ClassMotorway {
			route.MotorwayKm += lengthM / 1000
		}
		closure := SeasonalClosure{RoadName: road.Name, Period: road.ClosedPeriod}
		if road.IsSeasonal && !slices.Contains(route.SeasonalClosures, closure) {
			route.SeasonalClosures = append(route.SeasonalClosures, closure)
		}
	}
	route.DistanceKm = i.line.LengthM() / 1000
	route.DurationMin = (durationSeconds + float64(len(route.Maneuvers)*maneuverDelaySeconds)) / 60
	route.CurvinessScore = int(math.Round(geo.ScoreCurviness(i.sumHeadingChangeDeg(route.Maneuvers), i.line.LengthM())))
	route.ScenicScore = int(math.Round(weightedScenicScore / i.line.LengthM()))
	return route
}

// sumHeadingChangeDeg adds up the bends that are neither on a roundabout or slip road nor part of a maneuver.
func (i *itinerary) sumHeadingChangeDeg(maneuvers []Maneuver) float64 {
	const junctionRadiusM = 20
	totalDeg, steps := 0.0, i.steps
	for _, bend := range i.line.Points.FindBends() {
		progressM := i.line.DistancesM[bend.PointIndex]
		for len(steps) > 1 && steps[0].lastPointIndex < bend.PointIndex {
			steps = steps[1:]
		}
		for maneuvers[0].RouteProgressM < progressM-junctionRadiusM {
			maneuvers = maneuvers[1:]
		}
		road := i.GetRoad(steps[0].edge)
		if !road.IsRoundabout && !road.IsLink && maneuvers[0].RouteProgressM > progressM+junctionRadiusM {
			totalDeg += bend.AngleDeg
		}
	}
	return totalDeg
}
