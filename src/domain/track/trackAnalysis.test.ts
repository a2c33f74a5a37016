import { buildStraightFixes } from '@/testing/driveFixes';
import type { Sample } from '../apiTypes';
import { buildGForceScatter, buildSpeedSections, measureTrack, selectRouteSamples } from './trackAnalysis';
import { TrackFilter } from './trackFilter';

function recordSegment(firstSecond: number, lastSecond: number) {
  const filter = new TrackFilter();
  return buildStraightFixes(firstSecond, lastSecond).flatMap((fix) => filter.addFix(fix));
}

function selectRouteEnds(samples: Sample[]) {
  const routeSamples = selectRouteSamples(samples);
  return [routeSamples[0], routeSamples.at(-1)];
}

it('draws no heatmap section across a pause', () => {
  const [before, after] = [recordSegment(0, 500), recordSegment(600, 1000)];
  const pauseLat = (before[500].lat + after[0].lat) / 2;

  const sections = buildSpeedSections(measureTrack([...before, ...after]));

  expect(sections.filter(({ points }) => points[0][0] < pauseLat && points.at(-1)![0] > pauseLat)).toEqual([]);
  expect(new Set(sections.map(({ speedKmh }) => Math.round(speedKmh)))).toEqual(new Set([72]));
});

it('keeps the strongest sample of each cell in the G scatter', () => {
  const samples = recordSegment(0, 500);
  samples[100].gLat = 0.79;
  samples[101].gLat = 0.81;

  expect(buildGForceScatter(samples, 0.1)).toEqual([
    { x: 0, y: 0 },
    { x: 0.81, y: 0 },
  ]);
});

it('joins the parts around a pause in one location into one route', () => {
  const samples = [...recordSegment(0, 100), ...recordSegment(102, 300)];

  expect(selectRouteEnds(samples)).toEqual([samples[0], samples.at(-1)]);
});

it('takes the longest part as the route if the car moved during a pause', () => {
  const longerPart = recordSegment(200, 500);

  expect(selectRouteEnds([...recordSegment(0, 100), ...longerPart])).toEqual([longerPart[0], longerPart.at(-1)]);
});
