import { buildAxisTicks, downsampleSeries, findPointAtX } from './chartSeries';

const points = Array.from({ length: 36_000 }, (_, x) => ({ x, y: { 777: 250, 20_001: -40 }[x] ?? 80 }));

it('keeps both ends and single-sample peaks when it downsamples', () => {
  const actual = downsampleSeries(points, 120);

  expect(actual.length).toBeLessThanOrEqual(120);
  expect(actual).toEqual(expect.arrayContaining([points[0], points[777], points[20_001], points[35_999]]));
});

it.each([
  [-5, 0],
  [776.5, 777],
  [50_000, 35_999],
])('finds the point for x = %d', (x, expectedX) => {
  expect(findPointAtX(points, x).x).toBe(expectedX);
});

it.each([
  [0, 80, [0, 40, 80]],
  [1230, 1980, [1200, 1600, 2000]],
  [-0.31, 0.38, [-0.4, 0, 0.4]],
])('encloses %d to %d in round ticks', (min, max, expected) => {
  expect(buildAxisTicks(min, max, 2)).toEqual(expected);
});
