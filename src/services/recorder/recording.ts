import type { Sample } from '@/domain/apiTypes';
import { buildFinishedSession, type SessionTags } from '@/domain/track/finishedSession';
import type { MotionFix } from '@/domain/track/segmentSampler';
import { MIN_SAMPLE_INTERVAL_MS, TrackFilter } from '@/domain/track/trackFilter';
import { accumulateSample, initialTrackTotals } from '@/domain/track/trackTotals';
import type { RecordingStatus } from '@/store/recorder.store';
import { readLocalSamples } from '../sessionSync/sessionTables';
import type { LocalDatabase } from '../storage/localDatabase';
import {
  deleteRecording,
  queueRecording,
  readRecording,
  writeRecording,
  type RecordingHeader,
} from './recordingStorage';

const MAX_SESSION_DURATION_MS = 24 * 60 * 60_000;
const MAX_SESSION_SAMPLE_COUNT = MAX_SESSION_DURATION_MS / MIN_SAMPLE_INTERVAL_MS;
const PREVIEW_SAMPLE_COUNT = 500;
const MAX_RECENT_SAMPLE_COUNT = 1200;
// A restart within this time is bridged like a tunnel, in which Android destroys a headless runtime for lack of fixes.
const MAX_BRIDGED_INTERRUPTION_MS = 15 * 60_000;
// Longer than a lunch stop and shorter than a night.
const MAX_PAUSE_WITHIN_DRIVE_MS = 4 * 60 * 60_000;

/** One session while it is being recorded. Its methods must not be called concurrently. */
export class Recording {
  private filter = new TrackFilter();
  private totals = initialTrackTotals;
  private unsavedSamples: Sample[] = [];
  private recentSamples: Sample[] = [];
  private lastSampleReceivedAtMs: number | null = null;
  private isInterrupted = false;
  private lastActiveAtMs = Date.now();

  constructor(
    private readonly database: LocalDatabase,
    public header: RecordingHeader,
  ) {}

  /** Returns the recording that an earlier process left for userId, paused if that was long ago. */
  static async restoreRecording(database: LocalDatabase, userId: string): Promise<Recording | null> {
    const stored = await readRecording(database, userId);
    if (!stored) return null;
    const { lastActiveAtMs, ...header } = stored;
    const isPaused = header.isPaused || Math.abs(Date.now() - lastActiveAtMs) > MAX_BRIDGED_INTERRUPTION_MS;
    const recording = new Recording(database, { ...header, isPaused });
    const samples = await readLocalSamples(database, header.sessionId);
    recording.countSamples(samples);
    recording.filter.continueAfter(samples);
    recording.isInterrupted = !header.isPaused;
    recording.lastActiveAtMs = lastActiveAtMs;
    return recording;
  }

  getStatus(): RecordingStatus {
    return {
      isPaused: this.header.isPaused,
      isInterrupted: this.isInterrupted,
      hasStorageError: this.unsavedSamples.length > 0,
      distanceKm: this.totals.distanceM / 1000,
      durationMs: this.totals.durationMs,
      lastSampleReceivedAtMs: this.lastSampleReceivedAtMs,
      recentSamples: this.recentSamples,
    };
  }

  /** Whether the recording has been paused for so long that a new start means another drive. */
  isAbandoned(): boolean {
    return this.header.isPaused && Date.now() - this.lastActiveAtMs > MAX_PAUSE_WITHIN_DRIVE_MS;
  }

  hasCapacityFor({ timestampMs }: MotionFix): boolean {
    const { sampleCount, startedAtMs } = this.totals;
    if (sampleCount === 0) return true;
    return sampleCount < MAX_SESSION_SAMPLE_COUNT && timestampMs - startedAtMs < MAX_SESSION_DURATION_MS;
  }

  addFix(fix: MotionFix): void {
    const samples = this.filter.addFix(fix);
    if (samples.length === 0) return;
    this.countSamples(samples);
    this.unsavedSamples.push(...samples);
    this.lastSampleReceivedAtMs = Date.now();
  }

  /** Sets the tags that are defined, and keeps the others. */
  applyTags(tags: SessionTags): void {
    const current = this.header.tags;
    const { title = current.title, carId = current.carId, routeId = current.routeId } = tags;
    this.header = { ...this.header, tags: { title, carId, routeId } };
  }

  setPaused(isPaused: boolean): void {
    this.isInterrupted = false;
    if (isPaused === this.header.isPaused) return;
    this.header = { ...this.header, isPaused };
    this.filter = new TrackFilter();
    this.lastSampleReceivedAtMs = null;
  }

  /** After a failure the samples stay in memory, and the next call writes them. */
  async saveChanges(): Promise<void> {
    if (!this.header.isPaused) this.lastActiveAtMs = Date.now();
    await writeRecording(this.database, { ...this.header, lastActiveAtMs: this.lastActiveAtMs }, this.unsavedSamples);
    this.unsavedSamples = [];
  }

  /** Queues the session for upload and returns its id. A session without distance is deleted, and gives null. */
  async finishSession(): Promise<string | null> {
    const { userId, sessionId, tags } = this.header;
    if (this.totals.distanceM === 0) {
      await deleteRecording(this.database, userId);
      return null;
    }
    if (this.unsavedSamples.length > 0) await this.saveChanges();
    const stride = Math.ceil(this.totals.sampleCount / PREVIEW_SAMPLE_COUNT);
    const previewSamples = await readLocalSamples(this.database, sessionId, stride);
    await queueRecording(this.database, userId, buildFinishedSession(sessionId, tags, this.totals, previewSamples));
    return sessionId;
  }

  private countSamples(samples: readonly Sample[]): void {
    const recentSamples = this.recentSamples.slice();
    for (const sample of samples) {
      // A long stop must not push the driven line off the map.
      const isRepeatedStop = sample.speedKmh === 0 && this.totals.lastSample?.speedKmh === 0 && !sample.isSegmentStart;
      if (!isRepeatedStop) recentSamples.push(sample);
      this.totals = accumulateSample(this.totals, sample);
    }
    this.recentSamples = recentSamples.slice(-MAX_RECENT_SAMPLE_COUNT);
  }
}
