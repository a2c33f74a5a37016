package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"camber/server/internal/database"
)

// prepareDatabase opens and migrates the database at DATABASE_URL, and creates it if it is missing.
// With SCRATCH_DATABASE_SUFFIX it uses camber_scratch_<suffix> on the same server instead, and empties it first
// unless KEEP_SCRATCH_DATABASE is set.
func prepareDatabase(ctx context.Context, environment map[string]string) (*database.DB, error) {
	poolConfig, err := pgxpool.ParseConfig(environment["DATABASE_URL"])
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	scratchSuffix := environment["SCRATCH_DATABASE_SUFFIX"]
	isScratch := scratchSuffix != ""
	if isScratch {
		poolConfig.ConnConfig.Database = "camber_scratch_" + scratchSuffix
	}
	if err := ensureDatabase(ctx, poolConfig.ConnConfig, isScratch && environment["KEEP_SCRATCH_DATABASE"] == ""); err != nil {
		return nil, fmt.Errorf("PostgreSQL is not usable. Start it, or set DATABASE_URL to a server and a role that may create databases.\n%w", err)
	}
	db, err := database.OpenConfig(ctx, poolConfig)
	if err != nil {
		return nil, err
	}
	if err := db.Migrate(ctx); err != nil {
		db.Close()
		return nil, err
	}
	return db, nil
}

func ensureDatabase(ctx context.Context, connConfig *pgx.ConnConfig, shouldRecreate bool) error {
	adminConfig := connConfig.Copy()
	adminConfig.Database = "postgres"
	admin, err := pgx.ConnectConfig(ctx, adminConfig)
	if err != nil {
		return err
	}
	defer admin.Close(ctx)

	quotedName := pgx.Identifier{connConfig.Database}.Sanitize()
	if shouldRecreate {
		if _, err := admin.Exec(ctx, "DROP DATABASE IF EXISTS "+quotedName+" WITH (FORCE)"); err != nil {
			return err
		}
	}
	var exists bool
	err = admin.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", connConfig.Database).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = admin.Exec(ctx, "CREATE DATABASE "+quotedName)
	return err
}
