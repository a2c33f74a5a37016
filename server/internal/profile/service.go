// Package profile implements public profiles.
package profile

import (
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

// Service holds the rules for public profiles.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB}
}
