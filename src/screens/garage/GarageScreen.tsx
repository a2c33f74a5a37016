import type { ReactNode } from 'react';
import { CarCard } from '@/components/garage/CarCard';
import { PagedList, Screen, ScreenHeader, Skeleton, SkeletonBlock, type IconAction } from '@/components/ui';
import { useCars } from '@/hooks/cars';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';

const CARD_HEIGHT = 240;

export function GarageScreen({ navigation, route }: ScreenProps<'Garage'>): ReactNode {
  const { ownerId } = route.params;
  const carsQuery = useCars(ownerId);
  const isOwn = ownerId === useCurrentUser().id;
  const addAction: IconAction = { icon: 'add', label: 'Add a car', onPress: () => navigation.navigate('CarEditor') };

  return (
    <Screen>
      <ScreenHeader title={isOwn ? 'My garage' : 'Garage'} actions={isOwn ? [addAction] : []} />
      <PagedList
        query={carsQuery}
        keyExtractor={(car) => car.id}
        renderItem={(car) => <CarCard car={car} />}
        empty={{ icon: 'car-sport-outline', title: 'No cars yet', action: isOwn ? addAction : undefined }}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={CARD_HEIGHT} />
            <SkeletonBlock height={CARD_HEIGHT} />
          </Skeleton>
        }
      />
    </Screen>
  );
}
