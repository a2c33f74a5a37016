import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  IconTile,
  ListRow,
  QueryView,
  Row,
  RowGroup,
  SectionHeader,
  SkeletonCards,
  Typography,
} from '@/components/ui';
import type { Car } from '@/domain/apiTypes';
import { useCars } from '@/hooks/cars';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { CarCard } from './CarCard';

export function GaragePreview({ ownerId }: { ownerId: string }): ReactNode {
  const navigation = useNavigation();
  const carsQuery = useCars(ownerId);
  const isOwn = ownerId === useCurrentUser().id;
  const hasCars = Boolean(carsQuery.data?.length);
  return (
    <>
      <SectionHeader
        title="Garage"
        action={
          hasCars && {
            label: 'See all',
            accessibilityLabel: 'See all cars',
            onPress: () => navigation.navigate('Garage', { ownerId }),
          }
        }
      />
      <QueryView query={carsQuery} skeleton={<SkeletonCards count={1} />}>
        {(cars) => (
          <PreviewCards cars={cars.slice(0, 2)} onAdd={isOwn ? () => navigation.navigate('CarEditor') : undefined} />
        )}
      </QueryView>
    </>
  );
}

function PreviewCards({ cars, onAdd }: { cars: Car[]; onAdd?: () => void }): ReactNode {
  if (cars.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="car-sport-outline"
          title={onAdd ? 'Add your first car' : 'No cars yet'}
          subtitle={onAdd && 'Show your setup and track its mileage'}
          onPress={onAdd}
        />
      </RowGroup>
    );
  }
  return (
    <Row gap="md" style={styles.cards}>
      {cars.map((car) => (
        <CarCard key={car.id} car={car} isCompact />
      ))}
      {cars.length === 1 && onAdd && (
        <Card isFlush onPress={onAdd} style={styles.addCard}>
          <IconTile icon="add" />
          <Typography variant="rowTitle">Add a car</Typography>
        </Card>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  addCard: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
