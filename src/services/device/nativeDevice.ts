import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { unavailableBilling } from './billing';
import { NativeDateTimePicker } from './dateTimePicker';
import type { Device } from './device';
import { nativeFilePicker } from './filePicker';
import { nativeLocationProvider } from './location';
import { configureMapbox } from './map/mapboxConfiguration';
import { MapboxRenderer } from './map/MapboxRenderer';
import { createNativeMotionSensor } from './motion';
import { nativePhotoPicker } from './photoPicker';
import { createNativeReminderScheduler } from './reminders';
import { nativeShareSheet } from './shareSheet';
import { openNativeSocket } from './socket';
import { nativeSpeechSynthesizer } from './speech';
import { openSqliteConnection } from './sqlite';
import { mapboxTilePackStore } from './tilePacks';
import { secureTokenStorage } from './tokenStorage';

export function createNativeDevice(apiUrl: string): Device {
  const apiBaseUrl = apiUrl.replace(/\/+$/, '');
  configureMapbox();
  // By default iOS probes a Google host.
  configureNetInfo({
    reachabilityUrl: `${apiBaseUrl}/healthz`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return {
    apiBaseUrl,
    billing: unavailableBilling,
    filePicker: nativeFilePicker,
    location: nativeLocationProvider,
    motion: createNativeMotionSensor(),
    photoPicker: nativePhotoPicker,
    reminders: createNativeReminderScheduler(),
    shareSheet: nativeShareSheet,
    speech: nativeSpeechSynthesizer,
    tilePacks: mapboxTilePackStore,
    tokenStorage: secureTokenStorage,
    openSocket: openNativeSocket,
    openSqlConnection: openSqliteConnection,
    DateTimePicker: NativeDateTimePicker,
    MapRenderer: MapboxRenderer,
    SafeAreaProvider,
  };
}
