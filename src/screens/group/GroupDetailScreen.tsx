import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { formatGroupOverline } from '@/components/group/groupLabels';
import { GroupOptionsSheet } from '@/components/group/GroupOptionsSheet';
import { GroupOverview } from '@/components/group/GroupOverview';
import { JoinFooter } from '@/components/group/JoinFooter';
import { ShareLinkSheet } from '@/components/share/ShareLinkSheet';
import { CoverHero, HeroScreen, QueryScreen, StatusMessage } from '@/components/ui';
import type { Group } from '@/domain/apiTypes';
import { canViewGroupDetails, isGroupMember } from '@/domain/groupAccess';
import { membershipResources, useGroup } from '@/hooks/groups';
import type { ScreenProps } from '@/navigation/types';

export function GroupDetailScreen({ route }: ScreenProps<'GroupDetail'>): ReactNode {
  return (
    <QueryScreen title="Group" query={useGroup(route.params.groupId)}>
      {(group) => <GroupDetail group={group} />}
    </QueryScreen>
  );
}

function GroupDetail({ group }: { group: Group }): ReactNode {
  const queryClient = useQueryClient();
  const [openSheet, setOpenSheet] = useState<'share' | 'options' | null>(null);

  function refreshSections(): Promise<unknown> {
    return queryClient.invalidateQueries({ predicate: ({ queryKey }) => membershipResources.includes(queryKey[0]) });
  }

  return (
    <HeroScreen
      title={group.name}
      hero={<CoverHero cover={group} overline={formatGroupOverline(group)} title={group.name} />}
      actions={[
        { icon: 'share-outline', label: 'Share', onPress: () => setOpenSheet('share') },
        { icon: 'ellipsis-horizontal', label: 'More options', onPress: () => setOpenSheet('options') },
      ]}
      footer={!isGroupMember(group) && <JoinFooter group={group} />}
      onRefresh={refreshSections}
    >
      {canViewGroupDetails(group) ? (
        <GroupOverview group={group} onInvite={() => setOpenSheet('share')} />
      ) : (
        <StatusMessage
          icon="lock-closed-outline"
          title="This group is private"
          message="You’ll see its events and members once an organizer lets you in."
        />
      )}
      <ShareLinkSheet
        isOpen={openSheet === 'share'}
        onClose={() => setOpenSheet(null)}
        title={group.name}
        path={`/g/${group.id}`}
      />
      <GroupOptionsSheet isOpen={openSheet === 'options'} onClose={() => setOpenSheet(null)} group={group} />
    </HeroScreen>
  );
}
