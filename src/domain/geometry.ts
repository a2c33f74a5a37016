import CheapRuler from 'cheap-ruler';

/** A position in degrees, in the API's order. */
export type LatLon = [lat: number, lon: number];

/** A position in the order of GeoJSON, Mapbox and cheap-ruler. */
export type LonLat = [lon: number, lat: number];

export type BoundingBox = [minLon: number, minLat: number, maxLon: number, maxLat: number];

export function toLonLat([lat, lon]: LatLon): LonLat {
  return [lon, lat];
}

export function fromLonLat([lon, lat]: readonly number[]): LatLon {
  return [lat, lon];
}

export function toLatLon({ lat, lon }: { lat: number; lon: number }): LatLon {
  return [lat, lon];
}

/** Returns a ruler in metres for LonLat points near the latitude lat. */
export function createRuler(lat: number): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

/** Accurate to 0.1% up to about 500 km. */
export function calculateDistanceM(from: LatLon, to: LatLon): number {
  return createRuler((from[0] + to[0]) / 2).distance(toLonLat(from), toLonLat(to));
}

/** Returns degrees clockwise from north, in [0, 360). */
export function calculateBearingDeg(from: LatLon, to: LatLon): number {
  return (createRuler(from[0]).bearing(toLonLat(from), toLonLat(to)) + 360) % 360;
}

/** Returns the turn from one heading to another in [-180, 180), positive to the right. */
export function calculateTurnDeg(fromHeadingDeg: number, toHeadingDeg: number): number {
  return ((((toHeadingDeg - fromHeadingDeg) % 360) + 540) % 360) - 180;
}

export function interpolatePoint(from: LatLon, to: LatLon, fraction: number): LatLon {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** points must not be empty. */
export function calculateBoundingBox(points: readonly LatLon[]): BoundingBox {
  const box: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lat, lon] of points) {
    box[0] = Math.min(box[0], lon);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lon);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}
