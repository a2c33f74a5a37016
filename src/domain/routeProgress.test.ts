import { offsetFix } from '@/testing/driveFixes';
import { buildGridRoute, buildRouteFix, createGpsNoise, readTwoPassesRoute } from '@/testing/liveDrive/routeFixes';
import type { LocationFix } from './locationFix';
import type { RouteIndex } from './routeIndex';
import { advanceRouteProgress, initialRouteProgress, type RouteProgress } from './routeProgress';

const SPEED_MPS = 12;
const MAX_ERROR_M = 45;
const square = buildGridRoute([0, 0], [2000, 0], [2000, 2000], [0, 2000], [0, 0]);
const outAndBack = buildGridRoute([0, 0], [3000, 0], [0, 0]);

/** Returns noisy fixes, one a second, along the whole of path. */
function simulateDrive(path: RouteIndex): LocationFix[] {
  const addNoise = createGpsNoise(10);
  return Array.from({ length: Math.ceil(path.lengthM / SPEED_MPS) + 1 }, (_, second) =>
    addNoise({ ...buildRouteFix(path, second * SPEED_MPS, SPEED_MPS), timestampMs: second * 1000 }),
  );
}

function trackFixes(route: RouteIndex, fixes: LocationFix[], initial = initialRouteProgress): RouteProgress[] {
  let progress = initial;
  return fixes.map((fix) => (progress = advanceRouteProgress(route, progress, fix)));
}

function expectAccurateTracking(route: RouteIndex, fixes = simulateDrive(route), maxErrorM = MAX_ERROR_M) {
  const history = trackFixes(route, fixes);
  const finishIndex = history.findIndex(({ hasFinished }) => hasFinished);
  const errorsM = history
    .slice(0, finishIndex)
    .map(({ routeProgressM }, second) => Math.abs(routeProgressM - second * SPEED_MPS));
  expect(Math.max(...errorsM)).toBeLessThan(maxErrorM);
  expect(route.lengthM - finishIndex * SPEED_MPS).toBeLessThan(75);
  expect(history.filter(({ isOffRoute }) => isOffRoute)).toEqual([]);
}

it.each([
  ['a loop whose start is its end', square],
  ['a figure of eight', buildGridRoute([0, 0], [1000, 1000], [1000, -1000], [-1000, 1000], [-1000, -1000], [0, 0])],
  [
    'hairpins stacked 20 m apart',
    buildGridRoute([0, 0], [300, 0], [300, 20], [0, 20], [0, 40], [300, 40], [300, 60], [0, 60], [0, 80], [900, 80]),
  ],
  ['a road driven both ways', outAndBack],
])('follows %s', (_, route) => expectAccurateTracking(route));

it('follows a road driven both ways without speed or heading', () => {
  const fixes = simulateDrive(outAndBack).map((fix) => ({ ...fix, speedMps: null, headingDeg: null }));

  expectAccurateTracking(outAndBack, fixes, 2 * MAX_ERROR_M);
});

(process.env.TEST_DATA_DIRECTORY ? it : it.skip)('follows a real mountain loop (needs TEST_DATA_DIRECTORY)', () => {
  expectAccurateTracking(readTwoPassesRoute());
});

it('holds its progress on a detour and continues where the detour rejoins', () => {
  const history = trackFixes(square, simulateDrive(buildGridRoute([0, 0], [1000, 0], [1000, 2000], [500, 2000])));

  const onDetour = history[Math.round(2000 / SPEED_MPS)];
  expect(onDetour).toMatchObject({ isOffRoute: true, routeProgressM: expect.closeTo(1000, -2) });
  expect(history.at(-1)).toMatchObject({ isOffRoute: false, routeProgressM: expect.closeTo(5500, -2) });
});

it('moves to the return leg after an early U-turn', () => {
  const actual = trackFixes(outAndBack, simulateDrive(buildGridRoute([0, 0], [2000, 0], [1500, 0]))).at(-1);

  expect(actual?.routeProgressM).toBeCloseTo(4500, -2);
});

it('continues from its stored state after a restart further along the route', () => {
  const fixes = simulateDrive(outAndBack);
  const stored: RouteProgress = JSON.parse(JSON.stringify(trackFixes(outAndBack, fixes.slice(0, 200)).at(-1)));

  const actual = trackFixes(outAndBack, fixes.slice(400, 403), stored).at(-1);

  expect(actual?.routeProgressM).toBeCloseTo(402 * SPEED_MPS, -2);
});

it('ignores one outlier that lands on another part of the route', () => {
  const fixes = simulateDrive(square);
  fixes[50] = offsetFix(fixes[50], 0, 2000);

  const actual = trackFixes(square, fixes)[50];

  expect(actual.routeProgressM).toBeCloseTo(50 * SPEED_MPS, -2);
});

it('does not finish a loop by arriving at its start along its last stretch', () => {
  const actual = trackFixes(square, simulateDrive(buildGridRoute([0, 1500], [0, 0]))).at(-1);

  expect(actual).toMatchObject({ hasFinished: false, routeProgressM: expect.closeTo(0, -2) });
});

it('does not finish a route by passing its end on the way to its start', () => {
  const actual = trackFixes(
    buildGridRoute([0, 0], [5000, 0]),
    simulateDrive(buildGridRoute([5000, -500], [5000, 500])),
  ).at(-1);

  expect(actual?.hasFinished).toBe(false);
});

it('stays on the outward leg while parked for an hour on a road driven both ways', () => {
  const addNoise = createGpsNoise(10);
  const parkedFixes = Array.from({ length: 3600 }, () => addNoise(buildRouteFix(outAndBack, 1200, 0)));

  const actual = trackFixes(outAndBack, [...simulateDrive(outAndBack).slice(0, 101), ...parkedFixes]).at(-1);

  expect(actual?.routeProgressM).toBeCloseTo(1200, -2);
});
