// Package database holds the PostgreSQL pool, the transaction helper and the generated queries.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"

	"camber/server/migrations"
)

const defaultConnectTimeout = 5 * time.Second

// DB runs the generated queries on a connection pool.
type DB struct {
	*Queries
	Pool *pgxpool.Pool
}

// Open connects to the database at databaseURL.
func Open(ctx context.Context, databaseURL string) (*DB, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return OpenConfig(ctx, poolConfig)
}

// OpenConfig connects to the database that poolConfig describes.
func OpenConfig(ctx context.Context, poolConfig *pgxpool.Config) (*DB, error) {
	if poolConfig.ConnConfig.ConnectTimeout == 0 {
		poolConfig.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	poolConfig.AfterConnect = func(ctx context.Context, conn *pgx.Conn) error {
		// Compiling a query or starting parallel workers takes longer than any of these queries runs.
		_, err := conn.Exec(ctx, "SET jit = off; SET max_parallel_workers_per_gather = 0")
		return err
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return &DB{Queries: New(pool), Pool: pool}, nil
}

// Close closes the connection pool.
func (db *DB) Close() {
	db.Pool.Close()
}

// Migrate applies the pending migrations.
func (db *DB) Migrate(ctx context.Context) error {
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(db.Pool), migrations.Files)
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	_, err = provider.Up(ctx)
	if err := errors.Join(err, provider.Close()); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// RunTransaction commits if operation returns nil and rolls back otherwise. operation must use only the queries that
// it is given: waiting for a second pooled connection can deadlock under load.
func (db *DB) RunTransaction(ctx context.Context, operation func(queries *Queries) error) error {
	return pgx.BeginFunc(ctx, db.Pool, func(tx pgx.Tx) error {
		return operation(db.WithTx(tx))
	})
}
