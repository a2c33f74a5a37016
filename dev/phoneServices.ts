import { registerDevMenuItems } from 'expo-dev-client';
import { createAppServices, type AppServices } from '@/services/appServices';
import { cachedFileCleaner } from '@/services/device/cachedFiles';
import { createNativeDevice } from '@/services/device/nativeDevice';
import { developmentApiUrl } from './apiUrl';
import { fakeBilling } from './fakeBilling';
import { buildAccountActions } from './menuActions';

export function createPhoneServices(): AppServices {
  const services = createAppServices({ ...createNativeDevice(developmentApiUrl), billing: fakeBilling });
  services.auth.addServices(cachedFileCleaner);
  void registerDevMenuItems(buildAccountActions(services).map(({ name, run }) => ({ name, callback: run })));
  return services;
}
