// Package apperror defines the errors that the API reports to its callers.
package apperror

import (
	"errors"
	"fmt"
)

// Kind is the class of an Error. Each kind maps to one HTTP status.
type Kind int

// The kinds of Error.
const (
	Invalid Kind = iota
	Unauthenticated
	ProRequired
	Forbidden
	NotFound
	Conflict
	Gone
	TooLarge
	Unprocessable
	RateLimited
	Unavailable
	StorageFull
)

// Error is a failure with a stable code, which the app turns into the user's words.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	// FieldErrors holds an error code by request field name.
	FieldErrors map[string]string
}

// New returns an Error whose message is formatted as by fmt.Sprintf.
func New(kind Kind, code, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewNotFound returns the error for a resource that does not exist or that the caller may not see.
func NewNotFound(resourceName string, id any) *Error {
	return New(NotFound, "not_found", "%s %v not found", resourceName, id)
}

// HasKind reports whether err wraps an Error of the given kind.
func HasKind(err error, kind Kind) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Kind == kind
}

// WithField returns a copy of e that attributes its code to the request field fieldName.
func (e *Error) WithField(fieldName string) *Error {
	return &Error{Kind: e.Kind, Code: e.Code, Message: e.Message, FieldErrors: map[string]string{fieldName: e.Code}}
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}
