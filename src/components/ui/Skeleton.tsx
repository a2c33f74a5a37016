import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radii, spacing, useTheme } from '@/theme';
import { Card } from './Card';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 800;

/** Pulses its SkeletonBlocks, unless the system asks for reduced motion. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[{ gap: spacing.md }, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({ height, width, borderRadius = radii.tile }: SkeletonBlockProps): ReactNode {
  return <View style={{ height, width, borderRadius, backgroundColor: useTheme().colors.border }} />;
}

/** Cards with a thumbnail and two lines of text. */
export function SkeletonCards({
  count = 4,
  thumbnailSize = 64,
}: {
  count?: number;
  thumbnailSize?: number;
}): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock height={thumbnailSize} width={thumbnailSize} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock height={16} width="70%" />
              <SkeletonBlock height={12} width="45%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
