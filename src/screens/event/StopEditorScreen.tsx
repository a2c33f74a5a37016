import type { ReactNode } from 'react';
import { StopForm } from '@/components/event/editor/StopForm';
import { QueryScreen, ScrollScreen, StatusMessage } from '@/components/ui';
import { useEvent } from '@/hooks/events';
import type { ScreenProps } from '@/navigation/types';

export function StopEditorScreen({ navigation, route: { params } }: ScreenProps<'StopEditor'>): ReactNode {
  return (
    <QueryScreen title="Stop" query={useEvent(params.eventId)}>
      {(event) =>
        event.route ? (
          <StopForm event={event} route={event.route} stop={params.stop} onDone={navigation.goBack} />
        ) : (
          <ScrollScreen title="Stop">
            <StatusMessage
              icon="git-branch-outline"
              title="The route was removed"
              message="A stop needs a route to be on."
            />
          </ScrollScreen>
        )
      }
    </QueryScreen>
  );
}
