import { readFileSync } from 'node:fs';
import path from 'node:path';
import { calculateBearingDeg, createRuler, fromLonLat, type LatLon } from '@/domain/geometry';
import type { LocationFix } from '@/domain/locationFix';
import { buildRouteIndex, getPointAtProgress, type RouteIndex } from '@/domain/routeIndex';
import { offsetFix } from '../driveFixes';

/** Returns a route through points that are given in metres east and north of a fixed origin. */
export function buildGridRoute(...points: [eastM: number, northM: number][]): RouteIndex {
  return buildRouteIndex(
    points.map(([eastM, northM]) => fromLonLat(createRuler(42.5).offset([1.5, 42.5], eastM, northM))),
  );
}

/** Reads the 45 km loop with stacked hairpins from TEST_DATA_DIRECTORY. */
export function readTwoPassesRoute(): RouteIndex {
  const content = readFileSync(path.join(process.env.TEST_DATA_DIRECTORY!, 'gpx/andorra-two-passes.gpx'), 'utf8');
  return buildRouteIndex(
    [...content.matchAll(/lat="(.+?)" lon="(.+?)"/g)].map(([, lat, lon]): LatLon => [Number(lat), Number(lon)]),
  );
}

/** Returns the fix, at the current time, of a car routeProgressM along route. */
export function buildRouteFix(route: RouteIndex, routeProgressM: number, speedMps: number): LocationFix {
  const [lat, lon] = getPointAtProgress(route, routeProgressM);
  const headingDeg = calculateBearingDeg(
    getPointAtProgress(route, routeProgressM - 5),
    getPointAtProgress(route, routeProgressM + 5),
  );
  return {
    timestampMs: Date.now(),
    lat,
    lon,
    accuracyM: 8,
    altitudeM: 1300,
    speedMps,
    headingDeg: speedMps > 0 ? headingDeg : null,
  };
}

/** Returns a function that adds repeatable, uniform errors of up to maxErrorM on each axis, 15° and 5% of the speed. */
export function createGpsNoise(maxErrorM: number): (fix: LocationFix) => LocationFix {
  let seed = 1;
  function drawError(maxError: number): number {
    seed = (seed * 48_271) % 2_147_483_647;
    return (seed / 2_147_483_647 - 0.5) * 2 * maxError;
  }
  return (fix) => ({
    ...offsetFix(fix, drawError(maxErrorM), drawError(maxErrorM)),
    speedMps: fix.speedMps && fix.speedMps * (1 + drawError(0.05)),
    headingDeg: fix.headingDeg === null ? null : (fix.headingDeg + drawError(15) + 360) % 360,
  });
}
