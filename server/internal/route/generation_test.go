package route_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/app"
	"camber/server/internal/geo"
	"camber/server/internal/roadtest"
)

func newUserWithRoadData(t *testing.T) *apitest.Client {
	t.Parallel()
	return apitest.NewServer(t, func(options *app.Options) { options.RoadGraph = roadtest.NewGridGraph(t) }).SignUp(t, "Alex")
}

func getVillage(column, row int) apimodel.Coordinate {
	point := roadtest.GetVillagePoint(column, row)
	return apimodel.Coordinate{Lat: point.Lat(), Lon: point.Lon()}
}

func buildLoopInput() apimodel.RouteGenerationInput {
	return apimodel.RouteGenerationInput{Mode: apimodel.RouteModeLoop, Start: getVillage(3, 3), TargetDistanceKm: new(40.0)}
}

func requestGeneration(t *testing.T, user *apitest.Client, input apimodel.RouteGenerationInput) apitest.Response {
	return user.Send(t, http.MethodPost, "/routes/generate", input)
}

func generateRoutes(t *testing.T, user *apitest.Client, input apimodel.RouteGenerationInput) apimodel.RouteGeneration {
	return apitest.Decode[apimodel.RouteGeneration](t, requestGeneration(t, user, input))
}

func saveCandidate(t *testing.T, user *apitest.Client, candidate apimodel.RouteCandidate) apitest.Response {
	return user.Send(t, http.MethodPost, "/route-candidates/"+candidate.ID.String()+"/save", nil)
}

func TestSavedCandidateKeepsItsLine(t *testing.T) {
	user := newUserWithRoadData(t)
	candidate := generateRoutes(t, user, buildLoopInput()).Candidates[0]

	actual := apitest.Decode[apimodel.Route](t, saveCandidate(t, user, candidate))

	assert.Equal(t, candidate.Line, actual.Line)
	assert.Equal(t, apimodel.RouteModeLoop, actual.Mode)
	assert.InEpsilon(t, 40, actual.Line.DistanceKm, 0.15)
	assert.NotEmpty(t, actual.Line.Maneuvers)
	assert.NotEmpty(t, actual.Line.ElevationProfileM)
}

func TestSavingCandidateTwiceCreatesOneRoute(t *testing.T) {
	user := newUserWithRoadData(t)
	candidate := generateRoutes(t, user, buildLoopInput()).Candidates[0]

	saveCandidate(t, user, candidate).RequireSuccess(t)
	saveCandidate(t, user, candidate).RequireSuccess(t)

	assert.Len(t, listRoutes(t, user, ownListPath), 1)
}

func TestAnotherUserCannotSaveCandidate(t *testing.T) {
	user := newUserWithRoadData(t)
	candidate := generateRoutes(t, user, buildLoopInput()).Candidates[0]

	assert.Equal(t, http.StatusNotFound, saveCandidate(t, user.Server.SignUp(t, "Tom"), candidate).Status)
}

func TestCandidateExpiresAfterOneDay(t *testing.T) {
	user := newUserWithRoadData(t)
	candidate := generateRoutes(t, user, buildLoopInput()).Candidates[0]

	user.Server.Clock.Advance(25 * time.Hour)
	user.Server.RunJobs(t)

	assert.Equal(t, "candidate_expired", saveCandidate(t, user, candidate).DecodeError(t, http.StatusNotFound).Code)
}

func TestCandidatesPassViaPointInBothModes(t *testing.T) {
	user := newUserWithRoadData(t)
	for _, mode := range []apimodel.RouteMode{apimodel.RouteModeLoop, apimodel.RouteModePointToPoint} {
		input := apimodel.RouteGenerationInput{
			Mode: mode, Start: getVillage(3, 3), ViaPoints: []apimodel.Coordinate{getVillage(1, 5)},
			Destination: new(getVillage(5, 3)), TargetDistanceKm: new(60.0),
		}

		for _, candidate := range generateRoutes(t, user, input).Candidates {
			_, distanceM := geo.Line(candidate.Line.Geometry).Measure().Project(roadtest.GetVillagePoint(1, 5))
			assert.Less(t, distanceM, 50.0, mode)
		}
	}
}

func TestGenerationNamesCauseOfFailureAndCountsNothing(t *testing.T) {
	user := newUserWithRoadData(t)
	changesByCode := map[string]func(input *apimodel.RouteGenerationInput){
		"outside_coverage": func(input *apimodel.RouteGenerationInput) { input.Start.Lat -= 10 },
		"no_loop_found": func(input *apimodel.RouteGenerationInput) {
			input.ViaPoints = []apimodel.Coordinate{getVillage(0, 0), getVillage(6, 6)}
		},
		"out_of_range": func(input *apimodel.RouteGenerationInput) { input.TargetDistanceKm = new(401.0) },
		"too_many":     func(input *apimodel.RouteGenerationInput) { input.ViaPoints = make([]apimodel.Coordinate, 11) },
		"required":     func(input *apimodel.RouteGenerationInput) { input.Mode = apimodel.RouteModePointToPoint },
	}
	for expected, changeInput := range changesByCode {
		input := buildLoopInput()
		changeInput(&input)

		assert.Contains(t, string(requestGeneration(t, user, input).Body), `"code":"`+expected+`"`)
	}
	assert.Equal(t, 3, getQuota(t, user).RemainingCount)
}

func TestSearchFindsVillageByPrefix(t *testing.T) {
	user := newUserWithRoadData(t)

	actual := apitest.Decode[apimodel.GeocodingResults](t, user.Get(t, "/geocoding/search?query=village+d4")).Items[0]

	assert.Equal(t, "Village D4", actual.Name)
	assert.InDelta(t, getVillage(3, 3).Lat, actual.Lat, 0.001)
}

func TestServerWithoutRoadDataSaysSo(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")

	assert.Equal(t, "no_road_data", requestGeneration(t, user, buildLoopInput()).DecodeError(t, http.StatusUnprocessableEntity).Code)
	assert.Equal(t, "no_road_data", user.Get(t, "/geocoding/search?query=a").DecodeError(t, http.StatusUnprocessableEntity).Code)
	assert.Zero(t, apitest.Decode[apimodel.RoadCoverage](t, user.Get(t, "/road-coverage")))
	assert.Zero(t, apitest.Decode[apimodel.LocationName](t, user.Get(t, "/geocoding/reverse?lat=1&lon=1")))
}
