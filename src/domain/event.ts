import type { Event, EventSummary, Rsvp, RunGroup } from './apiTypes';

const STARTING_SOON_THRESHOLD_MS = 2 * 60 * 60_000;

export function findRsvp(event: Event, userId: string): Rsvp | undefined {
  return event.attendees.find((attendee) => attendee.user.id === userId);
}

export function findRunGroup(event: Event, userId: string): RunGroup | undefined {
  const runGroupId = findRsvp(event, userId)?.runGroupId;
  return event.runGroups.find((runGroup) => runGroup.id === runGroupId);
}

export function listGoingAttendees(event: Event): Rsvp[] {
  return event.attendees.filter((attendee) => attendee.status === 'going');
}

/** Also true after the meeting time. */
export function isEventStartingSoon(event: EventSummary, nowMs: number = Date.now()): boolean {
  return Date.parse(event.startsAt) - nowMs < STARTING_SOON_THRESHOLD_MS;
}

export function hasEventEnded(event: EventSummary, nowMs: number = Date.now()): boolean {
  return Date.parse(event.endsAt) <= nowMs;
}

/** Whether the event still takes RSVPs and edits. */
export function isEventOpen(event: EventSummary): boolean {
  return !event.isCancelled && !hasEventEnded(event);
}

export function canEditEvent(event: Event): boolean {
  return event.isOrganizer && isEventOpen(event);
}

export function isEventFull({ carLimit, goingCount }: EventSummary): boolean {
  return carLimit !== undefined && goingCount >= carLimit;
}
