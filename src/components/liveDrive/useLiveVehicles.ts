import { useMemo } from 'react';
import { rolePills } from '@/components/event/eventLabels';
import type { MapVehicle } from '@/components/map';
import { toLatLon } from '@/domain/geometry';
import type { CarState } from '@/domain/liveDrive/convoy';
import { useConvoy, type Convoy } from '@/hooks/useConvoy';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { themes } from '@/theme';
import { getMemberColor } from '@/utils/stableChoice';
import { getFirstName, getInitials, joinDetails } from '@/utils/text';
import { describeCarState, formatAge } from './convoyLabels';

// The dark theme's tones stand out against every member colour.
const ringColors: Partial<Record<CarState, string>> = {
  stopped: themes.dark.tones.purple.text,
  offRoute: themes.dark.tones.error.text,
};

/** Returns the other cars of convoy for a map. */
export function useConvoyVehicles(convoy: Convoy | null): MapVehicle[] {
  const unit = useDistanceUnit();
  return useMemo(() => {
    if (!convoy) return [];
    return convoy.cars.flatMap((car) => {
      const { participant, position, state } = car;
      if (!position || car.isViewer) return [];
      const { user, role, carLabel } = participant;
      const age = formatAge(convoy.nowMs - position.timeMs);
      return {
        id: user.id,
        position: toLatLon(position),
        color: getMemberColor(user.id),
        initials: getInitials(user.displayName),
        title: joinDetails(getFirstName(user.displayName), role && rolePills[role].label),
        subtitle:
          state === 'stale'
            ? joinDetails(carLabel, `${age} ago`)
            : joinDetails(carLabel, describeCarState(car, unit), age),
        isFaded: state === 'stale',
        ringColor: ringColors[state],
      };
    });
  }, [convoy, unit]);
}

/** Returns the other cars of the user's live drive. Its component renders for every position frame. */
export function useLiveVehicles(): MapVehicle[] {
  return useConvoyVehicles(useConvoy({ followsPositions: true }));
}
