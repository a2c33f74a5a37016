import type { ReactNode } from 'react';
import { StatStrip } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import type { RouteFigures } from '@/utils/routeLabels';
import { measureDistance, measureDuration } from '@/utils/units';

export function RouteStats({ line }: { line: RouteFigures }): ReactNode {
  const unit = useDistanceUnit();
  return (
    <StatStrip
      stats={[
        { label: 'Distance', ...measureDistance(line.distanceKm, unit) },
        { label: 'Driving', ...measureDuration(line.durationMin) },
        { label: 'Curviness', value: String(line.curvinessScore) },
      ]}
    />
  );
}
