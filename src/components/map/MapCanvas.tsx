import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Notice } from '@/components/ui';
import { fromLonLat, toLonLat, type LatLon } from '@/domain/geometry';
import { useServices } from '@/hooks/useServices';
import type { MapInsets } from '@/services/device/map/mapRenderer';
import { createStyleHook, spacing, useTheme } from '@/theme';
import { buildLineFeatures, buildUserLocationFeatures, buildVehicleFeatures } from './mapFeatures';
import { layerImages, lineLayers, userLocationLayers, vehicleLayers } from './mapLayers';
import type { MapCamera, MapLine, MapMarker, MapUserLocation, MapVehicle, MapViewport } from './mapTypes';
import { buildRendererCamera, FIX_INTERVAL_MS } from './rendererCamera';
import { useSmoothPositions } from './useSmoothPositions';

const VEHICLE_TRANSITION_MS = 3000;
const NO_ITEMS: readonly never[] = [];

export interface MapCanvasProps {
  camera: MapCamera;
  /** Memoize lines: a new array is sent to the map again. */
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  vehicles?: readonly MapVehicle[];
  userLocation?: MapUserLocation | null;
  /** The edges that bars and sheets cover. */
  insets?: Partial<MapInsets>;
  isInteractive?: boolean;
  /** Without a style the map fills its parent. */
  style?: StyleProp<ViewStyle>;
  onPress?: (position: LatLon) => void;
  onLongPress?: (position: LatLon) => void;
  onLinePress?: (lineId: string) => void;
  onVehiclePress?: (vehicleId: string) => void;
  /** The user is moving the map. */
  onGesture?: () => void;
  onViewportChange?: (viewport: MapViewport) => void;
}

/** The map that every screen uses. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const {
    lines = NO_ITEMS,
    markers = NO_ITEMS,
    vehicles = NO_ITEMS,
    userLocation,
    insets = {},
    isInteractive = true,
  } = props;
  const { MapRenderer } = useServices().device;
  const styles = useStyles();
  const casingColor = useTheme().colors.surface;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [hasLoadError, setHasLoadError] = useState(false);

  const { camera } = useStableValue({
    camera: buildRendererCamera(props.camera, insets, isMotionReduced),
    revision: props.camera.revision,
  });
  const userLocations = useStableValue(userLocation ? [{ id: 'user', ...userLocation }] : []);
  const movingUserLocations = useSmoothPositions(userLocations, FIX_INTERVAL_MS, isFocused);
  const movingVehicles = useSmoothPositions<MapVehicle>(vehicles, VEHICLE_TRANSITION_MS, isFocused);

  const lineFeatures = useMemo(() => buildLineFeatures(lines, casingColor), [lines, casingColor]);
  const vehicleFeatures = useMemo(() => buildVehicleFeatures(movingVehicles), [movingVehicles]);
  const userLocationFeatures = useMemo(() => buildUserLocationFeatures(movingUserLocations), [movingUserLocations]);

  const containerStyle = [styles.map, props.style ?? StyleSheet.absoluteFill];
  if (hasLoadError) {
    return (
      <View style={[containerStyle, styles.failed, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Notice
          tone="warning"
          icon="map-outline"
          title="The map couldn’t load"
          message="Everything else still works."
          action={{ label: 'Retry', onPress: () => setHasLoadError(false) }}
        />
      </View>
    );
  }
  return (
    <View testID="map" style={containerStyle}>
      <MapRenderer
        camera={camera}
        sources={[
          { id: 'lines', features: lineFeatures, layers: lineLayers, onFeaturePress: props.onLinePress },
          { id: 'vehicles', features: vehicleFeatures, layers: vehicleLayers, onFeaturePress: props.onVehiclePress },
          { id: 'userLocation', features: userLocationFeatures, layers: userLocationLayers },
        ]}
        markers={markers.map(({ id, position, anchor = 'center', content }) => ({
          id,
          coordinate: toLonLat(position),
          anchor,
          content,
        }))}
        images={layerImages}
        bottomInset={insets.bottom ?? 0}
        isInteractive={isInteractive}
        onPress={(coordinate) => props.onPress?.(fromLonLat(coordinate))}
        onLongPress={(coordinate) => props.onLongPress?.(fromLonLat(coordinate))}
        onGesture={() => props.onGesture?.()}
        onIdle={(viewport) => props.onViewportChange?.({ ...viewport, center: fromLonLat(viewport.center) })}
        onLoadError={() => setHasLoadError(true)}
      />
    </View>
  );
}

/** Returns the same object for as long as the JSON form of value is unchanged. */
function useStableValue<Value>(value: Value): Value {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as Value, [json]);
}

const useStyles = createStyleHook(({ colors }) => ({
  map: { backgroundColor: colors.mapLand, overflow: 'hidden' },
  failed: { justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
