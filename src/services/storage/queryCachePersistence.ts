import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { logError } from '@/utils/logError';
import { hasErrorStatus } from '../api/client';
import type { UserScopedService } from '../auth/userScopedService';
import type { LocalDatabase } from './localDatabase';

// When a cached response changes shape, append 'DELETE FROM cached_queries'.
const migrations = [
  `CREATE TABLE cached_queries (
    user_id TEXT NOT NULL,
    query_key TEXT NOT NULL,
    data TEXT NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    PRIMARY KEY (user_id, query_key)
  )`,
];

/** Bounds the work at launch. */
const MAX_QUERY_COUNT = 300;

interface CachedQueryRow {
  query_key: string;
  data: string;
  updated_at_ms: number;
}

/**
 * Saves the signed-in user's server responses for offline use, and deletes them at sign-out. Each response is a row,
 * because TanStack's persister would serialize every route geometry in the cache after each request.
 */
export function createQueryCachePersistence(queryClient: QueryClient, database: LocalDatabase): UserScopedService {
  let unsubscribe: (() => void) | undefined;

  async function restoreQueries(userId: string): Promise<void> {
    await database.migrate('queryCache', migrations);
    await database.runStatement(
      'DELETE FROM cached_queries WHERE rowid NOT IN (SELECT rowid FROM cached_queries ORDER BY updated_at_ms DESC LIMIT ?)',
      [MAX_QUERY_COUNT],
    );
    for (const row of await database.readRows<CachedQueryRow>('SELECT * FROM cached_queries WHERE user_id = ?', [
      userId,
    ])) {
      queryClient.setQueryData(JSON.parse(row.query_key) as QueryKey, JSON.parse(row.data), {
        updatedAt: row.updated_at_ms,
      });
    }
    void queryClient.invalidateQueries({ refetchType: 'none' });
  }

  function saveQuery(userId: string, { queryHash, state }: Query): Promise<void> {
    const row = [userId, queryHash, JSON.stringify(state.data), state.dataUpdatedAt];
    return database.runStatement('REPLACE INTO cached_queries VALUES (?, ?, ?, ?)', row);
  }

  function deleteQuery(userId: string, { queryHash }: Query): Promise<void> {
    return database.runStatement('DELETE FROM cached_queries WHERE user_id = ? AND query_key = ?', [userId, queryHash]);
  }

  return {
    async activate(userId) {
      queryClient.removeQueries();
      await restoreQueries(userId);
      unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        const query = event.query as Query;
        if (query.meta?.isTransient) return;
        const actionType = event.type === 'updated' ? event.action.type : event.type;
        if (actionType === 'success') saveQuery(userId, query).catch(logError('save query'));
        const isGone = actionType === 'removed' || (actionType === 'error' && hasErrorStatus(query.state.error, 404));
        if (isGone) deleteQuery(userId, query).catch(logError('delete saved query'));
      });
    },
    async deactivate(userId) {
      unsubscribe?.();
      queryClient.removeQueries();
      await database.runStatement('DELETE FROM cached_queries WHERE user_id = ?', [userId]);
    },
  };
}
