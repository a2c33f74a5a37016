package routing

import (
	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
)

const (
	curvinessWeight = 0.7
	scenicWeight    = 0.3

	// Costs are in seconds. A metre of road with score 0 has curvyCostPerM, and score 100 takes off maxScoreDiscount.
	curvyCostPerM    = 0.1
	maxScoreDiscount = 0.95
	// drivenCostFactor applies to road that a route has already used.
	drivenCostFactor = 5
)

// costFactorsByClass keep routes off motorways, on roads wide enough for a convoy, and out of side streets.
var costFactorsByClass = [roadgraph.ClassCount]struct{ fast, curvy float32 }{
	roadgraph.ClassMotorway:        {fast: 1000, curvy: 1000},
	roadgraph.ClassTrunk:           {fast: 1, curvy: 1.15},
	roadgraph.ClassPrimary:         {fast: 1, curvy: 1},
	roadgraph.ClassSecondary:       {fast: 1, curvy: 1},
	roadgraph.ClassTertiary:        {fast: 1, curvy: 1},
	roadgraph.ClassUnclassified:    {fast: 1, curvy: 1.3},
	roadgraph.ClassResidential:     {fast: 2, curvy: 8},
	roadgraph.ClassDestinationOnly: {fast: 50, curvy: 100},
}

// curvyPreference blends the costs, from 0 for the fastest roads to 1 for the best-scoring ones.
type curvyPreference float32

const (
	preferFastest  curvyPreference = 0
	preferBalanced curvyPreference = 0.6
	preferCurviest curvyPreference = 1
)

type arcWeights struct {
	edge    roadgraph.DirectedEdge
	endNode int32
	// zone is throughZone, or a group of streets that only a route starting or ending in it may use.
	zone                         int32
	lengthM, fastCost, curvyCost float32
	score                        float32
}

func weighArc(graph *roadgraph.Graph, directed roadgraph.DirectedEdge) arcWeights {
	edge, factors := graph.Edges[directed.EdgeIndex()], costFactorsByClass[graph.GetRoad(directed).Class]
	curvinessScore := geo.ScoreCurviness(float64(edge.HeadingChangeDeg), float64(edge.LengthM))
	score := float32(combineScores(curvinessScore, float64(edge.ScenicScore)))
	return arcWeights{
		edge:      directed,
		endNode:   graph.GetEndNode(directed),
		zone:      throughZone,
		lengthM:   edge.LengthM,
		fastCost:  edge.DurationSeconds * factors.fast,
		curvyCost: edge.LengthM * curvyCostPerM * (1 - maxScoreDiscount*score/100) * factors.curvy,
		score:     score,
	}
}

func (w *arcWeights) getCost(preference curvyPreference) float32 {
	return w.fastCost + (w.curvyCost-w.fastCost)*float32(preference)
}

func combineScores(curvinessScore, scenicScore float64) float64 {
	return curvinessWeight*curvinessScore + scenicWeight*scenicScore
}
