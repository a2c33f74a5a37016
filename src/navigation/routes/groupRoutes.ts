import type { RouteTable } from '../types';

export type GroupParamList = {
  GroupDetail: { groupId: string };
  Inbox: undefined;
  Leaderboard: { groupId?: string } | undefined;
  BlockedUsers: undefined;
  Report: { targetType: 'user' | 'group' | 'route' | 'comment'; targetId: string; targetName: string };
};

export const groupRoutes: RouteTable<GroupParamList> = {};
