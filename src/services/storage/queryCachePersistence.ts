import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { hasErrorStatus } from '../api/client';
import type { UserScopedService } from '../auth/userScopedService';
import type { LocalDatabase } from './localDatabase';

// SQLite holds the cache, because AsyncStorage on Android cannot read a value above 2 MB.
const migrations = ['CREATE TABLE query_caches (user_id TEXT PRIMARY KEY, content TEXT NOT NULL)'];

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Change this when a cached response changes shape: the saved cache is then discarded and refetched. */
const CACHE_VERSION = '1';

/** Saves the signed-in user's server responses for offline use, and deletes them at sign-out. */
export function createQueryCachePersistence(queryClient: QueryClient, database: LocalDatabase): UserScopedService {
  let activeUserId: string | null = null;
  let unsubscribe: (() => void) | undefined;

  const storage = {
    async getItem(userId: string): Promise<string | undefined> {
      const [row] = await database.readRows<{ content: string }>('SELECT content FROM query_caches WHERE user_id = ?', [
        userId,
      ]);
      return row?.content;
    },
    async setItem(userId: string, content: string): Promise<void> {
      // Writes are throttled, so one can arrive after sign-out.
      if (userId === activeUserId)
        await database.runStatement('REPLACE INTO query_caches VALUES (?, ?)', [userId, content]);
    },
    removeItem: (userId: string): Promise<void> =>
      database.runStatement('DELETE FROM query_caches WHERE user_id = ?', [userId]),
  };

  return {
    async activate(userId) {
      activeUserId = userId;
      queryClient.removeQueries();
      await database.migrate('queryCache', migrations);
      const options = {
        queryClient,
        persister: createAsyncStoragePersister({ storage, key: userId }),
        buster: CACHE_VERSION,
      };
      await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS });
      void queryClient.invalidateQueries({ refetchType: 'none' });
      unsubscribe = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: { shouldDehydrateQuery: shouldSaveQuery },
      });
    },
    async deactivate(userId) {
      activeUserId = null;
      unsubscribe?.();
      await storage.removeItem(userId);
      queryClient.removeQueries();
    },
  };
}

/** The library's default would drop a query whose refetch failed, which is when its data is needed. */
function shouldSaveQuery({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
  return state.data !== undefined && isRecent && !meta?.isTransient && !hasErrorStatus(state.error, 404);
}
