import type { DriveSessionPatch, Sample } from '@/domain/apiTypes';
import type { LoggedSession } from '@/domain/driveLog';
import { useRecorderStore } from '@/store/recorder.store';
import { useSessionSyncStore } from '@/store/sessionSync.store';
import * as sessionApi from '../api/driveSessions';
import { invalidateResources } from '../api/queryClient';
import type { SignOutReason, UserScopedService } from '../auth/userScopedService';
import type { CoreServices } from '../coreServices';
import { SessionQueue, type QueueEntry } from './sessionQueue';
import { migrateSessionTables } from './sessionTables';
import { ignoreNotFound, SyncWorker } from './syncWorker';

export const DRIVE_LOG_QUERY_KEY = ['driveSessions', 'log'] as const;

export function buildSessionQueryKey(sessionId: string): readonly ['driveSessions', 'detail', string] {
  return ['driveSessions', 'detail', sessionId];
}

function selectUnsyncedSessions(entries: QueueEntry[]): LoggedSession[] {
  return entries.flatMap(({ session, syncState, rejectionCode }) =>
    syncState === 'pending' || syncState === 'rejected'
      ? [{ ...session, syncState, rejectionCode: rejectionCode ?? undefined }]
      : [],
  );
}

/** Uploads finished sessions, and directs reads and changes to the phone or the server, whichever has the session. */
export class SessionSyncService implements UserScopedService {
  private scope: { queue: SessionQueue; worker: SyncWorker } | null = null;

  constructor(private readonly core: CoreServices) {}

  async activate(userId: string): Promise<void> {
    const { api, auth, database } = this.core;
    await migrateSessionTables(database);
    const queue = new SessionQueue(database, userId);
    const worker = new SyncWorker(api, auth.getToken() ?? '', queue, (id) => this.publishServerChange(queue, id));
    this.scope?.worker.stopSending();
    this.scope = { queue, worker };
    await this.handleQueueChange();
  }

  async deactivate(_userId: string, reason: SignOutReason): Promise<void> {
    const { scope } = this;
    this.scope = null;
    scope?.worker.stopSending();
    useSessionSyncStore.setState({ unsyncedSessions: [] });
    if (reason === 'accountDeleted') await scope?.queue.removeAllEntries();
  }

  /** Publishes the queue and starts sending it, without waiting for the network. */
  async handleQueueChange(): Promise<void> {
    await this.publishQueue(this.getQueue());
    void this.sendQueue();
  }

  /** Resolves after each waiting session has been tried once. */
  async sendQueue(): Promise<void> {
    await this.scope?.worker.sendQueue();
  }

  /** Counts the drives that exist only on this phone, a recording in progress included. */
  async countUnsyncedSessions(): Promise<number> {
    const recordingCount = useRecorderStore.getState().recording?.distanceKm ? 1 : 0;
    return selectUnsyncedSessions(await this.getQueue().listEntries()).length + recordingCount;
  }

  /** Returns the car of the last session that was finished on this phone. */
  async findLastCarId(): Promise<string | undefined> {
    return (await this.getQueue().listEntries()).at(-1)?.session.carId;
  }

  async readSamples(sessionId: string): Promise<Sample[]> {
    const queue = this.getQueue();
    const isLocal = (await queue.findEntry(sessionId)) !== undefined;
    return isLocal ? queue.readSamples(sessionId) : sessionApi.listSamples(this.core.api, sessionId);
  }

  /** Works offline for an unsynced session, and queues a rejected one again. */
  async updateSession(sessionId: string, patch: DriveSessionPatch): Promise<void> {
    const queue = this.getQueue();
    if (await queue.patchUnsynced(sessionId, patch)) return this.handleQueueChange();
    const session = await sessionApi.updateDriveSession(this.core.api, sessionId, patch);
    await queue.replaceSynced(session);
    this.core.queryClient.setQueryData(buildSessionQueryKey(sessionId), session);
    void this.refetchDependentQueries();
  }

  /** Works offline for an unsynced session. */
  async deleteSession(sessionId: string): Promise<void> {
    const queue = this.getQueue();
    if (await queue.markDeleted(sessionId)) return this.handleQueueChange();
    await sessionApi.deleteDriveSession(this.core.api, sessionId).catch(ignoreNotFound);
    await queue.removeEntry(sessionId);
    void this.refetchDependentQueries();
  }

  private getQueue(): SessionQueue {
    if (!this.scope) throw new Error('SessionSyncService was used without an active user');
    return this.scope.queue;
  }

  /** The caches get the session before it leaves the store, so that it never disappears from a screen. */
  private async publishServerChange(queue: SessionQueue, sessionId: string): Promise<void> {
    const entry = await queue.findEntry(sessionId);
    if (queue !== this.scope?.queue) return;
    if (entry?.syncState === 'synced')
      this.core.queryClient.setQueryData(buildSessionQueryKey(sessionId), entry.session);
    await this.refetchDependentQueries();
    await this.publishQueue(queue);
  }

  /** Resolves when the log has been refetched. */
  private refetchDependentQueries(): Promise<void> {
    invalidateResources(this.core.queryClient, ['account', 'profiles', 'cars', 'leaderboards']);
    return this.core.queryClient.invalidateQueries({ queryKey: DRIVE_LOG_QUERY_KEY });
  }

  private async publishQueue(queue: SessionQueue): Promise<void> {
    const unsyncedSessions = selectUnsyncedSessions(await queue.listEntries());
    if (queue === this.scope?.queue) useSessionSyncStore.setState({ unsyncedSessions });
  }
}
