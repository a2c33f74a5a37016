import * as SecureStore from 'expo-secure-store';
import { waitUntilForeground } from './appState';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const TOKEN_KEY = 'camber.authToken';

// The default class is unreadable on a locked iPhone, where the location task needs the token.
const options: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async readToken() {
    try {
      return await SecureStore.getItemAsync(TOKEN_KEY, options);
    } catch {
      // The keychain is unreadable between a reboot and the first unlock, which is not a sign-out.
      await waitUntilForeground();
      return SecureStore.getItemAsync(TOKEN_KEY, options);
    }
  },
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
