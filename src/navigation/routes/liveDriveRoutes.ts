import { LiveDriveScreen } from '@/screens/liveDrive/LiveDriveScreen';
import type { RouteTable } from '../types';

export type LiveDriveParamList = {
  LiveDrive: { liveDriveId: string };
};

export const liveDriveRoutes: RouteTable<LiveDriveParamList> = {
  // A swipe on the map must not close the screen.
  LiveDrive: {
    component: LiveDriveScreen,
    path: 'live/:liveDriveId',
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
};
