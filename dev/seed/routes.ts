import { hasErrorStatus } from '@/services/api/client';
import { generateRoutes, saveRouteCandidate, updateRoute } from '@/services/api/routes';
import { purchaseFakePro } from '../fakeReceipt';
import type { Community, DriverKey } from './community';

interface SeedRoute {
  owner: DriverKey;
  townIndex: number;
  targetDistanceKm: number;
  isPublic: boolean;
}

// A free owner has three generations a week. Each owner's last entry becomes their newest route.
const routes: SeedRoute[] = [
  { owner: 'tom', townIndex: 1, targetDistanceKm: 60, isPublic: true },
  { owner: 'tom', townIndex: 4, targetDistanceKm: 40, isPublic: true },
  { owner: 'mia', townIndex: 2, targetDistanceKm: 80, isPublic: true },
  { owner: 'mia', townIndex: 6, targetDistanceKm: 45, isPublic: true },
  { owner: 'kai', townIndex: 3, targetDistanceKm: 50, isPublic: true },
  { owner: 'elena', townIndex: 8, targetDistanceKm: 90, isPublic: true },
  { owner: 'priya', townIndex: 5, targetDistanceKm: 70, isPublic: true },
  { owner: 'priya', townIndex: 0, targetDistanceKm: 60, isPublic: false },
  { owner: 'alex', townIndex: 0, targetDistanceKm: 45, isPublic: true },
];

async function seedRoute(
  { drivers, region }: Community,
  { owner, townIndex, targetDistanceKm, isPublic }: SeedRoute,
): Promise<void> {
  const { api } = drivers[owner];
  const { lat, lon } = region.towns[townIndex % region.towns.length];
  const { candidates } = await generateRoutes(api, { mode: 'loop', start: { lat, lon }, targetDistanceKm });
  const { id } = await saveRouteCandidate(api, candidates[0].id);
  await updateRoute(api, id, { isPublic, isStartPublic: true, isEndPublic: true });
}

export async function seedRoutes(community: Community): Promise<void> {
  await purchaseFakePro(community.drivers.priya);
  for (const route of routes) {
    await seedRoute(community, route).catch((error: unknown) => {
      // Not every town of a real region has a loop of every length.
      if (!hasErrorStatus(error, 422)) throw error;
    });
  }
}
