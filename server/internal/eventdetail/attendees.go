package eventdetail

import (
	"cmp"
	"context"
	"fmt"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
)

// ListAttendees returns the RSVPs to event in the order of arrival, as viewer may see them.
func ListAttendees(ctx context.Context, queries *database.Queries, event database.Event, viewer Viewer) ([]apimodel.Rsvp, error) {
	rows, err := queries.ListRSVPs(ctx, database.ListRSVPsParams{EventID: event.ID, ViewerID: viewer.UserID})
	if err != nil {
		return nil, fmt.Errorf("list RSVPs to event %s: %w", event.ID, err)
	}
	attendees := make([]apimodel.Rsvp, len(rows))
	waitlistLength := 0
	for index, row := range rows {
		attendee := convertRSVP(row)
		if attendee.Status == apimodel.RsvpStatusWaitlisted {
			waitlistLength++
			attendee.WaitlistPosition = new(waitlistLength)
		}
		if viewer.IsOrganizer || viewer.UserID == row.UserID {
			attendee.Readiness = &apimodel.Readiness{
				HasCurrentVersion:     row.StoredEventVersion >= event.Version,
				UnacknowledgedChanges: ListChangesSince(event, row.AcknowledgedEventVersion),
			}
		}
		attendees[index] = attendee
	}
	return attendees, nil
}

// ListChangesSince returns which of the time, the meeting point and the route of event changed after version.
func ListChangesSince(event database.Event, version int) []apimodel.EventChange {
	changes := []apimodel.EventChange{}
	if event.TimeVersion > version {
		changes = append(changes, apimodel.EventChangeTime)
	}
	if event.LocationVersion > version {
		changes = append(changes, apimodel.EventChangeLocation)
	}
	if event.RouteVersion > version {
		changes = append(changes, apimodel.EventChangeRoute)
	}
	return changes
}

func convertRSVP(row database.ListRSVPsRow) apimodel.Rsvp {
	rsvp := apimodel.Rsvp{
		User:           apimodel.UserSummary{ID: row.UserID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL},
		Status:         apimodel.RsvpStatus(row.Status),
		PassengerCount: row.PassengerCount,
		PhoneNumber:    cmp.Or(row.OwnPhoneNumber, row.SharedPhoneNumber),
		RunGroupID:     row.RunGroupID,
		RunGroupRole:   (*apimodel.RunGroupRole)(row.RunGroupRole),
		IsCheckedIn:    row.CheckedInAt != nil,
	}
	if row.CarID != nil {
		rsvp.Car = &apimodel.CarSummary{
			ID: *row.CarID, Make: *row.Make, Model: *row.Model, Year: *row.Year, Nickname: row.Nickname,
			Color: (*apimodel.CarColor)(row.Color),
		}
	}
	return rsvp
}
