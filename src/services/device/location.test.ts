import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { LOCATION_TASK_NAME, nativeLocationProvider } from './location';

jest.mock('expo-location');
const location = jest.mocked(Location);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

it('starts 1 Hz updates that continue in the background and never pause', async () => {
  await nativeLocationProvider.startUpdates();

  expect(location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    LOCATION_TASK_NAME,
    expect.objectContaining({
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.any(Object),
    }),
  );
});

it('does not restart a running task from the background', async () => {
  AppState.currentState = 'background';
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await nativeLocationProvider.startUpdates();

  expect(location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('does not stop an unregistered task', async () => {
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await nativeLocationProvider.stopUpdates();

  expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it.each([
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission response %j as %s', async (response, expected) => {
  location.getForegroundPermissionsAsync.mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await nativeLocationProvider.getPermission()).toBe(expected);
});
