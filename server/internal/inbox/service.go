// Package inbox implements the notification list.
package inbox

import (
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

// Service holds the rules for the notification list.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB}
}
