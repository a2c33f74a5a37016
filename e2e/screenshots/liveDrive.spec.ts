import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import type { ClientFrame, LivePositionInput } from '@/domain/apiTypes';
import { buildRouteIndex, findSegmentIndex, getPointAtProgress } from '@/domain/routeIndex';
import { updateCurrentUser } from '@/services/api/account';
import { createCar } from '@/services/api/cars';
import { replaceRunGroups, replaceStops, saveRsvp } from '@/services/api/events';
import { buildLiveSocketUrl, removeParticipant, startLiveDrive } from '@/services/api/liveDrives';
import { getTestApiUrl } from '@/testing/testAccount';
import { fetchRegion } from '../../dev/region';
import type { AppPage } from '../support/appPage';
import { captureScreen } from '../support/captureScreen';
import { createTestAccount, expect, test, type TestAccount } from '../support/fixtures';
import { createDriveEvent, SHARING_BANNER } from '../support/liveDrive';

const VIEWER_START_M = 6000;
const VIEWER_SPEED_KMH = 18;
const carModels = ['A110', 'MX-5', 'M2', 'Elise', 'Boxster', 'GR86', 'Z4'];
const timers: NodeJS.Timeout[] = [];

test.afterEach(() => timers.splice(0).forEach(clearInterval));

/** Starts an event's drive whose first four drivers are Group A, from lead to sweep. */
async function prepareDrive(displayNames: string[]) {
  const accounts = await Promise.all(displayNames.map(createTestAccount));
  await Promise.all(
    accounts.map(({ api }, index) => createCar(api, { make: 'Make', model: carModels[index], year: 2020 })),
  );
  const [{ api }] = accounts;
  const route = buildRouteIndex((await fetchRegion(getTestApiUrl())).sampleLoop);
  let event = await createDriveEvent(accounts[0], accounts.slice(1), route.points);
  const stop = { kind: 'food', name: 'Refuge café', routeProgressM: 9000, durationMin: 30 } as const;
  event = await replaceStops(api, event.id, { version: event.version, stops: [stop] });
  const runGroups = [accounts.slice(0, 4), accounts.slice(4)].map((members, index) => {
    const userIds = members.map(({ user }) => user.id);
    return {
      name: `Group ${'AB'[index]}`,
      departureOffsetMin: 0,
      userIds,
      leadUserId: userIds[0],
      sweepUserId: userIds.at(-1),
    };
  });
  event = await replaceRunGroups(api, event.id, { version: event.version, runGroups });
  const drive = await startLiveDrive(api, { eventId: event.id });

  /** Joins on a bare socket, so that positions can be backdated. */
  async function connectCar({ token }: TestAccount) {
    const socket = new WebSocket(buildLiveSocketUrl(getTestApiUrl()), {
      headers: { Authorization: `Bearer ${token}` },
    });
    await once(socket, 'open');
    const sendFrame = (frame: ClientFrame) => socket.send(JSON.stringify(frame));
    sendFrame({ type: 'join', liveDriveId: drive.id });
    timers.push(setInterval(() => sendFrame({ type: 'heartbeat' }), 20_000));
    function sendPosition(routeProgressM: number, details: Partial<LivePositionInput> = {}, isOffRoute = false) {
      const [lat, lon] = getPointAtProgress(route, routeProgressM);
      const routePosition = { routeVersion: event.routeVersion, routeProgressM, isOffRoute };
      sendFrame({
        type: 'position',
        position: { lat, lon: isOffRoute ? lon + 0.004 : lon, speedKmh: 46, route: routePosition, ...details },
      });
    }
    const repeatPosition = (...parameters: Parameters<typeof sendPosition>) =>
      timers.push(setInterval(() => sendPosition(...parameters), 2000));
    return { sendFrame, sendPosition, repeatPosition };
  }

  async function driveViewer(app: AppPage) {
    await app.driveAlong(route.points.slice(findSegmentIndex(route, VIEWER_START_M)), VIEWER_SPEED_KMH);
  }
  return { accounts, event, drive, connectCar, driveViewer };
}

