import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRoute, getRoute } from '@/services/api/routes';
import { buildLiveSocketUrl, startLiveDrive } from '@/services/api/liveDrives';
import { ApiError } from '@/services/api/client';
import { unavailableBilling, type BillingService } from '@/services/device/billing';
import { useLiveDriveStore } from '@/store/liveDrive.store';
import { fillField, pressButton, renderApp } from '@/testing/renderApp';
import { createTestAccount, type TestAccount } from '@/testing/testAccount';
import { createTestGroup } from '@/testing/testGroup';
import { createFakeDevice } from '@/testing/testServices';

const mockCountTextRender = jest.fn();
jest.mock('@/components/ui/Typography', () => {
  const actualModule = jest.requireActual('@/components/ui/Typography');
  function Typography(props: object) {
    mockCountTextRender();
    return actualModule.Typography(props);
  }
  return { ...actualModule, Typography };
});

function createValleyRoute({ api }: TestAccount) {
  return createRoute(api, {
    name: 'Valley road',
    geometry: [
      [40, 1.5],
      [40.1, 1.5],
    ],
  });
}

function createDeviceWithStore(store: Partial<BillingService>) {
  const getPlans: BillingService['getPlans'] = async () => [{ id: 'yearly', period: 'year', price: '€1' }];
  return { ...createFakeDevice(), billing: { ...unavailableBilling, getPlans, ...store } };
}

async function openPaywallByExport(device: ReturnType<typeof createFakeDevice>) {
  const account = await createTestAccount('Alex Morgan');
  await createValleyRoute(account);
  await renderApp(account, device);
  await pressButton('Browse routes');
  await pressButton(/Valley road/);
  await pressButton(/Export GPX/);
}

async function renderAppInRegion(account: TestAccount) {
  const device = createFakeDevice();
  device.location.position = (await account.api.get('/basemap/region')).data.sampleLoop[0];
  return (await renderApp(account, device)).services;
}

async function renderAppWithoutPosition() {
  const device = createFakeDevice();
  jest.spyOn(device.location, 'watchPosition').mockReturnValue(() => undefined);
  await renderApp(await createTestAccount('Alex Morgan'), device);
}

it('explains on the Paywall each purchase that does not end in Pro', async () => {
  const purchase = jest
    .fn()
    .mockResolvedValueOnce({ status: 'cancelled' })
    .mockResolvedValueOnce({ status: 'pending' })
    .mockRejectedValueOnce(new Error('declined'))
    .mockResolvedValueOnce({ status: 'purchased', receipt: 'unknown receipt' });
  await openPaywallByExport(createDeviceWithStore({ purchase }));

  for (const expected of [/Purchase cancelled/, /Waiting for the store/, /didn’t go through/, /couldn’t confirm/]) {
    await pressButton('Continue');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  }
});

it('counts a generation once when its response is lost and the user retries', async () => {
  const account = await createTestAccount('Alex Morgan');
  const { api } = await renderAppInRegion(account);
  jest.spyOn(api, 'post').mockImplementationOnce(async (path, body) => {
    await account.api.post(path, body);
    throw new ApiError({ code: 'request_timeout', message: 'response lost' }, null);
  });
  await pressButton('Generate route');
  await pressButton('Generate from here');
  await screen.findByText('Route generation needs a connection');

  await pressButton('Generate from here');

  expect(await screen.findByText('2 free generations left')).toBeOnTheScreen();
});

it.each([
  { isNameShared: false, expected: 'Scenic drive' },
  { isNameShared: true, expected: 'Lakeside run' },
])('shares a new name only if its switch is on: $isNameShared', async ({ isNameShared, expected }) => {
  const account = await createTestAccount('Alex Morgan');
  const { id } = await createValleyRoute(account);
  await renderApp(account);
  await pressButton('Browse routes');
  await pressButton(/Valley road/);
  await pressButton(/Others see “/);
  await fillField('Name', 'Lakeside run');
  if (isNameShared) fireEvent(screen.getByLabelText('Show this name to others'), 'valueChange', true);

  await pressButton('Save');

  await screen.findAllByText('Lakeside run');
  expect((await getRoute(account.api, id)).privacy?.sharedName).toBe(expected);
});

it('explains in the generator that the phone has no position yet', async () => {
  await renderAppWithoutPosition();

  await pressButton('Generate route');

  expect(await screen.findByText('Looking for your location…')).toBeOnTheScreen();
});

it('explains under Near me that the phone has no position yet', async () => {
  await renderAppWithoutPosition();
  await pressButton('Browse routes');

  fireEvent.press(await screen.findByRole('tab', { name: 'Community' }));

  expect(await screen.findByText('Looking for your location')).toBeOnTheScreen();
});

it('offers Settings in place of the locate button while location is denied', async () => {
  const device = createFakeDevice();
  device.location.permission = 'denied';

  await renderApp(await createTestAccount('Alex Morgan'), device);

  expect(await screen.findByLabelText('Location settings')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Show my location')).toBeNull();
});

it('searches for places from within 100 m of the phone', async () => {
  const device = createFakeDevice();
  device.location.position = [42.5561, 1.5334];
  const { services } = await renderApp(await createTestAccount('Alex Morgan'), device);
  const getSpy = jest.spyOn(services.api, 'get');
  await pressButton('Search places');

  fireEvent.changeText(await screen.findByPlaceholderText('Search places'), 'la');

  const expected = { params: { query: 'la', lat: 42.556, lon: 1.533 } };
  await waitFor(() => expect(getSpy).toHaveBeenCalledWith('/geocoding/search', expected));
});

it('renders only the map layer of the Map tab for a position frame', async () => {
  const [viewer, driver] = await Promise.all([createTestAccount('Alex Morgan'), createTestAccount('Tom Becker')]);
  const group = await createTestGroup(viewer, [driver]);
  const drive = await startLiveDrive(viewer.api, { groupId: group.id });
  const { services, device } = await renderApp(viewer);
  await act(() => services.liveDrive.joinDrive(drive, null));
  const socket = device.openSocket(buildLiveSocketUrl(device.apiBaseUrl), driver.token);
  socket.onopen = () => socket.send(JSON.stringify({ type: 'join', groupId: group.id }));
  await waitFor(() => expect(useLiveDriveStore.getState().participation?.participants).toHaveLength(2));
  await screen.findByText('Nothing planned yet');
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  mockCountTextRender.mockClear();

  socket.send(JSON.stringify({ type: 'position', position: { lat: 42.5, lon: 1.5, speedKmh: 50 } }));

  await waitFor(() =>
    expect(JSON.stringify(screen.getByTestId('mapRenderer').props.sources)).toContain(driver.user.id),
  );
  socket.close();
  expect(mockCountTextRender).not.toHaveBeenCalled();
});
