import { randomUUID } from 'node:crypto';
import { createCar } from '@/services/api/cars';
import { createComment } from '@/services/api/eventComments';
import { cancelRsvp, getEvent, listEvents, saveRsvp } from '@/services/api/events';
import { createRoute } from '@/services/api/routes';
import { createTestEvent, editTestEvent } from '@/testing/testEvent';
import { createTestGroup } from '@/testing/testGroup';
import { fetchRegion } from '../../dev/region';
import { chooseFromEventMenu, pickDateTime } from '../support/events';
import { createTestAccount, expect, test } from '../support/fixtures';

function createAccounts() {
  return Promise.all([createTestAccount('Alex Morgan'), createTestAccount('Priya Shah')]);
}

test('acceptance check 10: a long-press creates an event with a pin and the creator’s RSVP', async ({ openApp }) => {
  const title = '<b>Cols</b> & coffee;';
  const app = await openApp(await createTestAccount('Alex Morgan'));

  await app.longPressMap(150, 300);
  await app.fillField('Title', title);
  await app.pressButton('Create event');

  await expect(app.getText('You’re going')).toBeVisible();
  await expect(app.getText(title)).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(`Event: ${title}`);
  await app.pressButton('Open event');
  await expect(app.getText('You’re going')).toBeVisible();
});

test('an organizer plans, runs and cancels a group’s drive', async ({ openApp, apiServer }) => {
  const [organizer, member] = await createAccounts();
  const group = await createTestGroup(organizer, [member]);
  await createRoute(organizer.api, { name: 'Two passes', geometry: (await fetchRegion(apiServer.url)).sampleLoop });
  const app = await openApp(organizer, `/g/${group.id}`);

  await test.step('creates it with a route', async () => {
    await app.pressButton('New event');
    await app.fillField('Title', 'Breakfast Run');
    await app.pressButton('Create event');
    await expect(app.getText('Choose where to meet.')).toBeVisible();
    await app.pressButton(/^Meeting point:/);
    await app.pressButton('Use this place');
    await app.pressButton(/^Route:/);
    await app.pressButton(/^Two passes/);
    await app.pressButton('Create event');
    await expect(app.getText('Route and stops are on this phone')).toBeVisible();
  });
  const [event] = (await listEvents(member.api, 'upcoming')).items;
  await saveRsvp(member.api, event.id);

  await test.step('adds a stop', async () => {
    await app.selectSegment('Itinerary');
    await app.pressButton('Add stop');
    await app.fillField('Name', 'Refuge café');
    await app.pressButton('Save stop');
    await expect(app.getButton(/^\d+:\d\d Refuge café Regroup · 15 min/)).toBeVisible();
  });

  await test.step('forms run groups and checks a car in', async () => {
    await app.selectSegment('Cars');
    await app.pressButton('Split evenly');
    await expect(app.getText('Sweep')).toBeVisible();
    await app.pressButton('Edit run groups');
    await app.pressButton('Add group');
    await app.pressButton(/^Priya Shah/);
    await app.pressButton('Move to Group B');
    await app.pressButton('Save run groups');
    await expect(app.getText('Group B · leaves 9:40')).toBeVisible();
    await app.getField(`Check in ${member.user.displayName}`).click();
    await expect.poll(async () => (await getEvent(member.api, event.id)).attendees[1].isCheckedIn).toBe(true);
  });

  await test.step('pins an announcement', async () => {
    await app.selectSegment('Comments');
    await app.fillField('Comment', 'Radios on channel 4');
    await app.pressButton('Send comment');
    await app.pressButton(/^Options for the comment/);
    await app.pressButton(/^Pin as announcement/);
    await app.selectSegment('Overview');
    await expect(app.getText('Announcement from Alex')).toBeVisible();
  });

  await test.step('cancels and duplicates it', async () => {
    await chooseFromEventMenu(app, 'Cancel event');
    await app.pressDialogButton('Cancel event');
    await expect(app.getText('This event is cancelled')).toBeVisible();
    await chooseFromEventMenu(app, 'Duplicate event');
    await app.pressButton('Create event');
    await expect(app.getText('You’re going')).toBeVisible();
    await expect(app.getText(/^1 stop/)).toBeVisible();
  });
});

