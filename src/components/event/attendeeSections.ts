import type { Event, Rsvp } from '@/domain/apiTypes';
import { listGoingAttendees } from '@/domain/event';
import { getRoleSortKey } from '@/domain/runGroups';
import { formatTimeInZone } from '@/utils/eventTime';
import { formatChanges } from './eventLabels';

export type AttendeeListItem = { key: string } & (
  | { type: 'header'; title: string; isEditable: boolean }
  | { type: 'attendee'; attendee: Rsvp; isFirst: boolean; isLast: boolean }
);

function buildSection(title: string, attendees: Rsvp[], isEditable: boolean): AttendeeListItem[] {
  if (attendees.length === 0) return [];
  const rows = [...attendees]
    .sort((first, second) => getRoleSortKey(first.runGroupRole) - getRoleSortKey(second.runGroupRole))
    .map((attendee, index): AttendeeListItem => ({
      key: attendee.user.id,
      type: 'attendee',
      attendee,
      isFirst: index === 0,
      isLast: index === attendees.length - 1,
    }));
  return [{ key: `header:${rows[0].key}`, type: 'header', title, isEditable }, ...rows];
}

/** Flattens the run groups, the cars without one and the waitlist into one list. */
export function buildAttendeeListItems(event: Event): AttendeeListItem[] {
  const goingAttendees = listGoingAttendees(event);
  const hasRunGroups = event.runGroups.length > 0;
  return [
    ...event.runGroups.flatMap(({ id, name, departureOffsetMin }) =>
      buildSection(
        `${name} · leaves ${formatTimeInZone(event.departsAt, event.timeZone, departureOffsetMin)}`,
        goingAttendees.filter(({ runGroupId }) => runGroupId === id),
        true,
      ),
    ),
    ...buildSection(
      hasRunGroups ? 'No run group yet' : 'Going',
      goingAttendees.filter(({ runGroupId }) => runGroupId === undefined),
      hasRunGroups,
    ),
    ...buildSection(
      'Waitlist',
      event.attendees.filter(({ status }) => status === 'waitlisted'),
      false,
    ),
  ];
}

/** Returns undefined if the attendee has seen every change, or if the viewer may not know. */
export function describeUnacknowledgedChanges({ readiness }: Rsvp): string | undefined {
  const changes = readiness?.unacknowledgedChanges ?? [];
  return changes.length > 0 ? `Hasn’t seen the new ${formatChanges(changes)}` : undefined;
}
