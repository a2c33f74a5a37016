import type { ReactNode } from 'react';
import { ExistingEventForm } from '@/components/event/editor/ExistingEventForm';
import { NewEventForm } from '@/components/event/editor/NewEventForm';
import { QueryScreen } from '@/components/ui';
import { useEvent } from '@/hooks/events';
import { useRoute } from '@/hooks/routes';
import type { ScreenProps } from '@/navigation/types';
import { buildDuplicateValues, buildNewEventValues, type EventValues } from '@/utils/eventValues';

export function EventEditorScreen({ navigation, route: { params = {} } }: ScreenProps<'EventEditor'>): ReactNode {
  const { eventId, sourceEventId, routeId } = params;
  const eventQuery = useEvent(eventId ?? sourceEventId);
  const routeQuery = useRoute(routeId);

  function renderNewEventForm(defaultValues: EventValues): ReactNode {
    return (
      <NewEventForm
        defaultValues={defaultValues}
        sourceEventId={sourceEventId}
        onCreated={(event) => navigation.replace('EventDetail', { eventId: event.id })}
      />
    );
  }

  if (eventId !== undefined) {
    return (
      <QueryScreen title="Edit event" query={eventQuery}>
        {(event) => <ExistingEventForm event={event} onSaved={navigation.goBack} />}
      </QueryScreen>
    );
  }
  if (sourceEventId !== undefined) {
    return (
      <QueryScreen title="New event" query={eventQuery}>
        {(event) => renderNewEventForm(buildDuplicateValues(event))}
      </QueryScreen>
    );
  }
  if (routeId !== undefined) {
    return (
      <QueryScreen title="New event" query={routeQuery}>
        {(route) => renderNewEventForm(buildNewEventValues(params, route))}
      </QueryScreen>
    );
  }
  return renderNewEventForm(buildNewEventValues(params));
}
