export interface BillingPlan {
  id: string;
  period: 'year' | 'month';
  /** Formatted by the store, in the user's currency. */
  price: string;
}

/** 'pending' waits for something outside the app, such as a parent's approval or a bank transfer. */
export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'pending' | 'cancelled' };

/** An app store's billing. Only the server turns a receipt into Pro. */
export interface BillingService {
  /** The first plan is preselected. */
  getPlans(): Promise<BillingPlan[]>;
  /** Rejects if the payment fails. */
  purchase(planId: string): Promise<PurchaseResult>;
  /** Resolves with the receipt of the store account's active subscription, or null. It also runs without a tap. */
  restore(): Promise<string | null>;
  /** Whether the store account has an active subscription. */
  isPro(): Promise<boolean>;
}

/** The service of a build without a store adapter. */
export const unavailableBilling: BillingService = {
  getPlans: () => Promise.resolve([]),
  purchase: (planId) => Promise.reject(new Error(`planId "${planId}" is not offered in this build`)),
  restore: () => Promise.resolve(null),
  isPro: () => Promise.resolve(false),
};
