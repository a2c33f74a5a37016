import dayjs from 'dayjs';
import type { InferType } from 'yup';
import type { Event, EventInput, Route, RouteLine } from '@/domain/apiTypes';
import type { eventSchema, RouteValue } from './eventSchemas';
import { convertToZone, DATE_FORMAT, formatEventStart, parseDeparture, parseInZone, TIME_FORMAT } from './eventTime';
import { getDeviceTimeZone } from './time';

export type EventValues = InferType<typeof eventSchema>;

const SATURDAY = 6;

/** Returns the first date after date that falls on weekday, where Sunday is 0. */
function findNextWeekday(date: dayjs.Dayjs, weekday: number): string {
  return date.add(((weekday - date.day() + 6) % 7) + 1, 'day').format(DATE_FORMAT);
}

export function buildRouteValue(
  id: string | null,
  { name, distanceKm, durationMin }: Pick<RouteLine, 'name' | 'distanceKm' | 'durationMin'>,
): RouteValue {
  return { id, name, distanceKm, durationMin };
}

export function buildNewEventValues(
  { groupId, lat, lon }: { groupId?: string; lat?: number; lon?: number },
  route?: Route,
): EventValues {
  return {
    title: '',
    description: '',
    coverUrl: null,
    meetingPoint: lat !== undefined && lon !== undefined ? { lat, lon } : null,
    meetingPointName: '',
    timeZone: getDeviceTimeZone(),
    date: findNextWeekday(dayjs(), SATURDAY),
    meetingTime: '09:00',
    departureTime: '09:30',
    route: route ? buildRouteValue(route.id, route.line) : null,
    groupId: groupId ?? null,
    isListed: false,
    carLimit: '',
  };
}

export function buildEventValues(event: Event): EventValues {
  return {
    title: event.title,
    description: event.description,
    coverUrl: event.coverUrl ?? null,
    meetingPoint: { lat: event.lat, lon: event.lon },
    meetingPointName: event.meetingPointName,
    timeZone: event.timeZone,
    date: formatEventStart(event, DATE_FORMAT),
    meetingTime: formatEventStart(event, TIME_FORMAT),
    departureTime: convertToZone(event.departsAt, event.timeZone).format(TIME_FORMAT),
    route: event.route ? buildRouteValue(null, event.route) : null,
    groupId: event.groupId ?? null,
    isListed: event.groupId === undefined && event.visibility === 'public',
    carLimit: event.carLimit?.toString() ?? '',
  };
}

/** Returns the values of event on the same weekday, after both its date and today. */
export function buildDuplicateValues(event: Event): EventValues {
  const values = buildEventValues(event);
  const date = dayjs(values.date);
  return { ...values, date: findNextWeekday(date.isAfter(dayjs()) ? date : dayjs(), date.day()) };
}

/** Takes the fields that differ between base and edited from edited, and the others from latest. */
export function mergeEventValues(base: EventValues, edited: EventValues, latest: EventValues): EventValues {
  const editedEntries = Object.entries(edited).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(base[name as keyof EventValues]),
  );
  return { ...latest, ...Object.fromEntries(editedEntries) };
}

/** values must have passed eventSchema. */
export function buildEventInput(values: EventValues): EventInput {
  const { title, description, meetingPoint, meetingPointName, timeZone, isListed, route, carLimit } = values;
  if (!meetingPoint) throw new Error('meetingPoint is null after validation');
  return {
    ...meetingPoint,
    title,
    description,
    meetingPointName,
    timeZone,
    isListed,
    coverUrl: values.coverUrl ?? undefined,
    startsAt: parseInZone(values.date, values.meetingTime, timeZone).toISOString(),
    departsAt: parseDeparture(values).toISOString(),
    groupId: values.groupId ?? undefined,
    routeId: route?.id ?? undefined,
    isRouteRemoved: route === null,
    carLimit: carLimit === '' ? undefined : Number(carLimit),
  };
}
