package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/mail"
	"camber/server/internal/ratelimit"
)

const (
	resetCodeCount       = 1_000_000
	resetCodeLifetime    = 15 * time.Minute
	maxResetAttemptCount = 5

	resetMailText = `Your Camber code is %s

Enter it in the app within %.0f minutes to choose a new password.

If you didn't ask for this, ignore this e-mail. Your password stays as it is.
`
)

var errInvalidResetCode = apperror.New(apperror.Invalid, "invalid_reset_code", "code is incorrect, expired or used").WithField("code")

// RequestPasswordReset mails a new code if the address is registered, and succeeds either way.
func (s *Service) RequestPasswordReset(ctx context.Context, input apimodel.PasswordResetRequest) error {
	email, err := normalizeEmail(input.Email)
	if err != nil {
		return err
	}
	if err := s.rateLimiter.TakeToken(ratelimit.ResetPerEmail, email); err != nil {
		return err
	}
	user, err := s.db.GetUserByEmail(ctx, email)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get user by email: %w", err)
	}
	codeNumber, err := rand.Int(rand.Reader, big.NewInt(resetCodeCount))
	if err != nil {
		return fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%06d", codeNumber)
	return s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		err := queries.ReplacePasswordResetCode(ctx, database.ReplacePasswordResetCodeParams{
			UserID: user.ID, CodeHash: hashSecret(code), ExpiresAt: s.clock.Now().Add(resetCodeLifetime),
		})
		if err != nil {
			return fmt.Errorf("store reset code of user %s: %w", user.ID, err)
		}
		return mail.Enqueue(ctx, queries, &user.ID, mail.Message{
			To: email, Subject: "Reset your Camber password", Text: fmt.Sprintf(resetMailText, code, resetCodeLifetime.Minutes()),
		})
	})
}

// ConfirmPasswordReset sets the password, revokes every token of the account and returns a new one.
func (s *Service) ConfirmPasswordReset(ctx context.Context, input apimodel.PasswordResetConfirmation) (apimodel.Authentication, error) {
	email, err := normalizeEmail(input.Email)
	if err != nil {
		return apimodel.Authentication{}, err
	}
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return apimodel.Authentication{}, err
	}
	// The attempt is counted outside the transaction, which an incorrect code rolls back.
	userID, err := s.db.CountPasswordResetAttempt(ctx, database.CountPasswordResetAttemptParams{
		Email: email, MaxAttemptCount: maxResetAttemptCount, Now: s.clock.Now(),
	})
	if database.IsNoRows(err) {
		return apimodel.Authentication{}, errInvalidResetCode
	}
	if err != nil {
		return apimodel.Authentication{}, fmt.Errorf("count reset attempt: %w", err)
	}
	authentication, err := s.replacePassword(ctx, userID, strings.TrimSpace(input.Code), passwordHash)
	if err != nil {
		return apimodel.Authentication{}, err
	}
	s.changes.Publish(ctx, broadcast.Change{UserID: userID})
	return authentication, nil
}

func (s *Service) replacePassword(ctx context.Context, userID uuid.UUID, code, passwordHash string) (apimodel.Authentication, error) {
	var authentication apimodel.Authentication
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		rowCount, err := queries.ConsumePasswordResetCode(ctx, database.ConsumePasswordResetCodeParams{UserID: userID, CodeHash: hashSecret(code)})
		if err != nil {
			return fmt.Errorf("consume reset code of user %s: %w", userID, err)
		}
		if rowCount == 0 {
			return errInvalidResetCode
		}
		user, err := queries.ResetUserPassword(ctx, database.ResetUserPasswordParams{ID: userID, PasswordHash: passwordHash})
		if err != nil {
			return fmt.Errorf("set password of user %s: %w", userID, err)
		}
		if err := queries.DeleteUserAuthTokens(ctx, userID); err != nil {
			return fmt.Errorf("revoke tokens of user %s: %w", userID, err)
		}
		authentication, err = s.issueAuthToken(ctx, queries, user)
		return err
	})
	return authentication, err
}
