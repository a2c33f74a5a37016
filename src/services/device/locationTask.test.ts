import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { LocationFix } from '@/domain/locationFix';
import { FakeLocationProvider } from '@/testing/fakes/fakeLocation';
import { LocationStream } from '../location/locationStream';
import { registerLocationTask } from './locationTask';

jest.mock('expo-task-manager');

const coords = {
  latitude: 42.5,
  longitude: 1.5,
  accuracy: 5,
  altitude: 1300,
  altitudeAccuracy: 8,
  speed: 14,
  heading: 90,
};

async function runTask(data: unknown) {
  const fixes: LocationFix[] = [];
  const locationStream = new LocationStream(new FakeLocationProvider());
  locationStream.addConsumer({ needsFixes: () => true, handleFixes: (newFixes) => void fixes.push(...newFixes) });
  registerLocationTask({ ready: Promise.resolve(), locationStream });
  await jest.mocked(defineTask).mock.lastCall![1]({ data, error: null, executionInfo: { eventId: '1', taskName: '' } });
  return fixes;
}

it('rounds a fractional timestamp', async () => {
  expect(await runTask({ locations: [{ timestamp: 1000.6, coords }] })).toMatchObject([{ timestampMs: 1001 }]);
});

it('converts the platform’s missing-value markers to null', async () => {
  const marker = Platform.OS === 'ios' ? -1 : 0;
  const location = {
    timestamp: 1000,
    coords: { ...coords, speed: marker, heading: marker, altitude: 0, altitudeAccuracy: marker },
  };

  expect(await runTask({ locations: [location] })).toMatchObject([
    { speedMps: null, headingDeg: null, altitudeM: null },
  ]);
});

it('sorts a batch and drops repeated fixes', async () => {
  const fixes = await runTask({ locations: [2000, 1000, 2000].map((timestamp) => ({ timestamp, coords })) });

  expect(fixes.map((fix) => fix.timestampMs)).toEqual([1000, 2000]);
});

it('ignores an error event without data', async () => {
  expect(await runTask(null)).toEqual([]);
});
