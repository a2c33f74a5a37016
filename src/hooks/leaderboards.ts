import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Leaderboard, LeaderboardPeriod } from '@/domain/apiTypes';
import { getLeaderboard } from '@/services/api/leaderboards';
import { useServices } from './useServices';

/** The leaderboard of groupId, or the global one if it is undefined. */
export function useLeaderboard(period: LeaderboardPeriod, groupId?: string): UseQueryResult<Leaderboard> {
  const { api } = useServices();
  return useQuery({ queryKey: ['leaderboards', period, groupId], queryFn: () => getLeaderboard(api, period, groupId) });
}
