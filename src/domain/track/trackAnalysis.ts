import type { Sample } from '../apiTypes';
import { selectPeakIndexes, type ChartPoint } from '../chartSeries';
import { calculateDistanceM, toLatLon, type LatLon } from '../geometry';
import { selectEvenly, simplifySamples, splitSegments } from './trackLines';
import { accumulateSample, initialTrackTotals } from './trackTotals';

export const MAP_LINE_TOLERANCE_M = 3;
const HEATMAP_SECTION_COUNT = 120;
const POINTS_PER_HEATMAP_SECTION = 16;
// Several for each pixel that a finger can scrub to.
const MAX_SERIES_POINT_COUNT = 1000;
const MAX_SCATTER_COLUMN_COUNT = 1000;
// A pause over a longer distance skipped roads that a route would have to follow.
const MAX_ROUTE_GAP_M = 300;

export interface TrackPoint {
  sample: Sample;
  /** Both count from the start of the track, without pauses. */
  distanceKm: number;
  elapsedMin: number;
}

export interface SpeedSection {
  points: LatLon[];
  speedKmh: number;
}

type GForcePeaks = Record<'corneringG' | 'brakingG' | 'acceleratingG' | 'combinedG', number>;

export function measureTrack(samples: readonly Sample[]): TrackPoint[] {
  let totals = initialTrackTotals;
  return samples.map((sample) => {
    totals = accumulateSample(totals, sample);
    return { sample, distanceKm: totals.distanceM / 1000, elapsedMin: totals.durationMs / 60_000 };
  });
}

/** Returns chart points of the samples that have the field metric, downsampled with their peaks kept. */
export function buildTrackSeries(
  track: readonly TrackPoint[],
  metric: 'speedKmh' | 'altM' | 'gLat' | 'gLon',
  getX: (point: TrackPoint) => number,
  convertY: (value: number) => number,
): (ChartPoint & { sample: Sample })[] {
  const points = track.filter(({ sample }) => sample[metric] !== undefined);
  const values = points.map(({ sample }) => sample[metric] ?? 0);
  return selectPeakIndexes(values, MAX_SERIES_POINT_COUNT).map((index) => ({
    x: getX(points[index]),
    y: convertY(values[index]),
    sample: points[index].sample,
  }));
}

/** Divides a track into sections of about equal length, each with its mean speed over distance. */
export function buildSpeedSections(track: readonly TrackPoint[]): SpeedSection[] {
  const targetLengthKm = (track.at(-1)?.distanceKm ?? 0) / HEATMAP_SECTION_COUNT;
  const sections: SpeedSection[] = [];
  let startIndex = 0;
  let weightedSpeedSum = 0;
  for (let index = 1; index < track.length; index++) {
    const { sample, distanceKm } = track[index];
    if (sample.isSegmentStart) startIndex = index;
    weightedSpeedSum += sample.speedKmh * (distanceKm - track[index - 1].distanceKm);
    const lengthKm = distanceKm - track[startIndex].distanceKm;
    const isSegmentEnd = index === track.length - 1 || track[index + 1].sample.isSegmentStart;
    if (lengthKm === 0 || (lengthKm < targetLengthKm && !isSegmentEnd)) continue;
    const sectionTrack = selectEvenly(track.slice(startIndex, index + 1), POINTS_PER_HEATMAP_SECTION);
    const points = sectionTrack.map((point) => toLatLon(point.sample));
    sections.push({ points, speedKmh: weightedSpeedSum / lengthKm });
    startIndex = index;
    weightedSpeedSum = 0;
  }
  return sections;
}

export function findGForcePeaks(samples: readonly Sample[]): GForcePeaks {
  const peaks = { corneringG: 0, brakingG: 0, acceleratingG: 0, combinedG: 0 };
  for (const { gLat = 0, gLon = 0 } of samples) {
    // Most samples are inside every peak, and this test is cheaper than the four updates.
    const isInside =
      gLon <= peaks.acceleratingG &&
      -gLon <= peaks.brakingG &&
      gLat * gLat + gLon * gLon <= peaks.corneringG * peaks.corneringG;
    if (isInside) continue;
    peaks.corneringG = Math.max(peaks.corneringG, Math.abs(gLat));
    peaks.brakingG = Math.max(peaks.brakingG, -gLon);
    peaks.acceleratingG = Math.max(peaks.acceleratingG, gLon);
    peaks.combinedG = Math.max(peaks.combinedG, Math.hypot(gLat, gLon));
  }
  return peaks;
}

/** Returns lateral against longitudinal G: the strongest sample of each occupied cell of a grid, so peaks remain. */
export function buildGForceScatter(samples: readonly Sample[], cellSizeG: number): ChartPoint[] {
  const pointsByCell = new Map<number, ChartPoint>();
  for (const { gLat: x = 0, gLon: y = 0 } of samples) {
    const cellKey = Math.round(y / cellSizeG) * MAX_SCATTER_COLUMN_COUNT + Math.round(x / cellSizeG);
    const current = pointsByCell.get(cellKey);
    if (!current || x * x + y * y > current.x * current.x + current.y * current.y) pointsByCell.set(cellKey, { x, y });
  }
  return [...pointsByCell.values()];
}

/** Returns the simplified samples of the longest part of a track that can be driven without a gap. */
export function selectRouteSamples(samples: readonly Sample[]): Sample[] {
  const joinedSamples = samples.map((sample, index) => {
    if (!sample.isSegmentStart || index === 0) return sample;
    const gapM = calculateDistanceM(toLatLon(samples[index - 1]), toLatLon(sample));
    return { ...sample, isSegmentStart: gapM > MAX_ROUTE_GAP_M };
  });
  const [longestPart] = splitSegments(joinedSamples)
    .map((part) => ({ part, distanceM: part.reduce(accumulateSample, initialTrackTotals).distanceM }))
    .sort((first, second) => second.distanceM - first.distanceM);
  return simplifySamples(longestPart.part, MAP_LINE_TOLERANCE_M);
}
