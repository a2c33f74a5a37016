// Package moderation implements reports and blocks.
package moderation

import (
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

// Service holds the rules for reports and blocks.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB}
}
