import { Linking } from 'react-native';
import { findRsvp } from '@/domain/event';
import { useEvent } from '@/hooks/events';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { showFailureToast } from '@/services/feedback';

function dialNumber(phoneNumber: string): void {
  // "+44 (0)20…" is dialled without its bracketed trunk prefix.
  const digits = phoneNumber.replace(/^(\+[\d\s]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
  Linking.openURL(`tel:${digits}`).catch(() =>
    showFailureToast(`This phone can’t make calls. The number is ${phoneNumber}.`),
  );
}

/** Returns a function that gives the action for calling an attendee, if the user may see their number. */
export function useCallActions(eventId: string | undefined): (userId: string) => (() => void) | undefined {
  const { data: event } = useEvent(eventId);
  const viewerId = useCurrentUser().id;
  return (userId) => {
    const phoneNumber = event && userId !== viewerId && findRsvp(event, userId)?.phoneNumber;
    return phoneNumber ? () => dialNumber(phoneNumber) : undefined;
  };
}
