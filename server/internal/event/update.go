package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/eventdetail"
	"camber/server/internal/rsvp"
)

// UpdateEvent replaces an event's details, and notifies its attendees of a new time, meeting point or route.
func (s *Service) UpdateEvent(ctx context.Context, userID, eventID uuid.UUID, input apimodel.EventInput) (apimodel.Event, error) {
	if input.Version == nil {
		return apimodel.Event{}, apperror.New(apperror.Invalid, "required", "version is missing").WithField("version")
	}
	return s.createVersion(ctx, userID, eventID, *input.Version, func(queries *database.Queries, event *database.Event) error {
		return s.applyInput(ctx, queries, userID, event, input)
	})
}

// CancelEvent cancels an event and notifies its attendees. Cancelling it again changes nothing.
func (s *Service) CancelEvent(ctx context.Context, userID, eventID uuid.UUID) (apimodel.Event, error) {
	return s.editEvent(ctx, userID, eventID, func(queries *database.Queries, event database.Event) error {
		if event.CancelledAt != nil {
			return nil
		}
		if err := s.checkNotEnded(event); err != nil {
			return err
		}
		event.Version++
		event.CancelledAt = new(s.clock.Now())
		if err := saveEvent(ctx, queries, &event); err != nil {
			return err
		}
		return s.notices.SendCancellation(ctx, queries, event, userID)
	})
}

// ResetRouteSheetLink gives an event's route sheet a new link and revokes the old one.
func (s *Service) ResetRouteSheetLink(ctx context.Context, userID, eventID uuid.UUID) (apimodel.Event, error) {
	return s.editEvent(ctx, userID, eventID, func(queries *database.Queries, _ database.Event) error {
		return queries.ResetRouteSheetToken(ctx, eventID)
	})
}

// editEvent runs operation as an organizer and returns the resulting event.
func (s *Service) editEvent(ctx context.Context, userID, eventID uuid.UUID, operation func(*database.Queries, database.Event) error) (apimodel.Event, error) {
	if err := s.runAsOrganizer(ctx, userID, eventID, operation); err != nil {
		return apimodel.Event{}, err
	}
	return s.GetEvent(ctx, userID, eventID)
}

// createVersion stores the result of applyEdit as the version after baseVersion, which must be the current one.
func (s *Service) createVersion(
	ctx context.Context, userID, eventID uuid.UUID, baseVersion int, applyEdit func(*database.Queries, *database.Event) error,
) (apimodel.Event, error) {
	return s.editEvent(ctx, userID, eventID, func(queries *database.Queries, event database.Event) error {
		if err := checkNotCancelled(event); err != nil {
			return err
		}
		if event.Version != baseVersion {
			return apperror.New(apperror.Conflict, "event_version_conflict", "version is %d, expected %d", baseVersion, event.Version)
		}
		event.Version++
		if err := applyEdit(queries, &event); err != nil {
			return err
		}
		if err := saveEvent(ctx, queries, &event); err != nil {
			return err
		}
		return s.propagateVersion(ctx, queries, event, userID)
	})
}

// propagateVersion applies a new version of event to its RSVPs.
func (s *Service) propagateVersion(ctx context.Context, queries *database.Queries, event database.Event, editorID uuid.UUID) error {
	if s.hasEnded(event) {
		return nil
	}
	err := queries.RaiseRSVPVersions(ctx, database.RaiseRSVPVersionsParams{EventID: event.ID, UserID: editorID, AcknowledgedEventVersion: event.Version})
	if err != nil {
		return fmt.Errorf("acknowledge version of event %s: %w", event.ID, err)
	}
	if err := s.notices.SendChange(ctx, queries, event, editorID); err != nil {
		return err
	}
	return rsvp.PromoteWaitlist(ctx, queries, s.notices, event)
}

// saveEvent sets event.EndsAt from its itinerary and stores event.
func saveEvent(ctx context.Context, queries *database.Queries, event *database.Event) error {
	itinerary, err := eventdetail.LoadItinerary(ctx, queries, *event)
	if err != nil {
		return err
	}
	event.EndsAt = itinerary.EndsAt
	return queries.UpdateEvent(ctx, database.UpdateEventParams{
		ID: event.ID, Visibility: event.Visibility, Title: event.Title, Description: event.Description, CoverURL: event.CoverURL,
		Lat: event.Lat, Lon: event.Lon, MeetingPointName: event.MeetingPointName, CarLimit: event.CarLimit,
		StartsAt: event.StartsAt, DepartsAt: event.DepartsAt, EndsAt: event.EndsAt, TimeZone: event.TimeZone, CancelledAt: event.CancelledAt,
		Version: event.Version, TimeVersion: event.TimeVersion, LocationVersion: event.LocationVersion, RouteVersion: event.RouteVersion,
	})
}
