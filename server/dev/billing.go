package main

import (
	"context"
	"encoding/json"

	"camber/server/internal/billing"
)

// fakePurchaseVerifier accepts the receipts of the app's fake billing service, which are a Purchase as JSON.
type fakePurchaseVerifier struct{}

func (fakePurchaseVerifier) VerifyReceipt(_ context.Context, receipt string) (billing.Purchase, error) {
	var purchase billing.Purchase
	if err := json.Unmarshal([]byte(receipt), &purchase); err != nil || purchase.ID == "" {
		return billing.Purchase{}, billing.ErrInvalidReceipt
	}
	return purchase, nil
}
