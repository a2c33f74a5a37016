import { findGForcePeaks } from '@/domain/track/trackAnalysis';
import { useSessionSyncStore } from '@/store/sessionSync.store';
import { startOfflineServices } from '@/testing/offlineServices';
import { readRecordedFixes } from '@/testing/recordedTracks';

const describeWithData = process.env.TEST_DATA_DIRECTORY ? describe : describe.skip;

describeWithData('receiver logs (need TEST_DATA_DIRECTORY)', () => {
  it.each([
    { fileName: 'dg100-ontario.gpx', expectedKm: 318, expectedMaxKmh: 131 },
    { fileName: 'm241-lazio.gpx', expectedKm: 10.5, expectedMaxKmh: 66 },
    { fileName: 'etrex-car-visnjan.gpx', expectedKm: 2.7, expectedMaxKmh: 91 },
    { fileName: 'car-imu-dresden.csv', expectedKm: 1.8, expectedMaxKmh: 58 },
    { fileName: 'stationary.nmea', expectedKm: 0, expectedMaxKmh: 0 },
  ])('records $expectedKm km from $fileName', async ({ fileName, expectedKm, expectedMaxKmh }) => {
    const { recorder, locationStream } = await startOfflineServices();
    const fixes = readRecordedFixes(fileName);
    await recorder.startRecording();

    await locationStream.dispatchFixes(fixes);
    await recorder.stopRecording();

    const sessions = useSessionSyncStore.getState().unsyncedSessions;
    const actualKm = sessions.reduce((sum, { distanceKm }) => sum + distanceKm, 0);
    expect(fixes.length).toBeGreaterThan(100);
    expect(Math.abs(actualKm - expectedKm)).toBeLessThanOrEqual(0.04 * expectedKm);
    expect(Math.max(0, ...sessions.map(({ maxSpeedKmh }) => maxSpeedKmh))).toBeCloseTo(expectedMaxKmh, -1);
  });

  it('derives the cornering force of a town drive from its gyroscope', async () => {
    const { recorder, locationStream, sessionSync, device } = await startOfflineServices();
    await recorder.startRecording();

    for (const { yawRateRadPerS = null, ...fix } of readRecordedFixes('car-imu-dresden.csv')) {
      device.motion.yawRateRadPerS = yawRateRadPerS;
      await locationStream.dispatchFixes([fix]);
    }

    const samples = await sessionSync.readSamples((await recorder.stopRecording())!);
    expect(findGForcePeaks(samples).corneringG).toBeCloseTo(0.4, 1);
  });
});
