package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
)

var statusesByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.ProRequired:     http.StatusPaymentRequired,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.Gone:            http.StatusGone,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.Unprocessable:   http.StatusUnprocessableEntity,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
	apperror.StorageFull:     http.StatusInsufficientStorage,
}

// writeError is the only mapping from errors to HTTP responses.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	recordError(r.Context(), err)
	appError, isClassified := classifyError(err)
	if !isClassified {
		writeJSON(w, http.StatusInternalServerError, apimodel.Error{Code: "internal", Message: "internal server error"})
		return
	}
	writeJSON(w, statusesByKind[appError.Kind], apimodel.Error{Code: appError.Code, Message: appError.Message, FieldErrors: appError.FieldErrors})
}

func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	writeError(w, r, convertRequestError(err))
}

func classifyError(err error) (*apperror.Error, bool) {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.TooLarge, "body_too_large", "request body exceeds %d bytes", sizeError.Limit), true
	}
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError, true
	}
	switch {
	case database.IsInvalidValue(err):
		return apperror.New(apperror.Invalid, "invalid_value", "a value is out of range or contains a NUL character"), true
	case database.IsConcurrentChange(err):
		return apperror.New(apperror.Conflict, "concurrent_change", "another request changed the resource"), true
	case database.IsUnavailable(err), errors.Is(err, context.DeadlineExceeded), errors.Is(err, context.Canceled):
		return apperror.New(apperror.Unavailable, "unavailable", "the database is unreachable or the request timed out"), true
	}
	return nil, false
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// Encoding fails only when the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}
