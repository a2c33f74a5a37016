// Package billing implements the Pro subscription.
package billing

import (
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

// PurchaseVerifier checks a receipt with the store that issued it.
type PurchaseVerifier interface{}

// Service holds the rules for the Pro subscription.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies, _ PurchaseVerifier) *Service {
	return &Service{db: dependencies.DB}
}
