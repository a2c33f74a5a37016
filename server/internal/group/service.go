// Package group implements groups and memberships.
package group

import (
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

// Service holds the rules for groups and memberships.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB}
}
