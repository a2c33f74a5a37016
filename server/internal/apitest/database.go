package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"camber/server/internal/database"
	"camber/server/migrations"
)

// NewDatabase returns a migrated database on the PostgreSQL server at DATABASE_URL, which is dropped when t ends.
func NewDatabase(t testing.TB) *database.DB {
	t.Helper()
	databaseName := "camber_test_" + strings.ToLower(rand.Text())
	admin := connectAsAdmin(t)
	_, err := admin.Exec(t.Context(), fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s", databaseName, ensureTemplate(t, admin)))
	require.NoError(t, err)
	db, err := database.OpenConfig(t.Context(), buildPoolConfig(t, databaseName))
	require.NoError(t, err)
	t.Cleanup(func() {
		db.Close()
		_, err := admin.Exec(context.Background(), fmt.Sprintf("DROP DATABASE %s WITH (FORCE)", databaseName))
		require.NoError(t, err)
	})
	return db
}

func buildPoolConfig(t testing.TB, databaseName string) *pgxpool.Config {
	poolConfig, err := pgxpool.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://"))
	require.NoError(t, err)
	poolConfig.ConnConfig.Database = databaseName
	return poolConfig
}

func connectAsAdmin(t testing.TB) *pgx.Conn {
	admin, err := pgx.ConnectConfig(t.Context(), buildPoolConfig(t, "postgres").ConnConfig)
	require.NoError(t, err, "tests need a running PostgreSQL server: start it or set DATABASE_URL")
	t.Cleanup(func() { require.NoError(t, admin.Close(context.Background())) })
	return admin
}

// ensureTemplate returns the name of a database with the current migrations, which all test processes share.
func ensureTemplate(t testing.TB, admin *pgx.Conn) string {
	templateName := "camber_template_" + hashMigrations(t)
	execute := func(statement string) {
		_, err := admin.Exec(t.Context(), statement)
		require.NoError(t, err)
	}
	execute("SELECT pg_advisory_lock(hashtext('camber_template'))")
	defer execute("SELECT pg_advisory_unlock(hashtext('camber_template'))")

	var exists bool
	require.NoError(t, admin.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", templateName).Scan(&exists))
	if exists {
		return templateName
	}
	// The template gets its name last, so a failed migration leaves no incomplete template.
	execute("DROP DATABASE IF EXISTS camber_template_incomplete")
	execute("CREATE DATABASE camber_template_incomplete")
	db, err := database.OpenConfig(t.Context(), buildPoolConfig(t, "camber_template_incomplete"))
	require.NoError(t, err)
	err = db.Migrate(t.Context())
	db.Close()
	require.NoError(t, err)
	execute("ALTER DATABASE camber_template_incomplete RENAME TO " + templateName)
	return templateName
}

func hashMigrations(t testing.TB) string {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		hash.Write(content)
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil))
}
