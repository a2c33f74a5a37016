import simplify from 'simplify-js';
import type { Sample } from '../apiTypes';
import { calculateDistanceM, toLatLon, type LatLon } from '../geometry';

// Douglas-Peucker takes quadratic time on a line that repeats itself, such as laps, so it runs on parts of this size.
const SIMPLIFIED_CHUNK_SIZE = 64;
const MAX_DRAWN_SEGMENT_SAMPLE_COUNT = 10_000;

/** Returns the unpaused parts of a track. */
export function splitSegments(samples: readonly Sample[]): Sample[][] {
  const segments: Sample[][] = [];
  for (const sample of samples) {
    if (sample.isSegmentStart || segments.length === 0) segments.push([]);
    segments[segments.length - 1].push(sample);
  }
  return segments;
}

/** Returns at most maxCount evenly spaced items, with the first and the last. */
export function selectEvenly<Item>(items: readonly Item[], maxCount: number): readonly Item[] {
  if (items.length <= maxCount) return items;
  return Array.from(
    { length: maxCount },
    (_, index) => items[Math.round((index * (items.length - 1)) / (maxCount - 1))],
  );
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
  const retainedSamples = [samples[0]];
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += SIMPLIFIED_CHUNK_SIZE) {
    // simplify returns a subset of the objects that it is given.
    const chunk = simplify(
      points.slice(startIndex, startIndex + SIMPLIFIED_CHUNK_SIZE + 1),
      toleranceM,
    ) as typeof points;
    retainedSamples.push(...chunk.slice(1).map((point) => point.sample));
  }
  return retainedSamples;
}

/** Returns one simplified line for each unpaused part. */
export function buildTrackLines(samples: readonly Sample[], toleranceM: number): LatLon[][] {
  return splitSegments(samples).map((segment) =>
    simplifySamples(selectEvenly(segment, MAX_DRAWN_SEGMENT_SAMPLE_COUNT), toleranceM).map(toLatLon),
  );
}
