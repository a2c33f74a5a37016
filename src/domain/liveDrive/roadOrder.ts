import { KMH_PER_MPS } from '@/utils/units';
import type { CoverageGap, RoutePosition } from '../apiTypes';
import { COVERAGE_EDGE_TOLERANCE_M, listGapsAt } from './coverageGaps';
import { matchRouteVersion, type DrivePlan } from './drivePlan';
import type { CarPosition, Participation } from './participation';

/** A car whose position is older than this has missed a report, and is somewhere beyond it. */
export const MAX_CURRENT_POSITION_AGE_MS = 5000;
// GPS noise must not swap two cars that drive or park close together.
const OVERTAKE_MARGIN_M = 20;

/** Positions are up to 3 s apart in age, so each is advanced to nowMs. Returns null for a car that is not on plan's route. */
export function estimateProgressM(
  plan: DrivePlan | null,
  position: CarPosition | undefined,
  nowMs: number,
): number | null {
  const route = matchRouteVersion(plan, position?.route);
  if (!position || !route) return null;
  const ageMs = Math.min(MAX_CURRENT_POSITION_AGE_MS, Math.max(0, nowMs - position.timeMs));
  return route.routeProgressM + (route.isOffRoute ? 0 : (position.speedKmh / KMH_PER_MPS) * (ageMs / 1000));
}

/** A stale car keeps its rank until the others are past the point where it should have been heard again. */
function estimateReappearanceM(coverageGaps: CoverageGap[], route: RoutePosition): number {
  const gapEndsM = listGapsAt(coverageGaps, route).map(({ endProgressM }) => endProgressM);
  return (gapEndsM.length > 0 ? Math.min(...gapEndsM) : route.routeProgressM) + COVERAGE_EDGE_TOLERANCE_M;
}

/** Returns the cars on the route, front first. A ranked car moves up only when it is clearly past one before it. */
export function updateRoadOrder({ plan, positions, roadOrder, coverageGaps }: Participation, nowMs: number): string[] {
  const cars: { userId: string; progressM: number; overtakeProgressM: number }[] = [];
  for (const userId of new Set([...roadOrder, ...Object.keys(positions)])) {
    const position = positions[userId];
    const progressM = estimateProgressM(plan, position, nowMs);
    if (!position?.route || progressM === null) continue;
    const thresholdName = roadOrder.includes(userId) ? 'overtakeProgressM' : 'progressM';
    const passedIndex = cars.findIndex((car) => progressM > car[thresholdName]);
    const isCurrent = nowMs - position.timeMs <= MAX_CURRENT_POSITION_AGE_MS;
    cars.splice(passedIndex === -1 ? cars.length : passedIndex, 0, {
      userId,
      progressM,
      overtakeProgressM: isCurrent
        ? progressM + OVERTAKE_MARGIN_M
        : estimateReappearanceM(coverageGaps, position.route),
    });
  }
  return cars.map(({ userId }) => userId);
}
