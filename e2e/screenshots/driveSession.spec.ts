import { updateCurrentUser } from '@/services/api/account';
import { createCar } from '@/services/api/cars';
import { purchaseFakePro } from '../../dev/fakeReceipt';
import type { AppPage } from '../support/appPage';
import { captureScreen } from '../support/captureScreen';
import { openSession, uploadLoopSession } from '../support/driveSession';
import { createTestAccount, expect, test } from '../support/fixtures';

const LONG_TITLE = 'The very long way round over both passes with everybody from the Saturday club';

function scrollToTop(app: AppPage, text: string | RegExp) {
  return app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('log states', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Sara Lund'));
  const restoreHangingApi = await app.interruptApi(/^\/session/, 'hang');
  await app.openTab('Drives');
  await captureScreen(app, 'driveSession/log-loading');
  await restoreHangingApi();
  const restoreFailingApi = await app.interruptApi(/^\/session/, 'fail');
  await app.page.evaluate(
    () => void window.camberDev.services.queryClient.resetQueries({ queryKey: ['driveSessions'] }),
  );
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'driveSession/log-error');
  await restoreFailingApi();
  await app.pressButton('Retry');
  await expect(app.getText('No drives yet – tap Record')).toBeVisible();
  await captureScreen(app, 'driveSession/log-empty');
  await app.page.evaluate(() => (window.camberDev.location.permission = 'denied'));
  await app.pressButton('Record');
  await captureScreen(app, 'driveSession/location-denied');
});

test('log and detail', async ({ openApp }) => {
  const account = await createTestAccount('Alex Morgan');
  const car = await createCar(account.api, { make: 'Mazda', model: 'MX-5', year: 2019, color: 'red' });
  const titles = ['Breakfast run', 'Scouting for the club', undefined, 'The long way home', undefined];
  for (const [index, title] of titles.entries())
    await uploadLoopSession(account, 0.6 + index * 4, { title, carId: car.id });
  const app = await openApp(account);
  await app.openTab('Drives');
  await expect(app.getText('Scouting for the club')).toBeVisible();
  await captureScreen(app, 'driveSession/log');
  await openSession(app, 'Breakfast run');
  await app.getField(/^Speed graph/).waitFor({ timeout: 90_000 });
  await captureScreen(app, 'driveSession/detail');
  await scrollToTop(app, 'G-force and speed heatmap');
  await captureScreen(app, 'driveSession/detail-locked');
  await app.pressButton('Drive options');
  await captureScreen(app, 'driveSession/detail-menu');
  await app.pressButton('Edit title and car');
  await captureScreen(app, 'driveSession/editor');
});

test('Pro telemetry, in miles and with long names', async ({ openApp }) => {
  const account = await createTestAccount('Priya Shah');
  await updateCurrentUser(account.api, { unit: 'mi' });
  await purchaseFakePro(account);
  const car = await createCar(account.api, { make: 'Alfa Romeo', model: 'Giulia Sprint GT Veloce 1600', year: 1967 });
  await uploadLoopSession(account, 1.5, { title: LONG_TITLE, carId: car.id });
  const app = await openApp(account);
  await openSession(app, LONG_TITLE);
  await app.getField(/^Speed graph/).waitFor({ timeout: 90_000 });
  await captureScreen(app, 'driveSession/detail-miles');
  await scrollToTop(app, 'Telemetry');
  await captureScreen(app, 'driveSession/telemetry');
  await scrollToTop(app, /^Speed heatmap/);
  await captureScreen(app, 'driveSession/heatmap');
});
