import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapCanvas, type MapLine } from '@/components/map';
import { Card, Row, Typography } from '@/components/ui';
import { calculateBoundingBox, type BoundingBox } from '@/domain/geometry';
import { buildSpeedSections, type TrackPoint } from '@/domain/track/trackAnalysis';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { radii, spacing } from '@/theme';
import { speedBandColors } from '@/theme/telemetryColors';
import { measureSpeed } from '@/utils/units';
import { ChartHeading } from '../chart/ChartHeading';

const MIN_BAND_WIDTH_KMH = 5;
// The scale starts above the slowest sections, because parking would otherwise take up most of it.
const MIN_SPEED_QUANTILE = 0.05;

interface Heatmap {
  lines: MapLine[];
  bounds: BoundingBox;
  /** The lowest speed of each of speedBandColors. The first band also holds everything slower. */
  bandStartsKmh: number[];
}

function buildHeatmap(track: readonly TrackPoint[]): Heatmap | null {
  const sections = buildSpeedSections(track);
  if (sections.length === 0) return null;
  const speedsKmh = sections.map(({ speedKmh }) => speedKmh).sort((first, second) => first - second);
  const minSpeedKmh = speedsKmh[Math.floor(speedsKmh.length * MIN_SPEED_QUANTILE)];
  const bandWidthKmh = Math.max(MIN_BAND_WIDTH_KMH, (Math.max(...speedsKmh) - minSpeedKmh) / speedBandColors.length);
  const lines = sections.map(({ points, speedKmh }, index) => {
    const bandIndex = Math.min(speedBandColors.length - 1, Math.floor((speedKmh - minSpeedKmh) / bandWidthKmh));
    return { id: `section-${index}`, points, color: speedBandColors[Math.max(0, bandIndex)] };
  });
  return {
    lines,
    bounds: calculateBoundingBox(sections.flatMap(({ points }) => points)),
    bandStartsKmh: speedBandColors.map((_, index) => minSpeedKmh + index * bandWidthKmh),
  };
}

export function SpeedHeatmap({ track }: { track: readonly TrackPoint[] }): ReactNode {
  const unit = useDistanceUnit();
  const heatmap = useMemo(() => buildHeatmap(track), [track]);
  if (!heatmap) return null;
  return (
    <Card style={styles.card}>
      <ChartHeading title="Speed heatmap" unit={measureSpeed(0, unit).unit} />
      <MapCanvas camera={{ bounds: heatmap.bounds }} lines={heatmap.lines} isInteractive={false} style={styles.map} />
      <Row gap="xs">
        {heatmap.bandStartsKmh.map((speedKmh, index) => (
          <View key={index} style={styles.band}>
            <View style={[styles.swatch, { backgroundColor: speedBandColors[index] }]} />
            <Typography variant="caption" color="neutral" isCentered>
              {index === 0
                ? `<${measureSpeed(heatmap.bandStartsKmh[1], unit).value}`
                : `${measureSpeed(speedKmh, unit).value}+`}
            </Typography>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  map: { height: 220, borderRadius: radii.tile },
  band: { flex: 1, gap: spacing.xs },
  swatch: { height: 7, borderRadius: radii.full },
});
