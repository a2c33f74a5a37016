package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"time"

	"camber/server/internal/billing"
)

const maxGrantDayCount = 36500

func runGrantPro(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("grant-pro", flag.ExitOnError)
	dayCount := flags.Int("days", 0, "end the grant after this many days; 0 means never")
	shouldRevoke := flags.Bool("revoke", false, "end the account's grant; a purchase stays in force")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if flags.NArg() != 1 {
		return errors.New("usage: camber grant-pro [-days N | -revoke] EMAIL")
	}
	if *dayCount < 0 || *dayCount > maxGrantDayCount {
		return fmt.Errorf("-days is %d, expected 0 to %d", *dayCount, maxGrantDayCount)
	}

	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	email := flags.Arg(0)
	user, err := findUserByEmail(ctx, db, email)
	if err != nil {
		return err
	}

	switch {
	case *shouldRevoke:
		err = billing.RevokeGrant(ctx, db, user.ID)
	case *dayCount == 0:
		err = billing.GrantPro(ctx, db, user.ID, nil)
	default:
		err = billing.GrantPro(ctx, db, user.ID, new(time.Now().AddDate(0, 0, *dayCount)))
	}
	if err != nil {
		return err
	}
	if user, err = db.GetUser(ctx, user.ID); err != nil {
		return fmt.Errorf("get user %q: %w", email, err)
	}
	fmt.Printf("%s: isPro=%t\n", user.Email, user.IsPro)
	return nil
}
