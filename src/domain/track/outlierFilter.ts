import { calculateDistanceM, interpolatePoint, toLatLon } from '../geometry';
import type { LocationFix } from '../locationFix';
import { MAX_IMPLIED_SPEED_MPS } from './trackTotals';

const POSITION_TOLERANCE_M = 25;
const MAX_ACCELERATION_MPS2 = 10;
const MAX_CANDIDATE_COUNT = 3;

export function calculateIntervalSeconds(from: LocationFix, to: LocationFix): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

export function calculateImpliedSpeedMps(from: LocationFix, to: LocationFix): number {
  return calculateDistanceM(toLatLon(from), toLatLon(to)) / Math.abs(calculateIntervalSeconds(from, to));
}

/** Whether a car that passed first and second can have reached third. */
function isReachable(first: LocationFix, second: LocationFix, third: LocationFix): boolean {
  const maxSpeedMps = Math.max(calculateImpliedSpeedMps(first, second), calculateImpliedSpeedMps(second, third));
  if (maxSpeedMps > MAX_IMPLIED_SPEED_MPS) return false;
  const totalSeconds = calculateIntervalSeconds(first, third);
  const fraction = totalSeconds / calculateIntervalSeconds(first, second);
  const predicted = interpolatePoint(toLatLon(first), toLatLon(second), fraction);
  const maxDeviationM = (MAX_ACCELERATION_MPS2 * calculateIntervalSeconds(second, third) * totalSeconds) / 2;
  return calculateDistanceM(predicted, toLatLon(third)) <= POSITION_TOLERANCE_M + maxDeviationM;
}

/**
 * Accepts a fix that continues the two accepted before it. The first fixes, and those after a lasting jump, are held
 * until three of them agree, so that an outlier cannot become the reference.
 */
export class OutlierFilter<Fix extends LocationFix> {
  private reference: [Fix, Fix] | null = null;
  /** The newest first, because the tolerance is tightest for the nearest fixes. */
  private candidates: Fix[] = [];

  /** Returns the newly accepted fixes in time order. Timestamps must increase. */
  addFix(fix: Fix): Fix[] {
    if (this.reference && isReachable(...this.reference, fix)) {
      this.setReference(this.reference[1], fix);
      return [fix];
    }
    for (const [index, second] of this.candidates.entries()) {
      const first = this.candidates.slice(index + 1).find((candidate) => isReachable(candidate, second, fix));
      if (!first) continue;
      this.setReference(second, fix);
      return [first, second, fix];
    }
    this.candidates = [fix, ...this.candidates].slice(0, MAX_CANDIDATE_COUNT);
    return [];
  }

  private setReference(first: Fix, second: Fix): void {
    this.reference = [first, second];
    this.candidates = [];
  }
}
