import type { LatLon } from './geometry';

export interface NamedLocation {
  name: string;
  lat: number;
  lon: number;
}

/** Rounds position, and wraps the longitude of a map that was moved across the antimeridian. */
export function roundPosition([lat, lon]: LatLon, fractionDigitCount: number): LatLon {
  const wrappedLon = lon - 360 * Math.round(lon / 360);
  return [Number(lat.toFixed(fractionDigitCount)), Number(wrappedLon.toFixed(fractionDigitCount))];
}
