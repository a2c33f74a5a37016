package routing

import (
	"math"
	"slices"

	"camber/server/internal/roadgraph"
)

const (
	maxStraightDeg = 20
	maxSlightDeg   = 50
	maxNormalDeg   = 125
	// Two branches ahead that are at most maxForkDeg apart form a fork.
	maxForkDeg = 50
)

func (i *itinerary) listManeuvers() []Maneuver {
	maneuvers := []Maneuver{{Type: ManeuverDepart, RoadName: i.GetRoad(i.steps[0].edge).Name}}
	for index := 1; index < len(i.steps); index++ {
		from, to := i.steps[index-1].edge, i.steps[index].edge
		maneuver := Maneuver{RouteProgressM: i.getStartM(i.steps[index])}
		if i.GetRoad(to).IsRoundabout {
			maneuver.Type = ManeuverRoundabout
			for ; index < len(i.steps) && i.GetRoad(i.steps[index].edge).IsRoundabout; index++ {
				if slices.ContainsFunc(i.edgesByStartNode.Get(i.GetEndNode(i.steps[index].edge)), i.isRoundaboutExit) {
					maneuver.ExitNumber++
				}
			}
		} else {
			maneuver.Type = i.classifyJunction(from, to)
		}
		if maneuver.Type != "" && index < len(i.steps) {
			maneuver.RoadName = i.findRoadName(i.steps[index:])
			maneuvers = append(maneuvers, maneuver)
		}
	}
	return append(maneuvers, Maneuver{Type: ManeuverArrive, RouteProgressM: i.line.LengthM()})
}

func (n *network) isRoundaboutExit(edge roadgraph.DirectedEdge) bool {
	return n.IsDrivable(edge) && !n.GetRoad(edge).IsRoundabout
}

// findRoadName looks past unnamed slip roads, to the road that they lead to.
func (n *network) findRoadName(steps []step) string {
	for _, step := range steps {
		if road := n.GetRoad(step.edge); road.Name != "" || !road.IsLink {
			return road.Name
		}
	}
	return ""
}

// classifyJunction returns the instruction to go from one edge onto the next, or "" if a driver needs none.
func (n *network) classifyJunction(from, to roadgraph.DirectedEdge) ManeuverType {
	branches := n.edgesByStartNode.Get(n.GetEndNode(from))
	if len(branches) <= 2 {
		return ""
	}
	fromRoad, toRoad, turnDeg := n.GetRoad(from), n.GetRoad(to), n.GetTurnDeg(from, to)
	isAhead := math.Abs(turnDeg) <= maxSlightDeg
	needsInstruction := !isAhead && !isSameRoad(fromRoad, toRoad)
	for _, branch := range branches {
		if branch == to || branch == from.Reverse() || !n.IsDrivable(branch) {
			continue
		}
		branchRoad, branchDeg := n.GetRoad(branch), n.GetTurnDeg(from, branch)
		isBranchAhead := math.Abs(branchDeg) <= maxSlightDeg
		if isSideRoad(branchRoad, fromRoad, toRoad) {
			// The road turns a corner where a comparable one goes straight on.
			isMisleading := !isAhead && math.Abs(branchDeg) <= maxStraightDeg && branchRoad.Class <= toRoad.Class+1
			needsInstruction = needsInstruction || isMisleading
			continue
		}
		if isAhead && isBranchAhead && math.Abs(branchDeg-turnDeg) <= maxForkDeg {
			return chooseSide(turnDeg-branchDeg, ManeuverKeepLeft, ManeuverKeepRight)
		}
		isLeavingRoad := isSameRoad(fromRoad, branchRoad) && !isSameRoad(fromRoad, toRoad)
		isAmbiguous := math.Abs(turnDeg) > maxStraightDeg && math.Abs(branchDeg) < math.Abs(turnDeg)+maxStraightDeg
		needsInstruction = needsInstruction || !isAhead || isLeavingRoad || isAmbiguous
	}
	if !needsInstruction {
		return ""
	}
	return classifyTurn(turnDeg)
}

func isSameRoad(a, b *roadgraph.Road) bool {
	return a.Name == b.Name && a.IsLink == b.IsLink && (a.Name != "" || a.Class == b.Class)
}

// isSideRoad reports whether branch is visibly smaller than the roads before and after a junction.
func isSideRoad(branch, from, to *roadgraph.Road) bool {
	mainClass := max(from.Class, to.Class)
	isSlipRoad := branch.IsLink && !to.IsLink
	return isSlipRoad || (branch.Class > mainClass && (branch.Class >= roadgraph.ClassUnclassified || branch.Class > mainClass+1))
}

func classifyTurn(turnDeg float64) ManeuverType {
	switch angleDeg := math.Abs(turnDeg); {
	case angleDeg <= maxStraightDeg:
		return ManeuverStraight
	case angleDeg <= maxSlightDeg:
		return chooseSide(turnDeg, ManeuverSlightLeft, ManeuverSlightRight)
	case angleDeg <= maxNormalDeg:
		return chooseSide(turnDeg, ManeuverLeft, ManeuverRight)
	default:
		return chooseSide(turnDeg, ManeuverSharpLeft, ManeuverSharpRight)
	}
}

func chooseSide(angleDeg float64, left, right ManeuverType) ManeuverType {
	if angleDeg < 0 {
		return left
	}
	return right
}
