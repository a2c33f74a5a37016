import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from './api/client';
import { createQueryClient } from './api/queryClient';
import { AuthService } from './auth/authService';
import type { Device } from './device/device';
import { LocationStream } from './location/locationStream';
import { LocalDatabase } from './storage/localDatabase';

/** What the feature services are built from. */
export interface CoreServices {
  device: Device;
  api: ApiClient;
  auth: AuthService;
  queryClient: QueryClient;
  database: LocalDatabase;
  locationStream: LocationStream;
}

export function createCoreServices(device: Device): CoreServices {
  const auth = new AuthService(device.apiBaseUrl, device.tokenStorage);
  return {
    device,
    api: auth.api,
    auth,
    queryClient: createQueryClient(),
    database: new LocalDatabase(device.openSqlConnection),
    locationStream: new LocationStream(device.location),
  };
}
