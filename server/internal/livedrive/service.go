// Package livedrive implements live group drives.
//
// Drives, participants and alerts are rows. Each drive with connections also has a room, which holds a copy of those
// rows and the positions. Every change is committed first and then loaded into the room, which tells its clients.
package livedrive

import (
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/feature"
	"camber/server/internal/notification"
)

const (
	flushInterval  = 500 * time.Millisecond
	expiryInterval = time.Minute
)

var (
	errEnded          = apperror.New(apperror.Gone, "live_drive_ended", "the live drive has ended")
	errEventCancelled = apperror.New(apperror.Gone, "live_drive_ended", "the event of the live drive is cancelled")
	errNoAccess       = apperror.New(apperror.NotFound, "not_found", "live drive not found")
	errNotJoined      = apperror.New(apperror.Conflict, "live_drive_not_joined", "the connection is not in a live drive")
	errRemoved        = apperror.New(apperror.Forbidden, "live_drive_removed", "the user was removed from the live drive")
	errDeviceReplaced = apperror.New(apperror.Conflict, "live_drive_device_replaced", "the user joined on another device")
	errTokenRevoked   = apperror.New(apperror.Unauthenticated, "unauthenticated", "the connection's token was revoked")
)

// Device identifies one signed-in phone.
type Device struct {
	UserID      uuid.UUID
	AuthTokenID uuid.UUID
}

// Service holds the rules for live group drives.
type Service struct {
	db       *database.DB
	clock    clockwork.Clock
	logger   *slog.Logger
	notifier *notification.Notifier
	rooms    roomRegistry
	clients  clientRegistry
}

// NewService returns a Service, and registers its jobs and its change subscription.
func NewService(dependencies feature.Dependencies) *Service {
	service := &Service{
		db:       dependencies.DB,
		clock:    dependencies.Clock,
		logger:   dependencies.Logger,
		notifier: notification.NewNotifier(dependencies),
		rooms:    roomRegistry{roomsByID: map[uuid.UUID]*room{}},
		clients:  clientRegistry{clientsByUserID: map[uuid.UUID][]*client{}},
	}
	dependencies.Changes.Subscribe(service.applyChange)
	dependencies.Jobs.Register("flush live positions", flushInterval, service.flushPositions)
	dependencies.Jobs.Register("end expired live drives", expiryInterval, service.endExpiredDrives)
	return service
}
