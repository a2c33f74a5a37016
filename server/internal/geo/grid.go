package geo

import (
	"iter"
	"math"
)

// Cell is a square of a latitude and longitude raster.
type Cell struct{ Row, Column int32 }

// GetCell returns the cell of size cellSizeDeg that contains point.
func GetCell(point Point, cellSizeDeg float64) Cell {
	return Cell{Row: int32(math.Floor(point.Lat() / cellSizeDeg)), Column: int32(math.Floor(point.Lon() / cellSizeDeg))}
}

// ListCellsNear yields the cells that cover the square of radiusM around point.
func ListCellsNear(point Point, radiusM, cellSizeDeg float64) iter.Seq[Cell] {
	return func(yield func(Cell) bool) {
		// The longitude range is capped because it diverges at the poles.
		latRangeDeg := radiusM / metersPerDegree
		lonRangeDeg := min(radiusM/getMetersPerLonDegree(point.Lat()), 10*latRangeDeg)
		first := GetCell(Point{point.Lat() - latRangeDeg, point.Lon() - lonRangeDeg}, cellSizeDeg)
		last := GetCell(Point{point.Lat() + latRangeDeg, point.Lon() + lonRangeDeg}, cellSizeDeg)
		for row := first.Row; row <= last.Row; row++ {
			for column := first.Column; column <= last.Column; column++ {
				if !yield(Cell{Row: row, Column: column}) {
					return
				}
			}
		}
	}
}

// Grid is a spatial hash of values.
type Grid[T comparable] struct {
	cellSizeDeg float64
	cells       map[Cell][]T
}

// NewGrid returns an empty Grid.
func NewGrid[T comparable](cellSizeDeg float64) Grid[T] {
	return Grid[T]{cellSizeDeg: cellSizeDeg, cells: map[Cell][]T{}}
}

// Add stores value at point, unless it is the last value added to that cell.
func (g Grid[T]) Add(point Point, value T) {
	cell := GetCell(point, g.cellSizeDeg)
	if values := g.cells[cell]; len(values) == 0 || values[len(values)-1] != value {
		g.cells[cell] = append(values, value)
	}
}

// ListNear yields every value within radiusM of point, and some that are farther.
func (g Grid[T]) ListNear(point Point, radiusM float64) iter.Seq[T] {
	return func(yield func(T) bool) {
		for cell := range ListCellsNear(point, radiusM, g.cellSizeDeg) {
			for _, value := range g.cells[cell] {
				if !yield(value) {
					return
				}
			}
		}
	}
}
