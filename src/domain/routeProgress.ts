import { calculateBearingDeg, calculateDistanceM, calculateTurnDeg, toLatLon } from './geometry';
import type { LocationFix } from './locationFix';
import { findProjections, type RouteIndex, type RouteProjection } from './routeIndex';

/** One explanation of the fixes so far. A lower cost is more likely. */
interface Hypothesis {
  routeProgressM: number;
  cost: number;
  /** The fixes, and the distance between them, since this hypothesis last matched the route. */
  unmatchedFixCount: number;
  unmatchedDistanceM: number;
}

/** A car's progress along one route. It is plain JSON, so it can be stored and restored after a restart. */
export interface RouteProgress {
  /** While the car is off route, the distance at which it left. */
  routeProgressM: number;
  /** Also true until the car first reaches the route. */
  isOffRoute: boolean;
  /** Whether the car has driven in the first half of the route, beyond the start zone. */
  hasDeparted: boolean;
  /** Whether the car has been on the route before its finish zone. Passing the end without that is no finish. */
  canFinish: boolean;
  hasFinished: boolean;
  /** The last fix that showed movement. */
  lastFix: LocationFix | null;
  /** Ordered by cost. Empty until the car first reaches the route. */
  hypotheses: Hypothesis[];
}

interface Movement {
  distanceM: number;
  headingDeg: number | null;
}

export const initialRouteProgress: RouteProgress = {
  routeProgressM: 0,
  isOffRoute: true,
  hasDeparted: false,
  canFinish: false,
  hasFinished: false,
  lastFix: null,
  hypotheses: [],
};

const MATCH_RADIUS_M = 60;
const FINISH_RADIUS_M = 50;
// The length of the start zone and of the finish zone.
const END_ZONE_M = 500;
const MIN_MOVING_SPEED_MPS = 2;
const MAX_SPEED_MPS = 70;
// A parked receiver drifts by less than this.
const MIN_STATIONARY_STEP_M = 30;
const OFF_ROUTE_FIX_COUNT = 5;
const OFF_ROUTE_DISTANCE_M = 300;
const MAX_HYPOTHESIS_COUNT = 4;
const MIN_HYPOTHESIS_SPACING_M = 30;

const OFFSET_SCALE_M = 18;
const REVERSE_HEADING_COST = 5;
const JUMP_COST_WEIGHT = 4;
const JUMP_SCALE_M = 20;
const UNMATCHED_FIX_COST = 10;

/**
 * Returns the progress after fix. The nearest segment is often the wrong one (hairpins, crossings, a road driven both
 * ways), so this is an online Viterbi search: each fix extends a few hypotheses, scored by distance from the route,
 * heading, and the agreement between the distance driven and the progress made.
 */
export function advanceRouteProgress(route: RouteIndex, previous: RouteProgress, fix: LocationFix): RouteProgress {
  const movement = measureMovement(previous.lastFix, fix);
  if (previous.hasFinished || !movement || (fix.accuracyM ?? 0) > MATCH_RADIUS_M) return previous;

  const matched = findProjections(route, toLatLon(fix), MATCH_RADIUS_M).map((projection) =>
    matchProjection(route, previous, projection, movement),
  );
  const hypotheses = pruneHypotheses([...matched, ...previous.hypotheses.map((item) => skipFix(item, movement))]);
  if (hypotheses.length === 0) return { ...previous, lastFix: fix };

  const { routeProgressM, unmatchedFixCount, unmatchedDistanceM } = hypotheses[0];
  return {
    routeProgressM,
    isOffRoute: unmatchedFixCount >= OFF_ROUTE_FIX_COUNT || unmatchedDistanceM >= OFF_ROUTE_DISTANCE_M,
    hasDeparted: routeProgressM > getEndZoneM(route) && (previous.hasDeparted || routeProgressM <= route.lengthM / 2),
    canFinish: previous.canFinish || routeProgressM < route.lengthM - getEndZoneM(route),
    hasFinished: previous.canFinish && routeProgressM >= route.lengthM - FINISH_RADIUS_M,
    lastFix: fix,
    hypotheses,
  };
}

