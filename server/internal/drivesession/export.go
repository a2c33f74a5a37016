package drivesession

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apperror"
	"camber/server/internal/gpx"
	"camber/server/internal/routeline"
)

// ExportSession returns one of the user's sessions as a GPX file.
func (s *Service) ExportSession(ctx context.Context, userID, sessionID uuid.UUID) ([]byte, error) {
	if err := s.checkExportAccess(ctx, userID); err != nil {
		return nil, err
	}
	stored, err := s.loadTrack(ctx, userID, sessionID)
	if err != nil {
		return nil, err
	}
	var segments [][]gpx.RecordedPoint
	for _, segment := range stored.samples.splitSegments() {
		points := make([]gpx.RecordedPoint, len(segment))
		for index, sample := range segment {
			points[index] = gpx.RecordedPoint{Position: getPosition(sample), ElevationM: sample.AltM, Time: sample.T}
		}
		segments = append(segments, points)
	}
	return gpx.EncodeTrack(stored.title, segments)
}

// ExportRoute returns a route as a GPX file, with its ends trimmed unless the user owns it.
func (s *Service) ExportRoute(ctx context.Context, userID, routeID uuid.UUID) ([]byte, error) {
	if err := s.checkExportAccess(ctx, userID); err != nil {
		return nil, err
	}
	line, err := routeline.Load(ctx, s.db.Queries, userID, routeID)
	if err != nil {
		return nil, err
	}
	return gpx.EncodeRoute(line.Name, line.Geometry)
}

func (s *Service) checkExportAccess(ctx context.Context, userID uuid.UUID) error {
	user, err := s.db.GetUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("get user %s: %w", userID, err)
	}
	if !user.IsPro {
		return apperror.New(apperror.ProRequired, "pro_required", "GPX export needs Pro")
	}
	return nil
}