test('a driver’s live drive', async ({ openApp }) => {
  const names = ['Alex Morgan', 'Priya Shah', 'Tom Becker', 'Mia Rossi', 'Kai Ibarra', 'Sofia Leal'];
  const { accounts, drive, connectCar, driveViewer } = await prepareDrive(names);
  const [alex, tom, mia, kai] = await Promise.all([0, 2, 3, 4, 5].map((index) => connectCar(accounts[index])));
  const app = await openApp(accounts[1], `/live/${drive.id}`);
  await driveViewer(app);
  await app.pressButton('Join live drive');
  await expect(app.getButton('Share now')).toBeVisible();
  await captureScreen(app, 'liveDrive/on-the-way');

  await driveViewer(app);
  await app.pressButton('Share now');
  alex.sendPosition(5600, { ageMs: 300_000 });
  tom.sendPosition(5650, { ageMs: 61_000 });
  alex.repeatPosition(6700);
  mia.repeatPosition(5000);
  kai.repeatPosition(3000, { speedKmh: 0 });
  await expect(app.getText('The car ahead lost it there too')).toBeVisible();
  await captureScreen(app, 'liveDrive/convoy');

  alex.sendFrame({ type: 'alert', alert: { id: randomUUID(), type: 'regroup' } });
  await expect(app.getButton('OK')).toBeVisible();
  await captureScreen(app, 'liveDrive/alert');
  await app.pressButton('OK');
  await app.pressButton('Minimize');
  mia.sendFrame({ type: 'alert', alert: { id: randomUUID(), type: 'wait' } });
  await expect(app.getButton('OK')).toBeVisible();
  await captureScreen(app, 'liveDrive/minimized-alert');
  await app.pressButton('OK');
  await captureScreen(app, 'liveDrive/minimized');
  await app.pressButton(SHARING_BANNER);
  await app.setOffline(true);
  await app.pressButton('Need help');
  await expect(app.getText('You’re offline')).toBeVisible();
  await app.page.screenshot({ path: 'screenshots/liveDrive/offline.light.png' });
  await app.setOffline(false);
  await expect(app.getText(SHARING_BANNER)).toBeVisible();

  await removeParticipant(accounts[0].api, drive.id, accounts[1].user.id);
  await expect(app.getText('This drive is live')).toBeVisible();
  await captureScreen(app, 'liveDrive/removed');
  await app.pressButton('Join live drive');
  await expect(app.getText('Waiting to be let in')).toBeVisible();
  await captureScreen(app, 'liveDrive/waiting');
});

test('a lead’s live drive with long names and miles', async ({ openApp }) => {
  const names = [
    'Jonas Weber',
    'Maximiliana Featherstonehaugh',
    'Bartholomew-Alexander Oyelaran',
    'Elena Vidal',
    'Marc Puig',
    'Nadia Haddad',
    'Ken Ito',
  ];
  const { accounts, event, drive, connectCar, driveViewer } = await prepareDrive(names);
  const [offRouteCar, silentCar, stoppedCar, finishedCar, departedCar] = await Promise.all(
    accounts.slice(1).map(connectCar),
  );
  const lateAccount = await createTestAccount('Sara Lund');
  await saveRsvp(lateAccount.api, event.id);
  await connectCar(lateAccount);
  stoppedCar.repeatPosition(5200, { speedKmh: 0 });
  const app = await openApp(
    { ...accounts[0], user: await updateCurrentUser(accounts[0].api, { unit: 'mi' }) },
    `/live/${drive.id}`,
  );
  await driveViewer(app);
  await app.pressButton('Join live drive');
  await app.pressButton('Share now');
  await expect(app.getButton('Let in')).toBeVisible();
  await captureScreen(app, 'liveDrive/lead');

  offRouteCar.repeatPosition(5800, {}, true);
  silentCar.sendPosition(5400, { ageMs: 600_000 });
  finishedCar.sendFrame({ type: 'finish' });
  departedCar.sendFrame({ type: 'leave' });
  await app.pressButton(/^Group A · 4 cars/);
  await expect(app.getText(/^Off route/)).toBeInViewport();
  await captureScreen(app, 'liveDrive/cars');
  await app.pressButton(/^Group A · 4 cars/);
  await app.pressButton('Leave');
  await expect(app.getButton('Stay')).toBeInViewport();
  await captureScreen(app, 'liveDrive/leave');
  await app.pressButton('End for everyone');
  await app.pressDialogButton('End drive');
  await expect(app.getText(/1 not heard from$/)).toBeVisible();
  await captureScreen(app, 'liveDrive/summary');
});
