import {
  keepPreviousData,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { DriveSession, DriveSessionPage, DriveSessionPatch, MonthTotal, Sample } from '@/domain/apiTypes';
import type { DriveLogFilter, LoggedSession } from '@/domain/driveLog';
import { getDriveSession, listDriveSessions, listMonthTotals } from '@/services/api/driveSessions';
import { transientQueryOptions } from '@/services/api/queryClient';
import { buildSessionQueryKey, DRIVE_LOG_QUERY_KEY } from '@/services/sessionSync/sessionSyncService';
import { useSessionSyncStore } from '@/store/sessionSync.store';
import { useCurrentUser } from './useCurrentUser';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const PAGES_KEY = [...DRIVE_LOG_QUERY_KEY, 'pages'] as const;

export function useSyncedSessions(filter: DriveLogFilter): PagedQuery<DriveSession> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [...PAGES_KEY, filter],
    fetchPage: (cursor) => listDriveSessions(api, filter, cursor),
  });
}

export function useSyncedMonthTotals(carId: string | undefined): UseQueryResult<MonthTotal[]> {
  const { api } = useServices();
  return useQuery({ queryKey: [...DRIVE_LOG_QUERY_KEY, 'months', carId], queryFn: () => listMonthTotals(api, carId) });
}

interface SessionQuery {
  data: LoggedSession | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Returns a session from the upload queue, or else from the server. */
export function useDriveSession(sessionId: string): SessionQuery {
  const { api, queryClient } = useServices();
  const unsyncedSession = useSessionSyncStore((state) => state.unsyncedSessions.find(({ id }) => id === sessionId));

  function findInLog(): DriveSession | undefined {
    const logs = queryClient.getQueriesData<InfiniteData<DriveSessionPage>>({ queryKey: PAGES_KEY });
    return logs.flatMap(([, log]) => log?.pages.flatMap((page) => page.items) ?? []).find(({ id }) => id === sessionId);
  }

  const { data, error, refetch } = useQuery({
    queryKey: buildSessionQueryKey(sessionId),
    queryFn: () => getDriveSession(api, sessionId),
    initialData: findInLog,
    initialDataUpdatedAt: 0,
    enabled: !unsyncedSession,
  });
  return unsyncedSession ? { data: unsyncedSession, error: null, refetch } : { data, error, refetch };
}

export function useSessionSamples(sessionId: string): UseQueryResult<Sample[]> {
  const { sessionSync } = useServices();
  const { isPro } = useCurrentUser();
  return useQuery({
    ...transientQueryOptions,
    // The server includes G-forces only for Pro.
    queryKey: ['driveSessions', 'samples', sessionId, isPro],
    queryFn: () => sessionSync.readSamples(sessionId),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    structuralSharing: false,
  });
}

export function useUpdateDriveSession(
  sessionId: string,
  { hasInlineError = false } = {},
): UseMutationResult<void, Error, DriveSessionPatch> {
  const { sessionSync } = useServices();
  return useMutation({ mutationFn: (patch) => sessionSync.updateSession(sessionId, patch), meta: { hasInlineError } });
}

export function useDeleteDriveSession(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const { sessionSync } = useServices();
  return useMutation({ mutationFn: (sessionId) => sessionSync.deleteSession(sessionId), onSuccess: onDeleted });
}
