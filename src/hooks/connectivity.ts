import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Reports connectivity and app state to TanStack Query's managers, which services also subscribe to. */
export function useConnectivityMonitor(): void {
  useEffect(() => {
    // Null means unknown, which counts as online.
    const removeNetworkListener = addNetworkListener(({ isConnected, isInternetReachable }) =>
      onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
    );
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  }, []);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
