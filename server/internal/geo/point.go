// Package geo holds geometry on WGS 84 coordinates.
package geo

import (
	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
)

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
	return orbgeo.DistanceHaversine(p.ToOrb(), other.ToOrb())
}
