package billing

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
)

const verificationTimeout = 10 * time.Second

// ErrInvalidReceipt is a PurchaseVerifier's answer to a receipt that the store did not issue or has revoked.
var ErrInvalidReceipt = apperror.New(apperror.Unprocessable, "invalid_receipt", "no store confirms the receipt")

// Purchase is the current state of a subscription in a store.
type Purchase struct {
	// ID is unique across stores and stays the same when the subscription renews.
	ID        string
	PlanID    string
	ExpiresAt time.Time
}

// PurchaseVerifier checks a receipt with the store that issued it.
type PurchaseVerifier interface {
	// VerifyReceipt returns ErrInvalidReceipt for a refusal. Any other error means that the store did not answer.
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

// SubmitReceipt applies the purchase that receipt proves to userID. A purchase serves one account.
func (s *Service) SubmitReceipt(ctx context.Context, userID uuid.UUID, receipt string) (apimodel.Subscription, error) {
	if err := s.applyReceipt(ctx, userID, receipt); err != nil {
		return apimodel.Subscription{}, err
	}
	return s.GetSubscription(ctx, userID)
}

func (s *Service) applyReceipt(ctx context.Context, userID uuid.UUID, receipt string) error {
	purchase, err := s.verifyReceipt(ctx, receipt)
	if err != nil {
		return err
	}
	return changeEntitlements(ctx, s.db, userID, func(queries *database.Queries) error {
		if !purchase.ExpiresAt.After(s.clock.Now()) {
			return queries.DeleteEntitlement(ctx, database.DeleteEntitlementParams{UserID: userID, PurchaseID: &purchase.ID})
		}
		rowCount, err := queries.SavePurchaseEntitlement(ctx, database.SavePurchaseEntitlementParams{
			UserID: userID, PurchaseID: &purchase.ID, PlanID: &purchase.PlanID, Receipt: &receipt, ExpiresAt: &purchase.ExpiresAt,
		})
		if err == nil && rowCount == 0 {
			return apperror.New(apperror.Conflict, "purchase_in_use", "the receipt's purchase belongs to another account")
		}
		return err
	})
}

func (s *Service) verifyReceipt(ctx context.Context, receipt string) (Purchase, error) {
	if s.verifier == nil {
		return Purchase{}, ErrInvalidReceipt
	}
	ctx, cancel := context.WithTimeout(ctx, verificationTimeout)
	defer cancel()
	purchase, err := s.verifier.VerifyReceipt(ctx, receipt)
	if err != nil && !errors.Is(err, ErrInvalidReceipt) {
		return Purchase{}, errors.Join(apperror.New(apperror.Unavailable, "store_unavailable", "the store did not answer"), err)
	}
	return purchase, err
}
