package drivesession

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
)

// GetSession returns one of the user's sessions.
func (s *Service) GetSession(ctx context.Context, userID, sessionID uuid.UUID) (apimodel.DriveSession, error) {
	row, err := getRow(ctx, s.db.Queries, userID, sessionID)
	if err != nil {
		return apimodel.DriveSession{}, err
	}
	return convertSession(row)
}

// UpdateSession changes the fields that patch sets.
func (s *Service) UpdateSession(ctx context.Context, userID, sessionID uuid.UUID, patch apimodel.DriveSessionPatch) (apimodel.DriveSession, error) {
	var updatedRow database.DriveSession
	err := s.runWithUserLock(ctx, userID, func(queries *database.Queries) error {
		row, err := getRow(ctx, queries, userID, sessionID)
		if err != nil {
			return err
		}
		if patch.Title != nil {
			if row.Title, err = parseTitle(*patch.Title); err != nil {
				return err
			}
		}
		if err := applyCar(ctx, queries, &row, patch.CarID); err != nil {
			return err
		}
		updatedRow, err = queries.UpdateDriveSession(ctx, database.UpdateDriveSessionParams{ID: sessionID, Title: row.Title, CarID: row.CarID})
		return err
	})
	if err != nil {
		return apimodel.DriveSession{}, err
	}
	return convertSession(updatedRow)
}

// DeleteSession deletes a session and subtracts its XP. It bars later uploads of sessionID even if none has arrived,
// because one can still be in transit.
func (s *Service) DeleteSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	wasStored := true
	err := s.runWithUserLock(ctx, userID, func(queries *database.Queries) error {
		if err := queries.MarkDriveSessionDeleted(ctx, database.MarkDriveSessionDeletedParams{UserID: userID, SessionID: sessionID}); err != nil {
			return fmt.Errorf("mark session %s as deleted: %w", sessionID, err)
		}
		xpEarned, err := queries.DeleteDriveSession(ctx, database.DeleteDriveSessionParams{ID: sessionID, UserID: userID})
		if database.IsNoRows(err) {
			wasStored = false
			return nil
		}
		if err != nil {
			return fmt.Errorf("delete session %s: %w", sessionID, err)
		}
		return queries.AddUserXP(ctx, database.AddUserXPParams{ID: userID, XpChange: -xpEarned})
	})
	if err == nil && !wasStored {
		return apperror.NewNotFound("session", sessionID)
	}
	return err
}

func (s *Service) runWithUserLock(ctx context.Context, userID uuid.UUID, operation func(queries *database.Queries) error) error {
	return s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		if _, err := queries.LockUser(ctx, userID); err != nil {
			return fmt.Errorf("lock user %s: %w", userID, err)
		}
		return operation(queries)
	})
}

func getRow(ctx context.Context, queries *database.Queries, userID, sessionID uuid.UUID) (database.DriveSession, error) {
	row, err := queries.GetDriveSession(ctx, database.GetDriveSessionParams{ID: sessionID, UserID: userID})
	if database.IsNoRows(err) {
		return row, apperror.NewNotFound("session", sessionID)
	}
	if err != nil {
		return row, fmt.Errorf("get session %s: %w", sessionID, err)
	}
	return row, nil
}

func applyCar(ctx context.Context, queries *database.Queries, row *database.DriveSession, input nullable.Nullable[uuid.UUID]) error {
	if !input.IsSpecified() {
		return nil
	}
	if input.IsNull() {
		row.CarID = nil
		return nil
	}
	carID := input.MustGet()
	isOwnCar, err := queries.CanTagDriveSessionWithCar(ctx, database.CanTagDriveSessionWithCarParams{ID: carID, OwnerID: row.UserID})
	if err != nil {
		return fmt.Errorf("check owner of car %s: %w", carID, err)
	}
	if !isOwnCar {
		return apperror.New(apperror.Unprocessable, "unknown_session_car", "carId %s is not in the caller's garage", carID).WithField("carId")
	}
	row.CarID = &carID
	return nil
}

func convertSession(row database.DriveSession) (apimodel.DriveSession, error) {
	session := apimodel.DriveSession{
		ID:                   row.ID,
		CarID:                row.CarID,
		RouteID:              row.RouteID,
		Title:                row.Title,
		State:                apimodel.DriveSessionStateFinished,
		StartedAt:            row.StartedAt.UTC(),
		EndedAt:              row.StartedAt.Add(row.LastSampleAt.Sub(row.FirstSampleAt)).UTC(),
		DistanceKm:           row.DistanceKm,
		DurationMin:          row.DurationMin,
		MaxSpeedKmh:          row.MaxSpeedKmh,
		AvgSpeedKmh:          row.AvgSpeedKmh,
		ElevationGainM:       row.ElevationGainM,
		XpEarned:             row.XpEarned,
		HasDuplicateDistance: row.HasDuplicateDistance,
	}
	if err := json.Unmarshal(row.PreviewSegments, &session.PreviewSegments); err != nil {
		return session, fmt.Errorf("decode preview of session %s: %w", row.ID, err)
	}
	return session, nil
}
