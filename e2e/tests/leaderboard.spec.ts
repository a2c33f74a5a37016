import { getCurrentUser } from '@/services/api/account';
import { getLeaderboard } from '@/services/api/leaderboards';
import { purchaseFakePro } from '../../dev/fakeReceipt';
import { expect, test } from '../support/fixtures';
import { createTestAccounts, uploadStraightSession } from '../support/groups';

test('acceptance check 8: Ghost Mode omits a Pro user from the global leaderboard', async ({ openApp }) => {
  const [proUser, viewer] = await createTestAccounts('Greta Holm', 'Victor Adeyemi');
  await Promise.all([purchaseFakePro(proUser), uploadStraightSession(proUser, 8), uploadStraightSession(viewer, 5)]);
  const { items: initialEntries } = await getLeaderboard(viewer.api, 'allTime');
  expect(initialEntries.map(({ user }) => user.id)).toContain(proUser.user.id);

  const proApp = await openApp(proUser, '/profile');
  await proApp.pressButton('Settings');
  await proApp.page.getByRole('switch', { name: 'Ghost Mode' }).click();
  await expect.poll(async () => (await getCurrentUser(proUser.api)).ghostMode).toBe(true);

  const viewerApp = await openApp(viewer, '/leaderboard', { viewport: { width: 390, height: 2400 } });
  await viewerApp.selectSegment('All time');
  // The Pro user has more XP, so their row would be rendered above the viewer's.
  await expect(viewerApp.getText(viewer.user.displayName)).toBeVisible();
  await expect(viewerApp.page.getByText(proUser.user.displayName)).toHaveCount(0);
});
