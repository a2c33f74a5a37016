package gpx

import (
	"cmp"
	"slices"
	"strings"

	"camber/server/internal/apperror"
	"camber/server/internal/geo"
)

// maxStageGapM is the longest gap between two tracks, or two routes, that are stages of one trip.
const maxStageGapM = 1000

// Path is the one line that a file describes.
type Path struct {
	// Name is empty if the file gives none.
	Name     string
	Geometry geo.Line
	// ElevationsM has a value for each point of Geometry, NaN where the file gives none.
	ElevationsM []float64
}

// appendDistinct omits a list without a segment, and one that repeats the previous list.
func appendDistinct(lists []pointList, list pointList) []pointList {
	hasSamePosition := func(a, b point) bool { return a.position == b.position }
	if len(list.points) < 2 || len(lists) > 0 && slices.EqualFunc(lists[len(lists)-1].points, list.points, hasSamePosition) {
		return lists
	}
	return append(lists, list)
}

// buildPath joins either the tracks or the routes. Planners write one trip as both, so the more detailed form is used.
func (p *parser) buildPath() (Path, error) {
	trackPoints, routePoints := joinPoints(p.tracks), joinPoints(p.routes)
	stages, points := p.tracks, trackPoints
	if len(routePoints) > len(trackPoints) {
		stages, points = p.routes, routePoints
	}
	if err := p.validateStages(stages); err != nil {
		return Path{}, err
	}

	stageName, documentName := strings.TrimSpace(stages[0].name), strings.TrimSpace(p.documentName)
	path := Path{Name: cmp.Or(stageName, documentName)}
	if len(stages) > 1 {
		path.Name = cmp.Or(documentName, stageName)
	}
	for _, point := range points {
		path.Geometry = append(path.Geometry, point.position)
		path.ElevationsM = append(path.ElevationsM, point.elevationM)
	}
	return path, nil
}

func (p *parser) validateStages(stages []pointList) error {
	if len(stages) == 0 && p.waypointCount > 0 {
		return apperror.New(apperror.Unprocessable, "gpx_only_waypoints", "the file has %d wpt elements but no trk or rte", p.waypointCount)
	}
	if len(stages) == 0 {
		return apperror.New(apperror.Unprocessable, "gpx_no_line", "the file has no trk or rte with at least 2 points")
	}
	for index := 1; index < len(stages); index++ {
		previousPoints := stages[index-1].points
		if gapM := previousPoints[len(previousPoints)-1].position.DistanceM(stages[index].points[0].position); gapM > maxStageGapM {
			return apperror.New(apperror.Unprocessable, "gpx_separate_lines",
				"trk or rte %d starts %.0f m from the end of the previous one, expected at most %d m", index+1, gapM, maxStageGapM)
		}
	}
	return nil
}

func joinPoints(lists []pointList) []point {
	var points []point
	for _, list := range lists {
		points = append(points, list.points...)
	}
	return points
}
