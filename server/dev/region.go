package main

import (
	"context"
	"net/http"

	"camber/server/internal/roadgraph"
)

// loadRegion returns the road graph and the /basemap/ handler of the region in dataDirectory.
func loadRegion(context.Context, string) (*roadgraph.Graph, http.Handler, error) {
	return nil, http.NotFoundHandler(), nil
}
