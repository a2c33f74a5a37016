import type { UserScopedService } from '../auth/userScopedService';
import type { CoreServices } from '../coreServices';

export type EventSyncService = UserScopedService;

export function createEventSyncService(_core: CoreServices): EventSyncService {
  return { activate: () => Promise.resolve(), deactivate: () => Promise.resolve() };
}
