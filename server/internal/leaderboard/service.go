// Package leaderboard implements leaderboards.
package leaderboard

import (
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

// Service holds the rules for leaderboards.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB}
}
