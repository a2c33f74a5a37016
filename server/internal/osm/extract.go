// Package osm reads the roads, places and landscape of an OpenStreetMap extract.
package osm

import (
	"github.com/paulmach/orb"

	"camber/server/internal/geo"
)

// Tags holds the tag values of an element by key.
type Tags map[string]string

// Node is a tagged node, or with ID 0 the centre of a named way.
type Node struct {
	ID    int64
	Point geo.Point
	Tags  Tags
}

// Way is a run of consecutive nodes of a way. A way with nodes missing from the extract has several runs.
type Way struct {
	ID      int64
	NodeIDs []int64
	Line    geo.Line
	Tags    Tags
}

// Restriction is a turn restriction relation. It has either ViaNodeID or ViaWayIDs.
type Restriction struct {
	FromWayIDs []int64
	ViaNodeID  int64
	ViaWayIDs  []int64
	ToWayIDs   []int64
	Tags       Tags
}

// Extract holds the elements of a region that matter for driving.
type Extract struct {
	Highways     []Way
	Nodes        []Node
	Restrictions []Restriction
	Forests      []orb.Polygon
	WaterBodies  []orb.Polygon
	Rivers       []geo.Line
	Coastlines   []geo.Line
}
