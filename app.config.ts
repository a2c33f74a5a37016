import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const appIdentifier = process.env.APP_IDENTIFIER ?? 'app.camber.mobile';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Universal links need HTTPS. Without it, the server's pages open the app through its scheme.
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).host] : [];
const linkPathPrefixes = ['/g/', '/e/', '/u/', '/c/'];

const backgroundLocationText =
  'Camber keeps recording your drive, and sharing it with a live drive you joined, while your phone is locked.';

// The path is absolute because dev/app.config.js extends this file from another project root.
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

const config: ExpoConfig = {
  name: 'Camber',
  slug: 'camber',
  scheme: 'camber',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: appIdentifier,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    // Spoken prompts continue while the phone is locked.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: appIdentifier,
    // The local database holds location history.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: getAssetPath('adaptive-icon.png'), backgroundColor: '#1687F8' },
    // expo-task-manager schedules persisted jobs without declaring this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.ACTIVITY_RECOGNITION', 'android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkPathPrefixes.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    '@rnmapbox/maps',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Camber shows where you are on the map, records your drives and shares your position in live drives you join.',
        locationAlwaysAndWhenInUsePermission: backgroundLocationText,
        locationAlwaysPermission: backgroundLocationText,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: 'Camber measures cornering G while you record a drive.' }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Camber uses the photos you choose for your profile, cars, groups and events.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: '#0E67C7' }],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('logo.png'),
        imageWidth: 112,
        backgroundColor: '#F5F8FC',
        dark: { backgroundColor: '#0B1220' },
      },
    ],
    'expo-sqlite',
    'expo-font',
    'expo-image',
    'expo-sharing',
    '@react-native-community/datetimepicker',
  ],
};

// expo-notifications adds the push entitlement, but Camber schedules only local notifications.
export default withEntitlementsPlist(config, (modConfig) => {
  delete modConfig.modResults['aps-environment'];
  return modConfig;
});
