import type { ReactNode } from 'react';
import { LocationAccessNotice } from '@/components/route/LocationAccessNotice';
import { SegmentedControl } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { routeModeLabels } from '@/utils/routeLabels';
import { detourRange, distanceRanges } from '@/utils/routeRequest';
import { RangeField } from './RangeField';
import { RequestLocations, type RouteRequestProps } from './RequestLocations';

const modeSegments = (['loop', 'p2p'] as const).map((value) => ({ value, label: routeModeLabels[value] }));

export function RouteRequestForm({ request, hasUserPosition, onChange }: RouteRequestProps): ReactNode {
  const unit = useDistanceUnit();
  return (
    <>
      <SegmentedControl segments={modeSegments} value={request.mode} onChange={(mode) => onChange({ mode })} />
      {!request.start && <LocationAccessNotice purpose="start from here" />}
      <RequestLocations request={request} hasUserPosition={hasUserPosition} onChange={onChange} />
      {request.mode === 'loop' ? (
        <RangeField
          label="Distance"
          hint="Give or take 15%"
          range={distanceRanges[unit]}
          value={request.targetDistance}
          formatValue={(distance) => `${distance} ${unit}`}
          onChange={(targetDistance) => onChange({ targetDistance })}
        />
      ) : (
        <RangeField
          label="Maximum detour"
          hint="Over the fastest route"
          range={detourRange}
          value={request.maxDetourPercent}
          formatValue={(percent) => `${percent}%`}
          onChange={(maxDetourPercent) => onChange({ maxDetourPercent })}
        />
      )}
    </>
  );
}
