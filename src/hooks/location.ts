import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { LatLon } from '@/domain/geometry';
import { transientQueryOptions } from '@/services/api/queryClient';
import type { LocationPermission } from '@/services/device/location';
import { requestConfirmation } from '@/services/feedback';
import { useServices } from './useServices';

const PERMISSION_KEY = ['location', 'permission'] as const;

interface LocationAccess {
  /** Undefined until it has been read. It is read again when the app returns from Settings. */
  permission: LocationPermission | undefined;
  /** Asks for precise location, and offers Settings if it is refused. purpose completes "Camber needs … to". */
  ensureAccess: (purpose: string) => Promise<boolean>;
}

export function useLocationAccess(): LocationAccess {
  const { device, queryClient } = useServices();
  const { data: permission } = useQuery({
    ...transientQueryOptions,
    queryKey: PERMISSION_KEY,
    queryFn: () => device.location.getPermission(),
    staleTime: 0,
  });

  async function ensureAccess(purpose: string): Promise<boolean> {
    const answer = await device.location.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, answer);
    if (answer === 'granted') return true;
    const shouldOpenSettings = await requestConfirmation({
      title: answer === 'approximate' ? 'Turn on precise location' : 'Turn on location',
      message: `Camber needs your precise location to ${purpose}. You can allow it in Settings.`,
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await device.location.openSettings();
    return false;
  }

  return { permission, ensureAccess };
}

/** Follows the phone's position while the screen is focused. It never asks for permission. */
export function useUserPosition(): LatLon | null {
  const { device } = useServices();
  const { permission } = useLocationAccess();
  const [position, setPosition] = useState<LatLon | null>(null);
  const isPermitted = permission === 'granted' || permission === 'approximate';

  useFocusEffect(
    useCallback(() => (isPermitted ? device.location.watchPosition(setPosition) : undefined), [device, isPermitted]),
  );

  return isPermitted ? position : null;
}
