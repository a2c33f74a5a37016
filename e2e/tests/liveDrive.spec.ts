import { buildRouteIndex } from '@/domain/routeIndex';
import { createCar } from '@/services/api/cars';
import { startLiveDrive } from '@/services/api/liveDrives';
import { buildRouteFix } from '@/testing/liveDrive/routeFixes';
import { connectSimulatedDriver } from '@/testing/liveDrive/testLiveDrive';
import { createTestGroup } from '@/testing/testGroup';
import { fetchRegion } from '../../dev/region';
import { createTestAccount, expect, test } from '../support/fixtures';
import { listVehicleLabels, SHARING_BANNER } from '../support/liveDrive';

test('acceptance check 6: a member sees another’s marker update within 5 s', async ({ openApp, apiServer }) => {
  const [alex, priya] = await Promise.all([createTestAccount('Alex Morgan'), createTestAccount('Priya Shah')]);
  await createCar(alex.api, { make: 'Alpine', model: 'A110', year: 2021 });
  const groupPath = `/g/${(await createTestGroup(alex, [priya])).id}`;
  const [alexApp, priyaApp] = await Promise.all([openApp(alex, groupPath), openApp(priya, groupPath)]);
  await priyaApp.pressButton(/^Start live drive/);
  await alexApp.pressButton(/^(Start|Join) live drive/);
  await expect(alexApp.getText(SHARING_BANNER)).toBeVisible();
  await expect
    .poll(() => listVehicleLabels(priyaApp))
    .toEqual([expect.stringMatching(/^Alex: A110 · Stopped · \d+ s$/)]);

  await alexApp.driveAlong((await fetchRegion(apiServer.url)).sampleLoop, 48);

  await expect
    .poll(() => listVehicleLabels(priyaApp), { timeout: 5000, intervals: [100] })
    .toEqual([expect.stringContaining('48 km/h')]);
});

test('every car is back within 15 s of a server restart, with no tap', async ({ apiServer }) => {
  const accounts = await Promise.all(Array.from({ length: 8 }, () => createTestAccount('Driver')));
  const drive = await startLiveDrive(accounts[0].api, {
    groupId: (await createTestGroup(accounts[0], accounts.slice(1))).id,
  });
  const route = buildRouteIndex((await fetchRegion(apiServer.url)).sampleLoop);
  const clients = accounts.map((account) => connectSimulatedDriver(account, drive).client);
  const gpsTimer = setInterval(
    () => clients.forEach((client) => client.handleFixes([buildRouteFix(route, 0, 10)])),
    1000,
  );
  const countPositionsSince = (timeMs: number) =>
    clients
      .flatMap((client) => Object.values(client.getParticipation().positions))
      .filter((position) => position!.timeMs >= timeMs).length;
  await expect.poll(() => countPositionsSince(0)).toBe(8 * 8);

  await apiServer.restart(5000);

  const restartTimeMs = Date.now();
  await expect.poll(() => countPositionsSince(restartTimeMs), { timeout: 15_000 }).toBe(8 * 8);
  clearInterval(gpsTimer);
  clients.forEach((client) => client.leaveDrive());
});
