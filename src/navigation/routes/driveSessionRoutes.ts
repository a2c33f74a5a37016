import type { RouteTable } from '../types';

export type DriveSessionParamList = {
  Recorder: undefined;
  Navigate: undefined;
  DriveSessionDetail: { sessionId: string; isSummary?: boolean };
  DriveSessionEditor: { sessionId: string };
};

export const driveSessionRoutes: RouteTable<DriveSessionParamList> = {};
