import { AxiosError, getAdapter } from 'axios';
import type { SessionTags } from '@/domain/track/finishedSession';
import { useAccountStore } from '@/store/account.store';
import { useSessionSyncStore } from '@/store/sessionSync.store';
import { buildStraightFixes } from '@/testing/driveFixes';
import { startOfflineServices } from '@/testing/offlineServices';
import { createTestAccount, getTestApiUrl, type TestAccount } from '@/testing/testAccount';
import { startServices } from '@/testing/testServices';
import { getCurrentUser, revokeToken, signIn } from '../api/account';
import { createCar, deleteCar } from '../api/cars';
import { deleteDriveSession, listDriveSessions } from '../api/driveSessions';
import { SessionQueue } from './sessionQueue';
import { calculateRetryDelayMs } from './syncWorker';

type Phone = Awaited<ReturnType<typeof recordOfflineDrive>>;

const carInput = { make: 'Mazda', model: 'MX-5', year: 2019 };
const getUnsyncedSessions = () => useSessionSyncStore.getState().unsyncedSessions;
const listStoredSessions = async ({ api }: TestAccount) => (await listDriveSessions(api)).items;

/** Records 5 km, which earn 31 XP. */
async function recordOfflineDrive(buildTags?: (account: TestAccount) => Promise<SessionTags>) {
  const services = await startOfflineServices();
  await services.recorder.startRecording(await buildTags?.(services.account));
  await services.locationStream.dispatchFixes(buildStraightFixes(0, 250));
  const sessionId = (await services.recorder.stopRecording())!;
  await services.sessionSync.sendQueue();
  return { ...services, sessionId };
}

function syncOnline({ api, sessionSync }: Phone) {
  api.defaults.baseURL = getTestApiUrl();
  return sessionSync.sendQueue();
}

/** The server handles the requests, and the phone is offline again before any response arrives. */
async function syncWithoutResponses(phone: Phone) {
  const { baseURL, adapter } = phone.api.defaults;
  phone.api.defaults.adapter = async (config) => {
    await getAdapter(adapter)(config);
    throw new AxiosError('connection lost');
  };
  await syncOnline(phone);
  Object.assign(phone.api.defaults, { baseURL, adapter });
}

async function syncWithoutLocalWrite(phone: Phone) {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(SessionQueue.prototype, 'markSynced').mockRejectedValueOnce(new Error('process killed'));
  await syncOnline(phone);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['before the request', async () => undefined],
  ['before the response', syncWithoutResponses],
  ['before the queue is updated', syncWithoutLocalWrite],
  ['after the queue is updated', syncOnline],
])('stores one session and one XP award if the app is killed %s', async (_, runUploadSteps) => {
  const phone = await recordOfflineDrive();
  await runUploadSteps(phone);

  const restarted = await startServices({ ...phone.device, apiBaseUrl: getTestApiUrl() });
  await restarted.sessionSync.sendQueue();

  expect(await listStoredSessions(phone.account)).toMatchObject([{ id: phone.sessionId }]);
  expect((await getCurrentUser(phone.account.api)).xp).toBe(31);
  expect(getUnsyncedSessions()).toEqual([]);
});

it('retries by itself after a failure', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { api, account } = await recordOfflineDrive();

  api.defaults.baseURL = getTestApiUrl();
  await new Promise((resolve) => useSessionSyncStore.subscribe(resolve));

  expect(await listStoredSessions(account)).toHaveLength(1);
});

it('doubles the retry delay up to five minutes', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect([0, 1, 2, 30].map(calculateRetryDelayMs)).toEqual([2000, 4000, 8000, 300_000]);
});

it('invalidates the resources that depend on XP and mileage', async () => {
  const phone = await recordOfflineDrive();
  const resourceNames = ['account', 'profiles', 'cars', 'leaderboards'] as const;
  for (const name of resourceNames) phone.queryClient.setQueryData([name], {});

  await syncOnline(phone);

  expect(resourceNames.filter((name) => !phone.queryClient.getQueryState([name])?.isInvalidated)).toEqual([]);
});

it('keeps the queue over a 401 and sends it after the next sign-in', async () => {
  const phone = await recordOfflineDrive();
  const { account, auth, api } = phone;
  await revokeToken(account.api, account.token);
  const signOut = new Promise((resolve) => useAccountStore.subscribe(resolve));
  await Promise.all([syncOnline(phone), signOut]);

  await auth.signIn(await signIn(api, { email: account.user.email, password: account.password }));
  await syncOnline(phone);

  expect((await listDriveSessions(api)).items).toHaveLength(1);
});

it('neither shows nor uploads the queue under another account', async () => {
  const phone = await recordOfflineDrive();
  const otherAccount = await createTestAccount('Other');
  await phone.auth.signOut('unauthorized');

  await phone.auth.signIn(otherAccount);
  await syncOnline(phone);

  expect(getUnsyncedSessions()).toEqual([]);
  expect(await listStoredSessions(otherAccount)).toEqual([]);
});

it('keeps a rejected session with the cause, and sends it again after an edit', async () => {
  const phone = await recordOfflineDrive();
  await phone.sessionSync.updateSession(phone.sessionId, { title: 'x'.repeat(81) });

  await syncOnline(phone);
  expect(getUnsyncedSessions()).toMatchObject([{ syncState: 'rejected', rejectionCode: 'too_long' }]);

  await phone.sessionSync.updateSession(phone.sessionId, { title: 'Pass run' });
  await syncOnline(phone);
  expect(await listStoredSessions(phone.account)).toMatchObject([{ title: 'Pass run', xpEarned: 31 }]);
});

it('syncs a session untagged if its car was deleted meanwhile', async () => {
  const phone = await recordOfflineDrive(async ({ api }) => ({ carId: (await createCar(api, carInput)).id }));
  await deleteCar(phone.account.api, getUnsyncedSessions()[0].carId!);
  await phone.sessionSync.updateSession(phone.sessionId, { title: 'Pass run' });

  await syncOnline(phone);

  expect((await listStoredSessions(phone.account)).map(({ carId }) => carId)).toEqual([undefined]);
  expect(getUnsyncedSessions()).toEqual([]);
});

describe.each([
  ['has not reached the server', async () => undefined],
  ['was stored without a response', syncWithoutResponses],
])('a session that %s', (_, runUploadSteps) => {
  it('can be edited offline', async () => {
    const phone = await recordOfflineDrive();
    await runUploadSteps(phone);
    const patch = { title: 'Pass run', carId: (await createCar(phone.account.api, carInput)).id };

    await phone.sessionSync.updateSession(phone.sessionId, patch);
    expect(getUnsyncedSessions()).toMatchObject([patch]);

    await syncOnline(phone);
    expect(await listStoredSessions(phone.account)).toMatchObject([patch]);
  });

  it('can be deleted offline', async () => {
    const phone = await recordOfflineDrive();
    await runUploadSteps(phone);

    await phone.sessionSync.deleteSession(phone.sessionId);
    expect(getUnsyncedSessions()).toEqual([]);

    await syncOnline(phone);
    expect(await listStoredSessions(phone.account)).toEqual([]);
    expect(await phone.database.readRows('SELECT * FROM session_samples')).toEqual([]);
  });
});

it('drops a queued session that was deleted on another phone', async () => {
  const phone = await recordOfflineDrive();
  await syncWithoutResponses(phone);
  await deleteDriveSession(phone.account.api, phone.sessionId);

  await syncOnline(phone);

  expect(getUnsyncedSessions()).toEqual([]);
  expect(await listStoredSessions(phone.account)).toEqual([]);
});
