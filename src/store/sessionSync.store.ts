import { create } from 'zustand';
import type { LoggedSession } from '@/domain/driveLog';

interface SessionSyncState {
  /** The signed-in user's finished sessions that the server does not have. The sync service is the only writer. */
  unsyncedSessions: readonly LoggedSession[];
}

export const useSessionSyncStore = create<SessionSyncState>(() => ({ unsyncedSessions: [] }));
