package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
)

// ReportReadiness records the versions that userID has stored and seen. A late report never lowers them.
func (s *Service) ReportReadiness(ctx context.Context, userID, eventID uuid.UUID, report apimodel.ReadinessReport) error {
	access, err := getAccess(ctx, s.db.Queries, userID, eventID)
	if err != nil {
		return err
	}
	return s.db.RaiseRSVPVersions(ctx, database.RaiseRSVPVersionsParams{
		EventID:                  eventID,
		UserID:                   userID,
		StoredEventVersion:       min(report.StoredEventVersion, access.event.Version),
		AcknowledgedEventVersion: min(report.AcknowledgedEventVersion, access.event.Version),
	})
}

// SetCheckIn checks the car of attendeeID in, or undoes that.
func (s *Service) SetCheckIn(ctx context.Context, organizerID, eventID, attendeeID uuid.UUID, isCheckedIn bool) error {
	params := database.SetRSVPCheckInParams{EventID: eventID, UserID: attendeeID}
	if isCheckedIn {
		params.CheckedInAt = new(s.clock.Now())
	}
	return s.runAsOrganizer(ctx, organizerID, eventID, func(queries *database.Queries, _ database.Event) error {
		rowCount, err := queries.SetRSVPCheckIn(ctx, params)
		if err != nil {
			return fmt.Errorf("set check-in at event %s: %w", eventID, err)
		}
		if rowCount == 0 {
			return apperror.NewNotFound("attendee", attendeeID)
		}
		return nil
	})
}
