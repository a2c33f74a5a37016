package broadcast

import (
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	// MaxFrameBytes is the size limit of a frame from a client.
	MaxFrameBytes = 4 << 10
	// readTimeout is three times the longest interval between a client's heartbeats.
	readTimeout     = 60 * time.Second
	closeTimeout    = time.Second
	sendQueueLength = 64
)

// Connection is a WebSocket whose Send never blocks.
type Connection struct {
	socket *websocket.Conn
	// A nil frame in sendQueue closes the connection.
	sendQueue chan []byte
	closed    chan struct{}
	closeOnce sync.Once
}

// NewConnection takes ownership of socket. The caller must call Close.
func NewConnection(socket *websocket.Conn) *Connection {
	socket.SetReadLimit(MaxFrameBytes)
	connection := &Connection{socket: socket, sendQueue: make(chan []byte, sendQueueLength), closed: make(chan struct{})}
	go connection.writeFrames()
	return connection
}

// ReadFrame returns the next frame. It fails once the client is gone, silent for readTimeout or over MaxFrameBytes.
func (c *Connection) ReadFrame() ([]byte, error) {
	if err := c.socket.SetReadDeadline(time.Now().Add(readTimeout)); err != nil {
		return nil, err
	}
	_, frame, err := c.socket.ReadMessage()
	return frame, err
}

// Send queues frame, which must not be modified afterwards. A client that is sendQueueLength frames behind is closed.
func (c *Connection) Send(frame []byte) {
	select {
	case c.sendQueue <- frame:
	default:
		c.Close()
	}
}

// Shutdown closes the connection once the queued frames are written, or after closeTimeout.
func (c *Connection) Shutdown() {
	c.Send(nil)
	select {
	case <-c.closed:
	case <-time.After(closeTimeout):
		c.Close()
	}
}

// Close closes the connection at once.
func (c *Connection) Close() {
	c.closeOnce.Do(func() {
		close(c.closed)
		c.socket.Close()
	})
}

func (c *Connection) writeFrames() {
	defer c.Close()
	for {
		select {
		case <-c.closed:
			return
		case frame := <-c.sendQueue:
			if frame == nil {
				// The connection closes whether or not the client receives this.
				_ = c.socket.WriteMessage(websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
				return
			}
			if c.socket.WriteMessage(websocket.TextMessage, frame) != nil {
				return
			}
		}
	}
}
