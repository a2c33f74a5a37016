// Package route implements routes.
package route

import (
	"camber/server/internal/database"
	"camber/server/internal/feature"
	"camber/server/internal/roadgraph"
)

// Service holds the rules for routes.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies, _ *roadgraph.Graph) *Service {
	return &Service{db: dependencies.DB}
}
