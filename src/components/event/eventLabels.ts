import type { IconName, PillProps } from '@/components/ui';
import type { Event, EventChange, Rsvp, EventSummary, RunGroupRole, StopKind } from '@/domain/apiTypes';
import { hasEventEnded, isEventFull } from '@/domain/event';
import type { Tone } from '@/theme';
import { formatCarAppearance } from '@/utils/carLabels';
import { formatCount, joinDetails } from '@/utils/text';

export const stopKindStyles: Record<StopKind, { label: string; icon: IconName; tone: Tone }> = {
  regroup: { label: 'Regroup', icon: 'people', tone: 'primary' },
  food: { label: 'Food', icon: 'cafe', tone: 'warning' },
  fuel: { label: 'Fuel', icon: 'water', tone: 'error' },
  photo: { label: 'Photo', icon: 'camera', tone: 'purple' },
};

export const rolePills: Record<RunGroupRole, PillProps> = {
  lead: { label: 'Lead', tone: 'primary' },
  sweep: { label: 'Sweep', tone: 'purple' },
};

const changeLabels: Record<EventChange, string> = { time: 'start time', location: 'meeting point', route: 'route' };

/** "a", "a and b" or "a, b and c". Hermes has no Intl.ListFormat. */
export function joinWithAnd(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}` : items.join('');
}

/** "start time and route". */
export function formatChanges(changes: EventChange[]): string {
  return joinWithAnd(changes.map((change) => changeLabels[change]));
}

/** "18 of 24 cars", or "18 cars" without a limit. */
export function formatCarCount({ goingCount, carLimit }: EventSummary): string {
  return carLimit === undefined ? formatCount(goingCount, 'car') : `${goingCount} of ${formatCount(carLimit, 'car')}`;
}

export function getMeetingPointName(event: EventSummary): string {
  return event.meetingPointName || 'Meeting point';
}

/** Returns undefined for an open event that the user has not answered. */
export function getStatusPill(event: EventSummary): PillProps | undefined {
  if (event.isCancelled) return { label: 'Cancelled', tone: 'error' };
  if (hasEventEnded(event)) return event.rsvpStatus === 'going' ? { label: 'Went', tone: 'neutral' } : undefined;
  if (event.rsvpStatus === 'going') return { label: 'Going', tone: 'success' };
  if (event.rsvpStatus === 'waitlisted') return { label: 'Waitlisted', tone: 'warning' };
  return isEventFull(event) ? { label: 'Waitlist open', tone: 'warning' } : undefined;
}

/** For a user without an RSVP. */
export function getRsvpActionLabel(event: Event): string {
  if (event.membershipRequirement === 'join') return 'Join and RSVP';
  return isEventFull(event) ? 'Join the waitlist' : 'RSVP';
}

/** "Red Mazda MX-5 · 1 passenger". */
export function describeAttendeeCar({ car, passengerCount }: Rsvp): string {
  return joinDetails(
    car ? formatCarAppearance(car) : 'No car chosen',
    passengerCount > 0 && formatCount(passengerCount, 'passenger'),
  );
}
