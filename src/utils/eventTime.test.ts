import type { EventSummary } from '@/domain/apiTypes';
import {
  appendZoneLabel,
  findTimeZoneAt,
  formatEventCountdown,
  formatTimeInZone,
  parseDeparture,
  parseInZone,
  shiftDepartureTime,
} from './eventTime';
import { getDeviceTimeZone } from './time';

const timeZone = 'Europe/Andorra';
const schedule = { date: '2027-05-15', meetingTime: '23:30', departureTime: '00:15', timeZone };

describe.each([
  ['2027-03-27', '2027-03-27T07:30:00.000Z'],
  ['2027-03-28', '2027-03-28T06:30:00.000Z'],
])('around the clock change, 8:30 on %s', (date, instant) => {
  it('is parsed with the offset of that date', () => {
    expect(parseInZone(date, '08:30', timeZone).toISOString()).toBe(instant);
  });

  it('is shown in the event’s zone', () => {
    expect(formatTimeInZone(instant, timeZone)).toBe('8:30');
  });
});

it('labels a time only if the phone’s clock differs', () => {
  const startsAt = '2027-05-15T06:30:00Z';

  expect(appendZoneLabel('8:30', { startsAt, timeZone: getDeviceTimeZone() })).toBe('8:30');
  expect(appendZoneLabel('8:30', { startsAt, timeZone: 'Australia/Lord_Howe' })).toBe('8:30 (Lord Howe time)');
});

it.each([
  ['in Andorra', { lat: 42.55, lon: 1.58 }, timeZone],
  ['at sea', { lat: 40, lon: -40 }, getDeviceTimeZone()],
])('finds the time zone for a point %s', (_location, coordinate, expected) => {
  expect(findTimeZoneAt(coordinate)).toBe(expected);
});

it('puts a departure shortly after midnight on the next day', () => {
  expect(parseDeparture(schedule).toISOString()).toBe('2027-05-15T22:15:00.000Z');
});

it('keeps the delay of the departure when the meeting time moves', () => {
  expect(shiftDepartureTime(schedule, '08:00')).toBe('08:45');
});

it.each([
  ['2027-05-13T21:59:00Z', 'In 2 days'],
  ['2027-05-13T22:00:00Z', 'Tomorrow'],
  ['2027-05-15T05:00:00Z', 'Today'],
  ['2027-05-15T07:00:00Z', 'Under way'],
  ['2027-05-15T10:00:00Z', 'Finished'],
])('counts calendar days of the event’s zone at %s: %s', (now, expected) => {
  const event = { startsAt: '2027-05-15T06:30:00Z', endsAt: '2027-05-15T10:00:00Z', timeZone } as EventSummary;

  expect(formatEventCountdown(event, Date.parse(now))).toBe(expected);
});
