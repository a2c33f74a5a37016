package account

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/mail"
)

const confirmationMailText = `Welcome to Camber!

Confirm your address and we'll e-mail you when a drive you're going to is changed or cancelled:

%s/confirm-email/%s

If you didn't create this account, ignore this e-mail.
`

// SendEmailConfirmation mails a new confirmation link unless the address is already confirmed.
func (s *Service) SendEmailConfirmation(ctx context.Context, userID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		user, err := queries.GetUser(ctx, userID)
		if err != nil {
			return fmt.Errorf("get user %s: %w", userID, err)
		}
		if user.IsEmailConfirmed {
			return nil
		}
		return s.enqueueEmailConfirmation(ctx, queries, user)
	})
}

// ConfirmEmail marks the address that token was mailed to as confirmed.
func (s *Service) ConfirmEmail(ctx context.Context, token string) error {
	rowCount, err := s.db.ConfirmEmail(ctx, hashSecret(token))
	if err != nil {
		return fmt.Errorf("confirm email: %w", err)
	}
	if rowCount == 0 {
		return apperror.New(apperror.NotFound, "not_found", "confirmation token is unknown or replaced")
	}
	return nil
}

func (s *Service) enqueueEmailConfirmation(ctx context.Context, queries *database.Queries, user database.User) error {
	token := rand.Text()
	err := queries.SetEmailConfirmationToken(ctx, database.SetEmailConfirmationTokenParams{ID: user.ID, EmailConfirmationTokenHash: hashSecret(token)})
	if err != nil {
		return fmt.Errorf("store confirmation token of user %s: %w", user.ID, err)
	}
	return mail.Enqueue(ctx, queries, &user.ID, mail.Message{
		To: user.Email, Subject: "Confirm your e-mail for Camber", Text: fmt.Sprintf(confirmationMailText, s.publicBaseURL, token),
	})
}
