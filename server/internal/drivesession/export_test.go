package drivesession_test

import (
	"bytes"
	"encoding/xml"
	"math"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/geo"
)

const titleWithMarkup = `Hills & <bends> "east"`

type gpxPoint struct {
	Lat        string    `xml:"lat,attr"`
	ElevationM float64   `xml:"ele"`
	Time       time.Time `xml:"time"`
}

type gpxFile struct {
	TrackName   string     `xml:"trk>name"`
	RoutePoints []gpxPoint `xml:"rte>rtept"`
	Segments    []struct {
		Points []gpxPoint `xml:"trkpt"`
	} `xml:"trk>trkseg"`
}

type exportFixture struct {
	driver                 *apitest.Client
	route                  apimodel.Route
	sessionPath, routePath string
}

// newExportFixture creates a Pro driver with a session that has one pause, and a winding route.
func newExportFixture(t *testing.T) exportFixture {
	t.Helper()
	driver := newDriver(t)
	driver.SetPro(t, true)
	samples := driver.Server.BuildSamples(apitest.Drive{DistanceKm: 2, Start: geo.Point{0.00005, 1.5}})
	samples[40].IsSegmentStart = true
	upload := apitest.BuildSessionUpload(t, samples)
	upload.Title = titleWithMarkup
	session := apitest.Decode[apimodel.DriveSession](t, sendNewUpload(t, driver, upload))

	geometry := make([]geo.Point, 1200)
	for index := range geometry {
		geometry[index] = geo.Point{42.5, 1.5}.Translate(80*math.Sin(float64(index)), 50*float64(index))
	}
	route := apitest.Decode[apimodel.Route](t, driver.Send(t, http.MethodPost, "/routes", apimodel.RouteInput{Name: titleWithMarkup, Geometry: geometry}))
	return exportFixture{driver, route, buildSessionPath(session.ID) + "/gpx", "/routes/" + route.ID.String() + "/gpx"}
}

func decodeGPX(t *testing.T, response apitest.Response) gpxFile {
	t.Helper()
	response.RequireSuccess(t)
	var file gpxFile
	require.NoError(t, xml.Unmarshal(response.Body, &file))
	return file
}

func TestSessionExportHasSegmentPerUnpausedPart(t *testing.T) {
	fixture := newExportFixture(t)

	actual := decodeGPX(t, fixture.driver.Get(t, fixture.sessionPath))

	assert.Equal(t, titleWithMarkup, actual.TrackName)
	require.Len(t, actual.Segments, 2)
	assert.Len(t, actual.Segments[0].Points, 40)
	assert.Equal(t, gpxPoint{Lat: "0.00005", ElevationM: 1234.5, Time: apitest.StartTime.Add(-100 * time.Second)}, actual.Segments[0].Points[0])
}

func TestRouteExportHasSimplifiedRouteAndCompleteTrack(t *testing.T) {
	fixture := newExportFixture(t)

	actual := decodeGPX(t, fixture.driver.Get(t, fixture.routePath))

	assert.Len(t, actual.RoutePoints, 250)
	assert.Len(t, actual.Segments[0].Points, len(fixture.route.Line.Geometry))
}

func TestExportOfAnotherUsersRouteNeedsSharingAndOmitsItsStart(t *testing.T) {
	fixture := newExportFixture(t)
	other := fixture.driver.Server.SignUp(t, "Other")
	other.SetPro(t, true)
	other.Get(t, fixture.routePath).DecodeError(t, http.StatusNotFound)
	fixture.driver.UpdateRoute(t, fixture.route.ID, apimodel.RoutePatch{IsPublic: new(true)})

	actual := decodeGPX(t, other.Get(t, fixture.routePath))

	assert.NotEqual(t, "42.5", actual.Segments[0].Points[0].Lat)
}

func TestExportsNeedPro(t *testing.T) {
	fixture := newExportFixture(t)
	fixture.driver.SetPro(t, false)

	for _, path := range []string{fixture.sessionPath, fixture.routePath} {
		assert.Equal(t, "pro_required", fixture.driver.Get(t, path).DecodeError(t, http.StatusPaymentRequired).Code)
	}
}

func TestExportsValidateAgainstSchema(t *testing.T) {
	dataDirectory := os.Getenv("TEST_DATA_DIRECTORY")
	if _, err := exec.LookPath("xmllint"); err != nil || dataDirectory == "" {
		t.Skip("needs xmllint and the GPX schema in TEST_DATA_DIRECTORY")
	}
	fixture := newExportFixture(t)

	for _, path := range []string{fixture.sessionPath, fixture.routePath} {
		command := exec.CommandContext(t.Context(), "xmllint", "--noout", "--schema", filepath.Join(dataDirectory, "schema", "gpx-1.1.xsd"), "-")
		command.Stdin = bytes.NewReader(fixture.driver.Get(t, path).Body)

		output, err := command.CombinedOutput()

		assert.NoError(t, err, "xmllint: %s", output)
	}
}
