import { useState, type ReactNode } from 'react';
import { FilterChip, HorizontalScroller, PagedList, StatusMessage, type Segment } from '@/components/ui';
import type { RouteOrder } from '@/domain/apiTypes';
import { useLocationAccess, useUserPosition } from '@/hooks/location';
import { useCommunityRoutes } from '@/hooks/routes';
import { RouteListItem } from './RouteListItem';

const orderOptions: Segment<RouteOrder>[] = [
  { value: 'nearest', label: 'Near me' },
  { value: 'curviest', label: 'Curviest' },
  { value: 'newest', label: 'Newest' },
];

export function CommunityRouteList(): ReactNode {
  const { permission, ensureAccess } = useLocationAccess();
  const userPosition = useUserPosition();
  const [chosenOrder, setChosenOrder] = useState<RouteOrder>('nearest');
  const canLocate = permission !== 'denied' && permission !== 'undetermined';
  const order = chosenOrder === 'nearest' && !canLocate ? 'curviest' : chosenOrder;
  const query = useCommunityRoutes(order, userPosition);

  async function chooseOrder(newOrder: RouteOrder): Promise<void> {
    if (newOrder !== 'nearest' || canLocate || (await ensureAccess('find routes near you'))) setChosenOrder(newOrder);
  }

  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={(route) => <RouteListItem route={route} userPosition={userPosition} />}
      header={
        <HorizontalScroller>
          {orderOptions.map(({ value, label }) => (
            <FilterChip key={value} label={label} isSelected={value === order} onPress={() => chooseOrder(value)} />
          ))}
        </HorizontalScroller>
      }
      skeleton={
        order === 'nearest' && !userPosition ? (
          <StatusMessage
            icon="navigate-outline"
            title="Looking for your location"
            message="Meanwhile, try Curviest or Newest."
          />
        ) : undefined
      }
      empty={{
        icon: 'earth',
        tone: 'success',
        title: 'No shared routes yet',
        message: 'Be the first: open one of your routes and turn on Share to community.',
      }}
    />
  );
}
