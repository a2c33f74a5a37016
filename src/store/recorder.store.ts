import { create } from 'zustand';
import type { Sample } from '@/domain/apiTypes';

export interface RecordingStatus {
  isPaused: boolean;
  /** The process was restarted during the recording, and the user has not resumed or paused it since. */
  isInterrupted: boolean;
  /** Samples are waiting in memory, because the last write failed. */
  hasStorageError: boolean;
  distanceKm: number;
  /** Up to the last sample. */
  durationMs: number;
  /** When the last sample arrived, by the system clock. Null until the first one after a start or a resume. */
  lastSampleReceivedAtMs: number | null;
  /** A bounded number of the latest samples, for the map and the gauges. */
  recentSamples: readonly Sample[];
}

interface RecorderState {
  /** Null when nothing is being recorded. The recorder service is the only writer. */
  recording: RecordingStatus | null;
}

export const useRecorderStore = create<RecorderState>(() => ({ recording: null }));
