import { expect } from '@playwright/test';
import { createRuler, fromLonLat, toLonLat, type LatLon } from '@/domain/geometry';
import type { SessionTags } from '@/domain/track/finishedSession';
import { getTestApiUrl, type TestAccount } from '@/testing/testAccount';
import { fetchRegion } from '../../dev/region';
import { uploadSimulatedSession } from '../../dev/simulatedSession';
import type { AppPage } from './appPage';

const DAY_MS = 24 * 60 * 60_000;
const STRAIGHT_DRIVE_SPEED_MPS = 20;

/** Uploads a drive around the region's sample loop. */
export async function uploadLoopSession(account: TestAccount, ageDays: number, tags: SessionTags) {
  const line = { geometry: (await fetchRegion(getTestApiUrl())).sampleLoop };
  const startedAtMs = Math.round(Date.now() - ageDays * DAY_MS);
  return uploadSimulatedSession(account.api, { line, startedAtMs, cruiseSpeedKmh: 80, ...tags });
}

export function skipSeconds({ page }: AppPage, secondCount: number) {
  return page.evaluate((count) => window.camberDev.location.skipSeconds(count), secondCount);
}

/** Delivers at once the fixes of a straight drive from the current position, and leaves the car parked. */
export async function driveStraight(app: AppPage, distanceM: number, bearingDeg = 0) {
  const start: LatLon = await app.page.evaluate(() => window.camberDev.location.position);
  const end = fromLonLat(createRuler(start[0]).destination(toLonLat(start), distanceM, bearingDeg));
  await app.driveAlong([start, end], STRAIGHT_DRIVE_SPEED_MPS * 3.6);
  await skipSeconds(app, distanceM / STRAIGHT_DRIVE_SPEED_MPS + 3);
}

export async function openSession(app: AppPage, title: string) {
  await app.openTab('Drives');
  await app.page.getByRole('button', { name: title }).first().click();
}

export async function chooseSessionOption(app: AppPage, name: string) {
  await app.pressButton('Drive options');
  // A sheet's content counts as visible before the sheet has opened.
  await expect(app.getButton(name)).toBeInViewport({ ratio: 1 });
  await app.pressButton(name);
}
