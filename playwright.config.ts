import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const METRO_PORT = 8081;

function findChromium(): string {
  const searchPaths = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = searchPaths.flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'tests', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
  use: {
    baseURL: `http://localhost:${METRO_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Andorra',
    actionTimeout: 20_000,
    // Without a GPU, compositing in software is much faster than on an emulated one.
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--disable-gpu-compositing', '--disable-gpu-rasterization'],
    },
  },
  webServer: {
    command: 'npm run dev:metro -- --localhost',
    port: METRO_PORT,
    reuseExistingServer: true,
    timeout: 180_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
