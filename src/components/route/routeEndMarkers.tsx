import { MapPin, type MapMarker } from '@/components/map';
import { calculateDistanceM, type LatLon } from '@/domain/geometry';
import { fixedColors } from '@/theme';

const MIN_FINISH_DISTANCE_M = 150;

export function buildStartMarker(position: LatLon): MapMarker {
  return { id: 'start', position, content: <MapPin icon="flag" label="Start" /> };
}

export function buildFinishMarker(position: LatLon): MapMarker {
  return { id: 'finish', position, content: <MapPin icon="stop" label="Finish" color={fixedColors.navy} size={26} /> };
}

/** A loop gets only the start marker. */
export function buildRouteEndMarkers(geometry: readonly LatLon[]): MapMarker[] {
  if (geometry.length === 0) return [];
  const [start, finish] = [geometry[0], geometry[geometry.length - 1]];
  if (calculateDistanceM(start, finish) < MIN_FINISH_DISTANCE_M) return [buildStartMarker(start)];
  return [buildFinishMarker(finish), buildStartMarker(start)];
}
