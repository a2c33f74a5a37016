import { waitFor } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { useGuidanceStore } from '@/store/guidance.store';
import { useLiveDriveStore } from '@/store/liveDrive.store';
import { getUnreachableUrl } from '@/testing/apiServerProcess';
import { buildTestPlan, FakeLiveServer } from '@/testing/liveDrive/fakeLiveServer';
import { buildGridRoute } from '@/testing/liveDrive/routeFixes';
import { createTestAccount } from '@/testing/testAccount';
import { createTestGroup } from '@/testing/testGroup';
import { createFakeDevice, startServices } from '@/testing/testServices';
import { getLiveDrive, startLiveDrive } from '../api/liveDrives';
import type { AppServices } from '../appServices';
import { registerLocationTask } from '../device/locationTask';

jest.mock('expo-task-manager');

async function startGroupDrive() {
  const account = await createTestAccount('Alex Morgan');
  const drive = await startLiveDrive(account.api, { groupId: (await createTestGroup(account)).id });
  return { account, drive };
}

/** Joins a drive on a fake emitter. From here on no JavaScript timer fires. */
async function joinWithFrozenTimers() {
  const { account, drive } = await startGroupDrive();
  const server = new FakeLiveServer();
  server.addParticipant(account.user.id);
  const device = { ...createFakeDevice(), openSocket: () => server.openSocket(account.user.id) };
  const services = await startServices(device, account);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  await services.recorder.startRecording();
  await services.liveDrive.joinDrive(drive, null);

  /** Calls the background task once a second, and returns the types of the frames that reach the server. */
  async function runLocationTask(taskServices: AppServices, secondCount: number) {
    registerLocationTask(taskServices);
    const runTask = jest.mocked(defineTask).mock.lastCall![1];
    for (let second = 0; second < secondCount; second++) {
      jest.setSystemTime(Date.now() + 1000);
      const coords = { latitude: 42.5 + second / 10_000, longitude: 1.5, accuracy: 5, speed: 11, heading: 1 };
      await runTask({
        data: { locations: [{ timestamp: Date.now(), coords }] },
        error: null,
        executionInfo: { eventId: '1', taskName: '' },
      });
      server.flushFrames();
    }
    return server.receivedFrames.splice(0).map(({ type }) => type);
  }
  return { server, device, services, runLocationTask };
}

afterEach(() => jest.useRealTimers());

it('sends a position from a location callback with no component mounted', async () => {
  const { services, runLocationTask } = await joinWithFrozenTimers();

  expect(await runLocationTask(services, 7)).toEqual(['join', 'position', 'position', 'position']);
});

it('reconnects from location callbacks alone while every timer is frozen', async () => {
  const { server, services, runLocationTask } = await joinWithFrozenTimers();
  await runLocationTask(services, 1);

  server.restartServer();

  expect(await runLocationTask(services, 4)).toEqual(['rejoin', 'position', 'position']);
});

it('continues in the drive after a headless launch', async () => {
  const { device, services, runLocationTask } = await joinWithFrozenTimers();
  await runLocationTask(services, 2);

  const relaunchedServices = await startServices(device);

  expect(await runLocationTask(relaunchedServices, 1)).toEqual(['rejoin', 'position']);
});

it('keeps sharing while the recording is paused', async () => {
  const { device, services, runLocationTask } = await joinWithFrozenTimers();

  await services.recorder.pauseRecording();

  expect(await runLocationTask(services, 1)).toEqual(['join', 'position']);
  expect(device.location.isUpdating).toBe(true);
});

it('keeps the driver’s own guidance in the drive of an event without a route', async () => {
  const { services } = await joinWithFrozenTimers();
  const plan = buildTestPlan(buildGridRoute([0, 0], [5000, 0]));
  await services.guidance.followRoute(plan.route!);

  services.liveDrive.getClient()!.replacePlan({ ...plan, route: null });

  expect(useGuidanceStore.getState().guidance?.route).toEqual(plan.route);
});

it('stops the guidance along the drive’s route after Leave', async () => {
  const { services } = await joinWithFrozenTimers();
  services.liveDrive.getClient()!.replacePlan(buildTestPlan(buildGridRoute([0, 0], [5000, 0])));

  await services.liveDrive.leaveDrive();

  expect(useGuidanceStore.getState().guidance).toBeNull();
});

it('keeps guiding a car that is still on the road when the drive ends', async () => {
  const { server, services, runLocationTask } = await joinWithFrozenTimers();
  await runLocationTask(services, 1);
  const plan = buildTestPlan(buildGridRoute([0, 0], [5000, 0]));
  services.liveDrive.getClient()!.replacePlan(plan);

  server.broadcastFrame({ type: 'error', code: 'live_drive_ended', message: '', isTerminal: true });
  server.flushFrames();

  expect(services.liveDrive.getClient()).toBeNull();
  expect(useGuidanceStore.getState().guidance?.route).toEqual(plan.route);
});

it('keeps the guidance along another route after Leave', async () => {
  const { services } = await joinWithFrozenTimers();
  services.liveDrive.getClient()!.replacePlan(buildTestPlan(buildGridRoute([0, 0], [5000, 0])));
  const ownRoute = buildTestPlan(buildGridRoute([0, 0], [0, 5000])).route!;
  await services.guidance.followRoute(ownRoute);

  await services.liveDrive.leaveDrive();

  expect(useGuidanceStore.getState().guidance?.route).toEqual(ownRoute);
});

it('ends sharing when the recording is stopped', async () => {
  const { device, services, runLocationTask } = await joinWithFrozenTimers();
  await runLocationTask(services, 1);

  await services.recorder.stopRecording();

  expect(await runLocationTask(services, 10)).toEqual(['leave']);
  expect(device.location.isUpdating).toBe(false);
});

it('sends no position after Leave, even across a restart', async () => {
  const { device, services, runLocationTask } = await joinWithFrozenTimers();
  await runLocationTask(services, 1);

  await services.liveDrive.leaveDrive();

  expect(await runLocationTask(await startServices(device), 30)).toEqual(['leave']);
});

it('delivers a Leave that was made offline at the next launch', async () => {
  const { account, drive } = await startGroupDrive();
  const device = createFakeDevice();
  const openSocket = jest.spyOn(device, 'openSocket');
  const services = await startServices(device, account);
  await services.liveDrive.joinDrive(drive, null);
  await waitFor(() => expect(useLiveDriveStore.getState().participation?.admission).toBe('admitted'), {
    timeout: 15_000,
  });
  services.api.defaults.baseURL = await getUnreachableUrl();
  jest.spyOn(openSocket.mock.results[0].value, 'send').mockImplementation();
  await services.liveDrive.leaveDrive();
  expect(await getLiveDrive(account.api, drive.id)).toMatchObject({ participantCount: 1 });

  await startServices(device);

  await waitFor(async () => expect(await getLiveDrive(account.api, drive.id)).toMatchObject({ participantCount: 0 }), {
    timeout: 15_000,
  });
});
