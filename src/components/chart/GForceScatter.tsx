import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { VictoryScatter } from 'victory-native';
import { Card, StatStrip, Typography } from '@/components/ui';
import type { Sample } from '@/domain/apiTypes';
import { buildAxisTicks } from '@/domain/chartSeries';
import { buildGForceScatter, findGForcePeaks } from '@/domain/track/trackAnalysis';
import { fontFamilies, spacing, useTheme } from '@/theme';
import { ChartHeading } from './ChartHeading';

const PLOT_HEIGHT = 220;
const PLOT_MARGIN = 4;
const MIN_RANGE_G = 0.3;
const RING_COUNT = 3;
// Each point is an SVG node, so their number is bounded by a grid.
const CELLS_PER_RADIUS = 14;

export function GForceScatter({ samples }: { samples: readonly Sample[] }): ReactNode {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(PLOT_HEIGHT);
  const peaks = useMemo(() => findGForcePeaks(samples), [samples]);
  const ringValues = buildAxisTicks(0, Math.max(MIN_RANGE_G, peaks.combinedG), RING_COUNT).slice(1);
  const rangeG = ringValues[ringValues.length - 1];
  const points = useMemo(() => buildGForceScatter(samples, rangeG / CELLS_PER_RADIUS), [samples, rangeG]);
  const size = Math.min(width, PLOT_HEIGHT);
  const radius = size / 2 - PLOT_MARGIN;

  return (
    <Card style={styles.card}>
      <ChartHeading title="Cornering and braking" unit="G" />
      <View accessible role="img" aria-label={`G-force scatter, up to ${peaks.combinedG.toFixed(2)} G`}>
        <DirectionLabel text="Accelerating" />
        <View style={styles.plotRow}>
          <DirectionLabel text="Left" />
          <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width || PLOT_HEIGHT)}>
            <Svg width={size} height={size}>
              <G transform={`translate(${size / 2} ${size / 2})`}>
                <Path d={`M${-radius} 0H${radius}M0 ${-radius}V${radius}`} stroke={colors.border} />
                {ringValues.map((value) => (
                  <G key={value}>
                    <Circle r={(radius * value) / rangeG} fill="none" stroke={colors.border} />
                    <Text
                      x={4}
                      y={13 - (radius * value) / rangeG}
                      fill={colors.secondaryText}
                      fontFamily={fontFamilies.regular}
                      fontSize={11}
                    >
                      {String(value)}
                    </Text>
                  </G>
                ))}
              </G>
              <VictoryScatter
                standalone={false}
                width={size}
                height={size}
                padding={PLOT_MARGIN}
                domain={[-rangeG, rangeG]}
                data={points}
                size={2.6}
                style={{ data: { fill: tones.purple.text, opacity: 0.6 } }}
              />
            </Svg>
          </View>
          <DirectionLabel text="Right" />
        </View>
        <DirectionLabel text="Braking" />
      </View>
      <StatStrip
        stats={[
          { label: 'Cornering', value: peaks.corneringG.toFixed(2), unit: 'G' },
          { label: 'Braking', value: peaks.brakingG.toFixed(2), unit: 'G' },
          { label: 'Accelerating', value: peaks.acceleratingG.toFixed(2), unit: 'G' },
        ]}
      />
    </Card>
  );
}

function DirectionLabel({ text }: { text: string }): ReactNode {
  return (
    <Typography variant="caption" color="neutral" isCentered style={styles.directionLabel}>
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  plotRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  plot: { flexShrink: 1, width: PLOT_HEIGHT },
  directionLabel: { minWidth: 34 },
});
