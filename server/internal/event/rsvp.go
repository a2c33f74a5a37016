package event

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/eventdetail"
	"camber/server/internal/groupaccess"
	"camber/server/internal/rsvp"
)

// The limit on an event's RSVPs, going and waitlisted together.
const maxRSVPCount = 1000

// SaveRSVP creates or replaces the RSVP of userID, who thereby joins the event's public group.
func (s *Service) SaveRSVP(ctx context.Context, userID, eventID uuid.UUID, input apimodel.RsvpInput) (apimodel.Rsvp, error) {
	var attendees []apimodel.Rsvp
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		if err := s.joinEventGroup(ctx, queries, userID, eventID); err != nil {
			return err
		}
		access, err := lockEvent(ctx, queries, userID, eventID)
		if err != nil {
			return err
		}
		if err := cmp.Or(checkNotCancelled(access.event), s.checkNotEnded(access.event)); err != nil {
			return err
		}
		if err := s.upsertRSVP(ctx, queries, access.event, userID, input); err != nil {
			return err
		}
		attendees, err = eventdetail.ListAttendees(ctx, queries, access.event, access.Viewer)
		return err
	})
	if err != nil {
		return apimodel.Rsvp{}, err
	}
	s.changes.Publish(ctx, broadcast.Change{EventID: eventID})
	return attendees[slices.IndexFunc(attendees, func(attendee apimodel.Rsvp) bool { return attendee.User.ID == userID })], nil
}

// CancelRSVP cancels the RSVP of attendeeID, who is callerID unless that is an organizer.
func (s *Service) CancelRSVP(ctx context.Context, callerID, eventID, attendeeID uuid.UUID) error {
	return s.runWithLockedEvent(ctx, callerID, eventID, func(queries *database.Queries, access eventAccess) error {
		if callerID != attendeeID && !access.IsOrganizer {
			return newNotOrganizerError(eventID)
		}
		if err := s.checkNotEnded(access.event); err != nil {
			return err
		}
		if callerID != attendeeID {
			if err := s.notices.SendRemoval(ctx, queries, access.event, attendeeID); err != nil {
				return err
			}
		}
		return s.canceller.Cancel(ctx, queries, access.event, attendeeID)
	})
}

// joinEventGroup locks the event's group, if any, and fails unless userID is or can become its member.
func (s *Service) joinEventGroup(ctx context.Context, queries *database.Queries, userID, eventID uuid.UUID) error {
	access, err := getAccess(ctx, queries, userID, eventID)
	if err != nil || access.event.GroupID == nil {
		return err
	}
	groupID := *access.event.GroupID
	caller, err := groupaccess.Lock(ctx, queries, groupID, userID)
	if err != nil || caller.IsMember() {
		return err
	}
	if caller.IsApprovalRequired() {
		return newMembershipRequiredError(groupID)
	}
	_, err = groupaccess.ActivateMembership(ctx, queries, caller.Membership, s.clock.Now())
	return err
}

func (s *Service) upsertRSVP(ctx context.Context, queries *database.Queries, event database.Event, userID uuid.UUID, input apimodel.RsvpInput) error {
	phoneNumber, err := normalizePhoneNumber(input.PhoneNumber)
	if err != nil {
		return err
	}
	if input.CarID != nil {
		if err := checkCarOwnership(ctx, queries, userID, *input.CarID); err != nil {
			return err
		}
	}
	counts, err := queries.CountRSVPs(ctx, database.CountRSVPsParams{EventID: event.ID, ExcludedUserID: userID})
	if err != nil {
		return fmt.Errorf("count RSVPs to event %s: %w", event.ID, err)
	}
	if counts.TotalCount >= maxRSVPCount {
		return apperror.New(apperror.Conflict, "waitlist_full", "event %s has the maximum of %d RSVPs", event.ID, maxRSVPCount)
	}
	status := apimodel.RsvpStatusGoing
	if counts.GoingCount >= rsvp.GetCapacity(event) {
		status = apimodel.RsvpStatusWaitlisted
	}
	return queries.SaveRSVP(ctx, database.SaveRSVPParams{
		EventID: event.ID, UserID: userID, Status: string(status), CarID: input.CarID, PassengerCount: input.PassengerCount,
		PhoneNumber: phoneNumber, PhoneViewerIds: input.PhoneViewerIds, AcknowledgedEventVersion: event.Version, CreatedAt: s.clock.Now(),
	})
}

func checkCarOwnership(ctx context.Context, queries *database.Queries, userID, carID uuid.UUID) error {
	isOwner, err := queries.IsRSVPCarOwner(ctx, database.IsRSVPCarOwnerParams{ID: carID, OwnerID: userID})
	if err != nil {
		return fmt.Errorf("check owner of car %s: %w", carID, err)
	}
	if !isOwner {
		return apperror.New(apperror.Invalid, "unknown_car", "carId is not a car of the caller").WithField("carId")
	}
	return nil
}
