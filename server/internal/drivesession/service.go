// Package drivesession implements recorded drives.
package drivesession

import (
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

// Service holds the rules for recorded drives.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB}
}
