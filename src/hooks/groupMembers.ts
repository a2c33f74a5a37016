import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { GroupMember, MemberRole } from '@/domain/apiTypes';
import type { ApiClient } from '@/services/api/client';
import * as groupsApi from '@/services/api/groups';
import { invalidateResources } from '@/services/api/queryClient';
import { membershipResources } from './groups';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

export function useGroupMembers(
  groupId: string,
  status: 'active' | 'pending',
  search: string = '',
): PagedQuery<GroupMember> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['groups', 'members', groupId, status, search],
    fetchPage: (cursor) => groupsApi.listMembers(api, groupId, { status, search: search || undefined, cursor }),
    isSearch: search !== '',
  });
}

function useMembershipMutation<Input>(
  changeMembership: (api: ApiClient, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => changeMembership(api, input),
    // A refusal usually means that another organizer changed the membership first.
    onError: () => invalidateResources(queryClient, ['groups']),
    meta: { invalidates: membershipResources },
  });
}

export function useAnswerJoinRequest(
  groupId: string,
): UseMutationResult<void, Error, { userId: string; isApproved: boolean }> {
  return useMembershipMutation((api, { userId, isApproved }) =>
    isApproved ? groupsApi.approveMember(api, groupId, userId) : groupsApi.declineMember(api, groupId, userId),
  );
}

/** The mutation takes a user id. The user's own id leaves the group or withdraws their request. */
export function useRemoveMember(groupId: string): UseMutationResult<void, Error, string> {
  return useMembershipMutation((api, userId) => groupsApi.removeMember(api, groupId, userId));
}

export function useSetMemberRole(
  groupId: string,
): UseMutationResult<void, Error, { userId: string; role: MemberRole }> {
  return useMembershipMutation((api, { userId, role }) => groupsApi.setMemberRole(api, groupId, userId, role));
}
