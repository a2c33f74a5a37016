import type { ReactNode } from 'react';
import { RsvpForm } from '@/components/event/editor/RsvpForm';
import { QueryScreen } from '@/components/ui';
import { useEvent } from '@/hooks/events';
import type { ScreenProps } from '@/navigation/types';

export function RsvpEditorScreen({ navigation, route: { params } }: ScreenProps<'RsvpEditor'>): ReactNode {
  return (
    <QueryScreen title="RSVP" query={useEvent(params.eventId)}>
      {(event) => <RsvpForm event={event} onDone={navigation.goBack} />}
    </QueryScreen>
  );
}
