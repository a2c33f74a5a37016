import type { Participation } from '@/domain/liveDrive/participation';
import { useEndLiveDrive } from '@/hooks/liveDrives';
import { requestConfirmation } from '@/services/feedback';

/** Returns a function that asks first and then ends drive. */
export function useConfirmEndDrive(drive: Participation['drive']): () => Promise<void> {
  const endDrive = useEndLiveDrive(drive.id);
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: `End “${drive.title}”?`,
      message: 'Every car stops sharing and leaves the map.',
      confirmLabel: 'End drive',
      isDestructive: true,
    });
    if (isConfirmed) endDrive.mutate();
  };
}
