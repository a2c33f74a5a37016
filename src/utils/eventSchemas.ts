import { boolean, mixed, number, object, string } from 'yup';
import type { Coordinate, RouteLine, StopKind } from '@/domain/apiTypes';
import { eventErrorMessages } from './errorMessages/event';
import { parseDeparture, parseInZone } from './eventTime';

const MAX_CAR_LIMIT = 500;
export const MAX_STOP_NAME_LENGTH = 60;

/** id is null for the copy that the event already holds. */
export type RouteValue = Pick<RouteLine, 'name' | 'distanceKm' | 'durationMin'> & { id: string | null };

const tooLongMessage = ({ max }: { max: number }): string => `Use at most ${max} characters.`;

export const eventSchema = object({
  title: string().trim().required('Give the event a title.').max(80, tooLongMessage),
  description: string().trim().defined().max(2000, tooLongMessage),
  coverUrl: string().nullable().defined(),
  meetingPoint: mixed<Coordinate>()
    .nullable()
    .defined()
    .test('required', 'Choose where to meet.', (value) => value !== null),
  meetingPointName: string().trim().defined().max(100, tooLongMessage),
  timeZone: string().required(),
  date: string().required(),
  meetingTime: string()
    .required()
    .test('future', 'That time has already passed.', (time, { parent, options }) => {
      const startsAt = parseInZone(parent.date, time, parent.timeZone);
      // An event that is under way can still be edited.
      return startsAt.valueOf() > Date.now() || startsAt.isSame(options.context?.currentStartsAt ?? 0, 'minute');
    }),
  departureTime: string()
    .required()
    .test(
      'order',
      eventErrorMessages.invalid_departure_time,
      (_time, { parent }) =>
        !parseDeparture(parent).isBefore(parseInZone(parent.date, parent.meetingTime, parent.timeZone)),
    ),
  route: mixed<RouteValue>().nullable().defined(),
  groupId: string().nullable().defined(),
  isListed: boolean().required(),
  carLimit: string()
    .trim()
    .defined()
    .test(
      'range',
      `Enter a number from 1 to ${MAX_CAR_LIMIT}, or leave it empty.`,
      (text) => text === '' || (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_CAR_LIMIT),
    ),
});

export const stopSchema = object({
  kind: string<StopKind>().required(),
  name: string().trim().defined().max(MAX_STOP_NAME_LENGTH, tooLongMessage),
  routeProgressM: number().required(),
  durationMin: number().required(),
});
