import dayjs from 'dayjs';
import { applyReceipt } from '@/services/billing/purchases';
import type { CoreServices } from '@/services/coreServices';
import type { BillingPlan, BillingService, PurchaseResult } from '@/services/device/billing';
import { useAccountStore } from '@/store/account.store';
import { buildFakeReceipt } from './fakeReceipt';

const plans: BillingPlan[] = [
  { id: 'yearly', period: 'year', price: '€39.99' },
  { id: 'monthly', period: 'month', price: '€4.99' },
];

function getUserId(): string {
  return useAccountStore.getState().user?.id ?? '';
}

/** A store in which each Camber account has a store account of its own. */
class FakeBillingService implements BillingService {
  /** How purchases end. */
  purchaseStatus: PurchaseResult['status'] | 'failed' = 'purchased';
  plans = plans;
  private readonly receiptsByUserId = new Map<string, string>();

  async getPlans(): Promise<BillingPlan[]> {
    return this.plans;
  }

  async purchase(planId: string): Promise<PurchaseResult> {
    const plan = this.plans.find(({ id }) => id === planId);
    if (!plan || this.purchaseStatus === 'failed') throw new Error(`payment for planId "${planId}" was declined`);
    if (this.purchaseStatus !== 'purchased') return { status: this.purchaseStatus };
    return { status: 'purchased', receipt: this.startSubscription(plan) };
  }

  async restore(): Promise<string | null> {
    return this.receiptsByUserId.get(getUserId()) ?? null;
  }

  async isPro(): Promise<boolean> {
    return this.receiptsByUserId.has(getUserId());
  }

  /** Returns the receipt. */
  startSubscription({ id, period }: BillingPlan = plans[0]): string {
    const receipt = buildFakeReceipt(getUserId(), id, dayjs().add(1, period));
    this.receiptsByUserId.set(getUserId(), receipt);
    return receipt;
  }

  /** Returns the expired receipt. */
  endSubscription(): string {
    this.receiptsByUserId.delete(getUserId());
    return buildFakeReceipt(getUserId(), plans[0].id, dayjs().subtract(1, 'day'));
  }
}

export const fakeBilling = new FakeBillingService();

export async function togglePro(services: CoreServices): Promise<void> {
  const isPro = useAccountStore.getState().user?.isPro;
  await applyReceipt(services, isPro ? fakeBilling.endSubscription() : fakeBilling.startSubscription());
}
