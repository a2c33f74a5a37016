import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReportInput, UserSummary } from '@/domain/apiTypes';
import * as moderationApi from '@/services/api/moderation';
import type { ResourceName } from '@/services/api/queryClient';
import { requestConfirmation, showSuccessToast } from '@/services/feedback';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const blockResources: ResourceName[] = ['blocks', 'events', 'routes', 'liveDrives', 'notifications', 'profiles'];

export function useBlockedUsers(): PagedQuery<UserSummary> {
  const { api } = useServices();
  return usePagedQuery({ queryKey: ['blocks'], fetchPage: (cursor) => moderationApi.listBlockedUsers(api, cursor) });
}

/** Returns a function that asks for confirmation and then blocks the user. */
export function useBlockUser(): (user: UserSummary) => void {
  const { api } = useServices();
  const { mutate } = useMutation({
    mutationFn: (user: UserSummary) => moderationApi.blockUser(api, user.id),
    onSuccess: (_result, user) => showSuccessToast(`${user.displayName} is blocked`),
    meta: { invalidates: blockResources },
  });

  return async (user) => {
    const isConfirmed = await requestConfirmation({
      title: `Block ${user.displayName}?`,
      message: 'You won’t see each other’s comments, routes or live positions. They won’t be told.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) mutate(user);
  };
}

export function useUnblockUser(): (user: UserSummary) => void {
  const { api } = useServices();
  return useMutation({
    mutationFn: (user: UserSummary) => moderationApi.unblockUser(api, user.id),
    onSuccess: (_result, user) => showSuccessToast(`${user.displayName} is unblocked`),
    meta: { invalidates: blockResources },
  }).mutate;
}

export function useCreateReport(): UseMutationResult<void, Error, ReportInput> {
  const { api } = useServices();
  return useMutation({ mutationFn: (input) => moderationApi.createReport(api, input), meta: { hasInlineError: true } });
}
