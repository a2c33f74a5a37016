import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Group, GroupPage, Membership } from '@/domain/apiTypes';
import { isGroupMember } from '@/domain/groupAccess';
import * as groupsApi from '@/services/api/groups';
import { invalidateResources, type ResourceName } from '@/services/api/queryClient';
import { showSuccessToast } from '@/services/feedback';
import type { GroupValues } from '@/utils/groupSchemas';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const PENDING_POLL_INTERVAL_MS = 5000;

const membershipDependentResources: ResourceName[] = [
  'events',
  'liveDrives',
  'leaderboards',
  'notifications',
  'profiles',
];
export const membershipResources: ResourceName[] = ['groups', ...membershipDependentResources];

/** The groups that the user has joined or asked to join. */
export function useMyGroupsAndRequests(search: string = ''): PagedQuery<Group> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['groups', 'list', 'own', search],
    fetchPage: (cursor) => groupsApi.listMyGroups(api, { search: search || undefined, cursor }),
    isSearch: search !== '',
  });
}

/** The groups of which the user is an active member. */
export function useMyGroups(): Pick<PagedQuery<Group>, 'data' | 'error' | 'refetch'> {
  const { data, error, refetch } = useMyGroupsAndRequests();
  return { data: useMemo(() => data?.filter(isGroupMember), [data]), error, refetch };
}

export function useDiscoverableGroups(search: string): PagedQuery<Group> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['groups', 'list', 'discoverable', search],
    fetchPage: (cursor) => groupsApi.listDiscoverableGroups(api, { search: search || undefined, cursor }),
    isSearch: search !== '',
  });
}

function findListedGroup(queryClient: QueryClient, groupId: string): Group | undefined {
  return queryClient
    .getQueriesData<InfiniteData<GroupPage>>({ queryKey: ['groups', 'list'] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((group) => group.id === groupId);
}

/** Starts from a loaded list, so that a group opens at once and offline. Polls while the user's request is pending. */
export function useGroup(groupId: string): UseQueryResult<Group> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['groups', 'detail', groupId],
    queryFn: async ({ queryKey }) => {
      const group = await groupsApi.getGroup(api, groupId);
      const previousGroup = queryClient.getQueryData<Group>(queryKey);
      if (previousGroup && previousGroup.membership?.status !== group.membership?.status) {
        void queryClient.invalidateQueries({ queryKey: ['groups', 'list'] });
        invalidateResources(queryClient, membershipDependentResources);
      }
      return group;
    },
    initialData: () => findListedGroup(queryClient, groupId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) => state.data?.membership?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}

/** Updates groupId, or creates a group if it is undefined. Retries with one requestId create one group. */
export function useSaveGroup(
  groupId: string | undefined,
  requestId: string,
): UseMutationResult<Group, Error, GroupValues> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (values) =>
      groupId === undefined
        ? groupsApi.createGroup(api, { ...values, requestId, coverUrl: values.coverUrl ?? undefined })
        : groupsApi.updateGroup(api, groupId, values),
    onSuccess: (group) => queryClient.setQueryData(['groups', 'detail', group.id], group),
    meta: { hasInlineError: true, invalidates: membershipResources },
  });
}

export function useDeleteGroup(groupId: string): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => groupsApi.deleteGroup(api, groupId),
    meta: { invalidates: membershipResources },
  });
}

export function useJoinGroup(): UseMutationResult<Membership, Error, Group> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (group) => groupsApi.joinGroup(api, group.id),
    onSuccess: (membership, group) => {
      queryClient.setQueryData(['groups', 'detail', group.id], { ...group, membership });
      showSuccessToast(membership.status === 'active' ? `You joined ${group.name}` : `You asked to join ${group.name}`);
    },
    meta: { invalidates: membershipResources },
  });
}
