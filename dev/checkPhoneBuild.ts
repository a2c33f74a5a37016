import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Exports the production entry for both platforms, and checks the bundles and the declared permissions.

const MAX_BUNDLE_BYTES = 8_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|src\/testing)\/|maplibre/;
const REQUIRED_SOURCES = ['/src/services/device/map/MapboxRenderer.tsx', '/src/services/device/locationTask.ts'];
const REQUIRED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE_LOCATION',
  'RECEIVE_BOOT_COMPLETED',
];
const FORBIDDEN_ANDROID_PERMISSIONS = ['ACTIVITY_RECOGNITION', 'SYSTEM_ALERT_WINDOW', 'CAMERA', 'RECORD_AUDIO'];

interface NativeConfiguration {
  ios: { infoPlist: Record<string, string | string[]>; entitlements: Record<string, unknown> };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

function runExpo(...commandArguments: string[]): string {
  return execFileSync('npx', ['expo', ...commandArguments], { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

function checkBundle(platform: string): void {
  const directory = path.join('dist/_expo/static/js', platform);
  const [bundleName] = readdirSync(directory).filter((fileName) => fileName.endsWith('.hbc'));
  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} sources`);

  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  for (const source of REQUIRED_SOURCES) assert.ok(sources.includes(source), `${platform} bundle lacks ${source}`);
  assert.ok(size <= MAX_BUNDLE_BYTES, `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

function checkIosConfiguration({ infoPlist, entitlements }: NativeConfiguration['ios']): void {
  assert.ok(infoPlist.UIBackgroundModes.includes('location'), 'UIBackgroundModes lacks location');
  assert.equal(entitlements['aps-environment'], undefined, 'the push entitlement is declared');
  for (const [key, text] of Object.entries(infoPlist)) {
    if (key.endsWith('UsageDescription'))
      assert.doesNotMatch(String(text), /PRODUCT_NAME/, `${key} has a default text`);
  }
}

function checkAndroidPermissions({ manifest }: NativeConfiguration['android']): void {
  const permissions = manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  for (const name of REQUIRED_ANDROID_PERMISSIONS) assert.ok(permissions.includes(name), `${name} is not declared`);
  for (const name of FORBIDDEN_ANDROID_PERMISSIONS) assert.ok(!permissions.includes(name), `${name} is declared`);
}

process.env.EXPO_PUBLIC_API_URL ??= 'https://camber.example';
const { _internal } = JSON.parse(runExpo('config', '--type', 'introspect', '--json')) as {
  _internal: { modResults: NativeConfiguration };
};
checkIosConfiguration(_internal.modResults.ios);
checkAndroidPermissions(_internal.modResults.android);
runExpo('export', '--platform', 'ios', '--platform', 'android', '--source-maps');
['ios', 'android'].forEach(checkBundle);
