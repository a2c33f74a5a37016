package event

import (
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/groupaccess"
	"camber/server/internal/requestid"
)

// CreateEvent creates an event with userID as its first attendee. A repeated input.RequestID updates that event.
func (s *Service) CreateEvent(ctx context.Context, userID uuid.UUID, input apimodel.EventInput) (apimodel.Event, error) {
	eventID := requestid.DeriveRowID(userID, input.RequestID)
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		event, err := s.insertEvent(ctx, queries, userID, eventID, input)
		if err != nil {
			return err
		}
		if input.SourceEventID != nil {
			if err := copySourceEvent(ctx, queries, userID, *input.SourceEventID, &event); err != nil {
				return err
			}
		}
		if err := s.applyInput(ctx, queries, userID, &event, input); err != nil {
			return err
		}
		if err := saveEvent(ctx, queries, &event); err != nil {
			return err
		}
		if err := s.upsertRSVP(ctx, queries, event, userID, apimodel.RsvpInput{}); err != nil {
			return err
		}
		return s.notices.SendCreation(ctx, queries, event)
	})
	if database.ViolatesConstraint(err, "events_pkey") {
		return s.repeatCreation(ctx, userID, eventID, input)
	}
	if err != nil {
		return apimodel.Event{}, err
	}
	return s.GetEvent(ctx, userID, eventID)
}

// repeatCreation applies input, which the user can have edited since the request that created eventID.
func (s *Service) repeatCreation(ctx context.Context, userID, eventID uuid.UUID, input apimodel.EventInput) (apimodel.Event, error) {
	access, err := getAccess(ctx, s.db.Queries, userID, eventID)
	if err != nil {
		return apimodel.Event{}, err
	}
	if !reflect.DeepEqual(access.event.GroupID, input.GroupID) {
		return apimodel.Event{}, apperror.New(apperror.Conflict, "event_already_created", "requestId created event %s with another groupId", eventID)
	}
	input.Version = &access.event.Version
	return s.UpdateEvent(ctx, userID, eventID, input)
}

func (s *Service) insertEvent(ctx context.Context, queries *database.Queries, userID, eventID uuid.UUID, input apimodel.EventInput) (database.Event, error) {
	visibility := apimodel.EventVisibilityLink
	if input.GroupID != nil {
		var err error
		if visibility, err = getVisibilityInGroup(ctx, queries, *input.GroupID, userID); err != nil {
			return database.Event{}, err
		}
	}
	event, err := queries.CreateEvent(ctx, database.CreateEventParams{
		ID: eventID, CreatorID: &userID, GroupID: input.GroupID, Visibility: string(visibility), Title: input.Title,
		Lat: input.Lat, Lon: input.Lon, StartsAt: input.StartsAt, TimeZone: input.TimeZone, CreatedAt: s.clock.Now(),
	})
	if err != nil {
		return database.Event{}, fmt.Errorf("create event: %w", err)
	}
	return event, nil
}

// getVisibilityInGroup fails unless userID is an active member of groupID.
func getVisibilityInGroup(ctx context.Context, queries *database.Queries, groupID, userID uuid.UUID) (apimodel.EventVisibility, error) {
	creator, err := groupaccess.Lock(ctx, queries, groupID, userID)
	if apperror.HasKind(err, apperror.NotFound) {
		return "", apperror.NewNotFound("group", groupID).WithField("groupId")
	}
	if err != nil {
		return "", err
	}
	if !creator.IsMember() {
		return "", newMembershipRequiredError(groupID)
	}
	if creator.IsPublic() {
		return apimodel.EventVisibilityPublic, nil
	}
	return apimodel.EventVisibilityMembers, nil
}

// copySourceEvent gives event the cover, meeting point, route and stops of the event that it duplicates.
func copySourceEvent(ctx context.Context, queries *database.Queries, userID, sourceEventID uuid.UUID, event *database.Event) error {
	source, err := getAccess(ctx, queries, userID, sourceEventID)
	if err != nil {
		return err
	}
	if !source.IsOrganizer {
		return newNotOrganizerError(sourceEventID)
	}
	event.CoverURL, event.Lat, event.Lon = source.event.CoverURL, source.event.Lat, source.event.Lon
	return queries.CopyEventRouteAndStops(ctx, database.CopyEventRouteAndStopsParams{EventID: event.ID, SourceEventID: sourceEventID})
}
