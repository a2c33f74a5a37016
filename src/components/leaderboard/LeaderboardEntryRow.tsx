import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Row, Typography } from '@/components/ui';
import type { LeaderboardEntry } from '@/domain/apiTypes';
import { spacing } from '@/theme';
import { formatNumber } from '@/utils/units';
import { formatXp } from './rankLabels';

interface LeaderboardEntryRowProps {
  entry: LeaderboardEntry;
  /** Defaults to the user's name. */
  title?: string;
  /** Defaults to the user's level. */
  subtitle?: string;
}

export function LeaderboardEntryRow({
  entry: { rank, user, level, xp },
  title,
  subtitle,
}: LeaderboardEntryRowProps): ReactNode {
  return (
    <Row gap="md">
      {rank !== undefined && (
        <Typography variant="button" color="neutral" isCentered isTabular style={styles.rank}>
          {formatNumber(rank)}
        </Typography>
      )}
      <Avatar user={user} size={38} />
      <Column isFlexible>
        <Typography variant="rowTitle" numberOfLines={1}>
          {title ?? user.displayName}
        </Typography>
        <Typography variant="secondary" color="neutral">
          {subtitle ?? `Level ${level}`}
        </Typography>
      </Column>
      <Typography variant="button" color="primary" isTabular>
        {formatXp(xp)}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: spacing.xl } });
