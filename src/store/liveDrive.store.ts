import { create } from 'zustand';
import type { Participation } from '@/domain/liveDrive/participation';

interface LiveDriveState {
  /** Null while the user is in no live drive. The live drive service is the only writer. */
  participation: Participation | null;
  /** The server's reason for refusing or ending the user's last participation. */
  termination: { liveDriveId: string; errorCode: string } | null;
}

export const useLiveDriveStore = create<LiveDriveState>(() => ({ participation: null, termination: null }));
