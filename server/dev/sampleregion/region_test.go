package sampleregion

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/roadimport"
	"camber/server/internal/routing"
)

func TestRegionHasThreeLoopsOfEachLength(t *testing.T) {
	graph, err := roadimport.BuildGraph(Generate())
	require.NoError(t, err)
	router, start := routing.NewRouter(graph), graph.FindLocality(center).Point

	for _, targetKm := range []float64{30, 50, 100, 400} {
		routes, err := router.GenerateRoundTrips(t.Context(), routing.RoundTripRequest{Start: start, TargetDistanceKm: targetKm})

		require.NoError(t, err, targetKm)
		assert.Equal(t, 3, len(routes), targetKm)
	}
}
