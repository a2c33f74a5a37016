import { formatNumber } from './units';

/** "1 car", "2,000 cars". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0];
}

export function getInitials(displayName: string, maxCount: number = 2): string {
  const words = displayName.split(' ').filter(Boolean).slice(0, maxCount);
  return words.map((word) => Array.from(word)[0].toUpperCase()).join('');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
