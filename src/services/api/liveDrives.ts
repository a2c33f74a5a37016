import type {
  LiveDrive,
  LiveDriveInput,
  LiveDriveLeaveInput,
  LiveDrivePage,
  LiveDriveSummary,
} from '@/domain/apiTypes';
import type { ApiClient } from './client';

export function buildLiveSocketUrl(apiBaseUrl: string): string {
  return `${apiBaseUrl.replace(/^http/, 'ws')}/live`;
}

export async function startLiveDrive(api: ApiClient, input: LiveDriveInput): Promise<LiveDrive> {
  return (await api.post<LiveDrive>('/live-drives', input)).data;
}

export async function listLiveDrives(api: ApiClient, filter: LiveDriveInput): Promise<LiveDrivePage> {
  return (await api.get<LiveDrivePage>('/live-drives', { params: filter })).data;
}

export async function getLiveDrive(api: ApiClient, liveDriveId: string): Promise<LiveDrive> {
  return (await api.get<LiveDrive>(`/live-drives/${liveDriveId}`)).data;
}

export async function endLiveDrive(api: ApiClient, liveDriveId: string): Promise<void> {
  await api.post(`/live-drives/${liveDriveId}/end`);
}

export async function leaveLiveDrive(api: ApiClient, liveDriveId: string, input: LiveDriveLeaveInput): Promise<void> {
  await api.post(`/live-drives/${liveDriveId}/leave`, input);
}

export async function admitParticipant(api: ApiClient, liveDriveId: string, userId: string): Promise<void> {
  await api.post(`/live-drives/${liveDriveId}/participants/${userId}/admit`);
}

export async function removeParticipant(api: ApiClient, liveDriveId: string, userId: string): Promise<void> {
  await api.delete(`/live-drives/${liveDriveId}/participants/${userId}`);
}

export async function getLiveDriveSummary(api: ApiClient, eventId: string): Promise<LiveDriveSummary> {
  return (await api.get<LiveDriveSummary>(`/events/${eventId}/live-drive-summary`)).data;
}
