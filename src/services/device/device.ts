import type { ComponentType, PropsWithChildren } from 'react';
import type { BillingService } from './billing';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FilePicker } from './filePicker';
import type { LocationProvider } from './location';
import type { MapRendererProps } from './map/mapRenderer';
import type { MotionSensor } from './motion';
import type { PhotoPicker } from './photoPicker';
import type { ReminderScheduler } from './reminders';
import type { ShareSheet } from './shareSheet';
import type { SocketFactory } from './socket';
import type { SpeechSynthesizer } from './speech';
import type { SqlConnection } from './sqlite';
import type { TilePackStore } from './tilePacks';
import type { TokenStorage } from './tokenStorage';

/** Everything that an entry point hands to the app. */
export interface Device {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  billing: BillingService;
  filePicker: FilePicker;
  location: LocationProvider;
  motion: MotionSensor;
  photoPicker: PhotoPicker;
  reminders: ReminderScheduler;
  shareSheet: ShareSheet;
  speech: SpeechSynthesizer;
  tilePacks: TilePackStore;
  tokenStorage: TokenStorage;
  openSocket: SocketFactory;
  openSqlConnection: () => Promise<SqlConnection>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapRenderer: ComponentType<MapRendererProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
