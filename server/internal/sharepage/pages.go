// Package sharepage serves the HTML pages that links open without the app.
package sharepage

import (
	"context"
	"net/http"

	"camber/server/internal/feature"
)

// RegisterPages adds the pages to mux. confirmEmail confirms the address that its token was mailed to.
func RegisterPages(_ *http.ServeMux, _ feature.Dependencies, _ func(ctx context.Context, token string) error) {
}
