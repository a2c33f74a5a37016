import type { RouteLine, RouteMode, SeasonalClosure } from '@/domain/apiTypes';
import { joinDetails } from './text';
import {
  formatDistanceInUnit,
  formatDurationMin,
  formatMeasurement,
  measureAltitude,
  type DistanceUnit,
} from './units';

export type RouteFigures = Pick<RouteLine, 'distanceKm' | 'durationMin' | 'curvinessScore' | 'elevationGainM'>;

export const routeModeLabels: Record<RouteMode, string> = { loop: 'Round trip', p2p: 'Point to point' };

/** "1,290 m up", or null for a line without climb or elevation data. */
export function formatClimb(elevationGainM: number | undefined, unit: DistanceUnit): string | null {
  return elevationGainM ? `${formatMeasurement(measureAltitude(elevationGainM, unit))} up` : null;
}

/** "40 km · 1 h 5 min · 1,290 m up". A line break falls only between the figures. */
export function formatRouteFigures(route: RouteFigures, unit: DistanceUnit): string {
  const figures = [
    formatDistanceInUnit(route.distanceKm, unit),
    formatDurationMin(route.durationMin),
    formatClimb(route.elevationGainM, unit),
  ];
  return joinDetails(...figures.map((figure) => figure?.replaceAll(' ', '\u00A0')));
}

export function describeSeasonalClosure({ roadName = 'Part of this route', period }: SeasonalClosure): string {
  return `${roadName} closes for part of the year${period ? ` (${period})` : ''}. Check before you go.`;
}
