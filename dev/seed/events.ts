import dayjs from 'dayjs';
import type { Event, EventInput } from '@/domain/apiTypes';
import { calculateDistanceM, toLatLon } from '@/domain/geometry';
import { splitEvenly } from '@/domain/runGroups';
import { listCars } from '@/services/api/cars';
import { createComment, setCommentPin } from '@/services/api/eventComments';
import * as eventsApi from '@/services/api/events';
import { listMyGroups } from '@/services/api/groups';
import { listOwnRoutes } from '@/services/api/routes';
import { getDeviceTimeZone } from '@/utils/time';
import type { Community, SeedDriver } from './community';
import { sampleEvents, type SampleEvent } from './sampleEvents';

const SATURDAY = 6;

async function buildInput({ drivers, region }: Community, sample: SampleEvent): Promise<EventInput> {
  const { title, description, carLimit, routeIndex, townIndex = 0 } = sample;
  const { api } = drivers[sample.creator];
  const route = routeIndex === undefined ? undefined : (await listOwnRoutes(api)).items.at(routeIndex);
  const position = route?.geometry[0] ?? toLatLon(region.towns[townIndex % region.towns.length]);
  const distancesM = region.towns.map((town) => calculateDistanceM(position, toLatLon(town)));
  const nearestTown = region.towns[distancesM.indexOf(Math.min(...distancesM))];
  const date = dayjs().add(1, 'day').day(SATURDAY).add(sample.dayOffset, 'day');
  const startsAt = dayjs(`${date.format('YYYY-MM-DD')} ${sample.meetingTime}`);
  return {
    title,
    description,
    carLimit,
    lat: position[0],
    lon: position[1],
    meetingPointName: `${nearestTown.name} ${sample.meetingPoint}`,
    startsAt: startsAt.toISOString(),
    departsAt: startsAt.add(route ? 30 : 0, 'minute').toISOString(),
    timeZone: getDeviceTimeZone(),
    groupId: (await listMyGroups(api)).items.find(({ name }) => name === sample.groupName)?.id,
    routeId: route?.id,
    isListed: true,
  };
}

export async function addRsvp({ api, user }: SeedDriver, eventId: string, index: number): Promise<void> {
  const carId = (await listCars(api, user.id)).at(0)?.id;
  // This range is reserved for fiction.
  const phoneNumber = `+44 7700 900${100 + index}`;
  await eventsApi.saveRsvp(api, eventId, { carId, phoneNumber, passengerCount: index % 3 === 1 ? 1 : 0 });
}

/** Returns the resulting version. */
async function addPlan({ api }: SeedDriver, event: Event, { stops = [], runGroupCount }: SampleEvent): Promise<number> {
  const { id, route } = event;
  let { version } = event;
  if (route) {
    const stopInputs = stops.map(([kind, name, fraction, durationMin]) => ({
      kind,
      name,
      durationMin,
      routeProgressM: fraction * route.distanceKm * 1000,
    }));
    ({ version } = await eventsApi.replaceStops(api, id, { version, stops: stopInputs }));
  }
  if (runGroupCount)
    ({ version } = await eventsApi.replaceRunGroups(api, id, {
      version,
      runGroups: splitEvenly(event, runGroupCount),
    }));
  return version;
}

async function seedEvent(community: Community, sample: SampleEvent): Promise<void> {
  const { drivers } = community;
  const creator = drivers[sample.creator];
  const attendees = [creator, ...sample.attendees.map((key) => drivers[key])];
  const input = await buildInput(community, sample);
  // A past event takes no RSVPs, so it gets its date last.
  const isPast = sample.dayOffset < 0;
  const { id } = await eventsApi.createEvent(
    creator.api,
    isPast ? { ...input, startsAt: dayjs().toISOString(), departsAt: undefined } : input,
  );
  for (const [index, attendee] of attendees.entries()) await addRsvp(attendee, id, index);
  const version = await addPlan(creator, await eventsApi.getEvent(creator.api, id), sample);
  for (const { api } of attendees.slice(0, -2))
    await eventsApi.reportReadiness(api, id, { storedEventVersion: version });
  for (const [author, body] of sample.comments ?? []) await createComment(drivers[author].api, id, body);
  if (sample.announcement) {
    await setCommentPin(creator.api, id, {
      ...(await createComment(creator.api, id, sample.announcement)),
      isPinned: true,
    });
  }
  if (isPast) await eventsApi.updateEvent(creator.api, id, { ...input, version });
}

export async function seedEvents(community: Community): Promise<void> {
  for (const sample of sampleEvents) await seedEvent(community, sample);
}
