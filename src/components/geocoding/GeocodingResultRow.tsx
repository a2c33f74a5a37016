import type { ReactNode } from 'react';
import { ListRow, type IconName } from '@/components/ui';
import type { GeocodingResult, LocationKind } from '@/domain/apiTypes';
import { calculateDistanceM, toLatLon, type LatLon } from '@/domain/geometry';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import type { Tone } from '@/theme';
import { joinDetails } from '@/utils/text';
import { formatDistanceInUnit } from '@/utils/units';

const appearancesByKind: Record<LocationKind, { label: string; icon: IconName; tone: Tone }> = {
  town: { label: 'Town', icon: 'business-outline', tone: 'primary' },
  village: { label: 'Village', icon: 'home-outline', tone: 'primary' },
  neighbourhood: { label: 'Neighbourhood', icon: 'home-outline', tone: 'primary' },
  pass: { label: 'Mountain pass', icon: 'triangle-outline', tone: 'success' },
  viewpoint: { label: 'Viewpoint', icon: 'camera-outline', tone: 'success' },
  fuel: { label: 'Fuel', icon: 'water-outline', tone: 'warning' },
  food: { label: 'Food and drink', icon: 'cafe-outline', tone: 'warning' },
  parking: { label: 'Parking', icon: 'car-outline', tone: 'purple' },
  landmark: { label: 'Landmark', icon: 'location-outline', tone: 'purple' },
  road: { label: 'Road', icon: 'trail-sign-outline', tone: 'neutral' },
};

interface GeocodingResultRowProps {
  result: GeocodingResult;
  userPosition: LatLon | null;
  onPress: () => void;
}

export function GeocodingResultRow({ result, userPosition, onPress }: GeocodingResultRowProps): ReactNode {
  const unit = useDistanceUnit();
  const { label, icon, tone } = appearancesByKind[result.kind];
  const distance =
    userPosition && formatDistanceInUnit(calculateDistanceM(userPosition, toLatLon(result)) / 1000, unit);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={result.name}
      subtitle={joinDetails(label, result.locality, distance)}
      onPress={onPress}
    />
  );
}
