package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/felixge/httpsnoop"
	"github.com/google/uuid"
)

type requestErrorKey struct{}

// logRequests logs one line per request. It logs the route pattern, because URLs contain tokens and coordinates,
// and the error of a 5xx response only, because other errors can quote the request.
func logRequests(logger *slog.Logger, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestID := uuid.NewString()
		w.Header().Set("X-Request-Id", requestID)
		w.Header().Set("X-Content-Type-Options", "nosniff")
		var requestErr error
		r = r.WithContext(context.WithValue(r.Context(), requestErrorKey{}, &requestErr))

		metrics := httpsnoop.CaptureMetrics(next, w, r)

		attributes := []any{"requestId", requestID, "route", r.Pattern, "status", metrics.Code, "durationMs", metrics.Duration.Milliseconds()}
		if metrics.Code >= http.StatusInternalServerError && r.Context().Err() == nil {
			logger.ErrorContext(r.Context(), "request failed", append(attributes, "error", requestErr)...)
			return
		}
		logger.InfoContext(r.Context(), "request", attributes...)
	})
}

// recordError attaches err to the request's log line.
func recordError(ctx context.Context, err error) {
	if requestErr, ok := ctx.Value(requestErrorKey{}).(*error); ok {
		*requestErr = err
	}
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
