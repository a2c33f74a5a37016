import type { ReactNode } from 'react';
import { Card, Column, Separator, StatStrip } from '@/components/ui';
import type { DriveSession } from '@/domain/apiTypes';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { measureAltitude, measureDistance, measureDuration, measureSpeed } from '@/utils/units';

export function SessionStats({ session }: { session: DriveSession }): ReactNode {
  const unit = useDistanceUnit();
  return (
    <Card>
      <Column gap="sm">
        <StatStrip
          stats={[
            { label: 'Distance', ...measureDistance(session.distanceKm, unit) },
            { label: 'Duration', ...measureDuration(session.durationMin) },
            { label: 'Climb', ...measureAltitude(session.elevationGainM, unit) },
          ]}
        />
        <Separator />
        <StatStrip
          stats={[
            { label: 'Average', ...measureSpeed(session.avgSpeedKmh, unit) },
            { label: 'Maximum', ...measureSpeed(session.maxSpeedKmh, unit) },
          ]}
        />
      </Column>
    </Card>
  );
}
