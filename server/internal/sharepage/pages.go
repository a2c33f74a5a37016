// Package sharepage serves the HTML pages that links open without the app.
package sharepage

import (
	"context"
	"embed"
	"log/slog"
	"net/http"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"camber/server/internal/apperror"
	"camber/server/internal/config"
	"camber/server/internal/database"
	"camber/server/internal/feature"
	"camber/server/internal/notification"
)

//go:embed static
var staticFiles embed.FS

// The app chooses from the same covers, in this order, by the same rule.
var defaultCoverNames = []string{"alpine", "dawn", "dusk", "forest", "night"}

type pages struct {
	config       config.Server
	db           *database.DB
	clock        clockwork.Clock
	logger       *slog.Logger
	confirmEmail func(ctx context.Context, token string) error
}

// RegisterPages adds the pages to mux. confirmEmail confirms the address that its token was mailed to.
func RegisterPages(mux *http.ServeMux, dependencies feature.Dependencies, confirmEmail func(ctx context.Context, token string) error) {
	p := &pages{
		config: dependencies.Config, db: dependencies.DB, clock: dependencies.Clock, logger: dependencies.Logger, confirmEmail: confirmEmail,
	}
	p.handle(mux, "GET /{$}", buildHomePage)
	p.handle(mux, "GET /g/{id}", p.buildGroupPage)
	p.handle(mux, "GET /u/{id}", p.buildProfilePage)
	p.handle(mux, "GET /c/{id}", p.buildCarPage)
	p.handle(mux, "GET /confirm-email/{token}", p.buildEmailConfirmationPage)
	p.handle(mux, "GET "+notification.OptOutPathPrefix+"{id}", buildOptOutFormPage)
	p.handle(mux, "POST "+notification.OptOutPathPrefix+"{id}", p.buildOptOutResultPage)
	p.registerEventPages(mux)
	p.registerLegalPages(mux)
	p.registerAppLinkFiles(mux)
	mux.HandleFunc("GET /static/", serveStaticFile)
}

func serveStaticFile(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Cache-Control", "public, max-age=3600")
	http.ServeFileFS(w, r, staticFiles, r.URL.Path)
}

func buildHomePage(*http.Request) (page, error) {
	return page{
		Template:    "message.html",
		Title:       "Great roads are better together",
		Description: "Plan a drive with your club, find the curviest way there and keep every car in sight.",
		AppPath:     "groups",
	}, nil
}

// parseID returns the path parameter id, or a NotFound error if it is not a UUID.
func parseID(r *http.Request) (uuid.UUID, error) {
	id, err := uuid.Parse(r.PathValue("id"))
	if err != nil {
		return uuid.Nil, apperror.New(apperror.NotFound, "not_found", "path parameter id is not a UUID")
	}
	return id, nil
}

// getCoverURL returns coverURL, or the default cover of id if it is nil.
func getCoverURL(id uuid.UUID, coverURL *string) string {
	if coverURL != nil {
		return *coverURL
	}
	return "/static/covers/" + chooseByID(id, defaultCoverNames) + ".jpg"
}

func chooseByID(id uuid.UUID, options []string) string {
	return options[int(id[len(id)-1])%len(options)]
}
