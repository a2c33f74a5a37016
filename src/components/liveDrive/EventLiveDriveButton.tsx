import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { canEditEvent } from '@/domain/event';
import { useEvent } from '@/hooks/events';
import { useLiveDriveEntries } from './useLiveDriveEntries';

/** Start for an organizer, Join while the event's drive runs, and otherwise nothing. */
export function EventLiveDriveButton({ eventId }: { eventId: string }): ReactNode {
  const { data: event } = useEvent(eventId);
  const entry = useLiveDriveEntries({ eventId }, event !== undefined && canEditEvent(event)).at(0);
  if (!entry) return null;
  return (
    <Button
      variant="gradient"
      icon="navigate"
      label={entry.title}
      isLoading={entry.isLoading}
      onPress={entry.onPress}
    />
  );
}
