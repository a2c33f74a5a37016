package drivesession

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/xp"
)

// maxComparedSessionCount bounds the work of one upload's search for duplicate distance.
const maxComparedSessionCount = 8

// UploadSession stores a session and awards its XP. If sessionID is already stored, it returns that session unchanged.
func (s *Service) UploadSession(ctx context.Context, userID, sessionID uuid.UUID, upload apimodel.DriveSessionUpload) (apimodel.DriveSession, error) {
	samples, err := parseSamples(upload.Samples)
	if err != nil {
		return apimodel.DriveSession{}, err
	}
	row, err := s.buildRow(userID, sessionID, upload, samples)
	if err != nil {
		return apimodel.DriveSession{}, err
	}
	err = s.runWithUserLock(ctx, userID, func(queries *database.Queries) error {
		isDeleted, err := queries.IsDriveSessionDeleted(ctx, database.IsDriveSessionDeletedParams{UserID: userID, SessionID: sessionID})
		if err != nil {
			return fmt.Errorf("check deletion of session %s: %w", sessionID, err)
		}
		if isDeleted {
			return apperror.New(apperror.Gone, "session_deleted", "session %s was deleted", sessionID)
		}
		if _, err := getRow(ctx, queries, userID, sessionID); !apperror.HasKind(err, apperror.NotFound) {
			return err
		}
		return createSession(ctx, queries, row, samples)
	})
	if err != nil {
		return apimodel.DriveSession{}, err
	}
	return s.GetSession(ctx, userID, sessionID)
}

func (s *Service) buildRow(userID, sessionID uuid.UUID, upload apimodel.DriveSessionUpload, samples track) (database.CreateDriveSessionParams, error) {
	title, err := parseTitle(upload.Title)
	if err != nil {
		return database.CreateDriveSessionParams{}, err
	}
	if min(upload.MaxSpeedKmh, upload.AvgSpeedKmh, upload.ElevationGainM) < 0 {
		return database.CreateDriveSessionParams{}, apperror.New(apperror.Invalid, "out_of_range", "maxSpeedKmh, avgSpeedKmh or elevationGainM is negative")
	}
	previewSegments, err := json.Marshal(samples.buildPreviewSegments())
	if err != nil {
		return database.CreateDriveSessionParams{}, fmt.Errorf("encode preview of session %s: %w", sessionID, err)
	}
	firstSampleAt, lastSampleAt := samples.findTimeRange()
	// A session from a clock that is ahead is dated to end now, so that its XP counts in the current week.
	clockLead := max(0, lastSampleAt.Sub(s.clock.Now()))
	return database.CreateDriveSessionParams{
		ID: sessionID, UserID: userID, CarID: upload.CarID, RouteID: upload.RouteID, Title: title,
		StartedAt: firstSampleAt.Add(-clockLead), FirstSampleAt: firstSampleAt, LastSampleAt: lastSampleAt,
		DistanceKm: samples.calculateDistanceKm(), DurationMin: samples.calculateDurationMin(),
		MaxSpeedKmh: upload.MaxSpeedKmh, AvgSpeedKmh: upload.AvgSpeedKmh, ElevationGainM: upload.ElevationGainM,
		PreviewSegments: previewSegments,
	}, nil
}

func createSession(ctx context.Context, queries *database.Queries, row database.CreateDriveSessionParams, samples track) error {
	concurrentTracks, err := listConcurrentTracks(ctx, queries, row)
	if err != nil {
		return err
	}
	duplicateDistanceKm := samples.calculateDuplicateDistanceKm(concurrentTracks)
	row.XpEarned = xp.CalculateForDistance(row.DistanceKm - duplicateDistanceKm)
	row.HasDuplicateDistance = duplicateDistanceKm > 0

	rowCount, err := queries.CreateDriveSession(ctx, row)
	if err != nil {
		return fmt.Errorf("create session %s: %w", row.ID, err)
	}
	if rowCount == 0 {
		// The id belongs to another user's session.
		return apperror.NewNotFound("session", row.ID)
	}
	encodedSamples, err := json.Marshal(samples)
	if err != nil {
		return fmt.Errorf("encode samples of session %s: %w", row.ID, err)
	}
	if err := queries.CreateDriveSessionSamples(ctx, database.CreateDriveSessionSamplesParams{SessionID: row.ID, Samples: encodedSamples}); err != nil {
		return fmt.Errorf("store samples of session %s: %w", row.ID, err)
	}
	return queries.AddUserXP(ctx, database.AddUserXPParams{ID: row.UserID, XpChange: row.XpEarned})
}

// listConcurrentTracks returns the tracks of the user's sessions that earned XP and overlap row in time.
func listConcurrentTracks(ctx context.Context, queries *database.Queries, row database.CreateDriveSessionParams) ([]track, error) {
	encodedTracks, err := queries.ListConcurrentDriveSessionSamples(ctx, database.ListConcurrentDriveSessionSamplesParams{
		UserID: row.UserID, RangeStart: row.FirstSampleAt, RangeEnd: row.LastSampleAt, RowLimit: maxComparedSessionCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list sessions concurrent with %s: %w", row.ID, err)
	}
	tracks := make([]track, len(encodedTracks))
	for index, encodedTrack := range encodedTracks {
		if err := json.Unmarshal(encodedTrack, &tracks[index]); err != nil {
			return nil, fmt.Errorf("decode session concurrent with %s: %w", row.ID, err)
		}
	}
	return tracks, nil
}
