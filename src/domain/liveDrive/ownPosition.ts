import { KMH_PER_MPS } from '@/utils/units';
import { toLatLon } from '../geometry';
import type { Participation } from './participation';
import { buildRoutePosition, type SharingState } from './sharing';

// Five decimals are about a metre, and keep frames small.
const COORDINATE_DECIMAL_COUNT = 5;

/** Stores sharing with the position to send. The user's own entry in positions exists only while they share. */
export function applySharingState(participation: Participation, sharing: SharingState, nowMs: number): Participation {
  const { lastFix, substitutePoint, status } = sharing;
  const positions = { ...participation.positions };
  if (lastFix && status === 'sharing') {
    const [lat, lon] = substitutePoint ?? toLatLon(lastFix);
    positions[participation.userId] = {
      lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
      lon: Number(lon.toFixed(COORDINATE_DECIMAL_COUNT)),
      speedKmh: Math.round((lastFix.speedMps ?? 0) * KMH_PER_MPS),
      headingDeg: substitutePoint || lastFix.headingDeg === null ? undefined : Math.round(lastFix.headingDeg),
      route: buildRoutePosition(sharing, participation.plan),
      timeMs: nowMs,
    };
  } else {
    delete positions[participation.userId];
  }
  return { ...participation, sharing, positions };
}
