import dayjs from 'dayjs';
import type { CarColor } from '@/domain/apiTypes';
import { splitEvenly } from '@/domain/runGroups';
import { updateCurrentUser } from '@/services/api/account';
import { createCar } from '@/services/api/cars';
import { createComment, setCommentPin } from '@/services/api/eventComments';
import * as eventsApi from '@/services/api/events';
import { createRoute, updateRoute } from '@/services/api/routes';
import { createTestEvent, editTestEvent } from '@/testing/testEvent';
import { createTestGroup } from '@/testing/testGroup';
import { fetchRegion } from '../../dev/region';
import { captureScreen } from '../support/captureScreen';
import { chooseFromEventMenu } from '../support/events';
import { createTestAccount, expect, test, type TestAccount } from '../support/fixtures';

const drivers: [name: string, color: CarColor, make: string, model: string][] = [
  ['Alex Morgan', 'blue', 'Alpine', 'A110'],
  ['Kai Ibarra', 'silver', 'Porsche', 'Boxster'],
  ['Priya Shah', 'red', 'Mazda', 'MX-5'],
  ['Sofia Leal', 'white', 'Toyota', 'GR86'],
  ['Tom Becker', 'black', 'BMW', 'M2'],
  ['Maximiliana Featherstonehaugh', 'yellow', 'Mercedes-Benz', 'SLK 230 Kompressor Final Edition'],
  ['Mia Rossi', 'green', 'Lotus', 'Elise'],
];

function buildInstant(dayOffset: number, utcTime: string) {
  return `${dayjs().add(dayOffset, 'day').format('YYYY-MM-DD')}T${utcTime}:00Z`;
}

async function createPlannedEvent(apiUrl: string, accounts: TestAccount[]) {
  const [owner, ...members] = accounts;
  const { sampleLoop: geometry } = await fetchRegion(apiUrl);
  const group = await createTestGroup(owner, members, { name: 'Pyrenees Roadsters', privacy: 'public' });
  const route = await createRoute(owner.api, { name: 'Ordino and Beixalís loop', geometry });
  await updateRoute(owner.api, route.id, { isPublic: true, isStartPublic: true, isEndPublic: true });
  const input = { groupId: group.id, routeId: route.id, lat: geometry[0][0], lon: geometry[0][1] };
  await createTestEvent(members[0], {
    ...input,
    title: 'Envalira at Sunset',
    carLimit: 1,
    startsAt: buildInstant(15, '16:00'),
  });
  const { id } = await createTestEvent(owner, {
    ...input,
    title: 'Two Passes Breakfast Run',
    description: 'Early start, empty roads and breakfast halfway round.',
    carLimit: 10,
  });
  for (const [index, { api }] of accounts.entries()) {
    const [, color, make, model] = drivers[index];
    const car = await createCar(api, { color, make, model, year: 2020, startOdometerKm: 0 });
    await eventsApi.saveRsvp(api, id, {
      carId: car.id,
      passengerCount: index % 3 === 2 ? 1 : 0,
      phoneNumber: '+376 312 345',
    });
  }
  const event = await eventsApi.replaceStops(owner.api, id, {
    version: 1,
    stops: [
      { kind: 'photo', name: 'Roc del Quer viewpoint', routeProgressM: route.line.distanceKm * 300, durationMin: 15 },
      { kind: 'food', name: 'Breakfast in Encamp', routeProgressM: route.line.distanceKm * 600, durationMin: 50 },
    ],
  });
  await eventsApi.replaceRunGroups(owner.api, id, { version: event.version, runGroups: splitEvenly(event, 2) });
  const { version } = await editTestEvent(owner, id, {
    startsAt: buildInstant(2, '07:30'),
    departsAt: buildInstant(2, '08:00'),
  });
  for (const { api, user } of accounts.filter((_, index) => index !== 4)) {
    await eventsApi.reportReadiness(api, id, { storedEventVersion: version, acknowledgedEventVersion: version });
    await eventsApi.setCheckIn(owner.api, { eventId: id, attendeeId: user.id, isCheckedIn: true });
  }
  await createComment(accounts[4].api, id, 'Is there room for ten cars at breakfast?');
  await createComment(accounts[5].api, id, 'Yes, they’re keeping the upper car park for us.');
  return event;
}

