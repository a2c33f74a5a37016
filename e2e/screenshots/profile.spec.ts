import { updateCurrentUser } from '@/services/api/account';
import { createCar } from '@/services/api/cars';
import { createGroup } from '@/services/api/groups';
import { captureScreen } from '../support/captureScreen';
import { createTestAccount, expect, test } from '../support/fixtures';

async function createDriver(displayName: string) {
  const account = await createTestAccount(displayName);
  await createCar(account.api, {
    make: 'Mazda',
    model: 'MX-5',
    year: 2019,
    color: 'red',
    nickname: 'Poppy',
    startOdometerKm: 48_200,
    modifications: [
      { name: 'Coilovers', category: 'suspension', note: '25 mm lower, set soft for bumpy passes' },
      { name: 'Front strut brace', category: 'suspension' },
      { name: 'Short shifter', category: 'interior' },
    ],
  });
  await createCar(account.api, {
    make: 'Porsche',
    model: '944',
    year: 1991,
    color: 'yellow',
    nickname: 'Project',
    startOdometerKm: 187_300,
  });
  return account;
}

test('own profile and garage', async ({ openApp }) => {
  const account = await createDriver('Priya Shah');
  const app = await openApp(account, '/profile');
  await expect(app.getText('Poppy')).toBeVisible();
  await createGroup(account.api, { name: 'Night Owls', description: '', privacy: 'private' });
  await app.page.evaluate(() => window.camberDev.services.queryClient.invalidateQueries());
  await captureScreen(app, 'profile/celebration');
  await expect(app.getText('Achievement unlocked')).toBeHidden();
  await captureScreen(app, 'profile/own');
  await app.pressButton('See all cars');
  await captureScreen(app, 'profile/garage');
  await app.pressButton(/^Poppy/);
  await captureScreen(app, 'profile/car');
  await app.pressButton('Edit car');
  await captureScreen(app, 'profile/car-editor');
  for (const name of ['dusk', 'forest']) {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.pressButton(/^Add a photo/);
    await (await fileChooser).setFiles(`assets/covers/${name}.jpg`);
    await app.page.waitForResponse(/\/media$/);
  }
  await captureScreen(app, 'profile/car-editor-photos');
  await app.getButton('Delete car').scrollIntoViewIfNeeded();
  await captureScreen(app, 'profile/car-editor-modifications');
  await app.pressButton('Save car');
  await captureScreen(app, 'profile/car-photos');
});

test('another driver with a long name, in miles', async ({ openApp }) => {
  const driver = await createDriver('Maximiliana Featherstonehaugh');
  const viewer = await createTestAccount('Tom Becker');
  await updateCurrentUser(viewer.api, { unit: 'mi' });
  const app = await openApp(viewer, `/u/${driver.user.id}`);
  await app.pressButton('More options');
  await app.pressButton('Block');
  await app.pressDialogButton('Block');
  await expect(app.getButton('Unblock')).toBeVisible();
  await captureScreen(app, 'profile/blocked');
  await app.pressButton('0 of 5 achievements');
  await captureScreen(app, 'profile/achievements');
});

test('profile states', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Sara Lund'), '/profile');
  await captureScreen(app, 'profile/empty');
  const otherPath = `/u/${(await createTestAccount('Ken Ito')).user.id}`;
  await app.interruptApi(/^\/users/, 'hang');
  await app.loadPath(otherPath);
  await captureScreen(app, 'profile/loading');
  await app.interruptApi(/^\/users/, 'fail');
  await app.loadPath(otherPath);
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'profile/error');
  await app.setOffline(true);
  await captureScreen(app, 'profile/offline');
});

test('settings', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Alex Morgan'), '/settings');
  await captureScreen(app, 'settings/top');
  await app.pressButton(/^Edit profile/);
  await captureScreen(app, 'settings/edit-profile');
  await app.pressButton('Back');
  await app.pressButton('Your data and map credits');
  await captureScreen(app, 'settings/data');
  await app.pressButton('Back');
  await app.getButton('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(app, 'settings/bottom');
  await app.pressButton('Delete account');
  await captureScreen(app, 'settings/delete-account');
});

test('offline maps', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Kai Ibarra'), '/offline-maps');
  await captureScreen(app, 'settings/offline-maps-empty');
  await app.pressButton('Add region');
  await app.getField('Region corner, top left').hover();
  await app.page.mouse.down();
  await app.page.mouse.move(90, 280, { steps: 4 });
  await app.page.mouse.up();
  await captureScreen(app, 'settings/offline-maps-area');
  await app.page.evaluate(() => (window.camberDev.tilePacks.freeSpaceMB = 10));
  await app.pressButton('Download');
  await captureScreen(app, 'settings/offline-maps-no-storage');
  await app.page.evaluate(() => (window.camberDev.tilePacks.freeSpaceMB = 10_000));
  await app.pressButton('Retry');
  await captureScreen(app, 'settings/offline-maps-downloading');
  await expect(app.getText(/^On this phone/)).toBeVisible();
  await captureScreen(app, 'settings/offline-maps-ready');
});
