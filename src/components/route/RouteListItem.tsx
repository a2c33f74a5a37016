import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Icon, Row, Typography } from '@/components/ui';
import type { RouteSummary } from '@/domain/apiTypes';
import { calculateDistanceM, type LatLon } from '@/domain/geometry';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { routeModeLabels } from '@/utils/routeLabels';
import { getFirstName, joinDetails } from '@/utils/text';
import { formatDistanceInUnit } from '@/utils/units';
import { RouteSummaryCard } from './RouteSummaryCard';

const NEARBY_DISTANCE_KM = 1;

/** A card that opens a saved route. With userPosition it says how far away the start is. */
export function RouteListItem({
  route,
  userPosition,
}: {
  route: RouteSummary;
  userPosition?: LatLon | null;
}): ReactNode {
  const navigation = useNavigation();
  const { id: userId, unit } = useCurrentUser();
  const isOwn = route.owner.id === userId;

  function describeProximity(position: LatLon): string {
    const distanceKm = calculateDistanceM(position, route.geometry[0]) / 1000;
    return distanceKm < NEARBY_DISTANCE_KM ? 'starts nearby' : `${formatDistanceInUnit(distanceKm, unit)} away`;
  }

  const footer = (
    <Row gap="xs">
      {isOwn ? (
        <Icon
          name={route.isPublic ? 'earth' : 'lock-closed-outline'}
          color={route.isPublic ? 'success' : 'neutral'}
          size={14}
        />
      ) : (
        <Avatar user={route.owner} size={20} />
      )}
      <Typography variant="caption" color="neutral" numberOfLines={1} style={styles.caption}>
        {isOwn
          ? joinDetails(route.isPublic ? 'Shared' : 'Private', routeModeLabels[route.mode])
          : joinDetails(getFirstName(route.owner.displayName), userPosition && describeProximity(userPosition))}
      </Typography>
    </Row>
  );
  return (
    <RouteSummaryCard
      route={route}
      footer={footer}
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
    />
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
