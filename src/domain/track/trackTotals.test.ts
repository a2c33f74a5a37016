import vectors from '../../../server/internal/drivesession/testdata/distance_vectors.json';
import { accumulateSample, calculateTrackStats, initialTrackTotals } from './trackTotals';

it.each(vectors)('gives the server’s distance and XP for $name', ({ samples, expectedDistanceKm, expectedXp }) => {
  const actual = calculateTrackStats(samples.reduce(accumulateSample, initialTrackTotals));

  expect(actual.distanceKm).toBeCloseTo(expectedDistanceKm, 6);
  expect(actual.xpEarned).toBe(expectedXp);
});
