import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OptionsSheet, type ModalSheetProps } from '@/components/ui';
import type { Group } from '@/domain/apiTypes';
import { isGroupMember, isGroupOwner } from '@/domain/groupAccess';
import { useRemoveMember } from '@/hooks/groupMembers';
import { useDeleteGroup } from '@/hooks/groups';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { requestConfirmation, showSuccessToast } from '@/services/feedback';

export function GroupOptionsSheet({ group, ...sheetProps }: ModalSheetProps & { group: Group }): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const removal = useRemoveMember(group.id);
  const deletion = useDeleteGroup(group.id);
  const isOwner = isGroupOwner(group);

  function closeScreen(message: string): void {
    showSuccessToast(message);
    navigation.goBack();
  }

  async function offerOwnershipTransfer(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Choose a new owner first',
      message: `${group.name} needs an owner. Hand it to another member, then you can leave.`,
      confirmLabel: 'Choose owner',
    });
    if (isConfirmed) navigation.navigate('GroupMembers', { groupId: group.id, isChoosingOwner: true });
  }

  async function leaveGroup(): Promise<void> {
    const rejoinText = group.isApprovalRequired
      ? 'You’ll need approval to come back.'
      : 'You can join again at any time.';
    const isConfirmed = await requestConfirmation({
      title: `Leave ${group.name}?`,
      message: `You’ll give up your places in its upcoming events. ${rejoinText}`,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(user.id, { onSuccess: () => closeScreen(`You left ${group.name}`) });
  }

  async function deleteGroup(): Promise<void> {
    const eventsText =
      group.privacy === 'public'
        ? 'Its public events stay open to anyone with their link.'
        : 'Its events stay with their creators and the drivers who are going.';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${group.name}?`,
      message: `The group is deleted for everyone and any live drive ends. ${eventsText} This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: () => closeScreen(`${group.name} was deleted`) });
  }

  return (
    <OptionsSheet
      {...sheetProps}
      title={group.name}
      options={[
        isOwner && {
          icon: 'create-outline',
          title: 'Edit group',
          onPress: () => navigation.navigate('GroupEditor', { groupId: group.id }),
        },
        !isOwner && {
          icon: 'flag-outline',
          tone: 'warning',
          title: 'Report group',
          onPress: () =>
            navigation.navigate('Report', { targetType: 'group', targetId: group.id, targetName: group.name }),
        },
        isGroupMember(group) &&
          group.memberCount !== 1 && {
            icon: 'exit-outline',
            title: 'Leave group',
            isDestructive: true,
            onPress: isOwner ? offerOwnershipTransfer : leaveGroup,
          },
        isOwner && { icon: 'trash-outline', title: 'Delete group', isDestructive: true, onPress: deleteGroup },
      ]}
    />
  );
}
