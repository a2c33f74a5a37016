import { array, object, string, type InferType } from 'yup';
import type { Car, CarColor, CarInput, ModificationCategory } from '@/domain/apiTypes';
import { convertFromKm, convertToKm, type DistanceUnit } from './units';

export const MAX_CAR_PHOTO_COUNT = 6;
export const MAX_MODIFICATION_COUNT = 100;
const FIRST_CAR_YEAR = 1886;
const MAX_ODOMETER_READING = 5_000_000;
// A whole number, with or without thousands separators: 48200, 48,200, 48.200 or 48 200.
const ODOMETER_PATTERN = /^(\d*|\d{1,3}([\s,.'’]\d{3})+)$/;
const MAX_LENGTH_MESSAGE = 'Use at most ${max} characters.';

function parseOdometer(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

function isModelYear(text: string): boolean {
  return /^\d{4}$/.test(text) && Number(text) >= FIRST_CAR_YEAR && Number(text) <= new Date().getFullYear() + 2;
}

export const carSchema = object({
  make: string().trim().required('Enter the make.').max(40, MAX_LENGTH_MESSAGE),
  model: string().trim().required('Enter the model.').max(40, MAX_LENGTH_MESSAGE),
  year: string().trim().defined().test('modelYear', 'Enter a year like 2019.', isModelYear),
  nickname: string().trim().defined().max(40, MAX_LENGTH_MESSAGE),
  color: string<CarColor>().nullable().defined(),
  odometer: string()
    .trim()
    .defined()
    .matches(ODOMETER_PATTERN, 'Enter a whole number.')
    .test('max', 'That’s more than any car has driven.', (text) => parseOdometer(text) <= MAX_ODOMETER_READING),
  photoUrls: array(string().required()).required(),
  modifications: array(
    object({
      modificationId: string().nullable().defined(),
      name: string().trim().required('Name the modification.').max(80, MAX_LENGTH_MESSAGE),
      category: string<ModificationCategory>().required(),
      note: string().trim().defined().max(300, MAX_LENGTH_MESSAGE),
    }),
  ).required(),
});

export type CarValues = InferType<typeof carSchema>;

export function buildCarValues(car: Car | undefined, unit: DistanceUnit): CarValues {
  return {
    make: car?.make ?? '',
    model: car?.model ?? '',
    year: String(car?.year ?? ''),
    nickname: car?.nickname ?? '',
    color: car?.color ?? null,
    odometer: car ? String(Math.round(convertFromKm(car.startOdometerKm, unit))) : '',
    photoUrls: car?.photoUrls ?? [],
    modifications: (car?.modifications ?? []).map(({ id, name, category, note = '' }) => ({
      modificationId: id,
      name,
      category,
      note,
    })),
  };
}

export function buildCarInput(
  { year, color, odometer, modifications, ...values }: CarValues,
  unit: DistanceUnit,
): CarInput {
  return {
    ...values,
    year: Number(year),
    color: color ?? undefined,
    startOdometerKm: convertToKm(parseOdometer(odometer), unit),
    modifications: modifications.map(({ modificationId, ...modification }) => ({
      ...modification,
      id: modificationId ?? undefined,
    })),
  };
}
