package livedrive

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
)

const maxParticipantCount = 500

// joinDrive makes device the user's one sending device, in the user's one drive.
func (s *Service) joinDrive(ctx context.Context, device Device, driveID uuid.UUID) error {
	var previousDriveIDs []uuid.UUID
	err := s.changeDrive(ctx, driveID, func(ctx context.Context, queries *database.Queries) error {
		participant, err := authorizeJoin(ctx, queries, device.UserID, driveID)
		if err != nil {
			return err
		}
		if previousDriveIDs, err = leaveJoinedDrives(ctx, queries, device.UserID); err != nil {
			return err
		}
		participant.AuthTokenID, participant.JoinedAt = &device.AuthTokenID, s.clock.Now()
		return queries.SaveParticipant(ctx, participant)
	})
	if database.ViolatesConstraint(err, "live_drive_participants_auth_token_id_fkey") {
		return errTokenRevoked
	}
	for _, previousDriveID := range previousDriveIDs {
		s.reloadDrive(ctx, previousDriveID)
	}
	return err
}

func authorizeJoin(ctx context.Context, queries *database.Queries, userID, driveID uuid.UUID) (database.SaveParticipantParams, error) {
	participant := database.SaveParticipantParams{LiveDriveID: driveID, UserID: userID, Status: string(apimodel.ParticipantStatusWaiting)}
	access, err := getAccess(ctx, queries, userID, driveID)
	if err != nil {
		return participant, err
	}
	drive, err := lockRunningDrive(ctx, queries, driveID)
	if err != nil {
		return participant, err
	}
	otherCount, err := queries.CountOtherParticipants(ctx, database.CountOtherParticipantsParams{LiveDriveID: driveID, UserID: userID})
	if err != nil {
		return participant, fmt.Errorf("count participants: %w", err)
	}
	if otherCount >= maxParticipantCount {
		return participant, apperror.New(apperror.Conflict, "live_drive_full", "a live drive holds %d participants", maxParticipantCount)
	}
	previous, err := queries.GetParticipant(ctx, database.GetParticipantParams{LiveDriveID: driveID, UserID: userID})
	isFirstJoin := database.IsNoRows(err)
	if err != nil && !isFirstJoin {
		return participant, fmt.Errorf("get participant %s: %w", userID, err)
	}
	if access.CanManage || previous.IsAdmitted || (isFirstJoin && !access.NeedsAdmission) {
		participant.IsAdmitted, participant.Status = true, getAdmittedStatus(drive)
	}
	// A driver who has finished and joins again to watch stays finished.
	if previous.IsAdmitted && previous.Status == string(apimodel.ParticipantStatusFinished) {
		participant.Status = previous.Status
	}
	return participant, nil
}

func getAdmittedStatus(drive database.LiveDrive) string {
	if drive.EventID != nil {
		return string(apimodel.ParticipantStatusOnTheWay)
	}
	return string(apimodel.ParticipantStatusSharing)
}

func leaveJoinedDrives(ctx context.Context, queries *database.Queries, userID uuid.UUID) ([]uuid.UUID, error) {
	// The lock orders simultaneous joins from two devices.
	if _, err := queries.LockUser(ctx, userID); err != nil {
		return nil, fmt.Errorf("lock user %s: %w", userID, err)
	}
	driveIDs, err := queries.ListJoinedLiveDriveIDs(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list joined live drives of user %s: %w", userID, err)
	}
	for _, driveID := range driveIDs {
		if err := queries.DetachParticipants(ctx, database.DetachParticipantsParams{LiveDriveID: driveID, UserIds: []uuid.UUID{userID}}); err != nil {
			return nil, fmt.Errorf("leave live drive %s: %w", driveID, err)
		}
	}
	return driveIDs, nil
}

// LeaveDrive records that device left a drive. It has no effect after another of the user's devices has taken over.
func (s *Service) LeaveDrive(ctx context.Context, device Device, driveID uuid.UUID, hasFinished bool) error {
	return s.changeDrive(ctx, driveID, func(ctx context.Context, queries *database.Queries) error {
		participant, err := queries.GetParticipant(ctx, database.GetParticipantParams{LiveDriveID: driveID, UserID: device.UserID})
		if database.IsNoRows(err) {
			return errNoAccess
		}
		if err != nil || (participant.AuthTokenID != nil && *participant.AuthTokenID != device.AuthTokenID) {
			return err
		}
		return queries.DetachParticipants(ctx, database.DetachParticipantsParams{
			LiveDriveID: driveID, UserIds: []uuid.UUID{device.UserID}, HasFinished: hasFinished,
		})
	})
}

// AdmitParticipant lets a waiting user into a drive, as its starter or an organizer.
func (s *Service) AdmitParticipant(ctx context.Context, managerID, driveID, userID uuid.UUID) error {
	return s.manageDrive(ctx, managerID, driveID, func(ctx context.Context, queries *database.Queries, drive database.LiveDrive) error {
		return queries.AdmitParticipant(ctx, database.AdmitParticipantParams{LiveDriveID: driveID, UserID: userID, Status: getAdmittedStatus(drive)})
	})
}

// RemoveParticipant takes a user out of a drive, as its starter or an organizer. The user needs admission to return.
func (s *Service) RemoveParticipant(ctx context.Context, managerID, driveID, userID uuid.UUID) error {
	return s.manageDrive(ctx, managerID, driveID, func(ctx context.Context, queries *database.Queries, _ database.LiveDrive) error {
		if err := queries.RevokeLiveDriveStarter(ctx, database.RevokeLiveDriveStarterParams{ID: driveID, UserID: userID}); err != nil {
			return err
		}
		return queries.DetachParticipants(ctx, database.DetachParticipantsParams{
			LiveDriveID: driveID, UserIds: []uuid.UUID{userID}, RevokesAdmission: true,
		})
	})
}

func (s *Service) manageDrive(ctx context.Context, managerID, driveID uuid.UUID, change func(context.Context, *database.Queries, database.LiveDrive) error) error {
	return s.changeDrive(ctx, driveID, func(ctx context.Context, queries *database.Queries) error {
		if err := requireManager(ctx, queries, managerID, driveID); err != nil {
			return err
		}
		drive, err := lockRunningDrive(ctx, queries, driveID)
		if err != nil {
			return err
		}
		return change(ctx, queries, drive)
	})
}
