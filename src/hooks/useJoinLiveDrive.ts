import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { LiveDrive, LiveDriveInput } from '@/domain/apiTypes';
import { findRsvp } from '@/domain/event';
import { startLiveDrive } from '@/services/api/liveDrives';
import { requestConfirmation } from '@/services/feedback';
import { useLiveDriveStore } from '@/store/liveDrive.store';
import { useLocationAccess } from './location';
import { useCurrentUser } from './useCurrentUser';
import { useServices } from './useServices';
import { useStartRecording } from './useStartRecording';

const LOCATION_PURPOSE = 'show your car to the other drivers';

async function confirmSwitch(): Promise<boolean> {
  const currentDrive = useLiveDriveStore.getState().participation?.drive;
  if (!currentDrive) return true;
  return requestConfirmation({
    title: `Leave “${currentDrive.title}”?`,
    message: 'You can be in one live drive at a time.',
    confirmLabel: 'Switch drive',
  });
}

/** Joins a running drive, or starts that of a group or an event. It also starts recording and opens the drive. */
export function useJoinLiveDrive(): UseMutationResult<void, Error, LiveDrive | LiveDriveInput> {
  const { api, eventSync, liveDrive } = useServices();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const { ensureAccess } = useLocationAccess();
  const startRecording = useStartRecording();

  return useMutation({
    mutationFn: async (target) => {
      if (!(await ensureAccess(LOCATION_PURPOSE)) || !(await confirmSwitch())) return;
      const drive = 'id' in target ? target : await startLiveDrive(api, target);
      const event = drive.eventId ? await eventSync.refreshEvent(drive.eventId) : null;
      const carId = event ? findRsvp(event, userId)?.car?.id : undefined;
      if (!(await startRecording({ title: drive.title, carId, purpose: LOCATION_PURPOSE }))) return;
      await liveDrive.joinDrive(drive, event);
      navigation.navigate('LiveDrive', { liveDriveId: drive.id }, { pop: true });
    },
    meta: { invalidates: ['liveDrives', 'groups'] },
  });
}
