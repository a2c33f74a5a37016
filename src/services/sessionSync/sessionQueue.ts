import type { DriveSession, DriveSessionPatch, Sample } from '@/domain/apiTypes';
import type { SqlParameters } from '../device/sqlite';
import type { LocalDatabase } from '../storage/localDatabase';
import { readLocalSamples } from './sessionTables';

/** 'deleted' waits for its DELETE request, because an upload whose response was lost may have been stored. */
type SyncState = 'pending' | 'rejected' | 'deleted' | 'synced';

export interface QueueEntry {
  session: DriveSession;
  syncState: SyncState;
  rejectionCode: string | null;
  /** Counts local changes, so that the result of a request is not applied over a change made meanwhile. */
  revision: number;
}

/** The latest synced sessions keep their samples, so that they open offline. */
const RETAINED_SESSION_COUNT = 10;

/** One user's finished sessions on this phone. */
export class SessionQueue {
  constructor(
    private readonly database: LocalDatabase,
    private readonly userId: string,
  ) {}

  /** In the order in which the sessions were finished. */
  async listEntries(): Promise<QueueEntry[]> {
    const rows = await this.database.readRows<Omit<QueueEntry, 'session'> & { content: string }>(
      `SELECT content, sync_state AS syncState, rejection_code AS rejectionCode, revision
       FROM local_sessions WHERE user_id = ? ORDER BY sequence`,
      [this.userId],
    );
    return rows.map(({ content, ...entry }) => ({ ...entry, session: JSON.parse(content) as DriveSession }));
  }

  async findEntry(sessionId: string): Promise<QueueEntry | undefined> {
    return (await this.listEntries()).find(({ session }) => session.id === sessionId);
  }

  readSamples(sessionId: string): Promise<Sample[]> {
    return readLocalSamples(this.database, sessionId);
  }

  /** Applies patch and queues the upload again. Returns false if the session is not an unsynced one. */
  patchUnsynced(sessionId: string, patch: DriveSessionPatch): Promise<boolean> {
    // json_patch removes a member whose new value is null, as the API does.
    const assignments = "sync_state = 'pending', content = json_patch(content, ?)";
    return this.updateUnsynced(sessionId, assignments, [JSON.stringify(patch)]);
  }

  /** Returns false if the session is not an unsynced one. */
  markDeleted(sessionId: string): Promise<boolean> {
    return this.updateUnsynced(sessionId, "sync_state = 'deleted'", []);
  }

  markRejected({ session, revision }: QueueEntry, rejectionCode: string): Promise<void> {
    return this.database.runStatement(
      "UPDATE local_sessions SET sync_state = 'rejected', rejection_code = ? WHERE session_id = ? AND revision = ?",
      [rejectionCode, session.id, revision],
    );
  }

  async markSynced({ revision }: QueueEntry, storedSession: DriveSession): Promise<void> {
    await this.database.runStatement(
      "UPDATE local_sessions SET sync_state = 'synced', content = ? WHERE session_id = ? AND revision = ?",
      [JSON.stringify(storedSession), storedSession.id, revision],
    );
    await this.database.runStatement(
      `DELETE FROM local_sessions WHERE sequence IN (
         SELECT sequence FROM local_sessions WHERE user_id = ? AND sync_state = 'synced'
         ORDER BY sequence DESC LIMIT -1 OFFSET ?)`,
      [this.userId, RETAINED_SESSION_COUNT],
    );
  }

  replaceSynced(session: DriveSession): Promise<void> {
    return this.database.runStatement(
      "UPDATE local_sessions SET content = ? WHERE session_id = ? AND sync_state = 'synced'",
      [JSON.stringify(session), session.id],
    );
  }

  removeEntry(sessionId: string): Promise<void> {
    return this.database.runStatement('DELETE FROM local_sessions WHERE session_id = ? AND user_id = ?', [
      sessionId,
      this.userId,
    ]);
  }

  removeAllEntries(): Promise<void> {
    return this.database.runStatement('DELETE FROM local_sessions WHERE user_id = ?', [this.userId]);
  }

  private async updateUnsynced(sessionId: string, assignments: string, parameters: SqlParameters): Promise<boolean> {
    const rows = await this.database.readRows(
      `UPDATE local_sessions SET ${assignments}, rejection_code = NULL, revision = revision + 1
       WHERE session_id = ? AND user_id = ? AND sync_state IN ('pending', 'rejected') RETURNING session_id`,
      [...parameters, sessionId, this.userId],
    );
    return rows.length > 0;
  }
}
