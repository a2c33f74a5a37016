// Package mail queues e-mail in the database and delivers it with retries.
package mail

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"camber/server/internal/database"
)

const (
	// DeliveryInterval is how often the queue is checked.
	DeliveryInterval = time.Second

	retryDelayStep = 15 * time.Second
	// With retryDelayStep this retries for about five days.
	maxAttemptCount = 240
)

// Attachment is a file in a Message.
type Attachment struct {
	FileName    string `json:"fileName"`
	ContentType string `json:"contentType"`
	Content     []byte `json:"content"`
}

// Message is a plain-text e-mail. Its JSON form is stored in outgoing_mails.message.
type Message struct {
	To         string      `json:"to"`
	Subject    string      `json:"subject"`
	Text       string      `json:"text"`
	Attachment *Attachment `json:"attachment,omitempty"`
	// UnsubscribeURL, if set, must accept an RFC 8058 one-click POST.
	UnsubscribeURL string `json:"unsubscribeUrl,omitempty"`
}

// Sender delivers a Message. Its errors are logged, so they must not contain the recipient's address.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Enqueue stores message in the transaction of queries. userID is nil for mail to the operator.
func Enqueue(ctx context.Context, queries *database.Queries, userID *uuid.UUID, message Message) error {
	encodedMessage, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode mail: %w", err)
	}
	return queries.CreateOutgoingMail(ctx, database.CreateOutgoingMailParams{UserID: userID, Message: encodedMessage})
}

// Dispatcher hands queued mail to a Sender.
type Dispatcher struct {
	DB     *database.DB
	Sender Sender
	Clock  clockwork.Clock
	Logger *slog.Logger
}

// DeliverDueMails sends the mails that are due and postpones those that fail.
func (d Dispatcher) DeliverDueMails(ctx context.Context) error {
	dueMails, err := d.DB.ListDueMails(ctx, d.Clock.Now())
	if err != nil {
		return fmt.Errorf("list due mails: %w", err)
	}
	for _, dueMail := range dueMails {
		if err := d.deliverMail(ctx, dueMail); err != nil {
			return fmt.Errorf("deliver mail %d: %w", dueMail.ID, err)
		}
	}
	return nil
}

func (d Dispatcher) deliverMail(ctx context.Context, dueMail database.OutgoingMail) error {
	var message Message
	if err := json.Unmarshal(dueMail.Message, &message); err != nil {
		return err
	}
	sendErr := d.Sender.Send(ctx, message)
	if sendErr == nil {
		return d.DB.DeleteOutgoingMail(ctx, dueMail.ID)
	}
	attemptCount := dueMail.AttemptCount + 1
	if attemptCount >= maxAttemptCount {
		d.Logger.ErrorContext(ctx, "mail dropped", "mailId", dueMail.ID, "attemptCount", attemptCount, "error", sendErr)
		return d.DB.DeleteOutgoingMail(ctx, dueMail.ID)
	}
	d.Logger.WarnContext(ctx, "mail postponed", "mailId", dueMail.ID, "attemptCount", attemptCount, "error", sendErr)
	return d.DB.PostponeOutgoingMail(ctx, database.PostponeOutgoingMailParams{
		ID:            dueMail.ID,
		NextAttemptAt: d.Clock.Now().Add(time.Duration(attemptCount) * retryDelayStep),
	})
}
