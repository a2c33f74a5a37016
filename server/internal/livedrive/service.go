// Package livedrive implements live group drives.
package livedrive

import (
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

// Service holds the rules for live group drives.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB}
}
