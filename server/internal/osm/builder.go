package osm

import "camber/server/internal/geo"

// Builder assembles an Extract in memory. Elements at the same point share a node.
type Builder struct {
	Extract
	nodeIDsByPoint map[geo.Point]int64
}

// GetNodeID returns the id of the node at point.
func (b *Builder) GetNodeID(point geo.Point) int64 {
	if b.nodeIDsByPoint == nil {
		b.nodeIDsByPoint = map[geo.Point]int64{}
	}
	if b.nodeIDsByPoint[point] == 0 {
		b.nodeIDsByPoint[point] = int64(len(b.nodeIDsByPoint) + 1)
	}
	return b.nodeIDsByPoint[point]
}

// AddWay adds a highway and returns its id.
func (b *Builder) AddWay(tags Tags, line geo.Line) int64 {
	way := Way{ID: int64(len(b.Highways) + 1), Line: line, Tags: tags}
	for _, point := range line {
		way.NodeIDs = append(way.NodeIDs, b.GetNodeID(point))
	}
	b.Highways = append(b.Highways, way)
	return way.ID
}

// AddNode tags the node at point.
func (b *Builder) AddNode(tags Tags, point geo.Point) {
	b.Nodes = append(b.Nodes, Node{ID: b.GetNodeID(point), Point: point, Tags: tags})
}
