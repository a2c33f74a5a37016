import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LatLon } from '@/domain/geometry';
import { fixedColors } from '@/theme/colors';
import { logError } from '@/utils/logError';
import { isInForeground, waitUntilForeground } from './appState';

export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'undetermined';

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  /** Resolves with 'denied' also while location is switched off for the whole phone. */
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

let areUpdatesRequested = false;

function convertPermission({
  granted,
  canAskAgain,
  android,
  ios,
}: Location.LocationPermissionResponse): LocationPermission {
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

/** Android keeps a permission granted while location is switched off, and can offer to switch it on. */
async function ensureServicesEnabled(): Promise<boolean> {
  if (await Location.hasServicesEnabledAsync()) return true;
  // The call rejects if the user declines.
  if (Platform.OS === 'android') await Promise.allSettled([Location.enableNetworkProviderAsync()]);
  return Location.hasServicesEnabledAsync();
}

/** A task that Android restored in the background has no foreground service until it is registered again. */
async function restartTaskInForeground(): Promise<void> {
  await waitUntilForeground();
  if (areUpdatesRequested) await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, taskOptions);
}

export const nativeLocationProvider: LocationProvider = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  async requestPermission() {
    const permission = convertPermission(await Location.requestForegroundPermissionsAsync());
    return permission === 'granted' && !(await ensureServicesEnabled()) ? 'denied' : permission;
  },

  async canRequestBackgroundPermission() {
    return (await Location.getBackgroundPermissionsAsync()).status === Location.PermissionStatus.UNDETERMINED;
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
    // On Android 11 and later the request opens Settings.
    await waitUntilForeground();
  },

  watchPosition(listener) {
    // By default Android asks to switch location on each time that a map is shown.
    const options = { accuracy: Location.Accuracy.High, distanceInterval: 10, mayShowUserSettingsDialog: false };
    const subscription = Location.watchPositionAsync(options, ({ coords }) =>
      listener([coords.latitude, coords.longitude]),
    ).catch(logError('watch position'));
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },

  async startUpdates() {
    areUpdatesRequested = true;
    if (!isInForeground() && (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))) {
      restartTaskInForeground().catch(logError('restart location task'));
      return;
    }
    // Android cannot start the foreground service from the background.
    await waitUntilForeground();
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, taskOptions);
  },

  async stopUpdates() {
    areUpdatesRequested = false;
    // Stopping an unregistered task throws.
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },
};
