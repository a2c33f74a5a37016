import type { ReactNode } from 'react';
import { ListRow, RowGroup, SectionHeader, Stepper } from '@/components/ui';
import type { Event, Rsvp, RunGroupInput } from '@/domain/apiTypes';
import { listGoingAttendees } from '@/domain/event';
import { getRoleSortKey, getRunGroupRole, MAX_DEPARTURE_OFFSET_MIN } from '@/domain/runGroups';
import { formatTimeInZone } from '@/utils/eventTime';
import { formatCount } from '@/utils/text';
import { AttendeeRow } from '../AttendeeRow';

interface RunGroupCardProps {
  event: Event;
  runGroup: RunGroupInput;
  onChange: (runGroup: RunGroupInput) => void;
  onRemove: () => void;
  onPressAttendee: (attendee: Rsvp) => void;
}

/** Returns undefined if the run group has the roles that its size allows. */
function describeMissingRole(attendees: Rsvp[]): string | undefined {
  const roles = attendees.map(({ runGroupRole }) => runGroupRole);
  if (attendees.length > 0 && !roles.includes('lead')) return 'Needs a lead';
  return attendees.length > 1 && !roles.includes('sweep') ? 'Needs a sweep' : undefined;
}

export function RunGroupCard({ event, runGroup, onChange, onRemove, onPressAttendee }: RunGroupCardProps): ReactNode {
  const attendees = listGoingAttendees(event)
    .filter(({ user }) => runGroup.userIds.includes(user.id))
    .map((attendee) => ({ ...attendee, runGroupRole: getRunGroupRole(runGroup, attendee.user.id) }))
    .sort((first, second) => getRoleSortKey(first.runGroupRole) - getRoleSortKey(second.runGroupRole));
  const warning = describeMissingRole(attendees);
  return (
    <>
      <SectionHeader
        title={runGroup.name}
        action={{ label: 'Remove', accessibilityLabel: `Remove ${runGroup.name}`, onPress: onRemove }}
      />
      <RowGroup>
        <ListRow
          title={`Leaves ${formatTimeInZone(event.departsAt, event.timeZone, runGroup.departureOffsetMin)}`}
          subtitle={warning ?? formatCount(attendees.length, 'car')}
          subtitleColor={warning === undefined ? 'neutral' : 'warning'}
          trailing={
            <Stepper
              label={`the delay of ${runGroup.name}`}
              min={0}
              max={MAX_DEPARTURE_OFFSET_MIN}
              step={5}
              value={runGroup.departureOffsetMin}
              formatValue={(offsetMin) => `+${offsetMin}`}
              onChange={(departureOffsetMin) => onChange({ ...runGroup, departureOffsetMin })}
            />
          }
        />
        {attendees.map((attendee) => (
          <AttendeeRow key={attendee.user.id} attendee={attendee} onPress={() => onPressAttendee(attendee)} />
        ))}
      </RowGroup>
    </>
  );
}
