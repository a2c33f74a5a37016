// Package drivesession implements recorded drives.
package drivesession

import (
	"github.com/jonboulle/clockwork"

	"camber/server/internal/database"
	"camber/server/internal/feature"
)

// Service holds the rules for recorded drives. Each write locks its user's row first, so that users.xp stays the sum
// of the user's sessions and concurrent uploads of one drive see each other.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB, clock: dependencies.Clock}
}
