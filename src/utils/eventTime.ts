import lookUpTimeZone from '@photostructure/tz-lookup';
import dayjs, { extend, type Dayjs } from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import type { Coordinate, Event, EventSummary } from '@/domain/apiTypes';
import { hasEventEnded } from '@/domain/event';
import { joinDetails } from './text';
import { getDeviceTimeZone } from './time';

extend(utc);
extend(timezone);

type EventStart = Pick<EventSummary, 'startsAt' | 'timeZone'>;

export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';
const MS_PER_MINUTE = 60_000;
const MAX_OVERNIGHT_DELAY_HOURS = 6;

/** Approximate near a border between zones. A point at sea, whose zone has no name, gets the phone's. */
export function findTimeZoneAt({ lat, lon }: Coordinate): string {
  const timeZone = lookUpTimeZone(lat, lon);
  return timeZone.startsWith('Etc/') ? getDeviceTimeZone() : timeZone;
}

export function convertToZone(instant: string | number, timeZone: string): Dayjs {
  return dayjs(instant).tz(timeZone);
}

/** Returns the instant at which the clocks of timeZone show date (DATE_FORMAT) and time (TIME_FORMAT). */
export function parseInZone(date: string, time: string, timeZone: string): Dayjs {
  return dayjs.tz(`${date} ${time}`, timeZone);
}

/** An event's times as the clocks of its zone show them. */
export interface WallClockSchedule {
  date: string;
  meetingTime: string;
  departureTime: string;
  timeZone: string;
}

/** A departure time shortly after midnight, as in "meet 23:30, leave 0:15", belongs to the next day. */
export function parseDeparture({ date, meetingTime, departureTime, timeZone }: WallClockSchedule): Dayjs {
  const nextDayDeparture = parseInZone(dayjs(date).add(1, 'day').format(DATE_FORMAT), departureTime, timeZone);
  const isOvernight =
    nextDayDeparture.diff(parseInZone(date, meetingTime, timeZone), 'hour') < MAX_OVERNIGHT_DELAY_HOURS;
  return isOvernight ? nextDayDeparture : parseInZone(date, departureTime, timeZone);
}

/** Returns the departure time that keeps its delay when the meeting time becomes meetingTime. */
export function shiftDepartureTime(schedule: WallClockSchedule, meetingTime: string): string {
  const parseTime = (time: string): Dayjs => dayjs.utc(`${schedule.date} ${time}`);
  return parseTime(schedule.departureTime)
    .add(parseTime(meetingTime).diff(parseTime(schedule.meetingTime)))
    .format(TIME_FORMAT);
}

/** "8:30", offsetMin after instant. */
export function formatTimeInZone(instant: string, timeZone: string, offsetMin: number = 0): string {
  return convertToZone(Date.parse(instant) + offsetMin * MS_PER_MINUTE, timeZone).format('H:mm');
}

/** Formats the meeting time with a dayjs template. */
export function formatEventStart({ startsAt, timeZone }: EventStart, template: string): string {
  return convertToZone(startsAt, timeZone).format(template);
}

/** "Saturday 15 May" or "Sat 15 May", with the year unless it is the current one. */
export function formatEventDate(event: EventStart, length: 'long' | 'short'): string {
  const template = length === 'long' ? 'dddd D MMMM' : 'ddd D MMM';
  const start = convertToZone(event.startsAt, event.timeZone);
  return start.format(start.year() === dayjs().year() ? template : `${template} YYYY`);
}

/** "New York time". */
export function formatZoneName(timeZone: string): string {
  return `${timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ')} time`;
}

/** Whether the clocks of timeZone and of the phone differ at startsAt. */
export function differsFromDeviceZone({ startsAt, timeZone }: EventStart): boolean {
  return convertToZone(startsAt, timeZone).utcOffset() !== dayjs(startsAt).utcOffset();
}

/** Names the event's zone after text if the phone's clock differs from it. */
export function appendZoneLabel(text: string, event: EventStart): string {
  return differsFromDeviceZone(event) ? `${text} (${formatZoneName(event.timeZone)})` : text;
}

/** "Meet 8:30 · Leave 9:00" for a run group that leaves departureOffsetMin after the event's departure time. */
export function formatEventTimes(event: Event, departureOffsetMin: number = 0): string {
  const meetingTime = formatTimeInZone(event.startsAt, event.timeZone);
  const departureTime = formatTimeInZone(event.departsAt, event.timeZone, departureOffsetMin);
  return appendZoneLabel(
    joinDetails(`Meet ${meetingTime}`, departureTime !== meetingTime && `Leave ${departureTime}`),
    event,
  );
}

/** "Today", "Tomorrow", "In 2 days", "Under way", "Finished" or "Cancelled". */
export function formatEventCountdown(event: EventSummary, nowMs: number): string {
  if (event.isCancelled) return 'Cancelled';
  if (hasEventEnded(event, nowMs)) return 'Finished';
  if (Date.parse(event.startsAt) <= nowMs) return 'Under way';
  const today = convertToZone(nowMs, event.timeZone).format(DATE_FORMAT);
  const dayCount = dayjs.utc(formatEventStart(event, DATE_FORMAT)).diff(dayjs.utc(today), 'day');
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
}
