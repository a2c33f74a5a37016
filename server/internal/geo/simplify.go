package geo

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"
)

// Douglas-Peucker is quadratic in the worst case, so it runs on windows of this many segments.
const simplifyWindowLength = 512

// Simplify returns the points of l that keep it within toleranceM of its course.
func (l Line) Simplify(toleranceM float64) Line {
	return l.selectPoints(findSignificantIndexes(l.projectToMeters(), toleranceM))
}

// SimplifyToCount returns at most maxPointCount points of l, with both ends. maxPointCount must be at least 2.
func (l Line) SimplifyToCount(maxPointCount int) Line {
	if len(l) <= maxPointCount {
		return l
	}
	return l.selectPoints(findRetainedIndexes(l.projectToMeters(), simplify.VisvalingamKeep(maxPointCount)))
}

func (l Line) selectPoints(indexes []int) Line {
	selected := make(Line, len(indexes))
	for outputIndex, index := range indexes {
		selected[outputIndex] = l[index]
	}
	return selected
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

func findSignificantIndexes(projected orb.LineString, toleranceM float64) []int {
	if len(projected) == 0 {
		return nil
	}
	indexes := []int{0}
	for firstIndex := 0; firstIndex < len(projected)-1; firstIndex += simplifyWindowLength {
		window := projected[firstIndex:min(firstIndex+simplifyWindowLength+1, len(projected))]
		for _, index := range findRetainedIndexes(window, simplify.DouglasPeucker(toleranceM))[1:] {
			indexes = append(indexes, firstIndex+index)
		}
	}
	return indexes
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
