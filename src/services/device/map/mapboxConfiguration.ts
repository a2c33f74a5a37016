import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { ColorScheme } from '@/theme/colors';
import { logError } from '@/utils/logError';
import { waitUntilForeground } from '../appState';

export const mapboxStyleUrls: Record<ColorScheme, string> = {
  light: 'mapbox://styles/mapbox/outdoors-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

/** The Android SDK throws when a map is created without a token. */
export function hasMapboxToken(): boolean {
  return Boolean(process.env.EXPO_PUBLIC_MAPBOX_TOKEN);
}

export function configureMapbox(): void {
  const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!token) return;
  Promise.resolve(setAccessToken(token))
    // On Android setTelemetryEnabled creates a map view, which a headless launch has no use for.
    .then(waitUntilForeground)
    .then(() => setTelemetryEnabled(false))
    .catch(logError('configure Mapbox'));
}
