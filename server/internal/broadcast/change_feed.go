// Package broadcast connects features to the open live connections.
package broadcast

import (
	"context"

	"github.com/google/uuid"
)

// Change names the rows whose change can affect who takes part in a live drive, or what they are shown.
// An id that does not apply is uuid.Nil.
type Change struct {
	UserID  uuid.UUID
	GroupID uuid.UUID
	EventID uuid.UUID
}

// ChangeFeed delivers each Change to its subscribers, so that features need not import each other.
type ChangeFeed struct {
	subscribers []func(ctx context.Context, change Change)
}

// Subscribe adds a subscriber. It must be called before the server accepts requests.
func (f *ChangeFeed) Subscribe(subscriber func(ctx context.Context, change Change)) {
	f.subscribers = append(f.subscribers, subscriber)
}

// Publish calls the subscribers synchronously. Call it after the change is committed.
func (f *ChangeFeed) Publish(ctx context.Context, change Change) {
	// A committed change must take effect even if its request was cancelled.
	ctx = context.WithoutCancel(ctx)
	for _, subscriber := range f.subscribers {
		subscriber(ctx, change)
	}
}
