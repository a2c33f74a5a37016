import { buildAxisTicks, downsampleSeries, findPointAtX, selectPeakIndexes } from './chartSeries';

const points = Array.from({ length: 36_000 }, (_, x) => ({ x, y: { 777: 250, 20_001: -40 }[x] ?? 80 }));

it('selects both ends and single-sample peaks', () => {
  const actual = selectPeakIndexes(
    points.map(({ y }) => y),
    120,
  );

  expect(actual.length).toBeLessThanOrEqual(120);
  expect(actual).toEqual(expect.arrayContaining([0, 777, 20_001, 35_999]));
});

it('keeps the range of x and the peaks of y when it downsamples', () => {
  expect(downsampleSeries(points, 2)).toEqual([
    { x: 0, y: expect.closeTo(80, 1), minY: 80, maxY: 250 },
    { x: 35_999, y: expect.closeTo(80, 1), minY: -40, maxY: 80 },
  ]);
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
