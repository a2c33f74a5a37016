package routing

type queuedArc struct {
	priority float32
	arc      int32
}

// arcQueue is a binary min-heap. container/heap would allocate for every entry in the innermost loop of a search.
type arcQueue []queuedArc

func (q *arcQueue) push(entry queuedArc) {
	heap := append(*q, entry)
	index := len(heap) - 1
	for ; index > 0 && heap[(index-1)/2].priority > entry.priority; index = (index - 1) / 2 {
		heap[index] = heap[(index-1)/2]
	}
	heap[index], *q = entry, heap
}

func (q *arcQueue) pop() queuedArc {
	heap, lastIndex := *q, len(*q)-1
	first, last, index := heap[0], heap[lastIndex], 0
	for child := 1; child < lastIndex; child = 2*index + 1 {
		if heap[child+1].priority < heap[child].priority {
			child++
		}
		if heap[child].priority >= last.priority {
			break
		}
		heap[index], index = heap[child], child
	}
	heap[index], *q = last, heap[:lastIndex]
	return first
}
