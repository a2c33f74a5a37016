import path from 'node:path';
import { fromLonLat } from '@/domain/geometry';
import { findNearestProjection } from '@/domain/routeIndex';
import { startLiveDrive } from '@/services/api/liveDrives';
import { readTwoPassesRoute } from '@/testing/liveDrive/routeFixes';
import type { AppPage } from '../support/appPage';
import { createTestAccount, expect, test } from '../support/fixtures';
import { createDriveEvent } from '../support/liveDrive';

const dataDirectory = process.env.TEST_DATA_DIRECTORY;
test.skip(!dataDirectory, 'TEST_DATA_DIRECTORY is not set');
test.use({ roadDataDirectory: dataDirectory ? path.join(dataDirectory, 'regions/andorra') : '' });

test('two users replaying a real route watch each other move on the real map', async ({ openApp }) => {
  const route = readTwoPassesRoute();
  const accounts = await Promise.all([createTestAccount('Alex Morgan'), createTestAccount('Priya Shah')]);
  const event = await createDriveEvent(accounts[0], [accounts[1]], route.points);
  await startLiveDrive(accounts[0].api, { eventId: event.id });
  const apps = await Promise.all(accounts.map((account) => openApp(account, `/e/${event.id}`)));
  async function locateOtherCar(app: AppPage) {
    const [vehicle] = (await app.getMapFeatures('vehicles')) as (GeoJSON.Feature<GeoJSON.Point> | undefined)[];
    return vehicle && findNearestProjection(route, fromLonLat(vehicle.geometry.coordinates));
  }

  for (const app of apps) {
    await app.driveAlong([route.points[0]], 0);
    await app.pressButton(/^Join live drive/);
    await expect(app.page.getByTestId('turnCard')).toBeVisible();
    await app.driveAlong(route.points.slice(10), 60);
  }

  for (const app of apps) {
    await expect.poll(async () => (await locateOtherCar(app))?.routeProgressM).toBeLessThan(route.lengthM / 2);
    const firstProgressM = (await locateOtherCar(app))!.routeProgressM;
    await expect.poll(async () => (await locateOtherCar(app))!.routeProgressM).toBeGreaterThan(firstProgressM + 20);
    expect((await locateOtherCar(app))!.offsetM).toBeLessThan(5);
    await expect(app.getText(/OpenStreetMap/)).toBeVisible();
  }
});
