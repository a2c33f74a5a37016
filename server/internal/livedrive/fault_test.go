package livedrive_test

import (
	"bytes"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/broadcast"
)

func TestOversizedFrameClosesOnlyItsSocket(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	socket := fixture.addParticipant(t, "Tom")

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, bytes.Repeat([]byte(" "), broadcast.MaxFrameBytes+1)))

	assert.Error(t, socket.readUntilClosed(t))
	assert.Len(t, fixture.relayToStarter(t, buildPositionFrame(42)).Positions, 1)
}

func TestFloodClosesOnlyItsSocketAndYieldsOnePosition(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	socket := fixture.addParticipant(t, "Tom")

	for range 1000 {
		if socket.WriteJSON(buildPositionFrame(41)) != nil {
			break
		}
	}

	assert.Error(t, socket.readUntilClosed(t))
	assert.Len(t, fixture.relayToStarter(t, buildPositionFrame(42)).Positions, 2)
}

func TestInvalidFrameIsRefusedWithoutEndingParticipation(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	for _, invalidFrame := range []string{
		``, `null`, `[]`, `{"type":"teleport"}`, `{"type":"position"}`, `{"type":"position","position":{}}`,
		`{"type":"position","position":{"lat":91,"lon":1}}`, `{"type":"position","position":{"lat":42,"lon":1,"speedKmh":1e999}}`,
		`{"type":"position","position":{"lat":42,"lon":1,"ageMs":-1}}`, `{"type":"alert","alert":{"type":"race"}}`, `{"type":"clearAlert"}`,
	} {
		require.NoError(t, fixture.memberSocket.WriteMessage(websocket.TextMessage, []byte(invalidFrame)))

		actual := fixture.memberSocket.receiveLastFrame(t)

		assert.Equal(t, "invalid_frame", actual.Code, invalidFrame)
		assert.False(t, actual.IsTerminal, invalidFrame)
	}
	assert.Len(t, fixture.relayToStarter(t, buildPositionFrame(42)).Positions, 1)
}

func TestFifthSocketOfUserClosesOldest(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)

	for range 4 {
		openSocket(t, fixture.member)
	}

	assert.Error(t, fixture.memberSocket.readUntilClosed(t))
}
