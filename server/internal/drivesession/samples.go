package drivesession

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
)

type storedTrack struct {
	title      string
	samples    track
	isOwnerPro bool
}

// ListSamples returns the samples of one of the user's sessions. Their G-forces need Pro.
func (s *Service) ListSamples(ctx context.Context, userID, sessionID uuid.UUID) ([]apimodel.Sample, error) {
	stored, err := s.loadTrack(ctx, userID, sessionID)
	if err != nil {
		return nil, err
	}
	if !stored.isOwnerPro {
		for index := range stored.samples {
			stored.samples[index].GLat, stored.samples[index].GLon = nil, nil
		}
	}
	return stored.samples, nil
}

func (s *Service) loadTrack(ctx context.Context, userID, sessionID uuid.UUID) (storedTrack, error) {
	row, err := s.db.GetDriveSessionSamples(ctx, database.GetDriveSessionSamplesParams{ID: sessionID, UserID: userID})
	if database.IsNoRows(err) {
		return storedTrack{}, apperror.NewNotFound("session", sessionID)
	}
	if err != nil {
		return storedTrack{}, fmt.Errorf("get samples of session %s: %w", sessionID, err)
	}
	stored := storedTrack{title: row.Title, isOwnerPro: row.IsPro}
	if err := json.Unmarshal(row.Samples, &stored.samples); err != nil {
		return storedTrack{}, fmt.Errorf("decode samples of session %s: %w", sessionID, err)
	}
	return stored, nil
}
