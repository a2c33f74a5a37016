import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createAppServices } from '@/services/appServices';
import { cachedFileCleaner } from '@/services/device/cachedFiles';
import { registerLocationTask } from '@/services/device/locationTask';
import { createNativeDevice } from '@/services/device/nativeDevice';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services = createAppServices(createNativeDevice(apiBaseUrl));
services.auth.addServices(cachedFileCleaner);
registerLocationTask(services);
registerRootComponent(() => createElement(App, { services }));
