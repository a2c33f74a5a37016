import type { RoutePatch } from '@/domain/apiTypes';
import type { LatLon } from '@/domain/geometry';
import { generateRoutes, saveRouteCandidate, updateRoute } from '@/services/api/routes';
import { getTestApiUrl, type TestAccount } from '@/testing/testAccount';
import { fetchRegion } from '../../dev/region';
import type { AppPage } from './appPage';

/** Generates and saves a loop from one of the region's towns, which uses one generation. */
export async function saveGeneratedRoute({ api }: TestAccount, patch: RoutePatch = {}, townIndex = 0) {
  const { lat, lon } = (await fetchRegion(getTestApiUrl())).towns[townIndex];
  const { candidates } = await generateRoutes(api, { mode: 'loop', start: { lat, lon }, targetDistanceKm: 50 });
  return updateRoute(api, (await saveRouteCandidate(api, candidates[0].id)).id, patch);
}

export function buildGpxTrack(name: string, line: LatLon[]) {
  const points = line.map(([lat, lon]) => `<trkpt lat="${lat}" lon="${lon}"/>`).join('');
  return `<gpx><trk><name>${name}</name><trkseg>${points}</trkseg></trk></gpx>`;
}

export async function importGpx(app: AppPage, content: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Import GPX');
  await (
    await fileChooser
  ).setFiles({ name: 'route.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(content) });
}

export function setLocationPermission(app: AppPage, permission: 'denied' | 'undetermined') {
  return app.page.evaluate((value) => {
    window.camberDev.location.permission = value;
    return window.camberDev.services.queryClient.invalidateQueries({ queryKey: ['location'] });
  }, permission);
}

export async function pressMapAt({ page }: AppPage, position: LatLon) {
  const { x, y } = await page.evaluate(([lat, lon]) => window.camberDev.getVisibleMap()!.project([lon, lat]), position);
  await page.mouse.click(x, y);
}

export async function chooseSearchResult(app: AppPage, name: string) {
  await app.page.getByRole('searchbox').fill(name);
  await app.page
    .getByRole('button', { name: new RegExp(`^${name} (Town|Village)`) })
    .first()
    .click();
}
