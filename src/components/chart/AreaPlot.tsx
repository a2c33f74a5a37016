import { memo, useId, type ReactNode } from 'react';
import Svg, { Defs, G, LinearGradient, Stop } from 'react-native-svg';
import { VictoryArea, VictoryAxis } from 'victory-native';
import { buildAxisTicks, type ChartPoint } from '@/domain/chartSeries';
import { useTheme } from '@/theme';
import { buildAxisStyle } from './chartStyles';

export const PLOT_HEIGHT = 108;
export const PLOT_PADDING = { top: 10, right: 4, bottom: 20, left: 38 };
const WIDTH_PER_X_TICK = 56;
// A tick nearer than this to the right edge would have its label cut off.
const X_LABEL_HALF_WIDTH = 20;

interface AreaPlotProps {
  points: ChartPoint[];
  yTicks: number[];
  xUnit: string;
  color: string;
  width: number;
}

/** Memoized, so that scrubbing moves only the cursor above it. */
export const AreaPlot = memo(function AreaPlot({ points, yTicks, xUnit, color, width }: AreaPlotProps): ReactNode {
  const theme = useTheme();
  const gradientId = useId();
  const maxX = points[points.length - 1].x;
  const innerWidth = width - PLOT_PADDING.left - PLOT_PADDING.right;
  const xTicks = buildAxisTicks(0, maxX, innerWidth / WIDTH_PER_X_TICK).filter(
    (tick) => tick <= maxX * (1 - X_LABEL_HALF_WIDTH / innerWidth),
  );
  const domain: Record<'x' | 'y', [number, number]> = { x: [0, maxX], y: [yTicks[0], yTicks[yTicks.length - 1]] };
  // Victory's own container would claim every touch and stop the screen from scrolling.
  const frame = { standalone: false, width, height: PLOT_HEIGHT, padding: PLOT_PADDING, domain };
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.36} />
          <Stop offset="1" stopColor={color} stopOpacity={yTicks[0] < 0 ? 0.36 : 0.02} />
        </LinearGradient>
      </Defs>
      <VictoryAxis
        {...frame}
        dependentAxis
        crossAxis={false}
        tickValues={yTicks}
        tickFormat={(tick: number) => String(tick)}
        style={buildAxisStyle(theme, true)}
      />
      <VictoryAxis
        {...frame}
        crossAxis={false}
        tickValues={xTicks}
        tickFormat={(tick: number) => (tick === xTicks.at(-1) ? `${tick} ${xUnit}` : String(tick))}
        style={buildAxisStyle(theme, false)}
      />
      <VictoryArea
        {...frame}
        data={points}
        groupComponent={<G />}
        style={{ data: { fill: `url(#${gradientId})`, stroke: color, strokeWidth: 2, strokeLinejoin: 'round' } }}
      />
    </Svg>
  );
});
