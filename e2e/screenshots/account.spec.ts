import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('sign-up screens', async ({ openApp }) => {
  const app = await openApp(null);
  await captureScreen(app, 'account/welcome');
  await app.pressButton('Create account');
  await captureScreen(app, 'account/sign-up');
  await app.fillField('E-mail', 'new.driver@');
  await app.pressButton('Create account');
  await expect(app.getText('Use at least 8 characters.')).toBeVisible();
  await captureScreen(app, 'account/sign-up-invalid');
  await app.fillField('E-mail', 'new.driver@example.com');
  await app.fillField('Password', 'a long password');
  await app.pressButton('Create account');
  await app.fillField('Display name', 'Noor Rahman');
  await captureScreen(app, 'account/profile-setup');
});

test('sign-in and reset screens', async ({ openApp }) => {
  const app = await openApp(null);
  await app.pressButton('Sign in');
  await app.fillField('E-mail', 'alex@example.com');
  await app.fillField('Password', 'a long password');
  await app.setOffline(true);
  await app.pressButton('Sign in');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'account/sign-in-offline');
  await app.setOffline(false);
  await app.pressButton('Forgot your password?');
  await captureScreen(app, 'account/reset-request');
  await app.pressButton('Send code');
  await app.fillField('Code', '4821');
  await captureScreen(app, 'account/reset-code');
});
