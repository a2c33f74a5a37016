import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/ui';
import type { Group } from '@/domain/apiTypes';
import { isGroupMember } from '@/domain/groupAccess';
import { useLeaderboard } from '@/hooks/leaderboards';
import { formatOrdinal } from './rankLabels';

export function GroupLeaderboardRow({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const { data: leaderboard } = useLeaderboard('week', group.id);
  const rank = isGroupMember(group) && !leaderboard?.isOwnEntryHidden ? leaderboard?.ownEntry.rank : undefined;
  return (
    <RowGroup>
      <ListRow
        icon="trophy-outline"
        tone="purple"
        title="Leaderboard"
        subtitle={rank ? `You are ${formatOrdinal(rank)} this week` : 'Who’s driven furthest this week'}
        onPress={() => navigation.navigate('Leaderboard', { groupId: group.id })}
      />
    </RowGroup>
  );
}
