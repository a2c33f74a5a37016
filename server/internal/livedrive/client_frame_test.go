package livedrive

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"camber/server"
	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
)

// FuzzClientFrame checks that a frame is either refused, or reaches the other clients in a form that openapi.yaml allows.
func FuzzClientFrame(f *testing.F) {
	f.Add([]byte(`{"type":"join","groupId":"7c9e6679-7425-40de-944b-e07fc1f90ae7"}`))
	f.Add([]byte(`{"type":"position","position":{"lat":42.5,"lon":1.5,"speedKmh":50,"headingDeg":90,"ts":"2027-03-10T12:00:00Z","ageMs":900,` +
		`"route":{"routeVersion":1,"routeProgressM":1200,"isOffRoute":false}}}`))
	f.Add([]byte(`{"type":"alert","alert":{"id":"7c9e6679-7425-40de-944b-e07fc1f90ae7","type":"hazard","location":{"lat":42.5,"lon":1.5}}}`))
	document, err := server.LoadOpenAPIDocument()
	require.NoError(f, err)
	snapshotSchema := document.Components.Schemas["SnapshotFrame"].Value

	f.Fuzz(func(t *testing.T, encodedFrame []byte) {
		frame, err := decodeClientFrame(encodedFrame)
		if err != nil {
			require.True(t, apperror.HasKind(err, apperror.Invalid))
			return
		}
		userID := uuid.New()
		sender := participant{Participant: apimodel.Participant{Status: apimodel.ParticipantStatusSharing}}
		room := newRoom(uuid.New(), clockwork.NewFakeClock())
		room.state = &driveState{participants: map[uuid.UUID]participant{userID: sender}}
		switch frame.Type {
		case apimodel.ClientFrameTypePosition:
			room.recordPosition(userID, *frame.Position)
		case apimodel.ClientFrameTypeAlert:
			room.state.alerts = []apimodel.DriverAlert{{ID: uuid.New(), SenderID: userID, Type: frame.Alert.Type, Location: frame.Alert.Location}}
		}

		var snapshot any
		require.NoError(t, json.Unmarshal(encodeFrame(room.buildSnapshot(nil)), &snapshot))
		require.NoError(t, snapshotSchema.VisitJSON(snapshot))
	})
}
