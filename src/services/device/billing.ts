export type BillingService = object;

export const unavailableBilling: BillingService = {};
