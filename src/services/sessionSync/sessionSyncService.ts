import type { UserScopedService } from '../auth/userScopedService';
import type { CoreServices } from '../coreServices';

export type SessionSyncService = UserScopedService;

export function createSessionSyncService(_core: CoreServices): SessionSyncService {
  return { activate: () => Promise.resolve(), deactivate: () => Promise.resolve() };
}
