package xp

import "math"

const (
	xpPerMile            = 10
	kmPerMile            = 1.609344
	minEarningDistanceKm = 1
)

// CalculateForDistance returns the XP that a session of distanceKm earns.
func CalculateForDistance(distanceKm float64) int {
	if distanceKm < minEarningDistanceKm {
		return 0
	}
	return int(math.Round(distanceKm * xpPerMile / kmPerMile))
}
