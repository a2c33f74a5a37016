import type { LatLon } from '@/domain/geometry';
import { getEvent, saveRsvp } from '@/services/api/events';
import { createRoute } from '@/services/api/routes';
import type { TestAccount } from '@/testing/testAccount';
import { createTestEvent } from '@/testing/testEvent';
import type { AppPage } from './appPage';

export const SHARING_BANNER = 'Sharing your location with this drive';

/** Creates an event without a group that meets now at the start of geometry, and that attendees are going to. */
export async function createDriveEvent(organizer: TestAccount, attendees: TestAccount[], geometry: readonly LatLon[]) {
  const route = await createRoute(organizer.api, { name: 'Two passes', geometry: [...geometry] });
  const [lat, lon] = geometry[0];
  const startsAt = new Date().toISOString();
  const { id } = await createTestEvent(organizer, {
    title: 'Two Passes Breakfast Run',
    lat,
    lon,
    routeId: route.id,
    startsAt,
  });
  for (const { api } of attendees) await saveRsvp(api, id, { phoneNumber: '+44 7700 900123' });
  return getEvent(organizer.api, id);
}

export async function listVehicleLabels(app: AppPage) {
  return (await app.getMapFeatures('vehicles')).map(
    ({ properties }) => `${properties?.title}: ${properties?.subtitle}`,
  );
}
