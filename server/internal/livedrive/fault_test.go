package livedrive_test

import (
	"bytes"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/broadcast"
)

func TestBlockedLoadOfOneDriveDoesNotDelayRemovalFromAnother(t *testing.T) {
	t.Parallel()
	eventDrive := newEventDrive(t)
	groupDrive := driveFixture{drive: startDrive(t, eventDrive.starter, apimodel.LiveDriveInput{GroupID: &eventDrive.groupID})}
	groupDriveSocket, _ := groupDrive.joinDrive(t, eventDrive.member)
	transaction, err := eventDrive.server.DB.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = transaction.Exec(t.Context(), "SELECT FROM live_drive_participants WHERE live_drive_id = $1 FOR UPDATE", eventDrive.drive.ID)
	require.NoError(t, err)
	require.NoError(t, groupDriveSocket.SetReadDeadline(time.Now().Add(frameTimeout)))

	var removal sync.WaitGroup
	removal.Go(func() { eventDrive.starter.RemoveMember(t, eventDrive.groupID, eventDrive.member) })
	var actual serverFrame
	readError := groupDriveSocket.ReadJSON(&actual)
	require.NoError(t, transaction.Rollback(t.Context()))
	removal.Wait()

	require.NoError(t, readError)
	assertRefusal(t, "live_drive_removed", actual)
	// This socket would be closed if the refusal had come only after the blocked load timed out.
	assert.EqualValues(t, "update", eventDrive.starterSocket.receiveLastFrame(t).Type)
}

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
