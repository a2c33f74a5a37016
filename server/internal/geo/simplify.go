package geo

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"
)

// Simplify returns the points of l that keep it within toleranceM of its course.
func (l Line) Simplify(toleranceM float64) Line {
	return l.applySimplifier(simplify.DouglasPeucker(toleranceM))
}

// SimplifyToCount returns at most maxPointCount points of l, with both ends. maxPointCount must be at least 2.
func (l Line) SimplifyToCount(maxPointCount int) Line {
	if len(l) <= maxPointCount {
		return l
	}
	return l.applySimplifier(simplify.VisvalingamKeep(maxPointCount))
}

func (l Line) applySimplifier(simplifier orb.Simplifier) Line {
	indexes := findRetainedIndexes(l.projectToMeters(), simplifier)
	simplified := make(Line, len(indexes))
	for outputIndex, index := range indexes {
		simplified[outputIndex] = l[index]
	}
	return simplified
}

// projectToMeters maps l to a plane, preserving the length and bearing of each segment.
func (l Line) projectToMeters() orb.LineString {
	projected := make(orb.LineString, len(l))
	for index := 1; index < len(l); index++ {
		eastM, northM := l[index-1].OffsetM(l[index])
		projected[index] = orb.Point{projected[index-1].X() + eastM, projected[index-1].Y() + northM}
	}
	return projected
}

func findRetainedIndexes(projected orb.LineString, simplifier orb.Simplifier) []int {
	retained := simplifier.LineString(projected.Clone())
	indexes := make([]int, 0, len(retained))
	for index, point := range projected {
		if len(indexes) < len(retained) && point == retained[len(indexes)] {
			indexes = append(indexes, index)
		}
	}
	return indexes
}
