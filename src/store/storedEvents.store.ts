import { create } from 'zustand';
import type { Event } from '@/domain/apiTypes';

interface StoredEventsState {
  /** The events that are stored on the phone for use without signal. */
  events: readonly Event[];
}

export const useStoredEventsStore = create<StoredEventsState>(() => ({ events: [] }));
