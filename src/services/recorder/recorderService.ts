import type { UserScopedService } from '../auth/userScopedService';
import type { CoreServices } from '../coreServices';
import type { SessionSyncService } from '../sessionSync/sessionSyncService';

export type RecorderService = UserScopedService;

export function createRecorderService(_core: CoreServices, _sessionSync: SessionSyncService): RecorderService {
  return { activate: () => Promise.resolve(), deactivate: () => Promise.resolve() };
}
