import { buildGridRoute, buildRouteFix } from '@/testing/liveDrive/routeFixes';
import type { LocationFix } from '../locationFix';
import { advanceSharing, createSharingState, startSharing, type SharingContext } from './sharing';

const route = buildGridRoute([0, 0], [10_000, 0]);

function buildFix(eastM: number, northM: number, minute: number, speedMps = 0): LocationFix {
  return {
    ...buildRouteFix(buildGridRoute([eastM, northM], [eastM + 100, northM]), 0, speedMps),
    timestampMs: minute * 60_000,
  };
}

/** One fix a minute, from minute 0 to lastMinute. */
function buildParkedFixes(northM: number, lastMinute: number): LocationFix[] {
  return Array.from({ length: lastMinute + 1 }, (_, minute) => buildFix(8000, northM, minute));
}

function applyFixes(
  fixes: LocationFix[],
  context: Partial<SharingContext> = {},
  initial = createSharingState('sharing'),
) {
  const fullContext = { meetingPoint: route.points[0], route, otherCarPositions: [], ...context };
  return fixes.reduce((state, fix) => advanceSharing(state, fix, fullContext), initial);
}

it.each([
  { distanceM: 5500, minuteCount: 14, expected: 'sharing' },
  { distanceM: 5500, minuteCount: 15, expected: 'paused' },
  { distanceM: 4500, minuteCount: 60, expected: 'sharing' },
])('is $expected after $minuteCount min at $distanceM m from the route', ({ distanceM, minuteCount, expected }) => {
  expect(applyFixes(buildParkedFixes(distanceM, minuteCount)).status).toBe(expected);
});

it('keeps sharing far from the route while another car is within 5 km', () => {
  const { lat, lon } = buildFix(8000, 12_000, 0);

  expect(applyFixes(buildParkedFixes(9000, 60), { otherCarPositions: [[lat, lon]] }).status).toBe('sharing');
});

it('allows another 15 minutes after the driver resumes', () => {
  const resumed = startSharing(applyFixes(buildParkedFixes(9000, 15)));

  expect(applyFixes(buildParkedFixes(9000, 29).slice(16), {}, resumed).status).toBe('sharing');
});

it('pauses at once when the app is reopened hours later away from the route', () => {
  expect(applyFixes([buildFix(3000, 0, 0, 15), buildFix(3000, 1000, 180)]).status).toBe('paused');
});

it('keeps sharing when fixes resume where they stopped', () => {
  expect(applyFixes([buildFix(3000, 1000, 0), buildFix(3000, 1020, 60)]).status).toBe('sharing');
});

it('finishes a car that parks shortly before the end of the route', () => {
  expect(applyFixes([buildFix(9000, 0, 0, 15), buildFix(9800, 0, 1, 15), buildFix(9800, 0, 2)]).status).toBe(
    'finished',
  );
});
