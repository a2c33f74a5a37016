package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/calendar"
	"camber/server/internal/database"
	"camber/server/internal/eventdetail"
)

// GetEvent returns an event as userID may see it.
func (s *Service) GetEvent(ctx context.Context, userID, eventID uuid.UUID) (apimodel.Event, error) {
	access, err := getAccess(ctx, s.db.Queries, userID, eventID)
	if err != nil {
		return apimodel.Event{}, err
	}
	event, err := eventdetail.Load(ctx, s.db.Queries, access.event, access.Viewer)
	if err != nil {
		return apimodel.Event{}, err
	}
	event.MembershipRequirement = access.membershipRequirement
	event.Announcement, err = s.getAnnouncement(ctx, userID, eventID)
	return event, err
}

// GetEventGroup names the group of an event, so that the holder of its link can ask to join.
func (s *Service) GetEventGroup(ctx context.Context, eventID uuid.UUID) (apimodel.EventGroup, error) {
	group, err := s.db.GetEventGroup(ctx, eventID)
	if database.IsNoRows(err) {
		return apimodel.EventGroup{}, apperror.NewNotFound("group of event", eventID)
	}
	if err != nil {
		return apimodel.EventGroup{}, fmt.Errorf("get group of event %s: %w", eventID, err)
	}
	return apimodel.EventGroup{ID: group.ID, Name: group.Name}, nil
}

// GetCalendarFile returns an event as an iCalendar file.
func (s *Service) GetCalendarFile(ctx context.Context, userID, eventID uuid.UUID) ([]byte, error) {
	access, err := getAccess(ctx, s.db.Queries, userID, eventID)
	if err != nil {
		return nil, err
	}
	return calendar.BuildFile(access.event, s.publicBaseURL, s.clock.Now()), nil
}
