import { randomUUID } from 'node:crypto';
import { createTestAccount, expect, test } from '../support/fixtures';
import { waitForMail } from '../support/mail';

test('a new user signs up, uploads an avatar and reaches the Map', async ({ openApp }) => {
  const app = await openApp(null);
  await app.pressButton('Create account');
  await app.fillField('E-mail', `${randomUUID()}@example.com`);
  await app.fillField('Password', 'a long password');
  await app.pressButton('Create account');

  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Add a photo');
  await (await fileChooser).setFiles('assets/covers/dawn.jpg');
  await expect(app.page.locator('img[src*="/media/"]')).toBeVisible();
  await app.fillField('Display name', `Driver ${randomUUID().slice(0, 8)}`);
  await app.pressButton('Let’s drive');

  await expect(app.page.getByLabel('Map tab')).toBeVisible();
});

test('a user resets the password with the mailed code', async ({ openApp, apiServer }) => {
  const { user } = await createTestAccount('Alex Morgan');
  const app = await openApp(null);
  await app.pressButton('Sign in');
  await app.fillField('E-mail', user.email);
  await app.pressButton('Forgot your password?');
  await app.pressButton('Send code');

  const [, code] = await waitForMail(apiServer.mailDirectory, user.email, /code is (\d{6})/);
  await app.fillField('Code', code);
  await app.fillField('New password', 'a new password');
  await app.pressButton('Save and sign in');

  await expect(app.page.getByLabel('Map tab')).toBeVisible();
});

test('a sign-in that gets no answer offers Retry', async ({ openApp }) => {
  const app = await openApp(null);
  await app.interruptApi(/^\/auth\/login/, 'hang');
  await app.pressButton('Sign in');
  await app.fillField('E-mail', 'alex@example.com');
  await app.fillField('Password', 'a long password');

  await app.pressButton('Sign in');

  await expect(app.getButton('Retry')).toBeVisible();
});
