import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { isEventStartingSoon } from '@/domain/event';
import { requestConfirmation } from '@/services/feedback';
import { appendZoneLabel, formatEventDate, formatTimeInZone } from '@/utils/eventTime';
import { START_ENTRY_ID, type LiveDriveEntry } from './useLiveDriveEntries';

function confirmEarlyStart(event: Event): Promise<boolean> {
  const meetingTime = `${formatEventDate(event, 'long')} at ${formatTimeInZone(event.startsAt, event.timeZone)}`;
  return requestConfirmation({
    title: 'Start the drive early?',
    message: `You meet on ${appendZoneLabel(meetingTime, event)}. Starting now tells everyone who’s going.`,
    confirmLabel: 'Start now',
  });
}

/** Starts, joins or opens the event's live drive. */
export function EventLiveDriveButton({ event, entry }: { event: Event; entry: LiveDriveEntry }): ReactNode {
  async function enterDrive(): Promise<void> {
    const isEarlyStart = entry.id === START_ENTRY_ID && !isEventStartingSoon(event);
    if (!isEarlyStart || (await confirmEarlyStart(event))) entry.onPress();
  }

  return (
    <Button
      variant="gradient"
      icon="navigate"
      label={entry.title}
      isLoading={entry.isLoading}
      onPress={() => void enterDrive()}
    />
  );
}
