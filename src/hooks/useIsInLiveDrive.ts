import { useLiveDriveStore } from '@/store/liveDrive.store';

export function useIsInLiveDrive(): boolean {
  return useLiveDriveStore(({ participation }) => participation !== null);
}
