import type { CarSummary } from '@/domain/apiTypes';
import { capitalizeText } from './text';

/** The nickname, or "Mazda MX-5". */
export function formatCarName(car: CarSummary): string {
  return car.nickname ?? `${car.make} ${car.model}`;
}

/** "Red Mazda MX-5": what to look for in a car park. */
export function formatCarAppearance(car: CarSummary): string {
  const makeAndModel = `${car.make} ${car.model}`;
  return car.color ? `${capitalizeText(car.color)} ${makeAndModel}` : makeAndModel;
}

/** What formatCarName leaves out: "2019 Mazda MX-5" for a car with a nickname, and "2019" otherwise. */
export function formatCarSubtitle(car: CarSummary): string {
  return car.nickname ? `${car.year} ${car.make} ${car.model}` : String(car.year);
}
