import { DriveSessionDetailScreen } from '@/screens/driveSession/DriveSessionDetailScreen';
import { DriveSessionEditorScreen } from '@/screens/driveSession/DriveSessionEditorScreen';
import { NavigateScreen } from '@/screens/driveSession/NavigateScreen';
import { RecorderScreen } from '@/screens/driveSession/RecorderScreen';
import type { RouteTable } from '../types';

export type DriveSessionParamList = {
  Recorder: undefined;
  Navigate: undefined;
  DriveSessionDetail: { sessionId: string; isSummary?: boolean };
  DriveSessionEditor: { sessionId: string };
};

export const driveSessionRoutes: RouteTable<DriveSessionParamList> = {
  Recorder: { component: RecorderScreen, options: { animation: 'slide_from_bottom' } },
  Navigate: { component: NavigateScreen, options: { animation: 'slide_from_bottom' } },
  DriveSessionDetail: { component: DriveSessionDetailScreen },
  DriveSessionEditor: { component: DriveSessionEditorScreen },
};
