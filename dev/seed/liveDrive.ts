import { setTimeout as sleep } from 'node:timers/promises';
import type { Event, StopInput } from '@/domain/apiTypes';
import { buildRouteIndex } from '@/domain/routeIndex';
import * as eventsApi from '@/services/api/events';
import { listMyGroups } from '@/services/api/groups';
import { endLiveDrive, listLiveDrives, startLiveDrive } from '@/services/api/liveDrives';
import { listOwnRoutes } from '@/services/api/routes';
import { connectSimulatedDriver } from '@/testing/liveDrive/testLiveDrive';
import { logError } from '@/utils/logError';
import { getDeviceTimeZone } from '@/utils/time';
import type { Community, DriverKey } from './community';
import { advanceScriptedCar, type ScriptedCar } from './convoyScript';
import { addRsvp } from './events';

const GROUP_NAME = 'Pyrenees Roadsters';
const EVENT_TITLE = 'High Passes Club Run';
const RESTART_DELAY_MS = 60_000;
const FRONT_CAR_START_M = 2400;
const CAR_SPACING_M = 300;

/** Each run group in road order. The test logins alex and priya are not simulated. */
const runGroupKeys: DriverKey[][] = [
  ['alex', 'kai', 'priya', 'tom', 'jonas', 'mia'],
  ['sofia', 'elena', 'oliver', 'marc'],
];
const simulatedKeys = runGroupKeys.flat().filter((key) => key !== 'alex' && key !== 'priya');

async function createEvent({ drivers }: Community): Promise<Event> {
  const { api } = drivers.tom;
  const group = (await listMyGroups(api)).items.find(({ name }) => name === GROUP_NAME);
  const route = (await listOwnRoutes(drivers.alex.api)).items.findLast(({ isPublic }) => isPublic);
  if (!group || !route) throw new Error(`group "${GROUP_NAME}" or the public route of alex is missing`);
  const [lat, lon] = route.geometry[0];
  const { id } = await eventsApi.createEvent(api, {
    title: EVENT_TITLE,
    description: 'A relaxed loop over the passes, with coffee on the way.',
    startsAt: new Date().toISOString(),
    timeZone: getDeviceTimeZone(),
    lat,
    lon,
    meetingPointName: 'Village square',
    groupId: group.id,
    routeId: route.id,
  });
  for (const [index, key] of runGroupKeys.flat().entries()) await addRsvp(drivers[key], id, index);

  const stops: StopInput[] = [
    { kind: 'regroup', name: 'Summit viewpoint', routeProgressM: route.distanceKm * 250, durationMin: 10 },
    { kind: 'food', name: 'Coffee stop', routeProgressM: route.distanceKm * 600, durationMin: 30 },
  ];
  const runGroups = runGroupKeys.map((keys, index) => {
    const userIds = keys.map((key) => drivers[key].user.id);
    return {
      name: `Group ${'AB'[index]}`,
      departureOffsetMin: 2 * index,
      userIds,
      leadUserId: userIds[0],
      sweepUserId: userIds.at(-1),
    };
  });
  const { version } = await eventsApi.replaceStops(api, id, {
    version: (await eventsApi.getEvent(api, id)).version,
    stops,
  });
  return eventsApi.replaceRunGroups(api, id, { version, runGroups });
}

/** Reuses the event of an earlier run while it is still upcoming. */
async function ensureEvent(community: Community): Promise<Event> {
  const { api } = community.drivers.tom;
  const { items } = await eventsApi.listEvents(api, 'upcoming');
  const existing = items.find(({ title, isCancelled }) => title === EVENT_TITLE && !isCancelled);
  return existing ? eventsApi.getEvent(api, existing.id) : createEvent(community);
}

async function simulateDrive(community: Community): Promise<void> {
  const { api } = community.drivers.tom;
  const event = await ensureEvent(community);
  if (!event.route) throw new Error(`event "${EVENT_TITLE}" has no route`);
  for (const { id, title, eventId } of (await listLiveDrives(api, {})).items) {
    if (title === EVENT_TITLE && eventId !== event.id) await endLiveDrive(api, id);
  }
  const drive = await startLiveDrive(api, { eventId: event.id });
  const route = buildRouteIndex(event.route.geometry);
  const cars = simulatedKeys.map((key, index): ScriptedCar => {
    const driver = connectSimulatedDriver(community.drivers[key], drive, event);
    return { key, driver, progressM: FRONT_CAR_START_M - index * CAR_SPACING_M, parkedSecondCount: 0 };
  });
  for (const { driver } of cars) driver.client.startSharing();

  const isUnderWay = ({ driver }: ScriptedCar): boolean =>
    !driver.terminationCode && driver.client.getParticipation().sharing.status === 'sharing';
  do {
    for (const car of cars) advanceScriptedCar(car, route);
    await sleep(1000);
  } while (cars.some((car) => isUnderWay(car) && car.driver.client.getParticipation().hasRecentFix));
  await endLiveDrive(api, drive.id).finally(() => cars.forEach(({ driver }) => driver.client.leaveDrive()));
}

/** Keeps a club drive with simulated members running, and starts it again a minute after it has ended. */
export async function runSimulatedDrive(community: Community): Promise<void> {
  for (;;) {
    await simulateDrive(community).catch(logError('simulate the live drive'));
    await sleep(RESTART_DELAY_MS);
  }
}
