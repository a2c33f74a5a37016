package roadgraph

import "slices"

// Adjacency holds a list of values per vertex in compressed sparse row form.
type Adjacency[T any] struct {
	offsets []int32
	values  []T
}

// NewAdjacency collects the values that listValues adds. It calls listValues twice, first to count them.
func NewAdjacency[T any](vertexCount int, listValues func(add func(vertex int32, value T))) Adjacency[T] {
	offsets := make([]int32, vertexCount+1)
	listValues(func(vertex int32, _ T) { offsets[vertex+1]++ })
	for vertex := range vertexCount {
		offsets[vertex+1] += offsets[vertex]
	}
	values, nextIndexes := make([]T, offsets[vertexCount]), slices.Clone(offsets)
	listValues(func(vertex int32, value T) {
		values[nextIndexes[vertex]] = value
		nextIndexes[vertex]++
	})
	return Adjacency[T]{offsets: offsets, values: values}
}

// Get returns the values of vertex.
func (a *Adjacency[T]) Get(vertex int32) []T { return a.values[a.offsets[vertex]:a.offsets[vertex+1]] }
