package routing

import "camber/server/internal/roadgraph"

// workspace holds the arrays of one search, which are as large as the graph and therefore reused.
type workspace struct {
	outboundTree, forwardTree, backwardTree *tree
	penalizedEdges, evaluatedArcs           indexSet
	drivenEdges                             indexSet
	visits                                  visitLog
	pathBuffer                              []int32
	transitionBuffer                        []transition
	viaQueue                                arcQueue
}

func newWorkspace(graph *roadgraph.Graph) *workspace {
	arcCount := len(graph.Arcs)
	return &workspace{
		outboundTree:   newTree(arcCount),
		forwardTree:    newTree(arcCount),
		backwardTree:   newTree(arcCount),
		penalizedEdges: newIndexSet(arcCount),
		evaluatedArcs:  newIndexSet(arcCount),
		drivenEdges:    newIndexSet(len(graph.Edges)),
		visits:         visitLog{indexSet: newIndexSet(int(graph.NodeCount)), progressesM: make([]float32, graph.NodeCount)},
	}
}

// indexSet is a set of indexes below a fixed capacity. Clearing it takes time in proportion to its members.
type indexSet struct {
	isMember []bool
	members  []int32
}

func newIndexSet(capacity int) indexSet { return indexSet{isMember: make([]bool, capacity)} }

func (s *indexSet) contains(index int32) bool { return s.isMember[index] }

func (s *indexSet) add(index int32) {
	if !s.isMember[index] {
		s.isMember[index], s.members = true, append(s.members, index)
	}
}

func (s *indexSet) clear() {
	for _, index := range s.members {
		s.isMember[index] = false
	}
	s.members = s.members[:0]
}
