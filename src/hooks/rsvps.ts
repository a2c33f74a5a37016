import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Event, ReadinessReport, Rsvp, RsvpInput } from '@/domain/apiTypes';
import { applyCheckIns, type CheckIn } from '@/domain/checkIn';
import { cancelRsvp, removeAttendee, reportReadiness, saveRsvp } from '@/services/api/events';
import { usePendingCheckInsStore } from '@/store/pendingCheckIns.store';
import { logError } from '@/utils/logError';
import { useEventMutation, type EventMutation } from './useEventMutation';
import { useServices } from './useServices';

export function useSaveRsvp(eventId: string): EventMutation<RsvpInput, Rsvp> {
  const { eventSync } = useServices();
  return useEventMutation(
    eventId,
    async (api, _eventId, input: RsvpInput) => {
      const rsvp = await saveRsvp(api, eventId, input);
      eventSync.requestReminderPermission().catch(logError('request reminder permission'));
      return rsvp;
    },
    { hasInlineError: true, invalidates: ['groups', 'profiles', 'liveDrives'] },
  );
}

export function useCancelRsvp(eventId: string): EventMutation<void> {
  return useEventMutation(eventId, cancelRsvp, { invalidates: ['liveDrives'] });
}

export function useRemoveAttendee(eventId: string): EventMutation<string> {
  return useEventMutation(eventId, removeAttendee);
}

export function useReportReadiness(eventId: string): EventMutation<ReadinessReport> {
  return useEventMutation(eventId, reportReadiness);
}

/** Succeeds without a connection, because a meeting point often has none. */
export function useSetCheckIn(): EventMutation<CheckIn> {
  const { eventSync } = useServices();
  return useMutation({ mutationFn: (checkIn) => eventSync.checkInQueue.addCheckIn(checkIn) });
}

export function useEventWithPendingCheckIns(event: Event): Event {
  const checkIns = usePendingCheckInsStore((state) => state.checkIns);
  return useMemo(() => applyCheckIns(event, checkIns), [event, checkIns]);
}
