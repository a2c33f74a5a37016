package route_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/geo"
	"camber/server/internal/routeline"
)

const routeLengthM = 10_000

var (
	home   = geo.Point{42.5, 1.5}
	finish = home.Translate(0, routeLengthM)
)

type sharedRouteFixture struct {
	server        *apitest.Server
	owner, viewer *apitest.Client
	route         apimodel.Route
	path          string
}

func shareRoute(t *testing.T, owner *apitest.Client, geometry []geo.Point) apimodel.Route {
	return owner.UpdateRoute(t, owner.CreateRoute(t, geometry).ID, apimodel.RoutePatch{IsPublic: new(true)})
}

func newSharedRouteFixture(t *testing.T) sharedRouteFixture {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp(t, "Alex")
	route := shareRoute(t, owner, apitest.BuildStraightLine(home, routeLengthM))
	return sharedRouteFixture{server: server, owner: owner, viewer: server.SignUp(t, "Tom"), route: route, path: "/routes/" + route.ID.String()}
}

func (f sharedRouteFixture) copyRoute(t *testing.T) apimodel.Route {
	return apitest.Decode[apimodel.Route](t, f.viewer.Send(t, http.MethodPost, f.path+"/copy", nil))
}

func assertEndsAreTrimmed(t *testing.T, geometry []geo.Point) {
	t.Helper()
	assert.InDelta(t, 750, geometry[0].DistanceM(home), 251)
	assert.InDelta(t, 750, geometry[len(geometry)-1].DistanceM(finish), 251)
}

func TestOwnerGetsWholeRoute(t *testing.T) {
	fixture := newSharedRouteFixture(t)

	assert.InDelta(t, 10, fixture.owner.GetRoute(t, fixture.route.ID).Line.DistanceKm, 0.001)
}

func TestViewerGetsTrimmedRoute(t *testing.T) {
	fixture := newSharedRouteFixture(t)

	actual := fixture.viewer.GetRoute(t, fixture.route.ID)

	assertEndsAreTrimmed(t, actual.Line.Geometry)
	assert.Nil(t, actual.Privacy)
}

func TestCommunityListsHoldTrimmedRoute(t *testing.T) {
	fixture := newSharedRouteFixture(t)
	for _, path := range communityListPaths {
		actual := listRoutes(t, fixture.viewer, path)[0]

		assertEndsAreTrimmed(t, actual.Geometry)
		assert.InDelta(t, geo.Line(actual.Geometry).LengthM()/1000, actual.DistanceKm, 0.001)
	}
}

func TestTrimIsFixedPerRoute(t *testing.T) {
	fixture := newSharedRouteFixture(t)
	expected := fixture.viewer.GetRoute(t, fixture.route.ID)

	fixture.owner.UpdateRoute(t, fixture.route.ID, apimodel.RoutePatch{IsPublic: new(false)})
	fixture.owner.UpdateRoute(t, fixture.route.ID, apimodel.RoutePatch{IsPublic: new(true)})

	assert.Equal(t, expected, fixture.viewer.GetRoute(t, fixture.route.ID))
}

func TestTrimDiffersBetweenRoutes(t *testing.T) {
	fixture := newSharedRouteFixture(t)

	other := shareRoute(t, fixture.owner, fixture.route.Line.Geometry)

	assert.NotEqual(t, fixture.viewer.GetRoute(t, fixture.route.ID).Line.Geometry[0], fixture.viewer.GetRoute(t, other.ID).Line.Geometry[0])
}

func TestPublicStartIsNotTrimmed(t *testing.T) {
	fixture := newSharedRouteFixture(t)

	fixture.owner.UpdateRoute(t, fixture.route.ID, apimodel.RoutePatch{IsStartPublic: new(true)})

	actual := fixture.viewer.GetRoute(t, fixture.route.ID).Line
	assert.Equal(t, home, actual.Geometry[0])
	assert.InDelta(t, 9.25, actual.DistanceKm, 0.251)
}

