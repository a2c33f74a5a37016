import { randomInt, randomUUID } from 'node:crypto';
import type { Authentication, User } from '@/domain/apiTypes';
import { signUp, updateCurrentUser } from '@/services/api/account';
import { createApiClient, hasErrorStatus, type ApiClient } from '@/services/api/client';

/** An account on the test server, with a client that calls the API as that account. */
export interface TestAccount extends Authentication {
  api: ApiClient;
  password: string;
}

export function getTestApiUrl(): string {
  return process.env.TEST_API_URL!;
}

/** Tests share one server, so a number is appended to a display name that is taken. */
async function setUniqueDisplayName(api: ApiClient, baseName: string): Promise<User> {
  let displayName = baseName;
  while (true) {
    try {
      return await updateCurrentUser(api, { displayName });
    } catch (error) {
      if (!hasErrorStatus(error, 409)) throw error;
      displayName = `${baseName.slice(0, 24)} ${randomInt(100_000)}`;
    }
  }
}

export async function createTestAccount(displayName: string): Promise<TestAccount> {
  const baseUrl = getTestApiUrl();
  const password = randomUUID();
  const { token } = await signUp(createApiClient({ baseUrl, getToken: () => null }), {
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password,
  });
  const api = createApiClient({ baseUrl, getToken: () => token });
  const user = await setUniqueDisplayName(api, displayName);
  return { api, token, user, password };
}
