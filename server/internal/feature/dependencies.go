// Package feature holds what every feature service is built from.
package feature

import (
	"log/slog"

	"github.com/jonboulle/clockwork"

	"camber/server/internal/broadcast"
	"camber/server/internal/config"
	"camber/server/internal/database"
	"camber/server/internal/job"
	"camber/server/internal/media"
	"camber/server/internal/ratelimit"
)

// Dependencies is the shared infrastructure. A service's constructor keeps only the fields that it uses.
type Dependencies struct {
	Config      config.Server
	DB          *database.DB
	Clock       clockwork.Clock
	Logger      *slog.Logger
	Jobs        *job.Scheduler
	Changes     *broadcast.ChangeFeed
	Media       *media.Store
	RateLimiter *ratelimit.Limiter
}
