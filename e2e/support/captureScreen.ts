import type { Page } from '@playwright/test';
import type { AppPage } from './appPage';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_TIME_MS = 400;
const regularViewport = { width: 390, height: 844 };

const variants = [
  { name: 'light', colorScheme: 'light', viewport: regularViewport },
  { name: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { name: 'dark', colorScheme: 'dark', viewport: regularViewport },
] as const;

async function waitUntilSettled(page: Page) {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.waitForFunction(
    () => {
      const mapElements = [...document.querySelectorAll('[data-testid=map]:not([aria-hidden="true"] *)')];
      return !mapElements.some((element) => element.clientHeight > 0) || window.camberDev.getVisibleMap()?.loaded();
    },
    undefined,
    { timeout: 120_000, polling: 200 },
  );
}

/** Saves the current screen as screenshots/<name>.<light|dark|small>.png. */
export async function captureScreen({ page }: AppPage, name: string) {
  await page.evaluate(() => document.getElementById('development-menu')?.remove());
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const variant of variants) {
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await waitUntilSettled(page);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${variant.name}.png`,
    });
  }
  await page.emulateMedia({ colorScheme: 'light' });
}
