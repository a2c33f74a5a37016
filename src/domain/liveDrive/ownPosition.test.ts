import { buildTestPlan, FAKE_DRIVE } from '@/testing/liveDrive/fakeLiveServer';
import { buildGridRoute, buildRouteFix, createGpsNoise } from '@/testing/liveDrive/routeFixes';
import { toLatLon } from '../geometry';
import { findNearestProjection, type RouteIndex } from '../routeIndex';
import { applySharingState } from './ownPosition';
import { createParticipation, type CarPosition } from './participation';
import { advanceSharing } from './sharing';

const SPEED_MPS = 10;
const route = buildGridRoute([0, 0], [3000, 0]);
const context = { meetingPoint: route.points[0], route, otherCarPositions: [] };

/** Returns the positions that a phone would send while it drives along track with GPS noise. */
function listSharedPositions(track: RouteIndex): CarPosition[] {
  const addNoise = createGpsNoise(10);
  const positions: CarPosition[] = [];
  let participation = createParticipation(FAKE_DRIVE, 'Alex', buildTestPlan(route), 0);
  for (let progressM = 0; progressM < track.lengthM; progressM += SPEED_MPS) {
    const fix = addNoise(buildRouteFix(track, progressM, SPEED_MPS));
    participation = applySharingState(participation, advanceSharing(participation.sharing, fix, context), 0);
    if (participation.positions.Alex) positions.push(participation.positions.Alex);
  }
  return positions;
}

function measureOffsetM(position: CarPosition): number {
  return findNearestProjection(route, toLatLon(position)).offsetM;
}

it('reports the meeting point, without a heading, for a car that is arriving', () => {
  const actual = listSharedPositions(buildGridRoute([0, 1000], [0, 0]));

  expect(new Set(actual.map(({ lat, lon, headingDeg }) => JSON.stringify({ lat, lon, headingDeg })))).toEqual(
    new Set(['{"lat":42.5,"lon":1.5}']),
  );
});

it('reports a point of the route for a car that turns off just before the end', () => {
  const actual = listSharedPositions(buildGridRoute([0, 0], [2800, 0], [2800, 1000]));

  expect(measureOffsetM(actual.at(-1)!)).toBeLessThan(1);
});

it('reports the fix of a car that turns off in the middle of the route', () => {
  const actual = listSharedPositions(buildGridRoute([0, 0], [1500, 0], [1500, 1000]));

  expect(measureOffsetM(actual.at(-1)!)).toBeGreaterThan(900);
});
