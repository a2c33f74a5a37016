package roadimport

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"camber/server/internal/osm"
	"camber/server/internal/roadgraph"
)

const (
	minDelayedTurnDeg = 50
	turnDelaySeconds  = 8
	// A turn above minUTurnDeg between two one-way edges reverses along a divided road.
	minUTurnDeg = 135
)

// turnTable holds the permitted turns of each arc while restrictions are applied.
type turnTable struct {
	*builder
	edgesByStartNode roadgraph.Adjacency[roadgraph.DirectedEdge]
	turnsByArc       [][]roadgraph.Turn
	arcsByWayID      map[int64][]int32
}

func (b *builder) addTurns(restrictions []osm.Restriction) {
	table := turnTable{builder: b, edgesByStartNode: b.GroupByStartNode(), arcsByWayID: map[int64][]int32{}}
	for directed := range roadgraph.DirectedEdge(2 * len(b.Edges)) {
		table.addArc(directed, table.listUnrestrictedTurns(directed))
	}
	// Via-node restrictions come first, so that the arc copies of via-way restrictions inherit them.
	byViaWayCount := func(a, b osm.Restriction) int { return len(a.ViaWayIDs) - len(b.ViaWayIDs) }
	for _, restriction := range slices.SortedStableFunc(slices.Values(restrictions), byViaWayCount) {
		table.applyRestriction(restriction)
	}
	for arc, turns := range table.turnsByArc {
		for _, turn := range turns {
			turn.FromArc = int32(arc)
			b.Turns = append(b.Turns, turn)
		}
	}
}

func (t *turnTable) addArc(directed roadgraph.DirectedEdge, turns []roadgraph.Turn) int32 {
	arc, wayID := int32(len(t.Arcs)), t.edgeWayIDs[directed.EdgeIndex()]
	t.Arcs, t.turnsByArc = append(t.Arcs, directed), append(t.turnsByArc, turns)
	t.arcsByWayID[wayID] = append(t.arcsByWayID[wayID], arc)
	return arc
}

func (t *turnTable) listUnrestrictedTurns(from roadgraph.DirectedEdge) []roadgraph.Turn {
	if !t.IsDrivable(from) {
		return nil
	}
	var turns []roadgraph.Turn
	exits := t.edgesByStartNode.Get(t.GetEndNode(from))
	for _, to := range exits {
		if to == from.Reverse() || !t.IsDrivable(to) {
			continue
		}
		turn, angleDeg := roadgraph.Turn{ToArc: int32(to)}, math.Abs(t.GetTurnDeg(from, to))
		isJunction := len(exits) > 2
		if isJunction && angleDeg > minUTurnDeg && t.isCarriageway(from) && t.isCarriageway(to) {
			continue
		}
		if isJunction && angleDeg > minDelayedTurnDeg {
			turn.DelaySeconds = turnDelaySeconds
		}
		turns = append(turns, turn)
	}
	return turns
}

func (t *turnTable) isCarriageway(directed roadgraph.DirectedEdge) bool {
	road := t.GetRoad(directed)
	return road.IsOneWay && !road.IsRoundabout && !road.Class.IsLocal()
}

func (t *turnTable) applyRestriction(restriction osm.Restriction) {
	tags := restriction.Tags
	kind := cmp.Or(tags["restriction:motorcar"], tags["restriction:motor_vehicle"], tags["restriction"])
	isMandatory := strings.HasPrefix(kind, "only_")
	// No arc has a turn onto its own reverse, so a restriction of that turn has nothing to remove.
	isReversal := len(restriction.ViaWayIDs) == 0 && slices.Equal(restriction.FromWayIDs, restriction.ToWayIDs)
	if kind == "" || isReversal || len(restriction.ToWayIDs) == 0 || strings.Contains(tags["except"], "motorcar") {
		return
	}
	for _, fromWayID := range restriction.FromWayIDs {
		for _, fromArc := range t.arcsByWayID[fromWayID] {
			if lastArc, isMatch := t.followVia(fromArc, restriction); isMatch {
				t.turnsByArc[lastArc] = slices.DeleteFunc(t.turnsByArc[lastArc], func(turn roadgraph.Turn) bool {
					return t.isOnWay(t.Arcs[turn.ToArc], restriction.ToWayIDs) != isMandatory
				})
			}
		}
	}
}

// followVia returns the arc from which a driver who came along arc makes the restricted turn. It redirects that
// driver onto copies of the via ways' arcs, so that traffic from other roads keeps all its turns.
func (t *turnTable) followVia(arc int32, restriction osm.Restriction) (int32, bool) {
	if len(restriction.ViaWayIDs) == 0 {
		viaNode, isFound := t.nodeIndexesByID[restriction.ViaNodeID]
		return arc, isFound && t.GetEndNode(t.Arcs[arc]) == viaNode
	}
	var visited []roadgraph.DirectedEdge
	for {
		turns := t.turnsByArc[arc]
		index := slices.IndexFunc(turns, func(turn roadgraph.Turn) bool {
			return t.isOnWay(t.Arcs[turn.ToArc], restriction.ViaWayIDs) && !slices.Contains(visited, t.Arcs[turn.ToArc])
		})
		if index < 0 {
			exits := t.edgesByStartNode.Get(t.GetEndNode(t.Arcs[arc]))
			isToWay := func(exit roadgraph.DirectedEdge) bool { return t.isOnWay(exit, restriction.ToWayIDs) }
			return arc, len(visited) > 0 && slices.ContainsFunc(exits, isToWay)
		}
		viaArc := turns[index].ToArc
		visited = append(visited, t.Arcs[viaArc])
		arc = t.addArc(t.Arcs[viaArc], slices.Clone(t.turnsByArc[viaArc]))
		turns[index].ToArc = arc
	}
}

func (t *turnTable) isOnWay(directed roadgraph.DirectedEdge, wayIDs []int64) bool {
	return slices.Contains(wayIDs, t.edgeWayIDs[directed.EdgeIndex()])
}
