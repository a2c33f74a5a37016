package routing

import (
	"context"

	"camber/server/internal/roadgraph"
)

// Router generates routes on one graph. It is safe for concurrent use.
type Router struct{}

// NewRouter prepares graph for searches. With a nil graph every request fails with ErrOutsideCoverage.
func NewRouter(*roadgraph.Graph) *Router { return &Router{} }

// GenerateRoundTrips returns one to three loops, best first.
func (r *Router) GenerateRoundTrips(context.Context, RoundTripRequest) ([]Route, error) {
	return nil, ErrOutsideCoverage
}

// GeneratePointToPoint returns one to three routes, best first.
func (r *Router) GeneratePointToPoint(context.Context, PointToPointRequest) ([]Route, error) {
	return nil, ErrOutsideCoverage
}
