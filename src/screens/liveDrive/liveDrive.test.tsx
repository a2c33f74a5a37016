import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ConvoyMap } from '@/components/liveDrive/ConvoyMap';
import { ConvoySheet } from '@/components/liveDrive/ConvoySheet';
import { StatusBanner } from '@/components/shell/StatusBanner';
import { getEvent, listEvents, saveRsvp } from '@/services/api/events';
import { approveMember, joinGroup } from '@/services/api/groups';
import { listLiveDrives, startLiveDrive } from '@/services/api/liveDrives';
import type { MapRendererProps } from '@/services/device/map/mapRenderer';
import { useRecorderStore } from '@/store/recorder.store';
import { FakeLiveServer } from '@/testing/liveDrive/fakeLiveServer';
import { buildGridRoute, buildRouteFix } from '@/testing/liveDrive/routeFixes';
import { connectSimulatedDriver } from '@/testing/liveDrive/testLiveDrive';
import { fillField, pressButton, renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/testAccount';
import { createTestGroup } from '@/testing/testGroup';
import { createFakeDevice } from '@/testing/testServices';

const road = buildGridRoute([0, 0], [5000, 0]);

function listVehicleLabels(line: 'title' | 'subtitle'): string[] {
  const { sources } = screen.getByTestId('mapRenderer').props as MapRendererProps;
  return sources.find(({ id }) => id === 'vehicles')!.features.features.map(({ properties }) => properties?.[line]);
}

async function pressStartInGroup(device = createFakeDevice(), server?: FakeLiveServer) {
  const account = await createTestAccount('Alex Morgan');
  await createTestGroup(account, [], { name: 'Night Owls' });
  server?.addParticipant(account.user.id);
  const app = await renderApp(
    account,
    server ? { ...device, openSocket: () => server.openSocket(account.user.id) } : device,
  );
  fireEvent.press(await screen.findByLabelText('Groups tab'));
  fireEvent.press(await screen.findByText('Night Owls'));
  fireEvent.press(await screen.findByText('Start live drive'));
  return { ...app, account };
}

async function joinFakeDrive(server: FakeLiveServer) {
  const app = await pressStartInGroup(createFakeDevice(), server);
  await screen.findByText('If the signal is weak, Camber keeps trying.');
  act(() => server.flushFrames());
  await screen.findByLabelText('Leave');
  return app;
}

async function joinAsWaitingDriver(server: FakeLiveServer) {
  await joinFakeDrive(server);
  server.broadcastFrame({ type: 'waiting' });
  act(() => server.flushFrames());
}

it('leads from sign-up through a group and an event to a live drive and its summary', async () => {
  const friend = await createTestAccount('Priya Shah');
  const { services } = await renderApp();
  await pressButton('Create account');
  await fillField('E-mail', `${crypto.randomUUID()}@example.com`);
  await fillField('Password', 'a long password');
  await pressButton('Create account');
  await fillField('Display name', `Alex ${crypto.randomUUID().slice(0, 8)}`);
  await pressButton('Let’s drive');

  fireEvent.press(await screen.findByLabelText('Groups tab'));
  await pressButton('Create');
  await fillField('Name', 'Night Owls');
  await pressButton('Create group');
  await pressButton('New event');
  await fillField('Title', 'Breakfast Run');
  await pressButton(/^Meeting point:/);
  await pressButton('Use this place');
  await pressButton('Create event');
  await screen.findByText('You’re going');
  fireEvent.press(screen.getByRole('tab', { name: 'Cars' }));
  await pressButton('Start live drive');
  await pressButton('Start now');
  expect(await screen.findByText('Sharing starts at the meeting point')).toBeOnTheScreen();
  expect(useRecorderStore.getState().recording).not.toBeNull();

  const [{ id: eventId, groupId, lat, lon }] = (await listEvents(services.api, 'upcoming')).items;
  const meetingPointFix = { ...buildRouteFix(road, 0, 0), lat, lon };
  await act(() => services.locationStream.dispatchFixes([meetingPointFix]));
  expect(screen.getByText('Sharing your location with this drive')).toBeOnTheScreen();

  await joinGroup(friend.api, groupId!);
  await approveMember(services.api, groupId!, friend.user.id);
  await saveRsvp(friend.api, eventId);
  const [drive] = (await listLiveDrives(friend.api, { eventId })).items;
  connectSimulatedDriver(friend, drive, await getEvent(friend.api, eventId)).client.handleFixes([meetingPointFix]);
  await pressButton('Let in');
  await waitFor(() => expect(listVehicleLabels('title')).toEqual(['Priya']));

  await pressButton('Leave');
  await pressButton('End for everyone');
  await pressButton('End drive');
  expect(await screen.findByText('2 finished')).toBeOnTheScreen();
}, 180_000);

it('offers Settings and starts no drive when location is denied', async () => {
  const device = createFakeDevice();
  device.location.permission = 'denied';

  const { account } = await pressStartInGroup(device);

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  expect((await listLiveDrives(account.api, {})).items).toEqual([]);
});

it('shows the error and stops sharing when the server refuses the drive', async () => {
  const server = new FakeLiveServer();
  const { services } = await joinFakeDrive(server);

  server.broadcastFrame({ type: 'error', code: 'live_drive_full', message: '', isTerminal: true });
  act(() => server.flushFrames());

  expect(await screen.findByText('This drive is full: it holds 500 cars.')).toBeOnTheScreen();
  expect(services.liveDrive.getClient()).toBeNull();
});

it('says in the banner when there is no fix or no connection', async () => {
  const server = new FakeLiveServer();
  await joinFakeDrive(server);
  expect(screen.getByText(/^No GPS ·/)).toBeOnTheScreen();

  act(() => server.restartServer());

  expect(screen.getByText(/^No connection ·/)).toBeOnTheScreen();
});

it('keeps the app’s theme in the banner above the waiting screen', async () => {
  await joinAsWaitingDriver(new FakeLiveServer());

  expect(screen.UNSAFE_getByType(StatusBanner).props).toMatchObject({
    message: 'Not sharing · Waiting to be let in',
    isDark: false,
  });
});

it('says in the banner that there is no connection while not sharing', async () => {
  const server = new FakeLiveServer();
  await joinAsWaitingDriver(server);

  act(() => server.restartServer());

  expect(screen.getByText('No connection · Not sharing')).toBeOnTheScreen();
});

it('shows an alert on another screen until it is dismissed', async () => {
  const server = new FakeLiveServer();
  const { client } = server.addDriver('Tom');
  await joinFakeDrive(server);
  await pressButton('Minimize');

  client.raiseAlert('alert', 'help');
  act(() => server.flushFrames());

  expect(screen.queryByLabelText('Leave')).toBeNull();
  expect(screen.getByText('From Tom')).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.queryByText('From Tom')).toBeNull();
});

