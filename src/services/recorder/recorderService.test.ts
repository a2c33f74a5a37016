import { splitSegments } from '@/domain/track/trackLines';
import { useRecorderStore } from '@/store/recorder.store';
import { useSessionSyncStore } from '@/store/sessionSync.store';
import { buildStraightFixes } from '@/testing/driveFixes';
import { startOfflineServices } from '@/testing/offlineServices';
import { startServices } from '@/testing/testServices';

const getRecording = () => useRecorderStore.getState().recording;
const getSessions = () => useSessionSyncStore.getState().unsyncedSessions;

/** Records the first 2 km of a drive. */
async function startDrive() {
  const services = await startOfflineServices();
  await services.recorder.startRecording();
  await services.locationStream.dispatchFixes(buildStraightFixes(0, 100));
  return services;
}

afterEach(() => jest.restoreAllMocks());

it('saves a drive without a connection and then turns the sensors off', async () => {
  const { recorder, locationStream, device } = await startDrive();
  await locationStream.dispatchFixes(buildStraightFixes(101, 250));
  expect([device.location.isUpdating, device.motion.isUpdating]).toEqual([true, true]);

  const id = await recorder.stopRecording();

  expect(getSessions()).toMatchObject([{ id, distanceKm: expect.closeTo(5, 1), xpEarned: 31, syncState: 'pending' }]);
  expect([device.location.isUpdating, device.motion.isUpdating]).toEqual([false, false]);
});

it('adds no distance, time or line for a pause', async () => {
  const { recorder, locationStream, sessionSync } = await startDrive();
  await recorder.pauseRecording();
  await locationStream.dispatchFixes(buildStraightFixes(101, 199));
  await recorder.resumeRecording();
  await locationStream.dispatchFixes(buildStraightFixes(200, 280));

  const sessionId = await recorder.stopRecording();

  expect(getSessions()).toMatchObject([{ distanceKm: expect.closeTo(3.6, 1), durationMin: 3 }]);
  expect(splitSegments(await sessionSync.readSamples(sessionId!))).toHaveLength(2);
});

it('discards a recording in which the car never moved', async () => {
  const { recorder, locationStream } = await startOfflineServices();
  await recorder.startRecording();
  await locationStream.dispatchFixes(buildStraightFixes(0, 60, 0));

  expect(await recorder.stopRecording()).toBeNull();
  expect(getSessions()).toEqual([]);
});

it('creates no session if location updates cannot start', async () => {
  const { recorder, device } = await startOfflineServices();
  jest.spyOn(device.location, 'startUpdates').mockRejectedValue(new Error('location services are off'));

  await expect(recorder.startRecording()).rejects.toThrow('location services are off');

  expect(getRecording()).toBeNull();
});

it('keeps the session in progress when it is started again with tags', async () => {
  const { recorder } = await startDrive();

  await recorder.startRecording({ title: 'Club run' });
  await recorder.stopRecording();

  expect(getSessions()).toMatchObject([{ title: 'Club run', distanceKm: expect.closeTo(2, 1) }]);
});

it('saves the interrupted drive of the day before under its own tags when another one starts', async () => {
  const { device, recorder: interruptedRecorder } = await startDrive();
  await interruptedRecorder.startRecording({ title: 'Scouting', carId: 'first' });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 12 * 3_600_000);
  const { recorder } = await startServices(device);
  await recorder.pauseRecording();

  await recorder.startRecording({ title: 'Club run', carId: 'second' });

  expect(getSessions()).toMatchObject([{ title: 'Scouting', carId: 'first', distanceKm: expect.closeTo(2, 1) }]);
  expect(getRecording()).toMatchObject({ isPaused: false, distanceKm: 0 });
});

it('calls stop listeners for Stop and not for Pause', async () => {
  const { recorder } = await startDrive();
  const listener = jest.fn();
  recorder.addStopListener(listener);

  await recorder.pauseRecording();
  expect(listener).not.toHaveBeenCalled();

  await recorder.stopRecording();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('has every sample after a process kill, and bridges a short interruption', async () => {
  const { device } = await startDrive();

  const { locationStream } = await startServices(device);
  expect(getRecording()).toMatchObject({ isInterrupted: true, isPaused: false, durationMs: 100_000 });

  await locationStream.dispatchFixes([...buildStraightFixes(90, 100), ...buildStraightFixes(150, 250)]);
  expect(getRecording()?.distanceKm).toBeCloseTo(5, 1);
});

it('adds no distance for an interruption of hours', async () => {
  const { device } = await startDrive();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3 * 3_600_000);

  const { recorder, locationStream } = await startServices(device);
  expect(getRecording()).toMatchObject({ isInterrupted: true, isPaused: true });

  await recorder.resumeRecording();
  await locationStream.dispatchFixes(buildStraightFixes(1000, 1050));
  expect(getRecording()).toMatchObject({ isInterrupted: false, distanceKm: expect.closeTo(3, 1) });
});

it('keeps a recording paused over a sign-out, for its own account only', async () => {
  const { auth, account } = await startDrive();

  await auth.signOut('unauthorized');
  await auth.signIn({ token: 'other', user: { ...account.user, id: 'other' } });
  expect(getRecording()).toBeNull();

  await auth.signOut('unauthorized');
  await auth.signIn(account);
  expect(getRecording()).toMatchObject({ isPaused: true, durationMs: 100_000 });
});

it('deletes the recording and the queue with the account', async () => {
  const { auth, database, recorder, locationStream, sessionSync } = await startDrive();
  await recorder.stopRecording();
  await recorder.startRecording();
  await locationStream.dispatchFixes(buildStraightFixes(200, 210));
  expect(await sessionSync.countUnsyncedSessions()).toBe(2);

  await auth.signOut('accountDeleted');

  for (const tableName of ['recordings', 'local_sessions', 'session_samples']) {
    expect(await database.readRows(`SELECT * FROM ${tableName}`)).toEqual([]);
  }
});

it('reports a failed write, and saves its samples with the next one', async () => {
  const { database, locationStream, device } = await startDrive();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

  await locationStream.dispatchFixes(buildStraightFixes(101, 110));
  expect(getRecording()?.hasStorageError).toBe(true);

  await locationStream.dispatchFixes(buildStraightFixes(111, 111));
  await startServices(device);
  expect(getRecording()?.recentSamples).toHaveLength(112);
});

it('starts a new session after 24 hours', async () => {
  const { recorder, locationStream } = await startOfflineServices();
  await recorder.startRecording();
  const minuteFixes = Array.from({ length: 25 * 60 + 1 }, (_, minute) => buildStraightFixes(minute * 60, minute * 60));

  await locationStream.dispatchFixes(minuteFixes.flat());
  await recorder.stopRecording();

  expect(getSessions().map(({ durationMin }) => durationMin)).toEqual([24 * 60 - 1, 60]);
});
