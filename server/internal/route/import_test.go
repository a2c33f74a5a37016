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

func importNamedRoute(t *testing.T, user *apitest.Client, name string) apimodel.Route {
	file := `<gpx><rte><name>` + name + `</name><rtept lat="42" lon="1"/><rtept lat="42.1" lon="1"/></rte></gpx>`
	return apitest.Decode[apimodel.Route](t, importFile(t, user, []byte(file)))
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

func TestImportNamesRouteFromFile(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")
	testCases := map[string]struct{ nameInFile, expected string }{
		"name with white space": {" Two\n passes ", "Two passes"},
		"no name":               {"", "Sunday run"},
		"long name":             {strings.Repeat("é", 81), strings.Repeat("é", 79) + "…"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, importNamedRoute(t, user, testCase.nameInFile).Line.Name)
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
