// Package roadgraph holds the drivable road network.
package roadgraph

import "fmt"

// Graph is the road network of one region.
type Graph struct{}

// Load reads the graph file at path.
func Load(path string) (*Graph, error) {
	return nil, fmt.Errorf("load road graph %q: unsupported format", path)
}
