// Package group implements groups and memberships.
package group

import (
	"github.com/jonboulle/clockwork"

	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/feature"
	"camber/server/internal/notification"
	"camber/server/internal/rsvp"
)

// Service holds the rules for groups and memberships.
type Service struct {
	db       *database.DB
	clock    clockwork.Clock
	changes  *broadcast.ChangeFeed
	notifier *notification.Notifier
	rsvps    *rsvp.Canceller
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{
		db:       dependencies.DB,
		clock:    dependencies.Clock,
		changes:  dependencies.Changes,
		notifier: notification.NewNotifier(dependencies),
		rsvps:    rsvp.NewCanceller(dependencies),
	}
}
