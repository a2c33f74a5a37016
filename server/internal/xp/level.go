// Package xp holds the rules for experience points and levels.
package xp

import "math"

// RallyProLevel is the level that grants the Rally Pro badge.
const RallyProLevel = 20

const xpPerSquaredLevel = 100

// CalculateLevel returns floor(sqrt(totalXP / 100)) + 1.
func CalculateLevel(totalXP int) int {
	return int(math.Sqrt(float64(totalXP)/xpPerSquaredLevel)) + 1
}

// CalculateLevelThreshold returns the total XP at which level starts.
func CalculateLevelThreshold(level int) int {
	return (level - 1) * (level - 1) * xpPerSquaredLevel
}
