import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { secureTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores the token in a class that a locked phone can read', async () => {
  await secureTokenStorage.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('reads again in the foreground after a keychain error', async () => {
  AppState.currentState = 'active';
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('locked')).mockResolvedValueOnce('token');

  expect(await secureTokenStorage.readToken()).toBe('token');
});
