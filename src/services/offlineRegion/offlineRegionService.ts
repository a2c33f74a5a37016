import type { UserScopedService } from '../auth/userScopedService';
import type { CoreServices } from '../coreServices';

export type OfflineRegionService = UserScopedService;

export function createOfflineRegionService(_core: CoreServices): OfflineRegionService {
  return { activate: () => Promise.resolve(), deactivate: () => Promise.resolve() };
}
