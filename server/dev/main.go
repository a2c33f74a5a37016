// Command dev is the development server: the production handler with local defaults, a mail sender that writes
// files, a fake purchase verifier and what the browser preview needs.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"camber/server/internal/app"
	"camber/server/internal/config"
)

const rateLimitMultiplier = 1000

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, readEnvironment())
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func readEnvironment() map[string]string {
	environment := map[string]string{
		"DATABASE_URL":    "postgres:///camber_dev",
		"PUBLIC_BASE_URL": "http://localhost:8080",
		"MEDIA_DIRECTORY": ".data/media",
		"MAIL_DIRECTORY":  ".data/mail",
		"OPERATOR_EMAIL":  "operator@camber.example",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return environment
}

func runServer(ctx context.Context, environment map[string]string) error {
	serverConfig, err := config.ParseServer(environment)
	if err != nil {
		return err
	}
	db, err := prepareDatabase(ctx, environment)
	if err != nil {
		return err
	}
	defer db.Close()
	roadGraph, basemapHandler, err := loadRegion(ctx, environment["ROAD_DATA_DIRECTORY"])
	if err != nil {
		return err
	}
	application, err := app.New(app.Options{
		Config:              serverConfig,
		DB:                  db,
		Clock:               clockwork.NewRealClock(),
		Logger:              slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		MailSender:          fileMailSender{directory: environment["MAIL_DIRECTORY"]},
		RoadGraph:           roadGraph,
		PurchaseVerifier:    fakePurchaseVerifier{},
		PasswordHashCost:    bcrypt.MinCost,
		RateLimitMultiplier: rateLimitMultiplier,
	})
	if err != nil {
		return err
	}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /runtime-stats", serveRuntimeStats)
	mux.Handle("/basemap/", basemapHandler)
	mux.Handle("/", moveSubprotocolToken(application.Handler))
	application.Handler = allowLoopbackOrigins(mux)
	return application.Serve(ctx, serverConfig.ListenAddress)
}