test('a planned event', async ({ openApp, apiServer }) => {
  const accounts = await Promise.all(drivers.map(([name]) => createTestAccount(name)));
  const event = await createPlannedEvent(apiServer.url, accounts);
  const app = await openApp(accounts[0]);
  await app.pressButton(`Event: ${event.title}`);
  await captureScreen(app, 'events/sheet');
  await app.pressButton('Open event');
  await captureScreen(app, 'events/overview');
  await app.pressButton('Change RSVP');
  await captureScreen(app, 'events/rsvp');
  await app.pressButton('Back');
  await app.selectSegment('Itinerary');
  await captureScreen(app, 'events/itinerary');
  await app.pressButton(/Breakfast in Encamp/);
  await captureScreen(app, 'events/stop-editor');
  await app.pressButton('Back');
  await app.selectSegment('Cars');
  await captureScreen(app, 'events/cars');
  await app.pressButton('Edit run groups');
  await captureScreen(app, 'events/run-group-editor');
  const announcement = await createComment(accounts[0].api, event.id, 'Arrive with a full tank. Radios on channel 4.');
  await setCommentPin(accounts[0].api, event.id, { ...announcement, isPinned: true });
  await app.pressButton('Back');
  await app.selectSegment('Comments');
  await captureScreen(app, 'events/comments');
  await chooseFromEventMenu(app, 'Edit event');
  await captureScreen(app, 'events/editor');
  await app.getField('Car limit').evaluate((field) => field.scrollIntoView({ block: 'center' }));
  await captureScreen(app, 'events/editor-audience');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.openTab('Events');
  await captureScreen(app, 'events/list');

  const attendeeApp = await openApp(accounts[4], `/e/${event.id}`);
  await expect(attendeeApp.getButton('Got it')).toBeVisible();
  await captureScreen(attendeeApp, 'events/overview-changed');
  await attendeeApp.page.goto(`${apiServer.url}/e/${event.id}`);
  await captureScreen(attendeeApp, 'events/server-page');
  await attendeeApp.page.goto(apiServer.url + event.routeSheetPath);
  await attendeeApp.getText('Itinerary').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(attendeeApp, 'events/route-sheet');
});

test('long names, miles and another time zone', async ({ openApp, apiServer }) => {
  const [owner, viewer] = await Promise.all([
    createTestAccount('Bartholomew Montgomery-Smythe'),
    createTestAccount('Sara Lund'),
  ]);
  const group = await createTestGroup(owner, [], {
    name: 'The Royal Pyrenean Historic Touring Society',
    privacy: 'public',
  });
  const route = await createRoute(owner.api, { name: 'Loop', geometry: (await fetchRegion(apiServer.url)).sampleLoop });
  const { id, title } = await createTestEvent(owner, {
    title: 'The Forty-Second Annual Midsummer Three Valleys Reliability Trial and Picnic',
    meetingPointName: 'Overflow car park behind the municipal ice rink, second entrance on the left',
    groupId: group.id,
    routeId: route.id,
    carLimit: 1,
  });
  const user = await updateCurrentUser(viewer.api, { unit: 'mi' });
  const app = await openApp({ ...viewer, user }, '/events', { timezoneId: 'America/New_York' });
  await expect(app.getText('No drives planned')).toBeVisible();
  await captureScreen(app, 'events/list-empty');
  await app.pressButton('Create event');
  await app.fillField('Car limit', '0');
  await app.pressButton('Create event');
  await captureScreen(app, 'events/editor-invalid');
  await app.pressButton('Back');
  await app.pressDialogButton('Discard');
  await app.selectSegment('Discover');
  await app.getText(title).click();
  await captureScreen(app, 'events/overview-long');
  await app.pressButton('Join and RSVP');
  await captureScreen(app, 'events/rsvp-waitlist');
  await app.pressButton('Join and RSVP');
  await expect(app.getText('On the waitlist')).toBeVisible();
  await app.pressButton('Back');
  await app.selectSegment('Upcoming');
  await captureScreen(app, 'events/list-long');

  const restoreApi = await app.interruptApi(/^\/events$/, 'fail');
  await app.selectSegment('Past');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'events/list-error');
  await restoreApi();
  await app.interruptApi(/^\/events$/, 'hang');
  await app.pressButton('Retry');
  await captureScreen(app, 'events/list-loading');

  await eventsApi.cancelEvent(owner.api, id);
  await app.loadPath(`/e/${id}`);
  await expect(app.getText('This event is cancelled')).toBeVisible();
  await app.setOffline(true);
  await captureScreen(app, 'events/overview-cancelled-offline');
});
