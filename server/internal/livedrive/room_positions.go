package livedrive

import (
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
)

const (
	stalePositionAge       = 60 * time.Second
	maxParkedSpeedKmh      = 3
	minCoverageGapDuration = 20 * time.Second
	minCoverageGapLengthM  = 100
	maxCoverageGapsPerUser = 8
)

// recordPosition keeps input for the next flush, unless the room has a newer position of the user.
func (r *room) recordPosition(userID uuid.UUID, input apimodel.LivePositionInput) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	sender := r.state.participants[userID]
	now := r.getServerTime()
	position := apimodel.LivePosition{
		GroupID: r.state.drive.GroupID, UserID: userID, CarLabel: sender.CarLabel, TS: now,
		Lat: input.Lat, Lon: input.Lon, SpeedKmh: input.SpeedKmh, HeadingDeg: input.HeadingDeg, Route: input.Route,
	}
	if input.AgeMs != nil {
		position.TS = now.Add(-time.Duration(*input.AgeMs) * time.Millisecond)
	}
	previous := r.positions[userID]
	if sender.Status != apimodel.ParticipantStatusSharing || position.TS.Before(previous.TS) {
		return
	}
	r.positions[userID] = position
	r.movedUserIDs[userID] = true
	r.lastPositionAt = now
	r.recordCoverageGap(previous, position)
}

// recordCoverageGap runs on the server because a phone that is itself without signal cannot observe the others' gaps.
func (r *room) recordCoverageGap(from, to apimodel.LivePosition) {
	if from.Route == nil || to.Route == nil || from.Route.RouteVersion != to.Route.RouteVersion || from.Route.IsOffRoute {
		return
	}
	duration := to.TS.Sub(from.TS)
	if duration < minCoverageGapDuration || to.Route.RouteProgressM-from.Route.RouteProgressM < minCoverageGapLengthM {
		return
	}
	gap := apimodel.CoverageGap{
		UserID: to.UserID, RouteVersion: to.Route.RouteVersion, DurationMs: int(duration.Milliseconds()),
		StartProgressM: from.Route.RouteProgressM, EndProgressM: to.Route.RouteProgressM,
	}
	userGaps := r.coverageGaps[to.UserID]
	r.coverageGaps[to.UserID] = append(userGaps[max(0, len(userGaps)+1-maxCoverageGapsPerUser):], gap)
	r.newCoverageGaps = append(r.newCoverageGaps, gap)
}

// renewParkedPosition keeps a parked, connected car from going stale when its phone stops producing fixes.
func (r *room) renewParkedPosition(client *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	position, exists := r.positions[client.UserID]
	if exists && position.SpeedKmh <= maxParkedSpeedKmh && r.clients[client.UserID] == client {
		position.TS = r.getServerTime()
		r.positions[client.UserID] = position
		r.movedUserIDs[client.UserID] = true
	}
}

// flushPositions sends the positions that are new since the previous call, as one frame.
func (r *room) flushPositions() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	positions := make([]apimodel.LivePosition, 0, len(r.movedUserIDs))
	for userID := range r.movedUserIDs {
		if position, isSharing := r.positions[userID]; isSharing {
			positions = append(positions, position)
		}
	}
	if len(positions) > 0 {
		r.broadcastFrame(func(hiddenUsers userSet) apimodel.ServerFrame { return r.buildPositionFrame(positions, hiddenUsers) })
	}
	clear(r.movedUserIDs)
	r.newCoverageGaps = nil
}

func (r *room) getLastPositionTime() time.Time {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.lastPositionAt
}

// listReachableUserIDs returns the users whose position is recent, and those who are connected without sharing one.
func (r *room) listReachableUserIDs() []uuid.UUID {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var userIDs []uuid.UUID
	for userID, position := range r.positions {
		if r.clock.Since(position.TS) < stalePositionAge {
			userIDs = append(userIDs, userID)
		}
	}
	for userID := range r.clients {
		if _, hasPosition := r.positions[userID]; !hasPosition {
			userIDs = append(userIDs, userID)
		}
	}
	return userIDs
}
