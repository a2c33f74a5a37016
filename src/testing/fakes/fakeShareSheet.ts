import type { SharedFile, ShareSheet } from '@/services/device/shareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedUrls: string[] = [];
  readonly sharedFiles: SharedFile[] = [];

  async shareLink(_text: string, url: string): Promise<void> {
    this.sharedUrls.push(url);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
