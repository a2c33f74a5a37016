import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Profile } from '@/domain/apiTypes';
import { getProfile } from '@/services/api/profiles';
import { useServices } from './useServices';

export function useProfile(userId: string): UseQueryResult<Profile> {
  const { api } = useServices();
  return useQuery({ queryKey: ['profiles', userId], queryFn: () => getProfile(api, userId) });
}
