import { createRuler } from '@/domain/geometry';
import type { LocationFix } from '@/domain/locationFix';

export const DRIVE_START_MS = Date.UTC(2026, 4, 16, 9);

export function offsetFix(fix: LocationFix, eastM: number, northM: number): LocationFix {
  const [lon, lat] = createRuler(fix.lat).offset([fix.lon, fix.lat], eastM, northM);
  return { ...fix, lat, lon };
}

/** Returns one fix for each second from firstSecond to lastSecond of a drive due north at a constant speed. */
export function buildStraightFixes(firstSecond: number, lastSecond: number, speedMps = 20): LocationFix[] {
  const origin = { lat: 42.5, lon: 1.5, accuracyM: 5, altitudeM: 1000, speedMps, headingDeg: speedMps > 0 ? 0 : null };
  return Array.from({ length: lastSecond - firstSecond + 1 }, (_, index) => {
    const second = firstSecond + index;
    return offsetFix({ ...origin, timestampMs: DRIVE_START_MS + second * 1000 }, 0, second * speedMps);
  });
}
