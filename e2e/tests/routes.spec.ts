import { fetchRegion } from '../../dev/region';
import { createTestAccount, expect, test } from '../support/fixtures';
import { buildGpxTrack, importGpx, saveGeneratedRoute, setLocationPermission } from '../support/routes';

test('acceptance check 1: the third free generation gives 3 candidates and the fourth opens the Paywall', async ({
  openApp,
}) => {
  const account = await createTestAccount('Alex Morgan');
  await saveGeneratedRoute(account);
  await saveGeneratedRoute(account);
  const app = await openApp(account);
  await app.pressButton('Generate route');
  await expect(app.getText('1 free generation left')).toBeVisible();

  await app.pressButton('Generate from here');

  await expect(app.page.getByTestId('routeSummary')).toHaveCount(3);
  await expect(app.getText('0 free generations left')).toBeVisible();

  await app.pressButton('Adjust');
  await app.pressButton('Generate from here');

  await expect(app.getText('Camber Pro')).toBeVisible();
  await expect(app.getText('You’ve used this week’s 3 free routes.')).toBeVisible();

  await app.pressButton('Continue');

  await expect(app.page.getByTestId('routeSummary')).toHaveCount(3);
  await expect(app.getText('Unlimited with Pro')).toBeVisible();
});

test('an imported route appears on the Map until it is deleted', async ({ openApp, apiServer }) => {
  const app = await openApp(await createTestAccount('Alex Morgan'));
  await app.page.getByRole('checkbox', { name: 'Community' }).click();
  await app.pressButton('Browse routes');

  await importGpx(app, buildGpxTrack('Two passes', (await fetchRegion(apiServer.url)).sampleLoop));
  await expect(app.getButton('Navigate')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');

  await expect.poll(() => app.getMapFeatures('lines')).toHaveLength(1);

  await app.pressButton('Browse routes');
  await app.pressButton(/^Two passes/);
  await app.pressButton('More');
  await app.pressButton('Delete route');
  await app.pressDialogButton('Delete');
  await expect(app.getText('No routes yet')).toBeVisible();
  await app.pressButton('Back');

  await expect.poll(() => app.getMapFeatures('lines')).toHaveLength(0);
});

test('the generator keeps its candidates after Adjust, and is disabled without location', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Alex Morgan'), '/routes');
  await app.pressButton('Generate route');
  await app.pressButton('Generate from here');
  await app.pressButton('Adjust');

  await setLocationPermission(app, 'denied');

  await expect(app.getButton('Generate from here')).toBeDisabled();
  await expect(app.getButton('Location settings')).toBeVisible();

  await app.pressButton('Show');

  await expect(app.getButton('Save route')).toBeVisible();
});

test('a community route can be saved as a copy', async ({ openApp }) => {
  await saveGeneratedRoute(await createTestAccount('Tom Becker'), { isPublic: true, sharedName: 'Lakeside run' });
  const app = await openApp(await createTestAccount('Alex Morgan'), '/routes');
  await app.selectSegment('Community');
  await app.pressButton(/^Lakeside run/);

  await app.pressButton('Save a copy');

  await expect(app.getText('Share to community')).toBeVisible();
});
