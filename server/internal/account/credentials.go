package account

import (
	"crypto/sha256"
	"fmt"
	"net/mail"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"camber/server/internal/apperror"
)

// maxPasswordBytes is bcrypt's input limit.
const maxPasswordBytes = 72

func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") {
		return "", apperror.New(apperror.Invalid, "invalid_email", "email is not an e-mail address").WithField("email")
	}
	return email, nil
}

func (s *Service) hashPassword(password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.New(apperror.Invalid, "too_long", "password exceeds %d bytes", maxPasswordBytes).WithField("password")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.passwordHashCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func matchesPassword(passwordHash, password string) bool {
	// bcrypt truncates when it compares, so a longer password with the right prefix would match.
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}

// hashSecret returns the stored form of a token or reset code.
func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
