// Package rsvp cancels RSVPs and promotes from the waitlist, for the features that end a user's attendance.
package rsvp

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"camber/server/internal/database"
	"camber/server/internal/eventnotice"
	"camber/server/internal/feature"
)

// The capacity of an event without a car limit, which is that of a live drive.
const defaultCapacity = 500

// GetCapacity returns how many RSVPs to event can be going.
func GetCapacity(event database.Event) int {
	if event.CarLimit == nil {
		return defaultCapacity
	}
	return *event.CarLimit
}

// PromoteWaitlist fills the remaining capacity of event, which the caller has locked, and notifies the promoted users.
func PromoteWaitlist(ctx context.Context, queries *database.Queries, notices *eventnotice.Sender, event database.Event) error {
	if event.CancelledAt != nil {
		return nil
	}
	userIDs, err := queries.PromoteWaitlistedRSVPs(ctx, database.PromoteWaitlistedRSVPsParams{EventID: event.ID, Capacity: GetCapacity(event)})
	if err != nil {
		return fmt.Errorf("promote waitlist of event %s: %w", event.ID, err)
	}
	if len(userIDs) == 0 {
		return nil
	}
	return notices.SendPromotion(ctx, queries, event, userIDs)
}

// Canceller cancels RSVPs in the transaction of the queries that it is given.
type Canceller struct {
	clock   clockwork.Clock
	notices *eventnotice.Sender
}

// NewCanceller returns a Canceller.
func NewCanceller(dependencies feature.Dependencies) *Canceller {
	return &Canceller{clock: dependencies.Clock, notices: eventnotice.NewSender(dependencies)}
}

// Cancel deletes the RSVP of userID to event, which the caller has locked.
func (c *Canceller) Cancel(ctx context.Context, queries *database.Queries, event database.Event, userID uuid.UUID) error {
	if err := queries.DeleteRSVP(ctx, database.DeleteRSVPParams{EventID: event.ID, UserID: userID}); err != nil {
		return fmt.Errorf("delete RSVP to event %s: %w", event.ID, err)
	}
	return PromoteWaitlist(ctx, queries, c.notices, event)
}

// CancelFutureInGroup cancels the RSVPs of userID to the events of groupID that have not ended.
func (c *Canceller) CancelFutureInGroup(ctx context.Context, queries *database.Queries, groupID, userID uuid.UUID) error {
	return c.cancelFuture(ctx, queries, &groupID, userID)
}

// CancelAllFuture cancels the RSVPs of userID to all events that have not ended.
func (c *Canceller) CancelAllFuture(ctx context.Context, queries *database.Queries, userID uuid.UUID) error {
	return c.cancelFuture(ctx, queries, nil, userID)
}

func (c *Canceller) cancelFuture(ctx context.Context, queries *database.Queries, groupID *uuid.UUID, userID uuid.UUID) error {
	events, err := queries.LockEventsWithFutureRSVP(ctx, database.LockEventsWithFutureRSVPParams{
		UserID: userID, GroupID: groupID, Now: c.clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("lock events of user %s: %w", userID, err)
	}
	for _, event := range events {
		if err := c.Cancel(ctx, queries, event, userID); err != nil {
			return err
		}
	}
	return nil
}
