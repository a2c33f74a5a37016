import { useMemo } from 'react';
import type { MonthTotal } from '@/domain/apiTypes';
import {
  addToMonthTotals,
  buildDriveLogRows,
  filterSessions,
  type DriveLogFilter,
  type DriveLogRow,
} from '@/domain/driveLog';
import { useSessionSyncStore } from '@/store/sessionSync.store';
import { useSyncedMonthTotals, useSyncedSessions } from './driveSessions';
import type { PagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

interface DriveLogQuery extends Pick<
  PagedQuery<unknown>,
  'error' | 'isLoadingError' | 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError' | 'fetchNextPage'
> {
  data: DriveLogRow[] | undefined;
  refetch: () => Promise<unknown>;
}

/** Merges the server's sessions with those that are still on the phone. */
export function useDriveLog({ carId, month }: DriveLogFilter): DriveLogQuery {
  const { sessionSync } = useServices();
  const sessionsQuery = useSyncedSessions({ carId, month });
  const totalsQuery = useSyncedMonthTotals(carId);
  const unsyncedSessions = useSessionSyncStore((state) => state.unsyncedSessions);

  const rows = useMemo(() => {
    const unsynced = filterSessions(unsyncedSessions, { carId, month });
    if (!sessionsQuery.data && unsynced.length === 0) return undefined;
    return buildDriveLogRows(sessionsQuery.data ?? [], unsynced, totalsQuery.data);
  }, [sessionsQuery.data, totalsQuery.data, unsyncedSessions, carId, month]);

  function refetch(): Promise<unknown> {
    void sessionSync.sendQueue();
    return Promise.all([sessionsQuery.refetch(), totalsQuery.refetch()]);
  }

  return { ...sessionsQuery, data: rows, refetch };
}

/** Returns the totals of every month with a synced or unsynced session. */
export function useDriveLogMonths(): MonthTotal[] {
  const { data: syncedTotals = [] } = useSyncedMonthTotals(undefined);
  const unsyncedSessions = useSessionSyncStore((state) => state.unsyncedSessions);
  return addToMonthTotals(syncedTotals, unsyncedSessions);
}
