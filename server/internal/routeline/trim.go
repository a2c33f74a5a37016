package routeline

import (
	"math"
	"math/rand/v2"
	"slices"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/geo"
)

const (
	minTrimM = 500
	maxTrimM = 1000
	// minEndClearanceM is the least direct distance between a hidden end and the cut.
	minEndClearanceM = 200
	minSharedLengthM = 200
)

// ChooseTrimM returns a random length to hide at one end of a new route.
func ChooseTrimM() float64 {
	return minTrimM + rand.Float64()*(maxTrimM-minTrimM)
}

// trimPrivateEnds returns line under the shared name of route and without the ends that route does not mark as public.
func trimPrivateEnds(line apimodel.RouteLine, route database.Route) (apimodel.RouteLine, error) {
	line.Name = route.SharedName
	if route.IsStartPublic && route.IsEndPublic {
		return line, nil
	}
	measured := geo.Line(line.Geometry).Measure()
	fromM, toM := 0.0, measured.LengthM()
	if !route.IsStartPublic {
		fromM = findCutM(measured, route.StartTrimM)
	}
	if !route.IsEndPublic {
		reversed := slices.Clone(measured.Points)
		slices.Reverse(reversed)
		toM -= findCutM(reversed.Measure(), route.EndTrimM)
	}
	if toM-fromM < minSharedLengthM {
		return apimodel.RouteLine{}, apperror.New(apperror.Unprocessable, "route_too_short_to_share",
			"less than %d m of route %s remains without its private ends", minSharedLengthM, route.ID)
	}
	return sliceLine(line, measured, fromM, toM), nil
}

// findCutM returns trimM, or a later distance if the line is still beside its start there, as after circling a block.
func findCutM(line geo.MeasuredLine, trimM float64) float64 {
	start := line.Points[0]
	if line.PointAt(trimM).DistanceM(start) >= minEndClearanceM {
		return trimM
	}
	for index := line.FindIndex(trimM); index < len(line.Points); index++ {
		if line.Points[index].DistanceM(start) >= minEndClearanceM {
			// Adding the random part keeps the cut from lying at a known distance from the start.
			return line.DistancesM[index] + trimM - minTrimM
		}
	}
	return line.LengthM()
}

// sliceLine returns the part of line from fromM to toM, with the figures of that part.
func sliceLine(line apimodel.RouteLine, measured geo.MeasuredLine, fromM, toM float64) apimodel.RouteLine {
	geometry := measured.Slice(fromM, toM)
	// A generated line's figures come from road data, so they are adjusted by the change in the geometric estimate.
	wholeStats, partStats := measured.Points.CalculateDrivingStats(), geometry.CalculateDrivingStats()
	maneuvers := sliceManeuvers(line.Maneuvers, fromM, toM)
	part := apimodel.RouteLine{
		Name:             line.Name,
		Geometry:         geometry,
		DistanceKm:       partStats.DistanceKm,
		DurationMin:      line.DurationMin * partStats.DurationMin / wholeStats.DurationMin,
		CurvinessScore:   min(100, max(0, line.CurvinessScore+partStats.CurvinessScore-wholeStats.CurvinessScore)),
		Maneuvers:        maneuvers,
		SeasonalClosures: omitHiddenRoadNames(line.SeasonalClosures, line.Maneuvers, maneuvers),
	}
	if line.ElevationGainM != nil {
		profile := newEvenProfile(line.ElevationProfileM, measured.LengthM())
		hiddenGainM := sumGainM(profile.resample(0, fromM, gainSpacingM)) + sumGainM(profile.resample(toM, measured.LengthM(), gainSpacingM))
		part.ElevationProfileM = profile.resampleForGraph(fromM, toM)
		part.ElevationGainM = new(math.Round(max(0, *line.ElevationGainM-hiddenGainM)))
	}
	return part
}

// sliceManeuvers omits the road names of the new departure and arrival, which can be those of the hidden ends.
func sliceManeuvers(maneuvers []apimodel.Maneuver, fromM, toM float64) []apimodel.Maneuver {
	if len(maneuvers) == 0 {
		return maneuvers
	}
	part := []apimodel.Maneuver{{Type: apimodel.ManeuverTypeDepart}}
	for _, maneuver := range maneuvers {
		if maneuver.Type != apimodel.ManeuverTypeArrive && maneuver.RouteProgressM > fromM && maneuver.RouteProgressM < toM {
			maneuver.RouteProgressM -= fromM
			part = append(part, maneuver)
		}
	}
	return append(part, apimodel.Maneuver{Type: apimodel.ManeuverTypeArrive, RouteProgressM: toM - fromM})
}

// omitHiddenRoadNames returns closures without the road names that are in allManeuvers but not in sharedManeuvers.
func omitHiddenRoadNames(closures []apimodel.SeasonalClosure, allManeuvers, sharedManeuvers []apimodel.Maneuver) []apimodel.SeasonalClosure {
	closures = slices.Clone(closures)
	for index, closure := range closures {
		hasSameRoad := func(maneuver apimodel.Maneuver) bool {
			return closure.RoadName != nil && maneuver.RoadName != nil && *maneuver.RoadName == *closure.RoadName
		}
		if slices.ContainsFunc(allManeuvers, hasSameRoad) && !slices.ContainsFunc(sharedManeuvers, hasSameRoad) {
			closures[index].RoadName = nil
		}
	}
	return closures
}
