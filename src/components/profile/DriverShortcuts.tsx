import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/ui';

export function DriverShortcuts(): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="trophy-outline"
        tone="purple"
        title="Leaderboard"
        subtitle="XP this week and of all time"
        onPress={() => navigation.navigate('Leaderboard')}
      />
      <ListRow
        icon="git-branch-outline"
        title="Routes"
        subtitle="Yours and the community’s"
        onPress={() => navigation.navigate('Routes')}
      />
    </RowGroup>
  );
}
