import { create } from 'zustand';
import type { OfflineRegion } from '@/domain/offlineRegion';

/** The signed-in user's regions, oldest first. */
export const useOfflineRegionsStore = create<{ regions: OfflineRegion[] }>(() => ({ regions: [] }));
