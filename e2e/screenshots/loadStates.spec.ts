import { randomUUID } from 'node:crypto';
import { captureScreen } from '../support/captureScreen';
import { createTestAccount, expect, test } from '../support/fixtures';

const APP_API_PATTERN = /^\/(?!basemap)/;
const id = randomUUID();

/** Each screen's link, and the button that leads on from it. */
const screens: Record<string, [path: string, buttonName?: RegExp]> = {
  map: ['/'],
  inbox: ['/inbox'],
  groups: ['/groups'],
  group: [`/g/${id}`],
  event: [`/e/${id}`],
  'live-drive': [`/live/${id}`],
  car: [`/c/${id}`],
  'own-profile': ['/profile'],
  leaderboard: ['/leaderboard'],
  routes: ['/routes'],
  route: [`/routes/${id}`],
  blocked: ['/settings', /^Blocked drivers/],
  subscription: ['/subscription'],
};

for (const [name, [path, buttonName]] of Object.entries(screens)) {
  test(`load states of ${name}`, async ({ openApp }) => {
    const app = await openApp(await createTestAccount('Alex Morgan'), '/offline-maps');
    await app.interruptApi(APP_API_PATTERN, 'hang');
    await app.page.evaluate(() => window.camberDev.services.database.runStatement('DELETE FROM cached_queries'));
    await app.loadPath(path);
    if (buttonName) await app.pressButton(buttonName);
    await captureScreen(app, `loadStates/${name}-loading`);

    await app.interruptApi(APP_API_PATTERN, 'fail');
    await app.page.evaluate(() => window.camberDev.services.queryClient.resetQueries());
    await expect(app.getButton(/retry$/i)).toBeVisible();
    await captureScreen(app, `loadStates/${name}-error`);
    await app.setOffline(true);
    await captureScreen(app, `loadStates/${name}-offline`);
  });
}
