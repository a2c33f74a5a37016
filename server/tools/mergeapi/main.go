// Command mergeapi joins the per-resource files in api/ into openapi.yaml.
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"slices"

	"go.yaml.in/yaml/v3"
)

const (
	basePath   = "../api/base.yaml"
	outputPath = "../openapi.yaml"
	// Below paths.<path> and components.<kind>, a key belongs to one file.
	maxSharedDepth = 2
)

func main() {
	if err := writeDocument(); err != nil {
		log.Fatal(err)
	}
}

func writeDocument() error {
	paths, err := filepath.Glob("../api/*.yaml")
	if err != nil {
		return err
	}
	resourcePaths := slices.DeleteFunc(paths, func(path string) bool { return filepath.ToSlash(path) == basePath })
	document := &yaml.Node{Kind: yaml.MappingNode}
	for _, path := range append([]string{basePath}, resourcePaths...) {
		if err := mergeFile(document, path); err != nil {
			return fmt.Errorf("merge %s: %w", path, err)
		}
	}
	output := bytes.NewBufferString("# Code generated from api/*.yaml. DO NOT EDIT.\n")
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(document); err != nil {
		return err
	}
	return os.WriteFile(outputPath, output.Bytes(), 0o644)
}

func mergeFile(document *yaml.Node, path string) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var file yaml.Node
	if err := yaml.Unmarshal(content, &file); err != nil {
		return err
	}
	return mergeMapping(document, file.Content[0], 1)
}

// mergeMapping adds the entries of source to target. The Content of a mapping alternates keys and values.
func mergeMapping(target, source *yaml.Node, depth int) error {
	targetValues := map[string]*yaml.Node{}
	for entry := range slices.Chunk(target.Content, 2) {
		targetValues[entry[0].Value] = entry[1]
	}
	for entry := range slices.Chunk(source.Content, 2) {
		targetValue, exists := targetValues[entry[0].Value]
		if !exists {
			target.Content = append(target.Content, entry...)
			continue
		}
		if depth > maxSharedDepth {
			return fmt.Errorf("line %d: key %q is already defined in another file", entry[0].Line, entry[0].Value)
		}
		if err := mergeMapping(targetValue, entry[1], depth+1); err != nil {
			return err
		}
	}
	return nil
}
