import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OptionsSheet, type ModalSheetProps } from '@/components/ui';
import type { Event, Rsvp } from '@/domain/apiTypes';
import { canEditEvent } from '@/domain/event';
import { useRemoveAttendee } from '@/hooks/rsvps';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { callPhoneNumber } from '@/services/externalApps';
import { requestConfirmation } from '@/services/feedback';
import { joinDetails } from '@/utils/text';
import { describeAttendeeCar } from './eventLabels';

/** An organizer's actions on one attendee. */
export function AttendeeSheet({
  event,
  attendee,
  ...sheetProps
}: ModalSheetProps & { event: Event; attendee: Rsvp }): ReactNode {
  const navigation = useNavigation();
  const removeAttendee = useRemoveAttendee(event.id);
  const { user, phoneNumber, readiness } = attendee;
  const isOtherUser = user.id !== useCurrentUser().id;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${user.displayName}?`,
      message: `Their RSVP to ${event.title} is cancelled, and Camber tells them.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeAttendee.mutate(user.id);
  }

  return (
    <OptionsSheet
      {...sheetProps}
      title={user.displayName}
      subtitle={joinDetails(
        describeAttendeeCar(attendee),
        readiness?.hasCurrentVersion ? 'has the current plan saved' : 'hasn’t saved the current plan',
      )}
      options={[
        isOtherUser &&
          phoneNumber !== undefined && {
            title: `Call ${phoneNumber}`,
            icon: 'call-outline',
            tone: 'success',
            onPress: () => callPhoneNumber(phoneNumber),
          },
        {
          title: 'View profile',
          icon: 'person-outline',
          onPress: () => navigation.navigate('UserProfile', { userId: user.id }),
        },
        isOtherUser &&
          canEditEvent(event) && {
            title: 'Remove from event',
            icon: 'person-remove-outline',
            isDestructive: true,
            onPress: confirmRemoval,
          },
      ]}
    />
  );
}
