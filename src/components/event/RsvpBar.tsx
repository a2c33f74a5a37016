import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Column, Row, Typography } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { findRsvp, findRunGroup } from '@/domain/event';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatCarAppearance } from '@/utils/carLabels';
import { joinDetails } from '@/utils/text';
import { getRsvpActionLabel } from './eventLabels';

/** The user's RSVP to an open event, or the button that creates it. */
export function RsvpBar({ event }: { event: Event }): ReactNode {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const rsvp = findRsvp(event, userId);
  const { groupId } = event;

  function openForm(): void {
    navigation.navigate('RsvpEditor', { eventId: event.id });
  }

  if (groupId !== undefined && event.membershipRequirement === 'approval') {
    return (
      <Button
        label="Members only: see the group"
        variant="secondary"
        onPress={() => navigation.navigate('GroupDetail', { groupId })}
      />
    );
  }
  if (!rsvp) return <Button label={getRsvpActionLabel(event)} variant="gradient" onPress={openForm} />;

  const isGoing = rsvp.status === 'going';
  const carLabel = rsvp.car ? formatCarAppearance(rsvp.car) : 'No car chosen';
  return (
    <Row gap="md">
      <Column isFlexible>
        <Typography variant="rowTitle" color={isGoing ? 'success' : 'warning'}>
          {isGoing ? 'You’re going' : 'On the waitlist'}
        </Typography>
        <Typography variant="secondary" color="neutral" numberOfLines={2}>
          {isGoing
            ? joinDetails(carLabel, findRunGroup(event, userId)?.name)
            : `Number ${rsvp.waitlistPosition} in line`}
        </Typography>
      </Column>
      <Button label="Change RSVP" variant="secondary" onPress={openForm} />
    </Row>
  );
}
