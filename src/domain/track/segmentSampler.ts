import { KMH_PER_MPS } from '@/utils/units';
import type { Sample } from '../apiTypes';
import { calculateBearingDeg, toLatLon, type LatLon } from '../geometry';
import type { LocationFix } from '../locationFix';
import { calculateHeadingYawRate, calculateLateralG, calculateLongitudinalG } from './gForce';
import { calculateImpliedSpeedMps, calculateIntervalSeconds } from './outlierFilter';
import { StopDetector } from './stopDetector';

const SPEED_TOLERANCE_MPS = 4;
const ALTITUDE_TIME_CONSTANT_SECONDS = 8;

export interface MotionFix extends LocationFix {
  /** The motion sensor's mean since the previous fix. Without it, the change of heading is used. */
  yawRateRadPerS?: number | null;
}

interface VehicleState {
  isStopped: boolean;
  position: LatLon;
  altitudeM: number | null;
  speedMps: number;
  headingDeg: number | null;
  /** From the last change of heading alone. */
  headingRateRadPerS: number;
  gLat: number;
  gLon: number;
}

/** Converts the accepted fixes of one unbroken segment to samples. A stopped car keeps its position and altitude. */
export class SegmentSampler {
  private readonly stopDetector = new StopDetector();
  /** The newest first. */
  private previousFixes: MotionFix[] = [];
  private state: VehicleState | null = null;

  /** nextFix verifies the speed of a segment's first fix. */
  convertFix(fix: MotionFix, nextFix: MotionFix | undefined): Sample {
    const isStopped = this.stopDetector.detectStop(fix, this.previousFixes);
    const isSegmentStart = this.state === null;
    this.state = this.state
      ? advanceState(this.state, fix, this.previousFixes, isStopped)
      : buildInitialState(fix, nextFix, isStopped);
    this.previousFixes = [fix, ...this.previousFixes].slice(0, 2);
    return { ...buildSample(fix, this.state), ...(isSegmentStart && { isSegmentStart }) };
  }
}

function buildInitialState(fix: MotionFix, nextFix: MotionFix | undefined, isStopped: boolean): VehicleState {
  const impliedSpeedMps = nextFix ? calculateImpliedSpeedMps(fix, nextFix) : 0;
  const speedMps = verifySpeed(fix.speedMps ?? impliedSpeedMps, impliedSpeedMps, nextFix?.speedMps ?? impliedSpeedMps);
  const { altitudeM, headingDeg } = fix;
  return {
    isStopped,
    position: toLatLon(fix),
    altitudeM,
    speedMps,
    headingDeg,
    headingRateRadPerS: 0,
    gLat: 0,
    gLon: 0,
  };
}

function advanceState(
  state: VehicleState,
  fix: MotionFix,
  [previousFix, earlierFix = previousFix]: MotionFix[],
  isStopped: boolean,
): VehicleState {
  const speedMps =
    fix.speedMps === null
      ? calculateImpliedSpeedMps(earlierFix, fix)
      : verifySpeed(fix.speedMps, calculateImpliedSpeedMps(previousFix, fix), state.speedMps);
  if (isStopped && state.isStopped) {
    return { ...state, speedMps, altitudeM: state.altitudeM ?? fix.altitudeM, headingDeg: null, headingRateRadPerS: 0 };
  }
  const intervalSeconds = calculateIntervalSeconds(previousFix, fix);
  const headingDeg = fix.headingDeg ?? calculateBearingDeg(toLatLon(previousFix), toLatLon(fix));
  const headingRateRadPerS = calculateHeadingYawRate(state.headingDeg ?? headingDeg, headingDeg, intervalSeconds);
  // One noisy heading gives two opposite changes, which cancel in their mean.
  const yawRateRadPerS = fix.yawRateRadPerS ?? (state.headingRateRadPerS + headingRateRadPerS) / 2;
  return {
    isStopped,
    position: toLatLon(fix),
    altitudeM: smoothAltitude(state.altitudeM, fix.altitudeM, intervalSeconds),
    speedMps,
    headingDeg,
    headingRateRadPerS,
    gLat: isStopped ? 0 : calculateLateralG(speedMps, yawRateRadPerS),
    gLon: isStopped ? 0 : calculateLongitudinalG(speedMps - state.speedMps, intervalSeconds),
  };
}

/** A measured speed that the positions contradict is replaced by the median of the three estimates. */
function verifySpeed(measuredMps: number, impliedMps: number, adjacentMps: number): number {
  if (Math.abs(measuredMps - impliedMps) <= SPEED_TOLERANCE_MPS) return measuredMps;
  return [measuredMps, impliedMps, adjacentMps].sort((first, second) => first - second)[1];
}

function smoothAltitude(smoothedM: number | null, measuredM: number | null, intervalSeconds: number): number | null {
  if (smoothedM === null || measuredM === null) return smoothedM ?? measuredM;
  return measuredM + (smoothedM - measuredM) * Math.exp(-intervalSeconds / ALTITUDE_TIME_CONSTANT_SECONDS);
}

function buildSample({ timestampMs, accuracyM }: MotionFix, state: VehicleState): Sample {
  return {
    t: new Date(timestampMs).toISOString(),
    lat: roundDecimals(state.position[0], 6),
    lon: roundDecimals(state.position[1], 6),
    altM: state.altitudeM === null ? undefined : roundDecimals(state.altitudeM, 1),
    speedKmh: state.isStopped ? 0 : roundDecimals(state.speedMps * KMH_PER_MPS, 1),
    gLat: roundDecimals(state.gLat, 2),
    gLon: roundDecimals(state.gLon, 2),
    accuracyM: accuracyM === null ? undefined : roundDecimals(accuracyM, 1),
  };
}

function roundDecimals(value: number, digitCount: number): number {
  return Math.round(value * 10 ** digitCount) / 10 ** digitCount;
}
