import type { Event, EventStop, RouteLine, RoutePosition, RunGroup } from '../apiTypes';
import { toLatLon, type LatLon } from '../geometry';

/** What the drive of an event needs from the event. */
export interface DrivePlan {
  eventVersion: number;
  meetingPoint: LatLon;
  route: RouteLine | null;
  routeVersion: number;
  stops: EventStop[];
  runGroups: RunGroup[];
}

export function buildDrivePlan(event: Event): DrivePlan {
  const { version, route = null, routeVersion, stops, runGroups } = event;
  return { eventVersion: version, meetingPoint: toLatLon(event), route, routeVersion, stops, runGroups };
}

/** Returns routePosition if it was measured on the same version of the route as plan's, and null otherwise. */
export function matchRouteVersion(plan: DrivePlan | null, routePosition?: RoutePosition): RoutePosition | null {
  return routePosition && routePosition.routeVersion === plan?.routeVersion ? routePosition : null;
}
