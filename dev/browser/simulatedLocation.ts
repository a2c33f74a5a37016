import { toLatLon, type LatLon } from '@/domain/geometry';
import type { LocationFix } from '@/domain/locationFix';
import { FakeLocationProvider } from '@/testing/fakes/fakeLocation';
import { KMH_PER_MPS } from '@/utils/units';
import { createFixSimulator } from '../simulatedCar';

const FIX_INTERVAL_MS = 1000;

/** A GPS receiver that is parked or drives along a line, with one fix a second. */
export class SimulatedLocationProvider extends FakeLocationProvider {
  private simulateFix = createFixSimulator([this.position]);
  private speedKmh = 0;
  private distanceM = 0;
  private clockOffsetMs = 0;
  private dispatchFixes: ((fixes: LocationFix[]) => Promise<void>) | undefined;

  /** Starts producing fixes, which go to dispatchFixes while updates are on. */
  connectStream(dispatchFixes: (fixes: LocationFix[]) => Promise<void>): void {
    this.dispatchFixes = dispatchFixes;
    setInterval(() => void this.emitFixes(1), FIX_INTERVAL_MS);
  }

  driveAlong(line: LatLon[], speedKmh: number): void {
    this.simulateFix = createFixSimulator(line);
    this.speedKmh = speedKmh;
    this.distanceM = 0;
    this.setPosition(line[0]);
  }

  parkAt(position: LatLon): void {
    this.driveAlong([position], 0);
  }

  /** Delivers the fixes of the next secondCount seconds at once. Later timestamps stay ahead by that much. */
  skipSeconds(secondCount: number): Promise<void> {
    this.clockOffsetMs += secondCount * FIX_INTERVAL_MS;
    return this.emitFixes(secondCount);
  }

  private async emitFixes(fixCount: number): Promise<void> {
    const fixes: LocationFix[] = [];
    const lastTimestampMs = Date.now() + this.clockOffsetMs;
    for (let remainingCount = fixCount - 1; remainingCount >= 0; remainingCount--) {
      this.distanceM += this.speedKmh / KMH_PER_MPS;
      fixes.push(this.simulateFix(this.distanceM, this.speedKmh, lastTimestampMs - remainingCount * FIX_INTERVAL_MS));
    }
    if (this.speedKmh > 0) this.setPosition(toLatLon(fixes[fixCount - 1]));
    if (this.isUpdating && this.permission === 'granted') await this.dispatchFixes?.(fixes);
  }

  private setPosition(position: LatLon): void {
    this.position = position;
    for (const watcher of this.watchers) watcher(position);
  }
}
