import type { Profile } from '@/domain/apiTypes';
import type { ApiClient } from './client';

export async function getProfile(api: ApiClient, userId: string): Promise<Profile> {
  return (await api.get<Profile>(`/users/${userId}`)).data;
}
