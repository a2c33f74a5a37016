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

// The two directions of one road differ in offset only by rounding.
const OFFSET_PRECISION_M = 0.01;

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

/** Returns a function that gives the distance from position to the segment at an index. */
function createOffsetMeasure({ points }: RouteIndex, position: LatLon): (index: number) => number {
  const ruler = createRuler(position[0]);
  const target = toLonLat(position);
  return (index) => ruler.pointToSegmentDistance(target, toLonLat(points[index]), toLonLat(points[index + 1]));
}

/** The route approaches a position by at most one metre per metre, so the next excessOffsetM of it can be skipped. */
function findNextCandidateIndex(route: RouteIndex, index: number, excessOffsetM: number): number {
  if (excessOffsetM <= 0) return index + 1;
  return Math.max(index + 1, findSegmentIndex(route, route.distancesM[index + 1] + excessOffsetM));
}

/** Returns, in route order, the nearest point of each pass of the route within radiusM of position. */
export function findProjections(route: RouteIndex, position: LatLon, radiusM: number): RouteProjection[] {
  const measureOffsetM = createOffsetMeasure(route, position);
  const offsetsByIndex = new Map<number, number>();
  for (let index = 0; index < route.points.length - 1;) {
    const offsetM = measureOffsetM(index);
    if (offsetM <= radiusM) offsetsByIndex.set(index, offsetM);
    index = findNextCandidateIndex(route, index, offsetM - radiusM);
  }
  const isNearer = (index: number, offsetM: number): boolean =>
    (offsetsByIndex.get(index) ?? radiusM) < offsetM - OFFSET_PRECISION_M;
  return [...offsetsByIndex]
    .filter(([index, offsetM]) => !isNearer(index - 1, offsetM) && !isNearer(index + 1, offsetM))
    .map(([index]) => projectOnSegment(route, index, position));
}

/** Returns the nearest point of the route from the segment at fromProgressM onwards. */
export function findNearestProjection(route: RouteIndex, position: LatLon, fromProgressM: number = 0): RouteProjection {
  const measureOffsetM = createOffsetMeasure(route, position);
  let nearest = { index: findSegmentIndex(route, fromProgressM), offsetM: Infinity };
  for (let index = nearest.index; index < route.points.length - 1;) {
    const offsetM = measureOffsetM(index);
    if (offsetM < nearest.offsetM) nearest = { index, offsetM };
    index = findNextCandidateIndex(route, index, offsetM - nearest.offsetM);
  }
  return projectOnSegment(route, nearest.index, position);
}
