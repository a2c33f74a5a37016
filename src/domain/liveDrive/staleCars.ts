import { STALE_POSITION_AGE_MS, type ConvoyCar } from './convoy';
import { COVERAGE_EDGE_TOLERANCE_M, listGapsAt } from './coverageGaps';
import { matchRouteVersion } from './drivePlan';
import type { Participation } from './participation';

export interface StaleCarDiagnosis {
  positionAgeMs: number;
  /** The number of cars ahead that lost signal in the same stretch. */
  precedentCount: number;
  isOverdue: boolean;
}

const CROSSING_TIME_FACTOR = 1.5;
const CROSSING_TIME_MARGIN_MS = 60_000;
const UNEXPLAINED_TIMEOUT_MS = 3 * 60_000;
// Applies while several cars are in a stretch that none has come out of.
const UNMEASURED_GAP_TIMEOUT_MS = 10 * 60_000;

/** Compares a stale car with the other cars' coverage gaps. Returns null for a car that is not stale. */
export function diagnoseStaleCar(
  { plan, coverageGaps, positions }: Participation,
  { state, position, participant, isViewer }: ConvoyCar,
  nowMs: number,
): StaleCarDiagnosis | null {
  if (state !== 'stale' || !position || isViewer) return null;
  const positionAgeMs = nowMs - position.timeMs;
  const route = matchRouteVersion(plan, position.route);
  if (!route || route.isOffRoute)
    return { positionAgeMs, precedentCount: 0, isOverdue: positionAgeMs > UNEXPLAINED_TIMEOUT_MS };

  const crossings = listGapsAt(coverageGaps, route).filter(({ userId }) => userId !== participant.user.id);
  const carsInside = Object.values(positions).filter((other) => {
    const otherRoute = matchRouteVersion(plan, other?.route);
    if (!other || !otherRoute || other === position || nowMs - other.timeMs < STALE_POSITION_AGE_MS) return false;
    return Math.abs(otherRoute.routeProgressM - route.routeProgressM) <= COVERAGE_EDGE_TOLERANCE_M;
  });
  const earlierInsideCount = carsInside.filter((other) => other && other.timeMs < position.timeMs).length;
  return {
    positionAgeMs,
    precedentCount: new Set(crossings.map(({ userId }) => userId)).size + earlierInsideCount,
    isOverdue:
      positionAgeMs >
      calculateTimeoutMs(
        crossings.map(({ durationMs }) => durationMs),
        carsInside.length,
      ),
  };
}

/** The median is used, so that one phone that was switched off for an hour does not hide a missing car. */
function calculateTimeoutMs(crossingDurationsMs: number[], insideCarCount: number): number {
  if (crossingDurationsMs.length === 0) return insideCarCount > 0 ? UNMEASURED_GAP_TIMEOUT_MS : UNEXPLAINED_TIMEOUT_MS;
  const sortedDurationsMs = [...crossingDurationsMs].sort((first, second) => first - second);
  return (
    sortedDurationsMs[Math.floor((sortedDurationsMs.length - 1) / 2)] * CROSSING_TIME_FACTOR + CROSSING_TIME_MARGIN_MS
  );
}
