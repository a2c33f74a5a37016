import dayjs from 'dayjs';
import type { RouteLine } from '@/domain/apiTypes';
import { listCars } from '@/services/api/cars';
import { getRoute, listOwnRoutes } from '@/services/api/routes';
import { uploadSimulatedSession } from '../simulatedSession';
import type { Community, DriverKey, SeedDriver } from './community';

/** The age in days of each of a driver's sessions. The newcomer has none. */
const sessionAgesByDriver: Partial<Record<DriverKey, number[]>> = {
  alex: [0, 2, 6, 9, 13, 20, 27, 34, 41],
  priya: [0, 1, 3, 7, 10, 14, 21, 28, 35, 42],
  tom: [0, 4, 13, 27],
  mia: [0, 2, 6, 20],
  kai: [1, 3, 14],
  sofia: [0, 7, 21],
  jonas: [2, 13],
  elena: [0, 6],
  marc: [1, 20],
  nadia: [3, 27],
  oliver: [6],
  chloe: [1],
  ken: [13],
};

// The seed's duration is proportional to the distance driven, so only the shortest routes are used.
const DRIVEN_ROUTE_COUNT = 4;

const titles = [
  'Clearing my head',
  undefined,
  'Scouting for the club',
  undefined,
  'Roof down at last',
  'The long way home',
  undefined,
];

async function loadRouteLines({ api }: SeedDriver): Promise<RouteLine[]> {
  const { items } = await listOwnRoutes(api);
  return Promise.all(items.map(async ({ id }) => (await getRoute(api, id)).line));
}

function chooseStartMs(ageDays: number, line: RouteLine, variantIndex: number): number {
  if (ageDays === 0)
    return dayjs()
      .subtract(2 * line.durationMin, 'minute')
      .valueOf();
  const day = dayjs().subtract(ageDays, 'day').startOf('day');
  return day.add(8 * 60 + ((variantIndex * 167) % 600), 'minute').valueOf();
}

async function seedDriver(
  { api, user }: SeedDriver,
  driverIndex: number,
  ages: number[],
  lines: RouteLine[],
): Promise<void> {
  const cars = await listCars(api, user.id);
  for (const [sessionIndex, ageDays] of ages.entries()) {
    const variantIndex = driverIndex + sessionIndex;
    const line = lines[variantIndex % lines.length];
    await uploadSimulatedSession(api, {
      line,
      title: titles[variantIndex % titles.length],
      carId: cars.at(sessionIndex % 3 === 2 ? -1 : 0)?.id,
      startedAtMs: chooseStartMs(ageDays, line, variantIndex),
      cruiseSpeedKmh: 68 + 4 * (variantIndex % 5),
    });
  }
}

/** Needs the seeded garages and routes. */
export async function seedDriveSessions({ drivers }: Community): Promise<void> {
  const allLines = (await Promise.all(Object.values(drivers).map(loadRouteLines))).flat();
  const lines = allLines.sort((first, second) => first.distanceKm - second.distanceKm).slice(0, DRIVEN_ROUTE_COUNT);
  await Promise.all(
    Object.entries(sessionAgesByDriver).map(([key, ages], index) =>
      seedDriver(drivers[key as DriverKey], index, ages, lines),
    ),
  );
}
