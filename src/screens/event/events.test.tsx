import { fireEvent, screen } from '@testing-library/react-native';
import { saveRsvp } from '@/services/api/events';
import { fillField, pressButton, renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/testAccount';
import { createTestEvent } from '@/testing/testEvent';
import { createTestGroup } from '@/testing/testGroup';

async function openEventAsMember({ hasRsvp }: { hasRsvp: boolean }) {
  const [organizer, member] = await Promise.all([createTestAccount('Alex Morgan'), createTestAccount('Priya Shah')]);
  const event = await createTestEvent(organizer, { groupId: (await createTestGroup(organizer, [member])).id });
  if (hasRsvp) await saveRsvp(member.api, event.id);
  const { device } = await renderApp(member);
  fireEvent.press(await screen.findByText(event.title));
  return device;
}

it('stores the event and schedules its reminder after an RSVP', async () => {
  const device = await openEventAsMember({ hasRsvp: false });

  await pressButton('RSVP');
  await fillField('Phone number (optional)', '+376 312 345');
  await pressButton('RSVP');

  expect(await screen.findByText('Ready without signal')).toBeOnTheScreen();
  expect(device.reminders.scheduledReminders).toHaveLength(1);
});

it('deletes the reminder after the RSVP is cancelled', async () => {
  const device = await openEventAsMember({ hasRsvp: true });

  await pressButton('Change RSVP');
  await pressButton('Cancel RSVP');
  await pressButton('I’m not going');

  expect(await screen.findByLabelText('RSVP')).toBeOnTheScreen();
  expect(device.reminders.scheduledReminders).toEqual([]);
});
