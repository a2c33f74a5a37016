import type { ReactNode } from 'react';
import { useLiveDriveEntries } from '@/components/liveDrive/useLiveDriveEntries';
import { ActionCard } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { canEditEvent, isEventStartingSoon } from '@/domain/event';
import { useNow } from '@/hooks/useNow';

const UPDATE_INTERVAL_MS = 60_000;

/** Offers to join the event's running drive, and shortly before the meeting time offers an organizer to start it. */
export function LiveDriveCard({ event }: { event: Event }): ReactNode {
  const isStartingSoon = isEventStartingSoon(event, useNow(UPDATE_INTERVAL_MS));
  const entry = useLiveDriveEntries({ eventId: event.id }, canEditEvent(event) && isStartingSoon).at(0);
  return entry && <ActionCard icon="navigate" {...entry} />;
}
