// Package billing implements the Pro subscription. It is the only writer of users.is_pro.
package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

const expiryCheckInterval = time.Minute

// Service holds the rules for the Pro subscription.
type Service struct {
	db       *database.DB
	clock    clockwork.Clock
	verifier PurchaseVerifier
}

// NewService returns a Service. With a nil verifier it refuses every receipt.
func NewService(dependencies feature.Dependencies, verifier PurchaseVerifier) *Service {
	service := &Service{db: dependencies.DB, clock: dependencies.Clock, verifier: verifier}
	dependencies.Jobs.Register("renew or end expired Pro entitlements", expiryCheckInterval, service.resolveExpiredEntitlements)
	return service
}

// GetSubscription returns the Pro state of userID.
func (s *Service) GetSubscription(ctx context.Context, userID uuid.UUID) (apimodel.Subscription, error) {
	entitlement, err := s.db.GetLongestEntitlement(ctx, userID)
	if database.IsNoRows(err) {
		return apimodel.Subscription{}, nil
	}
	if err != nil {
		return apimodel.Subscription{}, fmt.Errorf("get entitlement of user %s: %w", userID, err)
	}
	return apimodel.Subscription{IsPro: true, PlanID: entitlement.PlanID, ExpiresAt: entitlement.ExpiresAt}, nil
}

// changeEntitlements runs change and updates users.is_pro in one transaction.
func changeEntitlements(ctx context.Context, db *database.DB, userID uuid.UUID, change func(queries *database.Queries) error) error {
	return db.RunTransaction(ctx, func(queries *database.Queries) error {
		if _, err := queries.LockUser(ctx, userID); err != nil {
			return fmt.Errorf("lock user %s: %w", userID, err)
		}
		if err := change(queries); err != nil {
			return fmt.Errorf("change entitlements of user %s: %w", userID, err)
		}
		return queries.SynchronizeUserIsPro(ctx, userID)
	})
}
