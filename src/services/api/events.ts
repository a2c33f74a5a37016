import type {
  Event,
  EventGroup,
  EventInput,
  EventPage,
  EventScope,
  EventSummary,
  ReadinessReport,
  Rsvp,
  RsvpInput,
  RunGroupsUpdate,
  StopsUpdate,
} from '@/domain/apiTypes';
import type { CheckIn } from '@/domain/checkIn';
import type { BoundingBox } from '@/domain/geometry';
import type { ApiClient } from './client';

export async function listEvents(api: ApiClient, scope: EventScope, cursor?: string): Promise<EventPage> {
  return (await api.get<EventPage>('/events', { params: { scope, cursor } })).data;
}

export async function listGroupEvents(api: ApiClient, groupId: string, cursor?: string): Promise<EventPage> {
  return (await api.get<EventPage>(`/groups/${groupId}/events`, { params: { cursor } })).data;
}

export async function listMapEvents(
  api: ApiClient,
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
): Promise<EventSummary[]> {
  // A map that is zoomed far out reports longitudes beyond ±180°.
  const params = { minLon: Math.max(minLon, -180), minLat, maxLon: Math.min(maxLon, 180), maxLat };
  return (await api.get<EventPage>('/map-events', { params })).data.items;
}

export async function getEvent(api: ApiClient, eventId: string): Promise<Event> {
  return (await api.get<Event>(`/events/${eventId}`)).data;
}

export async function getEventGroup(api: ApiClient, eventId: string): Promise<EventGroup> {
  return (await api.get<EventGroup>(`/events/${eventId}/group`)).data;
}

export async function getEventCalendar(api: ApiClient, eventId: string): Promise<string> {
  return (await api.get<string>(`/events/${eventId}/calendar`)).data;
}

export async function createEvent(api: ApiClient, input: EventInput): Promise<Event> {
  return (await api.post<Event>('/events', input)).data;
}

export async function updateEvent(api: ApiClient, eventId: string, input: EventInput): Promise<Event> {
  return (await api.put<Event>(`/events/${eventId}`, input)).data;
}

export async function cancelEvent(api: ApiClient, eventId: string): Promise<Event> {
  return (await api.post<Event>(`/events/${eventId}/cancel`)).data;
}

export async function replaceStops(api: ApiClient, eventId: string, update: StopsUpdate): Promise<Event> {
  return (await api.put<Event>(`/events/${eventId}/stops`, update)).data;
}

export async function replaceRunGroups(api: ApiClient, eventId: string, update: RunGroupsUpdate): Promise<Event> {
  return (await api.put<Event>(`/events/${eventId}/run-groups`, update)).data;
}

export async function resetRouteSheetLink(api: ApiClient, eventId: string): Promise<Event> {
  return (await api.post<Event>(`/events/${eventId}/route-sheet-link`)).data;
}

export async function saveRsvp(api: ApiClient, eventId: string, input: RsvpInput = {}): Promise<Rsvp> {
  return (await api.put<Rsvp>(`/events/${eventId}/rsvp`, input)).data;
}

export async function cancelRsvp(api: ApiClient, eventId: string): Promise<void> {
  await api.delete(`/events/${eventId}/rsvp`);
}

export async function reportReadiness(api: ApiClient, eventId: string, report: ReadinessReport): Promise<void> {
  await api.put(`/events/${eventId}/readiness`, report);
}

export async function removeAttendee(api: ApiClient, eventId: string, userId: string): Promise<void> {
  await api.delete(`/events/${eventId}/attendees/${userId}`);
}

export async function setCheckIn(api: ApiClient, { eventId, attendeeId, isCheckedIn }: CheckIn): Promise<void> {
  await api.request({
    method: isCheckedIn ? 'PUT' : 'DELETE',
    url: `/events/${eventId}/attendees/${attendeeId}/check-in`,
  });
}
