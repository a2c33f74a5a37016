package httpapi

import "context"

func (h *handlers) GetSubscription(ctx context.Context, _ GetSubscriptionRequestObject) (GetSubscriptionResponseObject, error) {
	subscription, err := h.Billing.GetSubscription(ctx, getUserID(ctx))
	return GetSubscription200JSONResponse(subscription), err
}

func (h *handlers) SubmitReceipt(ctx context.Context, request SubmitReceiptRequestObject) (SubmitReceiptResponseObject, error) {
	subscription, err := h.Billing.SubmitReceipt(ctx, getUserID(ctx), request.Body.Receipt)
	return SubmitReceipt200JSONResponse(subscription), err
}
