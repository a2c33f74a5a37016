// Package moderation implements reports and blocks. Other features apply blocks through the hidden_users view.
package moderation

import (
	"github.com/jonboulle/clockwork"

	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

// Service holds the rules for reports and blocks.
type Service struct {
	db            *database.DB
	clock         clockwork.Clock
	changes       *broadcast.ChangeFeed
	publicBaseURL string
	operatorEmail string
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{
		db:            dependencies.DB,
		clock:         dependencies.Clock,
		changes:       dependencies.Changes,
		publicBaseURL: dependencies.Config.PublicBaseURL,
		operatorEmail: dependencies.Config.OperatorEmail,
	}
}
