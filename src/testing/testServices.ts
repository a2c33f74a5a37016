import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';
import { createElement, Fragment } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createAppServices, type AppServices } from '@/services/appServices';
import { unavailableBilling } from '@/services/device/billing';
import type { Device } from '@/services/device/device';
import type { MapRendererProps } from '@/services/device/map/mapRenderer';
import { openNativeSocket } from '@/services/device/socket';
import type { SqlConnection } from '@/services/device/sqlite';
import { FakeLocationProvider } from './fakes/fakeLocation';
import { FakeMotionSensor } from './fakes/fakeMotion';
import { FakeReminderScheduler } from './fakes/fakeReminders';
import { FakeShareSheet } from './fakes/fakeShareSheet';
import { FakeSpeechSynthesizer } from './fakes/fakeSpeech';
import { FakeTilePackStore } from './fakes/fakeTilePacks';
import { openMemorySqlConnection } from './memorySqlConnection';
import { getTestApiUrl, type TestAccount } from './testAccount';

/** Exposes its props on the element with testID "mapRenderer". */
function FakeMapRenderer(props: MapRendererProps) {
  const markers = props.markers.map(({ id, content }) => createElement(Fragment, { key: id }, content));
  return createElement(View, { testID: 'mapRenderer', ...props }, markers);
}

/** A phone whose storage outlives the services built on it, so that building them again simulates a restart. */
export function createFakeDevice() {
  let token: string | null = null;
  let connection: Promise<SqlConnection> | undefined;
  const fakes = {
    location: new FakeLocationProvider(),
    motion: new FakeMotionSensor(),
    reminders: new FakeReminderScheduler(),
    shareSheet: new FakeShareSheet(),
    speech: new FakeSpeechSynthesizer(),
    tilePacks: new FakeTilePackStore(),
  };
  const device: Device & typeof fakes = {
    ...fakes,
    apiBaseUrl: getTestApiUrl(),
    billing: unavailableBilling,
    filePicker: { pickFile: async () => null },
    photoPicker: { pickPhoto: async () => null },
    tokenStorage: {
      readToken: async () => token,
      writeToken: async (newToken) => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
    openSocket: openNativeSocket,
    openSqlConnection: () => (connection ??= openMemorySqlConnection()),
    DateTimePicker: (props) => createElement(View, { testID: 'dateTimePicker', ...props }),
    MapRenderer: FakeMapRenderer,
    SafeAreaProvider,
  };
  return device;
}

const startedServices: AppServices[] = [];

/** Launches the app's services on device, and signs account in if one is given. They are signed out after the test. */
export async function startServices(device: Device, account?: TestAccount): Promise<AppServices> {
  const services = createAppServices(device);
  startedServices.push(services);
  await services.ready;
  if (account) await services.auth.signIn({ token: account.token, user: account.user });
  return services;
}

afterEach(async () => {
  cleanup();
  for (const services of startedServices.splice(0)) {
    await services.auth.signOut('unauthorized');
    services.queryClient.clear();
  }
  await AsyncStorage.clear();
});
