import { act, fireEvent, screen } from '@testing-library/react-native';
import type { DriveSession } from '@/domain/apiTypes';
import { createCar } from '@/services/api/cars';
import { startLiveDrive } from '@/services/api/liveDrives';
import { listOwnRoutes } from '@/services/api/routes';
import { DRIVE_LOG_QUERY_KEY } from '@/services/sessionSync/sessionSyncService';
import { getUnreachableUrl } from '@/testing/apiServerProcess';
import { buildStraightFixes, DRIVE_START_MS } from '@/testing/driveFixes';
import { fillField, renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/testAccount';
import { createTestGroup } from '@/testing/testGroup';
import { createFakeDevice, startServices } from '@/testing/testServices';

it('resumes after a process kill, takes a title in the summary and saves the drive as a route', async () => {
  const account = await createTestAccount('Driver');
  const car = await createCar(account.api, { make: 'Mazda', model: 'MX-5', year: 2019 });
  const device = createFakeDevice();
  const killedServices = await startServices(device, account);
  await killedServices.recorder.startRecording({ carId: car.id });
  await killedServices.locationStream.dispatchFixes(buildStraightFixes(0, 250));

  await renderApp(undefined, device);
  await screen.findByText(/Your 5\.0 km so far are saved/);
  fireEvent.press(await screen.findByLabelText('Resume'));
  fireEvent.press(screen.getByTestId('recorderBar'));

  fireEvent.press(await screen.findByLabelText('Stop'));
  await screen.findByText('Change the car');
  fireEvent.press(await screen.findByText('Name this drive'));
  await fillField('Title', 'Scouting run');
  fireEvent.press(await screen.findByLabelText('Save'));
  fireEvent.press(await screen.findByLabelText('Drive options'));
  fireEvent.press(await screen.findByText('Save as a route'));

  await screen.findByText('Navigate');
  expect((await listOwnRoutes(account.api)).items).toMatchObject([
    { name: 'Scouting run', distanceKm: expect.closeTo(5, 1) },
  ]);
});

it('says that Stop also ends sharing in a live drive', async () => {
  const account = await createTestAccount('Driver');
  const drive = await startLiveDrive(account.api, { groupId: (await createTestGroup(account)).id });
  const { services } = await renderApp(account);
  await act(() => services.recorder.startRecording());
  await act(() => services.liveDrive.joinDrive(drive, null));
  fireEvent.press(await screen.findByTestId('recorderBar'));

  fireEvent.press(await screen.findByLabelText('Stop'));

  expect(await screen.findByText(/Stopping also ends sharing/)).toBeOnTheScreen();
});

it('shows a cached log of 2,000 drives at once, and mounts only the visible rows', async () => {
  const device = { ...createFakeDevice(), apiBaseUrl: await getUnreachableUrl() };
  const { services } = await renderApp(await createTestAccount('Driver'), device);
  const items = Array.from({ length: 2000 }, (_, index): Partial<DriveSession> => ({
    id: String(index),
    title: `Drive ${index}`,
    startedAt: new Date(DRIVE_START_MS - index * 86_400_000).toISOString(),
    distanceKm: 5,
    durationMin: 4,
    previewSegments: [],
  }));
  services.queryClient.setQueryData([...DRIVE_LOG_QUERY_KEY, 'pages', {}], { pages: [{ items }], pageParams: [null] });

  fireEvent.press(await screen.findByLabelText('Drives tab'));

  expect(screen.getByText('Drive 0')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Drive \d+$/).length).toBeLessThan(40);
});
