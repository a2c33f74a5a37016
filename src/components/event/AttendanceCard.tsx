import type { ReactNode } from 'react';
import { AvatarStack, Card, Column, ProgressBar, Row, Typography } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { isEventOpen, listGoingAttendees } from '@/domain/event';
import { formatCount, joinDetails } from '@/utils/text';
import { formatCarCount } from './eventLabels';

const MAX_AVATAR_COUNT = 4;

function describeCapacity({ remainingCapacity, attendees, goingCount }: Event): string | undefined {
  if (attendees.length > goingCount) return `${attendees.length - goingCount} on the waitlist`;
  if (remainingCapacity === undefined) return undefined;
  return remainingCapacity === 0 ? 'full' : `${formatCount(remainingCapacity, 'place')} left`;
}

export function AttendanceCard({ event, onPress }: { event: Event; onPress: () => void }): ReactNode {
  const attendees = listGoingAttendees(event);
  const personCount = attendees.reduce((count, attendee) => count + 1 + attendee.passengerCount, 0);
  return (
    <Card onPress={onPress}>
      <Column gap="sm">
        <Row gap="sm">
          <Column isFlexible>
            <Typography variant="rowTitle">{formatCarCount(event)}</Typography>
            <Typography variant="secondary" color="neutral">
              {joinDetails(formatCount(personCount, 'person', 'people'), isEventOpen(event) && describeCapacity(event))}
            </Typography>
          </Column>
          <AvatarStack
            users={attendees.slice(0, MAX_AVATAR_COUNT).map((attendee) => attendee.user)}
            totalCount={attendees.length}
          />
        </Row>
        {event.carLimit !== undefined && (
          <ProgressBar label="Places taken" fraction={event.goingCount / event.carLimit} />
        )}
      </Column>
    </Card>
  );
}
