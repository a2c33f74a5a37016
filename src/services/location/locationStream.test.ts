import type { LocationFix } from '@/domain/locationFix';
import { FakeLocationProvider } from '@/testing/fakes/fakeLocation';
import { LocationStream } from './locationStream';

function buildFix(timestampMs: number): LocationFix {
  return { timestampMs, lat: 42.5, lon: 1.5, accuracyM: 5, altitudeM: null, speedMps: null, headingDeg: null };
}

function createStream() {
  const batches: number[][] = [];
  const stream = new LocationStream(new FakeLocationProvider());
  stream.addConsumer({
    needsFixes: () => true,
    handleFixes: (fixes) => void batches.push(fixes.map((fix) => fix.timestampMs)),
  });
  return { stream, batches };
}

it('delivers overlapping callbacks as one batch', async () => {
  const { stream, batches } = createStream();

  await Promise.all([1000, 2000, 3000].map((timestampMs) => stream.dispatchFixes([buildFix(timestampMs)])));

  expect(batches).toEqual([[1000, 2000, 3000]]);
});

it('keeps delivering after the clock is set back', async () => {
  const { stream, batches } = createStream();
  await stream.dispatchFixes([buildFix(900_000)]);

  await stream.dispatchFixes([buildFix(600_000)]);

  expect(batches).toEqual([[900_000], [600_000]]);
});
