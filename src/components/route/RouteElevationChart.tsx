import { useMemo, type ReactNode } from 'react';
import { AreaChart } from '@/components/chart/AreaChart';
import type { RouteLine } from '@/domain/apiTypes';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { fixedColors } from '@/theme';
import { convertFromKm, convertFromMetres, measureAltitude } from '@/utils/units';

/** Absent for a line without elevation data. */
export function RouteElevationChart({ line: { elevationProfileM, distanceKm } }: { line: RouteLine }): ReactNode {
  const unit = useDistanceUnit();
  const points = useMemo(
    () =>
      elevationProfileM?.map((elevationM, index) => ({
        x: convertFromKm((distanceKm * index) / (elevationProfileM.length - 1), unit),
        y: convertFromMetres(elevationM, unit),
      })),
    [elevationProfileM, distanceKm, unit],
  );
  if (!points) return null;
  return (
    <AreaChart
      title="Elevation"
      unit={measureAltitude(0, unit).unit}
      xUnit={unit}
      color={fixedColors.routeTeal}
      points={points}
    />
  );
}
