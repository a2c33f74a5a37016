package routeline

import (
	"bytes"
	"encoding/json"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/geo"
	"camber/server/internal/gpx"
)

var (
	home             = geo.Point{42.5, 1.5}
	routeWithPrivacy = database.Route{StartTrimM: 600, EndTrimM: 900}
)

// buildNorthboundLine returns 10 km of line with a point every 100 m.
func buildNorthboundLine(t *testing.T, getElevationM func(index int) float64) apimodel.RouteLine {
	var geometry geo.Line
	var elevationsM []float64
	for index := range 101 {
		geometry = append(geometry, home.Translate(0, float64(index)*100))
		elevationsM = append(elevationsM, getElevationM(index))
	}
	line, err := Build(geometry, elevationsM)
	require.NoError(t, err)
	return line
}

func getRisingElevationM(index int) float64 { return 1000 + float64(index)*10 }

func TestTrimmedFiguresDescribeRemainingPart(t *testing.T) {
	line := buildNorthboundLine(t, getRisingElevationM)

	actual, err := trimPrivateEnds(line, routeWithPrivacy)

	require.NoError(t, err)
	assert.InDelta(t, 8.5, actual.DistanceKm, 0.001)
	assert.InDelta(t, line.DurationMin*0.85, actual.DurationMin, 0.01)
	assert.InDelta(t, 850, *actual.ElevationGainM, 1)
	assert.Equal(t, []float64{1060, 1910}, []float64{slices.Min(actual.ElevationProfileM), slices.Max(actual.ElevationProfileM)})
}

func TestTrimmedManeuversNameNoRoadOfHiddenEnds(t *testing.T) {
	maneuvers := []apimodel.Maneuver{
		{Type: apimodel.ManeuverTypeDepart, RoadName: new("Home Lane")},
		{Type: apimodel.ManeuverTypeLeft, RouteProgressM: 300, RoadName: new("Village Street")},
		{Type: apimodel.ManeuverTypeRight, RouteProgressM: 5000, RoadName: new("Pass Road")},
		{Type: apimodel.ManeuverTypeLeft, RouteProgressM: 9500, RoadName: new("Garage Close")},
		{Type: apimodel.ManeuverTypeArrive, RouteProgressM: 10_000, RoadName: new("Garage Close")},
	}
	expected := []apimodel.Maneuver{
		{Type: apimodel.ManeuverTypeDepart},
		{Type: apimodel.ManeuverTypeRight, RouteProgressM: 4400, RoadName: new("Pass Road")},
		{Type: apimodel.ManeuverTypeArrive, RouteProgressM: 8500},
	}

	assert.Equal(t, expected, sliceManeuvers(maneuvers, 600, 9100))
}

func TestTrimmedClosuresNameNoRoadOfHiddenEnds(t *testing.T) {
	line := buildNorthboundLine(t, getRisingElevationM)
	line.Maneuvers = []apimodel.Maneuver{
		{Type: apimodel.ManeuverTypeDepart, RoadName: new("Home Lane")},
		{Type: apimodel.ManeuverTypeRight, RouteProgressM: 5000, RoadName: new("Pass Road")},
	}
	line.SeasonalClosures = []apimodel.SeasonalClosure{{RoadName: new("Home Lane"), Period: new("Nov-Apr")}, {RoadName: new("Pass Road")}}
	expected := []apimodel.SeasonalClosure{{Period: new("Nov-Apr")}, {RoadName: new("Pass Road")}}

	actual, err := trimPrivateEnds(line, routeWithPrivacy)

	require.NoError(t, err)
	assert.Equal(t, expected, actual.SeasonalClosures)
}

func TestTrimContinuesWhileLineStaysBesideItsStart(t *testing.T) {
	parkedJitter := slices.Repeat(geo.Line{home, home.Translate(10, 0)}, 100)
	line, err := Build(slices.Concat(parkedJitter, buildNorthboundLine(t, getRisingElevationM).Geometry), nil)
	require.NoError(t, err)

	actual, err := trimPrivateEnds(line, routeWithPrivacy)

	require.NoError(t, err)
	assert.Greater(t, actual.Geometry[0].DistanceM(home), float64(minEndClearanceM))
}

func TestElevationNoiseAddsNoGain(t *testing.T) {
	actual := buildNorthboundLine(t, func(index int) float64 { return 200 + float64(index%2)*6 })

	assert.Zero(t, *actual.ElevationGainM)
}

func TestAllZeroElevationsMeanUnknown(t *testing.T) {
	actual := buildNorthboundLine(t, func(int) float64 { return 0 })

	assert.Nil(t, actual.ElevationProfileM)
}

func importAndTrim(file []byte) (apimodel.RouteLine, error) {
	path, err := gpx.Parse(bytes.NewReader(file), MaxInputPointCount)
	if err != nil {
		return apimodel.RouteLine{}, err
	}
	line, err := Build(path.Geometry, path.ElevationsM)
	if err != nil {
		return line, err
	}
	return trimPrivateEnds(line, routeWithPrivacy)
}

// FuzzImport checks that every file gives a coded error, or a line that can be trimmed and encoded.
func FuzzImport(f *testing.F) {
	f.Add([]byte(`<gpx><trk><name>A</name><trkseg><trkpt lat="42.5" lon="1.5"><ele>900</ele></trkpt>` +
		`<trkpt lat="42.6" lon="1.6"><ele>Inf</ele></trkpt><trkpt lat="42.7" lon="1.5"><ele>1e3</ele></trkpt></trkseg></trk></gpx>`))
	f.Add([]byte(`<?xml version="1.0" encoding="latin1"?><gpx><wpt lat="1" lon="1"><name>B</name></wpt><rte><rtept lat="89.9" lon="179.9">` +
		`<extensions><x:RoutePointExtension><x:rpt lat="90" lon="-180"/></x:RoutePointExtension></extensions></rtept></rte></gpx>`))
	f.Add([]byte(`<gpx><rte><rtept lat="45.1" lon="0"/><rtept lat="-45.1" lon="180"/></rte></gpx>`))
	f.Fuzz(func(t *testing.T, file []byte) {
		line, err := importAndTrim(file)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		_, err = json.Marshal(line)
		require.NoError(t, err)
		require.NoError(t, validateGeometry(line.Geometry, nil))
	})
}
