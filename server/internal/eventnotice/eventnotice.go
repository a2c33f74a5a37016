// Package eventnotice decides who is notified about an event, and writes the texts.
package eventnotice

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"camber/server/internal/apimodel"
	"camber/server/internal/calendar"
	"camber/server/internal/database"
	"camber/server/internal/eventdetail"
	"camber/server/internal/feature"
	"camber/server/internal/mail"
	"camber/server/internal/notification"
	"camber/server/internal/usertext"
)

var labelsByChange = map[apimodel.EventChange]string{
	apimodel.EventChangeTime:     "time",
	apimodel.EventChangeLocation: "meeting point",
	apimodel.EventChangeRoute:    "route",
}

// Only the kinds that change someone's plans are mailed.
var mailSubjectPrefixesByKind = map[apimodel.NotificationKind]string{
	apimodel.NotificationKindEventChanged:     "Changed",
	apimodel.NotificationKindEventCancelled:   "Cancelled",
	apimodel.NotificationKindWaitlistPromoted: "You’re in",
	apimodel.NotificationKindAttendeeRemoved:  "RSVP cancelled",
}

// Sender sends the notifications about events, in the transaction of the queries that it is given.
type Sender struct {
	notifier      *notification.Notifier
	clock         clockwork.Clock
	publicBaseURL string
}

// NewSender returns a Sender.
func NewSender(dependencies feature.Dependencies) *Sender {
	return &Sender{
		notifier:      notification.NewNotifier(dependencies),
		clock:         dependencies.Clock,
		publicBaseURL: dependencies.Config.PublicBaseURL,
	}
}

// SendCreation notifies the active members of the group of event, unless event has already ended.
func (s *Sender) SendCreation(ctx context.Context, queries *database.Queries, event database.Event) error {
	if event.GroupID == nil || !event.EndsAt.After(s.clock.Now()) {
		return nil
	}
	memberIDs, err := queries.ListActiveMemberIDs(ctx, *event.GroupID)
	if err != nil {
		return fmt.Errorf("list members of group %s: %w", event.GroupID, err)
	}
	schedule, err := eventdetail.NewSchedule(event)
	if err != nil {
		return err
	}
	return s.send(ctx, queries, event, notification.Notification{
		Kind: apimodel.NotificationKindEventCreated, RecipientIDs: memberIDs, ActorID: event.CreatorID, Detail: schedule.Date,
	})
}

// SendChange notifies the attendees if the latest version of event changed its time, meeting point or route.
func (s *Sender) SendChange(ctx context.Context, queries *database.Queries, event database.Event, actorID uuid.UUID) error {
	changes := eventdetail.ListChangesSince(event, event.Version-1)
	if len(changes) == 0 {
		return nil
	}
	return s.sendToAttendees(ctx, queries, event, notification.Notification{
		Kind: apimodel.NotificationKindEventChanged, ActorID: &actorID, Detail: describeChanges(changes),
	})
}

// SendCancellation notifies the attendees that event is cancelled.
func (s *Sender) SendCancellation(ctx context.Context, queries *database.Queries, event database.Event, actorID uuid.UUID) error {
	return s.sendToAttendees(ctx, queries, event, notification.Notification{
		Kind: apimodel.NotificationKindEventCancelled, ActorID: &actorID, Detail: "This event won’t take place.",
	})
}

// SendPromotion notifies userIDs that they moved from the waitlist to going.
func (s *Sender) SendPromotion(ctx context.Context, queries *database.Queries, event database.Event, userIDs []uuid.UUID) error {
	return s.send(ctx, queries, event, notification.Notification{
		Kind: apimodel.NotificationKindWaitlistPromoted, RecipientIDs: userIDs, Detail: "A place opened up, and it’s yours.",
	})
}

// SendRemoval notifies attendeeID that an organizer cancels their RSVP, which the caller has not yet deleted.
func (s *Sender) SendRemoval(ctx context.Context, queries *database.Queries, event database.Event, attendeeID uuid.UUID) error {
	attendeeIDs, err := queries.ListAttendeeIDs(ctx, event.ID)
	if err != nil || !slices.Contains(attendeeIDs, attendeeID) {
		return err
	}
	// The attachment must cancel the entry in this attendee's calendar.
	event.CancelledAt = new(s.clock.Now())
	return s.send(ctx, queries, event, notification.Notification{
		Kind: apimodel.NotificationKindAttendeeRemoved, RecipientIDs: []uuid.UUID{attendeeID}, Detail: "An organizer cancelled your RSVP.",
	})
}

// SendAnnouncement notifies the attendees of the pinned comment.
func (s *Sender) SendAnnouncement(ctx context.Context, queries *database.Queries, event database.Event, comment database.EventComment) error {
	return s.sendToAttendees(ctx, queries, event, notification.Notification{
		Kind: apimodel.NotificationKindAnnouncement, ActorID: &comment.AuthorID, CommentID: &comment.ID, Detail: comment.Body,
	})
}

func (s *Sender) sendToAttendees(ctx context.Context, queries *database.Queries, event database.Event, notice notification.Notification) error {
	attendeeIDs, err := queries.ListAttendeeIDs(ctx, event.ID)
	if err != nil {
		return fmt.Errorf("list attendees of event %s: %w", event.ID, err)
	}
	notice.RecipientIDs = attendeeIDs
	return s.send(ctx, queries, event, notice)
}

func (s *Sender) send(ctx context.Context, queries *database.Queries, event database.Event, notice notification.Notification) error {
	notice.EventID, notice.Subject = &event.ID, event.Title
	if subjectPrefix, isMailed := mailSubjectPrefixesByKind[notice.Kind]; isMailed {
		schedule, err := eventdetail.NewSchedule(event)
		if err != nil {
			return err
		}
		notice.Mail = &notification.Mail{
			Subject: subjectPrefix + ": " + usertext.CollapseSpaces(event.Title),
			Text:    strings.Join([]string{notice.Detail, "", event.Title, schedule.Date, schedule.Times, event.MeetingPointName}, "\n"),
			Attachment: &mail.Attachment{
				FileName:    "event.ics",
				ContentType: "text/calendar; charset=utf-8; method=PUBLISH",
				Content:     calendar.BuildFile(event, s.publicBaseURL, s.clock.Now()),
			},
		}
	}
	return s.notifier.Send(ctx, queries, notice)
}

// describeChanges returns a sentence like "The time and route changed."
func describeChanges(changes []apimodel.EventChange) string {
	labels := make([]string, len(changes))
	for index, change := range changes {
		labels[index] = labelsByChange[change]
	}
	lastIndex := len(labels) - 1
	if lastIndex == 0 {
		return fmt.Sprintf("The %s changed.", labels[0])
	}
	return fmt.Sprintf("The %s and %s changed.", strings.Join(labels[:lastIndex], ", "), labels[lastIndex])
}
