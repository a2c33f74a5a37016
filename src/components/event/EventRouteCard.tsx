import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteStats } from '@/components/route/RouteStats';
import { RouteThumbnail } from '@/components/route/RouteThumbnail';
import { ListRow, RowGroup } from '@/components/ui';
import type { Event, RouteLine } from '@/domain/apiTypes';
import { findRunGroup } from '@/domain/event';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { formatTimeInZone } from '@/utils/eventTime';
import { formatCount, joinDetails } from '@/utils/text';

interface EventRouteCardProps {
  event: Event;
  route: RouteLine;
  onPress: () => void;
}

export function EventRouteCard({ event, route, onPress }: EventRouteCardProps): ReactNode {
  const offsetMin = findRunGroup(event, useCurrentUser().id)?.departureOffsetMin;
  const subtitle = joinDetails(
    event.stops.length === 0 ? 'No stops' : formatCount(event.stops.length, 'stop'),
    event.finishesAt && `finish by ${formatTimeInZone(event.finishesAt, event.timeZone, offsetMin)}`,
  );
  return (
    <RowGroup>
      <ListRow
        leading={<RouteThumbnail geometry={route.geometry} size={64} />}
        title={route.name}
        subtitle={subtitle}
        onPress={onPress}
      />
      <View style={styles.stats}>
        <RouteStats line={route} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ stats: { padding: spacing.md } });
