import type {
  Route,
  RouteGeneration,
  RouteGenerationInput,
  RouteGenerationQuota,
  RouteInput,
  RouteOrder,
  RoutePage,
  RoutePatch,
} from '@/domain/apiTypes';
import type { LatLon } from '@/domain/geometry';
import type { PickedFile } from '../device/filePicker';
import { ApiError, type ApiClient } from './client';

const MAX_GPX_BYTES = 20 * 1024 * 1024;
// On Android the timeout covers the whole upload.
const UPLOAD_TIMEOUT_MS = 120_000;

export async function listOwnRoutes(api: ApiClient, cursor?: string): Promise<RoutePage> {
  return (await api.get<RoutePage>('/routes', { params: { cursor } })).data;
}

export async function listCommunityRoutes(
  api: ApiClient,
  order: RouteOrder,
  origin: LatLon | null,
  cursor?: string,
): Promise<RoutePage> {
  const params = { order, lat: origin?.[0], lon: origin?.[1], cursor };
  return (await api.get<RoutePage>('/routes/community', { params })).data;
}

export async function getRoute(api: ApiClient, routeId: string): Promise<Route> {
  return (await api.get<Route>(`/routes/${routeId}`)).data;
}

export async function createRoute(api: ApiClient, input: RouteInput): Promise<Route> {
  return (await api.post<Route>('/routes', input, { timeout: UPLOAD_TIMEOUT_MS })).data;
}

export async function importRoute(api: ApiClient, file: PickedFile): Promise<Route> {
  // The picker offers every file, and a video must not be read into memory.
  if (file.sizeBytes > MAX_GPX_BYTES) {
    throw new ApiError({ code: 'gpx_too_large', message: `sizeBytes ${file.sizeBytes} exceeds ${MAX_GPX_BYTES}` }, 413);
  }
  const options = {
    params: { fileName: file.name },
    headers: { 'Content-Type': 'application/gpx+xml' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
  return (await api.post<Route>('/routes/import', await file.readBytes(), options)).data;
}

export async function copyRoute(api: ApiClient, routeId: string): Promise<Route> {
  return (await api.post<Route>(`/routes/${routeId}/copy`)).data;
}

export async function updateRoute(api: ApiClient, routeId: string, patch: RoutePatch): Promise<Route> {
  return (await api.patch<Route>(`/routes/${routeId}`, patch)).data;
}

export async function deleteRoute(api: ApiClient, routeId: string): Promise<void> {
  await api.delete(`/routes/${routeId}`);
}

export async function generateRoutes(api: ApiClient, input: RouteGenerationInput): Promise<RouteGeneration> {
  return (await api.post<RouteGeneration>('/routes/generate', input)).data;
}

export async function getRouteGenerationQuota(api: ApiClient): Promise<RouteGenerationQuota> {
  return (await api.get<RouteGenerationQuota>('/routes/quota')).data;
}

export async function saveRouteCandidate(api: ApiClient, candidateId: string): Promise<Route> {
  return (await api.post<Route>(`/route-candidates/${candidateId}/save`)).data;
}