test('a member moves up the waitlist, acknowledges a change and keeps the event without signal', async ({
  openApp,
}) => {
  const [organizer, member] = await createAccounts();
  const group = await createTestGroup(organizer, [member]);
  const event = await createTestEvent(organizer, { groupId: group.id, carLimit: 1 });
  await createCar(member.api, { make: 'Mazda', model: 'MX-5', year: 2019, color: 'red', startOdometerKm: 0 });
  const app = await openApp(member, `/e/${event.id}`);

  await app.pressButton('Join the waitlist');
  await expect(app.getText(new RegExp(`^Only ${organizer.user.displayName} can see it`))).toBeVisible();
  await app.fillField('Phone number (optional)', '+376 312 345');
  await app.pressButton('Increase passengers');
  await app.pressButton('Join the waitlist');
  await expect(app.getText('Number 1 in line')).toBeVisible();

  await cancelRsvp(organizer.api, event.id);
  await editTestEvent(organizer, event.id, { meetingPointName: 'Upper car park' });
  await app.pressButton('Back');
  await app.pressButton(/^Inbox/);
  await app.pressButton(/You’re going to Breakfast Run/);
  await app.pressButton('Got it');
  await expect
    .poll(async () => (await getEvent(organizer.api, event.id)).attendees)
    .toMatchObject([
      {
        status: 'going',
        passengerCount: 1,
        phoneNumber: '+376 312 345',
        readiness: { hasCurrentVersion: true, unacknowledgedChanges: [] },
      },
    ]);

  await app.interruptApi(/^\/events/, 'fail');
  await app.loadPath(`/e/${event.id}`);
  await expect(app.getText('Upper car park')).toBeVisible();
  await expect(app.getText('Red Mazda MX-5')).toBeVisible();
});

test('a newcomer with a link signs up, then joins and RSVPs in one step', async ({ openApp }) => {
  const organizer = await createTestAccount('Alex Morgan');
  const group = await createTestGroup(organizer, [], { privacy: 'public' });
  const event = await createTestEvent(organizer, { groupId: group.id });
  const app = await openApp(null, `/e/${event.id}`);

  await app.pressButton('Create account');
  await app.fillField('E-mail', `${randomUUID()}@example.com`);
  await app.fillField('Password', randomUUID());
  await app.pressButton('Create account');
  await app.fillField('Display name', `Driver ${randomUUID().slice(0, 8)}`);
  await app.pressButton('Let’s drive');
  await app.pressButton('Join and RSVP');
  await expect(app.getText(`You’ll also become a member of ${group.name}.`)).toBeVisible();
  await app.pressButton('Join and RSVP');

  await expect(app.getText('You’re going')).toBeVisible();
});

test('the link to a private group’s event offers only the group’s name and Request', async ({ openApp }) => {
  const [organizer, nonMember] = await createAccounts();
  const group = await createTestGroup(organizer);
  const event = await createTestEvent(organizer, { groupId: group.id });

  const app = await openApp(nonMember, `/e/${event.id}`);

  await expect(app.getButton('Request to join')).toBeVisible();
  await expect(app.getText(event.title)).toBeHidden();
});

test('a conflicting edit from another time zone keeps its input and merges the other change', async ({ openApp }) => {
  const organizer = await createTestAccount('Alex Morgan');
  const year = new Date().getFullYear() + 1;
  const event = await createTestEvent(organizer, { startsAt: `${year}-02-01T07:30:00Z` });
  const app = await openApp(organizer, `/e/${event.id}`, { timezoneId: 'America/Los_Angeles' });
  await chooseFromEventMenu(app, 'Edit event');
  await pickDateTime(app, 'Date', `${year}-05-15`);

  await editTestEvent(organizer, event.id, { title: 'Renamed elsewhere' });
  await app.pressButton('Save changes');
  await expect(app.getText(/^Another organizer just changed this event/)).toBeVisible();
  await app.pressButton('Save changes');

  await expect(app.getButton(new RegExp(`15 May ${year} Meet 8:30 \\(Andorra time\\)`))).toBeVisible();
  const expected = { title: 'Renamed elsewhere', startsAt: `${year}-05-15T06:30:00Z` };
  expect(await getEvent(organizer.api, event.id)).toMatchObject(expected);
});

test('blocking a comment’s author hides the comment', async ({ openApp }) => {
  const [author, viewer] = await createAccounts();
  const event = await createTestEvent(author);
  await createComment(author.api, event.id, 'Cheap tyres here');
  const app = await openApp(viewer, `/e/${event.id}`);

  await app.selectSegment('Comments');
  await app.pressButton(/^Options for the comment/);
  await app.pressButton(/^Block /);
  await app.pressDialogButton('Block');

  await expect(app.getText('No comments yet')).toBeVisible();
});
