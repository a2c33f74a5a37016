package livedrive

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/database"
)

const (
	maxDriveDuration = 12 * time.Hour
	idleDriveTimeout = 2 * time.Hour
)

// EndDrive ends a drive as its starter or an organizer.
func (s *Service) EndDrive(ctx context.Context, userID, driveID uuid.UUID) error {
	if err := requireManager(ctx, s.db.Queries, userID, driveID); err != nil {
		return err
	}
	return s.endDrive(ctx, driveID)
}

func (s *Service) endDrive(ctx context.Context, driveID uuid.UUID) error {
	return s.changeDrive(ctx, driveID, func(ctx context.Context, queries *database.Queries) error {
		return s.saveDriveEnd(ctx, queries, driveID)
	})
}

func (s *Service) saveDriveEnd(ctx context.Context, queries *database.Queries, driveID uuid.UUID) error {
	outcomes := database.FinalizeParticipantsParams{LiveDriveID: driveID}
	if room := s.rooms.findRoom(driveID); room != nil {
		outcomes.ReachableUserIds = room.listReachableUserIDs()
	}
	if err := queries.EndLiveDrive(ctx, database.EndLiveDriveParams{ID: driveID, EndedAt: s.clock.Now()}); err != nil {
		return err
	}
	if err := queries.FinalizeParticipants(ctx, outcomes); err != nil {
		return err
	}
	return queries.DeleteDriverAlerts(ctx, driveID)
}

// endExpiredDrives ends the drives that are too old or idle, and those of a cancelled event or a deleted group.
func (s *Service) endExpiredDrives(ctx context.Context) error {
	var activity database.SaveLastPositionTimesParams
	for _, room := range s.rooms.listRooms() {
		if lastPositionAt := room.getLastPositionTime(); !lastPositionAt.IsZero() {
			activity.Ids = append(activity.Ids, room.driveID)
			activity.Times = append(activity.Times, lastPositionAt)
		}
	}
	if err := s.db.SaveLastPositionTimes(ctx, activity); err != nil {
		return fmt.Errorf("save last position times of %d live drives: %w", len(activity.Ids), err)
	}
	now := s.clock.Now()
	driveIDs, err := s.db.ListExpiredLiveDriveIDs(ctx, database.ListExpiredLiveDriveIDsParams{
		StartedBefore: now.Add(-maxDriveDuration), IdleBefore: now.Add(-idleDriveTimeout),
	})
	if err != nil {
		return fmt.Errorf("list expired live drives: %w", err)
	}
	for _, driveID := range driveIDs {
		if err := s.endDrive(ctx, driveID); err != nil {
			return err
		}
	}
	return nil
}
