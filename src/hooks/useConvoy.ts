import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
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

function listDiscreteValues(participation: Participation): unknown[] {
  const { plan, participants, alerts, unsentAlerts, clearedAlertIds, connectedAtMs, sharing } = participation;
  return [plan, participants, alerts, unsentAlerts, clearedAlertIds, connectedAtMs, sharing.status];
}

/**
 * Renders a focused screen's component once a second, and at once for any change other than a position.
 * With followsPositions, which maps need, it also renders for every position.
 */
export function useConvoy({ followsPositions = false } = {}): Convoy | null {
  const isFocused = useIsFocused();
  const renderTriggers = useLiveDriveStore(
    useShallow((state) => {
      if (!isFocused || !state.participation) return [];
      return followsPositions ? [state.participation] : listDiscreteValues(state.participation);
    }),
  );
  const tickMs = useNow(renderTriggers.length > 0 ? AGE_INTERVAL_MS : IDLE_INTERVAL_MS);
  const { participation } = useLiveDriveStore.getState();
  return useMemo(() => {
    if (!participation) return null;
    const nowMs = Math.max(tickMs, participation.lastFrameAtMs);
    return { participation, cars: listConvoyCars(participation, nowMs), nowMs };
  }, [participation, tickMs]);
}
