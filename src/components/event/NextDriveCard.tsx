import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ListRow, RowGroup, SkeletonCards } from '@/components/ui';
import { isEventOpen } from '@/domain/event';
import { useEvents } from '@/hooks/events';
import { spacing } from '@/theme';
import { EventSummaryRow } from './EventSummaryRow';

/** The next event that the user has an RSVP to, or else the next one of the user's groups. */
export function NextDriveCard(): ReactNode {
  const navigation = useNavigation();
  const { data: events, isPending, refetch } = useEvents('upcoming');
  if (isPending) return <SkeletonCards count={1} thumbnailSize={42} />;
  if (!events) {
    return (
      <RowGroup>
        <ListRow
          icon="cloud-offline-outline"
          tone="warning"
          title="Couldn’t load your events"
          subtitle="Tap to retry"
          onPress={() => void refetch()}
        />
      </RowGroup>
    );
  }

  const openEvents = events.filter(isEventOpen);
  if (openEvents.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title="Nothing planned yet"
          subtitle="Find a drive, or plan your own"
          onPress={() => navigation.navigate('Tabs', { screen: 'Events' })}
        />
      </RowGroup>
    );
  }
  const event = openEvents.find(({ rsvpStatus }) => rsvpStatus !== undefined) ?? openEvents[0];
  return (
    <Card onPress={() => navigation.navigate('EventDetail', { eventId: event.id })} style={styles.card}>
      <EventSummaryRow event={event} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
