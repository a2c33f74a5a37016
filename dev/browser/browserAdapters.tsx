import dayjs from 'dayjs';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';
import type { FilePicker } from '@/services/device/filePicker';
import { pickPhotoFile, type PhotoPicker } from '@/services/device/photoPicker';
import type { SharedFile } from '@/services/device/shareSheet';
import type { Socket } from '@/services/device/socket';
import type { TokenStorage } from '@/services/device/tokenStorage';
import { showSuccessToast } from '@/services/feedback';
import { FakeShareSheet } from '@/testing/fakes/fakeShareSheet';

const TOKEN_KEY = 'camber.dev.authToken';

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const photo = await pickPhotoFile();
    return photo && (await fetch(photo.uri)).blob();
  },
};

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    return file ? { name: file.name, sizeBytes: file.size, readBytes: () => file.arrayBuffer() } : null;
  },
};

/** Copies links to the clipboard and downloads files. */
export class BrowserShareSheet extends FakeShareSheet {
  override async shareLink(text: string, url: string): Promise<void> {
    await super.shareLink(text, url);
    if (await setStringAsync(url)) showSuccessToast('Link copied');
  }

  override async shareFile(file: SharedFile): Promise<void> {
    await super.shareFile(file);
    const href = URL.createObjectURL(new Blob([file.content], { type: file.mimeType }));
    Object.assign(document.createElement('a'), { href, download: file.fileName }).click();
  }
}

/** A browser cannot set handshake headers, so the development server reads the token from the subprotocols. */
export function openBrowserSocket(url: string, token: string): Socket {
  return new WebSocket(url, ['bearer', token]);
}

export function BrowserDateTimePicker({ mode, label, value, onChange }: DateTimePickerProps): ReactNode {
  const parts = { date: dayjs(value).format('YYYY-MM-DD'), time: dayjs(value).format('HH:mm') };

  function handleChange(text: string): void {
    const { date, time }: typeof parts = { ...parts, [mode]: text };
    if (text !== '') onChange(new Date(`${date}T${time}`));
  }

  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={parts[mode]}
      onChange={(event) => handleChange(event.target.value)}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
