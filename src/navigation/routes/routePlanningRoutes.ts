import type { RouteTable } from '../types';

export type RoutePlanningParamList = {
  RouteDetail: { routeId: string };
  Routes: undefined;
  Subscription: undefined;
};

export const routePlanningRoutes: RouteTable<RoutePlanningParamList> = {};
