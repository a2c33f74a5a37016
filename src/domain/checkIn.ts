import type { Event } from './apiTypes';

/** An organizer's check-in of the car of attendeeId, or its reversal. */
export interface CheckIn {
  eventId: string;
  attendeeId: string;
  isCheckedIn: boolean;
}

/** Returns event as it will be once the server has checkIns. */
export function applyCheckIns(event: Event, checkIns: readonly CheckIn[]): Event {
  const attendees = event.attendees.map((attendee) => {
    const checkIn = checkIns.find(({ eventId, attendeeId }) => eventId === event.id && attendeeId === attendee.user.id);
    return checkIn ? { ...attendee, isCheckedIn: checkIn.isCheckedIn } : attendee;
  });
  return { ...event, attendees };
}
