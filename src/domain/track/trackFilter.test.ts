import { buildStraightFixes, offsetFix } from '@/testing/driveFixes';
import type { MotionFix } from './segmentSampler';
import { TrackFilter } from './trackFilter';
import { splitSegments } from './trackLines';
import { accumulateSample, calculateTrackStats, initialTrackTotals } from './trackTotals';

function filterFixes(fixes: MotionFix[]) {
  const filter = new TrackFilter();
  return fixes.flatMap((fix) => filter.addFix(fix));
}

function calculateStats(fixes: MotionFix[]) {
  return calculateTrackStats(filterFixes(fixes).reduce(accumulateSample, initialTrackTotals));
}

/** Returns a seeded generator of values that are uniform in [-amplitude, amplitude]. */
function createNoise(amplitude: number) {
  let state = 12_345;
  return () => ((state = (state * 48_271) % 2_147_483_647) / 2_147_483_647 - 0.5) * 2 * amplitude;
}

// 5 km at 80 km/h.
const cleanFixes = buildStraightFixes(0, 225, 80 / 3.6);

describe.each([0, 1, 2, 100, 224, 225])('with fix %i', (outlierIndex) => {
  it.each([30, 60, 200, 50_000])('displaced by %i m, the distance changes by under 1%', (offsetM) => {
    for (const [eastM, northM] of [
      [offsetM, 0],
      [0, offsetM],
      [0, -offsetM],
    ]) {
      const fixes = cleanFixes.map((fix, index) => (index === outlierIndex ? offsetFix(fix, eastM, northM) : fix));

      const actual = calculateStats(fixes).distanceKm / calculateStats(cleanFixes).distanceKm;

      expect(Math.abs(actual - 1)).toBeLessThan(0.01);
    }
  });

  it('reporting 250 km/h, the maximum stays 80 km/h', () => {
    const fixes = cleanFixes.map((fix, index) => (index === outlierIndex ? { ...fix, speedMps: 250 / 3.6 } : fix));

    expect(calculateStats(fixes).maxSpeedKmh).toBeCloseTo(80, 0);
  });
});

it.each([
  ['a speed of 0', () => 0],
  ['no speed', () => null],
  ['a noisy speed', (noise: number) => Math.abs(noise) / 5],
])('adds under 50 m for an hour parked with 10 m of jitter and %s', (_, getSpeedMps) => {
  const getNoiseM = createNoise(10);
  const fixes = buildStraightFixes(0, 3600, 0).map((fix) => ({
    ...offsetFix(fix, getNoiseM(), getNoiseM()),
    speedMps: getSpeedMps(getNoiseM()),
  }));

  expect(calculateStats(fixes).distanceKm).toBeLessThan(0.05);
});

it('counts crawling at walking pace', () => {
  expect(calculateStats(buildStraightFixes(0, 2000, 1.5)).distanceKm).toBeGreaterThan(2.9);
});

it('gains under 20 m in a flat hour with ±5 m of altitude noise', () => {
  const getNoiseM = createNoise(5);
  const fixes = buildStraightFixes(0, 3600).map((fix) => ({ ...fix, altitudeM: 1000 + getNoiseM() }));

  expect(calculateStats(fixes).elevationGainM).toBeLessThan(20);
});

it('reads a noisy 500 m climb as 500 ± 25 m', () => {
  const getNoiseM = createNoise(5);
  const fixes = buildStraightFixes(0, 400).map((fix, second) => ({ ...fix, altitudeM: second * 1.25 + getNoiseM() }));

  expect(Math.abs(calculateStats(fixes).elevationGainM - 500)).toBeLessThan(25);
});

it('counts the distance through a tunnel', () => {
  expect(calculateStats([...buildStraightFixes(0, 50), ...buildStraightFixes(200, 250)]).distanceKm).toBeCloseTo(5, 1);
});

it('averages speed over moving time', () => {
  const movingFixes = buildStraightFixes(0, 300);
  const parkedFixes = buildStraightFixes(301, 900, 0).map((fix) => ({ ...fix, lat: movingFixes[300].lat }));

  const actual = calculateStats([...movingFixes, ...parkedFixes]);

  expect(actual.avgSpeedKmh).toBeCloseTo(72, 0);
  expect(actual.durationMin).toBe(15);
});

it('drops fixes whose accuracy is worse than 30 m', () => {
  const fixes = buildStraightFixes(0, 9).map((fix, index) => ({ ...fix, accuracyM: index < 6 ? 30 : 31 }));

  expect(filterFixes(fixes)).toHaveLength(6);
});

it('reduces fixes at 2 Hz to 1 Hz', () => {
  const fixes = buildStraightFixes(0, 19, 10).map((fix, index) => ({ ...fix, timestampMs: index * 500 }));

  expect(filterFixes(fixes)).toHaveLength(10);
});

it.each([
  ['a lasting jump', (fix: MotionFix) => offsetFix(fix, 40_000, 0)],
  ['the clock is set back', (fix: MotionFix) => ({ ...fix, timestampMs: fix.timestampMs - 3_600_000 })],
])('continues in a new segment after %s', (_, changeFix) => {
  const fixes = [...buildStraightFixes(0, 100), ...buildStraightFixes(101, 201).map(changeFix)];

  expect(splitSegments(filterFixes(fixes))).toHaveLength(2);
  expect(calculateStats(fixes).distanceKm).toBeCloseTo(4, 1);
});

describe('G-force', () => {
  const [origin] = buildStraightFixes(0, 0);
  // A left turn of 100 m radius at 20 m/s, which is 0.2 rad/s.
  const circleFixes = Array.from({ length: 10 }, (_, second) => ({
    ...offsetFix(origin, 100 * Math.cos(second / 5), 100 * Math.sin(second / 5)),
    timestampMs: second * 1000,
    headingDeg: (360 - (second / 5) * (180 / Math.PI)) % 360,
  }));

  it('takes lateral G from the change of heading, also across north', () => {
    expect(filterFixes(circleFixes)[2].gLat).toBe(-0.41);
  });

  it('prefers the motion sensor’s yaw rate', () => {
    expect(filterFixes(circleFixes.map((fix) => ({ ...fix, yawRateRadPerS: -0.25 })))[5].gLat).toBe(-0.51);
  });

  it('clamps to 2 G', () => {
    expect(filterFixes(circleFixes.map((fix) => ({ ...fix, yawRateRadPerS: 3 })))[5].gLat).toBe(2);
  });

  it('takes longitudinal G from the change of speed in m/s', () => {
    const brakingFixes = [0, 1, 2, 3].map((second) => ({
      ...offsetFix(origin, 0, 30 * second - 2.5 * second ** 2),
      timestampMs: second * 1000,
      speedMps: 30 - 5 * second,
    }));

    expect(filterFixes(brakingFixes)[3].gLon).toBe(-0.51);
  });
});
