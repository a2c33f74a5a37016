import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useLiveDriveStore } from '@/store/liveDrive.store';

/** Whether the current screen is that of the user's own live drive. It works outside the navigator, as banners need. */
export function useIsOwnDriveOpen(): boolean {
  const container = useContext(NavigationContainerRefContext);
  const liveDriveId = useLiveDriveStore(({ participation }) => participation?.drive.id);
  return useSyncExternalStore(
    useCallback((listener) => container?.addListener('state', listener) ?? (() => undefined), [container]),
    () => {
      const route = container?.isReady() ? container.getCurrentRoute() : undefined;
      const params: { liveDriveId?: string } | undefined = route?.name === 'LiveDrive' ? route.params : undefined;
      return params !== undefined && params.liveDriveId === liveDriveId;
    },
  );
}
