package account

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/media"
	"camber/server/internal/timezone"
	"camber/server/internal/usertext"
	"camber/server/internal/xp"
)

const (
	minDisplayNameLength = 3
	maxDisplayNameLength = 30
)

// GetUser returns the account of userID.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (apimodel.User, error) {
	user, err := s.db.GetUser(ctx, userID)
	if err != nil {
		return apimodel.User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return convertUser(user), nil
}

// UpdateUser changes the fields that patch sets.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, patch apimodel.UserPatch) (apimodel.User, error) {
	var updatedUser database.User
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		user, err := queries.LockUser(ctx, userID)
		if err != nil {
			return fmt.Errorf("lock user %s: %w", userID, err)
		}
		if err := applyDisplayName(&user, patch.DisplayName); err != nil {
			return err
		}
		if err := applyAvatar(ctx, queries, &user, patch.AvatarURL); err != nil {
			return err
		}
		if err := applySettings(&user, patch); err != nil {
			return err
		}
		updatedUser, err = queries.UpdateUser(ctx, database.UpdateUserParams{
			ID: userID, DisplayName: user.DisplayName, FoldedDisplayName: user.FoldedDisplayName, AvatarURL: user.AvatarURL,
			Unit: user.Unit, TimeZone: user.TimeZone, GhostMode: user.GhostMode, EmailNoticesEnabled: user.EmailNoticesEnabled,
		})
		return err
	})
	if database.ViolatesConstraint(err, "users_folded_display_name_key") {
		return apimodel.User{}, apperror.New(apperror.Conflict, "display_name_taken", "displayName is in use").WithField("displayName")
	}
	if err != nil {
		return apimodel.User{}, err
	}
	s.changes.Publish(ctx, broadcast.Change{UserID: userID})
	return convertUser(updatedUser), nil
}

func applyDisplayName(user *database.User, input *string) error {
	if input == nil {
		return nil
	}
	displayName := usertext.CollapseSpaces(*input)
	if length := utf8.RuneCountInString(displayName); length < minDisplayNameLength || length > maxDisplayNameLength {
		return apperror.New(apperror.Invalid, "invalid_display_name", "displayName has %d characters, expected %d to %d",
			length, minDisplayNameLength, maxDisplayNameLength).WithField("displayName")
	}
	user.DisplayName = displayName
	user.FoldedDisplayName = new(usertext.FoldCase(displayName))
	return nil
}

func applyAvatar(ctx context.Context, queries *database.Queries, user *database.User, input nullable.Nullable[string]) error {
	if !input.IsSpecified() {
		return nil
	}
	if input.IsNull() {
		user.AvatarURL = nil
		return nil
	}
	user.AvatarURL = new(input.MustGet())
	return media.CheckOwnership(ctx, queries, user.ID, *user.AvatarURL, "avatarUrl")
}

func applySettings(user *database.User, patch apimodel.UserPatch) error {
	if patch.Unit != nil {
		user.Unit = string(*patch.Unit)
	}
	if patch.EmailNoticesEnabled != nil {
		user.EmailNoticesEnabled = *patch.EmailNoticesEnabled
	}
	if patch.TimeZone != nil {
		if _, err := timezone.Load(*patch.TimeZone); err != nil {
			return err
		}
		user.TimeZone = *patch.TimeZone
	}
	if patch.GhostMode != nil {
		// A hidden user whose Pro lapsed stays hidden, so only turning it on is gated.
		if *patch.GhostMode && !user.GhostMode && !user.IsPro {
			return apperror.New(apperror.ProRequired, "pro_required", "ghostMode needs Pro")
		}
		user.GhostMode = *patch.GhostMode
	}
	return nil
}

func convertUser(user database.User) apimodel.User {
	return apimodel.User{
		ID:                  user.ID,
		Email:               user.Email,
		IsEmailConfirmed:    user.IsEmailConfirmed,
		DisplayName:         user.DisplayName,
		AvatarURL:           user.AvatarURL,
		Unit:                apimodel.DistanceUnit(user.Unit),
		TimeZone:            user.TimeZone,
		Xp:                  user.Xp,
		Level:               xp.CalculateLevel(user.Xp),
		IsPro:               user.IsPro,
		GhostMode:           user.GhostMode,
		EmailNoticesEnabled: user.EmailNoticesEnabled,
		CreatedAt:           user.CreatedAt,
	}
}
