package livedrive

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
)

// roomRegistry holds a drive's room from its first connection to its end.
type roomRegistry struct {
	mutex     sync.Mutex
	roomsByID map[uuid.UUID]*room
}

func (r *roomRegistry) findRoom(driveID uuid.UUID) *room {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.roomsByID[driveID]
}

func (r *roomRegistry) ensureRoom(driveID uuid.UUID, clock clockwork.Clock) *room {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.roomsByID[driveID] == nil {
		r.roomsByID[driveID] = newRoom(driveID, clock)
	}
	return r.roomsByID[driveID]
}

func (r *roomRegistry) listRooms() []*room {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Collect(maps.Values(r.roomsByID))
}

func (r *roomRegistry) removeRoom(room *room) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.roomsByID[room.driveID] == room {
		delete(r.roomsByID, room.driveID)
	}
}
