import type { Coordinate, RouteGenerationInput, RouteMode } from '@/domain/apiTypes';
import type { LatLon } from '@/domain/geometry';
import type { NamedLocation } from '@/domain/namedLocation';
import { convertToKm, type DistanceUnit } from './units';

export const MAX_VIA_POINT_COUNT = 10;
const MAX_DISTANCE_KM = 400;

export interface ValueRange {
  min: number;
  max: number;
  step: number;
  presets: number[];
}

export const distanceRanges: Record<DistanceUnit, ValueRange> = {
  km: { min: 20, max: MAX_DISTANCE_KM, step: 10, presets: [50, 100, 200, 400] },
  mi: { min: 15, max: 250, step: 5, presets: [30, 60, 120, 250] },
};

export const detourRange: ValueRange = { min: 0, max: 100, step: 5, presets: [0, 15, 30, 50, 100] };

/** What the user has chosen in the Route Generator. */
export interface RouteRequest {
  mode: RouteMode;
  /** Null stands for the phone's position. */
  start: NamedLocation | null;
  destination: NamedLocation | null;
  viaPoints: NamedLocation[];
  /** In the user's unit. */
  targetDistance: number;
  maxDetourPercent: number;
}

export function createRouteRequest(
  unit: DistanceUnit,
  start: NamedLocation | null = null,
  destination: NamedLocation | null = null,
): RouteRequest {
  const targetDistance = distanceRanges[unit].presets[0];
  return {
    mode: destination ? 'p2p' : 'loop',
    start,
    destination,
    viaPoints: [],
    targetDistance,
    maxDetourPercent: 30,
  };
}

function toCoordinate({ lat, lon }: NamedLocation): Coordinate {
  return { lat, lon };
}

/** Returns null while the start or the destination is missing. */
export function buildGenerationInput(
  request: RouteRequest,
  userPosition: LatLon | null,
  unit: DistanceUnit,
): RouteGenerationInput | null {
  const { mode, destination, maxDetourPercent } = request;
  const start = request.start
    ? toCoordinate(request.start)
    : userPosition && { lat: userPosition[0], lon: userPosition[1] };
  if (!start) return null;
  const viaPoints = request.viaPoints.map(toCoordinate);
  if (mode === 'loop') {
    return {
      mode,
      start,
      viaPoints,
      targetDistanceKm: Math.min(MAX_DISTANCE_KM, convertToKm(request.targetDistance, unit)),
    };
  }
  return destination && { mode, start, viaPoints, destination: toCoordinate(destination), maxDetourPercent };
}
