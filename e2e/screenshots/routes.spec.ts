import dayjs from 'dayjs';
import { updateCurrentUser } from '@/services/api/account';
import { createTestEvent } from '@/testing/testEvent';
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
  const { id: routeId, line } = await saveGeneratedRoute(account);
  await saveGeneratedRoute(await createTestAccount('Tom Becker'), { isPublic: true }, 3);
  const [lat, lon] = line.geometry[Math.floor(line.geometry.length / 5)];
  const startsAt = `${dayjs().add(2, 'day').format('YYYY-MM-DD')}T08:00:00Z`;
  await createTestEvent(account, { routeId, lat, lon, startsAt, meetingPointName: 'Viewpoint' });
  const app = await openApp(account);
  await expect.poll(async () => (await app.getMapFeatures('lines')).length).toBeGreaterThan(1);
  await expect(app.getText('Breakfast Run')).toBeVisible();
  await captureScreen(app, 'routes/map');
  // captureScreen ends with a change of theme, after which the map draws its lines again.
  await expect(async () => {
    await pressMapAt(app, line.geometry[Math.floor(line.geometry.length * 0.6)]);
    await expect(app.getText(/^(Your|Community) route$/)).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 40_000 });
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
});

test('generator', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Alex Morgan'), '/routes');
  await app.pressButton('Generate route');
  await captureScreen(app, 'routes/generator');
  await app.pressButton('Generate from here');
  await expect(app.getButton('Save route')).toBeVisible();
  await captureScreen(app, 'routes/candidates');
  await app.pressButton('Save route');
  await expect(app.getButton('Navigate')).toBeVisible();
  await expect(app.getText('Route saved')).not.toBeInViewport();
  await captureScreen(app, 'routes/detail');
  await app.pressButton(/^Directions/);
  await captureScreen(app, 'routes/directions');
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
  await app.page.setViewportSize({ width: 320, height: 568 });
  await expect(app.getText('Monthly')).toBeInViewport();
  await captureScreen(app, 'routes/paywall');
  await app.pressButton('Continue');
  await captureScreen(app, 'routes/paywall-pending');
  await app.page.evaluate(() => window.camberDev.billing.startSubscription());
  await app.pressButton('Restore purchases');
  await expect(app.getText('Active')).toBeVisible();
  await expect(app.getText('Camber Pro restored')).not.toBeInViewport();
  await captureScreen(app, 'routes/subscription-pro');
});

test('route lists with long names and miles', async ({ openApp, apiServer }) => {
  const author = await createTestAccount('Maximiliane Featherstonehaugh');
  await saveGeneratedRoute(author, { isPublic: true, sharedName: LONG_NAME }, 2);
  const account = await createTestAccount('Alex Morgan');
  account.user = await updateCurrentUser(account.api, { unit: 'mi' });
  const app = await openApp(account, '/routes');
  await importGpx(app, '<gpx><wpt lat="1" lon="1"/></gpx>');
  await expect(app.getText('Couldn’t import that file')).toBeVisible();
  await captureScreen(app, 'routes/list-empty-import-error');
  await saveGeneratedRoute(account, { isPublic: true });
  await importGpx(app, buildGpxTrack('12 Elm Road', (await fetchRegion(apiServer.url)).sampleLoop));
  await app.getText(/^To keep your home private/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'routes/detail-sharing');
  await app.pressButton(/^Others see “/);
  await captureScreen(app, 'routes/rename');
  await app.pressButton('Save');
  await expect(app.getButton('Navigate')).toBeVisible();
  await app.pressButton('Back');
  await captureScreen(app, 'routes/list');

  const restoreFailingApi = await app.interruptApi(/^\/routes\/community/, 'fail');
  await app.selectSegment('Community');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'routes/community-error');
  await restoreFailingApi();
  await app.pressButton('Retry');
  await expect(app.getText(LONG_NAME)).toBeVisible();
  await captureScreen(app, 'routes/community');
  await app.getText(LONG_NAME).click();
  await expect(app.getButton('Save a copy')).toBeVisible();
  await captureScreen(app, 'routes/detail-community');
});

test('loading, offline and denied', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Alex Morgan'), '/routes');
  await app.interruptApi(/^\/routes\/(community|generate)/, 'hang');
  await app.selectSegment('Community');
  await captureScreen(app, 'routes/community-loading');
  await app.selectSegment('My routes');
  await app.pressButton('Generate route');
  await app.pressButton('Generate from here');
  await captureScreen(app, 'routes/generator-loading');
  await app.selectSegment('Point to point');
  await app.pressButton('Add a via point');
  await app.pressButton('Choose on the map');
  await captureScreen(app, 'routes/location-picker');
  await app.pressButton('Use this place');
  await expect(app.getText('Via point 1')).toBeVisible();
  await setLocationPermission(app, 'denied');
  await app.setOffline(true);
  await captureScreen(app, 'routes/generator-offline-denied');
});
