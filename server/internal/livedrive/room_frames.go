package livedrive

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
)

// The methods in this file require room.mutex.

// broadcastFrame sends a frame to the admitted clients. It is encoded once for all who have no blocked user to hide.
func (r *room) broadcastFrame(buildFrame func(hiddenUsers userSet) apimodel.ServerFrame) {
	sharedFrame := encodeFrame(buildFrame(nil))
	for userID, client := range r.clients {
		if !r.state.participants[userID].isAdmitted {
			continue
		}
		if hiddenUsers := r.state.hiddenUsers[userID]; hiddenUsers != nil {
			client.sendFrame(buildFrame(hiddenUsers))
		} else {
			client.connection.Send(sharedFrame)
		}
	}
}

func (r *room) buildSnapshot(hiddenUsers userSet) apimodel.ServerFrame {
	return apimodel.SnapshotFrame{
		Type:         apimodel.SnapshotFrameTypeSnapshot,
		LiveDriveID:  r.driveID,
		EventVersion: r.state.drive.EventVersion,
		ServerTime:   r.getServerTime(),
		Participants: maskParticipants(r.state.roster, hiddenUsers),
		Positions:    filterVisible(slices.Collect(maps.Values(r.positions)), hiddenUsers, getPositionUserID),
		CoverageGaps: filterVisible(slices.Concat(slices.Collect(maps.Values(r.coverageGaps))...), hiddenUsers, getGapUserID),
		Alerts:       filterVisible(r.state.alerts, hiddenUsers, getAlertSenderID),
	}
}

func (r *room) buildUpdate(changedParticipants []apimodel.Participant, hiddenUsers userSet) apimodel.ServerFrame {
	return apimodel.UpdateFrame{
		Type:         apimodel.UpdateFrameTypeUpdate,
		Participants: maskParticipants(changedParticipants, hiddenUsers),
		Alerts:       filterVisible(r.state.alerts, hiddenUsers, getAlertSenderID),
	}
}

func (r *room) buildPositionFrame(positions []apimodel.LivePosition, hiddenUsers userSet) apimodel.ServerFrame {
	return apimodel.PositionFrame{
		Type:         apimodel.PositionFrameTypePosition,
		ServerTime:   r.getServerTime(),
		Positions:    filterVisible(positions, hiddenUsers, getPositionUserID),
		CoverageGaps: filterVisible(r.newCoverageGaps, hiddenUsers, getGapUserID),
	}
}

// getServerTime has the precision of a JavaScript Date.
func (r *room) getServerTime() time.Time {
	return r.clock.Now().UTC().Truncate(time.Millisecond)
}

// maskParticipants keeps hidden users in the list, so that every car is accounted for, but shows them as not sharing.
func maskParticipants(participants []apimodel.Participant, hiddenUsers userSet) []apimodel.Participant {
	masked := append([]apimodel.Participant{}, participants...)
	for index, participant := range masked {
		if hiddenUsers[participant.User.ID] && participant.Status == apimodel.ParticipantStatusSharing {
			masked[index].Status = apimodel.ParticipantStatusPaused
		}
	}
	return masked
}

// filterVisible never returns nil, which JSON would encode as null.
func filterVisible[Item any](items []Item, hiddenUsers userSet, getUserID func(Item) uuid.UUID) []Item {
	return slices.DeleteFunc(append([]Item{}, items...), func(item Item) bool { return hiddenUsers[getUserID(item)] })
}

func getPositionUserID(position apimodel.LivePosition) uuid.UUID { return position.UserID }
func getGapUserID(gap apimodel.CoverageGap) uuid.UUID            { return gap.UserID }
func getAlertSenderID(alert apimodel.DriverAlert) uuid.UUID      { return alert.SenderID }

func encodeFrame(frame apimodel.ServerFrame) []byte {
	encodedFrame, err := json.Marshal(frame)
	if err != nil {
		// Numbers come from JSON and times from the server's clock, so every frame can be encoded.
		panic(fmt.Errorf("encode %T: %w", frame, err))
	}
	return encodedFrame
}
