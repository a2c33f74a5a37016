package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"camber/server/internal/app"
	"camber/server/internal/config"
	"camber/server/internal/database"
	"camber/server/internal/mail"
	"camber/server/internal/roadgraph"
)

func runServe(ctx context.Context, _ []string) error {
	serverConfig, serverErr := config.ParseServer(env.ToMap(os.Environ()))
	smtpConfig, smtpErr := env.ParseAs[config.SMTP]()
	if err := errors.Join(serverErr, smtpErr); err != nil {
		return err
	}
	mailSender, err := mail.NewSMTPSender(smtpConfig)
	if err != nil {
		return err
	}
	var roadGraph *roadgraph.Graph
	if serverConfig.RoadGraphPath != "" {
		if roadGraph, err = roadgraph.Load(serverConfig.RoadGraphPath); err != nil {
			return err
		}
	}
	db, err := database.Open(ctx, serverConfig.DatabaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	application, err := app.New(app.Options{
		Config:              serverConfig,
		DB:                  db,
		Clock:               clockwork.NewRealClock(),
		Logger:              slog.New(slog.NewJSONHandler(os.Stderr, nil)),
		MailSender:          mailSender,
		RoadGraph:           roadGraph,
		PasswordHashCost:    bcrypt.DefaultCost,
		RateLimitMultiplier: 1,
	})
	if err != nil {
		return err
	}
	return application.Serve(ctx, serverConfig.ListenAddress)
}
