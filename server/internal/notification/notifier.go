// Package notification writes inbox entries and their mail in the transaction of their cause.
package notification

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
	"camber/server/internal/feature"
	"camber/server/internal/mail"
)

// OptOutPathPrefix and a user's opt-out token form the path of the page that turns notification mail off.
const OptOutPathPrefix = "/email-opt-out/"

// Notification is one occurrence to report. Its texts are stored for the recipients, so they must not name a user.
type Notification struct {
	Kind         apimodel.NotificationKind
	RecipientIDs []uuid.UUID
	// ActorID is the user who caused it, who is not notified.
	ActorID *uuid.UUID
	GroupID *uuid.UUID
	EventID *uuid.UUID
	// CommentID is the actor's comment that Detail quotes. Deleting the comment deletes the notification.
	CommentID *uuid.UUID
	// Subject is the event title or the group name.
	Subject string
	Detail  string
	// Mail is nil for a notification that goes only to the inbox.
	Mail *Mail
}

// Mail is the e-mail form of a Notification. Send appends the event or group link and the opt-out link to Text.
type Mail struct {
	Subject    string
	Text       string
	Attachment *mail.Attachment
}

// Notifier sends notifications.
type Notifier struct {
	clock         clockwork.Clock
	publicBaseURL string
}

// NewNotifier returns a Notifier.
func NewNotifier(dependencies feature.Dependencies) *Notifier {
	return &Notifier{clock: dependencies.Clock, publicBaseURL: dependencies.Config.PublicBaseURL}
}

// Send adds notification to each recipient's inbox, and mails those who have a confirmed address and accept mail.
func (n *Notifier) Send(ctx context.Context, queries *database.Queries, notification Notification) error {
	mailRecipients, err := queries.CreateNotifications(ctx, database.CreateNotificationsParams{
		RecipientIds: notification.RecipientIDs,
		Kind:         string(notification.Kind),
		ActorID:      notification.ActorID,
		GroupID:      notification.GroupID,
		EventID:      notification.EventID,
		CommentID:    notification.CommentID,
		Subject:      notification.Subject,
		Detail:       notification.Detail,
		CreatedAt:    n.clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("create %s notifications: %w", notification.Kind, err)
	}
	if notification.Mail == nil {
		return nil
	}
	messagesByUserID := make(map[uuid.UUID]mail.Message, len(mailRecipients))
	for _, recipient := range mailRecipients {
		messagesByUserID[recipient.ID] = n.buildMessage(notification, recipient)
	}
	return mail.EnqueueBatch(ctx, queries, messagesByUserID)
}

func (n *Notifier) buildMessage(notification Notification, recipient database.CreateNotificationsRow) mail.Message {
	paragraphs := []string{strings.TrimSpace(notification.Mail.Text)}
	switch {
	case notification.EventID != nil:
		paragraphs = append(paragraphs, fmt.Sprintf("See the event: %s/e/%s", n.publicBaseURL, notification.EventID))
	case notification.GroupID != nil:
		paragraphs = append(paragraphs, fmt.Sprintf("See the group: %s/g/%s", n.publicBaseURL, notification.GroupID))
	}
	optOutURL := n.publicBaseURL + OptOutPathPrefix + recipient.EmailOptOutToken.String()
	paragraphs = append(paragraphs, "-- \nCamber e-mails you when your plans change. Turn these e-mails off:\n"+optOutURL+"\n")
	return mail.Message{
		To:             recipient.Email,
		Subject:        notification.Mail.Subject,
		Text:           strings.Join(paragraphs, "\n\n"),
		Attachment:     notification.Mail.Attachment,
		UnsubscribeURL: optOutURL,
	}
}
