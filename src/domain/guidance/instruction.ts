import { calculateBearingDeg, calculateDistanceM, calculateTurnDeg, toLatLon, type LatLon } from '../geometry';
import type { LocationFix } from '../locationFix';
import { findNearestProjection, findSegmentIndex, getPointAtProgress, type RouteIndex } from '../routeIndex';
import type { RouteProgress } from '../routeProgress';
import type { Cue } from './cues';

export interface CueInstruction {
  kind: 'cue';
  cue: Cue;
  cueIndex: number;
  distanceM: number;
  nextCue: Cue | undefined;
}

export interface JoinInstruction {
  /** 'approach' applies until the car first reaches the route before its finish zone. */
  kind: 'approach' | 'offRoute';
  target: LatLon;
  /** In a straight line. */
  distanceM: number;
  bearingDeg: number;
  /** From the car's heading, positive to the right. Null if the car has no heading. */
  turnDeg: number | null;
}

export type Instruction = CueInstruction | JoinInstruction | { kind: 'arrived' };

const MIN_REJOIN_ADVANCE_M = 100;
const MIN_REJOIN_SEARCH_LENGTH_M = 3000;
// A winding road is up to this much longer than the straight line.
const MAX_ROAD_LENGTH_RATIO = 3;

/** Returns what the driver has to do next. cues must end with the arrival. */
export function buildInstruction(
  route: RouteIndex,
  cues: readonly Cue[],
  progress: RouteProgress,
  fix: LocationFix,
): Instruction {
  if (progress.hasFinished) return { kind: 'arrived' };
  if (!progress.canFinish) return buildJoinInstruction('approach', route.points[0], fix);
  if (progress.isOffRoute) {
    return buildJoinInstruction('offRoute', findRejoinPoint(route, progress.routeProgressM, toLatLon(fix)), fix);
  }
  const cueIndex = cues.findIndex((cue) => cue.routeProgressM > progress.routeProgressM);
  const cue = cues[cueIndex];
  const distanceM = cue.routeProgressM - progress.routeProgressM;
  return { kind: 'cue', cue, cueIndex, distanceM, nextCue: cues[cueIndex + 1] };
}

function buildJoinInstruction(kind: JoinInstruction['kind'], target: LatLon, fix: LocationFix): JoinInstruction {
  const position = toLatLon(fix);
  const bearingDeg = calculateBearingDeg(position, target);
  const turnDeg = fix.headingDeg === null ? null : calculateTurnDeg(fix.headingDeg, bearingDeg);
  return { kind, target, distanceM: calculateDistanceM(position, target), bearingDeg, turnDeg };
}

/** The search is limited, because the nearest point ahead on a loop can be its return leg. */
function findRejoinPoint(route: RouteIndex, exitProgressM: number, position: LatLon): LatLon {
  const fromM = exitProgressM + MIN_REJOIN_ADVANCE_M;
  const exitDistanceM = calculateDistanceM(position, getPointAtProgress(route, exitProgressM));
  const toM = fromM + MIN_REJOIN_SEARCH_LENGTH_M + MAX_ROAD_LENGTH_RATIO * exitDistanceM;
  const pointCount = findSegmentIndex(route, toM) + 2;
  const searchedRoute = {
    points: route.points.slice(0, pointCount),
    distancesM: route.distancesM.slice(0, pointCount),
    lengthM: route.distancesM[pointCount - 1],
  };
  const { routeProgressM } = findNearestProjection(searchedRoute, position, fromM);
  return getPointAtProgress(route, Math.max(fromM, routeProgressM));
}
