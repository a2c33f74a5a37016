// Package usertext normalizes text that users type.
package usertext

import (
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"camber/server/internal/apperror"
)

// CollapseSpaces removes outer white space and replaces each inner run of it with one space.
func CollapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// FoldCase returns the form of text that is equal for spellings that differ only in case or Unicode composition.
func FoldCase(text string) string {
	return cases.Fold().String(norm.NFKC.String(text))
}

// TrimRequired returns text without outer white space, or an error on fieldName if nothing remains.
func TrimRequired(text, fieldName string) (string, error) {
	trimmed := strings.TrimSpace(text)
	if trimmed == "" {
		return "", apperror.New(apperror.Invalid, "required", "%s is blank", fieldName).WithField(fieldName)
	}
	return trimmed, nil
}

// TrimOptional returns text without outer white space, or nil if nothing remains.
func TrimOptional(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}
