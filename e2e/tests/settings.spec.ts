import { getCurrentUser } from '@/services/api/account';
import { createTestAccount, expect, test } from '../support/fixtures';

test('acceptance check 9: a second offline region shows the quota and the Paywall', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Alex Morgan'), '/offline-maps');
  await app.pressButton('Add region');
  await app.pressButton('Download');
  await expect(app.getText(/^On this phone/)).toBeVisible();

  await app.pressButton('Add region');

  await expect(app.getText('Camber Pro')).toBeVisible();
  await expect(app.getText(/free.*offline.*region|free.*region/i)).toBeVisible();
});

test('signing out returns to Welcome and revokes the token', async ({ openApp }) => {
  const account = await createTestAccount('Alex Morgan');
  const app = await openApp(account, '/settings');

  await app.pressButton('Sign out');
  await app.pressDialogButton('Sign out');

  await expect(app.getButton('Create account')).toBeVisible();
  await expect(() => expect(getCurrentUser(account.api)).rejects.toThrow('unauthenticated')).toPass();
});

test('deleting the account returns to Welcome', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Alex Morgan'), '/settings');

  await app.pressButton('Delete account');
  await app.pressDialogButton('Delete my account');

  await expect(app.getButton('Create account')).toBeVisible();
});
