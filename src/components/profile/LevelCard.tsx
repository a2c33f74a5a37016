import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, ProgressBar, Row, Separator, StatStrip, Typography } from '@/components/ui';
import type { Profile } from '@/domain/apiTypes';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { convertFromKm, formatNumber } from '@/utils/units';

export function LevelCard({
  profile: { xp, level, levelStartXp, nextLevelXp, counters },
}: {
  profile: Profile;
}): ReactNode {
  const unit = useDistanceUnit();
  return (
    <Card style={styles.card}>
      <Column gap="sm">
        <Row style={styles.levelRow}>
          <Typography variant="rowTitle">
            Level {level}
            <Typography variant="secondary" color="neutral">{` · ${formatNumber(xp)} XP`}</Typography>
          </Typography>
          <Typography variant="secondary" color="neutral">
            {formatNumber(nextLevelXp - xp)} XP to level {level + 1}
          </Typography>
        </Row>
        <ProgressBar
          fraction={(xp - levelStartXp) / (nextLevelXp - levelStartXp)}
          label={`Progress to level ${level + 1}`}
        />
      </Column>
      <Separator />
      <StatStrip
        stats={[
          { label: 'Drives', value: formatNumber(counters.driveCount) },
          { label: unit, value: formatNumber(convertFromKm(counters.distanceKm, unit)) },
          { label: 'Routes', value: formatNumber(counters.routeCount) },
          { label: 'Cars', value: formatNumber(counters.carCount) },
          { label: 'Groups', value: formatNumber(counters.groupCount) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  levelRow: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
