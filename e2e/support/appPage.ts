import type { Page } from '@playwright/test';
import type { LatLon } from '@/domain/geometry';

type Name = string | RegExp;

/** One user's app. A string matches exactly, and only the screen in front is searched. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly apiUrl: string,
  ) {}

  /** Restarts the app at path. */
  async loadPath(path: string) {
    await this.page.goto(path, { timeout: 300_000 });
    await this.page.locator('#root [role=button]').first().waitFor({ state: 'attached', timeout: 120_000 });
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getText(text: Name) {
    const exposedElement = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElement).last();
  }

  getField(label: Name) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  pressButton(name: Name) {
    return this.getButton(name).click();
  }

  pressDialogButton(name: Name) {
    return this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  fillField(label: Name, value: string) {
    return this.getField(label).fill(value);
  }

  openTab(name: 'Map' | 'Groups' | 'Events' | 'Drives' | 'Profile') {
    return this.page.getByLabel(`${name} tab`).click();
  }

  selectSegment(name: Name) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  /** Makes API requests whose path matches pathPattern hang or fail, until the returned function is called. */
  async interruptApi(pathPattern: RegExp, mode: 'hang' | 'fail') {
    const matchesUrl = (url: URL) => url.origin === this.apiUrl && pathPattern.test(url.pathname);
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await this.page.route(matchesUrl, (route) =>
      mode === 'fail' ? route.fulfill({ status: 503, headers }) : undefined,
    );
    return () => this.page.unroute(matchesUrl);
  }

  driveAlong(line: LatLon[], speedKmh: number) {
    return this.page.evaluate((drive) => window.camberDev.location.driveAlong(drive.line, drive.speedKmh), {
      line,
      speedKmh,
    });
  }

  async longPressMap(x: number, y: number) {
    await this.page.waitForFunction(() => window.camberDev.getVisibleMap());
    await this.page.mouse.click(x, y, { delay: 700 });
  }

  /** Returns the GeoJSON features that the visible map holds in one of MapCanvas's sources. */
  getMapFeatures(sourceId: 'lines' | 'vehicles' | 'userLocation') {
    return this.page.evaluate((id) => {
      const source = window.camberDev.getVisibleMap()?.getSource(id)?.serialize();
      return (source?.data.features ?? []) as GeoJSON.Feature[];
    }, sourceId);
  }
}
