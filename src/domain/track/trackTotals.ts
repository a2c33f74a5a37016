import { KM_PER_MILE, KMH_PER_MPS } from '@/utils/units';
import type { DriveSession, Sample } from '../apiTypes';

export const MAX_IMPLIED_SPEED_MPS = 300 / KMH_PER_MPS;
export const MIN_EARNING_DISTANCE_KM = 1;
const XP_PER_MILE = 10;
const MIN_MOVING_SPEED_MPS = 0.5;
const CLIMB_HYSTERESIS_M = 8;
const EARTH_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface Climb {
  gainM: number;
  isAscending: boolean;
  /** The highest altitude of the current ascent, or the lowest since the last one. */
  extremeAltitudeM: number;
}

/** Running totals of a track, which take constant work for each sample. */
export interface TrackTotals {
  sampleCount: number;
  lastSample: Sample | null;
  startedAtMs: number;
  endedAtMs: number;
  distanceM: number;
  durationMs: number;
  movingTimeMs: number;
  maxSpeedKmh: number;
  climb: Climb;
}

export type TrackStats = Pick<
  DriveSession,
  'distanceKm' | 'durationMin' | 'avgSpeedKmh' | 'maxSpeedKmh' | 'elevationGainM' | 'xpEarned'
>;

export const initialTrackTotals: TrackTotals = {
  sampleCount: 0,
  lastSample: null,
  startedAtMs: 0,
  endedAtMs: 0,
  distanceM: 0,
  durationMs: 0,
  movingTimeMs: 0,
  maxSpeedKmh: 0,
  climb: { gainM: 0, isAscending: false, extremeAltitudeM: Infinity },
};

export function accumulateSample(totals: TrackTotals, sample: Sample): TrackTotals {
  const timestampMs = Date.parse(sample.t);
  const previous = sample.isSegmentStart ? null : totals.lastSample;
  const stepMs = previous ? Math.max(0, timestampMs - totals.endedAtMs) : 0;
  const stepM = previous ? calculateStepDistanceM(previous, sample, stepMs) : 0;
  const isMoving = stepM >= (MIN_MOVING_SPEED_MPS * stepMs) / 1000;
  return {
    sampleCount: totals.sampleCount + 1,
    lastSample: sample,
    startedAtMs: totals.lastSample ? totals.startedAtMs : timestampMs,
    endedAtMs: timestampMs,
    distanceM: totals.distanceM + stepM,
    durationMs: totals.durationMs + stepMs,
    movingTimeMs: totals.movingTimeMs + (isMoving ? stepMs : 0),
    maxSpeedKmh: Math.max(totals.maxSpeedKmh, sample.speedKmh),
    climb: sample.altM === undefined ? totals.climb : advanceClimb(totals.climb, sample.altM, previous === null),
  };
}

/** xpEarned is an estimate: the server also leaves out distance that another phone has uploaded. */
export function calculateTrackStats(totals: TrackTotals): TrackStats {
  const distanceKm = totals.distanceM / 1000;
  return {
    distanceKm,
    durationMin: totals.durationMs / 60_000,
    avgSpeedKmh: totals.movingTimeMs > 0 ? distanceKm / (totals.movingTimeMs / 3_600_000) : 0,
    maxSpeedKmh: totals.maxSpeedKmh,
    elevationGainM: totals.climb.gainM,
    xpEarned: distanceKm < MIN_EARNING_DISTANCE_KM ? 0 : Math.round((distanceKm * XP_PER_MILE) / KM_PER_MILE),
  };
}

/** The server's rule, with its haversine formula and radius. Shared test vectors keep the two equal. */
function calculateStepDistanceM(from: Sample, to: Sample, stepMs: number): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const distanceM = 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latSine * latSine + cosineProduct * lonSine * lonSine));
  return distanceM <= (MAX_IMPLIED_SPEED_MPS * stepMs) / 1000 ? distanceM : 0;
}

/** An ascent counts in full, from its lowest point, once it exceeds the hysteresis. */
function advanceClimb(climb: Climb, altitudeM: number, isSegmentStart: boolean): Climb {
  const changeM = altitudeM - climb.extremeAltitudeM;
  if (isSegmentStart || changeM < (climb.isAscending ? -CLIMB_HYSTERESIS_M : 0)) {
    return { gainM: climb.gainM, isAscending: false, extremeAltitudeM: altitudeM };
  }
  if (changeM > (climb.isAscending ? 0 : CLIMB_HYSTERESIS_M)) {
    return { gainM: climb.gainM + changeM, isAscending: true, extremeAltitudeM: altitudeM };
  }
  return climb;
}
