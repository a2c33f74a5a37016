import { useMemo, type ReactNode } from 'react';
import { AreaChart } from '@/components/chart/AreaChart';
import type { Sample } from '@/domain/apiTypes';
import { buildTrackSeries, type TrackPoint } from '@/domain/track/trackAnalysis';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { fixedColors } from '@/theme';
import { gForceColors } from '@/theme/telemetryColors';
import { convertFromKm, convertFromMetres, measureAltitude, measureSpeed, type DistanceUnit } from '@/utils/units';

interface MetricDefinition {
  title: string;
  color: string;
  fractionDigitCount?: number;
  getUnit: (unit: DistanceUnit) => string;
  convertValue: (value: number, unit: DistanceUnit) => number;
}

const gForceScale = { fractionDigitCount: 2, getUnit: () => 'G', convertValue: (value: number) => value };

const metricDefinitions = {
  speedKmh: {
    title: 'Speed',
    color: fixedColors.routeBlue,
    getUnit: (unit) => measureSpeed(0, unit).unit,
    convertValue: convertFromKm,
  },
  altM: {
    title: 'Altitude',
    color: fixedColors.routeTeal,
    getUnit: (unit) => measureAltitude(0, unit).unit,
    convertValue: convertFromMetres,
  },
  gLat: { title: 'Lateral', color: gForceColors.lateral, ...gForceScale },
  gLon: { title: 'Longitudinal', color: gForceColors.longitudinal, ...gForceScale },
} satisfies Record<string, MetricDefinition>;

export interface TrackChartProps {
  track: readonly TrackPoint[];
  /** Receives the sample under the finger, and null on release. */
  onScrub: (sample: Sample | null) => void;
}

/** Graphs one field of the samples: speed and altitude over distance, and G-forces over time. */
export function TrackChart({
  metric,
  track,
  onScrub,
}: TrackChartProps & { metric: keyof typeof metricDefinitions }): ReactNode {
  const unit = useDistanceUnit();
  const { getUnit, convertValue, ...appearance }: MetricDefinition = metricDefinitions[metric];
  const isOverTime = metric === 'gLat' || metric === 'gLon';
  const points = useMemo(
    () =>
      buildTrackSeries(
        track,
        metric,
        (point) => (isOverTime ? point.elapsedMin : convertFromKm(point.distanceKm, unit)),
        (value) => convertValue(value, unit),
      ),
    [track, metric, isOverTime, convertValue, unit],
  );
  return (
    <AreaChart
      {...appearance}
      unit={getUnit(unit)}
      xUnit={isOverTime ? 'min' : unit}
      points={points}
      onScrub={(point) => onScrub(point?.sample ?? null)}
    />
  );
}
