import type { ReactNode } from 'react';
import { GroupEventsSection } from '@/components/event/GroupEventsSection';
import { GroupLeaderboardRow } from '@/components/leaderboard/GroupLeaderboardRow';
import { GroupLiveDriveCard } from '@/components/liveDrive/GroupLiveDriveCard';
import { Card, SectionHeader, Typography } from '@/components/ui';
import type { Group } from '@/domain/apiTypes';
import { isGroupMember } from '@/domain/groupAccess';
import { JoinRequestsRow } from './JoinRequestsRow';
import { MemberStrip } from './MemberStrip';

/** The sections of Group Detail. A visitor reads the description first, and a member gets the actions first. */
export function GroupOverview({ group, onInvite }: { group: Group; onInvite: () => void }): ReactNode {
  const isMember = isGroupMember(group);
  const requestCount = group.activity?.pendingRequestCount ?? 0;
  const aboutSection = Boolean(group.description) && (
    <>
      <SectionHeader title="About" />
      <Card>
        <Typography selectable>{group.description}</Typography>
      </Card>
    </>
  );
  return (
    <>
      {isMember ? <GroupLiveDriveCard groupId={group.id} /> : aboutSection}
      {requestCount > 0 && <JoinRequestsRow groupId={group.id} requestCount={requestCount} />}
      <GroupEventsSection groupId={group.id} canCreate={isMember} />
      <MemberStrip group={group} onInvite={onInvite} />
      <GroupLeaderboardRow group={group} />
      {isMember && aboutSection}
    </>
  );
}
