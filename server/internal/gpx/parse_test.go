package gpx_test

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apperror"
	"camber/server/internal/geo"
	"camber/server/internal/gpx"
)

const (
	testPointLimit = 10
	firstSegment   = `<trkseg><trkpt lat="42.0" lon="1.5"/><trkpt lat="42.1" lon="1.5"/></trkseg>`
	secondSegment  = `<trkseg><trkpt lat="42.101" lon="1.5"/><trkpt lat="42.2" lon="1.5"/></trkseg>`
	firstTrack     = `<trk>` + firstSegment + `</trk>`
	secondTrack    = `<trk>` + secondSegment + `</trk>`
	sparseRoute    = `<rte><rtept lat="42.0" lon="1.5"/><rtept lat="42.1" lon="1.5"/></rte>`
	garminRoute    = `<rte><rtept lat="42.0" lon="1.5"><extensions><gpxx:RoutePointExtension><gpxx:rpt lat="42.05" lon="1.6"/>` +
		`</gpxx:RoutePointExtension></extensions></rtept><rtept lat="42.1" lon="1.5"/></rte>`
)

func wrapInGPX(content string) string {
	return `<gpx>` + content + `</gpx>`
}

func getErrorCode(t *testing.T, file io.Reader) string {
	_, err := gpx.Parse(file, testPointLimit)
	var appError *apperror.Error
	require.ErrorAs(t, err, &appError)
	return appError.Code
}

func TestParseReadsGeometry(t *testing.T) {
	firstLine := geo.Line{{42, 1.5}, {42.1, 1.5}}
	joinedLine := geo.Line{{42, 1.5}, {42.1, 1.5}, {42.101, 1.5}, {42.2, 1.5}}
	garminLine := geo.Line{{42, 1.5}, {42.05, 1.6}, {42.1, 1.5}}
	testCases := map[string]struct {
		file     string
		expected geo.Line
	}{
		"track":                          {wrapInGPX(firstTrack), firstLine},
		"route":                          {wrapInGPX(sparseRoute), firstLine},
		"Garmin route points":            {wrapInGPX(garminRoute), garminLine},
		"route and track of one trip":    {wrapInGPX(sparseRoute + firstTrack), firstLine},
		"route more detailed than track": {wrapInGPX(garminRoute + firstTrack), garminLine},
		"two segments":                   {wrapInGPX(`<trk>` + firstSegment + secondSegment + `</trk>`), joinedLine},
		"two connected tracks":           {wrapInGPX(firstTrack + secondTrack), joinedLine},
		"repeated track":                 {wrapInGPX(firstTrack + firstTrack), firstLine},
		"empty track beside a route":     {wrapInGPX(sparseRoute + `<trk><trkseg/></trk>`), firstLine},
		"waypoints beside a track":       {wrapInGPX(`<wpt lat="1" lon="2"/>` + firstTrack), firstLine},
		"byte order mark":                {"\uFEFF" + `<?xml version="1.0"?>` + wrapInGPX(firstTrack), firstLine},
		"padded and reordered numbers":   {wrapInGPX(`<rte><rtept lon=' 1.5 ' lat='+42'/><rtept lon='1.50' lat='4.21e1'/></rte>`), firstLine},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual, err := gpx.Parse(strings.NewReader(testCase.file), testPointLimit)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual.Geometry)
		})
	}
}

func TestParseDecodesDeclaredEncoding(t *testing.T) {
	file := `<?xml version="1.0" encoding="ISO-8859-1"?>` + wrapInGPX("<trk><name>Beixal\xeds &amp; back</name>"+firstSegment+"</trk>")

	actual, err := gpx.Parse(strings.NewReader(file), testPointLimit)

	require.NoError(t, err)
	assert.Equal(t, "Beixalís & back", actual.Name)
}

func TestParseNamesCauseOfRejection(t *testing.T) {
	testCases := map[string]struct{ file, expected string }{
		"empty file":         {"", "not_gpx"},
		"KML":                {`<kml><Document/></kml>`, "not_gpx"},
		"ZIP archive":        {"PK\x03\x04\x14\x00", "not_gpx"},
		"truncated file":     {`<gpx>` + firstTrack, "gpx_malformed"},
		"deep nesting":       {`<gpx>` + strings.Repeat("<a>", 1000) + strings.Repeat("</a>", 1000) + firstTrack + `</gpx>`, "gpx_malformed"},
		"no points":          {wrapInGPX(`<trk/>`), "gpx_no_line"},
		"only waypoints":     {wrapInGPX(`<wpt lat="1" lon="2"/><wpt lat="2" lon="2"/>`), "gpx_only_waypoints"},
		"unconnected tracks": {wrapInGPX(secondTrack + firstTrack), "gpx_separate_lines"},
		"latitude above 90":  {wrapInGPX(`<rte><rtept lat="91" lon="1"/></rte>`), "gpx_invalid_coordinate"},
		"NaN latitude":       {wrapInGPX(`<rte><rtept lat="NaN" lon="1"/></rte>`), "gpx_invalid_coordinate"},
		"missing longitude":  {wrapInGPX(`<rte><rtept lat="42"/></rte>`), "gpx_invalid_coordinate"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, getErrorCode(t, strings.NewReader(testCase.file)))
		})
	}
}

func TestParseStopsReadingAtLimit(t *testing.T) {
	filesByCode := map[string]string{
		"too_many_points": wrapInGPX(strings.Repeat(firstTrack, 50_000)),
		"gpx_malformed":   wrapInGPX(`<trk` + strings.Repeat(` a=""`, 1_000_000) + `/>`),
	}
	for expected, file := range filesByCode {
		t.Run(expected, func(t *testing.T) {
			reader := strings.NewReader(file)

			assert.Equal(t, expected, getErrorCode(t, reader))
			assert.Greater(t, reader.Len(), len(file)/2, "unread bytes")
		})
	}
}
