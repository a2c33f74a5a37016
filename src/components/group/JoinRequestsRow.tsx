import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/ui';
import { useGroupMembers } from '@/hooks/groupMembers';
import { formatCount } from '@/utils/text';
import { summarizeNames } from './groupLabels';

export function JoinRequestsRow({ groupId, requestCount }: { groupId: string; requestCount: number }): ReactNode {
  const navigation = useNavigation();
  const requesterNames = useGroupMembers(groupId, 'pending').data?.map(({ user }) => user.displayName) ?? [];
  return (
    <RowGroup>
      <ListRow
        icon="person-add-outline"
        tone="warning"
        title={`${formatCount(requestCount, 'person', 'people')} asked to join`}
        subtitle={summarizeNames(requesterNames, requestCount)}
        onPress={() => navigation.navigate('JoinRequests', { groupId })}
      />
    </RowGroup>
  );
}
