import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getMeetingPointName } from '@/components/event/eventLabels';
import { EventRouteMap } from '@/components/event/EventRouteMap';
import { Column, QueryScreen, Screen, ScreenHeader } from '@/components/ui';
import { useEvent } from '@/hooks/events';
import { useUserPosition } from '@/hooks/location';
import type { ScreenProps } from '@/navigation/types';

export function EventMapScreen({ route: { params } }: ScreenProps<'EventMap'>): ReactNode {
  const query = useEvent(params.eventId);
  const position = useUserPosition();
  const { bottom } = useSafeAreaInsets();
  return (
    <QueryScreen title="Route" query={query}>
      {(event) => (
        <Screen>
          <ScreenHeader title={event.route?.name ?? getMeetingPointName(event)} />
          <Column isFlexible>
            <EventRouteMap event={event} userLocation={position && { position }} insets={{ bottom }} />
          </Column>
        </Screen>
      )}
    </QueryScreen>
  );
}
