import { findRsvp } from '@/domain/event';
import { useEvent } from '@/hooks/events';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { callPhoneNumber } from '@/services/externalApps';

/** Returns a function that gives the action for calling an attendee, if the user may see their number. */
export function useCallActions(eventId: string | undefined): (userId: string) => (() => void) | undefined {
  const { data: event } = useEvent(eventId);
  const viewerId = useCurrentUser().id;
  return (userId) => {
    const phoneNumber = event && userId !== viewerId && findRsvp(event, userId)?.phoneNumber;
    return phoneNumber ? () => callPhoneNumber(phoneNumber) : undefined;
  };
}
