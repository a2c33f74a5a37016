import type { Media } from '@/domain/apiTypes';
import type { PickedPhoto } from '../device/photoPicker';
import type { ApiClient } from './client';

// On Android the timeout covers the whole upload.
const UPLOAD_TIMEOUT_MS = 120_000;

export async function uploadPhoto(api: ApiClient, photo: PickedPhoto): Promise<Media> {
  const form = new FormData();
  // React Native's FormData takes {uri, name, type} where the DOM's takes a Blob.
  form.append('file', photo as Blob);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await api.post<Media>('/media', form, { headers, timeout: UPLOAD_TIMEOUT_MS })).data;
}
