import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RouteElevationChart } from '@/components/route/RouteElevationChart';
import { Card, FilterChip, HorizontalScroller, ListRow, RowGroup, SectionHeader, Touchable } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { canEditEvent, findRunGroup } from '@/domain/event';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useStartNavigation } from '@/hooks/useStartNavigation';
import { spacing } from '@/theme';
import { appendZoneLabel, formatEventDate } from '@/utils/eventTime';
import { EventRouteMap } from './EventRouteMap';
import { EventTimeline } from './EventTimeline';
import { RouteSheetSection } from './RouteSheetSection';
import { useSectionContentStyle } from './useSectionContentStyle';

export function EventItinerary({ event }: { event: Event }): ReactNode {
  const navigation = useNavigation();
  const startNavigation = useStartNavigation();
  const ownRunGroup = findRunGroup(event, useCurrentUser().id);
  const [selectedRunGroupId, setSelectedRunGroupId] = useState<string>();
  const { id: eventId, route, runGroups, routeSheetPath } = event;
  const runGroup = runGroups.find(({ id }) => id === selectedRunGroupId) ?? ownRunGroup ?? runGroups.at(0);
  const isEditable = canEditEvent(event);
  return (
    <ScrollView contentContainerStyle={[useSectionContentStyle(), styles.content]}>
      <Card isFlush style={styles.map}>
        <EventRouteMap event={event} isInteractive={false} />
        <Touchable
          aria-label="Open the map"
          style={StyleSheet.absoluteFill}
          onPress={() => navigation.navigate('EventMap', { eventId })}
        />
      </Card>
      <SectionHeader
        title={appendZoneLabel(formatEventDate(event, 'long'), event)}
        action={
          isEditable && route && { label: 'Add stop', onPress: () => navigation.navigate('StopEditor', { eventId }) }
        }
      />
      {runGroups.length > 1 && (
        <HorizontalScroller>
          {runGroups.map(({ id, name }) => (
            <FilterChip
              key={id}
              label={name}
              isSelected={id === runGroup?.id}
              onPress={() => setSelectedRunGroupId(id)}
            />
          ))}
        </HorizontalScroller>
      )}
      <EventTimeline event={event} runGroup={runGroup} />
      {route && <RouteElevationChart line={route} />}
      <RowGroup>
        {route ? (
          <ListRow
            icon="navigate-outline"
            title="Navigate this route"
            subtitle="Guidance without a live drive"
            onPress={() => void startNavigation(route)}
          />
        ) : (
          <ListRow
            icon="git-branch-outline"
            title={isEditable ? 'Add a route' : 'No route'}
            subtitle="With a route, the itinerary shows stops and arrival times."
            onPress={isEditable ? () => navigation.navigate('EventEditor', { eventId }) : undefined}
          />
        )}
      </RowGroup>
      {routeSheetPath !== undefined && <RouteSheetSection event={event} path={routeSheetPath} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md }, map: { height: 220 } });
