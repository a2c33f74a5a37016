package account

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/ratelimit"
)

var errInvalidCredentials = apperror.New(apperror.Unauthenticated, "invalid_credentials", "email or password is incorrect")

// Caller identifies an authenticated request.
type Caller struct {
	UserID      uuid.UUID
	AuthTokenID uuid.UUID
}

// SignUp creates an account, queues its confirmation mail and returns its first token.
func (s *Service) SignUp(ctx context.Context, input apimodel.SignUpInput) (apimodel.Authentication, error) {
	var authentication apimodel.Authentication
	email, err := normalizeEmail(input.Email)
	if err != nil {
		return authentication, err
	}
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return authentication, err
	}
	err = s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		user, err := queries.CreateUser(ctx, database.CreateUserParams{Email: email, PasswordHash: passwordHash, CreatedAt: s.clock.Now()})
		if database.ViolatesConstraint(err, "users_email_key") {
			return apperror.New(apperror.Conflict, "email_taken", "email is already registered").WithField("email")
		}
		if err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		if err := s.enqueueEmailConfirmation(ctx, queries, user); err != nil {
			return err
		}
		authentication, err = s.issueAuthToken(ctx, queries, user)
		return err
	})
	return authentication, err
}

// SignIn returns a new token if the credentials are correct.
func (s *Service) SignIn(ctx context.Context, input apimodel.SignInInput) (apimodel.Authentication, error) {
	email, err := normalizeEmail(input.Email)
	if err != nil {
		return apimodel.Authentication{}, err
	}
	if err := s.rateLimiter.TakeToken(ratelimit.SignInPerEmail, email); err != nil {
		return apimodel.Authentication{}, err
	}
	user, err := s.db.GetUserByEmail(ctx, email)
	if database.IsNoRows(err) {
		// Hashing takes as long as comparing, so the response time does not reveal that the address is unknown.
		_, _ = s.hashPassword(input.Password)
		return apimodel.Authentication{}, errInvalidCredentials
	}
	if err != nil {
		return apimodel.Authentication{}, fmt.Errorf("get user by email: %w", err)
	}
	if !matchesPassword(user.PasswordHash, input.Password) {
		return apimodel.Authentication{}, errInvalidCredentials
	}
	return s.issueAuthToken(ctx, s.db.Queries, user)
}

// SignOut revokes the caller's token.
func (s *Service) SignOut(ctx context.Context, caller Caller) error {
	if err := s.db.DeleteAuthToken(ctx, caller.AuthTokenID); err != nil {
		return fmt.Errorf("delete auth token %s: %w", caller.AuthTokenID, err)
	}
	s.changes.Publish(ctx, broadcast.Change{UserID: caller.UserID})
	return nil
}

// AuthenticateToken returns the caller that token belongs to.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Caller, error) {
	authToken, err := s.db.GetAuthToken(ctx, hashSecret(token))
	if database.IsNoRows(err) {
		return Caller{}, apperror.New(apperror.Unauthenticated, "unauthenticated", "Bearer token is missing, unknown or revoked")
	}
	if err != nil {
		return Caller{}, fmt.Errorf("get auth token: %w", err)
	}
	return Caller{UserID: authToken.UserID, AuthTokenID: authToken.ID}, nil
}

func (s *Service) issueAuthToken(ctx context.Context, queries *database.Queries, user database.User) (apimodel.Authentication, error) {
	token := rand.Text()
	err := queries.CreateAuthToken(ctx, database.CreateAuthTokenParams{UserID: user.ID, TokenHash: hashSecret(token), CreatedAt: s.clock.Now()})
	if err != nil {
		return apimodel.Authentication{}, fmt.Errorf("create auth token for user %s: %w", user.ID, err)
	}
	return apimodel.Authentication{Token: token, User: convertUser(user)}, nil
}
