package osm

import (
	"testing"

	element "github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/geo"
)

func TestWayIsSplitWhereNodesAreMissing(t *testing.T) {
	var elements collector
	for _, nodeID := range []element.NodeID{1, 2, 4, 5} {
		elements.addNode(&element.Node{ID: nodeID})
	}

	actual := elements.splitAtMissingNodes(&element.Way{Nodes: element.WayNodes{{ID: 1}, {ID: 2}, {ID: 3}, {ID: 4}, {ID: 5}, {ID: 6}}})

	require.Len(t, actual, 2)
	assert.Equal(t, [][]int64{{1, 2}, {4, 5}}, [][]int64{actual[0].NodeIDs, actual[1].NodeIDs})
}

func TestBuildPolygonsJoinsOpposedLinesAndDropsOpenOnes(t *testing.T) {
	outerLines := []geo.Line{{{0, 0}, {0, 9}, {9, 9}}, {{20, 20}, {21, 21}}, {{0, 0}, {9, 0}, {9, 9}}}
	hole := geo.Line{{2, 2}, {2, 3}, {3, 3}, {2, 2}}

	actual := buildPolygons(outerLines, []geo.Line{hole})

	require.Len(t, actual, 1)
	assert.Equal(t, []int{5, 4}, []int{len(actual[0][0]), len(actual[0][1])})
}
