import dayjs from 'dayjs';
import type { MonthTotal } from '@/domain/apiTypes';
import { formatCount, joinDetails } from '@/utils/text';
import { formatDistanceInUnit, type DistanceUnit } from '@/utils/units';

/** "May 2027" for "2027-05". */
export function formatMonth(month: string): string {
  return dayjs(`${month}-01`).format('MMMM YYYY');
}

/** "4 drives · 212 km". */
export function formatMonthTotal({ sessionCount, distanceKm }: MonthTotal, unit: DistanceUnit): string {
  return joinDetails(formatCount(sessionCount, 'drive'), formatDistanceInUnit(distanceKm, unit));
}
