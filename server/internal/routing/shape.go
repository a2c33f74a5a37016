package routing

import (
	"iter"

	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
)

const (
	// One-way streets and turn restrictions can force a route around a block within endZoneLengthM of its ends.
	endZoneLengthM = 1000

	corridorCellSizeDeg = 0.008
	// A stack of hairpins returns to a cell within minRetraceGapM.
	minRetraceGapM = 4000
	// A longer edge into a visited cell crosses the earlier part instead of following it.
	maxRetracedEdgeM = 1500
)

// visitLog holds the progress of a route at its latest visit to each node or cell.
type visitLog struct {
	indexSet
	progressesM []float32
}

// recordVisit returns the progress at the previous visit to index, if there was one.
func (l *visitLog) recordVisit(index int32, progressM float32) (previousM float32, isRevisit bool) {
	previousM, isRevisit = l.progressesM[index], l.contains(index)
	l.add(index)
	l.progressesM[index] = progressM
	return previousM, isRevisit
}

// listNodes yields each node of a complete route with the distance to it.
func (s *search) listNodes(arcs []int32) iter.Seq2[int32, float32] {
	return func(yield func(int32, float32) bool) {
		progressM := -s.getOffsetM(arcs[0], s.start)
		for _, arc := range arcs[:len(arcs)-1] {
			progressM += s.arcs[arc].lengthM
			if !yield(s.arcs[arc].endNode, progressM) {
				return
			}
		}
	}
}

func (s *search) hasTurnaround(route candidate, limits constraints) bool {
	s.visits.clear()
	for node, progressM := range s.listNodes(route.arcs) {
		previousM, isRevisit := s.visits.recordVisit(node, progressM)
		isForced := previousM < limits.viaLengthM || progressM < endZoneLengthM || previousM > route.lengthM-endZoneLengthM
		if isRevisit && !isForced && progressM-previousM < limits.minCycleLengthM {
			return true
		}
	}
	return false
}

// measureRetracedM estimates how far a route runs beside an earlier part of itself, such as up and down one valley.
func (s *search) measureRetracedM(arcs []int32) float32 {
	var retracedM, lastProgressM float32
	lastCell, isRetracing := int32(noIndex), false
	s.visits.clear()
	for node, progressM := range s.listNodes(arcs) {
		cell := s.cellsByNode[node]
		previousM, isRevisit := s.visits.recordVisit(cell, progressM)
		if cell != lastCell {
			isRetracing = isRevisit && progressM-previousM > minRetraceGapM
		}
		if isRetracing {
			retracedM += min(progressM-lastProgressM, maxRetracedEdgeM)
		}
		lastCell, lastProgressM = cell, progressM
	}
	return retracedM
}

func labelCells(graph *roadgraph.Graph) []int32 {
	cellsByNode, indexesByCell := make([]int32, graph.NodeCount), map[geo.Cell]int32{}
	for edgeIndex, edge := range graph.Edges {
		shape := graph.GetShape(int32(edgeIndex))
		for side, point := range []roadgraph.ShapePoint{shape[0], shape[len(shape)-1]} {
			cell := geo.GetCell(point.ToPoint(), corridorCellSizeDeg)
			if _, isFound := indexesByCell[cell]; !isFound {
				indexesByCell[cell] = edge.Nodes[side]
			}
			cellsByNode[edge.Nodes[side]] = indexesByCell[cell]
		}
	}
	return cellsByNode
}
