import './browser.css';
import { toLatLon } from '@/domain/geometry';
import { createAppServices, type AppServices } from '@/services/appServices';
import { openSqliteConnection } from '@/services/device/sqlite';
import { FakeMotionSensor } from '@/testing/fakes/fakeMotion';
import { FakeReminderScheduler } from '@/testing/fakes/fakeReminders';
import { FakeSpeechSynthesizer } from '@/testing/fakes/fakeSpeech';
import { FakeTilePackStore } from '@/testing/fakes/fakeTilePacks';
import { developmentApiUrl } from '../apiUrl';
import { fakeBilling } from '../fakeBilling';
import { buildAccountActions } from '../menuActions';
import { fetchRegion } from '../region';
import {
  BrowserDateTimePicker,
  browserFilePicker,
  browserPhotoPicker,
  BrowserShareSheet,
  browserTokenStorage,
  openBrowserSocket,
} from './browserAdapters';
import { mountDevelopmentMenu } from './developmentMenu';
import { buildLocationActions } from './locationActions';
import { getVisibleMap, MapLibreRenderer } from './map/MapLibreRenderer';
import { PhoneSafeAreaProvider } from './PhoneSafeAreaProvider';
import { SimulatedLocationProvider } from './simulatedLocation';

const fakes = {
  billing: fakeBilling,
  location: new SimulatedLocationProvider(),
  motion: new FakeMotionSensor(),
  reminders: new FakeReminderScheduler(),
  shareSheet: new BrowserShareSheet(),
  speech: new FakeSpeechSynthesizer(),
  tilePacks: new FakeTilePackStore(),
};

declare global {
  interface Window {
    /** Lets the console and the browser tests control the stand-ins. */
    camberDev: typeof fakes & { services: AppServices; getVisibleMap: typeof getVisibleMap };
  }
}

export async function createBrowserServices(): Promise<AppServices> {
  const apiBaseUrl = localStorage.getItem('camber.dev.apiBaseUrl') ?? developmentApiUrl;
  // The app must also start while the server is unreachable.
  const region = await fetchRegion(apiBaseUrl).catch(() => null);
  if (region) fakes.location.parkAt(toLatLon(region.towns[0]));

  const services = createAppServices({
    ...fakes,
    apiBaseUrl,
    filePicker: browserFilePicker,
    photoPicker: browserPhotoPicker,
    tokenStorage: browserTokenStorage,
    openSocket: openBrowserSocket,
    openSqlConnection: openSqliteConnection,
    DateTimePicker: BrowserDateTimePicker,
    MapRenderer: MapLibreRenderer,
    SafeAreaProvider: PhoneSafeAreaProvider,
  });
  fakes.location.connectStream((fixes) => services.locationStream.dispatchFixes(fixes));
  setInterval(() => (navigator.onLine ? fakes.tilePacks.advanceDownloads(0.05) : fakes.tilePacks.failDownloads()), 250);
  mountDevelopmentMenu([...buildAccountActions(services), ...buildLocationActions(services, fakes.location)]);
  window.camberDev = { ...fakes, services, getVisibleMap };
  return services;
}
