package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/eventdetail"
)

// eventAccess is an event that a user may see, with that user's rights.
type eventAccess struct {
	eventdetail.Viewer
	event                 database.Event
	membershipRequirement apimodel.MembershipRequirement
}

func getAccess(ctx context.Context, queries *database.Queries, userID, eventID uuid.UUID) (eventAccess, error) {
	row, err := queries.GetEventAccess(ctx, database.GetEventAccessParams{EventID: eventID, UserID: userID})
	if database.IsNoRows(err) {
		return eventAccess{}, apperror.NewNotFound("event", eventID)
	}
	if err != nil {
		return eventAccess{}, fmt.Errorf("get access to event %s: %w", eventID, err)
	}
	return eventAccess{
		Viewer:                eventdetail.Viewer{UserID: userID, IsOrganizer: row.IsOrganizer},
		event:                 row.Event,
		membershipRequirement: apimodel.MembershipRequirement(row.MembershipRequirement),
	}, nil
}

func lockEvent(ctx context.Context, queries *database.Queries, userID, eventID uuid.UUID) (eventAccess, error) {
	if err := queries.LockEvent(ctx, eventID); err != nil {
		return eventAccess{}, fmt.Errorf("lock event %s: %w", eventID, err)
	}
	return getAccess(ctx, queries, userID, eventID)
}

// runWithLockedEvent runs operation in a transaction if userID may see the event, then informs its live drive.
func (s *Service) runWithLockedEvent(ctx context.Context, userID, eventID uuid.UUID, operation func(*database.Queries, eventAccess) error) error {
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		access, err := lockEvent(ctx, queries, userID, eventID)
		if err != nil {
			return err
		}
		return operation(queries, access)
	})
	if err != nil {
		return err
	}
	s.changes.Publish(ctx, broadcast.Change{EventID: eventID})
	return nil
}

// runAsOrganizer is runWithLockedEvent for the operations that only organizers may perform.
func (s *Service) runAsOrganizer(ctx context.Context, userID, eventID uuid.UUID, operation func(*database.Queries, database.Event) error) error {
	return s.runWithLockedEvent(ctx, userID, eventID, func(queries *database.Queries, access eventAccess) error {
		if !access.IsOrganizer {
			return newNotOrganizerError(eventID)
		}
		return operation(queries, access.event)
	})
}

func newNotOrganizerError(eventID uuid.UUID) error {
	return apperror.New(apperror.Forbidden, "forbidden", "the caller is not an organizer of event %s", eventID)
}

func newMembershipRequiredError(groupID uuid.UUID) error {
	return apperror.New(apperror.Forbidden, "event_membership_required", "the caller is not an active member of group %s", groupID)
}

func checkNotCancelled(event database.Event) error {
	if event.CancelledAt != nil {
		return apperror.New(apperror.Conflict, "event_cancelled", "event %s is cancelled", event.ID)
	}
	return nil
}

func (s *Service) hasEnded(event database.Event) bool {
	return !event.EndsAt.After(s.clock.Now())
}

func (s *Service) checkNotEnded(event database.Event) error {
	if s.hasEnded(event) {
		return apperror.New(apperror.Conflict, "event_ended", "event %s has ended", event.ID)
	}
	return nil
}
