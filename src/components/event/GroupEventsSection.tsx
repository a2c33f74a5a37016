import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, HorizontalScroller, ListRow, QueryView, RowGroup, SectionHeader } from '@/components/ui';
import type { EventSummary } from '@/domain/apiTypes';
import { useGroupEvents } from '@/hooks/events';
import { EventCard, EventCardSkeletons } from './EventCard';

interface GroupEventsSectionProps {
  groupId: string;
  /** Whether the user is an active member of the group. */
  canCreate?: boolean;
}

export function GroupEventsSection({ groupId, canCreate }: GroupEventsSectionProps): ReactNode {
  const navigation = useNavigation();
  const query = useGroupEvents(groupId);

  function renderEvents(events: EventSummary[]): ReactNode {
    if (events.length === 0) {
      const subtitle = canCreate ? 'Any member can plan the next one.' : 'New events will show up here.';
      return (
        <RowGroup>
          <ListRow icon="calendar-outline" title="No drive planned" subtitle={subtitle} />
        </RowGroup>
      );
    }
    const cards = events.map((event) => (
      <EventCard
        key={event.id}
        event={event}
        isCompact
        style={events.length > 1 && styles.carouselCard}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      />
    ));
    if (events.length === 1) return cards;
    return (
      <HorizontalScroller>
        {cards}
        {query.hasNextPage && (
          <Button
            label="Show more"
            variant="secondary"
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </HorizontalScroller>
    );
  }

  return (
    <>
      <SectionHeader
        title="Upcoming events"
        action={canCreate && { label: 'New event', onPress: () => navigation.navigate('EventEditor', { groupId }) }}
      />
      <QueryView query={query} skeleton={<EventCardSkeletons count={1} />}>
        {renderEvents}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ carouselCard: { width: 248 } });
