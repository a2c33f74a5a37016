import type { ReactNode } from 'react';
import { EventLiveDriveButton } from '@/components/liveDrive/EventLiveDriveButton';
import { useLiveDriveEntries } from '@/components/liveDrive/useLiveDriveEntries';
import { ScreenFooter } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { canEditEvent } from '@/domain/event';

/** A footer that exists only while the user can start or join the event's live drive. */
export function LiveDriveFooter({ event }: { event: Event }): ReactNode {
  const entry = useLiveDriveEntries({ eventId: event.id }, canEditEvent(event)).at(0);
  if (!entry) return null;
  return (
    <ScreenFooter>
      <EventLiveDriveButton event={event} entry={entry} />
    </ScreenFooter>
  );
}
