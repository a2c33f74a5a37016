import type { ReactNode } from 'react';
import { ProgressBar, StatStrip } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import type { GuidanceStatus } from '@/store/guidance.store';
import { KMH_PER_MPS, measureDistance, measureDuration, measureSpeed } from '@/utils/units';

export function RemainingStats({
  guidance: { route, fix, remainingFraction },
}: {
  guidance: GuidanceStatus;
}): ReactNode {
  const unit = useDistanceUnit();
  const duration = measureDuration(route.durationMin * remainingFraction);
  const distance = measureDistance(route.distanceKm * remainingFraction, unit);
  const speed = measureSpeed((fix?.speedMps ?? 0) * KMH_PER_MPS, unit);
  return (
    <>
      <StatStrip
        isLarge
        stats={[
          { value: duration.value, label: `${duration.unit} left` },
          { value: distance.value, label: `${distance.unit} left` },
          { value: speed.value, label: speed.unit },
        ]}
      />
      <ProgressBar fraction={1 - remainingFraction} label="Route progress" />
    </>
  );
}
