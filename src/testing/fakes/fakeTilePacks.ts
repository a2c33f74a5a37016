import type { BoundingBox } from '@/domain/geometry';
import { estimateRegionSizeMB } from '@/domain/offlineRegion';
import type { TilePackProgress, TilePackStore } from '@/services/device/tilePacks';

interface FakeDownload {
  totalSizeMB: number;
  progressFraction: number;
  onProgress: (progress: TilePackProgress) => void;
  resolve: () => void;
  reject: (error: Error) => void;
}

/** Its downloads progress only through advanceDownloads. */
export class FakeTilePackStore implements TilePackStore {
  freeSpaceMB = 20_000;
  readonly downloads = new Map<string, FakeDownload>();

  downloadPack(packId: string, bbox: BoundingBox, onProgress: FakeDownload['onProgress']): Promise<void> {
    return new Promise((resolve, reject) => {
      this.downloads.set(packId, {
        totalSizeMB: estimateRegionSizeMB(bbox),
        progressFraction: 0,
        onProgress,
        resolve,
        reject,
      });
    });
  }

  async deletePack(packId: string): Promise<void> {
    this.downloads.delete(packId);
  }

  getFreeSpaceMB(): number {
    return this.freeSpaceMB;
  }

  advanceDownloads(fraction: number): void {
    for (const download of this.downloads.values()) {
      if (download.progressFraction === 1) continue;
      download.progressFraction = Math.min(1, download.progressFraction + fraction);
      download.onProgress({
        progressFraction: download.progressFraction,
        sizeMB: download.progressFraction * download.totalSizeMB,
      });
      if (download.progressFraction === 1) download.resolve();
    }
  }

  failDownloads(): void {
    for (const download of this.downloads.values()) download.reject(new Error('fake download failed'));
    this.downloads.clear();
  }
}
