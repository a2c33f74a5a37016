import type { AxiosRequestConfig } from 'axios';
import type {
  DriveSession,
  DriveSessionPage,
  DriveSessionPatch,
  DriveSessionUpload,
  MonthTotal,
  MonthTotalList,
  Sample,
  SampleList,
} from '@/domain/apiTypes';
import type { DriveLogFilter } from '@/domain/driveLog';
import type { ApiClient } from './client';

export type RequestOptions = Pick<AxiosRequestConfig, 'headers' | 'signal'>;

// On Android a timeout covers the whole transfer. These allow for about 15 KB/s.
const TRANSFER_TIMEOUT_MS = 60_000;
const UPLOAD_TIMEOUT_MS_PER_SAMPLE = 10;

export async function listDriveSessions(
  api: ApiClient,
  filter: DriveLogFilter = {},
  cursor?: string,
): Promise<DriveSessionPage> {
  return (await api.get<DriveSessionPage>('/sessions', { params: { ...filter, cursor } })).data;
}

export async function listMonthTotals(api: ApiClient, carId: string | undefined): Promise<MonthTotal[]> {
  return (await api.get<MonthTotalList>('/session-months', { params: { carId } })).data.items;
}

export async function getDriveSession(api: ApiClient, sessionId: string): Promise<DriveSession> {
  return (await api.get<DriveSession>(`/sessions/${sessionId}`)).data;
}

export async function listSamples(api: ApiClient, sessionId: string): Promise<Sample[]> {
  return (await api.get<SampleList>(`/sessions/${sessionId}/samples`, { timeout: TRANSFER_TIMEOUT_MS })).data.items;
}

export async function uploadDriveSession(
  api: ApiClient,
  { id, title, carId, routeId, maxSpeedKmh, avgSpeedKmh, elevationGainM }: DriveSession,
  samples: Sample[],
  options?: RequestOptions,
): Promise<DriveSession> {
  const upload: DriveSessionUpload = { title, carId, routeId, maxSpeedKmh, avgSpeedKmh, elevationGainM, samples };
  const timeout = TRANSFER_TIMEOUT_MS + samples.length * UPLOAD_TIMEOUT_MS_PER_SAMPLE;
  return (await api.put<DriveSession>(`/sessions/${id}`, upload, { ...options, timeout })).data;
}

export async function updateDriveSession(
  api: ApiClient,
  sessionId: string,
  patch: DriveSessionPatch,
  options?: RequestOptions,
): Promise<DriveSession> {
  return (await api.patch<DriveSession>(`/sessions/${sessionId}`, patch, options)).data;
}

export async function deleteDriveSession(api: ApiClient, sessionId: string, options?: RequestOptions): Promise<void> {
  await api.delete(`/sessions/${sessionId}`, options);
}

export async function exportGpx(api: ApiClient, resource: 'sessions' | 'routes', id: string): Promise<string> {
  return (await api.get<string>(`/${resource}/${id}/gpx`, { timeout: TRANSFER_TIMEOUT_MS })).data;
}
