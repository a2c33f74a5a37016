package livedrive

import (
	"errors"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/broadcast"
)

// maxClientsPerUser leaves room for the half-open sockets that a phone abandons in bad coverage.
const maxClientsPerUser = 4

// client is one open socket.
type client struct {
	Device
	connection *broadcast.Connection

	// Only the client's own goroutine uses these. The room may since have detached the client.
	room          *room
	lastPhoneTime time.Time
}

func (c *client) sendFrame(frame apimodel.ServerFrame) {
	c.connection.Send(encodeFrame(frame))
}

// reportError sends an apperror.Error as a frame. Any other error closes the socket, so that the phone reconnects
// and resends what the server lacks.
func (c *client) reportError(err error, isTerminal bool) {
	appError, isExpected := errors.AsType[*apperror.Error](err)
	if !isExpected {
		c.connection.Close()
		return
	}
	c.sendFrame(apimodel.ErrorFrame{Type: apimodel.ErrorFrameTypeError, Code: appError.Code, Message: appError.Message, IsTerminal: isTerminal})
}

func (c *client) leaveRoom() {
	if c.room != nil {
		c.room.detachClient(c)
		c.room = nil
	}
}

// clientRegistry holds every open socket, in a drive or not.
type clientRegistry struct {
	mutex           sync.Mutex
	clientsByUserID map[uuid.UUID][]*client
}

// addClient closes the user's oldest sockets beyond maxClientsPerUser.
func (r *clientRegistry) addClient(newClient *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.clientsByUserID[newClient.UserID] = append(r.clientsByUserID[newClient.UserID], newClient)
	clients := r.clientsByUserID[newClient.UserID]
	for _, oldClient := range clients[:max(0, len(clients)-maxClientsPerUser)] {
		oldClient.connection.Close()
	}
}

func (r *clientRegistry) removeClient(oldClient *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	userID := oldClient.UserID
	r.clientsByUserID[userID] = slices.DeleteFunc(r.clientsByUserID[userID], func(other *client) bool { return other == oldClient })
	if len(r.clientsByUserID[userID]) == 0 {
		delete(r.clientsByUserID, userID)
	}
}

// CloseConnections closes every socket, which http.Server.Shutdown does not. The phones reconnect by themselves.
func (s *Service) CloseConnections() {
	s.clients.mutex.Lock()
	defer s.clients.mutex.Unlock()
	for _, clients := range s.clients.clientsByUserID {
		for _, client := range clients {
			client.connection.Close()
		}
	}
}
