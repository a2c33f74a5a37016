import type { CarColor } from '@/domain/apiTypes';
import type { Tone } from './colors';

/** The paint of each car colour, and the tone of the tint behind its drawing. */
export const carPaints: Record<CarColor, { paint: string; tone: Tone }> = {
  red: { paint: '#D5303A', tone: 'error' },
  orange: { paint: '#EE7420', tone: 'warning' },
  yellow: { paint: '#F0B41C', tone: 'warning' },
  green: { paint: '#1E8A5A', tone: 'success' },
  blue: { paint: '#1673D8', tone: 'primary' },
  purple: { paint: '#7447C9', tone: 'purple' },
  brown: { paint: '#85573A', tone: 'warning' },
  white: { paint: '#FAFBFD', tone: 'neutral' },
  silver: { paint: '#B9C2CE', tone: 'neutral' },
  grey: { paint: '#6B7686', tone: 'neutral' },
  black: { paint: '#14171D', tone: 'neutral' },
};

export const carPartColors = {
  shade: '#0B1220',
  glass: '#16233A',
  tyre: '#1D2738',
  wheel: '#334155',
  spoke: '#D5DDE8',
  tailLight: '#7D1018',
};
