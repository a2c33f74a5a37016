import { randomUUID } from 'expo-crypto';
import type { LocationFix } from '@/domain/locationFix';
import type { SessionTags } from '@/domain/track/finishedSession';
import { useRecorderStore } from '@/store/recorder.store';
import { logError } from '@/utils/logError';
import { createSerialQueue } from '@/utils/serialQueue';
import type { SignOutReason, UserScopedService } from '../auth/userScopedService';
import type { CoreServices } from '../coreServices';
import type { SessionSyncService } from '../sessionSync/sessionSyncService';
import { Recording } from './recording';
import { deleteRecording } from './recordingStorage';

type StopListener = () => Promise<void> | void;

/** Records the location stream into SQLite, and hands each finished session to the sync service. */
export class RecorderService implements UserScopedService {
  private userId: string | null = null;
  private recording: Recording | null = null;
  private readonly stopListeners: StopListener[] = [];
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly core: CoreServices,
    private readonly sessionSync: SessionSyncService,
  ) {
    core.locationStream.addConsumer({
      needsFixes: () => this.needsFixes(),
      handleFixes: (fixes) => this.runChange(() => this.recordFixes(fixes)),
    });
  }

  async activate(userId: string): Promise<void> {
    await this.runChange(async () => {
      this.userId = userId;
      this.recording = await Recording.restoreRecording(this.core.database, userId);
    });
    if (this.recording) this.synchronizeSensors().catch(logError('restart location updates'));
  }

  /** A recording is paused, and is there again at the user's next sign-in. */
  async deactivate(userId: string, reason: SignOutReason): Promise<void> {
    await this.runChange(async () => {
      const { recording } = this;
      this.userId = null;
      this.recording = null;
      this.synchronizeSensors().catch(logError('stop location updates'));
      recording?.setPaused(true);
      await (reason === 'accountDeleted' ? deleteRecording(this.core.database, userId) : recording?.saveChanges());
    });
  }

  /** Starts a session, or resumes the one in progress and applies tags to it. An abandoned one is saved as it is. */
  async startRecording(tags: SessionTags = {}): Promise<void> {
    if (this.recording?.isAbandoned()) await this.runChange(() => this.replaceRecording(null));
    const isNewSession = this.recording === null;
    await this.runChange(async () => {
      if (!this.userId) throw new Error('startRecording was called without an active user');
      this.recording ??= this.createRecording(this.userId, { carId: await this.sessionSync.findLastCarId() });
      this.recording.applyTags(tags);
    });
    try {
      await this.resumeRecording();
    } catch (error) {
      if (isNewSession) await this.runChange(() => this.replaceRecording(null));
      throw error;
    }
  }

  pauseRecording(): Promise<void> {
    return this.setPaused(true);
  }

  /** The recording stays paused if location updates cannot start. */
  async resumeRecording(): Promise<void> {
    try {
      await this.setPaused(false);
    } catch (error) {
      await this.setPaused(true).catch(logError('pause recording'));
      throw error;
    }
  }

  /** Returns the id of the finished session, or null if there was no distance to save. */
  async stopRecording(): Promise<string | null> {
    // The listeners run first, so that a storage failure cannot keep location sharing on.
    for (const listener of this.stopListeners) await Promise.resolve(listener()).catch(logError('run stop listener'));
    const sessionId = await this.runChange(() => this.replaceRecording(null));
    await this.synchronizeSensors().catch(logError('stop location updates'));
    return sessionId;
  }

  /** listener runs for stopRecording only: not for a pause, a sign-out or the split after 24 hours. */
  addStopListener(listener: StopListener): void {
    this.stopListeners.push(listener);
  }

  private needsFixes(): boolean {
    return this.recording?.header.isPaused === false;
  }

  private createRecording(userId: string, tags: SessionTags): Recording {
    return new Recording(this.core.database, { userId, sessionId: randomUUID(), tags, isPaused: false });
  }

  private async setPaused(isPaused: boolean): Promise<void> {
    await this.runChange(async () => {
      this.recording?.setPaused(isPaused);
      await this.recording?.saveChanges();
    });
    await this.synchronizeSensors();
  }

  private async recordFixes(fixes: readonly LocationFix[]): Promise<void> {
    // The sensor's mean covers the whole batch, so it describes a fix only if that fix arrives alone.
    const sensorYawRate = this.core.device.motion.takeYawRate();
    const yawRateRadPerS = fixes.length === 1 ? sensorYawRate : null;
    for (const fix of fixes) {
      if (!this.recording || !this.needsFixes()) return;
      const { userId, tags } = this.recording.header;
      if (!this.recording.hasCapacityFor(fix)) await this.replaceRecording(this.createRecording(userId, tags));
      this.recording.addFix({ ...fix, yawRateRadPerS });
    }
    await this.recording?.saveChanges();
  }

  /** Finishes the current session and returns its id, or null if there was no distance to save. */
  private async replaceRecording(nextRecording: Recording | null): Promise<string | null> {
    if (!this.recording) return null;
    const sessionId = await this.recording.finishSession();
    this.recording = nextRecording;
    await this.sessionSync.handleQueueChange();
    return sessionId;
  }

  private synchronizeSensors(): Promise<void> {
    const { device, locationStream } = this.core;
    if (this.needsFixes()) device.motion.startUpdates().catch(logError('start motion updates'));
    else device.motion.stopUpdates();
    return locationStream.synchronize();
  }

  /** Runs change after all earlier ones, and publishes the resulting status even if it fails. */
  private runChange<Result>(change: () => Promise<Result>): Promise<Result> {
    return this.enqueue(() =>
      change().finally(() => useRecorderStore.setState({ recording: this.recording?.getStatus() ?? null })),
    );
  }
}
