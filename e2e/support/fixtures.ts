import { test as base, expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { ApiServerProcess } from '@/testing/apiServerProcess';
import type { TestAccount } from '@/testing/testAccount';
import { AppPage } from './appPage';

export { createTestAccount, type TestAccount } from '@/testing/testAccount';
export { expect };

interface TestFixtures {
  /** Opens the app at path in a browser context of its own, signed in as account unless it is null. */
  openApp: (account: TestAccount | null, path?: string, options?: BrowserContextOptions) => Promise<AppPage>;
}

interface WorkerFixtures {
  /** The server's ROAD_DATA_DIRECTORY. Empty selects the sample region. */
  roadDataDirectory: string;
  apiServer: ApiServerProcess;
}

// The browser logs each 4xx response and each request made offline.
const NETWORK_LOG_PATTERN = /Failed to load resource|Failed to fetch|WebSocket connection/;
// React DOM does not know the native-only props that react-native-paper and victory-native pass on.
const LIBRARY_LOG_PATTERN = /accessibilityHint|collapsable/;

function buildLocalStorage(apiUrl: string, account: TestAccount | null) {
  const entries = {
    'camber.dev.apiBaseUrl': apiUrl,
    ...(account && { 'camber.dev.authToken': account.token, 'camber.user': JSON.stringify(account.user) }),
  };
  return Object.entries(entries).map(([name, value]) => ({ name, value }));
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  roadDataDirectory: [process.env.ROAD_DATA_DIRECTORY ?? '', { scope: 'worker', option: true }],

  apiServer: [
    async ({ roadDataDirectory }, provide, { parallelIndex }) => {
      const server = new ApiServerProcess();
      await server.start(`e2e${parallelIndex}`, { ROAD_DATA_DIRECTORY: roadDataDirectory });
      process.env.TEST_API_URL = server.url;
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', auto: true, timeout: 300_000 },
  ],

  async openApp({ browser, baseURL, apiServer }, provide) {
    const contexts: BrowserContext[] = [];
    const errorMessages: string[] = [];

    await provide(async (account, path = '/', options = {}) => {
      const origins = [{ origin: baseURL!, localStorage: buildLocalStorage(apiServer.url, account) }];
      const context = await browser.newContext({
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins },
        ...options,
      });
      contexts.push(context);
      // Fast Refresh would reload the page when a file is saved during the run.
      await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', (error) => errorMessages.push(error.message));
      page.on('console', (message) => {
        const isExpected = NETWORK_LOG_PATTERN.test(message.text()) || LIBRARY_LOG_PATTERN.test(message.text());
        if (message.type() === 'error' && !isExpected) errorMessages.push(message.text().slice(0, 500));
      });
      const app = new AppPage(page, apiServer.url);
      await app.loadPath(path);
      return app;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errorMessages, 'console errors and uncaught exceptions').toEqual([]);
  },
});
