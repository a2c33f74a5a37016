package main

import (
	"context"
	"errors"
	"flag"
	"fmt"

	"camber/server/internal/elevation"
	"camber/server/internal/osm"
	"camber/server/internal/roadgraph"
	"camber/server/internal/roadimport"
)

func runImportRoads(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("camber import-roads", flag.ExitOnError)
	extractPath := flags.String("osm", "", "`path` of the OpenStreetMap extract (.osm.pbf)")
	srtmDirectory := flags.String("srtm", "", "`directory` of SRTM tiles (.hgt.zip); without it routes have no elevation")
	outputPath := flags.String("output", "roads.graph", "`path` of the graph file to write")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if *extractPath == "" || flags.NArg() > 0 {
		flags.Usage()
		return errors.New("expected -osm <path> and no positional arguments")
	}

	terrain, err := readTerrain(*srtmDirectory)
	if err != nil {
		return err
	}
	extract, err := osm.ReadFile(ctx, *extractPath, func(percent int) { fmt.Printf("Reading %s: %d%%\n", *extractPath, percent) })
	if err != nil {
		return err
	}
	fmt.Printf("Building the graph from %d ways and %d SRTM tiles\n", len(extract.Highways), len(terrain))
	graph, err := roadimport.BuildGraph(extract, terrain)
	if err = errors.Join(err, ctx.Err()); err != nil {
		return err
	}
	if err := graph.Save(*outputPath); err != nil {
		return err
	}
	fmt.Printf("Wrote %s (version %d): %d edges, %d places\n", *outputPath, roadgraph.FileVersion, len(graph.Edges), len(graph.Places))
	return nil
}

func readTerrain(srtmDirectory string) (elevation.TileSet, error) {
	if srtmDirectory == "" {
		return elevation.TileSet{}, nil
	}
	terrain, err := elevation.ReadDirectory(srtmDirectory)
	if err == nil && len(terrain) == 0 {
		return nil, fmt.Errorf("-srtm directory %q contains no .hgt.zip file", srtmDirectory)
	}
	return terrain, err
}
