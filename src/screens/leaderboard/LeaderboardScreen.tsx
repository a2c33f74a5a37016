import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LeaderboardEntryRow } from '@/components/leaderboard/LeaderboardEntryRow';
import { OwnRankFooter } from '@/components/leaderboard/OwnRankFooter';
import { Podium, PODIUM_ENTRY_COUNT } from '@/components/leaderboard/Podium';
import { ScopeChips } from '@/components/leaderboard/ScopeChips';
import {
  Card,
  Column,
  getVisibleData,
  PagedList,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SkeletonCards,
  type Segment,
} from '@/components/ui';
import type { LeaderboardEntry, LeaderboardPeriod } from '@/domain/apiTypes';
import { useMyGroups } from '@/hooks/groups';
import { useLeaderboard } from '@/hooks/leaderboards';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

const periodSegments: Segment<LeaderboardPeriod>[] = [
  { value: 'week', label: 'This week' },
  { value: 'allTime', label: 'All time' },
];

/** An array holds the entries of the podium. */
type ListItem = LeaderboardEntry | LeaderboardEntry[];

function buildListItems(entries: LeaderboardEntry[]): ListItem[] {
  return entries.length === 0 ? [] : [entries.slice(0, PODIUM_ENTRY_COUNT), ...entries.slice(PODIUM_ENTRY_COUNT)];
}

export function LeaderboardScreen({ navigation, route }: ScreenProps<'Leaderboard'>): ReactNode {
  const initialGroupId = route.params?.groupId;
  const [groupId, setGroupId] = useState(initialGroupId);
  const [period, setPeriod] = useState<LeaderboardPeriod>('week');
  const { data: myGroups = [] } = useMyGroups();
  const query = useLeaderboard(period, groupId);
  const leaderboard = getVisibleData(query);
  const isUserInScope = groupId === undefined || myGroups.some((group) => group.id === groupId);

  function renderItem(item: ListItem): ReactElement {
    if (Array.isArray(item)) return <Podium entries={item} />;
    return (
      <Card
        isSelected={item.user.id === leaderboard?.ownEntry.user.id}
        onPress={() => navigation.navigate('UserProfile', { userId: item.user.id })}
      >
        <LeaderboardEntryRow entry={item} />
      </Card>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Leaderboard" />
      <Column gap="xs" style={styles.filters}>
        <SegmentedControl segments={periodSegments} value={period} onChange={setPeriod} />
        <ScopeChips initialGroupId={initialGroupId} selectedGroupId={groupId} onSelect={setGroupId} />
      </Column>
      <PagedList
        key={`${period} ${groupId}`}
        query={{ data: leaderboard && buildListItems(leaderboard.items), error: query.error, refetch: query.refetch }}
        keyExtractor={(item) => (Array.isArray(item) ? 'podium' : item.user.id)}
        getItemType={(item) => (Array.isArray(item) ? 'podium' : 'entry')}
        renderItem={renderItem}
        skeleton={<SkeletonCards count={6} thumbnailSize={38} />}
        empty={{
          icon: 'trophy-outline',
          tone: 'purple',
          title: period === 'week' ? 'No drives yet this week' : 'No drives yet',
          message: 'Recorded drives earn XP for distance. A new week starts every Monday.',
          action: { label: 'Go to Drives', onPress: () => navigation.popTo('Tabs', { screen: 'Drives' }) },
        }}
      />
      {leaderboard && isUserInScope && <OwnRankFooter leaderboard={leaderboard} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.lg } });
