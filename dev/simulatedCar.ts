import { calculateBearingDeg, createRuler, fromLonLat, toLonLat, type LatLon } from '@/domain/geometry';
import type { LocationFix } from '@/domain/locationFix';
import { KMH_PER_MPS } from '@/utils/units';

/** Returns a function that gives the fix of a car distanceM along line. Past the end of line the car is parked. */
export function createFixSimulator(
  line: readonly LatLon[],
): (distanceM: number, speedKmh: number, timestampMs: number) => LocationFix {
  const ruler = createRuler(line[0][0]);
  const path = line.map(toLonLat);
  const lengthM = ruler.lineDistance(path);
  return (distanceM, speedKmh, timestampMs) => {
    const position = fromLonLat(ruler.along(path, distanceM));
    const isMoving = speedKmh > 0 && distanceM < lengthM;
    return {
      timestampMs,
      lat: position[0],
      lon: position[1],
      accuracyM: 5,
      altitudeM: 1300 + 300 * Math.sin(Math.min(distanceM, lengthM) / 5000),
      speedMps: isMoving ? speedKmh / KMH_PER_MPS : 0,
      headingDeg: isMoving ? calculateBearingDeg(position, fromLonLat(ruler.along(path, distanceM + 10))) : null,
    };
  };
}
