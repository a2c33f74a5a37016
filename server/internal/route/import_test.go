package route_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/geo"
)

func importFile(t *testing.T, user *apitest.Client, content []byte) apitest.Response {
	return user.SendBytes(t, http.MethodPost, "/routes/import?fileName=Sunday_run.GPX", "application/gpx+xml", content)
}

func readDataFile(t *testing.T, fileName string) []byte {
	dataDirectory := os.Getenv("TEST_DATA_DIRECTORY")
	if dataDirectory == "" {
		t.Skipf("TEST_DATA_DIRECTORY is not set, so %s is unavailable", fileName)
	}
	content, err := os.ReadFile(filepath.Join(dataDirectory, "gpx", fileName))
	require.NoError(t, err)
	return content
}

func TestImportMeasuresRealFiles(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")
	distancesKmByFileName := map[string]float64{
		"andorra-two-passes.gpx":       45.3,
		"basecamp-bom.gpx":             4.38,
		"gpsbabel-garmin-rpt.gpx":      30.2,
		"gpx10-route.gpx":              6.68,
		"gpxstudio-portugal-n304.gpx":  49.2,
		"ridewithgps-45794-points.gpx": 4885,
	}
	for fileName, expected := range distancesKmByFileName {
		t.Run(fileName, func(t *testing.T) {
			actual := apitest.Decode[apimodel.Route](t, importFile(t, user, readDataFile(t, fileName)))

			assert.InEpsilon(t, expected, actual.Line.DistanceKm, 0.005)
		})
	}
}

func TestImportRejectsRealFilesWithOnlyWaypoints(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")
	for _, fileName := range []string{"bom-no-version.gpx", "kurviger-waypoints.gpx"} {
		actual := importFile(t, user, readDataFile(t, fileName)).DecodeError(t, http.StatusUnprocessableEntity)

		assert.Equal(t, "gpx_only_waypoints", actual.Code, fileName)
	}
}

func TestImportHidesNameThatIdentifiesAnEnd(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, viewer := server.SignUp(t, "Alex"), server.SignUp(t, "Tom")
	testCases := map[string]struct{ nameInFile, expectedForOwner, expectedForViewer string }{
		"plain name":            {" Two\n passes ", "Two passes", "Two passes"},
		"no name":               {"", "Sunday run", "Sunday run"},
		"name of the start":     {"12 elm road and the hills", "12 elm road and the hills", "Scenic drive"},
		"a planner's auto name": {"Rose Cottage to Ordino", "Rose Cottage to Ordino", "Scenic drive"},
		"long name":             {strings.Repeat("é", 81), strings.Repeat("é", 79) + "…", strings.Repeat("é", 79) + "…"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			file := `<gpx><rte><name>` + testCase.nameInFile + `</name><rtept lat="42" lon="1"><name>12 Elm Road</name></rtept>` +
				`<rtept lat="42.1" lon="1"/></rte></gpx>`
			route := apitest.Decode[apimodel.Route](t, importFile(t, owner, []byte(file)))

			owner.UpdateRoute(t, route.ID, apimodel.RoutePatch{IsPublic: new(true)})

			assert.Equal(t, testCase.expectedForOwner, route.Line.Name)
			assert.Equal(t, testCase.expectedForViewer, viewer.GetRoute(t, route.ID).Line.Name)
		})
	}
}

func TestImportRefusesFileOver20MB(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")

	actual := importFile(t, user, make([]byte, 20<<20+1)).DecodeError(t, http.StatusRequestEntityTooLarge)

	assert.Equal(t, "body_too_large", actual.Code)
}

func TestCreateRouteNamesInvalidInput(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")
	geometry := apitest.BuildStraightLine(home, 1000)
	inputsByCode := map[string]apimodel.RouteInput{
		"required":        {Name: " ", Geometry: geometry},
		"too_long":        {Name: strings.Repeat("a", 81), Geometry: geometry},
		"route_too_short": {Name: "Drive", Geometry: []geo.Point{home, home}},
		"route_too_long":  {Name: "Drive", Geometry: []geo.Point{{0, 0}, {0, 170}, {0, 0}}},
		"out_of_range":    {Name: "Drive", Geometry: []geo.Point{home, {91, 0}}},
		"invalid_value":   {Name: "Drive", Geometry: geometry, ElevationsM: []float64{1}},
	}
	for expected, input := range inputsByCode {
		assert.Contains(t, string(user.Send(t, http.MethodPost, "/routes", input).Body), `"code":"`+expected+`"`)
	}
}
