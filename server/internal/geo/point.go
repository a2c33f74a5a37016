// Package geo holds geometry on WGS 84 coordinates.
package geo

import (
	"math"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
)

const metersPerDegree = orb.EarthRadius * math.Pi / 180

// Point is [lat, lon] in degrees, the order of the API.
type Point [2]float64

// Lat returns the latitude.
func (p Point) Lat() float64 { return p[0] }

// Lon returns the longitude.
func (p Point) Lon() float64 { return p[1] }

// ToOrb returns p in orb's [lon, lat] order.
func (p Point) ToOrb() orb.Point { return orb.Point{p.Lon(), p.Lat()} }

// DistanceM returns the haversine distance from p to other on a sphere of radius orb.EarthRadius.
func (p Point) DistanceM(other Point) float64 {
	// Within maxPlanarDeg the planar distance differs by less than 0.01 mm and needs one cosine.
	const maxPlanarDeg = 0.005
	if latDeg, lonDeg := other.Lat()-p.Lat(), other.Lon()-p.Lon(); math.Abs(latDeg)+math.Abs(lonDeg) < maxPlanarDeg {
		return math.Hypot(latDeg*metersPerDegree, lonDeg*getMetersPerLonDegree((p.Lat()+other.Lat())/2))
	}
	return orbgeo.DistanceHaversine(p.ToOrb(), other.ToOrb())
}

// Interpolate returns the point at fraction of the segment from p to other.
func (p Point) Interpolate(other Point, fraction float64) Point {
	return Point{p.Lat() + (other.Lat()-p.Lat())*fraction, wrapDeg(p.Lon() + wrapDeg(other.Lon()-p.Lon())*fraction)}
}

// Translate returns the point that is eastM and northM from p.
func (p Point) Translate(eastM, northM float64) Point {
	return Point{p.Lat() + northM/metersPerDegree, p.Lon() + eastM/getMetersPerLonDegree(p.Lat())}
}

// OffsetM returns the position of other relative to p. It is the inverse of Translate.
func (p Point) OffsetM(other Point) (eastM, northM float64) {
	return wrapDeg(other.Lon()-p.Lon()) * getMetersPerLonDegree(p.Lat()), (other.Lat() - p.Lat()) * metersPerDegree
}

// CalculateTurnDeg returns the turn from one bearing to another in [-180, 180], positive to the right.
func CalculateTurnDeg(fromBearingDeg, toBearingDeg float64) float64 {
	return wrapDeg(toBearingDeg - fromBearingDeg)
}

func wrapDeg(angleDeg float64) float64 {
	return angleDeg - 360*math.RoundToEven(angleDeg/360)
}

func getMetersPerLonDegree(lat float64) float64 {
	return metersPerDegree * math.Cos(lat*math.Pi/180)
}
