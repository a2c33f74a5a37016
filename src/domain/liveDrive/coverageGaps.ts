import type { CoverageGap, RoutePosition } from '../apiTypes';

/** Phones lose and regain signal up to this far apart in the same stretch. */
export const COVERAGE_EDGE_TOLERANCE_M = 300;

/** Returns the gaps that a car last heard at route may be inside. */
export function listGapsAt(coverageGaps: CoverageGap[], route: RoutePosition): CoverageGap[] {
  return coverageGaps.filter(
    ({ routeVersion, startProgressM, endProgressM }) =>
      routeVersion === route.routeVersion &&
      route.routeProgressM >= startProgressM - COVERAGE_EDGE_TOLERANCE_M &&
      route.routeProgressM < endProgressM,
  );
}
