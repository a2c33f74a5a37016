import type { Leaderboard, LeaderboardPeriod } from '@/domain/apiTypes';
import type { ApiClient } from './client';

export async function getLeaderboard(
  api: ApiClient,
  period: LeaderboardPeriod,
  groupId?: string,
): Promise<Leaderboard> {
  return (await api.get<Leaderboard>('/leaderboard', { params: { period, groupId } })).data;
}
