import dayjs from 'dayjs';
import type { Event, EventInput } from '@/domain/apiTypes';
import { createEvent, getEvent, updateEvent } from '@/services/api/events';
import type { TestAccount } from './testAccount';

type Account = Pick<TestAccount, 'api'>;

/** Creates an event in Ordino that starts in two days, unless input says otherwise. */
export function createTestEvent(creator: Account, input: Partial<EventInput> = {}): Promise<Event> {
  return createEvent(creator.api, {
    title: 'Breakfast Run',
    startsAt: dayjs().add(2, 'day').startOf('hour').toISOString(),
    timeZone: 'Europe/Andorra',
    lat: 42.556,
    lon: 1.533,
    meetingPointName: 'Ordino sports centre',
    ...input,
  });
}

/** Applies changes to the current version of an event. */
export async function editTestEvent(organizer: Account, eventId: string, changes: Partial<EventInput>): Promise<Event> {
  const { version, title, description, startsAt, departsAt, timeZone, lat, lon, meetingPointName, carLimit } =
    await getEvent(organizer.api, eventId);
  const times = changes.startsAt ? { startsAt } : { startsAt, departsAt };
  return updateEvent(organizer.api, eventId, {
    version,
    title,
    description,
    timeZone,
    lat,
    lon,
    meetingPointName,
    carLimit,
    ...times,
    ...changes,
  });
}
