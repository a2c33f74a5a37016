package livedrive

import (
	"cmp"
	"context"
	"fmt"
	"runtime/debug"

	"golang.org/x/time/rate"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/broadcast"
	"camber/server/internal/database"
)

// A position or a heartbeat costs one token. The other frames use the database, and cost more.
const (
	frameTokensPerSecond = 10
	frameTokenBurst      = 200
	databaseFrameCost    = 10
)

var errFrameRate = apperror.New(apperror.RateLimited, "rate_limited", "the connection exceeded %d frames per second", frameTokensPerSecond)

// ServeConnection handles the frames of device until connection closes.
func (s *Service) ServeConnection(ctx context.Context, device Device, connection *broadcast.Connection) {
	client := &client{Device: device, connection: connection}
	s.clients.addClient(client)
	defer func() {
		// net/http recovers only its own goroutines.
		if value := recover(); value != nil {
			s.logUnexpectedError(ctx, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
		client.leaveRoom()
		connection.Shutdown()
		s.clients.removeClient(client)
	}()

	limiter := rate.NewLimiter(frameTokensPerSecond, frameTokenBurst)
	for {
		encodedFrame, err := connection.ReadFrame()
		if err != nil {
			return
		}
		frame, err := decodeClientFrame(encodedFrame)
		if !limiter.AllowN(s.clock.Now(), getFrameCost(frame.Type)) {
			client.reportError(errFrameRate, false)
			return
		}
		if err == nil {
			err = s.handleFrame(ctx, client, frame)
		}
		if err != nil {
			s.logUnexpectedError(ctx, err)
			client.reportError(err, frame.Type == apimodel.ClientFrameTypeJoin || frame.Type == apimodel.ClientFrameTypeRejoin)
		}
	}
}

func getFrameCost(frameType apimodel.ClientFrameType) int {
	if frameType == apimodel.ClientFrameTypePosition || frameType == apimodel.ClientFrameTypeHeartbeat || !frameType.Valid() {
		return 1
	}
	return databaseFrameCost
}

func (s *Service) handleFrame(ctx context.Context, client *client, frame apimodel.ClientFrame) error {
	switch frame.Type {
	case apimodel.ClientFrameTypeJoin, apimodel.ClientFrameTypeRejoin:
		return s.handleJoin(ctx, client, frame)
	case apimodel.ClientFrameTypeHeartbeat:
		if client.room != nil {
			client.room.renewParkedPosition(client)
		}
		client.sendFrame(apimodel.EmptyFrame{Type: apimodel.EmptyFrameTypeHeartbeat})
		return nil
	}
	if client.room == nil {
		return errNotJoined
	}
	if frame.Type == apimodel.ClientFrameTypeLeave {
		driveID := client.room.driveID
		client.leaveRoom()
		return s.LeaveDrive(ctx, client.Device, driveID, false)
	}
	return s.handleAdmittedFrame(ctx, client, frame)
}

func (s *Service) handleJoin(ctx context.Context, client *client, frame apimodel.ClientFrame) (err error) {
	client.leaveRoom()
	driveID := *cmp.Or(frame.LiveDriveID, frame.EventID, frame.GroupID)
	if frame.LiveDriveID == nil {
		if driveID, err = getRunningDriveID(ctx, s.db.Queries, driveID); err != nil {
			return err
		}
	}
	if frame.Type == apimodel.ClientFrameTypeJoin {
		if err := s.joinDrive(ctx, client.Device, driveID); err != nil {
			return err
		}
	}
	room := s.openRoom(ctx, driveID)
	if err := room.attachClient(client); err != nil {
		return err
	}
	client.room = room
	return nil
}

func (s *Service) handleAdmittedFrame(ctx context.Context, client *client, frame apimodel.ClientFrame) error {
	sender, err := client.room.getSender(client)
	if err != nil {
		return err
	}
	switch frame.Type {
	case apimodel.ClientFrameTypePosition:
		return s.handlePosition(ctx, client, sender, *frame.Position)
	case apimodel.ClientFrameTypePause:
		return s.setStatus(ctx, client, apimodel.ParticipantStatusPaused)
	case apimodel.ClientFrameTypeFinish:
		return s.setStatus(ctx, client, apimodel.ParticipantStatusFinished)
	case apimodel.ClientFrameTypeCheckIn:
		return s.checkInParticipant(ctx, client)
	case apimodel.ClientFrameTypeAlert:
		return s.raiseAlert(ctx, client, sender, *frame.Alert)
	case apimodel.ClientFrameTypeClearAlert:
		return s.clearAlert(ctx, client, sender, *frame.AlertID)
	default:
		return fmt.Errorf("frame type %q has no handler", frame.Type)
	}
}

func (s *Service) handlePosition(ctx context.Context, client *client, sender participant, input apimodel.LivePositionInput) error {
	if input.TS != nil {
		if input.TS.Before(client.lastPhoneTime) {
			return nil
		}
		client.lastPhoneTime = *input.TS
	}
	if sender.Status != apimodel.ParticipantStatusSharing {
		if err := s.setStatus(ctx, client, apimodel.ParticipantStatusSharing); err != nil {
			return err
		}
	}
	client.room.recordPosition(client.UserID, input)
	return nil
}

func (s *Service) setStatus(ctx context.Context, client *client, status apimodel.ParticipantStatus) error {
	parameters := database.SetParticipantStatusParams{LiveDriveID: client.room.driveID, UserID: client.UserID, Status: string(status)}
	return s.changeDrive(ctx, parameters.LiveDriveID, func(ctx context.Context, queries *database.Queries) error {
		return queries.SetParticipantStatus(ctx, parameters)
	})
}

func (s *Service) checkInParticipant(ctx context.Context, client *client) error {
	parameters := database.CheckInParticipantParams{LiveDriveID: client.room.driveID, UserID: client.UserID, CheckedInAt: s.clock.Now()}
	return s.changeDrive(ctx, parameters.LiveDriveID, func(ctx context.Context, queries *database.Queries) error {
		return queries.CheckInParticipant(ctx, parameters)
	})
}
