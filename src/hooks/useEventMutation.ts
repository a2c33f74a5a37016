import { useMutation, type MutationMeta, type UseMutationResult } from '@tanstack/react-query';
import { hasErrorStatus, type ApiClient } from '@/services/api/client';
import { invalidateResources } from '@/services/api/queryClient';
import { getEventQueryKey } from '@/services/eventSync/eventSyncService';
import { useServices } from './useServices';

export type EventMutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

/** A write to one event. After a success or a 409 it settles only once the event has been refetched. */
export function useEventMutation<Input, Result>(
  eventId: string,
  sendRequest: (api: ApiClient, eventId: string, input: Input) => Promise<Result>,
  meta?: MutationMeta,
): EventMutation<Input, Result> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => sendRequest(api, eventId, input),
    onSettled: async (_result, error) => {
      if (error && !hasErrorStatus(error, 409)) return;
      invalidateResources(queryClient, ['events']);
      await queryClient.refetchQueries({ queryKey: getEventQueryKey(eventId) }, { cancelRefetch: false });
    },
    meta,
  });
}
