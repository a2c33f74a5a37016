package broadcast_test

import (
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/broadcast"
)

func openConnectionPair(t *testing.T) (*broadcast.Connection, *websocket.Conn) {
	t.Helper()
	connections := make(chan *broadcast.Connection, 1)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if socket, err := new(websocket.Upgrader).Upgrade(w, r, nil); assert.NoError(t, err) {
			connections <- broadcast.NewConnection(socket)
		}
	}))
	t.Cleanup(server.Close)
	clientSocket, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1), nil)
	require.NoError(t, err)
	response.Body.Close()
	t.Cleanup(func() { clientSocket.Close() })
	return <-connections, clientSocket
}

func TestSendClosesClientThatDoesNotRead(t *testing.T) {
	t.Parallel()
	connection, _ := openConnectionPair(t)
	frame := make([]byte, 1<<20)

	for range 200 {
		connection.Send(frame)
	}

	_, err := connection.ReadFrame()
	assert.ErrorIs(t, err, net.ErrClosed)
}

func TestShutdownWritesQueuedFramesFirst(t *testing.T) {
	t.Parallel()
	connection, clientSocket := openConnectionPair(t)

	connection.Send([]byte("last frame"))
	connection.Shutdown()

	_, actual, err := clientSocket.ReadMessage()
	require.NoError(t, err)
	assert.Equal(t, "last frame", string(actual))
	_, _, err = clientSocket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway))
}
