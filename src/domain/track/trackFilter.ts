import { KMH_PER_MPS } from '@/utils/units';
import type { Sample } from '../apiTypes';
import { calculateImpliedSpeedMps, OutlierFilter } from './outlierFilter';
import { SegmentSampler, type MotionFix } from './segmentSampler';
import { MAX_IMPLIED_SPEED_MPS } from './trackTotals';

const MAX_ACCURACY_M = 30;
// iOS ignores the requested interval. The margin below one second allows for timestamp jitter.
export const MIN_SAMPLE_INTERVAL_MS = 900;
// Android can deliver fixes again after a restart. A fix that is older than this means that the clock was set back.
const MAX_REDELIVERY_AGE_MS = 60_000;
// The longest road tunnels take less than this.
const MAX_SIGNAL_GAP_MS = 30 * 60_000;
// The outlier filter needs three fixes for a reference.
const REPLAYED_SAMPLE_COUNT = 3;

/** Converts raw fixes to the samples from which every figure, line and export is derived. A pause needs a new filter. */
export class TrackFilter {
  private outlierFilter = new OutlierFilter<MotionFix>();
  private sampler = new SegmentSampler();
  private lastTimestampMs = -Infinity;
  private lastAcceptedFix: MotionFix | null = null;

  /** Returns up to three samples, in constant time. */
  addFix(fix: MotionFix): Sample[] {
    const intervalMs = fix.timestampMs - this.lastTimestampMs;
    const isTooFrequent = intervalMs > -MAX_REDELIVERY_AGE_MS && intervalMs < MIN_SAMPLE_INTERVAL_MS;
    if (isTooFrequent || (fix.accuracyM ?? 0) > MAX_ACCURACY_M) return [];
    this.lastTimestampMs = fix.timestampMs;
    if (intervalMs < 0 || intervalMs > MAX_SIGNAL_GAP_MS) {
      this.outlierFilter = new OutlierFilter();
      this.lastAcceptedFix = null;
    }
    const acceptedFixes = this.outlierFilter.addFix(fix);
    return acceptedFixes.map((acceptedFix, index) => this.convertFix(acceptedFix, acceptedFixes[index + 1]));
  }

  /** Makes the next fixes continue the last segment of samples, as they would without a restart in between. */
  continueAfter(samples: readonly Sample[]): void {
    for (const { t, lat, lon, altM = null, speedKmh } of samples.slice(-REPLAYED_SAMPLE_COUNT)) {
      const speedMps = speedKmh / KMH_PER_MPS;
      this.addFix({
        timestampMs: Date.parse(t),
        lat,
        lon,
        altitudeM: altM,
        speedMps,
        accuracyM: null,
        headingDeg: null,
      });
    }
  }

  private convertFix(fix: MotionFix, nextFix: MotionFix | undefined): Sample {
    const isConnected =
      this.lastAcceptedFix !== null && calculateImpliedSpeedMps(this.lastAcceptedFix, fix) <= MAX_IMPLIED_SPEED_MPS;
    if (!isConnected) this.sampler = new SegmentSampler();
    this.lastAcceptedFix = fix;
    return this.sampler.convertFix(fix, nextFix);
  }
}
