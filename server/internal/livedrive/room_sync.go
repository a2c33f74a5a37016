package livedrive

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apperror"
	"camber/server/internal/broadcast"
	"camber/server/internal/database"
)

const databaseTimeout = 10 * time.Second

// changeDrive commits change and then brings the drive's room up to date.
func (s *Service) changeDrive(ctx context.Context, driveID uuid.UUID, change func(context.Context, *database.Queries) error) error {
	// A cancellation during the commit could leave the room without a change that was made.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), databaseTimeout)
	defer cancel()
	if err := s.db.RunTransaction(ctx, func(queries *database.Queries) error { return change(ctx, queries) }); err != nil {
		return fmt.Errorf("change live drive %s: %w", driveID, err)
	}
	s.reloadDrive(ctx, driveID)
	return nil
}

func (s *Service) applyChange(ctx context.Context, change broadcast.Change) {
	for _, room := range s.rooms.listRooms() {
		if room.isAffectedBy(change) {
			s.reloadDrive(ctx, room.driveID)
		}
	}
}

// reloadDrive updates the drive's room, if it has one.
func (s *Service) reloadDrive(ctx context.Context, driveID uuid.UUID) {
	if room := s.rooms.findRoom(driveID); room != nil {
		room.loadMutex.Lock()
		defer room.loadMutex.Unlock()
		s.loadRoom(ctx, room)
	}
}

// openRoom queries only for a drive's first client, so a wave of reconnections costs one load per drive.
func (s *Service) openRoom(ctx context.Context, driveID uuid.UUID) *room {
	room := s.rooms.ensureRoom(driveID, s.clock)
	room.loadMutex.Lock()
	defer room.loadMutex.Unlock()
	if room.getState() == nil {
		s.loadRoom(ctx, room)
	}
	return room
}

// loadRoom requires room.loadMutex. A room whose state cannot be loaded is closed, because its access rights may be
// outdated. Its clients reconnect.
func (s *Service) loadRoom(ctx context.Context, room *room) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), databaseTimeout)
	defer cancel()
	state, err := loadDriveState(ctx, s.db.Queries, room.driveID)
	if err != nil {
		s.logUnexpectedError(ctx, err)
		s.rooms.removeRoom(room)
		room.closeRoom(err)
		return
	}
	room.applyState(state)
}

func (s *Service) flushPositions(context.Context) error {
	for _, room := range s.rooms.listRooms() {
		room.flushPositions()
	}
	return nil
}

func (s *Service) logUnexpectedError(ctx context.Context, err error) {
	if _, isExpected := errors.AsType[*apperror.Error](err); !isExpected {
		s.logger.ErrorContext(ctx, "live drive operation failed", "error", err)
	}
}
