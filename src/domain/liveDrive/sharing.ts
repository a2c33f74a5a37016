import type { RoutePosition } from '../apiTypes';
import { calculateDistanceM, toLatLon, type LatLon } from '../geometry';
import type { LocationFix } from '../locationFix';
import { findNearestProjection, getPointAtProgress, type RouteIndex } from '../routeIndex';
import { advanceRouteProgress, initialRouteProgress, type RouteProgress } from '../routeProgress';
import type { DrivePlan } from './drivePlan';

/** Coordinates leave the phone only while the status is 'sharing'. */
export type SharingStatus = 'onTheWay' | 'sharing' | 'paused' | 'finished';

export interface SharingState {
  status: SharingStatus;
  hasArrived: boolean;
  progress: RouteProgress;
  lastFix: LocationFix | null;
  /** Sent instead of lastFix where that could be on the way from home or back. */
  substitutePoint: LatLon | null;
  /** The time of the last fix that was near the route, the meeting point or another car. */
  lastNearbyTimestampMs: number | null;
}

export interface SharingContext {
  meetingPoint: LatLon | null;
  route: RouteIndex | null;
  otherCarPositions: LatLon[];
}

const ARRIVAL_RADIUS_M = 150;
// Larger than ARRIVAL_RADIUS_M, so that GPS noise on arrival reveals no fix.
const MEETING_POINT_MASK_RADIUS_M = 200;
const ISOLATION_RADIUS_M = 5000;
const ISOLATION_TIMEOUT_MS = 15 * 60_000;
// Cars park up to this far from a stop, the meeting point or the end of the route.
const PARKING_RADIUS_M = 300;
const MAX_PARKED_SPEED_MPS = 1;

export function createSharingState(status: SharingStatus): SharingState {
  return {
    status,
    hasArrived: false,
    progress: initialRouteProgress,
    lastFix: null,
    substitutePoint: null,
    lastNearbyTimestampMs: null,
  };
}

/** Returns the state after the driver has chosen to share. */
export function startSharing(state: SharingState): SharingState {
  const progress = state.status === 'finished' ? initialRouteProgress : state.progress;
  return { ...state, status: 'sharing', progress, lastNearbyTimestampMs: null };
}

/** Decides, from each fix, whether the phone shares its position. */
export function advanceSharing(previous: SharingState, fix: LocationFix, context: SharingContext): SharingState {
  const { meetingPoint, route } = context;
  const isAtMeetingPoint = meetingPoint !== null && isNearAny(fix, [meetingPoint], ARRIVAL_RADIUS_M);
  const state = { ...previous, lastFix: fix, hasArrived: previous.hasArrived || isAtMeetingPoint };
  const isSharing = previous.status === 'sharing' || (previous.status === 'onTheWay' && isAtMeetingPoint);
  if (!isSharing) return state;

  const progress = route ? advanceRouteProgress(route, previous.progress, fix) : previous.progress;
  if (route && hasCompletedRoute(route, progress, fix)) return { ...state, progress, status: 'finished' };

  const isOnRoute = !progress.isOffRoute && !isInterrupted(previous.lastFix, fix);
  const lastNearbyTimestampMs =
    isOnRoute || isNearDrive(previous.lastFix, fix, context)
      ? fix.timestampMs
      : (previous.lastNearbyTimestampMs ?? fix.timestampMs);
  const isIsolated = fix.timestampMs - lastNearbyTimestampMs >= ISOLATION_TIMEOUT_MS;
  const substitutePoint = findSubstitutePoint(progress, fix, context);
  return { ...state, progress, substitutePoint, lastNearbyTimestampMs, status: isIsolated ? 'paused' : 'sharing' };
}

/** Returns undefined until the car has reached the route. */
export function buildRoutePosition(
  { progress, lastFix }: SharingState,
  plan: DrivePlan | null,
): RoutePosition | undefined {
  if (!plan || !lastFix || progress.hypotheses.length === 0) return undefined;
  const isParkedAtStop = isNearAny(lastFix, [plan.meetingPoint, ...plan.stops.map(toLatLon)], PARKING_RADIUS_M);
  return {
    routeVersion: plan.routeVersion,
    routeProgressM: Math.round(progress.routeProgressM),
    isOffRoute: progress.isOffRoute && !isParkedAtStop,
  };
}

function isNearAny(fix: LocationFix, positions: LatLon[], radiusM: number): boolean {
  return positions.some((position) => calculateDistanceM(toLatLon(fix), position) <= radiusM);
}

/** Hides the side from which a car reaches the meeting point, and the road by which it turns off before the end. */
function findSubstitutePoint(progress: RouteProgress, fix: LocationFix, context: SharingContext): LatLon | null {
  const { meetingPoint, route } = context;
  if (route && isNearRouteEnd(route, progress)) return getPointAtProgress(route, progress.routeProgressM);
  if (!meetingPoint || progress.hasDeparted) return null;
  return isNearAny(fix, [meetingPoint], MEETING_POINT_MASK_RADIUS_M) ? meetingPoint : null;
}

function isNearRouteEnd({ lengthM }: RouteIndex, { canFinish, routeProgressM }: RouteProgress): boolean {
  return canFinish && routeProgressM > lengthM / 2 && lengthM - routeProgressM <= PARKING_RADIUS_M;
}

/** A car that parks or turns off just before the end must not go on sharing all the way home. */
function hasCompletedRoute(route: RouteIndex, progress: RouteProgress, fix: LocationFix): boolean {
  const isParkedOrOffRoute = progress.isOffRoute || (fix.speedMps ?? 0) <= MAX_PARKED_SPEED_MPS;
  return progress.hasFinished || (isNearRouteEnd(route, progress) && isParkedOrOffRoute);
}

function isInterrupted(previousFix: LocationFix | null, fix: LocationFix): boolean {
  return previousFix !== null && fix.timestampMs - previousFix.timestampMs >= ISOLATION_TIMEOUT_MS;
}

/** After a long time without fixes, as when the app was closed, the car may be at home, so it must be much nearer. */
function isNearDrive(previousFix: LocationFix | null, fix: LocationFix, context: SharingContext): boolean {
  const { meetingPoint, route, otherCarPositions } = context;
  const anchors = meetingPoint ? [meetingPoint, ...otherCarPositions] : [...otherCarPositions];
  let radiusM = ISOLATION_RADIUS_M;
  if (previousFix && isInterrupted(previousFix, fix)) {
    anchors.push(toLatLon(previousFix));
    radiusM = PARKING_RADIUS_M;
  }
  if (isNearAny(fix, anchors, radiusM)) return true;
  return route !== null && findNearestProjection(route, toLatLon(fix)).offsetM <= radiusM;
}
