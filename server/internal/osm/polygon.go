package osm

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"camber/server/internal/geo"
)

// buildPolygons returns one polygon per closed outer ring, with the inner rings that it contains.
func buildPolygons(outerLines, innerLines []geo.Line) []orb.Polygon {
	var polygons []orb.Polygon
	innerRings := joinRings(innerLines)
	for _, outerRing := range joinRings(outerLines) {
		polygon := orb.Polygon{outerRing}
		for _, innerRing := range innerRings {
			if planar.RingContains(outerRing, innerRing[0]) {
				polygon = append(polygon, innerRing)
			}
		}
		polygons = append(polygons, polygon)
	}
	return polygons
}

// joinRings joins lines end to end in either direction, and drops chains that do not close.
func joinRings(lines []geo.Line) []orb.Ring {
	var rings []orb.Ring
	for remaining := slices.Clone(lines); len(remaining) > 0; {
		chain := slices.Clone(remaining[0])
		remaining = remaining[1:]
		for end := chain[len(chain)-1]; end != chain[0]; end = chain[len(chain)-1] {
			index := slices.IndexFunc(remaining, func(line geo.Line) bool { return line[0] == end || line[len(line)-1] == end })
			if index < 0 {
				break
			}
			next := slices.Clone(remaining[index])
			if next[0] != end {
				slices.Reverse(next)
			}
			chain, remaining = append(chain, next[1:]...), slices.Delete(remaining, index, index+1)
		}
		if ring := orb.Ring(chain.ToOrb()); ring.Closed() {
			rings = append(rings, ring)
		}
	}
	return rings
}
