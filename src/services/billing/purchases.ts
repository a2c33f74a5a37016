import { logError } from '@/utils/logError';
import { getCurrentUser } from '../api/account';
import { submitReceipt } from '../api/billing';
import { invalidateResources } from '../api/queryClient';
import type { CoreServices } from '../coreServices';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'restored' | 'nothingToRestore';

/** Has the server verify receipt, and resolves with whether the account then has Pro. */
export async function applyReceipt({ api, auth, queryClient }: CoreServices, receipt: string): Promise<boolean> {
  const { isPro } = await submitReceipt(api, receipt);
  await auth.updateUser(await getCurrentUser(api));
  invalidateResources(queryClient, ['billing', 'driveSessions', 'profiles']);
  return isPro;
}

/** Rejects only if the store took the payment and the server has not confirmed it. */
export async function purchasePlan(services: CoreServices, planId: string): Promise<PurchaseOutcome> {
  const result = await services.device.billing.purchase(planId).catch(logError('purchase plan'));
  if (!result) return 'failed';
  if (result.status !== 'purchased') return result.status;
  return (await applyReceipt(services, result.receipt)) ? 'purchased' : 'pending';
}

export async function restorePurchase(services: CoreServices): Promise<PurchaseOutcome> {
  const receipt = await services.device.billing.restore();
  return receipt !== null && (await applyReceipt(services, receipt)) ? 'restored' : 'nothingToRestore';
}
