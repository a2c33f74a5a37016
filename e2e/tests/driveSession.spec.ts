import { createCar, getCar } from '@/services/api/cars';
import { listDriveSessions } from '@/services/api/driveSessions';
import { purchaseFakePro } from '../../dev/fakeReceipt';
import type { AppPage } from '../support/appPage';
import { chooseSessionOption, driveStraight, openSession, uploadLoopSession } from '../support/driveSession';
import { createTestAccount, expect, test } from '../support/fixtures';

/** The XP of the account as the app has stored it. */
function readStoredXp({ page }: AppPage): Promise<number> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('camber.user')!).xp);
}

test('acceptance check 3: a 5 km drive recorded offline is saved, then syncs for 31 XP', async ({ openApp }) => {
  const account = await createTestAccount('Alex Morgan');
  const app = await openApp(account);
  await app.openTab('Drives');
  await app.page.evaluate(() => (window.camberDev.location.hasRequestedBackgroundPermission = false));
  await app.setOffline(true);
  await app.pressButton('Record');
  await test.step('decline background location', () => app.pressDialogButton('Not now'));
  await expect(app.getButton('Pause')).toBeVisible();

  await driveStraight(app, 5000);
  await app.pressButton('Stop');

  await expect(app.getText('Saved on this phone')).toBeVisible();
  await expect(app.getField('Distance: 5.0 km')).toBeVisible();
  expect((await listDriveSessions(account.api)).items).toEqual([]);

  await app.setOffline(false);

  await expect(app.getText('Saved on this phone')).toBeHidden();
  await expect.poll(() => readStoredXp(app)).toBe(31);
});

test('acceptance check 4: a free user has speed and altitude graphs and a Pro prompt', async ({ openApp }) => {
  const account = await createTestAccount('Alex Morgan');
  await uploadLoopSession(account, 1, { title: 'Pass run' });
  const app = await openApp(account);

  await openSession(app, 'Pass run');

  await expect(app.getField(/^Altitude graph/)).toBeVisible();
  await expect(app.page.getByLabel(/graph|scatter/)).toHaveCount(2);

  await test.step('scrubbing the speed graph moves a dot on the map', async () => {
    const dot = app.getField('Selected point');
    await app.getField(/^Speed graph/).hover({ position: { x: 100, y: 40 } });
    await app.page.mouse.down();
    const firstBox = await dot.boundingBox();
    await app.getField(/^Speed graph/).hover({ position: { x: 220, y: 40 } });
    await expect.poll(() => dot.boundingBox()).not.toEqual(firstBox);
    await app.page.mouse.up();
  });

  await app.pressButton('Unlock with Pro');
  await expect(app.getText('Camber Pro')).toBeVisible();
});

test('acceptance check 5: a Pro user exports a session as GPX 1.1 into the share sheet', async ({ openApp }) => {
  const account = await createTestAccount('Priya Shah');
  await purchaseFakePro(account);
  const { title } = await uploadLoopSession(account, 1, { title: 'Hills & <bends>' });
  const app = await openApp(account);
  await openSession(app, title);

  await chooseSessionOption(app, 'Export GPX');

  await app.page.waitForFunction(() => window.camberDev.shareSheet.sharedFiles.length > 0);
  const actual = await app.page.evaluate(() => {
    const [{ fileName, content }] = window.camberDev.shareSheet.sharedFiles;
    const root = new DOMParser().parseFromString(content, 'application/xml').documentElement;
    return {
      fileName,
      namespace: root.namespaceURI,
      name: root.querySelector('trk > name')?.textContent,
      pointChildren: [...root.querySelector('trkseg > trkpt[lat][lon]')!.children].map(({ tagName }) => tagName),
    };
  });
  expect(actual).toEqual({
    fileName: 'Hills & bends.gpx',
    namespace: 'http://www.topografix.com/GPX/1/1',
    name: title,
    pointChildren: ['ele', 'time'],
  });
});

test('acceptance check 11: Record with location denied offers Settings and creates no session', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Alex Morgan'));
  await app.page.evaluate(() => (window.camberDev.location.permission = 'denied'));
  await app.openTab('Drives');

  await app.pressButton('Record');
  await app.pressDialogButton('Open Settings');

  await expect.poll(() => app.page.evaluate(() => window.camberDev.location.settingsOpenCount)).toBe(1);
  await expect(app.getText('No drives yet – tap Record')).toBeVisible();
  await expect(app.page.getByTestId('recorderBar')).toHaveCount(0);
});

test('acceptance check 12: deleting a session subtracts its XP and its car’s mileage', async ({ openApp }) => {
  const account = await createTestAccount('Alex Morgan');
  const car = await createCar(account.api, { make: 'Mazda', model: 'MX-5', year: 2019 });
  const remaining = await uploadLoopSession(account, 2, { title: 'First run', carId: car.id });
  const deleted = await uploadLoopSession(account, 1, { title: 'Second run', carId: car.id });
  const app = await openApp(account);
  await expect.poll(() => readStoredXp(app)).toBe(remaining.xpEarned + deleted.xpEarned);
  await openSession(app, 'Second run');

  await chooseSessionOption(app, 'Delete drive');
  await app.pressDialogButton('Delete');

  await expect(app.getText('First run')).toBeVisible();
  await expect(app.getText('Second run')).toBeHidden();
  await expect.poll(() => readStoredXp(app)).toBe(remaining.xpEarned);
  expect((await getCar(account.api, car.id)).trackedKm).toBe(remaining.distanceKm);
});
