export interface ChartPoint {
  x: number;
  y: number;
}

/** Returns at most maxPointCount points: both ends, and the lowest and highest point of each bucket between them. */
export function downsampleSeries(points: readonly ChartPoint[], maxPointCount: number): ChartPoint[] {
  if (points.length <= maxPointCount) return [...points];
  const lastIndex = points.length - 1;
  const bucketSize = Math.ceil((lastIndex - 1) / Math.floor((maxPointCount - 2) / 2));
  const indexes = new Set([0]);
  for (let startIndex = 1; startIndex < lastIndex; startIndex += bucketSize) {
    let minIndex = startIndex;
    let maxIndex = startIndex;
    for (let index = startIndex; index < Math.min(startIndex + bucketSize, lastIndex); index++) {
      if (points[index].y < points[minIndex].y) minIndex = index;
      if (points[index].y > points[maxIndex].y) maxIndex = index;
    }
    indexes.add(Math.min(minIndex, maxIndex)).add(Math.max(minIndex, maxIndex));
  }
  return [...indexes.add(lastIndex)].map((index) => points[index]);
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