/** Returns null if the car has not moved. */
function measureMovement(previousFix: LocationFix | null, fix: LocationFix): Movement | null {
  const isMoving = (fix.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
  const measuredHeadingDeg = isMoving ? fix.headingDeg : null;
  if (!previousFix) return { distanceM: 0, headingDeg: measuredHeadingDeg };

  const previousPosition = toLatLon(previousFix);
  // The limit keeps an outlier from justifying a jump along the route.
  const maxDistanceM = MAX_SPEED_MPS * Math.max(1, (fix.timestampMs - previousFix.timestampMs) / 1000);
  const distanceM = Math.min(maxDistanceM, calculateDistanceM(previousPosition, toLatLon(fix)));
  if (!isMoving && distanceM < MIN_STATIONARY_STEP_M) return null;
  return { distanceM, headingDeg: measuredHeadingDeg ?? calculateBearingDeg(previousPosition, toLatLon(fix)) };
}

function getEndZoneM(route: RouteIndex): number {
  return Math.min(END_ZONE_M, route.lengthM / 4);
}

/** The end of a loop is also its start, which is where a car that has not departed is. */
function resolveLoopEnd(route: RouteIndex, previous: RouteProgress, routeProgressM: number): number {
  const endZoneM = getEndZoneM(route);
  if (previous.hasDeparted || routeProgressM < route.lengthM - endZoneM) return routeProgressM;
  const isLoop = calculateDistanceM(route.points[0], route.points[route.points.length - 1]) < endZoneM;
  return isLoop ? 0 : routeProgressM;
}

function matchProjection(
  route: RouteIndex,
  previous: RouteProgress,
  projection: RouteProjection,
  { distanceM, headingDeg }: Movement,
): Hypothesis {
  const routeProgressM = resolveLoopEnd(route, previous, projection.routeProgressM);
  const turnDeg = headingDeg === null ? 0 : calculateTurnDeg(headingDeg, projection.bearingDeg);
  const fixCost = (projection.offsetM / OFFSET_SCALE_M) ** 2 + REVERSE_HEADING_COST * (turnDeg / 180) ** 2;
  const pathCosts = previous.hypotheses.map((item) => item.cost + calculateJumpCost(item, routeProgressM, distanceM));
  // Without history, the earlier of two passes over the same road is assumed.
  const pathCost = pathCosts.length > 0 ? Math.min(...pathCosts) : routeProgressM / route.lengthM;
  return { routeProgressM, cost: pathCost + fixCost, unmatchedFixCount: 0, unmatchedDistanceM: 0 };
}

/** Grows logarithmically, so a few consistent fixes outweigh a jump of any length. */
function calculateJumpCost(from: Hypothesis, routeProgressM: number, stepDistanceM: number): number {
  const drivenDistanceM = from.unmatchedDistanceM + stepDistanceM;
  const errorM = Math.abs(routeProgressM - from.routeProgressM - drivenDistanceM);
  return JUMP_COST_WEIGHT * Math.log1p(errorM / (JUMP_SCALE_M + drivenDistanceM / 2));
}

function skipFix(hypothesis: Hypothesis, { distanceM }: Movement): Hypothesis {
  return {
    routeProgressM: hypothesis.routeProgressM,
    cost: hypothesis.cost + UNMATCHED_FIX_COST,
    unmatchedFixCount: hypothesis.unmatchedFixCount + 1,
    unmatchedDistanceM: hypothesis.unmatchedDistanceM + distanceM,
  };
}

/** Keeps the cheapest hypotheses that are distinct, with costs relative to the best. */
function pruneHypotheses(candidates: Hypothesis[]): Hypothesis[] {
  const kept: Hypothesis[] = [];
  for (const candidate of candidates.sort((first, second) => first.cost - second.cost)) {
    const isDistinct = kept.every(
      ({ routeProgressM }) => Math.abs(routeProgressM - candidate.routeProgressM) >= MIN_HYPOTHESIS_SPACING_M,
    );
    if (isDistinct) kept.push({ ...candidate, cost: candidate.cost - candidates[0].cost });
    if (kept.length === MAX_HYPOTHESIS_COUNT) break;
  }
  return kept;
}
