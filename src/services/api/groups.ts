import type {
  Group,
  GroupInput,
  GroupMemberPage,
  GroupPage,
  GroupPatch,
  MemberRole,
  Membership,
} from '@/domain/apiTypes';
import type { ApiClient } from './client';

interface ListParams {
  search?: string;
  cursor?: string;
}

export async function listMyGroups(api: ApiClient, params: ListParams = {}): Promise<GroupPage> {
  return (await api.get<GroupPage>('/me/groups', { params })).data;
}

export async function listDiscoverableGroups(api: ApiClient, params: ListParams): Promise<GroupPage> {
  return (await api.get<GroupPage>('/groups', { params })).data;
}

export async function getGroup(api: ApiClient, groupId: string): Promise<Group> {
  return (await api.get<Group>(`/groups/${encodeURIComponent(groupId)}`)).data;
}

export async function createGroup(api: ApiClient, input: GroupInput): Promise<Group> {
  return (await api.post<Group>('/groups', input)).data;
}

export async function updateGroup(api: ApiClient, groupId: string, patch: GroupPatch): Promise<Group> {
  return (await api.patch<Group>(`/groups/${groupId}`, patch)).data;
}

export async function deleteGroup(api: ApiClient, groupId: string): Promise<void> {
  await api.delete(`/groups/${groupId}`);
}

export async function joinGroup(api: ApiClient, groupId: string): Promise<Membership> {
  return (await api.post<Membership>(`/groups/${groupId}/join`)).data;
}

export async function listMembers(
  api: ApiClient,
  groupId: string,
  params: ListParams & { status: 'active' | 'pending' },
): Promise<GroupMemberPage> {
  return (await api.get<GroupMemberPage>(`/groups/${groupId}/members`, { params })).data;
}

export async function approveMember(api: ApiClient, groupId: string, userId: string): Promise<void> {
  await api.post(`/groups/${groupId}/members/${userId}/approve`);
}

export async function declineMember(api: ApiClient, groupId: string, userId: string): Promise<void> {
  await api.post(`/groups/${groupId}/members/${userId}/decline`);
}

/** With the caller's own userId, leaves the group or withdraws the request. */
export async function removeMember(api: ApiClient, groupId: string, userId: string): Promise<void> {
  await api.delete(`/groups/${groupId}/members/${userId}`);
}

export async function setMemberRole(api: ApiClient, groupId: string, userId: string, role: MemberRole): Promise<void> {
  await api.put(`/groups/${groupId}/members/${userId}/role`, { role });
}
