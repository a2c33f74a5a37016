import type { Group, UserSummary } from '@/domain/apiTypes';
import { useRemoveMember, useSetMemberRole } from '@/hooks/groupMembers';
import { requestConfirmation, showSuccessToast } from '@/services/feedback';

interface MemberActions {
  setOrganizer: (user: UserSummary, isOrganizer: boolean) => void;
  transferOwnership: (user: UserSummary) => void;
  removeMember: (user: UserSummary) => void;
}

/** What an organizer can do to a member, each with its confirmation and its toast. */
export function useMemberActions(group: Group): MemberActions {
  const roleChange = useSetMemberRole(group.id);
  const removal = useRemoveMember(group.id);

  return {
    setOrganizer({ id, displayName }, isOrganizer) {
      const message = `${displayName} is ${isOrganizer ? 'now' : 'no longer'} an organizer`;
      roleChange.mutate(
        { userId: id, role: isOrganizer ? 'organizer' : 'member' },
        { onSuccess: () => showSuccessToast(message) },
      );
    },

    async transferOwnership({ id, displayName }) {
      const isConfirmed = await requestConfirmation({
        title: `Make ${displayName} the owner?`,
        message: `You’ll become an organizer of ${group.name}. Only the new owner can undo this.`,
        confirmLabel: 'Make owner',
      });
      if (!isConfirmed) return;
      roleChange.mutate(
        { userId: id, role: 'owner' },
        { onSuccess: () => showSuccessToast(`${displayName} is now the owner`) },
      );
    },

    async removeMember({ id, displayName }) {
      const isConfirmed = await requestConfirmation({
        title: `Remove ${displayName}?`,
        message: `They’ll lose their places in upcoming events of ${group.name}, and need approval to come back.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) removal.mutate(id, { onSuccess: () => showSuccessToast(`${displayName} was removed`) });
    },
  };
}
