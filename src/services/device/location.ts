import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { LatLon } from '@/domain/geometry';
import { fixedColors } from '@/theme/colors';
import { logError } from '@/utils/logError';
import { isInForeground, waitUntilForeground } from './appState';

export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'undetermined';

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Whether the system would still ask for "always" access. */
  canRequestBackgroundPermission(): Promise<boolean>;
  /** Resolves once the app is in the foreground again. Updates work whatever the answer. */
  requestBackgroundPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Reports the position for a visible map until the returned function is called. Drives use the task instead. */
  watchPosition(listener: (position: LatLon) => void): () => void;
  /** Starts the background task, whose fixes arrive at LocationStream.dispatchFixes. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}

export const LOCATION_TASK_NAME = 'camber-location';

const taskOptions: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // The native default is true, although the documented one is false.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Drive in progress',
    notificationBody: 'Camber is using your location.',
    notificationColor: fixedColors.routeBlue,
  },
};

function convertPermission({
  granted,
  canAskAgain,
  android,
  ios,
}: Location.LocationPermissionResponse): LocationPermission {
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

export const nativeLocationProvider: LocationProvider = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  async canRequestBackgroundPermission() {
    return (await Location.getBackgroundPermissionsAsync()).status === Location.PermissionStatus.UNDETERMINED;
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
    // On Android 11 and later the request opens Settings.
    await waitUntilForeground();
  },

  watchPosition(listener) {
    const options = { accuracy: Location.Accuracy.High, distanceInterval: 10 };
    const subscription = Location.watchPositionAsync(options, ({ coords }) =>
      listener([coords.latitude, coords.longitude]),
    ).catch(logError('watch position'));
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },

  async startUpdates() {
    // Android cannot start the foreground service from the background. After a headless launch it already runs.
    if (!isInForeground() && (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))) return;
    await waitUntilForeground();
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, taskOptions);
  },

  async stopUpdates() {
    // Stopping an unregistered task throws.
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },
};
