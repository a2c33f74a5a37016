package osm_test

import (
	"context"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/osm"
	"camber/server/internal/roadtest"
)

func assertRefused(t *testing.T, content []byte) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "region.osm.pbf")
	require.NoError(t, os.WriteFile(path, content, 0o600))

	_, err := osm.ReadFile(t.Context(), path, func(int) {})

	assert.ErrorContains(t, err, `region.osm.pbf" is not a valid .osm.pbf file`)
}

func TestReadFileRefusesOtherFormats(t *testing.T) {
	for _, content := range []string{"", "ab", `<?xml version="1.0"?><osm/>`, "\x00\x00\x00\x00\x00\x00\x00\x00"} {
		assertRefused(t, []byte(content))
	}
}

func TestReadFileRefusesDamagedExtract(t *testing.T) {
	content, err := os.ReadFile(roadtest.GetExtractPath(t, "heidelberg"))
	require.NoError(t, err)

	assertRefused(t, content[:100_000])
	assertRefused(t, slices.Concat(content[:50_000], make([]byte, 64), content[50_064:]))
}

func TestReadFileStopsWhenCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	_, err := osm.ReadFile(ctx, roadtest.GetExtractPath(t, "heidelberg"), func(int) { cancel() })

	assert.ErrorIs(t, err, context.Canceled)
}
