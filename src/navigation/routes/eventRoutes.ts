import type { EventStop } from '@/domain/apiTypes';
import { EventDetailScreen } from '@/screens/event/EventDetailScreen';
import { EventEditorScreen } from '@/screens/event/EventEditorScreen';
import { EventMapScreen } from '@/screens/event/EventMapScreen';
import { RsvpEditorScreen } from '@/screens/event/RsvpEditorScreen';
import { RunGroupEditorScreen } from '@/screens/event/RunGroupEditorScreen';
import { StopEditorScreen } from '@/screens/event/StopEditorScreen';
import type { RouteTable } from '../types';

export type EventParamList = {
  EventDetail: { eventId: string };
  /** eventId edits an event, sourceEventId duplicates one, and the other parameters prefill a new one. */
  EventEditor:
    | { eventId?: string; sourceEventId?: string; groupId?: string; routeId?: string; lat?: number; lon?: number }
    | undefined;
  EventMap: { eventId: string };
  RsvpEditor: { eventId: string };
  RunGroupEditor: { eventId: string };
  StopEditor: { eventId: string; stop?: EventStop };
};

export const eventRoutes: RouteTable<EventParamList> = {
  EventDetail: { component: EventDetailScreen, path: 'e/:eventId' },
  EventEditor: { component: EventEditorScreen },
  EventMap: { component: EventMapScreen },
  RsvpEditor: { component: RsvpEditorScreen },
  RunGroupEditor: { component: RunGroupEditorScreen },
  StopEditor: { component: StopEditorScreen },
};
