import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, IconTile, ModalSheet, ProgressBar, Row, SectionHeader, Touchable, Typography } from '@/components/ui';
import type { Achievement } from '@/domain/apiTypes';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { formatDistanceInUnit, type DistanceUnit } from '@/utils/units';
import { achievementStyles } from './achievementStyles';

const TILE_SIZE = 50;

export function AchievementSection({ achievements }: { achievements: Achievement[] }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = `${achievements.filter(({ unlockedAt }) => unlockedAt).length} of ${achievements.length}`;
  return (
    <>
      <SectionHeader
        title="Achievements"
        action={{ label: summary, accessibilityLabel: `${summary} achievements`, onPress: () => setIsSheetOpen(true) }}
      />
      <Row style={styles.badges}>
        {achievements.map((achievement) => (
          <AchievementBadge key={achievement.code} achievement={achievement} onPress={() => setIsSheetOpen(true)} />
        ))}
      </Row>
      <ModalSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Achievements"
        subtitle={`${summary} unlocked`}
      >
        <Column gap="lg">
          {achievements.map((achievement) => (
            <AchievementRow key={achievement.code} achievement={achievement} />
          ))}
        </Column>
      </ModalSheet>
    </>
  );
}

function AchievementTile({ achievement }: { achievement: Achievement }): ReactNode {
  const { icon, tone } = achievementStyles[achievement.code];
  if (!achievement.unlockedAt) return <IconTile icon="lock-closed" tone="neutral" size={TILE_SIZE} />;
  return <IconTile icon={icon} tone={tone} size={TILE_SIZE} />;
}

function AchievementBadge({ achievement, onPress }: { achievement: Achievement; onPress: () => void }): ReactNode {
  const { code, progress, target, unlockedAt } = achievement;
  const { label } = achievementStyles[code];
  return (
    <Touchable aria-label={`${label}, ${unlockedAt ? 'unlocked' : 'locked'}`} onPress={onPress} style={styles.badge}>
      <AchievementTile achievement={achievement} />
      <Typography variant="caption" color="neutral" isCentered maxFontSizeMultiplier={1.2}>
        {label}
      </Typography>
      {!unlockedAt && progress > 0 && (
        <View style={styles.badgeProgress}>
          <ProgressBar fraction={progress / target} label={`${label} progress`} />
        </View>
      )}
    </Touchable>
  );
}

function describeProgress({ code, progress, target, unlockedAt }: Achievement, unit: DistanceUnit): string {
  if (unlockedAt) return `Unlocked ${dayjs(unlockedAt).format('D MMMM YYYY')}`;
  if (progress === 0) return achievementStyles[code].goal;
  return `${code === 'thousandKm' ? formatDistanceInUnit(target - progress, unit) : target - progress} to go`;
}

function AchievementRow({ achievement }: { achievement: Achievement }): ReactNode {
  const { label } = achievementStyles[achievement.code];
  return (
    <Row gap="md">
      <AchievementTile achievement={achievement} />
      <Column gap="xxs" isFlexible>
        <Typography variant="rowTitle">{label}</Typography>
        <Typography variant="secondary" color="neutral">
          {describeProgress(achievement, useDistanceUnit())}
        </Typography>
        {!achievement.unlockedAt && achievement.progress > 0 && (
          <ProgressBar fraction={achievement.progress / achievement.target} label={`${label} progress`} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-start', marginHorizontal: -spacing.sm },
  badge: { flex: 1, alignItems: 'center', gap: spacing.xs },
  badgeProgress: { width: TILE_SIZE },
});
