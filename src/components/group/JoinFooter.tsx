import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import type { Group } from '@/domain/apiTypes';
import { useRemoveMember } from '@/hooks/groupMembers';
import { useJoinGroup } from '@/hooks/groups';

/** The main action of Group Detail for a user who is not a member. */
export function JoinFooter({ group }: { group: Group }): ReactNode {
  const join = useJoinGroup();
  const withdrawal = useRemoveMember(group.id);
  const { membership } = group;

  if (membership?.status === 'pending' && group.isApprovalRequired) {
    return (
      <>
        <Notice
          tone="warning"
          icon="time-outline"
          title="Request sent"
          message="The organizers’ answer will arrive in your inbox."
        />
        <Button
          label="Withdraw request"
          variant="secondary"
          isLoading={withdrawal.isPending}
          onPress={() => withdrawal.mutate(membership.userId)}
        />
      </>
    );
  }
  return (
    <>
      {membership?.status === 'removed' && (
        <Notice tone="neutral" message="An organizer removed you from this group, so you need approval to come back." />
      )}
      <Button
        label={group.isApprovalRequired ? 'Request to join' : 'Join group'}
        variant="gradient"
        isLoading={join.isPending}
        onPress={() => join.mutate(group)}
      />
    </>
  );
}
