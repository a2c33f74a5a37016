import { useState, type ReactNode } from 'react';
import { MemberOptionsSheet } from '@/components/group/MemberOptionsSheet';
import { MemberRow } from '@/components/group/MemberRow';
import { useMemberActions } from '@/components/group/useMemberActions';
import {
  Button,
  IconButton,
  PagedList,
  QueryScreen,
  Screen,
  ScreenHeader,
  SearchField,
  SkeletonCards,
} from '@/components/ui';
import type { Group, GroupMember } from '@/domain/apiTypes';
import { canManageMember, isGroupOwner } from '@/domain/groupAccess';
import { useGroupMembers } from '@/hooks/groupMembers';
import { useGroup } from '@/hooks/groups';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';
import { formatCount } from '@/utils/text';

export function GroupMembersScreen({ route }: ScreenProps<'GroupMembers'>): ReactNode {
  const { groupId, isChoosingOwner = false } = route.params;
  return (
    <QueryScreen title="Members" query={useGroup(groupId)}>
      {(group) => <GroupMembers group={group} isChoosingOwner={isChoosingOwner && isGroupOwner(group)} />}
    </QueryScreen>
  );
}

function GroupMembers({ group, isChoosingOwner }: { group: Group; isChoosingOwner: boolean }): ReactNode {
  const [searchText, setSearchText] = useState('');
  // The member stays set while the sheet closes.
  const [sheet, setSheet] = useState<{ member: GroupMember; isOpen: boolean }>();
  const query = useGroupMembers(group.id, 'active', useDebouncedValue(searchText.trim()));
  const { transferOwnership } = useMemberActions(group);
  const countTitle = group.memberCount ? formatCount(group.memberCount, 'member') : 'Members';

  function renderAction(member: GroupMember): ReactNode {
    const { displayName } = member.user;
    if (!canManageMember(group, member)) return undefined;
    if (isChoosingOwner) {
      return (
        <Button
          label="Choose"
          accessibilityLabel={`Choose ${displayName}`}
          variant="text"
          size="compact"
          onPress={() => transferOwnership(member.user)}
        />
      );
    }
    return (
      <IconButton
        icon="ellipsis-horizontal"
        color="neutral"
        label={`Manage ${displayName}`}
        onPress={() => setSheet({ member, isOpen: true })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={isChoosingOwner ? 'Choose a new owner' : countTitle} />
      <PagedList
        query={query}
        keyExtractor={(member) => member.user.id}
        header={<SearchField placeholder="Search members" value={searchText} onChangeText={setSearchText} />}
        renderItem={(member) => <MemberRow member={member} trailing={renderAction(member)} />}
        skeleton={<SkeletonCards count={6} thumbnailSize={42} />}
        empty={{
          icon: 'search-outline',
          title: 'No member by that name',
          action: { label: 'Show everyone', onPress: () => setSearchText('') },
        }}
      />
      {sheet && <MemberOptionsSheet {...sheet} group={group} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </Screen>
  );
}
