import { useMemo, type ReactNode } from 'react';
import { MapCanvas, MapPin, type MapCanvasProps, type MapMarker } from '@/components/map';
import { buildRouteEndMarkers } from '@/components/route/routeEndMarkers';
import type { Event, EventStop } from '@/domain/apiTypes';
import { calculateBoundingBox, toLatLon } from '@/domain/geometry';
import { fixedColors } from '@/theme';
import { themes } from '@/theme/colors';
import { getMeetingPointName, stopKindStyles } from './eventLabels';

const MEETING_POINT_ZOOM = 13;

interface EventRouteMapProps extends Pick<MapCanvasProps, 'insets' | 'isInteractive' | 'onPress' | 'userLocation'> {
  event: Event;
  /** The event's stops by default. */
  stops?: Pick<EventStop, 'kind' | 'name' | 'lat' | 'lon'>[];
}

/** An event's meeting point, route and stops. It fills its parent. */
export function EventRouteMap({ event, stops = event.stops, ...mapProps }: EventRouteMapProps): ReactNode {
  const { lat, lon, route } = event;
  const lines = useMemo(() => (route ? [{ id: 'route', points: route.geometry }] : []), [route]);
  const bounds = useMemo(() => route && calculateBoundingBox([...route.geometry, [lat, lon]]), [route, lat, lon]);
  const markers: MapMarker[] = [
    {
      id: 'meetingPoint',
      position: [lat, lon],
      content: <MapPin icon="location" label={getMeetingPointName(event)} color={fixedColors.warningFill} size={28} />,
    },
    ...buildRouteEndMarkers(route?.geometry ?? []),
    ...stops.map((stop, index) => {
      const { icon, tone } = stopKindStyles[stop.kind];
      // The light theme's text colours are dark enough for a white icon.
      const content = <MapPin icon={icon} label={stop.name} color={themes.light.tones[tone].text} size={28} />;
      return { id: `stop${index}`, position: toLatLon(stop), content };
    }),
  ];
  return (
    <MapCanvas
      {...mapProps}
      camera={bounds ? { bounds } : { center: [lat, lon], zoom: MEETING_POINT_ZOOM }}
      lines={lines}
      markers={markers}
    />
  );
}
