import type { Authentication } from '@/domain/apiTypes';
import { signIn, signUp, updateCurrentUser } from '@/services/api/account';
import { createApiClient, hasErrorStatus, type ApiClient } from '@/services/api/client';
import { developmentApiUrl } from '../apiUrl';
import type { Region } from '../region';
import { TEST_PASSWORD } from '../testLogins';

/** The key is the local part of the e-mail address. The first three are the test logins. */
const displayNames = {
  alex: 'Alex Morgan',
  priya: 'Priya Shah',
  sara: 'Sara Lund',
  tom: 'Tom Becker',
  mia: 'Mia Rossi',
  kai: 'Kai Ibarra',
  sofia: 'Sofia Leal',
  jonas: 'Jonas Weber',
  elena: 'Elena Vidal',
  marc: 'Marc Puig',
  nadia: 'Nadia Haddad',
  oliver: 'Oliver Grant',
  chloe: 'Chloé Martin',
  ken: 'Ken Ito',
};

export type DriverKey = keyof typeof displayNames;

export interface SeedDriver extends Authentication {
  api: ApiClient;
  isNew: boolean;
}

export interface Community {
  region: Region;
  drivers: Record<DriverKey, SeedDriver>;
}

async function ensureDriver(key: string, displayName: string): Promise<SeedDriver> {
  const credentials = { email: `${key}@camber.example`, password: TEST_PASSWORD };
  const signedOutApi = createApiClient({ baseUrl: developmentApiUrl, getToken: () => null });
  const { token, user } = await signIn(signedOutApi, credentials).catch((error: unknown) => {
    if (!hasErrorStatus(error, 401)) throw error;
    return signUp(signedOutApi, credentials);
  });
  const api = createApiClient({ baseUrl: developmentApiUrl, getToken: () => token });
  const isNew = user.displayName === '';
  return { api, token, isNew, user: isNew ? await updateCurrentUser(api, { displayName }) : user };
}

/** Signs every seed driver in, and creates those that do not exist. */
export async function ensureDrivers(): Promise<Community['drivers']> {
  const entries = Object.entries(displayNames).map(async ([key, displayName]) => [
    key,
    await ensureDriver(key, displayName),
  ]);
  return Object.fromEntries(await Promise.all(entries)) as Community['drivers'];
}
