import type { ReactNode } from 'react';
import { OptionsSheet, type ModalSheetProps } from '@/components/ui';
import type { Group, GroupMember } from '@/domain/apiTypes';
import { isGroupOwner } from '@/domain/groupAccess';
import { useMemberActions } from './useMemberActions';

interface MemberOptionsSheetProps extends ModalSheetProps {
  group: Group;
  member: GroupMember;
}

export function MemberOptionsSheet({
  group,
  member: { user, role },
  ...sheetProps
}: MemberOptionsSheetProps): ReactNode {
  const { setOrganizer, transferOwnership, removeMember } = useMemberActions(group);
  const isOwner = isGroupOwner(group);
  return (
    <OptionsSheet
      {...sheetProps}
      title={user.displayName}
      options={[
        isOwner && {
          icon: 'shield-checkmark-outline',
          title: role === 'organizer' ? 'Remove as organizer' : 'Make organizer',
          subtitle: 'Organizers answer requests, remove members and manage events',
          onPress: () => setOrganizer(user, role !== 'organizer'),
        },
        isOwner && {
          icon: 'key-outline',
          tone: 'warning',
          title: 'Make owner',
          subtitle: 'You become an organizer',
          onPress: () => transferOwnership(user),
        },
        {
          icon: 'person-remove-outline',
          title: 'Remove from group',
          isDestructive: true,
          onPress: () => removeMember(user),
        },
      ]}
    />
  );
}
