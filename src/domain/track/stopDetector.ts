import { calculateDistanceM, interpolatePoint, toLatLon, type LatLon } from '../geometry';
import type { LocationFix } from '../locationFix';
import { calculateImpliedSpeedMps } from './outlierFilter';

const MAX_STOPPED_SPEED_MPS = 0.8;
const MIN_DEPARTURE_SPEED_MPS = 2.5;
const JITTER_RADIUS_M = 35;
// Two equal steps at a right angle cover this share of their length.
const MIN_STRAIGHTNESS = 0.7;

/** Distinguishes driving from the position jitter of a stopped receiver, also when fixes have no speed. */
export class StopDetector {
  /** The mean of the fixes of the current stop. Null while the car moves. */
  private stop: { center: LatLon; fixCount: number } | null = null;

  /** Returns whether the car is stopped at fix. previousFixes holds up to two fixes, the newest first. */
  detectStop(fix: LocationFix, previousFixes: readonly LocationFix[]): boolean {
    const position = toLatLon(fix);
    if (!this.stop) {
      if (hasStopped(fix, previousFixes)) this.stop = { center: position, fixCount: 1 };
    } else if (hasDeparted(fix, previousFixes[0], this.stop.center)) {
      this.stop = null;
    } else {
      const fixCount = this.stop.fixCount + 1;
      this.stop = { center: interpolatePoint(this.stop.center, position, 1 / fixCount), fixCount };
    }
    return this.stop !== null;
  }
}

function hasDeparted(fix: LocationFix, previous: LocationFix, stopCenter: LatLon): boolean {
  const sustainedSpeedMps = Math.min(fix.speedMps ?? 0, previous.speedMps ?? 0);
  return (
    sustainedSpeedMps >= MIN_DEPARTURE_SPEED_MPS || calculateDistanceM(stopCenter, toLatLon(fix)) > JITTER_RADIUS_M
  );
}

function hasStopped(fix: LocationFix, previousFixes: readonly LocationFix[]): boolean {
  if (previousFixes.length < 2) return (fix.speedMps ?? 0) < MIN_DEPARTURE_SPEED_MPS;
  if (fix.speedMps !== null) return fix.speedMps < MAX_STOPPED_SPEED_MPS;
  if (calculateImpliedSpeedMps(previousFixes[0], fix) < MAX_STOPPED_SPEED_MPS) return true;
  const [third, second, first] = [fix, ...previousFixes].map(toLatLon);
  const pathLengthM = calculateDistanceM(first, second) + calculateDistanceM(second, third);
  return calculateDistanceM(first, third) < Math.min(JITTER_RADIUS_M, MIN_STRAIGHTNESS * pathLengthM);
}
