import type { Subscription } from '@/domain/apiTypes';
import type { ApiClient } from './client';

export async function getSubscription(api: ApiClient): Promise<Subscription> {
  return (await api.get<Subscription>('/me/subscription')).data;
}

export async function submitReceipt(api: ApiClient, receipt: string): Promise<Subscription> {
  return (await api.post<Subscription>('/me/receipts', { receipt })).data;
}
