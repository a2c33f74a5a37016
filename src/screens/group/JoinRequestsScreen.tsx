import type { ReactNode } from 'react';
import { JoinRequestCard } from '@/components/group/JoinRequestCard';
import { PagedList, Screen, ScreenHeader, SectionHeader, SkeletonCards } from '@/components/ui';
import { useGroupMembers } from '@/hooks/groupMembers';
import { useGroup } from '@/hooks/groups';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';

export function JoinRequestsScreen({ navigation, route }: ScreenProps<'JoinRequests'>): ReactNode {
  const { groupId } = route.params;
  const { data: group } = useGroup(groupId);
  const query = useGroupMembers(groupId, 'pending');
  const nowMs = useNow(60_000);
  return (
    <Screen>
      <ScreenHeader title="Join requests" />
      <PagedList
        query={query}
        keyExtractor={(request) => request.user.id}
        header={group && query.data?.length !== 0 && <SectionHeader title={group.name} />}
        // The key keeps a recycled cell from showing another request's pending answer.
        renderItem={(request) => (
          <JoinRequestCard key={request.user.id} groupId={groupId} request={request} nowMs={nowMs} />
        )}
        skeleton={<SkeletonCards count={3} thumbnailSize={42} />}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: 'Nobody is waiting',
          message: 'New requests will arrive in your inbox.',
          action: { label: 'Go to group', onPress: () => navigation.popTo('GroupDetail', { groupId }) },
        }}
      />
    </Screen>
  );
}
