import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventCard, EventCardSkeletons } from '@/components/event/EventCard';
import { Button, PagedList, Screen, SegmentedControl, TabHeader, type StatusMessageProps } from '@/components/ui';
import { useEvents } from '@/hooks/events';
import { spacing } from '@/theme';

const segments = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'discover', label: 'Discover' },
  { value: 'past', label: 'Past' },
] as const;

type ListScope = (typeof segments)[number]['value'];

export function EventsScreen(): ReactNode {
  const navigation = useNavigation();
  const [scope, setScope] = useState<ListScope>('upcoming');
  const query = useEvents(scope);

  function openEditor(): void {
    navigation.navigate('EventEditor');
  }

  const emptyStates: Record<ListScope, StatusMessageProps> = {
    upcoming: {
      icon: 'calendar-outline',
      title: 'No drives planned',
      message: 'Your own events and those of your groups show up here.',
      action: { label: 'Discover events', onPress: () => setScope('discover') },
    },
    discover: {
      icon: 'compass-outline',
      title: 'No other public events',
      message: 'Plan one and invite other drivers along.',
      action: { label: 'Plan a drive', onPress: openEditor },
    },
    past: {
      icon: 'flag-outline',
      title: 'No past events yet',
      message: 'Events move here once they’re over.',
      action: { label: 'See what’s coming', onPress: () => setScope('upcoming') },
    },
  };

  return (
    <Screen>
      <TabHeader title="Events">
        <Button label="Create" accessibilityLabel="Create event" icon="add" size="compact" onPress={openEditor} />
      </TabHeader>
      <View style={styles.segments}>
        <SegmentedControl segments={segments} value={scope} onChange={setScope} />
      </View>
      <PagedList
        key={scope}
        query={query}
        keyExtractor={(event) => event.id}
        renderItem={(event) => (
          <EventCard event={event} onPress={() => navigation.navigate('EventDetail', { eventId: event.id })} />
        )}
        skeleton={<EventCardSkeletons count={3} />}
        empty={emptyStates[scope]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
