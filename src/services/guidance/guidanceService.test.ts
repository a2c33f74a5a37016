import type { Maneuver, RouteLine } from '@/domain/apiTypes';
import { calculateBearingDeg, calculateDistanceM, toLatLon, type LatLon } from '@/domain/geometry';
import type { JoinInstruction } from '@/domain/guidance/instruction';
import { buildRouteIndex, getPointAtProgress } from '@/domain/routeIndex';
import { useGuidanceStore } from '@/store/guidance.store';
import { usePreferencesStore } from '@/store/preferences.store';
import { buildStraightFixes, offsetFix } from '@/testing/driveFixes';
import { startOfflineServices } from '@/testing/offlineServices';
import { startServices } from '@/testing/testServices';
import type { AppServices } from '../appServices';

type OffsetM = [eastM: number, northM: number];

const [originFix] = buildStraightFixes(0, 0);
const getGuidance = () => useGuidanceStore.getState().guidance;
const convertOffset = ([eastM, northM]: OffsetM): LatLon => toLatLon(offsetFix(originFix, eastM, northM));
let fixCount = 0;

function buildRoute(offsets: OffsetM[], maneuvers: Maneuver[] = []): RouteLine {
  const geometry = offsets.map(convertOffset);
  return { name: 'Valley road', geometry, maneuvers, distanceKm: 4, durationMin: 4, curvinessScore: 0 };
}

const junctionOffsets: OffsetM[] = [
  [0, 0],
  [0, 2000],
  [1000, 2000],
  [1000, 3000],
];
const junctionRoute = buildRoute(junctionOffsets, [
  { type: 'depart', routeProgressM: 0 },
  { type: 'right', routeProgressM: 2000, roadName: 'CG-2' },
  { type: 'roundabout', routeProgressM: 3000, exitNumber: 3 },
]);

/** Drives through offsets at 20 m/s, one fix at a time. */
async function driveThrough({ locationStream }: AppServices, offsets: OffsetM[]) {
  const path = buildRouteIndex(offsets.map(convertOffset));
  for (let distanceM = 5; distanceM < path.lengthM; distanceM += 20) {
    const [lat, lon] = getPointAtProgress(path, distanceM);
    const headingDeg = calculateBearingDeg([lat, lon], getPointAtProgress(path, distanceM + 1));
    await locationStream.dispatchFixes([{ ...originFix, lat, lon, headingDeg, timestampMs: ++fixCount * 1000 }]);
  }
}

async function startGuidance(route: RouteLine) {
  const services = await startOfflineServices();
  await services.guidance.followRoute(route);
  return services;
}

afterEach(() => usePreferencesStore.setState({ isGuidanceMuted: false }));

it('shows the next turn, the one after it and the share of the route that is left', async () => {
  await driveThrough(await startGuidance(junctionRoute), [
    [0, 0],
    [0, 1010],
  ]);

  expect(getGuidance()).toMatchObject({
    instruction: { cue: { type: 'right' }, distanceM: expect.closeTo(995, -1), nextCue: { type: 'roundabout' } },
    remainingFraction: expect.closeTo(0.75, 2),
  });
});

it('speaks each prompt once, in route order', async () => {
  const services = await startGuidance(junctionRoute);

  await driveThrough(services, junctionOffsets);

  expect(services.device.speech.spokenTexts).toEqual([
    'In 2 kilometres, turn right onto CG-2.',
    'In 450 metres, turn right onto CG-2.',
    'Turn right onto CG-2.',
    'In 450 metres, at the roundabout, take exit 3.',
    'At the roundabout, take exit 3.',
    'In 450 metres, arrive at the finish.',
    'You’ve reached the end of the route.',
  ]);
});

it('speaks in the user’s unit', async () => {
  const services = await startGuidance(junctionRoute);
  await services.auth.updateUser({ ...services.account.user, unit: 'mi' });

  await driveThrough(services, [
    [0, 0],
    [0, 100],
  ]);

  expect(services.device.speech.spokenTexts).toEqual(['In 1.2 miles, turn right onto CG-2.']);
});

it('is silent when muted', async () => {
  const services = await startGuidance(junctionRoute);
  usePreferencesStore.setState({ isGuidanceMuted: true });

  await driveThrough(services, junctionOffsets);

  expect(getGuidance()?.instruction?.kind).toBe('arrived');
  expect(services.device.speech.spokenTexts).toEqual([]);
});

it('points to the start until the route is reached', async () => {
  const services = await startGuidance(junctionRoute);

  await driveThrough(services, [
    [0, -3000],
    [0, -2900],
  ]);

  expect(services.device.speech.spokenTexts).toEqual(['The route starts 3 kilometres ahead.']);
});

it('points to the start for a car that is parked beyond the end of the route', async () => {
  const services = await startGuidance(junctionRoute);

  await driveThrough(services, [
    [1000, 3010],
    [1000, 3020],
  ]);

  expect(getGuidance()?.instruction).toMatchObject({ kind: 'approach', target: junctionRoute.geometry[0] });
});

it('warns once off route and says when the car is back', async () => {
  const services = await startGuidance(
    buildRoute([
      [0, 0],
      [0, 900],
    ]),
  );

  await driveThrough(services, [
    [0, 0],
    [0, 100],
    [-400, 100],
    [-400, 300],
    [0, 300],
    [0, 400],
  ]);

  expect(services.device.speech.spokenTexts).toEqual([
    expect.stringMatching(/^You’re off the route\. Rejoin it \d+ metres behind you\.$/),
    'Back on the route.',
  ]);
});

it('puts the rejoin point ahead, not on the nearer return leg of a loop', async () => {
  const loop = buildRoute([
    [0, 0],
    [0, 10_000],
    [600, 10_000],
    [600, 0],
    [0, 0],
  ]);

  await driveThrough(await startGuidance(loop), [
    [0, 0],
    [0, 1000],
    [450, 1000],
  ]);

  const { target } = getGuidance()?.instruction as JoinInstruction;
  expect(calculateDistanceM(target, convertOffset([0, 1100]))).toBeLessThan(30);
});

it('gives a line without maneuvers bend cues and no junction', async () => {
  const offsets: OffsetM[] = [
    [0, 0],
    [0, 600],
    [10, 615],
    [30, 615],
    [40, 600],
    [150, 200],
    [180, 175],
    [260, 190],
    [700, 300],
    [1200, 600],
  ];
  const services = await startGuidance(buildRoute(offsets));

  await driveThrough(services, offsets.slice(0, -1));

  const cueTexts = services.device.speech.spokenTexts.filter((text) => !text.includes('finish'));
  expect(cueTexts).toEqual(['Hairpin right.', 'Sharp left bend.']);
});

it('continues after a restart without repeating a prompt', async () => {
  const services = await startGuidance(junctionRoute);
  await driveThrough(services, [
    [0, 0],
    [0, 500],
  ]);

  await driveThrough(await startServices(services.device), [
    [0, 500],
    [0, 600],
  ]);

  expect(getGuidance()?.instruction).toMatchObject({ distanceM: expect.closeTo(1415, -1) });
  expect(services.device.speech.spokenTexts).toHaveLength(1);
});

it('ends when the recording is stopped', async () => {
  const { recorder, device } = await startGuidance(junctionRoute);
  await recorder.startRecording();

  await recorder.stopRecording();

  expect(getGuidance()).toBeNull();
  expect(device.location.isUpdating).toBe(false);
});
