import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Authentication, User } from '@/domain/apiTypes';
import { useAccountStore } from '@/store/account.store';
import { logError } from '@/utils/logError';
import { createSerialQueue } from '@/utils/serialQueue';
import { deleteCurrentUser, revokeToken } from '../api/account';
import { createApiClient, type ApiClient } from '../api/client';
import type { TokenStorage } from '../device/tokenStorage';
import type { SignOutReason, UserScopedService } from './userScopedService';

const USER_STORAGE_KEY = 'camber.user';

/** Owns the token and the signed-in user, and activates the services that depend on them. */
export class AuthService {
  readonly api: ApiClient;
  private credentials: { userId: string; token: string } | null = null;
  private readonly services: UserScopedService[] = [];
  private readonly enqueue = createSerialQueue();

  constructor(
    apiBaseUrl: string,
    private readonly tokenStorage: TokenStorage,
  ) {
    this.api = createApiClient({
      baseUrl: apiBaseUrl,
      getToken: () => this.getToken(),
      handleUnauthorized: () => void this.signOut('unauthorized').catch(logError('sign out')),
    });
  }

  getToken(): string | null {
    return this.credentials?.token ?? null;
  }

  /** Services are activated in the order added, and deactivated in reverse. */
  addServices(...services: UserScopedService[]): void {
    this.services.push(...services);
  }

  restore(): Promise<void> {
    return this.enqueue(async () => {
      // The iOS keychain survives a reinstall, so a token without a stored user is ignored.
      const storedUser = await AsyncStorage.getItem(USER_STORAGE_KEY);
      const token = storedUser && (await this.tokenStorage.readToken());
      if (token) await this.activate({ token, user: JSON.parse(storedUser) as User });
    });
  }

  signIn(authentication: Authentication): Promise<void> {
    return this.enqueue(async () => {
      await this.tokenStorage.writeToken(authentication.token);
      await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(authentication.user));
      await this.activate(authentication);
    });
  }

  /** Stores a newer copy of the signed-in user. A late response for another account is ignored. */
  updateUser(user: User): Promise<void> {
    return this.enqueue(async () => {
      if (this.credentials?.userId !== user.id) return;
      useAccountStore.setState({ user });
      await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
    });
  }

  signOut(reason: SignOutReason): Promise<void> {
    return this.enqueue(() => this.deactivate(reason));
  }

  deleteAccount(): Promise<void> {
    // In one queued operation, so that a concurrent request's 401 cannot sign out first and keep the local data.
    return this.enqueue(async () => {
      await deleteCurrentUser(this.api);
      await this.deactivate('accountDeleted');
    });
  }

  private async activate({ token, user }: Authentication): Promise<void> {
    this.credentials = { userId: user.id, token };
    useAccountStore.setState({ user });
    for (const service of this.services) await service.activate(user.id).catch(logError('activate service'));
  }

  private async deactivate(reason: SignOutReason): Promise<void> {
    if (!this.credentials) return;
    const { userId, token } = this.credentials;
    for (const service of [...this.services].reverse()) {
      await service.deactivate(userId, reason).catch(logError('deactivate service'));
    }
    if (reason === 'userRequest') revokeToken(this.api, token).catch(logError('revoke token'));
    this.credentials = null;
    useAccountStore.setState({ user: null });
    await AsyncStorage.removeItem(USER_STORAGE_KEY);
    await this.tokenStorage.deleteToken();
  }
}
