package apitest

import (
	"math"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/geo"
)

// BuildStraightLine returns a line that runs north from start, with a point about every 100 m.
func BuildStraightLine(start geo.Point, lengthM float64) []geo.Point {
	segmentCount := int(math.Ceil(lengthM / 100))
	line := make([]geo.Point, segmentCount+1)
	for index := range line {
		line[index] = start.Translate(0, lengthM*float64(index)/float64(segmentCount))
	}
	return line
}

// CreateRoute saves geometry as a private route of the client.
func (c *Client) CreateRoute(t testing.TB, geometry []geo.Point) apimodel.Route {
	t.Helper()
	return Decode[apimodel.Route](t, c.Send(t, http.MethodPost, "/routes", apimodel.RouteInput{Name: "Valley road", Geometry: geometry}))
}

// UpdateRoute applies patch to a route of the client.
func (c *Client) UpdateRoute(t testing.TB, routeID uuid.UUID, patch apimodel.RoutePatch) apimodel.Route {
	t.Helper()
	return Decode[apimodel.Route](t, c.Send(t, http.MethodPatch, "/routes/"+routeID.String(), patch))
}

// GetRoute returns a route as the client sees it.
func (c *Client) GetRoute(t testing.TB, routeID uuid.UUID) apimodel.Route {
	t.Helper()
	return Decode[apimodel.Route](t, c.Get(t, "/routes/"+routeID.String()))
}
