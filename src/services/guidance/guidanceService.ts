import type { UserScopedService } from '../auth/userScopedService';
import type { CoreServices } from '../coreServices';
import type { RecorderService } from '../recorder/recorderService';

export type GuidanceService = UserScopedService;

export function createGuidanceService(_core: CoreServices, _recorder: RecorderService): GuidanceService {
  return { activate: () => Promise.resolve(), deactivate: () => Promise.resolve() };
}
