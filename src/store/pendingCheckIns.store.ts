import { create } from 'zustand';
import type { CheckIn } from '@/domain/checkIn';

interface PendingCheckInsState {
  /** The check-ins that the server has not confirmed, at most one for each car of an event. */
  checkIns: readonly CheckIn[];
}

export const usePendingCheckInsStore = create<PendingCheckInsState>(() => ({ checkIns: [] }));
