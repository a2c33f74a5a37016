import type { ReactNode } from 'react';
import { RunGroupForm } from '@/components/event/editor/RunGroupForm';
import { QueryScreen } from '@/components/ui';
import { useEvent } from '@/hooks/events';
import type { ScreenProps } from '@/navigation/types';

export function RunGroupEditorScreen({ navigation, route: { params } }: ScreenProps<'RunGroupEditor'>): ReactNode {
  return (
    <QueryScreen title="Run groups" query={useEvent(params.eventId)}>
      {(event) => <RunGroupForm event={event} onDone={navigation.goBack} />}
    </QueryScreen>
  );
}
