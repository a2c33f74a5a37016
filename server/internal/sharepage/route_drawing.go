package sharepage

import (
	"fmt"
	"strings"

	"camber/server/internal/geo"
)

// The drawing's size is that of the viewBox in event_parts.html.
const (
	drawingWidth         = 360
	drawingHeight        = 180
	drawingMargin        = 12
	maxDrawingPointCount = 600
)

// routeDrawing is a route's shape in SVG coordinates, north up.
type routeDrawing struct {
	Points         string
	StartX, StartY float64
}

// DrawRoute fits the event's route into the drawing.
func (v eventView) DrawRoute() routeDrawing {
	line := geo.Line(v.Route.Geometry).SimplifyToCount(maxDrawingPointCount)
	southWest, northEast := line.Bounds()
	center := southWest.Interpolate(northEast, 0.5)
	halfWidthM, halfHeightM := center.OffsetM(northEast)
	scale := min((drawingWidth/2-drawingMargin)/max(halfWidthM, 1), (drawingHeight/2-drawingMargin)/max(halfHeightM, 1))
	projectPoint := func(point geo.Point) (x, y float64) {
		eastM, northM := center.OffsetM(point)
		return drawingWidth/2 + eastM*scale, drawingHeight/2 - northM*scale
	}

	coordinates := make([]string, len(line))
	for index, point := range line {
		x, y := projectPoint(point)
		coordinates[index] = fmt.Sprintf("%.1f,%.1f", x, y)
	}
	startX, startY := projectPoint(line[0])
	return routeDrawing{Points: strings.Join(coordinates, " "), StartX: startX, StartY: startY}
}
