package xp

import (
	"math"

	"camber/server/internal/geo"
)

const (
	xpPerMile            = 10
	minEarningDistanceKm = 1
)

// CalculateForDistance returns the XP that a session of distanceKm earns.
func CalculateForDistance(distanceKm float64) int {
	if distanceKm < minEarningDistanceKm {
		return 0
	}
	return int(math.Round(distanceKm * xpPerMile / geo.KmPerMile))
}
