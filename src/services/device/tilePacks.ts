import { offlineManager } from '@rnmapbox/maps';
import { Paths } from 'expo-file-system';
import type { BoundingBox } from '@/domain/geometry';
import { hasMapboxToken, mapboxStyleUrls } from './map/mapboxConfiguration';

export interface TilePackProgress {
  progressFraction: number;
  sizeMB: number;
}

export interface TilePackStore {
  /** Starts or resumes a download, and resolves when it is complete. It never settles after deletePack. */
  downloadPack(packId: string, bbox: BoundingBox, onProgress: (progress: TilePackProgress) => void): Promise<void>;
  /** Also cancels the pack's download. */
  deletePack(packId: string): Promise<void>;
  getFreeSpaceMB(): number;
}

const BYTES_PER_MB = 1_000_000;
// Both zooms are required: omitting one crashes iOS.
const zoomRange = { minZoom: 0, maxZoom: 14 };
const colorSchemes = ['light', 'dark'] as const;

type ProgressListener = Parameters<typeof offlineManager.subscribe>[1];

async function downloadStyle(
  name: string,
  styleURL: string,
  bbox: BoundingBox,
  onProgress?: (progress: TilePackProgress) => void,
): Promise<void> {
  const existingPack = await offlineManager.getPack(name);
  await new Promise<void>((resolve, reject) => {
    const handleProgress: ProgressListener = (
      _pack,
      { completedResourceCount, requiredResourceCount, completedResourceSize },
    ) => {
      // Mapbox reports 0 of 0 resources as complete.
      if (!requiredResourceCount) return;
      onProgress?.({
        progressFraction: completedResourceCount / requiredResourceCount,
        sizeMB: completedResourceSize / BYTES_PER_MB,
      });
      if (completedResourceCount >= requiredResourceCount) resolve();
    };
    const handleError = (_pack: unknown, { message }: { message: string }): void =>
      reject(new Error(`download pack ${name}: ${message}`));

    if (existingPack) {
      offlineManager
        .subscribe(name, handleProgress, handleError)
        .then(() => existingPack.resume())
        .catch(reject);
      return;
    }
    const [west, south, east, north] = bbox;
    offlineManager
      .createPack(
        {
          name,
          styleURL,
          bounds: [
            [east, north],
            [west, south],
          ],
          ...zoomRange,
        },
        handleProgress,
        handleError,
      )
      .catch(reject);
  }).finally(() => offlineManager.unsubscribe(name));
}

async function deleteStyle(name: string): Promise<void> {
  offlineManager.unsubscribe(name);
  const pack = await offlineManager.getPack(name);
  // pause rejects when the pack is not downloading.
  await Promise.allSettled([pack?.pause()]);
  await offlineManager.deletePack(name);
}

/** A pack is two Mapbox regions, one per theme. They share their vector tiles, so the dark one adds little. */
export const mapboxTilePackStore: TilePackStore = {
  async downloadPack(packId, bbox, onProgress) {
    if (!hasMapboxToken()) throw new Error('EXPO_PUBLIC_MAPBOX_TOKEN is not set');
    await downloadStyle(`${packId}-light`, mapboxStyleUrls.light, bbox, onProgress);
    await downloadStyle(`${packId}-dark`, mapboxStyleUrls.dark, bbox);
  },
  async deletePack(packId) {
    if (!hasMapboxToken()) return;
    for (const scheme of colorSchemes) await deleteStyle(`${packId}-${scheme}`);
  },
  getFreeSpaceMB: () => Paths.availableDiskSpace / BYTES_PER_MB,
};
