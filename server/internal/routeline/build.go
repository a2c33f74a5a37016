package routeline

import (
	"math"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/geo"
)

const (
	// MaxInputPointCount is the most points that Build accepts.
	MaxInputPointCount = 200_000
	// A line of more than maxStoredPointCount points is simplified, which bounds what a phone downloads and draws.
	maxStoredPointCount = 25_000
	minLengthM          = 100
	maxLengthM          = 20_000_000
	// Six decimals resolve about 0.1 m.
	coordinateScale = 1e6
)

// Build returns the unnamed line of a bare geometry, with estimated figures. elevationsM is empty or has one value for
// each point, where NaN means unknown.
func Build(geometry geo.Line, elevationsM []float64) (apimodel.RouteLine, error) {
	if err := validateGeometry(geometry, elevationsM); err != nil {
		return apimodel.RouteLine{}, err
	}
	measured := geometry.Measure()
	if measured.LengthM() < minLengthM {
		return apimodel.RouteLine{}, apperror.New(apperror.Unprocessable, "route_too_short",
			"the line is %.0f m long, expected at least %d m", measured.LengthM(), minLengthM)
	}
	if measured.LengthM() > maxLengthM {
		return apimodel.RouteLine{}, apperror.New(apperror.Unprocessable, "route_too_long",
			"the line is %.0f km long, expected at most %d km", measured.LengthM()/1000, maxLengthM/1000)
	}

	storedGeometry := roundCoordinates(geometry.SimplifyToCount(maxStoredPointCount))
	stats := storedGeometry.CalculateDrivingStats()
	line := apimodel.RouteLine{
		Geometry:       storedGeometry,
		DistanceKm:     stats.DistanceKm,
		DurationMin:    stats.DurationMin,
		CurvinessScore: stats.CurvinessScore,
		Maneuvers:      []apimodel.Maneuver{},
	}
	if profile, isUsable := newMeasuredProfile(measured.DistancesM, elevationsM); isUsable {
		line.ElevationProfileM = profile.resampleForGraph(0, measured.LengthM())
		line.ElevationGainM = new(sumGainM(profile.resample(0, measured.LengthM(), gainSpacingM)))
	}
	return line, nil
}

func validateGeometry(geometry geo.Line, elevationsM []float64) error {
	if len(geometry) < 2 {
		return apperror.New(apperror.Unprocessable, "route_too_short", "the line has %d points, expected at least 2", len(geometry))
	}
	if len(geometry) > MaxInputPointCount {
		return apperror.New(apperror.TooLarge, "too_many_points", "geometry has %d points, expected at most %d", len(geometry), MaxInputPointCount)
	}
	if len(elevationsM) != 0 && len(elevationsM) != len(geometry) {
		return apperror.New(apperror.Invalid, "invalid_value", "elevationsM has %d values for %d points",
			len(elevationsM), len(geometry)).WithField("elevationsM")
	}
	for index, point := range geometry {
		if math.Abs(point.Lat()) > 90 || math.Abs(point.Lon()) > 180 {
			return apperror.New(apperror.Invalid, "out_of_range", "geometry[%d] is not a [lat, lon] in degrees", index).WithField("geometry")
		}
	}
	return nil
}

func roundCoordinates(geometry geo.Line) geo.Line {
	rounded := make(geo.Line, len(geometry))
	for index, point := range geometry {
		rounded[index] = geo.Point{math.Round(point.Lat()*coordinateScale) / coordinateScale, math.Round(point.Lon()*coordinateScale) / coordinateScale}
	}
	return rounded
}
