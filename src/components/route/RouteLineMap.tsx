import { useMemo, type ReactNode } from 'react';
import { MapCanvas, MapPin, type MapCamera, type MapCanvasProps } from '@/components/map';
import { calculateBoundingBox, type LatLon } from '@/domain/geometry';
import { fixedColors } from '@/theme';
import { buildRouteEndMarkers } from './routeEndMarkers';

interface RouteLineMapProps extends Pick<MapCanvasProps, 'insets' | 'isInteractive'> {
  geometry: LatLon[];
  highlightedPosition?: LatLon | null;
  /** The whole line by default. */
  camera?: MapCamera | null;
}

export function RouteLineMap({ geometry, highlightedPosition, camera, ...mapProps }: RouteLineMapProps): ReactNode {
  const lines = useMemo(() => [{ id: 'route', points: geometry }], [geometry]);
  const bounds = useMemo(() => calculateBoundingBox(geometry), [geometry]);
  const markers = buildRouteEndMarkers(geometry);
  if (highlightedPosition) {
    const content = <MapPin icon="ellipse" label="Selected point" color={fixedColors.navy} size={20} />;
    markers.push({ id: 'highlight', position: highlightedPosition, content });
  }
  return <MapCanvas {...mapProps} camera={camera ?? { bounds }} lines={lines} markers={markers} />;
}
