/** One reading of the phone's position. A value that the receiver did not measure is null. */
export interface LocationFix {
  /** Whole milliseconds since the epoch. */
  timestampMs: number;
  lat: number;
  lon: number;
  accuracyM: number | null;
  altitudeM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
}
