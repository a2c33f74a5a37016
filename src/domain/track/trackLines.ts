import simplify from 'simplify-js';
import type { Sample } from '../apiTypes';
import { calculateDistanceM, toLatLon, type LatLon } from '../geometry';

/** Returns the unpaused parts of a track. */
export function splitSegments(samples: readonly Sample[]): Sample[][] {
  const segments: Sample[][] = [];
  for (const sample of samples) {
    if (sample.isSegmentStart || segments.length === 0) segments.push([]);
    segments[segments.length - 1].push(sample);
  }
  return segments;
}

/** Returns the samples that keep the line within about toleranceM of its course. samples must not be empty. */
export function simplifySamples(samples: readonly Sample[], toleranceM: number): Sample[] {
  const { lat } = samples[0];
  const metresPerLatDegree = calculateDistanceM([lat - 0.5, 0], [lat + 0.5, 0]);
  const metresPerLonDegree = calculateDistanceM([lat, 0], [lat, 1]);
  const points = samples.map((sample) => ({
    x: sample.lon * metresPerLonDegree,
    y: sample.lat * metresPerLatDegree,
    sample,
  }));
  // simplify returns a subset of the objects that it is given.
  return (simplify(points, toleranceM) as typeof points).map((point) => point.sample);
}

/** Returns one simplified line for each unpaused part. */
export function buildTrackLines(samples: readonly Sample[], toleranceM: number): LatLon[][] {
  return splitSegments(samples).map((segment) => simplifySamples(segment, toleranceM).map(toLatLon));
}
