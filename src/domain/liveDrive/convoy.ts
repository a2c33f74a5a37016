import type { Participant, ParticipantStatus } from '../apiTypes';
import { calculateDistanceM, toLatLon } from '../geometry';
import { matchRouteVersion, type DrivePlan } from './drivePlan';
import { getObservationTimeMs, type CarPosition, type Participation } from './participation';
import { estimateProgressM } from './roadOrder';

/** 'locating' is a car that shares, but of which no position is known yet. */
export type CarState = Exclude<ParticipantStatus, 'sharing'> | 'moving' | 'stopped' | 'offRoute' | 'stale' | 'locating';

export interface ConvoyCar {
  participant: Participant;
  isViewer: boolean;
  state: CarState;
  position: CarPosition | undefined;
  /** Null without a route, or on another version of it. */
  routeProgressM: number | null;
  /** The straight-line distance from the viewer. */
  directDistanceM: number | null;
}

/** One run group, or the cars that are in none. */
export interface ConvoySection {
  runGroupName: string | null;
  /** In road order. */
  cars: ConvoyCar[];
}

export interface NextStop {
  /** Null for the end of the route. */
  name: string | null;
  distanceM: number;
  reachedCount: number;
}

export const STALE_POSITION_AGE_MS = 60_000;
const MAX_STOPPED_SPEED_KMH = 3;
const STOP_RADIUS_M = 200;

/** Returns every participant's car: those that finished, those on the route from the front, the others by distance. */
export function listConvoyCars(participation: Participation, nowMs: number): ConvoyCar[] {
  const roadIndexes = new Map(participation.roadOrder.map((userId, index) => [userId, index]));
  function getRank({ participant, state, directDistanceM }: ConvoyCar): number {
    if (state === 'finished') return -1;
    if (state === 'left') return Number.MAX_VALUE;
    return roadIndexes.get(participant.user.id) ?? roadIndexes.size + (directDistanceM ?? Number.MAX_SAFE_INTEGER);
  }
  return participation.participants
    .map((participant) => buildCar(participation, participant, nowMs))
    .sort((first, second) => getRank(first) - getRank(second));
}

function buildCar(participation: Participation, participant: Participant, nowMs: number): ConvoyCar {
  const { plan, sharing, positions, userId } = participation;
  const isViewer = participant.user.id === userId;
  const position = positions[participant.user.id];
  const status = isViewer ? sharing.status : participant.status;
  const observationTimeMs = getObservationTimeMs(participation, nowMs);
  return {
    participant,
    isViewer,
    position,
    state: status === 'sharing' ? getMovementState(plan, position, observationTimeMs) : status,
    routeProgressM: estimateProgressM(plan, position, observationTimeMs),
    directDistanceM:
      position && sharing.lastFix ? calculateDistanceM(toLatLon(sharing.lastFix), toLatLon(position)) : null,
  };
}

function getMovementState(plan: DrivePlan | null, position: CarPosition | undefined, nowMs: number): CarState {
  if (!position) return 'locating';
  if (nowMs - position.timeMs >= STALE_POSITION_AGE_MS) return 'stale';
  if (matchRouteVersion(plan, position.route)?.isOffRoute) return 'offRoute';
  return classifySpeed(position.speedKmh);
}

export function classifySpeed(speedKmh: number): 'stopped' | 'moving' {
  return speedKmh <= MAX_STOPPED_SPEED_KMH ? 'stopped' : 'moving';
}

/** Splits the admitted cars by run group, with the viewer's first. */
export function groupConvoyCars(cars: ConvoyCar[], plan: DrivePlan | null): ConvoySection[] {
  const unassigned: ConvoySection = { runGroupName: null, cars: [] };
  const sectionsByRunGroupId = new Map<string | undefined, ConvoySection>(
    plan?.runGroups.map(({ id, name }) => [id, { runGroupName: name, cars: [] }]),
  );
  for (const car of cars) {
    if (car.state !== 'waiting') (sectionsByRunGroupId.get(car.participant.runGroupId) ?? unassigned).cars.push(car);
  }
  const countViewers = (section: ConvoySection): number => section.cars.filter((car) => car.isViewer).length;
  return [...sectionsByRunGroupId.values(), unassigned]
    .filter((section) => section.cars.length > 0)
    .sort((first, second) => countViewers(second) - countViewers(first));
}

/** Returns the distance along the route from front back to rear, or null unless both are on it. */
export function measureGapM(front: ConvoyCar | undefined, rear: ConvoyCar | undefined): number | null {
  if (!front || !rear || front.routeProgressM === null || rear.routeProgressM === null) return null;
  return Math.max(0, front.routeProgressM - rear.routeProgressM);
}

/** Returns the stop that the viewer is at or heading for, or null unless the viewer is on the route or has finished. */
export function findNextStop(cars: ConvoyCar[], plan: DrivePlan | null): NextStop | null {
  if (!plan?.route) return null;
  const finish = { name: null, routeProgressM: plan.route.distanceKm * 1000 };
  const getProgressM = (car: ConvoyCar): number | null => (car.state === 'finished' ? Infinity : car.routeProgressM);
  const [viewerProgressM = null] = cars.filter((car) => car.isViewer).map(getProgressM);
  if (viewerProgressM === null) return null;
  const stop = plan.stops.find(({ routeProgressM }) => viewerProgressM < routeProgressM + STOP_RADIUS_M) ?? finish;
  const hasReached = (progressM: number | null): boolean =>
    progressM !== null && progressM >= stop.routeProgressM - STOP_RADIUS_M;
  return {
    name: stop.name,
    distanceM: hasReached(viewerProgressM) ? 0 : stop.routeProgressM - viewerProgressM,
    reachedCount: cars.map(getProgressM).filter(hasReached).length,
  };
}
