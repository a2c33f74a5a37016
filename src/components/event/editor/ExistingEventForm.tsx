import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ListRow, Pill, RowGroup, SectionHeader } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { useUpdateEvent } from '@/hooks/events';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useServices } from '@/hooks/useServices';
import { hasErrorStatus } from '@/services/api/client';
import { eventSchema } from '@/utils/eventSchemas';
import { buildEventInput, buildEventValues, mergeEventValues, type EventValues } from '@/utils/eventValues';
import { formatCount } from '@/utils/text';
import { AttendeeRow } from '../AttendeeRow';
import { EventFormScreen } from './EventFormScreen';

// The form is not virtualized.
const MAX_ATTENDEE_ROW_COUNT = 50;

export function ExistingEventForm({ event, onSaved }: { event: Event; onSaved: () => void }): ReactNode {
  const { eventSync } = useServices();
  const updateEvent = useUpdateEvent(event.id);
  // A background refetch must not advance the version that the edits are based on.
  const [baseEvent, setBaseEvent] = useState(event);
  const form = useForm<EventValues>({
    resolver: yupResolver(eventSchema),
    context: { currentStartsAt: baseEvent.startsAt },
    defaultValues: buildEventValues(baseEvent),
  });

  function rebaseEdits(latestEvent: Event): void {
    const values = mergeEventValues(buildEventValues(baseEvent), form.getValues(), buildEventValues(latestEvent));
    form.reset(values, { keepDefaultValues: true });
    setBaseEvent(latestEvent);
  }

  const submission = useFormSubmit(form, async (values) => {
    try {
      await updateEvent.mutateAsync({ ...buildEventInput(values), version: baseEvent.version });
    } catch (error) {
      if (hasErrorStatus(error, 409)) rebaseEdits(await eventSync.refreshEvent(event.id));
      throw error;
    }
    onSaved();
  });
  useDiscardGuard(form.formState);

  const hiddenCount = event.attendees.length - MAX_ATTENDEE_ROW_COUNT;
  return (
    <EventFormScreen form={form} submission={submission} event={event} coverId={event.id}>
      <SectionHeader title={formatCount(event.attendees.length, 'RSVP')} />
      <RowGroup>
        <ListRow
          icon="notifications-outline"
          title="Camber tells them"
          subtitle="If the time, meeting point or route changes"
        />
        {event.attendees.slice(0, MAX_ATTENDEE_ROW_COUNT).map((attendee) => (
          <AttendeeRow
            key={attendee.user.id}
            attendee={attendee}
            trailing={attendee.status === 'waitlisted' && <Pill label="Waitlist" tone="warning" />}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow icon="people-outline" title={`${hiddenCount} more`} subtitle="Listed in the event’s Cars tab" />
        )}
      </RowGroup>
    </EventFormScreen>
  );
}
