export interface ChartPoint {
  x: number;
  y: number;
}

/** Consecutive points, with their mean as y. */
export interface ChartBucket extends ChartPoint {
  minY: number;
  maxY: number;
}

/** Returns at most maxCount indexes in order: both ends, and the lowest and highest value of each bucket between. */
export function selectPeakIndexes(values: readonly number[], maxCount: number): number[] {
  if (values.length <= maxCount) return [...values.keys()];
  const lastIndex = values.length - 1;
  const bucketSize = Math.ceil((lastIndex - 1) / Math.floor((maxCount - 2) / 2));
  const indexes = new Set([0]);
  for (let startIndex = 1; startIndex < lastIndex; startIndex += bucketSize) {
    const bucket = values.slice(startIndex, Math.min(startIndex + bucketSize, lastIndex));
    const offsets = [bucket.indexOf(Math.min(...bucket)), bucket.indexOf(Math.max(...bucket))];
    indexes.add(startIndex + Math.min(...offsets)).add(startIndex + Math.max(...offsets));
  }
  return [...indexes.add(lastIndex)];
}

/** Returns at most maxBucketCount buckets, the first and the last of them at the x of the series' ends. */
export function downsampleSeries(points: readonly ChartPoint[], maxBucketCount: number): ChartBucket[] {
  const bucketCount = Math.min(points.length, maxBucketCount);
  const bucketSize = points.length / bucketCount;
  return Array.from({ length: bucketCount }, (_, index) => {
    const bucket = points.slice(Math.round(index * bucketSize), Math.round((index + 1) * bucketSize));
    const values = bucket.map(({ y }) => y);
    return {
      x: bucket[Math.round(((bucket.length - 1) * index) / Math.max(1, bucketCount - 1))].x,
      y: values.reduce((sum, value) => sum + value) / values.length,
      minY: Math.min(...values),
      maxY: Math.max(...values),
    };
  });
}

/** Returns the first point at or after x, or the last point. points must be ordered by x and not empty. */
export function findPointAtX<Point extends ChartPoint>(points: readonly Point[], x: number): Point {
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (points[middleIndex].x < x) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return points[lowIndex];
}

/** Returns round, evenly spaced values that enclose min and max in about intervalCount intervals. */
export function buildAxisTicks(min: number, max: number, intervalCount: number): number[] {
  const minStep = (max - min || 1) / intervalCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 4, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.max(2, Math.ceil(max / step) - firstIndex + 1);
  return Array.from({ length: tickCount }, (_, index) => Number(((firstIndex + index) * step).toPrecision(12)));
}
