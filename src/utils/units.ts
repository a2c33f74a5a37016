export type DistanceUnit = 'km' | 'mi';

/** A formatted number and its unit, for layouts that style them differently. */
export interface Measurement {
  value: string;
  unit: string;
}

export const KM_PER_MILE = 1.609344;
export const KMH_PER_MPS = 3.6;
const METRES_PER_FOOT = 0.3048;

const numberFormats = [0, 1].map(
  (digitCount) => new Intl.NumberFormat('en', { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount }),
);

export function formatNumber(value: number, fractionDigitCount: 0 | 1 = 0): string {
  return numberFormats[fractionDigitCount].format(value);
}

/** Converts kilometres, or km/h, to the user's unit. */
export function convertFromKm(valueKm: number, unit: DistanceUnit): number {
  return unit === 'mi' ? valueKm / KM_PER_MILE : valueKm;
}

export function convertToKm(value: number, unit: DistanceUnit): number {
  return unit === 'mi' ? value * KM_PER_MILE : value;
}

/** Converts metres to metres or feet. */
export function convertFromMetres(valueM: number, unit: DistanceUnit): number {
  return unit === 'mi' ? valueM / METRES_PER_FOOT : valueM;
}

/** One decimal below 100, none above. */
export function measureDistance(distanceKm: number, unit: DistanceUnit): Measurement {
  const distance = convertFromKm(distanceKm, unit);
  return { value: formatNumber(distance, distance < 99.95 ? 1 : 0), unit };
}

export function measureSpeed(speedKmh: number, unit: DistanceUnit): Measurement {
  return { value: formatNumber(convertFromKm(speedKmh, unit)), unit: unit === 'mi' ? 'mph' : 'km/h' };
}

export function measureAltitude(altitudeM: number, unit: DistanceUnit): Measurement {
  return { value: formatNumber(convertFromMetres(altitudeM, unit)), unit: unit === 'mi' ? 'ft' : 'm' };
}

/** "45 min" or "1:05 h". */
export function measureDuration(durationMin: number): Measurement {
  const minuteCount = Math.round(durationMin);
  if (minuteCount < 60) return { value: String(minuteCount), unit: 'min' };
  return { value: `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`, unit: 'h' };
}

export function formatMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}

/** "250 m", "3.1 km" or "40 km", and their equivalents in feet and miles. */
export function formatDistanceInUnit(distanceKm: number, unit: DistanceUnit): string {
  const distance = convertFromKm(distanceKm, unit);
  if (distance > 0 && distance < (unit === 'mi' ? 0.1 : 0.995)) {
    const shortDistance = Math.round(convertFromMetres(distanceKm * 1000, unit) / 10) * 10;
    return `${shortDistance} ${unit === 'mi' ? 'ft' : 'm'}`;
  }
  return `${formatNumber(distance, distance > 0 && distance < 9.95 ? 1 : 0)} ${unit}`;
}

/** "45 min", "2 h" or "1 h 5 min". */
export function formatDurationMin(durationMin: number): string {
  const minuteCount = Math.round(durationMin);
  if (minuteCount < 60) return `${minuteCount} min`;
  const hours = `${Math.floor(minuteCount / 60)} h`;
  return minuteCount % 60 === 0 ? hours : `${hours} ${minuteCount % 60} min`;
}
