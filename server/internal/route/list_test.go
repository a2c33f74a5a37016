package route_test

import (
	"math"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/geo"
	"camber/server/internal/pagination"
)

const (
	ownListPath  = "/routes?"
	nearestPath  = "/routes/community?order=nearest&lat=42.5&lon=1.5"
	curviestPath = "/routes/community?order=curviest"
	newestPath   = "/routes/community?order=newest"
)

var communityListPaths = []string{nearestPath, curviestPath, newestPath}

// listRoutes returns the items of all pages.
func listRoutes(t *testing.T, user *apitest.Client, path string) []apimodel.RouteSummary {
	page := apitest.Decode[apimodel.RoutePage](t, user.Get(t, path))
	routes := page.Items
	for page.NextCursor != nil {
		page = apitest.Decode[apimodel.RoutePage](t, user.Get(t, path+"&cursor="+*page.NextCursor))
		routes = append(routes, page.Items...)
	}
	return routes
}

func listRouteIDs(t *testing.T, user *apitest.Client, path string) []uuid.UUID {
	var routeIDs []uuid.UUID
	for _, route := range listRoutes(t, user, path) {
		routeIDs = append(routeIDs, route.ID)
	}
	return routeIDs
}

func buildWindingLine(start geo.Point, amplitudeM float64) []geo.Point {
	line := apitest.BuildStraightLine(start, 30_000)
	for index, point := range line {
		line[index] = point.Translate(amplitudeM*math.Sin(float64(index)), 0)
	}
	return line
}

func TestCommunityListOrders(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, viewer := server.SignUp(t, "Alex"), server.SignUp(t, "Tom")
	// The second start is nearer than the third, although it is more degrees away.
	var ids []uuid.UUID
	for _, geometry := range [][]geo.Point{
		buildWindingLine(home.Translate(0, 90_000), 60),
		buildWindingLine(home.Translate(20_000, 0), 0),
		buildWindingLine(home.Translate(0, 23_000), 20),
	} {
		server.Clock.Advance(time.Minute)
		ids = append(ids, shareRoute(t, owner, geometry).ID)
	}

	assert.Equal(t, []uuid.UUID{ids[1], ids[2], ids[0]}, listRouteIDs(t, viewer, nearestPath))
	assert.Equal(t, []uuid.UUID{ids[0], ids[2], ids[1]}, listRouteIDs(t, viewer, curviestPath))
	assert.Equal(t, []uuid.UUID{ids[2], ids[1], ids[0]}, listRouteIDs(t, viewer, newestPath))
}

func TestPagingReturnsEachRouteOnceWhenSortKeysTie(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignUp(t, "Alex")
	var expected []uuid.UUID
	for range pagination.PageSize + 5 {
		route := owner.CreateRoute(t, apitest.BuildStraightLine(home, 300))
		owner.UpdateRoute(t, route.ID, apimodel.RoutePatch{IsPublic: new(true), IsStartPublic: new(true), IsEndPublic: new(true)})
		expected = append(expected, route.ID)
	}

	for _, path := range append([]string{ownListPath}, communityListPaths...) {
		assert.ElementsMatch(t, expected, listRouteIDs(t, owner, path), path)
	}
}

func TestListCarriesSimplifiedGeometry(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignUp(t, "Alex")
	route := owner.CreateRoute(t, buildWindingLine(home, 40))

	assert.Less(t, len(listRoutes(t, owner, ownListPath)[0].Geometry), len(route.Line.Geometry))
}
