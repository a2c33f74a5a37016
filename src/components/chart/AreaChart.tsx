import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Card } from '@/components/ui';
import { buildAxisTicks, downsampleSeries, findPointAtX, type ChartPoint } from '@/domain/chartSeries';
import { createStyleHook, radii, spacing } from '@/theme';
import { formatNumber } from '@/utils/units';
import { AreaPlot, PLOT_HEIGHT, PLOT_PADDING } from './AreaPlot';
import { ChartHeading } from './ChartHeading';

const MAX_BUCKET_COUNT = 64;
const Y_INTERVAL_COUNT = 2.5;
const CURSOR_DOT_SIZE = 12;
const INNER_HEIGHT = PLOT_HEIGHT - PLOT_PADDING.top - PLOT_PADDING.bottom;

interface AreaChartProps<Point extends ChartPoint> {
  title: string;
  unit: string;
  xUnit: string;
  color: string;
  /** Ordered by x, from 0. Memoize them. */
  points: readonly Point[];
  /** Of the values that scrubbing and screen readers report. */
  fractionDigitCount?: number;
  /** Receives the point under the finger, and null on release. */
  onScrub?: (point: Point | null) => void;
}

/** A card with a graph that can be scrubbed. It is absent if the points span no range of x. */
export function AreaChart<Point extends ChartPoint>(props: AreaChartProps<Point>): ReactNode {
  const { title, unit, xUnit, color, points, fractionDigitCount = 0, onScrub } = props;
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [cursor, setCursor] = useState<Point | null>(null);
  const buckets = useMemo(() => downsampleSeries(points, MAX_BUCKET_COUNT), [points]);
  const minY = Math.min(...buckets.map((bucket) => bucket.minY));
  const maxY = Math.max(...buckets.map((bucket) => bucket.maxY));
  // The axis spans at least ten units of the last reported digit, so that noise is not drawn as hills.
  const minSpanY = 10 ** (1 - fractionDigitCount);
  const yTicks = useMemo(
    () => buildAxisTicks(minY, Math.max(maxY, minY + minSpanY), Y_INTERVAL_COUNT),
    [minY, maxY, minSpanY],
  );
  const maxX = points.at(-1)?.x ?? 0;
  if (points.length < 2 || maxX === 0) return null;

  const innerWidth = width - PLOT_PADDING.left - PLOT_PADDING.right;
  const formatValue = (y: number): string => `${y.toFixed(fractionDigitCount)} ${unit}`;

  function moveCursor(offsetX: number | null): void {
    const point = offsetX === null ? null : findPointAtX(points, ((offsetX - PLOT_PADDING.left) / innerWidth) * maxX);
    setCursor(point);
    onScrub?.(point);
  }

  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .failOffsetY([-spacing.sm, spacing.sm])
    .onBegin(({ x }) => moveCursor(x))
    .onUpdate(({ x }) => moveCursor(x))
    .onFinalize(() => moveCursor(null));

  const readout = cursor ? `${formatValue(cursor.y)} at ${formatNumber(cursor.x, 1)} ${xUnit}` : undefined;
  const cursorFraction = cursor ? (cursor.y - yTicks[0]) / (yTicks[yTicks.length - 1] - yTicks[0]) : 0;
  return (
    <Card style={styles.card}>
      <ChartHeading title={title} unit={unit} readout={readout} />
      <GestureDetector gesture={scrubGesture}>
        <View
          accessible
          role="img"
          aria-label={`${title} graph, from ${formatValue(minY)} to ${formatValue(maxY)}`}
          style={styles.plot}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {innerWidth > 0 && <AreaPlot buckets={buckets} yTicks={yTicks} xUnit={xUnit} color={color} width={width} />}
          {cursor && (
            <View style={[styles.cursor, { left: PLOT_PADDING.left + (cursor.x / maxX) * innerWidth }]}>
              <View style={[styles.cursorDot, { backgroundColor: color, bottom: cursorFraction * INNER_HEIGHT }]} />
            </View>
          )}
        </View>
      </GestureDetector>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { paddingBottom: spacing.sm },
  plot: { height: PLOT_HEIGHT },
  cursor: {
    position: 'absolute',
    top: PLOT_PADDING.top,
    width: 1,
    height: INNER_HEIGHT,
    backgroundColor: colors.inputBorder,
    pointerEvents: 'none',
  },
  cursorDot: {
    position: 'absolute',
    width: CURSOR_DOT_SIZE,
    height: CURSOR_DOT_SIZE,
    margin: -CURSOR_DOT_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
