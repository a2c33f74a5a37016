package livedrive

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"sync"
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

// applyChange reloads the affected rooms concurrently, so that one slow load does not delay the other drives.
func (s *Service) applyChange(ctx context.Context, change broadcast.Change) {
	var waitGroup sync.WaitGroup
	for _, room := range s.rooms.listRooms() {
		waitGroup.Go(func() {
			room.loadMutex.Lock()
			defer room.loadMutex.Unlock()
			if room.isAffectedBy(change) {
				s.loadRoom(ctx, room)
			}
		})
	}
	waitGroup.Wait()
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
	if errors.Is(err, errEventCancelled) {
		// Only the room knows which cars are reachable, so the end is saved before the room is removed.
		err = cmp.Or(s.db.RunTransaction(ctx, func(queries *database.Queries) error { return s.saveDriveEnd(ctx, queries, room.driveID) }), err)
	}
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
