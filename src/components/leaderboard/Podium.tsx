import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, CARD_PADDING, Column, Icon, Row, Touchable, Typography } from '@/components/ui';
import type { LeaderboardEntry } from '@/domain/apiTypes';
import { radii, spacing, useTheme, type Tone } from '@/theme';
import { joinDetails } from '@/utils/text';
import { formatOrdinal, formatXp } from './rankLabels';

/** Indexed by rank - 1, so that tied entries look the same. */
const stepStyles: { tone: Tone; minHeight: number; avatarSize: number }[] = [
  { tone: 'warning', minHeight: 84, avatarSize: 68 },
  { tone: 'primary', minHeight: 60, avatarSize: 54 },
  { tone: 'purple', minHeight: 44, avatarSize: 54 },
];

export const PODIUM_ENTRY_COUNT = stepStyles.length;

/** The first three of entries, with the leader in the middle. */
export function Podium({ entries: [first, second, third] }: { entries: (LeaderboardEntry | undefined)[] }): ReactNode {
  return (
    <Card isFlush>
      <Row gap="sm" style={styles.podium}>
        {[second, first, third].map((entry, index) => (
          <Column key={index} isFlexible>
            {entry && <PodiumStep entry={entry} />}
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function PodiumStep({ entry: { rank = 1, user, xp } }: { entry: LeaderboardEntry }): ReactNode {
  const navigation = useNavigation();
  const { tone, minHeight, avatarSize } = stepStyles[rank - 1];
  const toneColors = useTheme().tones[tone];
  return (
    <Touchable
      aria-label={joinDetails(formatOrdinal(rank), user.displayName, formatXp(xp))}
      onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
      style={styles.entry}
    >
      <View style={[styles.avatarRing, { backgroundColor: toneColors.tint }]}>
        <Avatar user={user} size={avatarSize} />
      </View>
      <Typography variant="label" isCentered numberOfLines={2}>
        {user.displayName}
      </Typography>
      <Typography variant="secondary" color="neutral" isCentered isTabular>
        {formatXp(xp)}
      </Typography>
      <View style={[styles.step, { minHeight, backgroundColor: toneColors.tint }]}>
        {rank === 1 && <Icon name="trophy" color={tone} size={22} />}
        <Typography variant="title" color={tone}>
          {rank}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  podium: { alignItems: 'flex-end', paddingHorizontal: CARD_PADDING, paddingTop: spacing.lg },
  entry: { alignItems: 'center' },
  avatarRing: { marginBottom: spacing.xs, padding: spacing.xs, borderRadius: radii.full },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
  },
});
