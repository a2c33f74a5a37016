import { memo, useId, type ReactNode } from 'react';
import Svg, { Defs, G, LinearGradient, Stop } from 'react-native-svg';
import { VictoryArea, VictoryAxis } from 'victory-native';
import { buildAxisTicks, type ChartBucket } from '@/domain/chartSeries';
import { fontFamilies, useTheme } from '@/theme';

export const PLOT_HEIGHT = 108;
export const PLOT_PADDING = { top: 10, right: 4, bottom: 20, left: 38 };
const WIDTH_PER_X_TICK = 56;
// A centred label nearer than this to the right edge would be cut off.
const X_LABEL_HALF_WIDTH = 20;

interface AreaPlotProps {
  buckets: ChartBucket[];
  yTicks: number[];
  xUnit: string;
  color: string;
  width: number;
}

/** Draws the means as a line over a band of the peaks. Memoized, so that scrubbing moves only the cursor. */
export const AreaPlot = memo(function AreaPlot({ buckets, yTicks, xUnit, color, width }: AreaPlotProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const maxX = buckets[buckets.length - 1].x;
  const innerWidth = width - PLOT_PADDING.left - PLOT_PADDING.right;
  const xTicks = buildAxisTicks(0, maxX, innerWidth / WIDTH_PER_X_TICK).filter((tick) => tick <= maxX);
  const maxCenteredX = maxX * (1 - X_LABEL_HALF_WIDTH / innerWidth);
  const tickLabels = { fill: colors.secondaryText, fontFamily: fontFamilies.regular, fontSize: 11, padding: 6 };
  const axisStyle = {
    axis: { stroke: 'none' },
    ticks: { stroke: 'none', size: 0 },
    grid: { stroke: 'none' },
    tickLabels,
  };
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
        style={{ ...axisStyle, grid: { stroke: colors.border } }}
      />
      <VictoryAxis
        {...frame}
        crossAxis={false}
        orientation="bottom"
        offsetY={PLOT_PADDING.bottom}
        tickValues={xTicks}
        tickFormat={(tick: number) => (tick === xTicks.at(-1) ? `${tick} ${xUnit}` : String(tick))}
        style={{
          ...axisStyle,
          tickLabels: {
            ...tickLabels,
            textAnchor: ({ index }) => (xTicks[Number(index)] > maxCenteredX ? 'end' : 'middle'),
          },
        }}
      />
      <VictoryArea
        {...frame}
        data={buckets}
        y="maxY"
        y0="minY"
        groupComponent={<G />}
        style={{ data: { fill: color, fillOpacity: 0.2, stroke: 'none' } }}
      />
      <VictoryArea
        {...frame}
        data={buckets}
        groupComponent={<G />}
        style={{ data: { fill: `url(#${gradientId})`, stroke: color, strokeWidth: 2, strokeLinejoin: 'round' } }}
      />
    </Svg>
  );
});
