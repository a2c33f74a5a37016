package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"camber/server/internal/account"
	"camber/server/internal/broadcast"
	"camber/server/internal/config"
	"camber/server/internal/database"
	"camber/server/internal/feature"
	"camber/server/internal/media"
)

func runDeleteUser(ctx context.Context, arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("usage: camber delete-user EMAIL")
	}
	serverConfig, err := config.ParseServer(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	user, err := findUserByEmail(ctx, db, arguments[0])
	if err != nil {
		return err
	}
	dependencies := feature.Dependencies{Config: serverConfig, DB: db, Clock: clockwork.NewRealClock(), Changes: &broadcast.ChangeFeed{}}
	if dependencies.Media, err = media.NewStore(serverConfig.MediaDirectory, db, dependencies.Clock); err != nil {
		return err
	}
	if err := account.NewService(dependencies, bcrypt.DefaultCost).DeleteUser(ctx, user.ID); err != nil {
		return err
	}
	fmt.Printf("%s: deleted\n", user.Email)
	return nil
}

func findUserByEmail(ctx context.Context, db *database.DB, email string) (database.User, error) {
	user, err := db.GetUserByEmail(ctx, strings.ToLower(strings.TrimSpace(email)))
	if database.IsNoRows(err) {
		return user, fmt.Errorf("no account has the e-mail address %q", email)
	}
	return user, err
}
