import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';
import { LOCATION_TASK_NAME, nativeLocationProvider } from './location';

jest.mock('expo-location');
const location = jest.mocked(Location);

async function enterForeground() {
  AppState.currentState = 'active';
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
  await new Promise((resolve) => setTimeout(resolve));
}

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

describe('a task that was restored in the background', () => {
  beforeEach(async () => {
    AppState.currentState = 'background';
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await nativeLocationProvider.startUpdates();
  });

  it('is not restarted from the background', () => {
    expect(location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('is restarted when the app is opened', async () => {
    await enterForeground();

    expect(location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  it('is not restarted after it was stopped', async () => {
    await nativeLocationProvider.stopUpdates();

    await enterForeground();

    expect(location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe('with the permission granted and location switched off', () => {
  beforeEach(() => {
    location.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: true,
    } as Location.LocationPermissionResponse);
    location.hasServicesEnabledAsync.mockResolvedValue(false);
    location.enableNetworkProviderAsync.mockRejectedValue(new Error('unsatisfied device settings'));
  });

  it('reports a request as denied', async () => {
    expect(await nativeLocationProvider.requestPermission()).toBe('denied');
  });

  it('offers to switch it on only on Android', async () => {
    await nativeLocationProvider.requestPermission();

    expect(location.enableNetworkProviderAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

it('watches the position without a system dialog', () => {
  location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });

  nativeLocationProvider.watchPosition(jest.fn());

  expect(location.watchPositionAsync.mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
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
