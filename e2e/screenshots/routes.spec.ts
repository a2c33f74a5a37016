import { updateCurrentUser } from '@/services/api/account';
import { fetchRegion } from '../../dev/region';
import { captureScreen } from '../support/captureScreen';
import { createTestAccount, expect, test } from '../support/fixtures';
import {
  buildGpxTrack,
  chooseSearchResult,
  importGpx,
  pressMapAt,
  saveGeneratedRoute,
  setLocationPermission,
} from '../support/routes';

const LONG_NAME = 'The very long way round over both of the high passes and back down the gorge';

test('map tab', async ({ openApp, apiServer }) => {
  const { towns } = await fetchRegion(apiServer.url);
  const account = await createTestAccount('Alex Morgan');
  const route = await saveGeneratedRoute(account);
  await saveGeneratedRoute(await createTestAccount('Tom Becker'), { isPublic: true }, 3);
  const app = await openApp(account);
  await expect.poll(async () => (await app.getMapFeatures('lines')).length).toBeGreaterThan(1);
  await captureScreen(app, 'routes/map');
  await pressMapAt(app, route.line.geometry[100]);
  await expect(app.getText('Your route')).toBeVisible();
  await captureScreen(app, 'routes/map-route');
  await app.pressButton('Search places');
  await app.page.getByRole('searchbox').fill(towns[1].name.slice(0, 2));
  await expect(app.getText(/^(Town|Village) · /)).toBeVisible();
  await captureScreen(app, 'routes/search');
  await chooseSearchResult(app, towns[1].name);
  await captureScreen(app, 'routes/map-location');
  await app.pressButton('Close');
  await setLocationPermission(app, 'denied');
  await captureScreen(app, 'routes/map-denied');
  await app.pressButton('Generate route');
  await captureScreen(app, 'routes/generator-denied');
});

test('generator and route detail', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Alex Morgan'));
  await app.pressButton('Generate route');
  await captureScreen(app, 'routes/generator');
  await app.pressButton('Generate from here');
  await expect(app.getButton('Save route')).toBeVisible();
  await captureScreen(app, 'routes/candidates');
  await app.pressButton('Save route');
  await expect(app.getButton('Navigate')).toBeVisible();
  await expect(app.getText('Route saved')).not.toBeInViewport();
  await captureScreen(app, 'routes/detail');
  await app.getText(/^To keep your home private/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'routes/detail-sharing');
  await app.pressButton(/^Directions/);
  await captureScreen(app, 'routes/directions');
});

test('point to point', async ({ openApp, apiServer }) => {
  const { towns } = await fetchRegion(apiServer.url);
  const app = await openApp(await createTestAccount('Alex Morgan'));
  await app.pressButton('Generate route');
  await app.selectSegment('Point to point');
  await app.pressButton(/^Choose a destination/);
  await chooseSearchResult(app, towns[5].name);
  await app.pressButton('Add a via point');
  await app.pressButton('Choose on the map');
  await app.pressButton('Search places');
  await chooseSearchResult(app, towns[2].name);
  await captureScreen(app, 'routes/location-picker');
  await app.pressButton('Use this place');
  await expect(app.getText('Via point 1')).toBeVisible();
  await captureScreen(app, 'routes/generator-point-to-point');
  await app.setOffline(true);
  await captureScreen(app, 'routes/generator-offline');
});

test('route lists with long names and miles', async ({ openApp, apiServer }) => {
  await saveGeneratedRoute(
    await createTestAccount('Maximiliane Featherstonehaugh'),
    { isPublic: true, name: LONG_NAME },
    2,
  );
  await saveGeneratedRoute(await createTestAccount('Mia Rossi'), { isPublic: true }, 4);
  const account = await createTestAccount('Alex Morgan');
  account.user = await updateCurrentUser(account.api, { unit: 'mi' });
  const app = await openApp(account, '/routes');
  await importGpx(app, '<gpx><wpt lat="1" lon="1"/></gpx>');
  await expect(app.getText('Couldn’t import that file')).toBeVisible();
  await captureScreen(app, 'routes/list-empty-import-error');
  await saveGeneratedRoute(account, { isPublic: true });
  await importGpx(app, buildGpxTrack('12 Elm Road to the coast', (await fetchRegion(apiServer.url)).sampleLoop));
  await expect(app.getButton('Navigate')).toBeVisible();
  await app.pressButton('Back');
  await captureScreen(app, 'routes/list');
  const restoreApi = await app.interruptApi(/^\/routes\/community/, 'fail');
  await app.selectSegment('Community');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'routes/community-error');
  await restoreApi();
  await app.pressButton('Retry');
  await expect(app.getText(LONG_NAME)).toBeVisible();
  await captureScreen(app, 'routes/community');
  await app.getText(LONG_NAME).click();
  await expect(app.getButton('Save a copy')).toBeVisible();
  await captureScreen(app, 'routes/detail-community');
});

test('subscription and Paywall', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Alex Morgan'), '/subscription');
  await captureScreen(app, 'routes/subscription-free');
  const plans = await app.page.evaluate(() => window.camberDev.billing.plans);
  await app.page.evaluate(() => void (window.camberDev.billing.plans = []));
  await app.pressButton('Get Camber Pro');
  await captureScreen(app, 'routes/paywall-no-plans');
  await app.pressButton('Not now');
  await app.page.evaluate((state) => void Object.assign(window.camberDev.billing, state), {
    plans,
    purchaseStatus: 'pending',
  });
  await app.pressButton('Get Camber Pro');
  await captureScreen(app, 'routes/paywall');
  await app.pressButton('Continue');
  await captureScreen(app, 'routes/paywall-pending');
  await app.page.evaluate(() => window.camberDev.billing.startSubscription());
  await app.pressButton('Restore purchases');
  await expect(app.getText('Active')).toBeVisible();
  await expect(app.getText('Camber Pro restored')).not.toBeInViewport();
  await captureScreen(app, 'routes/subscription-pro');
});
