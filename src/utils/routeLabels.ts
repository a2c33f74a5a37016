import type { RouteLine, RouteMode, SeasonalClosure } from '@/domain/apiTypes';
import { joinDetails } from './text';
import { formatDistance, formatDuration, formatMeasurement, measureAltitude, type DistanceUnit } from './units';

export type RouteFigures = Pick<RouteLine, 'distanceKm' | 'durationMin' | 'curvinessScore' | 'elevationGainM'>;

export const routeModeLabels: Record<RouteMode, string> = { loop: 'Round trip', p2p: 'Point to point' };

/** "40 km · 1 h 5 min · 1,290 m up". A line break falls only between the figures. */
export function formatRouteFigures(
  { distanceKm, durationMin, elevationGainM }: RouteFigures,
  unit: DistanceUnit,
): string {
  const figures = [formatDistance(distanceKm, unit), formatDuration(durationMin)];
  if (elevationGainM) figures.push(`${formatMeasurement(measureAltitude(elevationGainM, unit))} up`);
  return joinDetails(...figures.map((figure) => figure.replaceAll(' ', '\u00A0')));
}

export function describeSeasonalClosure({ roadName = 'Part of this route', period }: SeasonalClosure): string {
  return `${roadName} closes for part of the year${period ? ` (${period})` : ''}. Check before you go.`;
}
