package osm

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"runtime"
	"slices"

	element "github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"

	"camber/server/internal/geo"
)

var errUnsortedNodes = errors.New("nodes are not sorted by id; run `osmium sort` on the file")

// ReadFile reads the .osm.pbf file at path. It calls reportProgress at each new tenth of the file.
func ReadFile(ctx context.Context, path string, reportProgress func(percent int)) (*Extract, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("read OpenStreetMap extract: %w", err)
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return nil, fmt.Errorf("read OpenStreetMap extract: %w", err)
	}
	extract, err := readElements(ctx, file, info.Size(), reportProgress)
	if err != nil && ctx.Err() == nil {
		return nil, fmt.Errorf("%q is not a valid .osm.pbf file: %w", path, err)
	}
	return extract, err
}

func readElements(ctx context.Context, file io.Reader, sizeBytes int64, reportProgress func(percent int)) (*Extract, error) {
	if sizeBytes == 0 {
		return nil, io.ErrUnexpectedEOF
	}
	scanner := osmpbf.New(ctx, file, runtime.GOMAXPROCS(0))
	defer scanner.Close()
	elements := collector{linesByWayID: map[int64]geo.Line{}}
	reportedPercent := 0
	for scanner.Scan() {
		switch object := scanner.Object().(type) {
		case *element.Node:
			elements.addNode(object)
		case *element.Way:
			elements.addWay(object)
		case *element.Relation:
			elements.addRelation(object)
		}
		if percent := int(scanner.FullyScannedBytes()*10/sizeBytes) * 10; percent > reportedPercent {
			reportedPercent = percent
			reportProgress(percent)
		}
	}
	if err := scanner.Err(); err != nil {
		return nil, err
	}
	if !slices.IsSorted(elements.nodeIDs) {
		return nil, errUnsortedNodes
	}
	extract := elements.extract
	return &extract, nil
}

// collector builds an Extract from nodes, ways and relations, in that order.
type collector struct {
	extract      Extract
	nodeIDs      []int64
	nodePoints   []geo.Point
	linesByWayID map[int64]geo.Line
}

func (c *collector) addNode(node *element.Node) {
	point := geo.Point{node.Lat, node.Lon}
	c.nodeIDs = append(c.nodeIDs, int64(node.ID))
	c.nodePoints = append(c.nodePoints, point)
	if slices.ContainsFunc([]string{"name", "barrier", "tourism", "mountain_pass"}, node.Tags.HasTag) {
		c.extract.Nodes = append(c.extract.Nodes, Node{ID: int64(node.ID), Point: point, Tags: node.Tags.Map()})
	}
}

func (c *collector) addWay(way *element.Way) {
	for _, run := range c.splitAtMissingNodes(way) {
		if len(run.Line) == len(way.Nodes) {
			c.linesByWayID[run.ID] = run.Line
		}
		switch {
		case way.Tags.HasTag("highway"):
			run.Tags = way.Tags.Map()
			c.extract.Highways = append(c.extract.Highways, run)
		case way.Tags.Find("waterway") == "river":
			c.extract.Rivers = append(c.extract.Rivers, run.Line)
		case way.Tags.Find("natural") == "coastline":
			c.extract.Coastlines = append(c.extract.Coastlines, run.Line)
		default:
			c.addArea(way.Tags, []geo.Line{run.Line}, nil)
		}
	}
}

func (c *collector) splitAtMissingNodes(way *element.Way) []Way {
	runs := []Way{{ID: int64(way.ID)}}
	for _, node := range way.Nodes {
		index, isFound := slices.BinarySearch(c.nodeIDs, int64(node.ID))
		if !isFound {
			runs = append(runs, Way{ID: int64(way.ID)})
			continue
		}
		run := &runs[len(runs)-1]
		run.NodeIDs, run.Line = append(run.NodeIDs, int64(node.ID)), append(run.Line, c.nodePoints[index])
	}
	return slices.DeleteFunc(runs, func(run Way) bool { return len(run.Line) < 2 })
}

func (c *collector) addRelation(relation *element.Relation) {
	wayIDsByRole, linesByRole := map[string][]int64{}, map[string][]geo.Line{}
	var viaNodeID int64
	for _, member := range relation.Members {
		if member.Type == element.TypeNode && member.Role == "via" {
			viaNodeID = member.Ref
		}
		if member.Type != element.TypeWay {
			continue
		}
		wayIDsByRole[member.Role] = append(wayIDsByRole[member.Role], member.Ref)
		if line, isFound := c.linesByWayID[member.Ref]; isFound {
			linesByRole[member.Role] = append(linesByRole[member.Role], line)
		}
	}
	switch relation.Tags.Find("type") {
	case "restriction", "restriction:motorcar":
		c.extract.Restrictions = append(c.extract.Restrictions, Restriction{
			FromWayIDs: wayIDsByRole["from"],
			ViaNodeID:  viaNodeID,
			ViaWayIDs:  wayIDsByRole["via"],
			ToWayIDs:   wayIDsByRole["to"],
			Tags:       relation.Tags.Map(),
		})
	case "multipolygon":
		c.addArea(relation.Tags, linesByRole["outer"], linesByRole["inner"])
	}
}

func (c *collector) addArea(tags element.Tags, outerLines, innerLines []geo.Line) {
	switch {
	case tags.Find("landuse") == "forest" || tags.Find("natural") == "wood":
		c.extract.Forests = append(c.extract.Forests, buildPolygons(outerLines, innerLines)...)
	case tags.Find("natural") == "water" || tags.Find("landuse") == "reservoir":
		c.extract.WaterBodies = append(c.extract.WaterBodies, buildPolygons(outerLines, innerLines)...)
	}
	if tags.HasTag("name") && len(outerLines) > 0 {
		southWest, northEast := slices.Concat(outerLines...).Bounds()
		c.extract.Nodes = append(c.extract.Nodes, Node{Point: southWest.Interpolate(northEast, 0.5), Tags: tags.Map()})
	}
}
