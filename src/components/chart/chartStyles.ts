import type { ComponentProps } from 'react';
import type { VictoryAxis } from 'victory-native';
import { fontFamilies, type Theme } from '@/theme';

type AxisStyle = ComponentProps<typeof VictoryAxis>['style'];

export function buildAxisStyle({ colors }: Theme, hasGrid: boolean): AxisStyle {
  return {
    axis: { stroke: 'none' },
    ticks: { stroke: 'none', size: 0 },
    grid: { stroke: hasGrid ? colors.border : 'none' },
    tickLabels: { fill: colors.secondaryText, fontFamily: fontFamilies.regular, fontSize: 11, padding: 6 },
  };
}
