import { create } from 'zustand';
import type { RouteLine } from '@/domain/apiTypes';
import type { Instruction } from '@/domain/guidance/instruction';
import type { LocationFix } from '@/domain/locationFix';

export interface GuidanceStatus {
  route: RouteLine;
  /** Both are null until the first fix. */
  fix: LocationFix | null;
  instruction: Instruction | null;
  /** The share of the route that is still ahead, from 1 to 0. */
  remainingFraction: number;
}

interface GuidanceState {
  /** Null when no route is followed. The guidance service is the only writer. */
  guidance: GuidanceStatus | null;
}

export const useGuidanceStore = create<GuidanceState>(() => ({ guidance: null }));
