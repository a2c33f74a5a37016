import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteLineMap } from '@/components/route/RouteLineMap';
import { TurnList } from '@/components/route/TurnList';
import { Column, QueryScreen, Screen, ScreenHeader } from '@/components/ui';
import type { Route } from '@/domain/apiTypes';
import { buildRouteIndex, getPointAtProgress } from '@/domain/routeIndex';
import { useRoute } from '@/hooks/routes';
import type { ScreenProps } from '@/navigation/types';

const JUNCTION_ZOOM = 15;

export function RouteMapScreen({ route: { params } }: ScreenProps<'RouteMap'>): ReactNode {
  const query = useRoute(params.routeId);
  const { bottom } = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function renderRoute({ line: { name, geometry, maneuvers } }: Route): ReactNode {
    const hasManeuvers = maneuvers.length > 0;
    const position =
      selectedIndex === null
        ? null
        : getPointAtProgress(buildRouteIndex(geometry), maneuvers[selectedIndex].routeProgressM);
    return (
      <Screen>
        <ScreenHeader title={name} />
        <Column isFlexible>
          <RouteLineMap
            geometry={geometry}
            highlightedPosition={position}
            camera={position && { center: position, zoom: JUNCTION_ZOOM }}
            insets={{ bottom: hasManeuvers ? 0 : bottom }}
          />
        </Column>
        {hasManeuvers && (
          <TurnList
            maneuvers={maneuvers}
            selectedIndex={selectedIndex}
            onSelect={(index) => setSelectedIndex(index === selectedIndex ? null : index)}
          />
        )}
      </Screen>
    );
  }

  return (
    <QueryScreen title="Route" query={query}>
      {renderRoute}
    </QueryScreen>
  );
}
