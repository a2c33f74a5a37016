import { applyCheckIns } from '@/domain/checkIn';
import { usePendingCheckInsStore } from '@/store/pendingCheckIns.store';
import { getUnreachableUrl } from '@/testing/apiServerProcess';
import { createTestAccount } from '@/testing/testAccount';
import { createTestEvent } from '@/testing/testEvent';
import { createFakeDevice, startServices } from '@/testing/testServices';
import { getEvent } from '../api/events';

async function startAsOrganizer() {
  const organizer = await createTestAccount('Alex Morgan');
  const event = await createTestEvent(organizer);
  const device = createFakeDevice();
  const { eventSync } = await startServices(device, organizer);
  return {
    organizer,
    event,
    device,
    checkInQueue: eventSync.checkInQueue,
    checkIn: { eventId: event.id, attendeeId: organizer.user.id, isCheckedIn: true },
    restartOffline: async () => startServices({ ...device, apiBaseUrl: await getUnreachableUrl() }),
    isCheckedInOnServer: async () => (await getEvent(organizer.api, event.id)).attendees[0].isCheckedIn,
  };
}

it('shows a check-in without a connection, also after a restart', async () => {
  const { event, checkIn, restartOffline } = await startAsOrganizer();
  await (await restartOffline()).eventSync.checkInQueue.addCheckIn(checkIn);

  await restartOffline();

  const actual = applyCheckIns(event, usePendingCheckInsStore.getState().checkIns);
  expect(actual.attendees[0].isCheckedIn).toBe(true);
});

it('sends a saved check-in once the server is reachable', async () => {
  const { device, checkIn, restartOffline, isCheckedInOnServer } = await startAsOrganizer();
  await (await restartOffline()).eventSync.checkInQueue.addCheckIn(checkIn);

  await (await startServices(device)).eventSync.checkInQueue.sendCheckIns();

  expect(await isCheckedInOnServer()).toBe(true);
  expect(usePendingCheckInsStore.getState().checkIns).toEqual([]);
});

it('sends a reversal that is added while the check-in is being sent', async () => {
  const { checkInQueue, checkIn, isCheckedInOnServer } = await startAsOrganizer();
  await checkInQueue.addCheckIn(checkIn);

  await checkInQueue.addCheckIn({ ...checkIn, isCheckedIn: false });
  await checkInQueue.sendCheckIns();

  expect(await isCheckedInOnServer()).toBe(false);
});

it('continues after a check-in that the server refuses', async () => {
  const { event, checkInQueue, checkIn, isCheckedInOnServer } = await startAsOrganizer();
  const unknownUserId = event.id;
  await checkInQueue.addCheckIn({ ...checkIn, attendeeId: unknownUserId });

  await checkInQueue.addCheckIn(checkIn);
  await checkInQueue.sendCheckIns();

  expect(await isCheckedInOnServer()).toBe(true);
});

it('sends a check-in that was unsent at sign-out after the next sign-in', async () => {
  const { organizer, device, checkIn, restartOffline, isCheckedInOnServer } = await startAsOrganizer();
  const services = await restartOffline();
  await services.eventSync.checkInQueue.addCheckIn(checkIn);
  await services.auth.signOut('unauthorized');

  await (await startServices(device, organizer)).eventSync.checkInQueue.sendCheckIns();

  expect(await isCheckedInOnServer()).toBe(true);
});

it('gives another account none of the unsent check-ins', async () => {
  const { checkIn, restartOffline } = await startAsOrganizer();
  const services = await restartOffline();
  await services.eventSync.checkInQueue.addCheckIn(checkIn);
  await services.auth.signOut('unauthorized');

  await services.auth.signIn(await createTestAccount('Tom Becker'));

  expect(usePendingCheckInsStore.getState().checkIns).toEqual([]);
});

it('deletes the unsent check-ins with the account', async () => {
  const { checkIn, restartOffline } = await startAsOrganizer();
  const services = await restartOffline();
  await services.eventSync.checkInQueue.addCheckIn(checkIn);

  await services.auth.signOut('accountDeleted');

  expect(await services.database.readRows('SELECT * FROM pending_check_ins')).toEqual([]);
});
