package event

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/eventdetail"
	"camber/server/internal/geo"
	"camber/server/internal/media"
	"camber/server/internal/timezone"
	"camber/server/internal/usertext"
)

const (
	maxStartOffset    = 5 * 365 * 24 * time.Hour
	maxDepartureDelay = 24 * time.Hour
)

// applyInput validates input and sets it on event. It stores the route copy, but not event itself.
func (s *Service) applyInput(ctx context.Context, queries *database.Queries, userID uuid.UUID, event *database.Event, input apimodel.EventInput) error {
	var err error
	if event.Title, err = usertext.TrimRequired(input.Title, "title"); err != nil {
		return err
	}
	event.Description = strings.TrimSpace(input.Description)
	applyListing(event, input.IsListed)
	if err := applyTimes(event, input, s.clock.Now()); err != nil {
		return err
	}
	if err := applyCover(ctx, queries, userID, event, input.CoverURL); err != nil {
		return err
	}
	if err := applyCarLimit(ctx, queries, event, input.CarLimit); err != nil {
		return err
	}
	formerPoint := geo.Point{event.Lat, event.Lon}
	hasMoved := applyMeetingPoint(event, input)
	switch {
	case input.RouteID != nil:
		return attachRoute(ctx, queries, userID, event, *input.RouteID)
	case input.IsRouteRemoved:
		return removeRoute(ctx, queries, event)
	case hasMoved:
		return refreshRoute(ctx, queries, userID, event, formerPoint)
	}
	return nil
}

// applyListing leaves alone the events whose visibility comes from a group, also a deleted one.
func applyListing(event *database.Event, isListed bool) {
	if event.GroupID != nil || event.Visibility == string(apimodel.EventVisibilityMembers) {
		return
	}
	event.Visibility = string(apimodel.EventVisibilityLink)
	if isListed {
		event.Visibility = string(apimodel.EventVisibilityPublic)
	}
}

func applyTimes(event *database.Event, input apimodel.EventInput, now time.Time) error {
	if _, err := timezone.Load(input.TimeZone); err != nil {
		return err
	}
	if input.StartsAt.Sub(now).Abs() > maxStartOffset {
		return apperror.New(apperror.Invalid, "invalid_start_time", "startsAt is more than %s from now", maxStartOffset).WithField("startsAt")
	}
	previous := *event
	event.StartsAt, event.DepartsAt, event.TimeZone = input.StartsAt, input.DepartsAt, input.TimeZone
	departsAt := eventdetail.GetDepartureTime(*event)
	if delay := departsAt.Sub(event.StartsAt); delay < 0 || delay > maxDepartureDelay {
		return apperror.New(apperror.Invalid, "invalid_departure_time", "departsAt is %s after startsAt, expected 0 to %s",
			delay, maxDepartureDelay).WithField("departsAt")
	}
	if !event.StartsAt.Equal(previous.StartsAt) || !departsAt.Equal(eventdetail.GetDepartureTime(previous)) {
		event.TimeVersion = event.Version
	}
	return nil
}

// applyMeetingPoint reports whether the pin moved.
func applyMeetingPoint(event *database.Event, input apimodel.EventInput) bool {
	name := usertext.CollapseSpaces(input.MeetingPointName)
	hasMoved := event.Lat != input.Lat || event.Lon != input.Lon
	if hasMoved || event.MeetingPointName != name {
		event.LocationVersion = event.Version
	}
	event.Lat, event.Lon, event.MeetingPointName = input.Lat, input.Lon, name
	return hasMoved
}

// applyCover accepts the current cover even if another organizer uploaded it.
func applyCover(ctx context.Context, queries *database.Queries, userID uuid.UUID, event *database.Event, coverURL *string) error {
	isNewCover := coverURL != nil && (event.CoverURL == nil || *event.CoverURL != *coverURL)
	event.CoverURL = coverURL
	if !isNewCover {
		return nil
	}
	return media.CheckOwnership(ctx, queries, userID, *coverURL, "coverUrl")
}

func applyCarLimit(ctx context.Context, queries *database.Queries, event *database.Event, carLimit *int) error {
	event.CarLimit = carLimit
	if carLimit == nil {
		return nil
	}
	counts, err := queries.CountRSVPs(ctx, database.CountRSVPsParams{EventID: event.ID})
	if err != nil {
		return fmt.Errorf("count RSVPs to event %s: %w", event.ID, err)
	}
	if *carLimit < counts.GoingCount {
		return apperror.New(apperror.Invalid, "car_limit_below_going_count", "carLimit is %d, but %d cars are going",
			*carLimit, counts.GoingCount).WithField("carLimit")
	}
	return nil
}
