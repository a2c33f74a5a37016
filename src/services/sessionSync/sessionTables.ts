import type { Sample } from '@/domain/apiTypes';
import type { LocalDatabase } from '../storage/localDatabase';

// A session's samples belong to its row in recordings until it is finished, and to its row in local_sessions after.
const migrations = [
  `CREATE TABLE recordings (user_id TEXT PRIMARY KEY, session_id TEXT NOT NULL, content TEXT NOT NULL);
   CREATE TABLE local_sessions (
     sequence INTEGER PRIMARY KEY,
     session_id TEXT NOT NULL UNIQUE,
     user_id TEXT NOT NULL,
     content TEXT NOT NULL,
     sync_state TEXT NOT NULL DEFAULT 'pending',
     rejection_code TEXT,
     revision INTEGER NOT NULL DEFAULT 0
   );
   CREATE TABLE session_samples (sequence INTEGER PRIMARY KEY, session_id TEXT NOT NULL, content TEXT NOT NULL);
   CREATE INDEX session_samples_by_session ON session_samples (session_id);
   CREATE TRIGGER delete_session_samples AFTER DELETE ON local_sessions BEGIN
     DELETE FROM session_samples WHERE session_id = OLD.session_id;
   END;`,
];

export function migrateSessionTables(database: LocalDatabase): Promise<void> {
  return database.migrate('driveSessions', migrations);
}

/** A stride of n returns every nth sample, and the first of each segment. */
export async function readLocalSamples(
  database: LocalDatabase,
  sessionId: string,
  stride: number = 1,
): Promise<Sample[]> {
  // One JSON text crosses the native boundary and is parsed faster than a row for each sample.
  const [{ elements }] = await database.readRows<{ elements: string | null }>(
    `SELECT group_concat(content) AS elements FROM (
       SELECT content FROM session_samples
       WHERE session_id = ? AND (sequence % ? = 0 OR content ->> 'isSegmentStart') ORDER BY sequence)`,
    [sessionId, stride],
  );
  return JSON.parse(`[${elements ?? ''}]`) as Sample[];
}
