import dayjs, { type Dayjs } from 'dayjs';
import type { User } from '@/domain/apiTypes';
import { getCurrentUser } from '@/services/api/account';
import { submitReceipt } from '@/services/api/billing';
import type { ApiClient } from '@/services/api/client';

/** Returns a receipt that only the development server accepts. */
export function buildFakeReceipt(userId: string, planId: string, expiresAt: Dayjs): string {
  return JSON.stringify({ id: `fake-${userId}`, planId, expiresAt: expiresAt.toISOString() });
}

/** Gives account a year of Pro on the development server, and updates account.user. */
export async function purchaseFakePro(account: { api: ApiClient; user: User }): Promise<void> {
  await submitReceipt(account.api, buildFakeReceipt(account.user.id, 'yearly', dayjs().add(1, 'year')));
  account.user = await getCurrentUser(account.api);
}
