package livedrive

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
)

// staleStatus is stored for a participant who was unreachable when the drive ended.
const staleStatus = "stale"

// GetSummary returns the outcome of each car in the ended drives of an event.
func (s *Service) GetSummary(ctx context.Context, viewerID, eventID uuid.UUID) (apimodel.LiveDriveSummary, error) {
	summary := apimodel.LiveDriveSummary{Entries: []apimodel.LiveDriveSummaryEntry{}}
	rows, err := s.db.ListEventParticipants(ctx, database.ListEventParticipantsParams{EventID: eventID, ViewerID: viewerID})
	if err != nil {
		return summary, fmt.Errorf("list participants of event %s: %w", eventID, err)
	}
	isParticipant := slices.ContainsFunc(rows, func(row database.ListEventParticipantsRow) bool { return row.ID == viewerID })
	for _, row := range rows {
		if isParticipant || !row.GhostMode {
			user := apimodel.UserSummary{ID: row.ID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL}
			summary.Entries = append(summary.Entries, apimodel.LiveDriveSummaryEntry{User: user, Outcome: getOutcome(row)})
		}
	}
	return summary, nil
}

func getOutcome(row database.ListEventParticipantsRow) apimodel.LiveDriveOutcome {
	switch status := apimodel.ParticipantStatus(row.Status); {
	case status == staleStatus:
		return apimodel.LiveDriveOutcomeStale
	// Without a route, a car finishes wherever it stops.
	case status == apimodel.ParticipantStatusFinished || !row.HasRoute:
		return apimodel.LiveDriveOutcomeFinished
	case status == apimodel.ParticipantStatusLeft:
		return apimodel.LiveDriveOutcomeLeftEarly
	default:
		return apimodel.LiveDriveOutcomeStillDriving
	}
}
