import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OptionsSheet } from '@/components/ui';
import type { Participant } from '@/domain/apiTypes';
import type { Participation } from '@/domain/liveDrive/participation';
import { useAdmitParticipant, useRemoveParticipant } from '@/hooks/liveDrives';
import { requestConfirmation } from '@/services/feedback';
import { useCallActions } from './useCallActions';

interface ParticipantOptionsSheetProps {
  drive: Participation['drive'];
  participant: Participant;
  canManage: boolean;
  isOpen: boolean;
  onClose: () => void;
}

export function ParticipantOptionsSheet({
  drive,
  participant,
  canManage,
  ...sheetProps
}: ParticipantOptionsSheetProps): ReactNode {
  const { user, status, carLabel } = participant;
  const navigation = useNavigation();
  const admit = useAdmitParticipant(drive.id);
  const remove = useRemoveParticipant(drive.id);
  const callAttendee = useCallActions(drive.eventId)(user.id);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${user.displayName}?`,
      message: 'They won’t see the other cars, and need to be let in to come back.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(user.id);
  }

  return (
    <OptionsSheet
      {...sheetProps}
      title={user.displayName}
      subtitle={carLabel}
      options={[
        canManage &&
          status === 'waiting' && {
            title: 'Let in',
            icon: 'person-add-outline',
            tone: 'success',
            onPress: () => admit.mutate(user.id),
          },
        callAttendee !== undefined && { title: 'Call', icon: 'call-outline', onPress: callAttendee },
        {
          title: 'View profile',
          icon: 'person-outline',
          onPress: () => navigation.navigate('UserProfile', { userId: user.id }),
        },
        canManage && {
          title: 'Remove from drive',
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: () => void confirmRemoval(),
        },
      ]}
    />
  );
}
