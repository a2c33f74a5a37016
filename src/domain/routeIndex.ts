import {
  calculateBearingDeg,
  calculateDistanceM,
  createRuler,
  fromLonLat,
  interpolatePoint,
  toLonLat,
  type LatLon,
} from './geometry';

/** A route's geometry, prepared for look-ups by position and by distance along it. */
export interface RouteIndex {
  points: readonly LatLon[];
  /** The distance along the route of each of points. */
  distancesM: readonly number[];
  lengthM: number;
}

/** The point of one route segment that is nearest to a position. */
export interface RouteProjection {
  point: LatLon;
  routeProgressM: number;
  /** The distance from the position to point. */
  offsetM: number;
  bearingDeg: number;
}

/** points must hold at least two positions. */
export function buildRouteIndex(points: readonly LatLon[]): RouteIndex {
  const distancesM = [0];
  for (let index = 1; index < points.length; index++) {
    distancesM.push(distancesM[index - 1] + calculateDistanceM(points[index - 1], points[index]));
  }
  return { points, distancesM, lengthM: distancesM[distancesM.length - 1] };
}

/** Returns the index of the segment that contains routeProgressM, or of the nearer end segment. */
export function findSegmentIndex({ distancesM }: RouteIndex, routeProgressM: number): number {
  let lowIndex = 0;
  let highIndex = distancesM.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (distancesM[middleIndex] <= routeProgressM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Returns the position routeProgressM along the route, clamped to its ends. */
export function getPointAtProgress(route: RouteIndex, routeProgressM: number): LatLon {
  const index = findSegmentIndex(route, routeProgressM);
  const segmentLengthM = route.distancesM[index + 1] - route.distancesM[index];
  const fraction = segmentLengthM > 0 ? (routeProgressM - route.distancesM[index]) / segmentLengthM : 0;
  return interpolatePoint(route.points[index], route.points[index + 1], Math.min(1, Math.max(0, fraction)));
}

function projectOnSegment({ points, distancesM }: RouteIndex, index: number, position: LatLon): RouteProjection {
  const [start, end] = [points[index], points[index + 1]];
  const nearest = createRuler(position[0]).pointOnLine([toLonLat(start), toLonLat(end)], toLonLat(position));
  const point = fromLonLat(nearest.point);
  return {
    point,
    routeProgressM: distancesM[index] + nearest.t * (distancesM[index + 1] - distancesM[index]),
    offsetM: calculateDistanceM(position, point),
    bearingDeg: calculateBearingDeg(start, end),
  };
}

/** The route approaches a position by at most one metre per metre, so the segments in between are skipped. */
function findNextSegmentIndex(route: RouteIndex, index: number, excessOffsetM: number): number {
  return Math.max(index + 1, findSegmentIndex(route, route.distancesM[index + 1] + excessOffsetM));
}

/** Returns the projection of position on every segment within radiusM, in route order. */
export function findProjections(route: RouteIndex, position: LatLon, radiusM: number): RouteProjection[] {
  const projections: RouteProjection[] = [];
  for (let index = 0; index < route.points.length - 1;) {
    const projection = projectOnSegment(route, index, position);
    if (projection.offsetM <= radiusM) projections.push(projection);
    index = findNextSegmentIndex(route, index, projection.offsetM - radiusM);
  }
  return projections;
}

// Segments that cannot be this much nearer than the best one are skipped.
const NEAREST_OFFSET_RATIO = 0.95;

/** Returns the nearest point, to within 5%, of the route from the segment at fromProgressM onwards. */
export function findNearestProjection(route: RouteIndex, position: LatLon, fromProgressM: number = 0): RouteProjection {
  let index = findSegmentIndex(route, fromProgressM);
  let nearest = projectOnSegment(route, index, position);
  while (index < route.points.length - 1) {
    const projection = projectOnSegment(route, index, position);
    if (projection.offsetM < nearest.offsetM) nearest = projection;
    index = findNextSegmentIndex(route, index, projection.offsetM - nearest.offsetM * NEAREST_OFFSET_RATIO);
  }
  return nearest;
}
