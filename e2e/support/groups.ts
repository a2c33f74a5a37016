import dayjs from 'dayjs';
import type { EventInput } from '@/domain/apiTypes';
import type { LatLon } from '@/domain/geometry';
import { createEvent } from '@/services/api/events';
import { createTestAccount, type TestAccount } from '@/testing/testAccount';
import { uploadSimulatedSession } from '../../dev/simulatedSession';
import type { AppPage } from './appPage';

const KM_PER_LATITUDE_DEGREE = 111.1;

export function createTestAccounts(...displayNames: string[]) {
  return Promise.all(displayNames.map((displayName) => createTestAccount(displayName)));
}

/** Creates an event of groupId that starts in dayCount days. */
export function createGroupEvent(
  { api }: TestAccount,
  groupId: string,
  title: string,
  dayCount = 7,
  input?: Partial<EventInput>,
) {
  const startsAt = dayjs().add(dayCount, 'day').hour(9).startOf('hour').toISOString();
  const meetingPoint = { lat: 42.556, lon: 1.533, meetingPointName: 'Ordino', timeZone: 'Europe/Andorra' };
  return createEvent(api, { groupId, title, startsAt, ...meetingPoint, ...input });
}

/** Earns XP with a drive due north that has just ended. */
export function uploadStraightSession({ api }: TestAccount, distanceKm: number) {
  const geometry: LatLon[] = [
    [42, 1.5],
    [42 + distanceKm / KM_PER_LATITUDE_DEGREE, 1.5],
  ];
  const startedAtMs = dayjs()
    .subtract(distanceKm + 1, 'minute')
    .valueOf();
  return uploadSimulatedSession(api, { line: { geometry }, startedAtMs, cruiseSpeedKmh: 90 });
}

/** Presses the backdrop near its top, because a tall sheet covers its centre. */
export function closeSheet(app: AppPage) {
  return app.getButton('Close').click({ position: { x: 8, y: 60 } });
}
