import type { ReactNode } from 'react';
import { Avatar, ListRow, Pill, type ListRowProps } from '@/components/ui';
import type { Rsvp } from '@/domain/apiTypes';
import { describeAttendeeCar, rolePills } from './eventLabels';

interface AttendeeRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  attendee: Rsvp;
  /** Replaces the description of the car. */
  warning?: string;
}

export function AttendeeRow({ attendee, warning, ...rowProps }: AttendeeRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar user={attendee.user} />}
      title={attendee.user.displayName}
      titleAccessory={attendee.runGroupRole && <Pill {...rolePills[attendee.runGroupRole]} />}
      subtitle={warning ?? describeAttendeeCar(attendee)}
      subtitleColor={warning === undefined ? 'neutral' : 'warning'}
    />
  );
}
