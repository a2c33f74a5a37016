import { randomUUID } from 'node:crypto';
import { generateRoutes, saveRouteCandidate } from '@/services/api/routes';
import { fetchRegion } from '../../dev/region';
import type { AppPage } from '../support/appPage';
import { captureScreen } from '../support/captureScreen';
import { driveStraight, skipSeconds } from '../support/driveSession';
import { createTestAccount, expect, test } from '../support/fixtures';

/** Stops the clock, so that the car moves only in skipSeconds and the map can settle. */
function freezeClock({ page }: AppPage) {
  return page.evaluate(() => {
    const nowMs = Date.now();
    Date.now = () => nowMs;
  });
}

test('recorder and summary', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Alex Morgan'));
  await app.page.evaluate(() => (window.camberDev.location.hasRequestedBackgroundPermission = false));
  await app.openTab('Drives');
  await app.pressButton('Record');
  await captureScreen(app, 'recorder/background-location');
  await app.pressDialogButton('Continue');
  await expect(app.getButton('Pause')).toBeVisible();
  await freezeClock(app);
  await app.driveAlong((await fetchRegion(app.apiUrl)).sampleLoop, 48);
  await skipSeconds(app, 740);
  await app.page.evaluate(() => window.camberDev.location.parkAt(window.camberDev.location.position));
  await captureScreen(app, 'recorder/recording');
  await app.pressButton('Pause');
  await captureScreen(app, 'recorder/paused');
  await app.pressButton('Resume');
  await app.pressButton('Minimize');
  await captureScreen(app, 'recorder/bar');
  await app.page.getByTestId('recorderBar').click();
  await app.interruptApi(/^\/sessions\//, 'fail');
  await app.pressButton('Stop');
  await app.getField(/^Speed graph/).waitFor({ timeout: 90_000 });
  await captureScreen(app, 'recorder/summary');
  await app.setOffline(true);
  await app.pressButton('Done');
  await captureScreen(app, 'recorder/log-offline');
});

test('navigation', async ({ openApp, apiServer }) => {
  const account = await createTestAccount('Alex Morgan');
  const [{ lat, lon }] = (await fetchRegion(apiServer.url)).towns;
  const request = { mode: 'loop', start: { lat, lon }, targetDistanceKm: 45, requestId: randomUUID() } as const;
  const route = await saveRouteCandidate(account.api, (await generateRoutes(account.api, request)).candidates[0].id);
  const app = await openApp(account, `/routes/${route.id}`);
  await app.pressButton('Navigate');
  await expect(app.getButton('Pause')).toBeVisible();
  await freezeClock(app);
  await app.driveAlong(route.line.geometry, 48);
  await skipSeconds(app, 200);
  await captureScreen(app, 'recorder/navigate');
  await driveStraight(app, 400, 90);
  await expect(app.getText('Off route')).toBeVisible();
  await captureScreen(app, 'recorder/navigate-off-route');
});
