// Package account implements sign-up, sign-in, password reset and the caller's own account.
package account

import (
	"github.com/jonboulle/clockwork"

	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/feature"
	"camber/server/internal/media"
	"camber/server/internal/ratelimit"
	"camber/server/internal/rsvp"
)

// Service holds the account rules.
type Service struct {
	db               *database.DB
	clock            clockwork.Clock
	changes          *broadcast.ChangeFeed
	rateLimiter      *ratelimit.Limiter
	media            *media.Store
	rsvps            *rsvp.Canceller
	publicBaseURL    string
	passwordHashCost int
}

// NewService returns a Service that hashes passwords at the bcrypt cost passwordHashCost.
func NewService(dependencies feature.Dependencies, passwordHashCost int) *Service {
	return &Service{
		db:               dependencies.DB,
		clock:            dependencies.Clock,
		changes:          dependencies.Changes,
		rateLimiter:      dependencies.RateLimiter,
		media:            dependencies.Media,
		rsvps:            rsvp.NewCanceller(dependencies),
		publicBaseURL:    dependencies.Config.PublicBaseURL,
		passwordHashCost: passwordHashCost,
	}
}
