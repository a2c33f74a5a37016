import type { AppServices } from '@/services/appServices';
import type { BillingService } from '@/services/device/billing';

export const fakeBilling: BillingService = {};

export function togglePro(_services: AppServices): Promise<void> {
  return Promise.resolve();
}
