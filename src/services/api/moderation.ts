import type { BlockedUserPage, ReportInput } from '@/domain/apiTypes';
import type { ApiClient } from './client';

export async function createReport(api: ApiClient, input: ReportInput): Promise<void> {
  await api.post('/reports', input);
}

export async function listBlockedUsers(api: ApiClient, cursor?: string): Promise<BlockedUserPage> {
  return (await api.get<BlockedUserPage>('/me/blocks', { params: { cursor } })).data;
}

export async function blockUser(api: ApiClient, userId: string): Promise<void> {
  await api.put(`/me/blocks/${userId}`);
}

export async function unblockUser(api: ApiClient, userId: string): Promise<void> {
  await api.delete(`/me/blocks/${userId}`);
}
