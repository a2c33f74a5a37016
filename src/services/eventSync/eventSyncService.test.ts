import dayjs from 'dayjs';
import { waitFor } from '@testing-library/react-native';
import { usePreferencesStore } from '@/store/preferences.store';
import { getUnreachableUrl } from '@/testing/apiServerProcess';
import { createTestAccount } from '@/testing/testAccount';
import { createTestEvent, editTestEvent } from '@/testing/testEvent';
import { createTestGroup } from '@/testing/testGroup';
import { createFakeDevice, startServices } from '@/testing/testServices';
import { cancelEvent, cancelRsvp, getEvent, reportReadiness, saveRsvp } from '../api/events';
import { removeMember } from '../api/groups';

async function startWithRsvp(carLimit?: number) {
  const [organizer, member] = await Promise.all([createTestAccount('Alex Morgan'), createTestAccount('Priya Shah')]);
  const group = await createTestGroup(organizer, [member]);
  const event = await createTestEvent(organizer, { groupId: group.id, carLimit });
  await saveRsvp(member.api, event.id);
  await reportReadiness(member.api, event.id, { storedEventVersion: event.version });
  const device = createFakeDevice();
  const services = await startServices(device, member);
  await services.eventSync.syncEvents();
  return { organizer, member, group, event, device, services, eventSync: services.eventSync };
}

type Fixture = Awaited<ReturnType<typeof startWithRsvp>>;

it('keeps an event across a restart without a connection', async () => {
  const { event, device } = await startWithRsvp();

  const { eventSync } = await startServices({ ...device, apiBaseUrl: await getUnreachableUrl() });

  expect(await eventSync.readEvent(event.id)).toMatchObject({ title: event.title, rsvpStatus: 'going' });
});

it('reports the stored version, but does not acknowledge the change', async () => {
  const { organizer, event, eventSync } = await startWithRsvp();
  await editTestEvent(organizer, event.id, { meetingPointName: 'Upper car park' });

  await eventSync.syncEvents();

  const expected = { hasCurrentVersion: true, unacknowledgedChanges: ['location'] };
  await waitFor(
    async () => expect((await getEvent(organizer.api, event.id)).attendees[1].readiness).toEqual(expected),
    { timeout: 15_000 },
  );
});

it('updates the stored attendees, which change without a new version', async () => {
  const { organizer, event, eventSync } = await startWithRsvp();
  await cancelRsvp(organizer.api, event.id);

  await eventSync.syncEvents();

  expect((await eventSync.readEvent(event.id))?.attendees).toHaveLength(1);
});

it('moves the reminder to one hour before a new meeting time', async () => {
  const { organizer, event, device, eventSync } = await startWithRsvp();
  const startsAt = dayjs(event.startsAt).add(1, 'day');
  await editTestEvent(organizer, event.id, { startsAt: startsAt.toISOString() });

  await eventSync.syncEvents();

  expect(device.reminders.scheduledReminders).toMatchObject([{ triggerAtMs: startsAt.subtract(1, 'hour').valueOf() }]);
});

it.each([
  ['the event is cancelled', ({ organizer, event }: Fixture) => cancelEvent(organizer.api, event.id)],
  ['the RSVP is cancelled elsewhere', ({ member, event }: Fixture) => cancelRsvp(member.api, event.id)],
  [
    'the member is removed',
    ({ organizer, member, group }: Fixture) => removeMember(organizer.api, group.id, member.user.id),
  ],
])('deletes the copy and the reminder when %s', async (_cause, endAttendance) => {
  const fixture = await startWithRsvp();
  await endAttendance(fixture);

  await fixture.eventSync.syncEvents();

  expect(await fixture.eventSync.readEvent(fixture.event.id)).toBeNull();
  expect(fixture.device.reminders.scheduledReminders).toEqual([]);
});

it('schedules no reminder for a waitlisted user', async () => {
  const { device } = await startWithRsvp(1);

  expect(device.reminders.scheduledReminders).toEqual([]);
});

it('opens the event when its reminder is tapped', async () => {
  const { event, device } = await startWithRsvp();

  device.reminders.tapReminder(device.reminders.scheduledReminders[0]);

  expect(usePreferencesStore.getState().pendingLinkPath).toBe(`/e/${event.id}`);
});

it('deletes the copies and the reminders at sign-out', async () => {
  const { device, services } = await startWithRsvp();

  await services.auth.signOut('unauthorized');

  expect(await services.database.readRows('SELECT * FROM stored_events')).toEqual([]);
  expect(device.reminders.scheduledReminders).toEqual([]);
});
