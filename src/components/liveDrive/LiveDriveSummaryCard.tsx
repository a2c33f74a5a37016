import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Avatar, IconButton, ListRow, RowGroup } from '@/components/ui';
import type { LiveDriveOutcome, LiveDriveSummaryEntry } from '@/domain/apiTypes';
import { useLiveDriveSummary } from '@/hooks/liveDrives';
import { capitalizeText } from '@/utils/text';
import { useCallActions } from './useCallActions';

const outcomeLabels: Record<LiveDriveOutcome, string> = {
  finished: 'finished',
  leftEarly: 'left early',
  stillDriving: 'still on the road',
  stale: 'not heard from',
};

const outcomesByUrgency: LiveDriveOutcome[] = ['stale', 'stillDriving', 'leftEarly'];

/** "22 finished, 1 left early, 1 not heard from". */
function formatOutcomeCounts(entries: LiveDriveSummaryEntry[]): string {
  return Object.entries(outcomeLabels)
    .flatMap(([outcome, label]) => {
      const carCount = entries.filter((entry) => entry.outcome === outcome).length;
      return carCount > 0 ? `${carCount} ${label}` : [];
    })
    .join(', ');
}

/** How the event's drive ended, with a row for each car that did not finish. It is empty until a drive has ended. */
export function LiveDriveSummaryCard({ eventId }: { eventId: string }): ReactNode {
  const navigation = useNavigation();
  const entries = useLiveDriveSummary(eventId).data?.entries ?? [];
  const getCallAction = useCallActions(eventId);
  if (entries.length === 0) return null;

  const unfinishedEntries = outcomesByUrgency.flatMap((outcome) =>
    entries.filter((entry) => entry.outcome === outcome),
  );
  const hasMissingCar = entries.some(({ outcome }) => outcome === 'stale');
  return (
    <RowGroup>
      <ListRow
        icon="flag-outline"
        tone={hasMissingCar ? 'warning' : 'success'}
        title={formatOutcomeCounts(entries)}
        subtitle="When the live drive ended"
      />
      {unfinishedEntries.map(({ user, outcome }) => {
        const callAttendee = getCallAction(user.id);
        return (
          <ListRow
            key={user.id}
            leading={<Avatar user={user} />}
            title={user.displayName}
            subtitle={capitalizeText(outcomeLabels[outcome])}
            subtitleColor={outcome === 'stale' ? 'warning' : 'neutral'}
            trailing={
              callAttendee && (
                <IconButton variant="filled" icon="call" label={`Call ${user.displayName}`} onPress={callAttendee} />
              )
            }
            onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
          />
        );
      })}
    </RowGroup>
  );
}
