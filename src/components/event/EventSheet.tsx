import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ModalSheet, QueryView, Row } from '@/components/ui';
import { useEvent } from '@/hooks/events';
import { openDirections } from '@/services/externalApps';
import { EventCard, EventCardSkeletons } from './EventCard';

/** The preview of the event whose pin was tapped. It is open while eventId is set. */
export function EventSheet({ eventId, onClose }: { eventId: string | null; onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  // The content stays while the sheet closes.
  const [shownEventId, setShownEventId] = useState<string>();
  if (eventId !== null && eventId !== shownEventId) setShownEventId(eventId);
  const query = useEvent(shownEventId);

  function openEvent(id: string): void {
    onClose();
    navigation.navigate('EventDetail', { eventId: id });
  }

  return (
    <ModalSheet isOpen={eventId !== null} onClose={onClose}>
      <QueryView query={query} skeleton={<EventCardSkeletons count={1} />}>
        {(event) => (
          <>
            <EventCard event={event} />
            <Row gap="sm">
              <Button label="Directions" variant="secondary" onPress={() => openDirections(event)} />
              <Button
                label="Open event"
                variant="gradient"
                style={styles.mainButton}
                onPress={() => openEvent(event.id)}
              />
            </Row>
          </>
        )}
      </QueryView>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ mainButton: { flex: 1 } });
