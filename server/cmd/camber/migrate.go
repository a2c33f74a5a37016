package main

import (
	"context"

	"github.com/caarlos0/env/v11"

	"camber/server/internal/config"
	"camber/server/internal/database"
)

func runMigrate(ctx context.Context, _ []string) error {
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	return db.Migrate(ctx)
}

func openDatabase(ctx context.Context) (*database.DB, error) {
	databaseConfig, err := env.ParseAs[config.Database]()
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, databaseConfig.DatabaseURL)
}
