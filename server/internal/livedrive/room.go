package livedrive

import (
	"maps"
	"reflect"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"camber/server/internal/apimodel"
	"camber/server/internal/broadcast"
)

// room holds the clients and the positions of one running drive.
type room struct {
	driveID uuid.UUID
	clock   clockwork.Clock
	// loadMutex is held while the state is read from the database, so an older state never replaces a newer one.
	loadMutex sync.Mutex

	// mutex guards the fields below, and is never held during I/O.
	mutex sync.Mutex
	// state is nil until it is first loaded.
	state          *driveState
	closeCause     error
	clients        map[uuid.UUID]*client
	positions      map[uuid.UUID]apimodel.LivePosition
	coverageGaps   map[uuid.UUID][]apimodel.CoverageGap
	lastPositionAt time.Time
	// The next flush sends these.
	movedUserIDs    userSet
	newCoverageGaps []apimodel.CoverageGap
}

func newRoom(driveID uuid.UUID, clock clockwork.Clock) *room {
	return &room{
		driveID:      driveID,
		clock:        clock,
		clients:      map[uuid.UUID]*client{},
		positions:    map[uuid.UUID]apimodel.LivePosition{},
		coverageGaps: map[uuid.UUID][]apimodel.CoverageGap{},
		movedUserIDs: userSet{},
	}
}

func (r *room) getState() *driveState {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.state
}

// isAffectedBy reports whether the room's state may be outdated after change. It requires loadMutex, because a load in
// progress may have read its rows before the change was committed.
func (r *room) isAffectedBy(change broadcast.Change) bool {
	state := r.getState()
	if state == nil {
		return false
	}
	_, isParticipant := state.participants[change.UserID]
	return isParticipant || hasID(state.drive.GroupID, change.GroupID) || hasID(state.drive.EventID, change.EventID)
}

// attachClient sends newClient the drive, and closes the user's previous connection.
func (r *room) attachClient(newClient *client) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.closeCause != nil {
		return r.closeCause
	}
	if refusal := r.state.checkDevice(newClient.Device); refusal != nil {
		return refusal
	}
	if previous := r.clients[newClient.UserID]; previous != nil && previous != newClient {
		previous.connection.Close()
	}
	r.clients[newClient.UserID] = newClient
	if r.state.participants[newClient.UserID].isAdmitted {
		newClient.sendFrame(r.buildSnapshot(r.state.hiddenUsers[newClient.UserID]))
	} else {
		newClient.sendFrame(apimodel.EmptyFrame{Type: apimodel.EmptyFrameTypeWaiting})
	}
	return nil
}

// detachClient keeps the client's last position, which the others need while the car has no signal.
func (r *room) detachClient(client *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.clients[client.UserID] == client {
		delete(r.clients, client.UserID)
	}
}

// getSender returns the participant for whom client may send.
func (r *room) getSender(client *client) (participant, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.clients[client.UserID] != client || !r.state.participants[client.UserID].isAdmitted {
		return participant{}, errNotJoined
	}
	return r.state.participants[client.UserID], nil
}

// applyState cuts off the clients that state excludes, and tells the others what changed.
func (r *room) applyState(state *driveState) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	previous := r.state
	r.state = state
	if previous == nil {
		return
	}
	maps.DeleteFunc(r.positions, func(userID uuid.UUID, _ apimodel.LivePosition) bool {
		return state.participants[userID].Status != apimodel.ParticipantStatusSharing
	})
	maps.DeleteFunc(r.coverageGaps, func(userID uuid.UUID, _ []apimodel.CoverageGap) bool {
		return !state.participants[userID].isAdmitted
	})
	for userID, client := range r.clients {
		if refusal := state.checkDevice(client.Device); refusal != nil {
			delete(r.clients, userID)
			client.reportError(refusal, true)
		} else if state.participants[userID].isAdmitted && !previous.participants[userID].isAdmitted {
			client.sendFrame(r.buildSnapshot(state.hiddenUsers[userID]))
		}
	}
	r.broadcastDifference(previous)
}

func (r *room) broadcastDifference(previous *driveState) {
	previousRoster := map[uuid.UUID]apimodel.Participant{}
	for _, participant := range previous.roster {
		previousRoster[participant.User.ID] = participant
	}
	changedParticipants := slices.DeleteFunc(slices.Clone(r.state.roster), func(participant apimodel.Participant) bool {
		return reflect.DeepEqual(participant, previousRoster[participant.User.ID])
	})
	for _, participant := range r.state.roster {
		delete(previousRoster, participant.User.ID)
	}
	hasRosterShrunk := len(previousRoster) > 0
	switch {
	case hasRosterShrunk, !reflect.DeepEqual(previous.drive, r.state.drive), !reflect.DeepEqual(previous.hiddenUsers, r.state.hiddenUsers):
		r.broadcastFrame(r.buildSnapshot)
	case len(changedParticipants) > 0, !reflect.DeepEqual(previous.alerts, r.state.alerts):
		r.broadcastFrame(func(hiddenUsers userSet) apimodel.ServerFrame { return r.buildUpdate(changedParticipants, hiddenUsers) })
	}
}

// closeRoom reports cause to the room's clients and to those that attach later.
func (r *room) closeRoom(cause error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.closeCause = cause
	for _, client := range r.clients {
		client.reportError(cause, true)
	}
	clear(r.clients)
}
