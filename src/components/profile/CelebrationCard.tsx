import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconTile, Row, Typography } from '@/components/ui';
import { createStyleHook, floatingShadow, memberColors, radii, spacing } from '@/theme';
import type { Celebration } from './celebrations';

const CONFETTI_COUNT = 14;
const CONFETTI_RADIUS = 34;
const BURST_DURATION_MS = 700;

export function CelebrationCard({ overline, title, icon, tone }: Celebration): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.back(2)) })),
    [progress],
  );
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: 0.8 + progress.get() * 0.2 }],
  }));

  return (
    <Animated.View role="status" aria-live="polite" style={[styles.card, { top: top + spacing.xs }, entranceStyle]}>
      <Row gap="xl">
        <View style={styles.burst}>
          {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
            <ConfettiPiece key={index} index={index} progress={progress} />
          ))}
          <IconTile icon={icon} tone={tone} size={48} />
        </View>
        <Column isFlexible>
          <Typography variant="label" color={tone}>
            {overline}
          </Typography>
          <Typography variant="title">{title}</Typography>
        </Column>
      </Row>
    </Animated.View>
  );
}

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const radius = CONFETTI_RADIUS + (index % 2) * 5;
  const flightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(360 * index) / CONFETTI_COUNT}deg` }, { translateY: -radius * progress.get() }],
  }));
  return (
    <Animated.View
      style={[styles.confetti, { backgroundColor: memberColors[index % memberColors.length] }, flightStyle]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  burst: { alignItems: 'center', justifyContent: 'center' },
  confetti: { position: 'absolute', width: 3, height: 7, borderRadius: 2 },
}));
