import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Pill, Row, Typography } from '@/components/ui';
import type { Car } from '@/domain/apiTypes';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { formatCarName, formatCarSubtitle } from '@/utils/carLabels';
import { formatCount, joinDetails } from '@/utils/text';
import { formatDistanceInUnit } from '@/utils/units';
import { CarPicture } from './CarPicture';

/** A compact card shares its row with another one. */
export function CarCard({ car, isCompact }: { car: Car; isCompact?: boolean }): ReactNode {
  const navigation = useNavigation();
  const odometer = formatDistanceInUnit(car.startOdometerKm + car.trackedKm, useDistanceUnit());
  return (
    <Card
      isFlush
      onPress={() => navigation.navigate('CarDetail', { carId: car.id })}
      style={isCompact && styles.compactCard}
    >
      <CarPicture car={car} style={styles.picture} />
      <Row gap="sm" style={styles.text}>
        <Column isFlexible>
          <Typography variant={isCompact ? 'rowTitle' : 'section'} numberOfLines={1}>
            {formatCarName(car)}
          </Typography>
          <Typography variant="secondary" color="neutral" numberOfLines={isCompact ? 1 : 2}>
            {joinDetails(formatCarSubtitle(car), !isCompact && odometer)}
          </Typography>
        </Column>
        {!isCompact && car.modifications.length > 0 && (
          <Pill label={formatCount(car.modifications.length, 'mod')} icon="construct" />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { flex: 1 },
  picture: { aspectRatio: 2.05 },
  text: { padding: spacing.md },
});
