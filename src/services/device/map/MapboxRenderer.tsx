import {
  Camera,
  CircleLayer,
  Images,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  SymbolLayer,
  type CameraStop,
} from '@rnmapbox/maps';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import type { LonLat } from '@/domain/geometry';
import { spacing, useTheme } from '@/theme';
import { hasMapboxToken, mapboxStyleUrls } from './mapboxConfiguration';
import type { MapRendererProps, RendererCamera, RendererLayer, RendererSource } from './mapRenderer';

const LOGO_WIDTH = 88;
const markerAnchors = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export function MapboxRenderer(props: MapRendererProps): ReactNode {
  const { camera, sources, markers, images, bottomInset, isInteractive, onLoadError } = props;
  const { scheme } = useTheme();
  const cameraRef = useRef<Camera>(null);
  const [initialStop] = useState(() => buildCameraStop({ ...camera, animationMs: 0 }));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const handlers = useMapHandlers(props, setIsStyleLoaded);

  useEffect(() => {
    if (isStyleLoaded) cameraRef.current?.setCamera(buildCameraStop(camera));
  }, [camera, isStyleLoaded]);

  useEffect(() => {
    if (!hasMapboxToken()) onLoadError();
  }, [onLoadError]);

  if (!hasMapboxToken()) return null;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={mapboxStyleUrls[scheme]}
      projection="mercator"
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // Android's SurfaceView ignores the clipping and scrolling of a card.
      surfaceView={isInteractive}
      logoPosition={{ left: spacing.sm, bottom: bottomInset + spacing.sm }}
      attributionPosition={{ left: spacing.sm + LOGO_WIDTH, bottom: bottomInset + spacing.sm }}
      {...handlers}
      // Once the style has loaded, an error concerns single tiles and the map stays usable.
      onMapLoadingError={isStyleLoaded ? undefined : handlers.onMapLoadingError}
    >
      <Camera ref={cameraRef} defaultSettings={initialStop} />
      <Images images={images} />
      {sources.map((source) => (
        <LayeredSource key={source.id} {...source} />
      ))}
      {markers.map(({ id, coordinate, anchor, content }) => (
        <MarkerView key={id} coordinate={coordinate} anchor={markerAnchors[anchor]} allowOverlap allowOverlapWithPuck>
          {content}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** The handlers keep their identity, because MapView makes a native call whenever one of them changes. */
function useMapHandlers(
  props: MapRendererProps,
  setIsStyleLoaded: (isLoaded: boolean) => void,
): Partial<ComponentProps<typeof MapView>> {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  return useMemo(
    () => ({
      onPress: ({ geometry }) => latestProps.current.onPress(geometry.coordinates as LonLat),
      onLongPress: ({ geometry }) => latestProps.current.onLongPress(geometry.coordinates as LonLat),
      onCameraChanged: ({ gestures }) => gestures.isGestureActive && latestProps.current.onGesture(),
      onMapIdle: ({ properties: { center, bounds, zoom } }) =>
        latestProps.current.onIdle({
          center: center as LonLat,
          bounds: [bounds.sw[0], bounds.sw[1], bounds.ne[0], bounds.ne[1]],
          zoom,
        }),
      onDidFinishLoadingStyle: () => setIsStyleLoaded(true),
      onMapLoadingError: () => latestProps.current.onLoadError(),
    }),
    [setIsStyleLoaded],
  );
}

// ShapeSource serializes its shape on every render, so a long route must not render with each vehicle frame.
const LayeredSource = memo(function LayeredSource({ id, features, layers, onFeaturePress }: RendererSource): ReactNode {
  return (
    <ShapeSource
      id={id}
      shape={features}
      onPress={onFeaturePress && ((event) => onFeaturePress(String(event.features[0].properties?.id)))}
    >
      {layers.map(renderLayer)}
    </ShapeSource>
  );
});

function renderLayer(layer: RendererLayer): ReactElement {
  switch (layer.type) {
    case 'line':
      return <LineLayer key={layer.id} id={layer.id} style={layer.style} />;
    case 'circle':
      return <CircleLayer key={layer.id} id={layer.id} style={layer.style} />;
    case 'symbol':
      return <SymbolLayer key={layer.id} id={layer.id} style={layer.style} />;
  }
}

function buildCameraStop({ target, bearingDeg, padding, animationMs, isLinear }: RendererCamera): CameraStop {
  const stop: CameraStop = {
    heading: bearingDeg,
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
    animationDuration: animationMs,
    animationMode: isLinear ? 'linearTo' : 'easeTo',
  };
  if ('center' in target) return { ...stop, centerCoordinate: target.center, zoomLevel: target.zoom };
  const [minLon, minLat, maxLon, maxLat] = target.bounds;
  return { ...stop, bounds: { sw: [minLon, minLat], ne: [maxLon, maxLat] } };
}
