import type { RouteLine } from '@/domain/apiTypes';
import { calculateBearingDeg, calculateTurnDeg } from '@/domain/geometry';
import type { LocationFix } from '@/domain/locationFix';
import { buildRouteIndex, getPointAtProgress, type RouteIndex } from '@/domain/routeIndex';
import { KMH_PER_MPS } from '@/utils/units';

const PLAN_STEP_M = 10;
const HEADING_BASELINE_M = 15;
const MAX_LATERAL_ACCELERATION_MPS2 = 3.8;
const ACCELERATION_MPS2 = 1.6;
const BRAKING_MPS2 = 2.4;
const MIN_SPEED_MPS = 2;
const DEFAULT_ELEVATION_PROFILE_M = [1290, 1420, 1760, 1980, 1790, 1530, 1340, 1260, 1480, 1790, 1560, 1230, 1290];

export interface SimulatedDrive {
  line: Pick<RouteLine, 'geometry' | 'elevationProfileM'>;
  startedAtMs: number;
  cruiseSpeedKmh: number;
}

function getHeadingDeg(route: RouteIndex, distanceM: number): number {
  const behind = getPointAtProgress(route, distanceM - HEADING_BASELINE_M);
  return calculateBearingDeg(behind, getPointAtProgress(route, distanceM + HEADING_BASELINE_M));
}

/** Returns the speed at every PLAN_STEP_M of a driver who brakes for bends. */
function planSpeedsMps(route: RouteIndex, cruiseSpeedMps: number): number[] {
  const lastIndex = Math.floor(route.lengthM / PLAN_STEP_M);
  const speedsMps = Array.from({ length: lastIndex + 1 }, (_, index) => {
    if (index === 0 || index === lastIndex) return MIN_SPEED_MPS;
    const [before, after] = [index - 1, index + 1].map((neighbor) => getHeadingDeg(route, neighbor * PLAN_STEP_M));
    const radiusM = (2 * PLAN_STEP_M) / Math.abs((calculateTurnDeg(before, after) * Math.PI) / 180);
    // Traffic and villages vary the pace along the road.
    const paceFactor = 0.84 + 0.1 * Math.sin(index / 130) + 0.06 * Math.sin(index / 37);
    return Math.min(cruiseSpeedMps * paceFactor, Math.sqrt(MAX_LATERAL_ACCELERATION_MPS2 * radiusM));
  });

  function limitSpeed(index: number, neighborIndex: number, accelerationMps2: number): void {
    const reachableMps = Math.sqrt(speedsMps[neighborIndex] ** 2 + 2 * accelerationMps2 * PLAN_STEP_M);
    speedsMps[index] = Math.min(speedsMps[index], reachableMps);
  }

  for (let index = 1; index <= lastIndex; index++) limitSpeed(index, index - 1, ACCELERATION_MPS2);
  for (let index = lastIndex - 1; index >= 0; index--) limitSpeed(index, index + 1, BRAKING_MPS2);
  return speedsMps;
}

/** Interpolates evenly spaced values at a fraction in [0, 1). */
function interpolateValue(values: readonly number[], fraction: number): number {
  const position = fraction * (values.length - 1);
  const index = Math.floor(position);
  return values[index] + (values[index + 1] - values[index]) * (position - index);
}

/** Returns the fixes of a whole drive, one a second. */
export function simulateFixes({ line, startedAtMs, cruiseSpeedKmh }: SimulatedDrive): LocationFix[] {
  const route = buildRouteIndex(line.geometry);
  const speedsMps = planSpeedsMps(route, cruiseSpeedKmh / KMH_PER_MPS);
  const fixes: LocationFix[] = [];
  let distanceM = 0;
  while (distanceM < route.lengthM) {
    const [lat, lon] = getPointAtProgress(route, distanceM);
    const speedMps = interpolateValue(speedsMps, distanceM / route.lengthM);
    const altitudeM = interpolateValue(
      line.elevationProfileM ?? DEFAULT_ELEVATION_PROFILE_M,
      distanceM / route.lengthM,
    );
    const timestampMs = startedAtMs + fixes.length * 1000;
    fixes.push({
      timestampMs,
      lat,
      lon,
      accuracyM: 5,
      altitudeM,
      speedMps,
      headingDeg: getHeadingDeg(route, distanceM),
    });
    distanceM += speedMps;
  }
  return fixes;
}
