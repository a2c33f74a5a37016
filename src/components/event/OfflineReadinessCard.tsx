import type { ReactNode } from 'react';
import { OfflineMapRow } from '@/components/offlineMap/OfflineMapRow';
import { ListRow, RowGroup } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { isEventOpen } from '@/domain/event';
import { useStoredEventsStore } from '@/store/storedEvents.store';

/** Tells an attendee what is on the phone for use without signal. */
export function OfflineReadinessCard({ event }: { event: Event }): ReactNode {
  const isStored = useStoredEventsStore(({ events }) =>
    events.some(({ id, version }) => id === event.id && version >= event.version),
  );
  if (event.rsvpStatus === undefined || !isEventOpen(event)) return null;
  return (
    <RowGroup>
      {isStored ? (
        <ListRow
          icon="cloud-done-outline"
          tone="success"
          title="Ready without signal"
          subtitle={event.route ? 'Route and stops are on this phone' : 'The plan is on this phone'}
        />
      ) : (
        <ListRow
          icon="cloud-offline-outline"
          tone="warning"
          title="Not on this phone yet"
          subtitle="Pull down to save it"
        />
      )}
      {event.route && <OfflineMapRow name={event.title} geometry={event.route.geometry} />}
    </RowGroup>
  );
}
