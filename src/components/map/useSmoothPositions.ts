import { useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { calculateDistanceM, interpolatePoint, type LatLon } from '@/domain/geometry';
import { useIsInForeground } from '@/hooks/connectivity';

const FRAME_INTERVAL_MS = 66;
// A car that reappears after a gap would otherwise slide across the terrain.
const MAX_ANIMATED_DISTANCE_M = 500;

interface Transition {
  from: LatLon;
  to: LatLon;
  endTimeMs: number;
}

function getPosition({ from, to, endTimeMs }: Transition, nowMs: number, durationMs: number): LatLon {
  return interpolatePoint(from, to, Math.min(1, 1 - (endTimeMs - nowMs) / durationMs));
}

function planTransition(current: Transition | undefined, to: LatLon, nowMs: number, durationMs: number): Transition {
  const distanceM = current ? calculateDistanceM(current.to, to) : Infinity;
  if (!current || distanceM > MAX_ANIMATED_DISTANCE_M) return { from: to, to, endTimeMs: nowMs };
  if (distanceM === 0) return current;
  return { from: getPosition(current, nowMs, durationMs), to, endTimeMs: nowMs + durationMs };
}

/** Returns items, each moving to its latest position over durationMs. items must be memoized. */
export function useSmoothPositions<Item extends { id: string; position: LatLon }>(
  items: readonly Item[],
  durationMs: number,
  isVisible: boolean,
): readonly Item[] {
  // iOS keeps timers running on a locked phone for the whole of a drive.
  const isInForeground = useIsInForeground();
  const isAnimated = !useReducedMotion() && isInForeground && isVisible && items.length > 0;
  const transitions = useRef(new Map<string, Transition>());
  const [positions, setPositions] = useState(new Map<string, LatLon>());
  if (!isAnimated && positions.size > 0) setPositions(new Map());

  useEffect(() => {
    if (!isAnimated) return transitions.current.clear();
    const entries = items.map(
      ({ id, position }) =>
        [id, planTransition(transitions.current.get(id), position, Date.now(), durationMs)] as const,
    );
    transitions.current = new Map(entries);
    const timer = setInterval(() => {
      const nowMs = Date.now();
      setPositions(new Map(entries.map(([id, transition]) => [id, getPosition(transition, nowMs, durationMs)])));
      if (entries.every(([, transition]) => transition.endTimeMs <= nowMs)) clearInterval(timer);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [items, durationMs, isAnimated]);

  return useMemo(
    () => (isAnimated ? items.map((item) => ({ ...item, position: positions.get(item.id) ?? item.position })) : items),
    [items, positions, isAnimated],
  );
}
