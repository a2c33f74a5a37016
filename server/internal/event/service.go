// Package event implements events.
package event

import (
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

// Service holds the rules for events.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB}
}
