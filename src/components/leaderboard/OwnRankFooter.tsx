import type { ReactNode } from 'react';
import { ScreenFooter } from '@/components/ui';
import type { Leaderboard } from '@/domain/apiTypes';
import { LeaderboardEntryRow } from './LeaderboardEntryRow';
import { formatOrdinal } from './rankLabels';

function describeOwnRank({ ownEntry: { rank }, isOwnEntryHidden }: Leaderboard): { title: string; subtitle?: string } {
  if (isOwnEntryHidden) {
    return { title: rank ? `You’d be ${formatOrdinal(rank)}` : 'Not ranked', subtitle: 'Ghost Mode hides you' };
  }
  return rank
    ? { title: `You are ${formatOrdinal(rank)}` }
    : { title: 'Not ranked yet', subtitle: 'Record a drive to earn XP' };
}

export function OwnRankFooter({ leaderboard }: { leaderboard: Leaderboard }): ReactNode {
  return (
    <ScreenFooter>
      <LeaderboardEntryRow entry={{ ...leaderboard.ownEntry, rank: undefined }} {...describeOwnRank(leaderboard)} />
    </ScreenFooter>
  );
}
