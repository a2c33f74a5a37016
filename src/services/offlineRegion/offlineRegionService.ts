import { randomUUID } from 'expo-crypto';
import type { BoundingBox } from '@/domain/geometry';
import { estimateRegionSizeMB, getOfflineQuota, type OfflineRegion } from '@/domain/offlineRegion';
import { useAccountStore } from '@/store/account.store';
import { useOfflineRegionsStore } from '@/store/offlineRegions.store';
import { logError } from '@/utils/logError';
import type { SignOutReason, UserScopedService } from '../auth/userScopedService';
import type { TilePackProgress, TilePackStore } from '../device/tilePacks';
import type { LocalDatabase } from '../storage/localDatabase';

const migrations = ['CREATE TABLE offline_regions (id TEXT PRIMARY KEY, user_id TEXT NOT NULL, content TEXT NOT NULL)'];

// A download must leave room for the recorder.
const RESERVED_SPACE_MB = 50;

/** Downloads the user's offline regions, and resumes unfinished ones at launch. */
export class OfflineRegionService implements UserScopedService {
  private userId: string | null = null;

  constructor(
    private readonly database: LocalDatabase,
    private readonly tilePacks: TilePackStore,
  ) {}

  async activate(userId: string): Promise<void> {
    this.userId = userId;
    await this.database.migrate('offlineRegions', migrations);
    const rows = await this.database.readRows<{ content: string }>(
      'SELECT content FROM offline_regions WHERE user_id = ? ORDER BY rowid',
      [userId],
    );
    const regions = rows.map((row) => JSON.parse(row.content) as OfflineRegion);
    useOfflineRegionsStore.setState({ regions });
    for (const region of regions) if (region.state === 'downloading') this.startDownload(region);
  }

  async deactivate(_userId: string, reason: SignOutReason): Promise<void> {
    if (reason === 'accountDeleted') {
      for (const { id } of getRegions()) await this.deleteRegion(id);
    }
    this.userId = null;
    useOfflineRegionsStore.setState({ regions: [] });
  }

  async addRegion(name: string, bbox: BoundingBox): Promise<void> {
    const region: OfflineRegion = {
      id: randomUUID(),
      name,
      bbox,
      sizeMB: 0,
      progressFraction: 0,
      state: 'downloading',
    };
    await this.database.runStatement('INSERT INTO offline_regions VALUES (?, ?, ?)', [
      region.id,
      this.userId,
      JSON.stringify(region),
    ]);
    useOfflineRegionsStore.setState({ regions: [...getRegions(), region] });
    this.startDownload(region);
  }

  /** Also retries a failed region. */
  startDownload(region: OfflineRegion): void {
    this.downloadRegion(region).catch(logError('store offline region'));
  }

  /** Also cancels the region's download. */
  async deleteRegion(regionId: string): Promise<void> {
    await this.tilePacks.deletePack(regionId);
    await this.database.runStatement('DELETE FROM offline_regions WHERE id = ?', [regionId]);
    useOfflineRegionsStore.setState({ regions: getRegions().filter(({ id }) => id !== regionId) });
  }

  private async downloadRegion({ id, bbox, sizeMB }: OfflineRegion): Promise<void> {
    if (!this.hasFreeSpace(Math.max(0, estimateRegionSizeMB(bbox) - sizeMB))) {
      return this.saveChanges(id, { state: 'failed', failure: 'notEnoughStorage' });
    }
    await this.saveChanges(id, { state: 'downloading', failure: undefined });
    try {
      await this.tilePacks.downloadPack(id, bbox, (progress) => this.handleProgress(id, progress));
    } catch {
      // Mapbox has no error code for a full disk.
      return this.saveChanges(id, { state: 'failed', failure: this.hasFreeSpace(0) ? 'download' : 'notEnoughStorage' });
    }
    if (findRegion(id)?.state === 'downloading') await this.saveChanges(id, { state: 'ready' });
  }

  private handleProgress(regionId: string, progress: TilePackProgress): void {
    const { maxRegionSizeMB } = getOfflineQuota(useAccountStore.getState().user?.isPro ?? false);
    if (findRegion(regionId)?.state !== 'downloading') return;
    if (progress.sizeMB <= maxRegionSizeMB) return applyChanges(regionId, progress);
    // The estimate was too low.
    Promise.all([
      this.saveChanges(regionId, { state: 'failed', failure: 'sizeLimit', sizeMB: 0, progressFraction: 0 }),
      this.tilePacks.deletePack(regionId),
    ]).catch(logError('cancel oversized offline region'));
  }

  private hasFreeSpace(sizeMB: number): boolean {
    return this.tilePacks.getFreeSpaceMB() >= sizeMB + RESERVED_SPACE_MB;
  }

  private async saveChanges(regionId: string, changes: Partial<OfflineRegion>): Promise<void> {
    applyChanges(regionId, changes);
    const region = findRegion(regionId);
    if (region)
      await this.database.runStatement('UPDATE offline_regions SET content = ? WHERE id = ?', [
        JSON.stringify(region),
        regionId,
      ]);
  }
}

function getRegions(): OfflineRegion[] {
  return useOfflineRegionsStore.getState().regions;
}

function findRegion(regionId: string): OfflineRegion | undefined {
  return getRegions().find(({ id }) => id === regionId);
}

function applyChanges(regionId: string, changes: Partial<OfflineRegion>): void {
  useOfflineRegionsStore.setState({
    regions: getRegions().map((region) => (region.id === regionId ? { ...region, ...changes } : region)),
  });
}
