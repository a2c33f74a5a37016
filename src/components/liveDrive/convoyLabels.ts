import type { IconName } from '@/components/ui';
import type { CarState, ConvoyCar } from '@/domain/liveDrive/convoy';
import type { Tone } from '@/theme';
import { formatDurationMin, formatMeasurement, measureSpeed, type DistanceUnit } from '@/utils/units';

export const carStateStyles: Record<CarState, { label: string; icon: IconName; tone: Tone }> = {
  moving: { label: 'Moving', icon: 'navigate', tone: 'primary' },
  stopped: { label: 'Stopped', icon: 'pause', tone: 'purple' },
  offRoute: { label: 'Off route', icon: 'git-branch', tone: 'error' },
  stale: { label: 'No signal', icon: 'cloud-offline', tone: 'warning' },
  locating: { label: 'No position yet', icon: 'locate', tone: 'neutral' },
  waiting: { label: 'Asks to join', icon: 'hourglass', tone: 'primary' },
  onTheWay: { label: 'On the way', icon: 'time', tone: 'neutral' },
  paused: { label: 'Not sharing', icon: 'eye-off', tone: 'neutral' },
  finished: { label: 'Finished', icon: 'flag', tone: 'success' },
  left: { label: 'Left the drive', icon: 'exit', tone: 'neutral' },
};

/** "2 s", "1 min" or "1 h 5 min". */
export function formatAge(ageMs: number): string {
  const secondCount = Math.max(1, Math.round(ageMs / 1000));
  return secondCount < 60 ? `${secondCount} s` : formatDurationMin(Math.floor(secondCount / 60));
}

/** The speed of a moving car, and the state of any other. */
export function describeCarState({ state, position }: ConvoyCar, unit: DistanceUnit): string {
  return state === 'moving' && position
    ? formatMeasurement(measureSpeed(position.speedKmh, unit))
    : carStateStyles[state].label;
}
