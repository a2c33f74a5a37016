import type { RouteTable } from '../types';

export type EventParamList = {
  EventDetail: { eventId: string };
  EventEditor: { groupId?: string; routeId?: string; lat?: number; lon?: number } | undefined;
};

export const eventRoutes: RouteTable<EventParamList> = {};
