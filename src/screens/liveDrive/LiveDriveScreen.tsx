import type { ReactNode } from 'react';
import { ActiveLiveDrive } from '@/components/liveDrive/ActiveLiveDrive';
import { PendingLiveDrive } from '@/components/liveDrive/PendingLiveDrive';
import { UnjoinedLiveDrive } from '@/components/liveDrive/UnjoinedLiveDrive';
import { QueryScreen } from '@/components/ui';
import { DrivingScreen } from '@/components/ui/DrivingScreen';
import { useLiveDrive } from '@/hooks/liveDrives';
import type { ScreenProps } from '@/navigation/types';
import { useLiveDriveStore } from '@/store/liveDrive.store';

export function LiveDriveScreen({ route }: ScreenProps<'LiveDrive'>): ReactNode {
  const { liveDriveId } = route.params;
  const drive = useLiveDriveStore(({ participation }) => participation?.drive);
  const admission = useLiveDriveStore(({ participation }) => participation?.admission);

  if (!admission || drive?.id !== liveDriveId) return <UnjoinedLiveDriveScreen liveDriveId={liveDriveId} />;
  if (admission !== 'admitted') return <PendingLiveDrive title={drive.title} admission={admission} />;
  return (
    <DrivingScreen>
      <ActiveLiveDrive drive={drive} />
    </DrivingScreen>
  );
}

function UnjoinedLiveDriveScreen({ liveDriveId }: { liveDriveId: string }): ReactNode {
  return (
    <QueryScreen title="Live drive" query={useLiveDrive(liveDriveId)}>
      {(drive) => <UnjoinedLiveDrive drive={drive} />}
    </QueryScreen>
  );
}
