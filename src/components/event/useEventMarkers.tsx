import { useMemo } from 'react';
import type { MapMarker } from '@/components/map';
import { isEventOpen } from '@/domain/event';
import { toLatLon, type BoundingBox } from '@/domain/geometry';
import { useEvents, useMapEvents } from '@/hooks/events';
import { EventPin } from './EventPin';

/** Returns a pin for each event within bounds, or none if bounds is null. */
export function useEventMarkers(bounds: BoundingBox | null, onPress: (eventId: string) => void): MapMarker[] {
  const { data: mapEvents } = useMapEvents(bounds);
  // The user's own events are saved on the phone, so their pins also show offline.
  const { data: ownEvents } = useEvents('upcoming');
  const events = bounds && (mapEvents ?? ownEvents);
  return useMemo(
    () =>
      (events ?? [])
        .filter(isEventOpen)
        // The soonest event is drawn last, above others at the same meeting point.
        .reverse()
        .map((event) => ({
          id: event.id,
          position: toLatLon(event),
          anchor: 'bottom',
          content: <EventPin event={event} onPress={() => onPress(event.id)} />,
        })),
    [events, onPress],
  );
}
