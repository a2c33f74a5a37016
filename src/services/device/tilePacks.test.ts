import { offlineManager } from '@rnmapbox/maps';
import { mapboxTilePackStore } from './tilePacks';

jest.mock('@rnmapbox/maps', () => ({
  offlineManager: {
    getPack: jest.fn(),
    createPack: jest.fn(),
    deletePack: jest.fn(),
    subscribe: jest.fn(),
    unsubscribe: jest.fn(),
  },
}));
const manager = jest.mocked(offlineManager);

const completeStatus = { completedResourceCount: 4, requiredResourceCount: 4, completedResourceSize: 2_000_000 };

function emitStatuses(...statuses: object[]) {
  return async (_target: unknown, listener: Parameters<typeof offlineManager.subscribe>[1]) =>
    statuses.forEach((status) => listener({} as never, status as never));
}

function downloadPack(onProgress = jest.fn()) {
  return mapboxTilePackStore.downloadPack('id', [1.4, 42.4, 1.8, 42.7], onProgress);
}

beforeEach(() => {
  jest.resetAllMocks();
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
});

it('creates a pack with north-east first and both zooms', async () => {
  manager.createPack.mockImplementation(emitStatuses(completeStatus));

  await downloadPack();

  expect(manager.createPack.mock.calls[0][0]).toMatchObject({
    bounds: [
      [1.8, 42.7],
      [1.4, 42.4],
    ],
    minZoom: 0,
    maxZoom: 14,
  });
});

it('ignores a report of 0 of 0 resources', async () => {
  const onProgress = jest.fn();
  manager.createPack.mockImplementation(
    emitStatuses({ completedResourceCount: 0, requiredResourceCount: 0 }, completeStatus),
  );

  await downloadPack(onProgress);

  expect(onProgress.mock.calls).toEqual([[{ progressFraction: 1, sizeMB: 2 }]]);
});

it('resumes an existing pack instead of creating a duplicate', async () => {
  const resume = jest.fn();
  manager.getPack.mockResolvedValue({
    resume,
    status: async () => ({ ...completeStatus, completedResourceCount: 1 }),
  } as never);
  manager.subscribe.mockImplementation(emitStatuses(completeStatus));

  await downloadPack();

  expect(resume).toHaveBeenCalled();
  expect(manager.createPack).not.toHaveBeenCalled();
});

it('completes a resumed pack that has nothing left to download', async () => {
  const onProgress = jest.fn();
  manager.getPack.mockResolvedValue({ resume: jest.fn(), status: async () => completeStatus } as never);

  await downloadPack(onProgress);

  expect(onProgress.mock.calls).toEqual([[{ progressFraction: 1, sizeMB: 2 }]]);
});

it('creates no region for a pack that is deleted before its download starts', async () => {
  manager.createPack.mockImplementation(emitStatuses(completeStatus));

  await Promise.all([downloadPack(), mapboxTilePackStore.deletePack('id')]);

  expect(manager.createPack).not.toHaveBeenCalled();
});

it('rejects with a download error', async () => {
  manager.createPack.mockImplementation(async (_options, _onProgress, onError) =>
    onError?.({} as never, { name: 'id', message: 'network error' }),
  );

  await expect(downloadPack()).rejects.toThrow('network error');
});

it('deletes a pack that cannot be paused', async () => {
  manager.getPack.mockResolvedValue({ pause: () => Promise.reject(new Error('already cancelled')) } as never);

  await mapboxTilePackStore.deletePack('id');

  expect(manager.deletePack.mock.calls).toEqual([['id-light'], ['id-dark']]);
});
