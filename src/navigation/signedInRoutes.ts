import { driveSessionRoutes } from './routes/driveSessionRoutes';
import { eventRoutes } from './routes/eventRoutes';
import { groupRoutes } from './routes/groupRoutes';
import { liveDriveRoutes } from './routes/liveDriveRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { routePlanningRoutes } from './routes/routePlanningRoutes';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList, RouteTable } from './types';

/** The first entry is the initial screen. */
export const signedInRoutes: Partial<RouteTable<RootStackParamList>> = {
  Tabs: { component: TabNavigator },
  ...groupRoutes,
  ...eventRoutes,
  ...liveDriveRoutes,
  ...routePlanningRoutes,
  ...driveSessionRoutes,
  ...profileRoutes,
};
