import type { ReactNode } from 'react';
import { ScrollScreen, StatusMessage } from '@/components/ui';
import { useLeaveDrive } from './LeaveSheet';

const messages = {
  requested: {
    icon: 'sync-outline',
    title: 'Joining the drive…',
    message: 'If the signal is weak, Camber keeps trying.',
  },
  waiting: {
    icon: 'hourglass-outline',
    title: 'Waiting to be let in',
    message:
      'The driver who started this drive or an organizer needs to let you in. Until then nobody sees where you are.',
  },
} as const;

export function PendingLiveDrive({ title, admission }: { title: string; admission: keyof typeof messages }): ReactNode {
  const leaveDrive = useLeaveDrive();
  return (
    <ScrollScreen title={title}>
      <StatusMessage {...messages[admission]} action={{ label: 'Cancel', variant: 'secondary', onPress: leaveDrive }} />
    </ScrollScreen>
  );
}
