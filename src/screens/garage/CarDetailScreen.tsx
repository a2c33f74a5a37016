import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { CarGallery } from '@/components/garage/CarGallery';
import { ModificationList } from '@/components/garage/ModificationList';
import { ShareLinkSheet } from '@/components/share/ShareLinkSheet';
import {
  Avatar,
  Card,
  Column,
  HeroScreen,
  ListRow,
  QueryScreen,
  RowGroup,
  SectionHeader,
  StatStrip,
  Typography,
  type IconAction,
} from '@/components/ui';
import type { Car } from '@/domain/apiTypes';
import { useCar } from '@/hooks/cars';
import { useProfile } from '@/hooks/profiles';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';
import { formatCarName, formatCarSubtitle } from '@/utils/carLabels';
import { capitalizeText, joinDetails } from '@/utils/text';
import { measureDistance } from '@/utils/units';

export function CarDetailScreen({ route }: ScreenProps<'CarDetail'>): ReactNode {
  const carQuery = useCar(route.params.carId);
  return (
    <QueryScreen title="Car" query={carQuery}>
      {(car) => <CarDetail car={car} onRefresh={carQuery.refetch} />}
    </QueryScreen>
  );
}

function CarDetail({ car, onRefresh }: { car: Car; onRefresh: () => Promise<unknown> }): ReactNode {
  const navigation = useNavigation();
  const { id: userId, unit } = useCurrentUser();
  const owner = useProfile(car.ownerId).data?.user;
  const [isSharing, setIsSharing] = useState(false);
  const isOwn = car.ownerId === userId;
  const name = formatCarName(car);
  const shareAction: IconAction = { icon: 'share-outline', label: 'Share car', onPress: () => setIsSharing(true) };
  const editAction: IconAction = {
    icon: 'create-outline',
    label: 'Edit car',
    onPress: () => navigation.navigate('CarEditor', { carId: car.id }),
  };

  return (
    <HeroScreen
      title={name}
      hero={<CarGallery car={car} />}
      buttonVariant={car.photoUrls.length > 0 ? 'scrim' : 'floating'}
      actions={isOwn ? [shareAction, editAction] : [shareAction]}
      onRefresh={onRefresh}
    >
      <Column>
        <Typography role="heading" variant="screenTitle">
          {name}
        </Typography>
        <Typography color="neutral">
          {joinDetails(formatCarSubtitle(car), car.color && capitalizeText(car.color))}
        </Typography>
      </Column>
      <Card>
        <StatStrip
          stats={[
            { label: 'Odometer', ...measureDistance(car.startOdometerKm + car.trackedKm, unit) },
            { label: 'Tracked with Camber', ...measureDistance(car.trackedKm, unit) },
          ]}
        />
      </Card>
      {!isOwn && owner && (
        <RowGroup>
          <ListRow
            leading={<Avatar user={owner} />}
            title={owner.displayName}
            subtitle="Owner"
            onPress={() => navigation.navigate('UserProfile', { userId: owner.id })}
          />
        </RowGroup>
      )}
      <SectionHeader title="Modifications" />
      <ModificationList modifications={car.modifications} />
      {car.modifications.length === 0 && (
        <RowGroup>
          <ListRow
            icon="construct-outline"
            tone="neutral"
            title="None listed"
            {...(isOwn && { subtitle: 'Add what you’ve changed', onPress: editAction.onPress })}
          />
        </RowGroup>
      )}
      <ShareLinkSheet isOpen={isSharing} onClose={() => setIsSharing(false)} title={name} path={`/c/${car.id}`} />
    </HeroScreen>
  );
}
