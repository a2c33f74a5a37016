// Package server holds the API contract and the code generation directives.
package server

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go -C tools run ./mergeapi
//go:generate go tool -modfile=tools/go.mod oapi-codegen -config internal/apimodel/oapi-codegen.yaml openapi.yaml
//go:generate go tool -modfile=tools/go.mod oapi-codegen -config internal/httpapi/oapi-codegen.yaml openapi.yaml
//go:generate go tool -modfile=tools/go.mod sqlc generate

//go:embed openapi.yaml
var openAPISource []byte

// LoadOpenAPIDocument returns the parsed openapi.yaml, which callers must not modify.
var LoadOpenAPIDocument = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(openAPISource)
})
