import { createCar } from '@/services/api/cars';
import { createTestAccount, expect, test } from '../support/fixtures';

test('acceptance check 2: a car with two modifications is listed and counted', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Priya Shah'), '/profile');
  await app.pressButton(/^Add your first car/);
  await app.fillField('Make', 'Mazda');
  await app.fillField('Model', 'MX-5');
  await app.fillField('Year', '2019');
  for (const name of ['Coilovers', 'Short shifter']) {
    await app.pressButton('Add a modification');
    await app.fillField('Modification', name);
  }

  await app.pressButton('Save car');

  await expect(app.getField('Cars: 1')).toBeVisible();
  await app.pressButton('See all cars');
  await expect(app.getButton(/Mazda MX-5.*2 mods/)).toBeVisible();
});

test('deleting a car returns to an empty garage', async ({ openApp }) => {
  const account = await createTestAccount('Priya Shah');
  await createCar(account.api, { make: 'Mazda', model: 'MX-5', year: 2019 });
  const app = await openApp(account, '/profile');
  await app.pressButton(/^Mazda MX-5/);
  await app.pressButton('Edit car');
  await app.fillField('Nickname (optional)', 'Poppy');

  await app.pressButton('Delete car');
  await app.pressDialogButton('Delete car');

  await expect(app.getButton(/^Add your first car/)).toBeVisible();
});

test('leaving an edited form asks first and keeps the input', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Priya Shah'), '/profile');
  await app.pressButton(/^Add your first car/);
  await app.fillField('Make', 'Mazda');

  await app.pressButton('Back');
  await app.pressDialogButton('Keep editing');

  await expect(app.getField('Make')).toHaveValue('Mazda');
});
