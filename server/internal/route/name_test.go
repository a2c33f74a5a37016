package route_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/routeline"
)

const homeAddress = "12 Elm Road"

func TestOwnersNameIsNotShared(t *testing.T) {
	routeFactories := map[string]func(t *testing.T, f sharedRouteFixture) apimodel.Route{
		"imported": func(t *testing.T, f sharedRouteFixture) apimodel.Route {
			return importNamedRoute(t, f.owner, homeAddress)
		},
		"recorded": func(t *testing.T, f sharedRouteFixture) apimodel.Route {
			input := apimodel.RouteInput{Name: homeAddress, Geometry: f.route.Line.Geometry}
			return apitest.Decode[apimodel.Route](t, f.owner.Send(t, http.MethodPost, "/routes", input))
		},
		"renamed": func(t *testing.T, f sharedRouteFixture) apimodel.Route {
			return f.owner.UpdateRoute(t, f.route.ID, apimodel.RoutePatch{Name: new(homeAddress)})
		},
	}
	for name, createRoute := range routeFactories {
		t.Run(name, func(t *testing.T) {
			fixture := newSharedRouteFixture(t)

			route := fixture.owner.UpdateRoute(t, createRoute(t, fixture).ID, apimodel.RoutePatch{IsPublic: new(true)})

			assert.Equal(t, homeAddress, route.Line.Name)
			for _, path := range slices.Concat(communityListPaths, []string{"/routes/" + route.ID.String()}) {
				body := string(fixture.viewer.Get(t, path).Body)
				assert.Contains(t, body, route.ID.String(), path)
				assert.NotContains(t, body, homeAddress, path)
			}
			eventCopy, err := routeline.LoadForEvent(t.Context(), fixture.server.DB.Queries, fixture.owner.UserID, route.ID, home)
			require.NoError(t, err)
			assert.Equal(t, "Scenic drive", eventCopy.Name)
		})
	}
}

func TestViewerGetsSharedNameThatOwnerSets(t *testing.T) {
	fixture := newSharedRouteFixture(t)

	fixture.owner.UpdateRoute(t, fixture.route.ID, apimodel.RoutePatch{SharedName: new(" Two  passes")})

	assert.Equal(t, "Two passes", fixture.viewer.GetRoute(t, fixture.route.ID).Line.Name)
}
