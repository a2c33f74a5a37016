import { randomUUID } from 'node:crypto';
import { createCar } from '@/services/api/cars';
import { createTestGroup } from '@/testing/testGroup';
import { AppPage } from '../support/appPage';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createTestAccounts, uploadStraightSession } from '../support/groups';

test('pages that links open without the app', async ({ page, apiServer }) => {
  const [owner, member] = await createTestAccounts('Elena Vidal', 'Marc Puig');
  const description = 'Long lunches, the long way round.\nFirst Sunday of the month.';
  const publicGroup = await createTestGroup(owner, [member], {
    name: 'Sunday Grand Tourers',
    description,
    privacy: 'public',
  });
  const privateGroup = await createTestGroup(owner, [], { name: 'Pyrenees Roadsters' });
  const carDefaults = { startOdometerKm: 41_250, photoUrls: [], modifications: [] };
  const car = await createCar(owner.api, {
    ...carDefaults,
    make: 'Mazda',
    model: 'MX-5',
    year: 2019,
    nickname: 'Poppy',
    color: 'red',
    modifications: [
      { name: 'Coilovers', category: 'suspension', note: 'Lowered by 25 mm' },
      { name: 'Forged 16-inch wheels', category: 'wheels' },
    ],
  });
  await createCar(owner.api, { ...carDefaults, make: 'Porsche', model: '944', year: 1991, color: 'yellow' });
  await uploadStraightSession(owner, 86);
  const pathsByName = {
    'group-public': `/g/${publicGroup.id}`,
    'group-private': `/g/${privateGroup.id}`,
    profile: `/u/${owner.user.id}`,
    car: `/c/${car.id}`,
    'opt-out': `/email-opt-out/${randomUUID()}`,
    'not-found': `/g/${randomUUID()}`,
    privacy: '/privacy',
    terms: '/terms',
    'delete-account': '/delete-account',
  };

  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(apiServer.url + path);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await captureScreen(new AppPage(page, apiServer.url), `pages/${name}`);
  }
});
