import type { ReactNode } from 'react';
import { EventLiveDriveButton } from '@/components/liveDrive/EventLiveDriveButton';
import { useLiveDriveEntries } from '@/components/liveDrive/useLiveDriveEntries';
import { ScreenFooter } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { canEditEvent } from '@/domain/event';

/** A footer that exists only while the user can start or join the event's live drive. */
export function LiveDriveFooter({ event }: { event: Event }): ReactNode {
  if (useLiveDriveEntries({ eventId: event.id }, canEditEvent(event)).length === 0) return null;
  return (
    <ScreenFooter>
      <EventLiveDriveButton eventId={event.id} />
    </ScreenFooter>
  );
}
