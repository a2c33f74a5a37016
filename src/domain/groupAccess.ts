import type { Group, GroupMember } from './apiTypes';

export function isGroupMember({ membership }: Group): boolean {
  return membership?.status === 'active';
}

export function isGroupOwner({ membership }: Group): boolean {
  return membership?.role === 'owner';
}

export function canViewGroupDetails(group: Group): boolean {
  return group.privacy === 'public' || isGroupMember(group);
}

/** Whether the user's role in group is above the role of member. */
export function canManageMember(group: Group, member: GroupMember): boolean {
  if (isGroupOwner(group)) return member.role !== 'owner';
  return group.membership?.role === 'organizer' && member.role === 'member';
}
