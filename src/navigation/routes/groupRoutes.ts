import type { ReportTargetType } from '@/domain/apiTypes';
import { GroupDetailScreen } from '@/screens/group/GroupDetailScreen';
import { GroupEditorScreen } from '@/screens/group/GroupEditorScreen';
import { GroupMembersScreen } from '@/screens/group/GroupMembersScreen';
import { JoinRequestsScreen } from '@/screens/group/JoinRequestsScreen';
import { LeaderboardScreen } from '@/screens/leaderboard/LeaderboardScreen';
import { BlockedUsersScreen } from '@/screens/moderation/BlockedUsersScreen';
import { ReportScreen } from '@/screens/moderation/ReportScreen';
import { InboxScreen } from '@/screens/notification/InboxScreen';
import type { RouteTable } from '../types';

export type GroupParamList = {
  GroupDetail: { groupId: string };
  GroupEditor: { groupId: string } | undefined;
  GroupMembers: { groupId: string; isChoosingOwner?: boolean };
  JoinRequests: { groupId: string };
  Inbox: undefined;
  Leaderboard: { groupId?: string } | undefined;
  BlockedUsers: undefined;
  Report: { targetType: ReportTargetType; targetId: string; targetName: string };
};

export const groupRoutes: RouteTable<GroupParamList> = {
  GroupDetail: { component: GroupDetailScreen, path: 'g/:groupId' },
  GroupEditor: { component: GroupEditorScreen },
  GroupMembers: { component: GroupMembersScreen },
  JoinRequests: { component: JoinRequestsScreen },
  Inbox: { component: InboxScreen, path: 'inbox' },
  Leaderboard: { component: LeaderboardScreen, path: 'leaderboard' },
  BlockedUsers: { component: BlockedUsersScreen },
  Report: { component: ReportScreen },
};
