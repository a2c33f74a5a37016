import { waitFor } from '@testing-library/react-native';
import type { BoundingBox } from '@/domain/geometry';
import { useOfflineRegionsStore } from '@/store/offlineRegions.store';
import { FakeTilePackStore } from '@/testing/fakes/fakeTilePacks';
import { openMemorySqlConnection } from '@/testing/memorySqlConnection';
import { LocalDatabase } from '../storage/localDatabase';
import { OfflineRegionService } from './offlineRegionService';

const bbox: BoundingBox = [1.4, 42.4, 1.8, 42.7];

async function launchService(database = new LocalDatabase(openMemorySqlConnection), userId = 'alex') {
  const tilePacks = new FakeTilePackStore();
  const service = new OfflineRegionService(database, tilePacks);
  await service.activate(userId);
  return { service, tilePacks, database };
}

async function startDownload() {
  const fixture = await launchService();
  await fixture.service.addRegion('Andorra', bbox);
  await waitFor(() => expect(fixture.tilePacks.downloads.size).toBe(1));
  return fixture;
}

function getRegions() {
  return useOfflineRegionsStore.getState().regions;
}

it('marks a completed download as ready', async () => {
  const { tilePacks } = await startDownload();

  tilePacks.advanceDownloads(1);

  await waitFor(() => expect(getRegions()).toMatchObject([{ state: 'ready' }]));
});

it('resumes an unfinished download after a restart', async () => {
  const { database } = await startDownload();

  const { tilePacks } = await launchService(database);

  await waitFor(() => expect(tilePacks.downloads.size).toBe(1));
});

it('fails without downloading when the estimate exceeds the free space', async () => {
  const { service, tilePacks } = await launchService();
  tilePacks.freeSpaceMB = 60;

  await service.addRegion('Andorra', bbox);

  expect(getRegions()).toMatchObject([{ state: 'failed', failure: 'notEnoughStorage' }]);
});

it('attributes a download error on a full disk to storage', async () => {
  const { tilePacks } = await startDownload();

  tilePacks.freeSpaceMB = 1;
  tilePacks.failDownloads();

  await waitFor(() => expect(getRegions()).toMatchObject([{ failure: 'notEnoughStorage' }]));
});

it('cancels a download that outgrows the free size limit', async () => {
  const { tilePacks } = await startDownload();
  tilePacks.downloads.get(getRegions()[0].id)!.totalSizeMB = 300;

  tilePacks.advanceDownloads(0.7);

  expect(getRegions()).toMatchObject([{ failure: 'sizeLimit' }]);
  expect(tilePacks.downloads.size).toBe(0);
});

it('hides a region from another account', async () => {
  const { database } = await startDownload();

  await launchService(database, 'tom');

  expect(getRegions()).toEqual([]);
});

it('deletes the packs of a deleted account', async () => {
  const { service, tilePacks } = await startDownload();

  await service.deactivate('alex', 'accountDeleted');

  expect(tilePacks.downloads.size).toBe(0);
});
