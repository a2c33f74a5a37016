// Package garage implements cars and their modifications.
package garage

import (
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

// Service holds the rules for cars and their modifications.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB}
}
