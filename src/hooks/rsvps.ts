import { useMutation } from '@tanstack/react-query';
import type { Event, ReadinessReport, Rsvp, RsvpInput } from '@/domain/apiTypes';
import { cancelRsvp, removeAttendee, reportReadiness, saveRsvp, setCheckIn, type CheckIn } from '@/services/api/events';
import { getEventQueryKey } from '@/services/eventSync/eventSyncService';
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

/** Updates optimistically, because an organizer checks in many cars in quick succession. */
export function useSetCheckIn(eventId: string): EventMutation<CheckIn> {
  const { api, queryClient } = useServices();
  const queryKey = getEventQueryKey(eventId);

  async function cacheCheckIn({ userId, isCheckedIn }: CheckIn): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    const event = queryClient.getQueryData<Event>(queryKey);
    if (!event) return;
    const attendees = event.attendees.map((rsvp) => (rsvp.user.id === userId ? { ...rsvp, isCheckedIn } : rsvp));
    queryClient.setQueryData(queryKey, { ...event, attendees });
  }

  return useMutation({
    mutationFn: (checkIn) => setCheckIn(api, eventId, checkIn),
    onMutate: cacheCheckIn,
    onSettled: (_result, error, { userId, isCheckedIn }) =>
      cacheCheckIn({ userId, isCheckedIn: error ? !isCheckedIn : isCheckedIn }),
  });
}