func TestEventCopyKeepsOwnersEndAtMeetingPoint(t *testing.T) {
	fixture := newSharedRouteFixture(t)

	actual, err := routeline.LoadForEvent(t.Context(), fixture.server.DB.Queries, fixture.owner.UserID, fixture.route.ID, home.Translate(50, 0))

	require.NoError(t, err)
	assert.Equal(t, home, actual.Geometry[0])
	assert.InDelta(t, 9.25, actual.DistanceKm, 0.251)
}

func TestMeetingPointRevealsNoEndOfAnotherUsersRoute(t *testing.T) {
	fixture := newSharedRouteFixture(t)

	actual, err := routeline.LoadForEvent(t.Context(), fixture.server.DB.Queries, fixture.viewer.UserID, fixture.route.ID, home)

	require.NoError(t, err)
	assertEndsAreTrimmed(t, actual.Geometry)
}

func TestRouteShorterThanItsTrimsCannotBeShared(t *testing.T) {
	fixture := newSharedRouteFixture(t)
	route := fixture.owner.CreateRoute(t, apitest.BuildStraightLine(home, 1100))

	response := fixture.owner.Send(t, http.MethodPatch, "/routes/"+route.ID.String(), apimodel.RoutePatch{IsPublic: new(true)})

	assert.Equal(t, "route_too_short_to_share", response.DecodeError(t, http.StatusUnprocessableEntity).Code)
}

func TestHiddenRouteIsNotFoundOrListed(t *testing.T) {
	hideActions := map[string]func(t *testing.T, f sharedRouteFixture) apitest.Response{
		"owner stops sharing": func(t *testing.T, f sharedRouteFixture) apitest.Response {
			return f.owner.Send(t, http.MethodPatch, f.path, apimodel.RoutePatch{IsPublic: new(false)})
		},
		"owner blocks viewer": func(t *testing.T, f sharedRouteFixture) apitest.Response {
			return f.owner.Send(t, http.MethodPut, "/me/blocks/"+f.viewer.UserID.String(), nil)
		},
		"viewer blocks owner": func(t *testing.T, f sharedRouteFixture) apitest.Response {
			return f.viewer.Send(t, http.MethodPut, "/me/blocks/"+f.owner.UserID.String(), nil)
		},
	}
	for name, hideRoute := range hideActions {
		t.Run(name, func(t *testing.T) {
			fixture := newSharedRouteFixture(t)

			hideRoute(t, fixture).RequireSuccess(t)

			assert.Equal(t, http.StatusNotFound, fixture.viewer.Get(t, fixture.path).Status)
			assert.Equal(t, http.StatusNotFound, fixture.viewer.Send(t, http.MethodPost, fixture.path+"/copy", nil).Status)
			for _, path := range communityListPaths {
				assert.Empty(t, listRoutes(t, fixture.viewer, path), path)
			}
		})
	}
}

func TestOnlyOwnerChangesRoute(t *testing.T) {
	fixture := newSharedRouteFixture(t)

	assert.Equal(t, http.StatusNotFound, fixture.viewer.Send(t, http.MethodPatch, fixture.path, apimodel.RoutePatch{IsStartPublic: new(true)}).Status)
	assert.Equal(t, http.StatusNotFound, fixture.viewer.Send(t, http.MethodDelete, fixture.path, nil).Status)
}

func TestCopyHoldsTrimmedLineAndOutlivesSource(t *testing.T) {
	fixture := newSharedRouteFixture(t)
	expected := fixture.viewer.GetRoute(t, fixture.route.ID).Line
	routeCopy := fixture.copyRoute(t)

	fixture.owner.Send(t, http.MethodDelete, fixture.path, nil).RequireSuccess(t)

	assert.Equal(t, expected, fixture.viewer.GetRoute(t, routeCopy.ID).Line)
}

func TestRepeatedCopyReturnsSameRoute(t *testing.T) {
	fixture := newSharedRouteFixture(t)
	expected := fixture.copyRoute(t).ID

	assert.Equal(t, expected, fixture.copyRoute(t).ID)
}
