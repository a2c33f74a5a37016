import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { LiveDrive, LiveDriveInput, LiveDriveSummary } from '@/domain/apiTypes';
import * as liveDrivesApi from '@/services/api/liveDrives';
import { transientQueryOptions } from '@/services/api/queryClient';
import { useServices } from './useServices';

// There is no remote push, so a visible screen polls for a drive that has just started.
const POLL_INTERVAL_MS = 15_000;

/** Returns the newest running drives that the user may join. */
export function useRunningLiveDrives(filter: LiveDriveInput = {}): UseQueryResult<LiveDrive[]> {
  const { api } = useServices();
  return useQuery({
    ...transientQueryOptions,
    queryKey: ['liveDrives', 'running', filter],
    queryFn: async () => (await liveDrivesApi.listLiveDrives(api, filter)).items,
    refetchInterval: useIsFocused() && POLL_INTERVAL_MS,
  });
}

export function useLiveDrive(liveDriveId: string): UseQueryResult<LiveDrive> {
  const { api } = useServices();
  return useQuery({
    ...transientQueryOptions,
    queryKey: ['liveDrives', 'detail', liveDriveId],
    queryFn: () => liveDrivesApi.getLiveDrive(api, liveDriveId),
  });
}

export function useLiveDriveSummary(eventId: string): UseQueryResult<LiveDriveSummary> {
  const { api } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['liveDrives', 'summary', eventId],
    queryFn: () => liveDrivesApi.getLiveDriveSummary(api, eventId),
    // A car that was not heard from reports its finish when it has signal again.
    refetchInterval: ({ state }) =>
      isFocused && Boolean(state.data?.entries.some(({ outcome }) => outcome === 'stale')) && POLL_INTERVAL_MS,
  });
}

export function useEndLiveDrive(liveDriveId: string): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => liveDrivesApi.endLiveDrive(api, liveDriveId),
    meta: { invalidates: ['liveDrives', 'groups'] },
  });
}

export function useAdmitParticipant(liveDriveId: string): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({ mutationFn: (userId) => liveDrivesApi.admitParticipant(api, liveDriveId, userId) });
}

export function useRemoveParticipant(liveDriveId: string): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({ mutationFn: (userId) => liveDrivesApi.removeParticipant(api, liveDriveId, userId) });
}
