package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"camber/server/internal/database"
)

// storeOutageGracePeriod is how long an expired purchase keeps Pro while its renewal cannot be checked.
const storeOutageGracePeriod = 72 * time.Hour

func (s *Service) resolveExpiredEntitlements(ctx context.Context) error {
	entitlements, err := s.db.ListExpiredEntitlements(ctx, s.clock.Now())
	if err != nil {
		return fmt.Errorf("list expired entitlements: %w", err)
	}
	for _, entitlement := range entitlements {
		err = errors.Join(err, s.resolveExpiredEntitlement(ctx, entitlement))
	}
	return err
}

// resolveExpiredEntitlement extends entitlement if the store has renewed it, and deletes it otherwise.
func (s *Service) resolveExpiredEntitlement(ctx context.Context, entitlement database.ProEntitlement) error {
	if entitlement.Receipt != nil {
		err := s.applyReceipt(ctx, entitlement.UserID, *entitlement.Receipt)
		if err == nil {
			return nil
		}
		if !errors.Is(err, ErrInvalidReceipt) && s.clock.Since(*entitlement.ExpiresAt) < storeOutageGracePeriod {
			return err
		}
	}
	return changeEntitlements(ctx, s.db, entitlement.UserID, func(queries *database.Queries) error {
		return queries.DeleteExpiredEntitlement(ctx, database.DeleteExpiredEntitlementParams{ID: entitlement.ID, Now: s.clock.Now()})
	})
}
