import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getCurrentUser, revokeToken } from '@/services/api/account';
import { getUnreachableUrl } from '@/testing/apiServerProcess';
import { fillField, pressButton, renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/testAccount';
import { createFakeDevice } from '@/testing/testServices';

async function submitCredentials(buttonName: string, email: string, password: string) {
  await pressButton(buttonName);
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton(buttonName);
}

it('leads from sign-up to Profile Setup', async () => {
  await renderApp();

  await submitCredentials('Create account', ` ${crypto.randomUUID()}@Example.com `, 'a long password');

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

it('shows a server error beside its field and keeps the input', async () => {
  const { user } = await createTestAccount('Alex Morgan');
  await renderApp();

  await submitCredentials('Create account', user.email, 'a long password');

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
});

it('offers Retry when the server is unreachable', async () => {
  await renderApp(undefined, { ...createFakeDevice(), apiBaseUrl: await getUnreachableUrl() });

  await submitCredentials('Sign in', 'alex@example.com', 'a long password');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('returns to Welcome after a 401', async () => {
  const account = await createTestAccount('Alex Morgan');
  const { services } = await renderApp(account);
  await screen.findByLabelText('Map tab');

  await act(async () => {
    await revokeToken(account.api, account.token);
    await expect(getCurrentUser(services.api)).rejects.toThrow('unauthenticated');
  });

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

it('opens the link that launched the app, also if the system reports it late', async () => {
  const account = await createTestAccount('Alex Morgan');
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(() => resolve('camber://offline-maps'), 500)));

  await renderApp(account);

  expect(await screen.findByText('No offline maps yet')).toBeOnTheScreen();
});