it('renders only the map and the convoy sheet for a position frame of 100 cars', async () => {
  const server = new FakeLiveServer();
  const userIds = Array.from({ length: 100 }, (_, index) => `Driver${index}`);
  for (const userId of userIds) server.addParticipant(userId);
  await joinFakeDrive(server);
  function receiveFrame(speedKmh: number) {
    for (const userId of userIds) server.recordPosition(userId, { lat: 42.5, lon: 1.5, speedKmh });
    act(() => server.flushFrames());
  }
  // The first frame also renders whatever API responses have left pending.
  receiveFrame(40);
  const listElements = (root = screen.UNSAFE_root) => root.findAll(({ type }) => typeof type === 'string');
  // An element gets a new props object whenever the component that owns it renders.
  const propsBefore = new Set(listElements().map(({ props }) => props));

  receiveFrame(50);

  const expectedElements = new Set(
    [ConvoyMap, ConvoySheet].flatMap((type) => listElements(screen.UNSAFE_root.findByType(type))),
  );
  const otherElements = listElements().filter((element) => !expectedElements.has(element));
  expect(otherElements.filter(({ props }) => !propsBefore.has(props)).length).toBe(0);
  expect(listVehicleLabels('subtitle')).toEqual(Array(100).fill(expect.stringContaining('50 km/h')));
});

it('joins a running drive from the inbox with one tap', async () => {
  const [owner, member] = await Promise.all([createTestAccount('Alex Morgan'), createTestAccount('Tom Becker')]);
  await startLiveDrive(owner.api, { groupId: (await createTestGroup(owner, [member])).id });
  await renderApp(member);
  await pressButton(/^Inbox/);
  await screen.findByText(/^Live drive started/);

  fireEvent.press(await screen.findByText('Join live drive'));

  expect(await screen.findByLabelText('Leave')).toBeOnTheScreen();
});
