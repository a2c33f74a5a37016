// Package routing generates curvy routes on a road graph.
package routing

import (
	"errors"

	"camber/server/internal/geo"
)

// The failures that a valid request can have, besides the error of its context.
var (
	ErrOutsideCoverage = errors.New("no road near a requested point")
	ErrNoRoute         = errors.New("no route satisfies the request")
)

// RoundTripRequest asks for loops from Start through ViaPoints, in order.
type RoundTripRequest struct {
	Start            geo.Point
	ViaPoints        []geo.Point
	TargetDistanceKm float64
	// Seed selects among the possible loops. Equal requests give equal routes.
	Seed uint64
}

// PointToPointRequest asks for routes from Start through ViaPoints, in order, to Destination.
type PointToPointRequest struct {
	Start       geo.Point
	ViaPoints   []geo.Point
	Destination geo.Point
	// MaxDetourPercent is relative to the length of the fastest route without motorways through the same points.
	MaxDetourPercent float64
}

// Route is a generated candidate.
type Route struct {
	geo.DrivingStats
	// Name uses no place within 1 km of either end. It is empty if the road data names nothing along the route.
	Name        string
	Geometry    geo.Line
	ScenicScore int
	MotorwayKm  float64
	Maneuvers   []Maneuver
	// Elevation is nil unless elevation data covers the whole route.
	Elevation        *ElevationProfile
	SeasonalClosures []SeasonalClosure
}

// ElevationProfile is the smoothed elevation along a route.
type ElevationProfile struct {
	// Samples are evenly spaced from the start to the end.
	Samples []ElevationSample
	GainM   float64
}

// ElevationSample is the elevation at a distance along a route.
type ElevationSample struct {
	RouteProgressM float64
	ElevationM     float64
}

// SeasonalClosure is a road of the route that is closed for part of the year.
type SeasonalClosure struct {
	// RoadName is empty for an unnamed road.
	RoadName string
	// Period is the closed period, such as "Nov-May" or "winter". It is empty if the road data gives none.
	Period string
}

// ManeuverType has the values of the API's ManeuverType.
type ManeuverType string

// The values of ManeuverType.
const (
	ManeuverDepart      ManeuverType = "depart"
	ManeuverStraight    ManeuverType = "straight"
	ManeuverSlightLeft  ManeuverType = "slightLeft"
	ManeuverLeft        ManeuverType = "left"
	ManeuverSharpLeft   ManeuverType = "sharpLeft"
	ManeuverSlightRight ManeuverType = "slightRight"
	ManeuverRight       ManeuverType = "right"
	ManeuverSharpRight  ManeuverType = "sharpRight"
	ManeuverKeepLeft    ManeuverType = "keepLeft"
	ManeuverKeepRight   ManeuverType = "keepRight"
	ManeuverRoundabout  ManeuverType = "roundabout"
	ManeuverArrive      ManeuverType = "arrive"
)

// Maneuver is an instruction at a distance along a route.
type Maneuver struct {
	Type           ManeuverType
	RouteProgressM float64
	// RoadName is the road after the maneuver. It is empty for an unnamed road.
	RoadName string
	// ExitNumber is 0 unless Type is ManeuverRoundabout.
	ExitNumber int
}
