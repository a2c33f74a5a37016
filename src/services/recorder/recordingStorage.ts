import type { DriveSession, Sample } from '@/domain/apiTypes';
import type { SessionTags } from '@/domain/track/finishedSession';
import type { LocalDatabase } from '../storage/localDatabase';

/** The part of a recording, apart from its samples, that survives a restart. */
export interface RecordingHeader {
  userId: string;
  sessionId: string;
  tags: SessionTags;
  isPaused: boolean;
}

export interface StoredRecording extends RecordingHeader {
  /** The last write outside a pause, by the system clock, which can differ from the fixes' timestamps. */
  lastActiveAtMs: number;
}

export async function readRecording(database: LocalDatabase, userId: string): Promise<StoredRecording | null> {
  const [row] = await database.readRows<{ content: string }>('SELECT content FROM recordings WHERE user_id = ?', [
    userId,
  ]);
  return row ? (JSON.parse(row.content) as StoredRecording) : null;
}

export function writeRecording(
  database: LocalDatabase,
  recording: StoredRecording,
  newSamples: readonly Sample[],
): Promise<void> {
  const { userId, sessionId } = recording;
  const content = JSON.stringify(recording);
  return database.runTransaction(async (connection) => {
    await connection.runAsync('REPLACE INTO recordings VALUES (?, ?, ?)', [userId, sessionId, content]);
    await connection.runAsync(
      'INSERT INTO session_samples (session_id, content) SELECT ?, value FROM json_each(?) ORDER BY key',
      [sessionId, JSON.stringify(newSamples)],
    );
  });
}

/** Moves the user's recording to the upload queue as session. */
export function queueRecording(database: LocalDatabase, userId: string, session: DriveSession): Promise<void> {
  return database.runTransaction(async (connection) => {
    await connection.runAsync('DELETE FROM recordings WHERE user_id = ?', [userId]);
    await connection.runAsync('INSERT INTO local_sessions (session_id, user_id, content) VALUES (?, ?, ?)', [
      session.id,
      userId,
      JSON.stringify(session),
    ]);
  });
}

export function deleteRecording(database: LocalDatabase, userId: string): Promise<void> {
  return database.runTransaction(async (connection) => {
    await connection.runAsync(
      'DELETE FROM session_samples WHERE session_id IN (SELECT session_id FROM recordings WHERE user_id = ?)',
      [userId],
    );
    await connection.runAsync('DELETE FROM recordings WHERE user_id = ?', [userId]);
  });
}
