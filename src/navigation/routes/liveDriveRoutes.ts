import type { RouteTable } from '../types';

export type LiveDriveParamList = {
  LiveDrive: { liveDriveId: string };
};

export const liveDriveRoutes: RouteTable<LiveDriveParamList> = {};
