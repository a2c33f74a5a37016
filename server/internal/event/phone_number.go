package event

import (
	"context"
	"regexp"
	"time"

	"camber/server/internal/apperror"
	"camber/server/internal/usertext"
)

const (
	phoneNumberRetention       = 48 * time.Hour
	phoneNumberCleanupInterval = time.Minute
)

var (
	// A number that is copied from a contacts app carries invisible direction marks.
	formatCharacterPattern = regexp.MustCompile(`\p{Cf}`)
	phoneNumberPattern     = regexp.MustCompile(`^\(?\+?([ ()./\p{Pd}]*\d){5,17}$`)
)

// normalizePhoneNumber keeps the grouping that the user typed. It returns "" for blank input.
func normalizePhoneNumber(input string) (string, error) {
	phoneNumber := usertext.CollapseSpaces(formatCharacterPattern.ReplaceAllString(input, ""))
	if phoneNumber != "" && !phoneNumberPattern.MatchString(phoneNumber) {
		return "", apperror.New(apperror.Invalid, "invalid_phone_number",
			"phoneNumber must be 5 to 17 digits with optional separators").WithField("phoneNumber")
	}
	return phoneNumber, nil
}

func (s *Service) deleteExpiredPhoneNumbers(ctx context.Context) error {
	return s.db.DeleteExpiredPhoneNumbers(ctx, s.clock.Now().Add(-phoneNumberRetention))
}
