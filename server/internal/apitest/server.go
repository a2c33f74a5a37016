// Package apitest runs the whole server for a test, on its own database and with an injected clock.
package apitest

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"camber/server/internal/app"
	"camber/server/internal/config"
	"camber/server/internal/database"
)

// PublicBaseURL is the base of the links that a test server writes into mail and pages.
const PublicBaseURL = "https://camber.example"

// StartTime is the initial time of every test server's clock, a Wednesday.
var StartTime = time.Date(2027, time.March, 10, 12, 0, 0, 0, time.UTC)

// Server is a running test server. Its background jobs run only through RunJobs.
type Server struct {
	URL     string
	DB      *database.DB
	Clock   *clockwork.FakeClock
	Mail    *FakeMailSender
	Options app.Options
	App     *app.App

	httpClient *http.Client
}

// NewServer starts a server that stops when t ends. Each of overrides can change its options.
func NewServer(t testing.TB, overrides ...func(options *app.Options)) *Server {
	t.Helper()
	server := &Server{DB: NewDatabase(t), Clock: clockwork.NewFakeClockAt(StartTime), Mail: &FakeMailSender{}}
	serverConfig, err := config.ParseServer(map[string]string{
		"DATABASE_URL":    "postgres://",
		"PUBLIC_BASE_URL": PublicBaseURL,
		"MEDIA_DIRECTORY": t.TempDir(),
		"OPERATOR_EMAIL":  "operator@camber.example",
	})
	require.NoError(t, err)
	server.Options = app.Options{
		Config:              serverConfig,
		DB:                  server.DB,
		Clock:               server.Clock,
		Logger:              slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		MailSender:          server.Mail,
		PasswordHashCost:    bcrypt.MinCost,
		RateLimitMultiplier: 1,
	}
	for _, override := range overrides {
		override(&server.Options)
	}
	server.Restart(t)
	return server
}

// Restart directs all clients to a new instance on the same database, which has none of the in-memory state.
func (s *Server) Restart(t testing.TB) {
	t.Helper()
	if s.App != nil {
		s.App.CloseSockets()
	}
	application, err := app.New(s.Options)
	require.NoError(t, err)
	httpServer := httptest.NewServer(application.Handler)
	t.Cleanup(httpServer.Close)
	t.Cleanup(application.CloseSockets)
	s.App, s.URL, s.httpClient = application, httpServer.URL, httpServer.Client()
}

// RunJobs runs every background job once, mail delivery included.
func (s *Server) RunJobs(t testing.TB) {
	t.Helper()
	require.NoError(t, s.App.Jobs.RunOnce(t.Context()))
}
