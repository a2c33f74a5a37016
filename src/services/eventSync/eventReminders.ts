import type { Event } from '@/domain/apiTypes';
import { findRunGroup } from '@/domain/event';
import { formatEventTimes } from '@/utils/eventTime';
import { joinDetails } from '@/utils/text';
import type { Reminder } from '../device/reminders';

const REMINDER_LEAD_TIME_MS = 60 * 60_000;

/** Returns a reminder for each of events that userId is going to, soonest first. */
export function buildReminders(events: readonly Event[], userId: string, nowMs: number): Reminder[] {
  return events
    .filter((event) => event.rsvpStatus === 'going' && !event.isCancelled)
    .map((event) => ({
      id: event.id,
      title: event.title,
      body: joinDetails(
        formatEventTimes(event, findRunGroup(event, userId)?.departureOffsetMin),
        event.meetingPointName,
      ),
      triggerAtMs: Date.parse(event.startsAt) - REMINDER_LEAD_TIME_MS,
      path: `/e/${event.id}`,
    }))
    .filter((reminder) => reminder.triggerAtMs > nowMs)
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs);
}
