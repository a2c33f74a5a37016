import { focusManager, onlineManager } from '@tanstack/react-query';
import type { DriveSession } from '@/domain/apiTypes';
import { logError } from '@/utils/logError';
import { createSerialQueue } from '@/utils/serialQueue';
import { ApiError, hasErrorStatus, type ApiClient } from '../api/client';
import * as sessionApi from '../api/driveSessions';
import type { QueueEntry, SessionQueue } from './sessionQueue';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

// The server answers invalid_request to a body that was cut off.
const TRANSIENT_ERROR_CODES = ['concurrent_change', 'invalid_request'];

/** Exponential backoff, between half and all of the nominal delay. */
export function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);
}

export function ignoreNotFound(error: unknown): void {
  if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
}

function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return !error.isRetryable && error.status !== 401 && !TRANSIENT_ERROR_CODES.includes(error.code);
}

/** Sends one user's queue with that user's token, whichever account is signed in when a request leaves. */
export class SyncWorker {
  private readonly abortController = new AbortController();
  private readonly enqueue = createSerialQueue();
  private readonly requestOptions: sessionApi.RequestOptions;
  private readonly unsubscribeFunctions: (() => void)[];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly api: ApiClient,
    token: string,
    private readonly queue: SessionQueue,
    private readonly handleEntrySettled: (sessionId: string) => Promise<void>,
  ) {
    this.requestOptions = { headers: { Authorization: `Bearer ${token}` }, signal: this.abortController.signal };
    this.unsubscribeFunctions = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isAvailable) => isAvailable && void this.sendQueue()),
    );
  }

  /** Tries each waiting entry once, and schedules another pass if any failed. It never rejects. */
  sendQueue(): Promise<void> {
    return this.enqueue(async () => {
      clearTimeout(this.retryTimer);
      const isComplete = await this.sendEntries().catch(logError('read session queue'));
      if (isComplete) this.failureCount = 0;
      if (isComplete || this.abortController.signal.aborted) return;
      this.retryTimer = setTimeout(() => void this.sendQueue(), calculateRetryDelayMs(this.failureCount++));
    });
  }

  stopSending(): void {
    this.abortController.abort();
    clearTimeout(this.retryTimer);
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
  }

  /** Returns whether no entry needs a retry. A failing entry does not hold up the later ones. */
  private async sendEntries(): Promise<boolean> {
    let isComplete = true;
    for (const entry of await this.queue.listEntries()) {
      if (entry.syncState !== 'pending' && entry.syncState !== 'deleted') continue;
      if (this.abortController.signal.aborted) return false;
      try {
        await (entry.syncState === 'deleted' ? this.sendDeletion(entry) : this.sendUpload(entry));
        await this.handleEntrySettled(entry.session.id);
      } catch (error) {
        if (!(error instanceof ApiError)) logError(`sync session ${entry.session.id}`)(error);
        if (!onlineManager.isOnline()) return false;
        isComplete = false;
      }
    }
    return isComplete;
  }

  private async sendDeletion({ session }: QueueEntry): Promise<void> {
    await sessionApi.deleteDriveSession(this.api, session.id, this.requestOptions).catch(ignoreNotFound);
    await this.queue.removeEntry(session.id);
  }

  private async sendUpload(entry: QueueEntry): Promise<void> {
    const { session, revision } = entry;
    try {
      const samples = await this.queue.readSamples(session.id);
      const storedSession = await sessionApi.uploadDriveSession(this.api, session, samples, this.requestOptions);
      // An earlier upload may have been stored before an edit, and a repeated upload changes nothing.
      const hasUnsentEdit = storedSession.title !== session.title || storedSession.carId !== session.carId;
      await this.queue.markSynced(entry, revision > 0 && hasUnsentEdit ? await this.sendEdit(session) : storedSession);
    } catch (error) {
      if (!isRejection(error)) throw error;
      if (hasErrorStatus(error, 410)) await this.queue.removeEntry(session.id);
      else await this.queue.markRejected(entry, error.code);
    }
  }

  private async sendEdit(session: DriveSession): Promise<DriveSession> {
    const patch = { title: session.title, carId: session.carId ?? null };
    try {
      return await sessionApi.updateDriveSession(this.api, session.id, patch, this.requestOptions);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'unknown_session_car')) throw error;
      return this.sendEdit({ ...session, carId: undefined });
    }
  }
}
