package routing

import (
	"context"
	"runtime"

	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
)

// Router generates routes on one graph. It is safe for concurrent use.
type Router struct {
	network *network
	// idleWorkspaces bounds the memory of searches, and leaves half of the processors to the rest of the server.
	idleWorkspaces chan *workspace
}

// NewRouter prepares graph for searches. With a nil graph every request fails with ErrOutsideCoverage.
func NewRouter(graph *roadgraph.Graph) *Router {
	if graph == nil {
		return &Router{}
	}
	router := &Router{network: newNetwork(graph), idleWorkspaces: make(chan *workspace, max(1, runtime.GOMAXPROCS(0)/2))}
	for range cap(router.idleWorkspaces) {
		router.idleWorkspaces <- newWorkspace(graph)
	}
	return router
}

// waypoints are the points of a request.
type waypoints struct {
	start, end geo.Point
	via        []geo.Point
}

func (r *Router) generateRoutes(ctx context.Context, points waypoints, findCandidates func(*search) []candidate) ([]Route, error) {
	if r.network == nil {
		return nil, ErrOutsideCoverage
	}
	s, err := r.network.newSearch(ctx.Done(), points)
	if err != nil {
		return nil, err
	}
	select {
	case s.workspace = <-r.idleWorkspaces:
		defer func() { r.idleWorkspaces <- s.workspace }()
	case <-ctx.Done():
		return nil, ctx.Err()
	}
	candidates := findCandidates(s)
	if ctx.Err() != nil {
		return nil, ctx.Err()
	}
	if len(candidates) == 0 {
		return nil, ErrNoRoute
	}
	return s.describeRoutes(s.selectCandidates(candidates)), nil
}
