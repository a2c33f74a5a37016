import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, ModalSheet, type ModalSheetProps } from '@/components/ui';
import type { Participation } from '@/domain/liveDrive/participation';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/services/feedback';
import { useConfirmEndDrive } from './useConfirmEndDrive';

interface LeaveSheetProps extends ModalSheetProps {
  drive: Participation['drive'];
  canManage: boolean;
}

/** Returns a function that leaves the live drive and closes its screen. */
export function useLeaveDrive(): () => void {
  const navigation = useNavigation();
  const { liveDrive } = useServices();
  return () => {
    navigation.goBack();
    liveDrive.leaveDrive().catch(showErrorToast);
  };
}

export function LeaveSheet({ drive, canManage, isOpen, onClose }: LeaveSheetProps): ReactNode {
  const leaveDrive = useLeaveDrive();
  const confirmEndDrive = useConfirmEndDrive(drive);

  function handleEndPress(): void {
    onClose();
    void confirmEndDrive();
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Leave “${drive.title}”?`}
      subtitle="Sharing stops. Your recording goes on."
    >
      <Button size="driving" icon="exit-outline" label="Leave drive" onPress={leaveDrive} />
      {canManage && (
        <Button size="driving" variant="destructive" icon="flag" label="End for everyone" onPress={handleEndPress} />
      )}
      <Button size="driving" variant="secondary" label="Stay" onPress={onClose} />
    </ModalSheet>
  );
}
