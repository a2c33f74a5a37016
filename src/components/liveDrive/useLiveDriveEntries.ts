import { useNavigation } from '@react-navigation/native';
import type { LiveDrive, LiveDriveInput } from '@/domain/apiTypes';
import { useRunningLiveDrives } from '@/hooks/liveDrives';
import { useJoinLiveDrive } from '@/hooks/useJoinLiveDrive';
import { useLiveDriveStore } from '@/store/liveDrive.store';
import { formatCount, joinDetails } from '@/utils/text';

export const START_ENTRY_ID = 'start';

/** A way into a live drive. */
export interface LiveDriveEntry {
  id: string;
  title: string;
  subtitle: string;
  isLoading: boolean;
  onPress: () => void;
}

/** Returns an entry for the user's own drive and each running one within scope, or else one that starts scope's drive. */
export function useLiveDriveEntries(scope: LiveDriveInput, canStart: boolean): LiveDriveEntry[] {
  const navigation = useNavigation();
  const { data: runningDrives = [] } = useRunningLiveDrives(scope);
  const joinedDrive = useLiveDriveStore(({ participation }) => participation?.drive);
  const join = useJoinLiveDrive();

  function buildJoinEntry(drive: LiveDrive): LiveDriveEntry {
    const subtitle = joinDetails(drive.title, drive.participantCount > 0 && formatCount(drive.participantCount, 'car'));
    return {
      id: drive.id,
      title: 'Join live drive',
      subtitle,
      isLoading: join.isPending,
      onPress: () => join.mutate(drive),
    };
  }

  const entries = runningDrives.filter(({ id }) => id !== joinedDrive?.id).map(buildJoinEntry);
  const isInScope = (['groupId', 'eventId'] as const).every(
    (name) => !scope[name] || scope[name] === joinedDrive?.[name],
  );
  if (joinedDrive && isInScope) {
    const onPress = (): void => navigation.navigate('LiveDrive', { liveDriveId: joinedDrive.id }, { pop: true });
    entries.unshift({
      id: joinedDrive.id,
      title: 'Open live drive',
      subtitle: joinedDrive.title,
      isLoading: false,
      onPress,
    });
  }
  if (entries.length > 0 || !canStart) return entries;
  const subtitle = 'See each other on the map';
  return [
    {
      id: START_ENTRY_ID,
      title: 'Start live drive',
      subtitle,
      isLoading: join.isPending,
      onPress: () => join.mutate(scope),
    },
  ];
}
