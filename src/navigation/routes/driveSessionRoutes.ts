import type { RouteTable } from '../types';

export type DriveSessionParamList = {
  DriveSessionDetail: { sessionId: string };
};

export const driveSessionRoutes: RouteTable<DriveSessionParamList> = {};
