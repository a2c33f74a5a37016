import { randomUUID } from 'node:crypto';
import type { DriveSession } from '@/domain/apiTypes';
import { buildFinishedSession, type SessionTags } from '@/domain/track/finishedSession';
import { TrackFilter } from '@/domain/track/trackFilter';
import { accumulateSample, initialTrackTotals } from '@/domain/track/trackTotals';
import type { ApiClient } from '@/services/api/client';
import { uploadDriveSession } from '@/services/api/driveSessions';
import { simulateFixes, type SimulatedDrive } from './simulatedFixes';

/** Passes a simulated drive through the recorder's filter and uploads it. */
export function uploadSimulatedSession(api: ApiClient, drive: SimulatedDrive & SessionTags): Promise<DriveSession> {
  const filter = new TrackFilter();
  const samples = simulateFixes(drive).flatMap((fix) => filter.addFix(fix));
  const totals = samples.reduce(accumulateSample, initialTrackTotals);
  return uploadDriveSession(api, buildFinishedSession(randomUUID(), drive, totals, samples), samples);
}
