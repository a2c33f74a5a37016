import type { Sample } from '@/domain/apiTypes';
import type { RecordingStatus } from '@/store/recorder.store';
import { useNow } from './useNow';

const STALE_SAMPLE_AGE_MS = 6000;

export type RecordingPhase = 'recording' | 'paused' | 'noSignal';

interface RecordingReadout {
  phase: RecordingPhase;
  /** "14:32" or "1:07:05". */
  elapsedTime: string;
  /** Undefined unless the phase is 'recording'. */
  currentSample: Sample | undefined;
}

function formatElapsedTime(elapsedMs: number): string {
  const secondCount = Math.floor(elapsedMs / 1000);
  const [hours, minutes] = [Math.floor(secondCount / 3600), Math.floor(secondCount / 60) % 60];
  const seconds = String(secondCount % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns the figures of a recording that change with time, also while no sample arrives. */
export function useRecordingReadout(recording: RecordingStatus): RecordingReadout {
  const { isPaused, durationMs, lastSampleReceivedAtMs, recentSamples } = recording;
  const nowMs = useNow(1000);
  const sampleAgeMs = Math.max(0, nowMs - (lastSampleReceivedAtMs ?? nowMs));
  const elapsedTime = formatElapsedTime(durationMs + sampleAgeMs);
  if (isPaused) return { phase: 'paused', elapsedTime, currentSample: undefined };
  if (lastSampleReceivedAtMs === null || sampleAgeMs > STALE_SAMPLE_AGE_MS) {
    return { phase: 'noSignal', elapsedTime, currentSample: undefined };
  }
  return { phase: 'recording', elapsedTime, currentSample: recentSamples.at(-1) };
}
