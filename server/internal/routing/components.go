package routing

import "camber/server/internal/roadgraph"

const noIndex = -1

// link leads to another vertex. The two links of an undirected edge share an edgeIndex; a directed link has noIndex.
type link struct{ vertex, edgeIndex int32 }

// labelComponents returns a representative vertex for each vertex, by Tarjan's algorithm. Directed links give the
// strongly connected components, and undirected edges the 2-edge-connected ones.
func labelComponents(vertexCount int, listLinks func(add func(int32, link))) []int32 {
	links := roadgraph.NewAdjacency(vertexCount, listLinks)
	components, visitOrders := make([]int32, vertexCount), make([]int32, vertexCount)
	var stack []int32
	var visitCount int32

	var visitVertex func(arrival link) (lowLink int32)
	visitVertex = func(arrival link) int32 {
		vertex, stackDepth := arrival.vertex, len(stack)
		visitCount++
		visitOrders[vertex], components[vertex], stack = visitCount, noIndex, append(stack, vertex)
		lowLink := visitCount
		for _, next := range links.Get(vertex) {
			isArrivalEdge := next.edgeIndex != noIndex && next.edgeIndex == arrival.edgeIndex
			if visitOrders[next.vertex] == 0 {
				lowLink = min(lowLink, visitVertex(next))
			} else if components[next.vertex] == noIndex && !isArrivalEdge {
				lowLink = min(lowLink, visitOrders[next.vertex])
			}
		}
		if lowLink == visitOrders[vertex] {
			for _, member := range stack[stackDepth:] {
				components[member] = vertex
			}
			stack = stack[:stackDepth]
		}
		return lowLink
	}
	for vertex := range int32(vertexCount) {
		if visitOrders[vertex] == 0 {
			visitVertex(link{vertex: vertex, edgeIndex: noIndex})
		}
	}
	return components
}
