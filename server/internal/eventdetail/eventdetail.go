// Package eventdetail assembles an event from its rows, for the API and the server's pages.
package eventdetail

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
)

// RouteSheetPathPrefix precedes an event's route sheet token in the path of its printable route sheet.
const RouteSheetPathPrefix = "/route-sheet/"

// Viewer decides which private fields an event includes. The zero value is a visitor without an account.
type Viewer struct {
	UserID      uuid.UUID
	IsOrganizer bool
}

// Load returns event as viewer may see it. The caller has checked that viewer may see it at all.
func Load(ctx context.Context, queries *database.Queries, event database.Event, viewer Viewer) (apimodel.Event, error) {
	summary, err := queries.GetEventSummary(ctx, event.ID)
	if err != nil {
		return apimodel.Event{}, fmt.Errorf("get summary of event %s: %w", event.ID, err)
	}
	itinerary, err := LoadItinerary(ctx, queries, event)
	if err != nil {
		return apimodel.Event{}, err
	}
	detail := convertEvent(event, summary, itinerary)
	if detail.Organizers, err = listOrganizers(ctx, queries, event.ID); err != nil {
		return apimodel.Event{}, err
	}
	if detail.Attendees, err = ListAttendees(ctx, queries, event, viewer); err != nil {
		return apimodel.Event{}, err
	}
	for _, attendee := range detail.Attendees {
		if attendee.Status == apimodel.RsvpStatusGoing {
			detail.RsvpUserIds = append(detail.RsvpUserIds, attendee.User.ID)
		}
		if attendee.User.ID == viewer.UserID {
			detail.RsvpStatus = &attendee.Status
		}
	}
	if viewer.IsOrganizer {
		detail.IsOrganizer = true
		detail.RouteSheetPath = new(RouteSheetPathPrefix + event.RouteSheetToken.String())
	}
	return detail, nil
}

func convertEvent(event database.Event, summary database.EventSummary, itinerary Itinerary) apimodel.Event {
	detail := apimodel.Event{
		ID:               event.ID,
		Version:          event.Version,
		CreatorID:        event.CreatorID,
		GroupID:          event.GroupID,
		GroupName:        summary.GroupName,
		Visibility:       apimodel.EventVisibility(event.Visibility),
		Title:            event.Title,
		Description:      event.Description,
		CoverURL:         event.CoverURL,
		Lat:              event.Lat,
		Lon:              event.Lon,
		MeetingPointName: event.MeetingPointName,
		StartsAt:         event.StartsAt.UTC(),
		DepartsAt:        GetDepartureTime(event),
		FinishesAt:       itinerary.FinishesAt,
		EndsAt:           event.EndsAt.UTC(),
		TimeZone:         event.TimeZone,
		IsCancelled:      event.CancelledAt != nil,
		CarLimit:         event.CarLimit,
		GoingCount:       summary.GoingCount,
		RouteID:          itinerary.SourceRouteID,
		Route:            itinerary.Route,
		RouteDistanceKm:  summary.RouteDistanceKm,
		RouteVersion:     event.RouteVersion,
		Stops:            itinerary.Stops,
		RunGroups:        itinerary.RunGroups,
		RsvpUserIds:      []uuid.UUID{},
	}
	if event.CarLimit != nil {
		detail.RemainingCapacity = new(*event.CarLimit - summary.GoingCount)
	}
	return detail
}

func listOrganizers(ctx context.Context, queries *database.Queries, eventID uuid.UUID) ([]apimodel.UserSummary, error) {
	rows, err := queries.ListEventOrganizers(ctx, eventID)
	if err != nil {
		return nil, fmt.Errorf("list organizers of event %s: %w", eventID, err)
	}
	organizers := make([]apimodel.UserSummary, len(rows))
	for index, row := range rows {
		organizers[index] = apimodel.UserSummary{ID: row.ID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL}
	}
	return organizers, nil
}
