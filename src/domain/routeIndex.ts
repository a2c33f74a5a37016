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
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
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

/** Calls visitSegment for each segment from firstIndex on that is within radiusM. It returns the radius to continue with. */
function visitNearbySegments(
  route: RouteIndex,
  position: LatLon,
  { firstIndex, radiusM }: { firstIndex: number; radiusM: number },
  visitSegment: (projection: RouteProjection) => number,
): void {
  const ruler = createRuler(position[0]);
  const target = toLonLat(position);
  for (let index = firstIndex; index < route.points.length - 1;) {
    const offsetM = ruler.pointToSegmentDistance(
      target,
      toLonLat(route.points[index]),
      toLonLat(route.points[index + 1]),
    );
    if (offsetM <= radiusM) {
      radiusM = visitSegment(projectOnSegment(route, index++, position));
    } else {
      // The route approaches position by at most one metre per metre, so the segments in between are skipped.
      index = Math.max(index + 1, findSegmentIndex(route, route.distancesM[index + 1] + offsetM - radiusM));
    }
  }
}

/** Returns the projection of position on every segment within radiusM, in route order. */
export function findProjections(route: RouteIndex, position: LatLon, radiusM: number): RouteProjection[] {
  const projections: RouteProjection[] = [];
  visitNearbySegments(route, position, { firstIndex: 0, radiusM }, (projection) => {
    projections.push(projection);
    return radiusM;
  });
  return projections;
}

/** Returns the nearest point of the route from the segment at fromProgressM onwards. */
export function findNearestProjection(route: RouteIndex, position: LatLon, fromProgressM: number = 0): RouteProjection {
  const firstIndex = findSegmentIndex(route, fromProgressM);
  let nearest = projectOnSegment(route, firstIndex, position);
  visitNearbySegments(route, position, { firstIndex, radiusM: nearest.offsetM }, (projection) => {
    if (projection.offsetM < nearest.offsetM) nearest = projection;
    return nearest.offsetM;
  });
  return nearest;
}
