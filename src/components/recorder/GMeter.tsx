import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline } from 'react-native-svg';
import { Typography } from '@/components/ui';
import type { Sample } from '@/domain/apiTypes';
import { fixedColors, useTheme } from '@/theme';

const FULL_SCALE_G = 1;
// The dial is drawn in a box of 100 units around the origin.
const DIAL_RADIUS = 49;
const DOT_RADIUS = 6;
const RING_RADII = [DIAL_RADIUS / 3, (2 * DIAL_RADIUS) / 3];

/** Acceleration points up, and a right turn to the right. */
function projectSample({ gLat = 0, gLon = 0 }: Sample): [x: number, y: number] {
  const scale = (DIAL_RADIUS - DOT_RADIUS) / Math.max(FULL_SCALE_G, Math.hypot(gLat, gLon));
  return [gLat * scale, -gLon * scale];
}

/** Shows the last of samples as a dot, and the earlier ones as its trail. */
export function GMeter({ samples, size }: { samples: readonly Sample[]; size: number }): ReactNode {
  const { colors } = useTheme();
  const trail = samples.map(projectSample);
  const [x, y] = trail.at(-1) ?? [0, 0];
  const { gLat = 0, gLon = 0 } = samples.at(-1) ?? {};
  const reading = `${Math.hypot(gLat, gLon).toFixed(2)} G`;
  return (
    <View accessible role="img" aria-label={`G-force: ${reading}`} style={styles.meter}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <G fill="none" stroke={colors.border}>
          <Circle r={DIAL_RADIUS} fill={colors.background} />
          {RING_RADII.map((radius) => (
            <Circle key={radius} r={radius} />
          ))}
          <Path d={`M${-DIAL_RADIUS} 0H${DIAL_RADIUS}M0 ${-DIAL_RADIUS}V${DIAL_RADIUS}`} />
          {trail.length > 1 && (
            <Polyline
              points={trail.join(' ')}
              stroke={fixedColors.routeTeal}
              strokeOpacity={0.4}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </G>
        <Circle
          cx={x}
          cy={y}
          r={DOT_RADIUS}
          fill={fixedColors.routeTeal}
          stroke={fixedColors.white}
          strokeWidth={1.5}
        />
      </Svg>
      <Typography variant="section" isTabular>
        {reading}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ meter: { alignItems: 'center', gap: 2 } });
