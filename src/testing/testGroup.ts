import type { Group, GroupInput } from '@/domain/apiTypes';
import { approveMember, createGroup, joinGroup } from '@/services/api/groups';
import type { TestAccount } from './testAccount';

type Account = Pick<TestAccount, 'api' | 'user'>;

/** Creates a group of owner and members, who join in that order. It is private unless input says otherwise. */
export async function createTestGroup(
  owner: Account,
  members: Account[] = [],
  input: Partial<GroupInput> = {},
): Promise<Group> {
  const group = await createGroup(owner.api, { name: 'Test Group', privacy: 'private', ...input });
  for (const member of members) {
    const { status } = await joinGroup(member.api, group.id);
    if (status === 'pending') await approveMember(owner.api, group.id, member.user.id);
  }
  return group;
}
