import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { listConvoyCars, type ConvoyCar } from '@/domain/liveDrive/convoy';
import type { Participation } from '@/domain/liveDrive/participation';
import { useLiveDriveStore } from '@/store/liveDrive.store';
import { useNow } from './useNow';

export interface Convoy {
  participation: Participation;
  cars: ConvoyCar[];
  nowMs: number;
}

const AGE_INTERVAL_MS = 1000;
const IDLE_INTERVAL_MS = 60 * 60_000;

/** Renders its component for every position frame, so only maps and the convoy sheet use it. A covered screen is not updated. */
export function useConvoy(): Convoy | null {
  const isFocused = useIsFocused();
  const liveParticipation = useLiveDriveStore((state) => (isFocused ? state.participation : undefined));
  const participation = liveParticipation ?? useLiveDriveStore.getState().participation;
  const tickMs = useNow(liveParticipation ? AGE_INTERVAL_MS : IDLE_INTERVAL_MS);
  return useMemo(() => {
    if (!participation) return null;
    const nowMs = Math.max(tickMs, participation.lastFrameAtMs);
    return { participation, cars: listConvoyCars(participation, nowMs), nowMs };
  }, [participation, tickMs]);
}
