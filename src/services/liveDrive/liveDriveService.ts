import type { UserScopedService } from '../auth/userScopedService';
import type { CoreServices } from '../coreServices';
import type { GuidanceService } from '../guidance/guidanceService';
import type { RecorderService } from '../recorder/recorderService';

export type LiveDriveService = UserScopedService;

export function createLiveDriveService(
  _core: CoreServices,
  _recorder: RecorderService,
  _guidance: GuidanceService,
): LiveDriveService {
  return { activate: () => Promise.resolve(), deactivate: () => Promise.resolve() };
}
