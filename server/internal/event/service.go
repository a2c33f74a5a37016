// Package event implements events with their RSVPs, stops, run groups and comments.
package event

import (
	"github.com/jonboulle/clockwork"

	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/eventnotice"
	"camber/server/internal/feature"
	"camber/server/internal/rsvp"
)

// Service holds the rules for events.
type Service struct {
	db            *database.DB
	clock         clockwork.Clock
	changes       *broadcast.ChangeFeed
	notices       *eventnotice.Sender
	canceller     *rsvp.Canceller
	publicBaseURL string
}

// NewService returns a Service and registers its job.
func NewService(dependencies feature.Dependencies) *Service {
	service := &Service{
		db:            dependencies.DB,
		clock:         dependencies.Clock,
		changes:       dependencies.Changes,
		notices:       eventnotice.NewSender(dependencies),
		canceller:     rsvp.NewCanceller(dependencies),
		publicBaseURL: dependencies.Config.PublicBaseURL,
	}
	dependencies.Jobs.Register("delete expired phone numbers", phoneNumberCleanupInterval, service.deleteExpiredPhoneNumbers)
	return service
}
