import { usePreferencesStore } from '@/store/preferences.store';
import { logError } from '@/utils/logError';
import { createCoreServices, type CoreServices } from './coreServices';
import type { Device } from './device/device';
import { createEventSyncService, type EventSyncService } from './eventSync/eventSyncService';
import { GuidanceService } from './guidance/guidanceService';
import { createLiveDriveService, type LiveDriveService } from './liveDrive/liveDriveService';
import { OfflineRegionService } from './offlineRegion/offlineRegionService';
import { RecorderService } from './recorder/recorderService';
import { SessionSyncService } from './sessionSync/sessionSyncService';
import { createQueryCachePersistence } from './storage/queryCachePersistence';

export interface AppServices extends CoreServices {
  eventSync: EventSyncService;
  sessionSync: SessionSyncService;
  recorder: RecorderService;
  guidance: GuidanceService;
  liveDrive: LiveDriveService;
  offlineRegions: OfflineRegionService;
  /** Resolves when the stored state has been restored. */
  ready: Promise<void>;
}

/** Builds the services outside React, so that they also work on a headless launch by the location task. */
export function createAppServices(device: Device): AppServices {
  const core = createCoreServices(device);
  const eventSync = createEventSyncService(core);
  const sessionSync = new SessionSyncService(core);
  const recorder = new RecorderService(core, sessionSync);
  const guidance = new GuidanceService(core, recorder);
  const liveDrive = createLiveDriveService(core, recorder, guidance, eventSync);
  const offlineRegions = new OfflineRegionService(core.database, device.tilePacks);
  const queryCache = createQueryCachePersistence(core.queryClient, core.database);
  core.auth.addServices(queryCache, eventSync, sessionSync, recorder, guidance, liveDrive, offlineRegions);

  const ready = restoreState(core).catch(logError('restore state'));
  return { ...core, eventSync, sessionSync, recorder, guidance, liveDrive, offlineRegions, ready };
}

async function restoreState({ auth, locationStream }: CoreServices): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
  await auth.restore();
  // The task's registration outlives the process, and does not prove that fixes are being delivered.
  locationStream.synchronize().catch(logError('synchronize location updates'));
}
