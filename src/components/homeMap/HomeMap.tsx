import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEventMarkers } from '@/components/event/useEventMarkers';
import { LocationPin } from '@/components/geocoding/LocationPin';
import { useLiveVehicles } from '@/components/liveDrive/useLiveVehicles';
import { MapCanvas, type MapCanvasProps, type MapMarker } from '@/components/map';
import { useMapTopInset } from '@/components/map/MapTopBar';
import { useDefaultCamera } from '@/components/map/useDefaultCamera';
import { useMovableCamera } from '@/components/map/useMovableCamera';
import { buildRouteEndMarkers } from '@/components/route/routeEndMarkers';
import { IconButton } from '@/components/ui';
import { toLatLon, type LatLon } from '@/domain/geometry';
import { roundPosition } from '@/domain/namedLocation';
import { useLocationAccess, useUserPosition } from '@/hooks/location';
import { playSelectionHaptic, showFailureToast } from '@/services/feedback';
import { sizes, spacing } from '@/theme';
import type { LayerVisibility } from './LayerChips';
import type { MapSelection } from './useMapSelection';
import { useRouteLines } from './useRouteLines';

const INITIAL_ZOOM = 10.5;
const USER_ZOOM = 13;

interface HomeMapProps {
  visibility: LayerVisibility;
  selection: MapSelection;
  bottomInset: number;
  onEventPress: (eventId: string) => void;
}

function buildSelectionMarkers({ route, location }: MapSelection): MapMarker[] {
  if (route) return buildRouteEndMarkers(route.geometry);
  if (!location) return [];
  return [
    { id: 'location', position: toLatLon(location), anchor: 'bottom', content: <LocationPin label={location.name} /> },
  ];
}

/** The only part of the tab that renders for a live drive's position frame. */
function MapWithLiveVehicles(props: MapCanvasProps): ReactNode {
  return <MapCanvas {...props} vehicles={useLiveVehicles()} />;
}

/** The Map tab's map. It reads the phone's position itself, so that the rest of the tab does not render with it. */
export function HomeMap({ visibility, selection, bottomInset, onEventPress }: HomeMapProps): ReactNode {
  const navigation = useNavigation();
  const topInset = useMapTopInset() + sizes.touchTarget;
  const { permission, ensureAccess } = useLocationAccess();
  const userPosition = useUserPosition();
  const defaultCamera = useDefaultCamera(userPosition, INITIAL_ZOOM);
  const { viewport, cameraProps } = useMovableCamera(selection.camera ?? defaultCamera, bottomInset);
  const { routes, lines } = useRouteLines(visibility, viewport?.center ?? userPosition, selection.route);
  const eventMarkers = useEventMarkers(visibility.events && viewport ? viewport.bounds : null, onEventPress);

  async function showUserPosition(): Promise<void> {
    if (userPosition) selection.moveCamera({ center: userPosition, zoom: USER_ZOOM });
    else if (permission === 'granted') showFailureToast('Still looking for your location.');
    else await ensureAccess('show you on the map');
  }

  function createEvent(position: LatLon): void {
    const [lat, lon] = roundPosition(position, 6);
    playSelectionHaptic();
    navigation.navigate('EventEditor', { lat, lon });
  }

  function selectRoute(routeId: string): void {
    const route = routes.find(({ id }) => id === routeId);
    if (route) selection.selectRoute(route);
  }

  return (
    <>
      <MapWithLiveVehicles
        {...cameraProps}
        lines={lines}
        markers={[...eventMarkers, ...buildSelectionMarkers(selection)]}
        userLocation={userPosition && { position: userPosition }}
        insets={{ top: topInset, bottom: bottomInset }}
        onLongPress={createEvent}
        onLinePress={selectRoute}
      />
      {permission !== 'denied' && (
        <IconButton
          icon="locate"
          label="Show my location"
          variant="floating"
          color={userPosition ? 'primary' : 'neutral'}
          style={[styles.locateButton, { bottom: bottomInset + spacing.xxl }]}
          onPress={showUserPosition}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ locateButton: { position: 'absolute', right: spacing.lg } });
