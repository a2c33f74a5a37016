package livedrive

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/pagination"
)

type driveSortKey struct {
	StartedAt time.Time
	ID        uuid.UUID
}

// GetDrive returns a drive that userID may join, or could have joined.
func (s *Service) GetDrive(ctx context.Context, userID, driveID uuid.UUID) (apimodel.LiveDrive, error) {
	return getDrive(ctx, s.db.Queries, userID, driveID)
}

// ListDrives returns a page of the running drives that userID may join.
func (s *Service) ListDrives(ctx context.Context, userID uuid.UUID, filter apimodel.ListLiveDrivesParams) (apimodel.LiveDrivePage, error) {
	before, err := pagination.DecodeCursor(filter.Cursor, driveSortKey{StartedAt: s.clock.Now(), ID: uuid.Max})
	if err != nil {
		return apimodel.LiveDrivePage{}, err
	}
	rows, err := s.db.ListRunningLiveDriveAccess(ctx, database.ListRunningLiveDriveAccessParams{
		UserID: userID, GroupID: filter.GroupID, EventID: filter.EventID,
		BeforeStartedAt: before.StartedAt, BeforeID: before.ID, RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return apimodel.LiveDrivePage{}, fmt.Errorf("list live drives of user %s: %w", userID, err)
	}
	rows, nextCursor, err := pagination.SplitPage(rows, func(row database.ListRunningLiveDriveAccessRow) driveSortKey {
		return driveSortKey{StartedAt: row.StartedAt, ID: row.LiveDriveAccess.LiveDriveID}
	})
	if err != nil {
		return apimodel.LiveDrivePage{}, err
	}
	canManageByDriveID := map[uuid.UUID]bool{}
	for _, row := range rows {
		canManageByDriveID[row.LiveDriveAccess.LiveDriveID] = row.LiveDriveAccess.CanManage
	}
	drives, err := loadDrives(ctx, s.db.Queries, canManageByDriveID)
	return apimodel.LiveDrivePage{Items: drives, NextCursor: nextCursor}, err
}

func getDrive(ctx context.Context, queries *database.Queries, userID, driveID uuid.UUID) (apimodel.LiveDrive, error) {
	access, err := getAccess(ctx, queries, userID, driveID)
	if err != nil {
		return apimodel.LiveDrive{}, err
	}
	drives, err := loadDrives(ctx, queries, map[uuid.UUID]bool{driveID: access.CanManage})
	if err != nil {
		return apimodel.LiveDrive{}, err
	}
	if len(drives) == 0 {
		return apimodel.LiveDrive{}, errNoAccess
	}
	return drives[0], nil
}

// loadDrives returns the drives that are keys of canManageByDriveID, newest first.
func loadDrives(ctx context.Context, queries *database.Queries, canManageByDriveID map[uuid.UUID]bool) ([]apimodel.LiveDrive, error) {
	driveIDs := slices.Collect(maps.Keys(canManageByDriveID))
	rows, err := queries.ListLiveDrivesByID(ctx, driveIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d live drives: %w", len(driveIDs), err)
	}
	previews, err := queries.ListParticipantPreviews(ctx, driveIDs)
	if err != nil {
		return nil, fmt.Errorf("list participant previews of %d live drives: %w", len(driveIDs), err)
	}
	drives := make([]apimodel.LiveDrive, len(rows))
	for index, row := range rows {
		drive := apimodel.LiveDrive{
			ID: row.ID, GroupID: row.GroupID, EventID: row.EventID, Title: row.Title, StartedAt: row.StartedAt,
			EndedAt: row.EndedAt, CanManage: canManageByDriveID[row.ID], ParticipantPreviews: []apimodel.UserSummary{},
		}
		for _, preview := range previews {
			if preview.LiveDriveID == row.ID {
				user := apimodel.UserSummary{ID: preview.ID, DisplayName: preview.DisplayName, AvatarURL: preview.AvatarURL}
				drive.ParticipantCount = preview.ParticipantCount
				drive.ParticipantPreviews = append(drive.ParticipantPreviews, user)
			}
		}
		drives[index] = drive
	}
	return drives, nil
}

func getAccess(ctx context.Context, queries *database.Queries, userID, driveID uuid.UUID) (database.LiveDriveAccess, error) {
	access, err := queries.GetLiveDriveAccess(ctx, database.GetLiveDriveAccessParams{LiveDriveID: driveID, UserID: userID})
	if database.IsNoRows(err) {
		return access, errNoAccess
	}
	if err != nil {
		return access, fmt.Errorf("get access of user %s to live drive %s: %w", userID, driveID, err)
	}
	return access, nil
}

func requireManager(ctx context.Context, queries *database.Queries, userID, driveID uuid.UUID) error {
	access, err := getAccess(ctx, queries, userID, driveID)
	if err == nil && !access.CanManage {
		return apperror.New(apperror.Forbidden, "forbidden", "only the starter or an organizer can manage live drive %s", driveID)
	}
	return err
}

// lockRunningDrive keeps the drive from ending, and other users from joining it, until the transaction ends.
func lockRunningDrive(ctx context.Context, queries *database.Queries, driveID uuid.UUID) (database.LiveDrive, error) {
	drive, err := queries.LockLiveDrive(ctx, driveID)
	if err != nil {
		return drive, fmt.Errorf("lock live drive %s: %w", driveID, err)
	}
	if drive.EndedAt != nil {
		return drive, errEnded
	}
	return drive, nil
}
