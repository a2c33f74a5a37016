import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Event,
  EventGroup,
  EventInput,
  EventScope,
  EventSummary,
  RunGroupsUpdate,
  StopsUpdate,
} from '@/domain/apiTypes';
import type { BoundingBox } from '@/domain/geometry';
import * as eventsApi from '@/services/api/events';
import { transientQueryOptions } from '@/services/api/queryClient';
import { getEventQueryKey } from '@/services/eventSync/eventSyncService';
import { logError } from '@/utils/logError';
import { useEventMutation, type EventMutation } from './useEventMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

/** How often an event's screen refetches while it is in front. */
export const EVENT_POLL_INTERVAL_MS = 20_000;

export function useEvent(eventId: string | undefined, refetchInterval?: number): UseQueryResult<Event> {
  const { eventSync } = useServices();
  return useQuery({
    queryKey: getEventQueryKey(eventId ?? ''),
    queryFn: eventId === undefined ? skipToken : () => eventSync.refreshEvent(eventId),
    refetchInterval,
    // A screen that a notification opens must not trust a copy from seconds before the change.
    refetchOnMount: refetchInterval === undefined ? true : 'always',
  });
}

export function useEvents(scope: EventScope): PagedQuery<EventSummary> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['events', 'list', scope],
    fetchPage: (cursor) => eventsApi.listEvents(api, scope, cursor),
  });
}

export function useGroupEvents(groupId: string): PagedQuery<EventSummary> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['events', 'ofGroup', groupId],
    fetchPage: (cursor) => eventsApi.listGroupEvents(api, groupId, cursor),
  });
}

export function useMapEvents(bounds: BoundingBox | null): UseQueryResult<EventSummary[]> {
  const { api } = useServices();
  return useQuery({
    ...transientQueryOptions,
    queryKey: ['events', 'map', bounds],
    queryFn: bounds ? () => eventsApi.listMapEvents(api, bounds) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useEventGroup(eventId: string): UseQueryResult<EventGroup> {
  const { api } = useServices();
  return useQuery({ queryKey: ['events', 'group', eventId], queryFn: () => eventsApi.getEventGroup(api, eventId) });
}

export function useCreateEvent(): UseMutationResult<Event, Error, EventInput> {
  const { api, eventSync, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => eventsApi.createEvent(api, input),
    onSuccess: (event) => {
      // Stale data makes the first screen that shows the event fetch and store it.
      queryClient.setQueryData(getEventQueryKey(event.id), event, { updatedAt: 0 });
      eventSync.requestReminderPermission().catch(logError('request reminder permission'));
    },
    meta: { hasInlineError: true, invalidates: ['events', 'groups', 'profiles'] },
  });
}

export function useUpdateEvent(eventId: string): EventMutation<EventInput, Event> {
  return useEventMutation(eventId, eventsApi.updateEvent, { hasInlineError: true, invalidates: ['groups'] });
}

export function useCancelEvent(eventId: string): EventMutation<void, Event> {
  return useEventMutation(eventId, eventsApi.cancelEvent, { invalidates: ['groups', 'liveDrives'] });
}

export function useReplaceStops(eventId: string, { hasInlineError = false } = {}): EventMutation<StopsUpdate, Event> {
  return useEventMutation(eventId, eventsApi.replaceStops, { hasInlineError });
}

export function useReplaceRunGroups(
  eventId: string,
  { hasInlineError = false } = {},
): EventMutation<RunGroupsUpdate, Event> {
  return useEventMutation(eventId, eventsApi.replaceRunGroups, { hasInlineError });
}

export function useResetRouteSheetLink(eventId: string): EventMutation<void, Event> {
  return useEventMutation(eventId, eventsApi.resetRouteSheetLink);
}

export function useShareCalendarFile(eventId: string): UseMutationResult<void, Error, void> {
  const { api, device } = useServices();
  return useMutation({
    mutationFn: async () =>
      device.shareSheet.shareFile({
        fileName: 'event.ics',
        mimeType: 'text/calendar',
        uti: 'com.apple.ical.ics',
        content: await eventsApi.getEventCalendar(api, eventId),
      }),
  });
}
