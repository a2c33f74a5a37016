import { offlineManager } from '@rnmapbox/maps';
import { Paths } from 'expo-file-system';
import type { BoundingBox } from '@/domain/geometry';
import type { ColorScheme } from '@/theme/colors';
import { hasMapboxToken, mapboxStyleUrls } from './map/mapboxConfiguration';

export interface TilePackProgress {
  progressFraction: number;
  sizeMB: number;
}

export interface TilePackStore {
  /** Starts or resumes a download, and resolves when it is complete. After deletePack it may never settle. */
  downloadPack(packId: string, bbox: BoundingBox, onProgress: (progress: TilePackProgress) => void): Promise<void>;
  /** Also cancels the pack's download. */
  deletePack(packId: string): Promise<void>;
  getFreeSpaceMB(): number;
}

const BYTES_PER_MB = 1_000_000;
// Both zooms are required: omitting one crashes iOS.
const zoomRange = { minZoom: 0, maxZoom: 14 };
const colorSchemes = ['light', 'dark'] as const;

type OfflinePack = NonNullable<Awaited<ReturnType<typeof offlineManager.getPack>>>;
type PackStatus = Awaited<ReturnType<OfflinePack['status']>>;

interface PackListeners {
  handleStatus: (pack: unknown, status: PackStatus) => void;
  handleError: (pack: unknown, error: { message: string }) => void;
}

const deletedPackIds = new Set<string>();

function buildRegionName(packId: string, scheme: ColorScheme): string {
  return `${packId}-${scheme}`;
}

function createRegion(name: string, styleURL: string, bbox: BoundingBox, listeners: PackListeners): Promise<void> {
  const [west, south, east, north] = bbox;
  const northEast = [east, north];
  const southWest = [west, south];
  return offlineManager.createPack(
    { name, styleURL, bounds: [northEast, southWest], ...zoomRange },
    listeners.handleStatus,
    listeners.handleError,
  );
}

async function resumeRegion(name: string, pack: OfflinePack, listeners: PackListeners): Promise<void> {
  // status discards the handle with which a download is cancelled, so it must precede resume.
  const status = await pack.status();
  await offlineManager.subscribe(name, listeners.handleStatus, listeners.handleError);
  await pack.resume();
  // Mapbox reports completion only after some progress, which a region that is already complete may not make.
  listeners.handleStatus(pack, status);
}

async function downloadRegion(
  packId: string,
  scheme: ColorScheme,
  bbox: BoundingBox,
  onProgress?: (progress: TilePackProgress) => void,
): Promise<void> {
  const name = buildRegionName(packId, scheme);
  const existingPack = await offlineManager.getPack(name);
  if (deletedPackIds.has(packId)) return;
  await new Promise<void>((resolve, reject) => {
    const listeners: PackListeners = {
      handleStatus(_pack, { completedResourceCount, requiredResourceCount, completedResourceSize }) {
        // Mapbox reports 0 of 0 resources as complete.
        if (!requiredResourceCount) return;
        onProgress?.({
          progressFraction: completedResourceCount / requiredResourceCount,
          sizeMB: completedResourceSize / BYTES_PER_MB,
        });
        if (completedResourceCount >= requiredResourceCount) resolve();
      },
      handleError: (_pack, { message }) => reject(new Error(`download pack ${name}: ${message}`)),
    };
    if (existingPack) resumeRegion(name, existingPack, listeners).catch(reject);
    else createRegion(name, mapboxStyleUrls[scheme], bbox, listeners).catch(reject);
  }).finally(() => offlineManager.unsubscribe(name));
}

async function deleteRegion(name: string): Promise<void> {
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
    deletedPackIds.delete(packId);
    await downloadRegion(packId, 'light', bbox, onProgress);
    await downloadRegion(packId, 'dark', bbox);
  },
  async deletePack(packId) {
    if (!hasMapboxToken()) return;
    deletedPackIds.add(packId);
    for (const scheme of colorSchemes) await deleteRegion(buildRegionName(packId, scheme));
  },
  getFreeSpaceMB: () => Paths.availableDiskSpace / BYTES_PER_MB,
};
